import { instantAt, inZone, Refusal } from '../common/index.js';

const OCCURRENCE_LIMIT = 52;

/** Monday is 1. */
export const weekdayOf = (day) => inZone(day, 'utc').weekday;

/** The days from `from` to `until` that fall on `weekdays` (Monday is 1). Refuses more than the limit. */
export function weeklyDays({ from, weekdays, until }) {
  const days = [];
  if (weekdays.length === 0) return days;
  const last = inZone(until, 'utc');
  for (let day = inZone(from, 'utc'); day <= last; day = day.plus({ days: 1 })) {
    if (!weekdays.includes(day.weekday)) continue;
    if (days.length === OCCURRENCE_LIMIT) {
      const lastDay = inZone(days.at(-1), 'utc').toFormat('d MMM yyyy', { locale: 'en-US' });
      const params = { limit: OCCURRENCE_LIMIT, lastDay };
      throw new Refusal('events:problem.tooManyOccurrences', { params, field: 'until' });
    }
    days.push(day.toISODate());
  }
  return days;
}

/** The instants at which a weekly event starts. `start` is a wall-clock time, such as 2027-11-02T21:00. */
export function expandWeekly({ start, timeZone, weekdays, until }) {
  const [from, time] = start.split('T');
  return weeklyDays({ from, weekdays, until }).map((day) => instantAt(day, time, timeZone));
}
