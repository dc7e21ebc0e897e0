import { randomUUID } from 'node:crypto';
import {
  NAMED_OPPONENT_ID,
  newGame,
  periodLength,
  secondsToClock,
  sheetOpening,
  SIDES,
} from '@rinkday/domain';
import { readDoc } from '../../functions/src/core/index.js';
import { announceResult, readLog } from '../../functions/src/games/gameLog.js';
import { eventsOf, play } from './gameScript.js';

export { play };

/** A game with no calendar event behind it. Without an `away` team, the opponent is just a name. */
export async function addGame(server, { home, away, ...fields }) {
  const game = newGame({
    homeTeamId: home.id,
    awayTeamId: away?.id ?? NAMED_OPPONENT_ID,
    opponentName: away ? null : 'Pond Herons',
    start: server.contextFor().now,
    timeZone: home.timeZone,
    rink: 'Larch Arena',
    ...fields,
  });
  const { id } = await server.db.collection('games').add(game);
  return { ...game, id };
}

/** Writes events as a phone would, on a new sheet or `after` an earlier event. No trigger is run. */
export async function writeEvents(server, game, scorer, lines, after = { sheetId: randomUUID() }) {
  const events = eventsOf(game, lines, { ...after, recorderId: scorer.id });
  const batch = server.db.batch();
  for (const event of events) batch.create(server.db.doc(`games/${game.id}/events/${event.clientId}`), event);
  await batch.commit();
  return events;
}

export const runEventTrigger = (server, game, event) =>
  server.runTrigger('receiveGameEvent', {
    params: { gameId: game.id, clientId: event.clientId },
    data: event,
  });

/**
 * Adds to a game as a scorer who takes it over, and resolves to the events once the score and all that
 * follows from it are stored. It is the same whether or not the emulator runs the triggers too.
 */
export async function recordEvents(server, { id }, scorer, lines) {
  const context = server.contextFor();
  const game = await readDoc(server.db.doc(`games/${id}`));
  const opening = sheetOpening(await readLog(context, id));
  const events = await writeEvents(server, game, scorer, [...opening, ...lines]);
  await runEventTrigger(server, game, events.at(-1));
  if ((await readLog(context, id)).unannounced) await announceResult(context, id);
  return events.slice(opening.length);
}

/**
 * Plays a game from a script. `dressed` and `goalies` are by side. With `finish: false` it stays live.
 * Overtime and a shootout follow from the plays.
 */
export async function playGame(
  server,
  { id },
  scorer,
  { dressed = {}, goalies = {}, plays = [], finish = true } = {},
) {
  const { rules } = await readDoc(server.db.doc(`games/${id}`));
  const period = Math.max(rules.periodSeconds.length, ...plays.flat().map((line) => line.period ?? 1));
  return recordEvents(server, { id }, scorer, [
    ...SIDES.filter((side) => dressed[side]).map((side) => ({
      kind: 'dressed',
      side,
      playerIds: dressed[side],
    })),
    ...SIDES.filter((side) => goalies[side]).map((side) => play.goalie(side, '1 00:00', goalies[side])),
    { kind: 'gameStart' },
    ...plays,
    ...(finish ? [play.gameEnd(`${period} ${secondsToClock(periodLength(rules, period))}`)] : []),
  ]);
}
