import { instantAt, newEvent } from '@rinkday/domain';
import { previewOf, reasonsOf } from '../../../../test/support/importFiles.js';
import { hashedId } from '../../core/index.js';

const timeZone = 'America/Toronto';

const game = ({ day = '2027-11-20', time = '21:00', ...fields } = {}) =>
  newEvent({
    id: 'stored',
    type: 'game',
    opponentName: 'Night Foxes',
    rink: 'Fox Den',
    start: instantAt(day, time, timeZone),
    end: instantAt(day, '22:30', timeZone),
    timeZone,
    ...fields,
  });

const against = (stored, lines, answers) =>
  previewOf('schedule', `Date,Time,Opponent,Game ID,Status\n${lines}`, { stored, answers });

test.each([
  ['the same game, spelled otherwise', game(), '2027-11-20,9 pm,NIGHT FOXES', []],
  ['a new id', game({ sourceId: hashedId('g1') }), '2027-11-20,21:00,Night Foxes,g2', []],
  ['a time that the file no longer knows', game(), '2027-11-20,TBD,Night Foxes', []],
  ['what a coach cancelled', game({ status: 'cancelled' }), '2027-11-20,21:00,Night Foxes', []],
  ['a new time', game(), '2027-11-20,19:00,Night Foxes', ['start', 'end']],
  ['a decided time', game({ timeTbd: true }), '2027-11-20,19:00,Night Foxes', ['start', 'end', 'timeTbd']],
  ['a decided opponent', game({ opponentName: 'TBD' }), '2027-11-20,21:00,Yetis', ['opponentName']],
  [
    'a new day under the same id',
    game({ sourceId: hashedId('g1') }),
    '2027-12-04,21:00,Night Foxes,G1',
    ['start', 'end'],
  ],
  ['a cancellation', game(), '2027-11-20,21:00,Night Foxes,,Cancelled', ['status']],
  [
    'a new day for a cancelled game',
    game({ sourceId: hashedId('g1'), status: 'cancelled' }),
    '2027-12-04,21:00,Night Foxes,g1',
    ['start', 'end', 'status'],
  ],
])('%s', async (_, stored, line, changed) => {
  expect(await against([stored], line)).toMatchObject({ questions: [], rows: [{ id: 'stored', changed }] });
});

test('an event taken off the calendar stays off, and does not swallow another that day', async () => {
  const stored = [game({ status: 'cancelled', hidden: true })];
  expect(reasonsOf((await against(stored, '2027-11-20,21:00,Night Foxes')).rows[0])).toEqual(['takenOff']);
  expect((await against(stored, '2027-11-20,21:00,Yetis')).rows).toMatchObject([{ action: 'create' }]);
});

test('a moved game keeps its length', async () => {
  const { rows } = await against([game()], '2027-11-20,19:00,Night Foxes');
  expect(rows[0].end).toBe(instantAt('2027-11-20', '20:30', timeZone));
});

test('two games on one day stay apart', async () => {
  const { rows } = await against([game()], '2027-11-20,14:00,Night Foxes\n2027-11-20,21:00,Night Foxes');
  expect(rows.map(({ action }) => action)).toEqual(['create', 'keep']);
});

test('with no id, it asks whether a game on another day has moved', async () => {
  const line = '2027-12-04,21:00,Night Foxes';
  expect((await against([game()], line)).questions).toMatchObject([{ id: 'moved', params: { count: 1 } }]);
  expect((await against([game()], line, { moved: 'move' })).rows).toMatchObject([
    { action: 'change', id: 'stored' },
  ]);
  expect((await against([game()], line, { moved: 'add' })).rows).toMatchObject([{ action: 'create' }]);
});

test("last season's game number does not move last season's game", async () => {
  const { rows } = await against(
    [game({ day: '2027-08-07', sourceId: hashedId('1') })],
    '2027-10-09,21:00,Night Foxes,1',
  );
  expect(rows).toMatchObject([{ action: 'create' }]);
});

test.each([
  ['leagueGame', { seasonId: 'winter' }],
  ['played', { isPlayed: true }],
])('leaves alone: %s', async (why, fields) => {
  const { rows } = await against([game(fields)], '2027-11-20,19:00,Night Foxes');
  expect([rows[0].action, ...reasonsOf(rows[0])]).toEqual(['skip', why]);
});
