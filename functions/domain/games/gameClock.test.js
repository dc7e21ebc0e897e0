import { DEFAULT_GAME_RULES, momentAt, parseTypedClock } from './index.js';

// prettier-ignore
test.each([
  ['12:48', 768], ['1248', 768], [' 12.48 ', 768], ['12,48', 768], ['12 48', 768], ['548', 348], ['045', 45], [':45', 45], ['0', 0],
  ['12', null], ['12:60', null], ['12:5', null], ['12345', null], ['-1:00', null], ['', null],
])('the typed time %j is %j seconds', (text, seconds) => expect(parseTypedClock(text)).toBe(seconds));

test('a running clock is right however long the app was away, and stops at the horn', () => {
  const running = {
    rules: DEFAULT_GAME_RULES,
    period: 2,
    clock: '05:00',
    runningSince: '2027-10-01T20:00:00.000Z',
  };
  const clockAt = (time) => momentAt(running, `2027-10-01T${time}Z`).clock;
  expect(['19:59:00', '20:07:11.900', '23:00:00'].map(clockAt)).toEqual(['05:00', '12:12', '20:00']);
});
