import { can } from '@rinkday/domain';
import { QueryScreen } from '@shared/components';
import { combineQueries } from '@shared/data';
import { useSession } from '@shared/session';
import { useRoster, useTeam } from '../services/teamQueries.js';

/** Draws the screen `children(team, roster)` once both have loaded, for those with the permission. */
export function TeamGate({ teamId, permission, title, children }) {
  const { access } = useSession();
  const query = combineQueries([useTeam(teamId), useRoster(teamId)]);
  return (
    <QueryScreen title={title} query={query} isAllowed={can(access, teamId, permission)}>
      {([team, roster]) => children(team, roster)}
    </QueryScreen>
  );
}
