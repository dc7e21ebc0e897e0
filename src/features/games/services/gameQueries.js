import { shiftInstant } from '@rinkday/domain';
import { partition, sortBy, uniqBy } from 'es-toolkit/array';
import { useLiveQueries, useLiveQuery } from '@shared/data';
import { useSession } from '@shared/session';
import { gameDoc, gameLogDoc, gamesBetween } from './gameApi.js';
import { gameKeys } from './gameKeys.js';

export const useGame = (gameId) =>
  useLiveQuery({
    queryKey: gameKeys.game(gameId),
    source: (db) => gameDoc(db, gameId),
    enabled: Boolean(gameId),
  });

export const logQuery = (gameId) => ({
  queryKey: gameKeys.log(gameId),
  source: (db) => gameLogDoc(db, gameId),
});

const daysFromNow = (days) => shiftInstant(new Date().toISOString(), { days });

// The dates are no part of the key, so that tomorrow, with no signal, the saved list is still found.
const weekQuery = (scope) => ({
  queryKey: gameKeys.week(scope),
  source: (db) => gamesBetween(db, scope, daysFromNow(-1), daysFromNow(8)),
});

const inStartOrder = (queries) =>
  sortBy(
    uniqBy(
      queries.flatMap(({ data }) => data ?? []),
      ({ id }) => id,
    ),
    ['start'],
  );

/** The games from yesterday to a week ahead, as far as they have loaded: `[of own teams, others organized]`. */
export function useWeekGames() {
  const { memberTeamIds, organizerOf } = useSession().access;
  const scopes = [
    ...memberTeamIds.map((teamId) => ({ teamId })),
    ...organizerOf.map((leagueId) => ({ leagueId })),
  ];
  return partition(useLiveQueries(scopes.map(weekQuery), inStartOrder), ({ teamIds }) =>
    teamIds.some((teamId) => memberTeamIds.includes(teamId)),
  );
}
