import { Weekday } from 'expo-localization';
import { weekFrom, weeksAround } from './weeks.js';

const numbersOf = (weeks) => weeks.map((week) => week.map((day) => day && Number(day.slice(8))));

test.each([
  ['MONDAY', 'Mon', [null, 1, 2, 3, 4, 5, 6], [28, 29, null, null, null, null, null]],
  ['SUNDAY', 'Sun', [null, null, 1, 2, 3, 4, 5], [27, 28, 29, null, null, null, null]],
  ['SATURDAY', 'Sat', [null, null, null, 1, 2, 3, 4], [26, 27, 28, 29, null, null, null]],
])('February 2028, where the week starts on %s', (firstWeekday, label, firstRow, lastRow) => {
  const week = weekFrom(Weekday[firstWeekday]);
  const rows = numbersOf(weeksAround('2028-02-17', week));
  expect([week[0].label, rows[0], rows.at(-1)]).toEqual([label, firstRow, lastRow]);
});

test('a month takes four to six rows', () => {
  const rowsOf = (day) => weeksAround(day, weekFrom(Weekday.MONDAY)).length;
  expect(['2027-02-01', '2027-03-31', '2027-05-15'].map(rowsOf)).toEqual([4, 5, 6]);
});
