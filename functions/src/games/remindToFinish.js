import { lastOnSheet, shiftInstant } from '@rinkday/domain';
import { readQuery } from '../core/index.js';
import { readLog } from './gameLog.js';
import { findChoosers, notifyOfGame } from './notifyOfGame.js';

const LONGEST_GAME_HOURS = 4;

/** A game that nobody finishes never reaches the standings. Each is looked at for one hour, and told of once. */
export async function remindToFinish(context) {
  const hoursAgo = (hours) => shiftInstant(context.now, { hours: -hours });
  const overdue = await readQuery(
    context.db
      .collection('games')
      .where('state', '==', 'live')
      .where('start', '>', hoursAgo(LONGEST_GAME_HOURS + 1))
      .where('start', '<=', hoursAgo(LONGEST_GAME_HOURS)),
  );
  for (const game of overdue.filter(({ timeTbd }) => !timeTbd)) {
    const [log, chooserIds] = await Promise.all([readLog(context, game.id), findChoosers(context, game)]);
    const scorerId = lastOnSheet(log, log.activeSheetId)?.recorderId;
    await notifyOfGame(context, game, { kind: 'gameUnfinished', userIds: [scorerId, ...chooserIds] });
  }
}
