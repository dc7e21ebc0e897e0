import { shiftInstant } from '@rinkday/domain';
import { sortBy, uniqBy } from 'es-toolkit/array';
import { useLiveQueries, useLiveQuery } from '@shared/data';
import { useSession } from '@shared/session';
import { gameDoc, gameLogDoc, gamesBetween } from './gameApi.js';
import { gameKeys } from './gameKeys.js';

export const useGame = (gameId) =>
  useLiveQuery({ queryKey: gameKeys.game(gameId), source: (db) => gameDoc(db, gameId) });

export const logQuery = (gameId) => ({
  queryKey: gameKeys.log(gameId),
  source: (db) => gameLogDoc(db, gameId),
});

const daysFromNow = (days) => shiftInstant(new Date().toISOString(), { days });

// The dates are no part of the key, so that tomorrow, with no signal, the saved list is still found.
const weekQuery = (teamId) => ({
  queryKey: gameKeys.week(teamId),
  source: (db) => gamesBetween(db, teamId, daysFromNow(-1), daysFromNow(8)),
});

const inStartOrder = (queries) =>
  sortBy(
    uniqBy(
      queries.flatMap(({ data }) => data ?? []),
      ({ id }) => id,
    ),
    ['start'],
  );

/** The games of the user's teams from yesterday to a week ahead, as far as they have loaded. */
export const useWeekGames = () =>
  useLiveQueries(useSession().access.memberTeamIds.map(weekQuery), inStartOrder);
