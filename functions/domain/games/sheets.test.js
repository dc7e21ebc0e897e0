import { GAME, play, sheetOf } from '../../../test/support/scriptedGame.js';
import {
  countedEvents,
  EMPTY_LOG,
  extendLog,
  lastUndoable,
  reopening,
  replayLog,
  revisionsOf,
  setAsideSheets,
  sheetOpening,
  undoing,
} from './index.js';

const START = { kind: 'gameStart' };
const goalBy = (playerId, fields) => ({
  ...play.goal('home', '1 5:00', playerId),
  clientId: playerId,
  ...fields,
});
const logOf = (lines) => extendLog(EMPTY_LOG, sheetOf(lines));
const scorersIn = (log) => replayLog(GAME, log).goals.map(({ playerId }) => playerId);
const setAsideIn = (log) =>
  setAsideSheets(log).map(({ entries, ...sheet }) => ({ ...sheet, count: entries.length }));

describe('two scorers', () => {
  const first = sheetOf([START, goalBy('roy'), goalBy('late')], 'first', 'dana');

  test('of unrelated sheets the first to arrive counts, and the other can be chosen', () => {
    const log = extendLog(extendLog(EMPTY_LOG, sheetOf([START, goalBy('ito')], 'rival', 'marek')), first);
    expect(scorersIn(log)).toEqual(['ito']);
    expect(setAsideIn(log)).toEqual([{ sheetId: 'first', recorderId: 'dana', count: 3 }]);
    expect(scorersIn({ ...log, activeSheetId: 'first' })).toEqual(['roy', 'late']);
  });

  test('a take-over goes on from what was seen, and sets the old scorer’s late entries aside', () => {
    const seen = extendLog(EMPTY_LOG, first.slice(0, 2));
    const takingOver = (sheetId) =>
      sheetOf([...sheetOpening(seen), goalBy(`by-${sheetId}`)], sheetId, sheetId);
    const log = extendLog(seen, [...takingOver('marek'), ...first, ...takingOver('priya')]);
    expect(scorersIn(log)).toEqual(['roy', 'by-marek']);
    expect(setAsideIn(log)).toMatchObject([
      { recorderId: 'dana', count: 1 },
      { recorderId: 'priya', count: 1 },
    ]);
  });

  test('a sheet and the one that continues it are set aside as one choice', () => {
    const begun = extendLog(EMPTY_LOG, first);
    const log = extendLog(begun, [
      ...sheetOf([...sheetOpening(begun), goalBy('ito')], 'next', 'marek'),
      ...sheetOf([START], 'rival'),
    ]);
    expect(setAsideIn({ ...log, activeSheetId: 'rival' })).toEqual([
      { sheetId: 'next', recorderId: 'marek', count: 4 },
    ]);
  });

  test('sheets that continue each other in a circle still load', () => {
    const from = (fromSheetId) => ({ kind: 'takeOver', fromSheetId, fromSeq: 9 });
    const log = extendLog(EMPTY_LOG, [
      ...sheetOf([from('b'), goalBy('roy')], 'a'),
      ...sheetOf([from('a')], 'b'),
    ]);
    expect(scorersIn({ ...log, activeSheetId: 'a' })).toEqual(['roy']);
  });
});

describe('corrections', () => {
  const corrected = [START, goalBy('roy'), goalBy('ito'), goalBy('berg', { replaces: 'roy' })];

  test('keep the entry’s place, and Undo takes back the correction first', () => {
    const events = countedEvents(logOf(corrected));
    expect(scorersIn(logOf(corrected))).toEqual(['berg', 'ito']);
    expect(scorersIn(logOf([...corrected, undoing(events, lastUndoable(events))]))).toEqual(['roy', 'ito']);
  });

  test('go with a removed entry, and come back with it', () => {
    const removed = [...corrected, { kind: 'undo', targetId: 'roy', clientId: 'removal' }];
    expect(scorersIn(logOf(removed))).toEqual(['ito']);
    expect(scorersIn(logOf([...removed, { kind: 'undo', targetId: 'removal' }]))).toEqual(['berg', 'ito']);
  });

  test('are listed with what stood before, as is whatever was added after the game', () => {
    const log = logOf([
      ...corrected,
      { kind: 'undo', targetId: 'roy' },
      play.gameEnd('3 20:00'),
      goalBy('hale'),
    ]);
    const changes = revisionsOf(countedEvents(log)).map(
      ({ recorderId, before, after }) => `${recorderId}: ${before?.playerId} to ${after?.playerId}`,
    );
    expect(changes).toEqual(['dana: roy to berg', 'dana: berg to undefined', 'dana: undefined to hale']);
  });

  test('reopening takes back the horn and any final score', () => {
    const finished = [START, play.gameEnd('3 20:00'), { kind: 'result', home: 2, away: 1 }];
    expect(replayLog(GAME, logOf([...finished, reopening(countedEvents(logOf(finished)))])).state).toBe(
      'live',
    );
  });

  test('undoing the start leaves the game unplayed', () => {
    const started = [play.goalie('home', '1 0:00', 'aho'), START, play.clock('1 0:10')];
    const events = countedEvents(logOf(started));
    expect(replayLog(GAME, logOf([...started, undoing(events, lastUndoable(events))]))).toEqual(
      replayLog(GAME, EMPTY_LOG),
    );
  });
});
