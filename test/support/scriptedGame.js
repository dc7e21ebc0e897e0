import { replayGame } from '@rinkday/domain';
import { eventsOf } from '../../dev/builders/gameScript.js';

export { momentOf, play } from '../../dev/builders/gameScript.js';

export const GAME = { homeTeamId: 'owls', awayTeamId: 'blades' };

export const sheetOf = (lines, sheetId = 'sheet', recorderId = 'dana') =>
  eventsOf(GAME, lines, { sheetId, recorderId });

/** The summary of a game that starts and then goes as the lines say. */
export const replayScript = (lines, fields) =>
  replayGame({ ...GAME, ...fields, events: sheetOf([{ kind: 'gameStart' }, ...lines]) });
