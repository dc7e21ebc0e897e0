import { timelineOf } from './timeline.js';

const MESSAGES = [
  ['f', 'ben', '04:31'],
  ['e', 'ben', '04:30'],
  ['d', 'ana', '04:29'],
  ['c', 'ana', '04:02'],
  ['b', 'ana', '04:01'],
  ['a', 'ana', '03:59'],
].map(([id, authorId, time]) => ({ id, authorId, sentAt: `2027-10-02T${time}:00.000Z` }));

const idsWith = (flag, options) =>
  timelineOf(MESSAGES, { timeZone: 'America/Toronto', ...options })
    .filter((row) => row[flag])
    .map((row) => row.message.id);

test('a day starts at local midnight', () => {
  expect(idsWith('startsDay')).toEqual(['b', 'a']);
  expect(idsWith('startsDay', { timeZone: 'utc' })).toEqual(['a']);
});

test('a run ends with the day, a pause, another author or the first unread message', () => {
  expect(idsWith('startsRun')).toEqual(['e', 'd', 'b', 'a']);
  expect(idsWith('endsRun')).toEqual(['f', 'd', 'c', 'a']);
  expect(idsWith('startsRun', { firstUnreadId: 'f' })).toContain('f');
});
