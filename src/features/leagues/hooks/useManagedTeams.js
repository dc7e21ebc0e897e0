import { can } from '@rinkday/domain';
import { useTeams } from '@features/teams';
import { useSession } from '@shared/session';

/** The teams that the user can enter in a league. */
export function useManagedTeams() {
  const { access } = useSession();
  return useTeams(access.memberTeamIds.filter((teamId) => can(access, teamId, 'manageTeam')));
}
