import { isMember } from '@rinkday/domain';
import { eventQueries } from '@features/events';
import { useLiveQuery } from '@shared/data';
import { useSession } from '@shared/session';

/** A team's own `event` for a game, which holds its sign-ups and lineup. Only its members get one. */
export function useTeamEvent(gameId, teamId) {
  const { access } = useSession();
  const { data, isLoading } = useLiveQuery({
    ...eventQueries.ofGame(teamId, gameId),
    enabled: isMember(access, teamId),
  });
  return { event: data?.[0], isLoading };
}
