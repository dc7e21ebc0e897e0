import { isMember, statLineOf } from '@rinkday/domain';
import { useGameSummaries } from '@features/games';
import { useSession } from '@shared/session';
import { useUncountedGames } from '../services/statQueries.js';

// The stat lines of games that the stored totals do not hold yet, worked out from their logs.

function useLinesOf(scopes, isWanted) {
  return useGameSummaries(useUncountedGames(scopes, isWanted)).flatMap(({ game, summary }) =>
    game.teamIds.map((teamId) => statLineOf(game, summary, teamId)),
  );
}

export const useSeasonLiveLines = (leagueId, seasonId) =>
  useLinesOf([{ leagueId }], (game) => game.seasonId === seasonId);

/** Another team's games are found through the user's own teams and leagues. */
export function useTeamLiveLines(teamIds) {
  const { access } = useSession();
  const scopes = teamIds.every((teamId) => isMember(access, teamId))
    ? teamIds.map((teamId) => ({ teamId }))
    : [
        ...access.memberTeamIds.map((teamId) => ({ teamId })),
        ...access.leagueIds.map((leagueId) => ({ leagueId })),
      ];
  const isAsked = (teamId) => teamIds.includes(teamId);
  return useLinesOf(scopes, (game) => game.teamIds.some(isAsked)).filter(({ teamId }) => isAsked(teamId));
}
