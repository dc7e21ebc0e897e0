import { can } from '@rinkday/domain';
import { useRoster, useTeam } from '@features/teams';
import { QueryScreen } from '@shared/components';
import { combineQueries } from '@shared/data';
import { useSession } from '@shared/session';
import { useEvent } from '../services/eventQueries.js';

/** Draws the screen `children({ event, team, roster })` once they have loaded, for those with the `permission`, if any. */
export function EventGate({ eventId, permission, title, children }) {
  const { access } = useSession();
  const eventQuery = useEvent(eventId);
  const teamId = eventQuery.data?.teamId;
  const query = combineQueries([eventQuery, useTeam(teamId), useRoster(teamId)]);
  const isAllowed = !teamId || !permission || can(access, teamId, permission);
  return (
    <QueryScreen title={title} query={teamId ? query : eventQuery} isAllowed={isAllowed}>
      {([event, team, roster]) => children({ event, team, roster })}
    </QueryScreen>
  );
}
