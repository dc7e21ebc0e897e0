import { extendLog, lastOnSheet, readGameEvent, setAsideSheets } from '@rinkday/domain';
import { compact } from 'es-toolkit';
import { warn } from 'firebase-functions/logger';
import { readDoc, readQuery } from '../core/index.js';
import { checkPlayers } from './checkPlayers.js';
import { announceResult, changeLog, readLog } from './gameLog.js';
import { findChoosers, notifyOfGame } from './notifyOfGame.js';

const LOG_BYTES_LIMIT = 950_000;

/**
 * The events that this one's trigger should copy into the log. A phone that comes back online sends a whole
 * game at once. Only the newest event's trigger copies it, so the others do not fight over one document.
 */
async function findArrivals({ db }, gameId, log, event) {
  const copiedUpTo = lastOnSheet(log, event.sheetId)?.seq ?? -1;
  if (event.seq <= copiedUpTo) return [event];
  const after = (seq) =>
    db
      .collection(`games/${gameId}/events`)
      .where('sheetId', '==', event.sheetId)
      .where('seq', '>', seq)
      .orderBy('seq');
  const newer = await readQuery(after(event.seq).limit(1));
  if (newer.some(readGameEvent)) return [];
  return event.seq === copiedUpTo + 1
    ? [event]
    : compact((await readQuery(after(copiedUpTo))).map(readGameEvent));
}

const copyIntoLog = (context, change, arrivals) =>
  changeLog(context, change, async (log, game) => {
    const longer = extendLog(log, await checkPlayers(context, game, arrivals));
    if (JSON.stringify(longer).length <= LOG_BYTES_LIMIT) return longer;
    warn('A game log is full', change);
    return null;
  });

async function tellOfSetAside(context, gameId, log, sheets) {
  if (sheets.length === 0) return;
  const game = await readDoc(context.db.doc(`games/${gameId}`));
  const others = [lastOnSheet(log, log.activeSheetId)?.recorderId, ...(await findChoosers(context, game))];
  for (const { sheetId, recorderId } of sheets) {
    await notifyOfGame(context, game, {
      kind: 'sheetSetAside',
      about: sheetId,
      userIds: [recorderId, ...others],
    });
  }
}

/** Runs for each event that a scorer writes: twice, late or out of order, with the same end. */
export async function receiveEvent(context, { params: { gameId }, data }) {
  const event = readGameEvent(data);
  if (!event) return;
  let log = await readLog(context, gameId);
  const isNewSheet = !lastOnSheet(log, event.sheetId);
  if (!log.events[event.clientId]) {
    const arrivals = await findArrivals(context, gameId, log, event);
    if (arrivals.length === 0) return;
    log = await copyIntoLog(context, { gameId, changeId: event.clientId }, arrivals);
  }
  if (log.unannounced === event.clientId) await announceResult(context, gameId);

  // A hand-over can leave any sheet's entries behind. Later events can only add to their own.
  const isNewest = lastOnSheet(log, event.sheetId)?.clientId === event.clientId;
  const affected = setAsideSheets(log).filter(
    ({ sheetId }) => isNewSheet || (isNewest && sheetId === event.sheetId),
  );
  await tellOfSetAside(context, gameId, log, affected);
}
