import { useLiveQueries } from '../data/index.js';
import { sessionQueries } from './sessionQueries.js';
import { useSession } from './SessionProvider.js';
import { useDeviceStore } from './useDeviceStore.js';

const loadedOnly = (queries) => queries.map(({ data }) => data).filter(Boolean);
const actAs = (actingId) => useDeviceStore.setState({ actingId });

/** The user's dependents, and `acting`: the one of the family on whose behalf the app is being used. */
export function useFamily() {
  const { user, access } = useSession();
  const actingId = useDeviceStore((device) => device.actingId);
  const dependents = useLiveQueries(access.dependentIds.map(sessionQueries.user), loadedOnly);
  const acting = dependents.find(({ id }) => id === actingId) ?? user;
  return { dependents, everyone: [user, ...dependents], acting, actAs };
}
