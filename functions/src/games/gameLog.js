import { EMPTY_LOG, replayLog, scorelineOf, UNPLAYED } from '@rinkday/domain';
import { compact, isEqual, omit, pick, uniq } from 'es-toolkit';
import { dataOf, hashedId, readDoc, readQuery, requireDoc, reviseDoc } from '../core/index.js';

// `gameLogs/{gameId}` is the server's copy of a game's events. `result` is a fingerprint of the final summary.
// `unannounced` names the change that last altered it, until every listener has heard.

const logRef = (db, gameId) => db.doc(`gameLogs/${gameId}`);

export const readLog = async ({ db }, gameId) => (await readDoc(logRef(db, gameId))) ?? EMPTY_LOG;

export const readSummary = async (context, game) => replayLog(game, await readLog(context, game.id));

const fingerprintOf = (summary) =>
  summary.state === 'final' ? hashedId(omit(summary, ['clock', 'runningSince'])) : null;

/**
 * The one way to change a log. `change(log, game)` returns the next log, or nothing to leave it.
 * The game's score follows in the same commit. Resolves to the log as it is afterwards.
 */
export async function changeLog(context, { gameId, changeId }, change) {
  const gameRef = context.db.doc(`games/${gameId}`);
  const { after } = await reviseDoc(logRef(context.db, gameId), async (stored, batch) => {
    const game = await requireDoc(gameRef);
    const log = await change(stored ?? EMPTY_LOG, game);
    if (!log) return null;

    const summary = replayLog(game, log);
    const fields = { ...scorelineOf(summary), rules: summary.rules };
    const counts = game.state !== 'cancelled';
    if (counts && !isEqual(fields, pick(game, Object.keys(fields)))) batch.update(gameRef, fields);
    const result = counts ? fingerprintOf(summary) : null;
    return {
      ...pick(log, ['events', 'activeSheetId']),
      recorderIds: uniq(compact(Object.values(log.events).map(({ recorderId }) => recorderId))),
      result,
      unannounced: result === (stored?.result ?? null) ? (stored?.unannounced ?? null) : changeId,
    };
  });
  return after ?? EMPTY_LOG;
}

/** Adds to `batch` what makes a game that has begun count for nothing. Its log stays. `announceResult` follows. */
export function voidGame({ db }, batch, gameId) {
  batch.update(db.doc(`games/${gameId}`), { ...UNPLAYED, state: 'cancelled' });
  batch.update(logRef(db, gameId), { result: null, unannounced: gameId });
}

/** Tells the other features of the result, and again if it changed while they were listening. */
export async function announceResult(context, gameId) {
  const ref = logRef(context.db, gameId);
  const [game, log] = (await context.db.getAll(context.db.doc(`games/${gameId}`), ref)).map(dataOf);
  if (game) await context.announce('gameResultChanged', { game, summary: replayLog(game, log) });
  const { after } = await reviseDoc(ref, ({ result }) => result === log.result && { unannounced: null });
  if (after.result !== log.result) await announceResult(context, gameId);
}

/** Catches what a failed listener left behind where nothing retries, as after an action. */
export async function announceOverdue(context) {
  const overdue = await readQuery(
    context.db.collection('gameLogs').where('unannounced', '!=', null).select(),
  );
  const failures = [];
  for (const { id } of overdue) await announceResult(context, id).catch((error) => failures.push(error));
  if (failures.length > 0) throw new AggregateError(failures, 'Some results are still unannounced');
}
