import { inZone } from '@rinkday/domain';
import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { getCalendars, Weekday } from 'expo-localization';
import { Info } from 'luxon';

const NAMES = Info.weekdays('short', { locale: 'en-US' });

/** `{ value, label }` from `firstWeekday` on. The phone counts from Sunday; a value, like luxon, from Monday. */
export const weekFrom = (firstWeekday) =>
  range(7)
    .map((index) => (firstWeekday - Weekday.MONDAY + index + 7) % 7)
    .map((index) => ({ value: index + 1, label: NAMES[index] }));

export const WEEK = weekFrom(getCalendars()[0].firstWeekday ?? Weekday.MONDAY);

/** The month of `day` in rows of seven days, with null for those of other months. */
export function weeksAround(day, week = WEEK) {
  const first = inZone(day, 'utc').startOf('month');
  const blanks = week.findIndex(({ value }) => value === first.weekday);
  const days = range(first.daysInMonth).map((index) => first.plus({ days: index }).toISODate());
  return chunk([...Array(blanks).fill(null), ...days], 7).map((row) =>
    week.map((_, index) => row[index] ?? null),
  );
}
