import { momentOf, play, replayScript } from '../../../test/support/scriptedGame.js';
import { formatSeconds, GAME_PRESETS, previewGoal, situationAt } from './index.js';

const CLASSES = {
  2: 'minor',
  4: 'doubleMinor',
  5: 'major',
  10: 'misconduct',
  20: 'gameMisconduct',
  25: 'majorAndGame',
};
const at = (time) => (time.includes(' ') ? time : `1 ${time}`);

/** `called('home')('X', '5+2', '3:00')` */
const called = (side) => (player, minutes, time) =>
  minutes.split('+').map((each) => ({ ...play.penalty(side, at(time), player), severity: CLASSES[each] }));
const [toA, toB] = [called('home'), called('away')];
const byA = (time) => play.goal('home', at(time));
const byB = (time, fields) => ({ ...play.goal('away', at(time)), ...fields });

/** "4-5 X 1:12": the skaters of A and B, and who is in the box with how long to go. */
function boxAt(lines, time, rules) {
  const { skaters, serving } = situationAt(replayScript(lines, { rules }), momentOf(at(time)));
  const players = serving.map(({ penalty, left, status }) =>
    [penalty.playerId ?? 'bench', formatSeconds(left), ...(status === 'running' ? [] : [status])].join(' '),
  );
  return `${skaters.home}-${skaters.away} ${players.join(', ')}`.trim();
}

const strengthsOf = (lines, rules) => replayScript(lines, { rules }).goals.map(({ strength }) => strength);

// prettier-ignore
test.each([
  ['a minor counts down', [toA('X', '2', '5:00')], '5:48', '4-5 X 1:12'],
  ['a major with a game misconduct is served as a major', [toA('X', '25', '5:00'), byB('6:00')], '6:00', '4-5 X 4:00'],
  ['a minor ends after two minutes', [toA('X', '2', '5:00')], '7:00', '5-5'],
  ['a power-play goal ends a minor', [toA('X', '2', '5:00'), byB('6:00')], '6:00', '5-5'],
  ['a shorthanded goal ends nothing', [toA('X', '2', '5:00'), byA('6:00')], '6:00', '4-5 X 1:00'],
  ['a goal at 4 on 4 frees nobody', [toA('X', '2', '5:00'), toB('Y', '2', '5:30'), byB('6:00')], '6:00', '4-4 X 1:00, Y 1:30'],
  ['of two minors only the first ends', [toA('X', '2', '5:00'), toA('Y', '2', '5:30'), byB('6:00')], '6:00', '4-5 Y 1:30'],
  ['a third minor waits', [toA('X', '2', '5:00'), toA('Y', '2', '5:30'), toA('Z', '2', '6:00')], '6:20', '3-5 X 0:40, Y 1:10, Z 2:00 waiting'],
  ['a goal starts the third minor', [toA('X', '2', '5:00'), toA('Y', '2', '5:30'), toA('Z', '2', '6:00'), byB('6:30')], '6:40', '3-5 Y 0:50, Z 1:50'],
  ['a goal starts the second half of a double minor', [toA('X', '4', '5:00'), byB('5:40')], '7:39', '4-5 X 0:01'],
  ['a goal in the second half ends a double minor', [toA('X', '4', '3:00'), byB('5:30')], '5:30', '5-5'],
  ['a goal during the major of a 5+2 ends nothing', [toA('X', '2+5', '5:00'), byB('9:59')], '11:59', '4-5 X 0:01'],
  ['a goal during the minor of a 5+2 ends it', [toA('X', '5+2', '3:00'), byB('8:30')], '8:30', '5-5'],
  ['a goal passes over a major', [toA('X', '5', '3:00'), toA('Y', '2', '4:00'), byB('4:30')], '4:30', '4-5 X 3:30'],
  ['the minor with the least time left ends', [toA('X', '4', '3:00'), toA('Y', '2', '4:00'), byB('4:30'), byB('5:30')], '5:30', '4-5 X 1:00'],
  ['a minor that began before another’s second term ends first', [toA('X', '5+2', '3:00'), toA('Y', '2', '7:30'), byB('8:30')], '8:30', '4-5 X 1:30'],
  ['a penalty-shot goal frees nobody', [toA('X', '2', '5:00'), byB('6:00', { penaltyShot: true })], '6:00', '4-5 X 1:00'],
  ['a goal called a power play ends a minor though the clock never ran', [toA('X', '2', '0:00'), byB('0:00', { strength: 'powerPlay' })], '0:00', '5-5'],
  ['a bench minor leaves the team short', [toA(null, '2', '5:00'), toA('X', '2', '5:00')], '5:30', '3-5 bench 1:30, X 1:30'],
  ['a player in the box serves a further minor afterwards', [toA('X', '2', '5:00'), toA('X', '2', '6:00')], '6:00', '4-5 X 3:00'],
  ['a misconduct costs no skater', [toA('X', '10', '5:00'), toA('Y', '20', '5:00')], '6:00', '5-5 X 9:00 replaced'],
  ['coincidental minors cancel', [toA('X', '2', '5:00'), toB('Y', '2', '5:00')], '6:00', '5-5 X 1:00 replaced, Y 1:00 replaced'],
  ['2 against 2+2 leaves two minutes', [toA('X', '2', '5:00'), toB('Y', '2+2', '5:00')], '6:00', '5-4 Y 1:00, X 1:00 replaced, Y 3:00 replaced'],
  ['2+5 against 2 and 5 is full strength', [toA('X', '2+5', '5:00'), toB('Y', '2', '5:00'), toB('Z', '5', '5:00')], '8:00', '5-5 X 4:00 replaced, Z 2:00 replaced'],
  ['2 against 5 is 4 on 4', [toA('X', '2', '5:00'), toB('Y', '5', '5:00')], '6:00', '4-4 X 1:00, Y 4:00'],
  ['a penalty in 3-on-3 overtime adds a skater', [toA('X', '2', '4 1:00')], '4 1:30', '3-4 X 1:30'],
  ['a second one adds another', [toA('X', '2', '4 1:00'), toA('Y', '2', '4 1:20')], '4 1:30', '3-5 X 1:30, Y 1:50'],
])('%s', (_title, lines, time, box) => expect(boxAt(lines, time)).toBe(box));

test('a 1:30 minor at 11:00 of a 12-minute period ends at 0:30 of the next', () => {
  const lines = [toA('X', '2', '11:00')];
  expect(boxAt(lines, '2 0:29', GAME_PRESETS.youth)).toBe('4-5 X 0:01');
  expect(boxAt(lines, '2 0:30', GAME_PRESETS.youth)).toBe('5-5');
});

test('a shorthanded goal ends the minor where the league says so', () => {
  expect(boxAt([toA('X', '2', '5:00'), byA('6:00')], '6:00', { shorthandedGoalEndsMinor: true })).toBe('5-5');
});

describe('a goal’s strength', () => {
  // prettier-ignore
  test.each([
    ['follows the box', [toA('X', '2', '5:00'), byA('5:30'), byB('6:00'), byB('6:30')], ['shorthanded', 'powerPlay', 'even']],
    ['is even at 4 on 4', [toA('X', '2', '5:00'), toB('Y', '2', '5:30'), byB('6:00')], ['even']],
    ['is even at exactly two minutes', [toA('X', '2', '5:00'), byB('7:00')], ['even']],
    ['ignores a penalty at the same second', [toA('X', '2', '5:00'), byB('5:00')], ['even']],
    ['ignores a pulled goalie', [play.goalie('home', '1 5:00', null), byB('5:30')], ['even']],
    ['stays a power play all through a major', [toA('X', '5', '5:00'), byB('6:00'), byB('9:00')], ['powerPlay', 'powerPlay']],
    ['changes when a penalty is entered late', [byB('6:00'), toA('X', '2', '5:00')], ['powerPlay']],
    ['is what the scorer says, if they do', [byB('6:00', { strength: 'powerPlay' })], ['powerPlay']],
  ])('%s', (_title, lines, strengths) => expect(strengthsOf(lines)).toEqual(strengths));

  test('is known before it is saved, with the minor that it will end', () => {
    const summary = replayScript([toA('X', '2', '5:00'), play.goalie('home', '1 5:10', null)]);
    const preview = (time) => previewGoal(summary, { side: 'away', ...momentOf(time) });
    expect(preview('1 6:00')).toMatchObject({
      strength: 'powerPlay',
      emptyNet: true,
      ended: { playerId: 'X' },
    });
    expect(preview('1 4:00')).toEqual({ strength: 'even', emptyNet: false, ended: null });
  });
});

// prettier-ignore
test.each([
  ['minors', [toA('X', '2', '1:00'), toA('X', '2', '5:00'), byB('6:00')], '1/2'],
  ['a double minor', [toA('X', '4', '1:00')], '0/2'],
  ['a 5 on 3', [toA('X', '2', '1:00'), toA('Y', '2', '1:30')], '0/2'],
  ['a major with a goal', [toA('X', '5', '1:00'), byB('2:00')], '1/2'],
  ['coincidental minors and a misconduct', [toA('X', '2+10', '1:00'), toB('Y', '2', '1:00')], '0/0'],
  ['a major interrupted by a minor', [toA('X', '5', '1:00'), toB('Y', '2', '2:00')], '0/1'],
])('power plays from %s', (_title, lines, record) => {
  const { goals, chances } = replayScript([...lines, play.gameEnd('3 20:00')]).powerPlays.away;
  expect(`${goals}/${chances}`).toBe(record);
});
