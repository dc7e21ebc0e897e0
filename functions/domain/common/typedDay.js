import { uniq } from 'es-toolkit/array';
import { DateTime } from 'luxon';
import { z } from 'zod';
import { problem } from './refusal.js';

const WORDED = ['d MMM yyyy', 'd MMMM yyyy', 'MMM d yyyy', 'MMMM d yyyy', 'yyyy MMM d', 'yyyy MMMM d'];
const YEAR_FIRST = ['yyyy M d', 'yyyyMMdd'];
const DAY_FIRST = ['d M yyyy', 'ddMMyyyy'];
const MONTH_FIRST = ['M d yyyy', 'MMddyyyy'];
const IN_ENGLISH = { locale: 'en-US', zone: 'utc' };

/** The days (YYYY-MM-DD) that a typed date can mean: none, one, or day-first and then month-first. */
export function readingsOfDay(typed) {
  const words = typed
    .toLowerCase()
    .replace(/\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|\bof\b/g, '')
    .replace(/(\d)(st|nd|rd|th)\b/g, '$1')
    .replace(/\bsept\b/, 'sep')
    .match(/[a-z]+|\d+/g);
  const days = [...WORDED, ...YEAR_FIRST, ...DAY_FIRST, ...MONTH_FIRST]
    .map((format) => DateTime.fromFormat(words?.join(' ') ?? '', format, IN_ENGLISH))
    .filter(({ year }) => year >= 1900 && year < 2200);
  return uniq(days.map((day) => day.toISODate()));
}

const spellOut = (day) => DateTime.fromISO(day, IN_ENGLISH).toFormat('d MMM yyyy');

/** A date in any common spelling, as YYYY-MM-DD. One that reads two ways is refused, naming both. */
export const typedDayField = z
  .string()
  .trim()
  .min(1)
  .max(40)
  .transform((typed, context) => {
    const days = readingsOfDay(typed);
    if (days.length === 1) return days[0];
    const [dayFirst, monthFirst] = days.map(spellOut);
    const message = dayFirst
      ? problem('problem.ambiguousDay', { dayFirst, monthFirst })
      : problem('problem.day');
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
