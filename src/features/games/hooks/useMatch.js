import { EMPTY_LOG, extendLog, replayLog, teamIdOn } from '@rinkday/domain';
import { useMemo } from 'react';
import { shallow } from 'zustand/shallow';
import { useRoster } from '@features/teams';
import { combineQueries, useLiveQueries, useLiveQuery } from '@shared/data';
import { logQuery, useGame } from '../services/gameQueries.js';
import { useQueuedItems, useScoringStore } from '../store/scoringQueue.js';
import { realTeamIdOn, useGameTeam } from './useGameTeam.js';

/**
 * The server's log with this phone's own events, or null while it is unknown. A game that has not begun,
 * or that began on this phone, needs no word from the server.
 */
function logWithOwn(game, stored, events) {
  const beganHere = events.length > 0 && events[0].kind !== 'takeOver';
  if (stored === undefined && game.score && !beganHere) return null;
  return extendLog(stored ?? EMPTY_LOG, events);
}

const lastReplays = new WeakMap();

/** `{ game, log, summary }`, or null. All screens that show a game share one replay for each change to it. */
function replayOf(game, stored, queued = []) {
  const events = queued.filter(({ status }) => status !== 'refused').map(({ event }) => event);
  const sources = [stored, ...events];
  if (!shallow(lastReplays.get(game)?.sources, sources)) {
    const log = logWithOwn(game, stored, events);
    lastReplays.set(game, { sources, replay: log && { game, log, summary: replayLog(game, log) } });
  }
  return lastReplays.get(game).replay;
}

function useBench(game, side) {
  const team = useGameTeam(game, side);
  const { data: roster, isLoading: isRosterLoading } = useRoster(realTeamIdOn(game, side));
  const teamId = game && teamIdOn(game, side);
  return useMemo(
    () => ({ side, teamId, team, roster, isRosterLoading }),
    [side, teamId, team, roster, isRosterLoading],
  );
}

/** What the server has of a match. Each side's bench is `{ side, teamId, team, roster, isRosterLoading }`. */
export function useStoredMatch(gameId) {
  const gameQuery = useGame(gameId);
  const storedQuery = useLiveQuery(logQuery(gameId));
  const { error, refetch } = combineQueries([gameQuery, storedQuery]);
  const [game, stored] = [gameQuery.data, storedQuery.data];
  const [home, away] = [useBench(game, 'home'), useBench(game, 'away')];
  const benches = useMemo(() => ({ home, away }), [home, away]);
  return { game, stored, benches, error, refetch };
}

/** A query for `{ game, log, summary, benches }`: a stored match with this phone's own entries. */
export function useMatch({ game, stored, benches, error, refetch }) {
  const queued = useQueuedItems(game?.id);
  const isQueueOpen = useScoringStore(({ queue }) => queue !== null);
  const replay = game && isQueueOpen && replayOf(game, stored, queued);
  const match = useMemo(() => (replay ? { ...replay, benches } : undefined), [replay, benches]);
  return { data: game && match, error, refetch };
}

const dataOnly = (queries) => queries.map(({ data }) => data);

/** `{ game, summary }` for those of the games whose log has loaded, with this phone's unsent events. */
export function useGameSummaries(games) {
  const logs = useLiveQueries(
    games.map(({ id }) => logQuery(id)),
    dataOnly,
  );
  const queued = useScoringStore((store) => store.games);
  return games.flatMap((game, index) => replayOf(game, logs[index], queued[game.id]) ?? []);
}
