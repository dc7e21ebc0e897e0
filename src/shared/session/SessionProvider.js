import { createContext, useCallback, useContext, useEffect, useMemo } from 'react';
import { watchNetwork, watchServer } from '../data/connection.js';
import { useLiveQuery } from '../data/index.js';
import { LiveCacheContext } from '../data/liveCache.js';
import { eraseAccountStorage } from '../libs/deviceStorage.js';
import { isDenied } from '../libs/errors.js';
import { useServices } from '../libs/services.js';
import { sessionQueries } from './sessionQueries.js';
import { useDeviceStore } from './useDeviceStore.js';

const TIDY_UP_AFTER_MS = 30_000;

export const SessionContext = createContext(null);

/** `{ stage, uid, user, access, signOut }`. Behind sign-in and onboarding, `user` and `access` are always there. */
export const useSession = () => useContext(SessionContext);

function stageOf(uid, user, access) {
  if (!uid) return 'signedOut';
  if (user === null && access === null) return 'onboarding';
  return user && access && !access.deleted ? 'ready' : 'loading';
}

export function SessionProvider({ children }) {
  const { auth, db } = useServices();
  const liveCache = useContext(LiveCacheContext);
  // The remembered account counts until Auth answers, which on dead Wi-Fi takes it a minute.
  const uid = useDeviceStore((device) => device.uid);
  const { data: user, error: userError } = useLiveQuery(sessionQueries.user(uid));
  const { data: access, error: accessError } = useLiveQuery(sessionQueries.access(uid));
  const error = userError ?? accessError;

  const enter = useCallback(
    (nextUid) => {
      liveCache.switchAccount(nextUid);
      if (nextUid !== useDeviceStore.getState().uid)
        useDeviceStore.setState({ uid: nextUid, actingId: null });
    },
    [liveCache],
  );

  const signOut = useCallback(async () => {
    enter(null);
    await Promise.all([auth.signOut(), eraseAccountStorage(uid)]);
  }, [auth, enter, uid]);

  const retry = useCallback(
    () =>
      liveCache.client.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' }),
    [liveCache],
  );

  useEffect(() => auth.watch(enter), [auth, enter]);
  useEffect(() => watchNetwork(db), [db]);
  useEffect(() => (uid ? watchServer(db, uid) : undefined), [db, uid]);

  useEffect(() => {
    // What was denied a moment ago may be allowed now.
    if (access?.deleted) signOut();
    else if (access) retry();
  }, [access, retry, signOut]);

  useEffect(() => {
    // This sign-in was ended from another phone. Unsynced work stays for the next one.
    if (isDenied(accessError)) auth.signOut();
  }, [accessError, auth]);

  useEffect(() => {
    if (user?.theme) useDeviceStore.setState({ theme: user.theme });
  }, [user?.theme]);

  useEffect(() => {
    const timer = setTimeout(liveCache.dropExpired, TIDY_UP_AFTER_MS);
    return () => clearTimeout(timer);
  }, [liveCache]);

  const session = useMemo(
    () => ({ stage: stageOf(uid, user, access), uid, user, access, error, retry, signOut }),
    [uid, user, access, error, retry, signOut],
  );
  return <SessionContext value={session}>{children}</SessionContext>;
}
