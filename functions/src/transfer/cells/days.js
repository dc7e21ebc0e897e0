import { foldText, inZone, readingsOfDay, shiftDay } from '@rinkday/domain';
import { maxBy, partition, uniq } from 'es-toolkit';
import { Info } from 'luxon';
import { rowProblem } from '../preview/index.js';
import { plainKey } from './words.js';

const LONGEST_DATE = 40;
const EXCEL_EPOCH = '1899-12-30';
// Stands in for a year that the file leaves out. It is a leap year, so that 29 February reads.
const NO_YEAR = '1904';

const ENGLISH_MONTHS = Info.months('short', { locale: 'en-US' }).map(plainKey);
const MONTHS = new Map(
  ['de', 'fr', 'cs', 'sk', 'sv', 'nb', 'fi', 'en-US']
    .flatMap((locale) => [
      Info.months('long', { locale }),
      Info.monthsFormat('long', { locale }),
      Info.months('short', { locale }),
    ])
    .flatMap((names) => names.map((name, month) => [plainKey(name), ENGLISH_MONTHS[month]])),
);

/** The numbers and the month's name in a date. Weekdays and words such as "of" fall away. */
const partsOf = (text) =>
  (foldText(text).match(/[a-z]+|\d+/g) ?? []).flatMap((part) =>
    /\d/.test(part) ? part : (MONTHS.get(part) ?? []),
  );

/** `{ days }`, the days that the text can mean, and the `order` that it proves if it reads only one way. */
function examine(text, latestYear) {
  if (text.length > LONGEST_DATE) return { days: [] };
  if (/^\d{5}$/.test(text)) return { days: [shiftDay(EXCEL_EPOCH, { days: Number(text) })] };

  const parts = partsOf(text);
  if (parts.length === 2) parts.push(NO_YEAR);
  const isYearLast = parts.length === 3 && parts[0].length < 4;
  if (isYearLast && /^\d\d$/.test(parts[2]))
    parts[2] = (`20${parts[2]}` <= latestYear ? '20' : '19') + parts[2];

  const days = readingsOfDay(parts.join(' '));
  const [first, second] = parts.map(Number);
  const provesOrder = isYearLast && days.length === 1 && Math.max(first, second) > 12;
  return { days, order: provesOrder && (first > 12 ? 'dayFirst' : 'monthFirst') };
}

export const looksLikeDay = (text) => /\d/.test(text) && examine(text, 2099).days.length > 0;

export const spellDay = (day) =>
  inZone(day, 'utc').toFormat(day.startsWith(NO_YEAR) ? 'd MMMM' : 'd MMMM yyyy', { locale: 'en-US' });

const hasDots = (text) => /\d\. ?\d/.test(text);

/** A season starts in the month that follows its longest break. */
function firstMonthOf(days) {
  const months = uniq(days.map((day) => Number(day.slice(5, 7))));
  return maxBy(months, (month) => Math.min(...months.map((other) => (month - other + 12) % 12 || 12)));
}

/**
 * Returns `readDay(text)`, for one of a file's date `texts`. Those written alike settle the order of day and
 * month together: one 10/30/2027 makes 11/07/2027 a day in November.
 * A two-digit year is never after `latestYear`.
 */
export function createDayReader(texts, { interview, now, latestYear, needsYear = false }) {
  const readings = new Map(uniq(texts).map((text) => [text, examine(text, latestYear)]));
  const [provenWithDots, provenWithout] = partition([...readings.keys()], hasDots).map((alike) =>
    uniq(alike.flatMap((text) => readings.get(text).order || [])),
  );
  let firstMonth;

  function orderOf(text, [dayFirst, monthFirst]) {
    const provenOrders = hasDots(text) ? provenWithDots : provenWithout;
    if (provenOrders.length === 1) return provenOrders[0];
    // Wherever dates are written with dots, the day comes first.
    if (provenOrders.length === 0 && hasDots(text)) return interview.answers.dateOrder ?? 'dayFirst';
    return interview.insist('dateOrder', () => ({
      choices: ['dayFirst', 'monthFirst'],
      params: { value: text, dayFirst: spellDay(dayFirst), monthFirst: spellDay(monthFirst) },
    }));
  }

  function choose(text) {
    const { days } = readings.get(text);
    return days.length > 1 && orderOf(text, days) === 'monthFirst' ? days[1] : days[0];
  }

  function addYear(day) {
    if (needsYear) return null;
    firstMonth ??= firstMonthOf(
      [...readings.keys()].map(choose).filter((other) => other?.startsWith(NO_YEAR)),
    );
    const firstYear = interview.insist('year', () => ({
      choices: [-1, 0, 1].map((years) => String(Number(now.slice(0, 4)) + years)),
      params: { month: Info.months('long', { locale: 'en-US' })[firstMonth - 1] },
    }));
    const year = Number(firstYear) + (Number(day.slice(5, 7)) < firstMonth ? 1 : 0);
    return inZone(year + day.slice(4), 'utc').toISODate();
  }

  return (text) => {
    const chosen = choose(text);
    const day = chosen?.startsWith(NO_YEAR) ? addYear(chosen) : chosen;
    if (!day) throw rowProblem('day', text);
    return day;
  };
}
