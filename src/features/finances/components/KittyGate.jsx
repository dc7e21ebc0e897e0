import { isGranted } from '@rinkday/domain';
import { useRoster, useTeam } from '@features/teams';
import { QueryScreen } from '@shared/components';
import { combineQueries } from '@shared/data';
import { useSession } from '@shared/session';

/** Like TeamGate, for the screens that only read the books: those stay open on an archived team. */
export function KittyGate({ teamId, title, children }) {
  const isAllowed = isGranted(useSession().access, teamId, 'manageFinances');
  return (
    <QueryScreen
      title={title}
      query={combineQueries([useTeam(teamId), useRoster(teamId)])}
      isAllowed={isAllowed}
    >
      {(loaded) => children(...loaded)}
    </QueryScreen>
  );
}
