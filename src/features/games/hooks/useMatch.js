import { EMPTY_LOG, extendLog, replayLog, teamIdOn } from '@rinkday/domain';
import { useMemo } from 'react';
import { useRoster } from '@features/teams';
import { combineQueries, useLiveQueries, useLiveQuery } from '@shared/data';
import { logQuery, useGame } from '../services/gameQueries.js';
import { useQueuedItems, useScoringStore } from '../store/scoringQueue.js';
import { realTeamIdOn, useGameTeam } from './useGameTeam.js';

/**
 * The server's log with this phone's own events, or null while it is unknown. A game that has not begun,
 * or that began on this phone, needs no word from the server.
 */
function logWithQueued(game, stored, queued = []) {
  const events = queued.filter(({ status }) => status !== 'refused').map(({ event }) => event);
  const beganHere = events.length > 0 && events[0].kind !== 'takeOver';
  if (stored === undefined && game.score && !beganHere) return null;
  return extendLog(stored ?? EMPTY_LOG, events);
}

function useBench(game, side) {
  const team = useGameTeam(game, side);
  const { data: roster } = useRoster(realTeamIdOn(game, side));
  const teamId = game && teamIdOn(game, side);
  return useMemo(() => ({ side, teamId, team, roster }), [side, teamId, team, roster]);
}

/** A query for `{ game, log, summary, benches }`. Each side's bench is `{ side, teamId, team, roster }`. */
export function useMatch(gameId) {
  const gameQuery = useGame(gameId);
  const storedQuery = useLiveQuery(logQuery(gameId));
  const { error, refetch } = combineQueries([gameQuery, storedQuery]);
  const [game, stored] = [gameQuery.data, storedQuery.data];
  const queued = useQueuedItems(gameId);
  const isQueueOpen = useScoringStore(({ queue }) => queue !== null);
  const [home, away] = [useBench(game, 'home'), useBench(game, 'away')];
  const benches = useMemo(() => ({ home, away }), [home, away]);

  const data = useMemo(() => {
    if (!game) return game;
    const log = isQueueOpen && logWithQueued(game, stored, queued);
    return log ? { game, log, benches, summary: replayLog(game, log) } : undefined;
  }, [game, stored, queued, isQueueOpen, benches]);
  return { data, error, refetch };
}

const dataOnly = (queries) => queries.map(({ data }) => data);

/** `{ game, summary }` for those of the games whose log has loaded, with this phone's unsent events. */
export function useGameSummaries(games) {
  const logs = useLiveQueries(
    games.map(({ id }) => logQuery(id)),
    dataOnly,
  );
  const queued = useScoringStore((store) => store.games);
  return useMemo(
    () =>
      games.flatMap((game, index) => {
        const log = logWithQueued(game, logs[index], queued[game.id]);
        return log ? [{ game, summary: replayLog(game, log) }] : [];
      }),
    [games, logs, queued],
  );
}
