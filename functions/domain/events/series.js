import { countBy, difference, sortBy } from 'es-toolkit/array';
import { dayOf, shiftDay, timeOf } from '../common/index.js';
import { isCancelled } from './event.js';
import { carriedDay, changesSeries } from './eventForm.js';
import { weekdayOf, weeklyDays } from './recurrence.js';

// A series stores no rule: its weekdays and its end are read from its events.

/** "Following" goes by place in the series, so an event that was moved on its own still belongs. */
export const isSameOrLater = (other, event) => other.id === event.id || other.occurrence > event.occurrence;

/** What all the parts of a series have in common, however often it was split. */
export const originIdOf = (event) => event.originId ?? event.recurrenceId ?? event.id;

const isOn = ({ event, change }) => change === 'added' || (change !== 'dropped' && !isCancelled(event));

/** A weekday with under half as many events as the commonest has only those that were moved on their own. */
function usualWeekdays(steps) {
  const counts = countBy(
    steps.filter(({ event }) => !event.hidden),
    ({ day }) => weekdayOf(day),
  );
  const most = Math.max(...Object.values(counts));
  return Object.keys(counts)
    .filter((weekday) => counts[weekday] * 2 >= most)
    .map(Number);
}

/** Each weekday that was given up passes its events to the nearest new one, in weeks that start on `from`. */
function tradeWeekdays(usual, wanted, from) {
  const offset = (weekday) => (weekday - weekdayOf(from) + 7) % 7;
  const pairs = difference(usual, wanted).flatMap((given) =>
    difference(wanted, usual).map((taken) => ({ given, taken, days: offset(taken) - offset(given) })),
  );
  const trades = [];
  for (const pair of sortBy(pairs, [({ days }) => Math.abs(days), ({ days }) => -days])) {
    if (trades.every(({ given, taken }) => given !== pair.given && taken !== pair.taken)) trades.push(pair);
  }
  return trades;
}

/** New weekdays and a new end never reach into the past. */
function firstOpenDay({ day, startTime }, now, timeZone) {
  const soonest = shiftDay(dayOf(now, timeZone), { days: startTime > timeOf(now, timeZone) ? 0 : 1 });
  return day > soonest ? day : soonest;
}

/** A day that has a cancelled event gets that one back, with its sign-ups. */
function withDayAdded(steps, day) {
  const onDay = steps.filter((step) => step.day === day);
  if (onDay.some(isOn)) return steps;
  const [cancelled] = onDay;
  return [...steps.filter((step) => step !== cancelled), { event: cancelled?.event, day, change: 'added' }];
}

/**
 * What an edit of "this and following" makes of `series`, which holds `event`. Of the `form`, only `day`,
 * `startTime`, `weekdays` and `until` count, and the last two are null where the series keeps its own.
 *
 * Returns the `weekdays` and `until` that then hold, and by day the `steps` from `event` on. Each is
 * `{ event, day, change }`, where the change is null, 'moved', 'dropped' or 'added'. A new day has no event.
 */
export function planSeries({ series, event, form, now }) {
  const dayOfEvent = ({ start }) => dayOf(start, event.timeZone);
  const edit = { before: { day: dayOfEvent(event) }, after: form };
  const carried = series.map((one) => ({ event: one, day: carriedDay(edit, dayOfEvent(one)), change: null }));
  const from = firstOpenDay(form, now, event.timeZone);
  const isOpen = (step) => step.day >= from && !step.event.hidden;

  const usual = usualWeekdays(carried);
  const weekdays = form.weekdays ?? usual;
  const trades = tradeWeekdays(usual, weekdays, from);
  const traded = carried
    .filter((step) => isSameOrLater(step.event, event))
    .map((step) => {
      const weekday = weekdayOf(step.day);
      if (!isOpen(step) || !usual.includes(weekday) || weekdays.includes(weekday)) return step;
      const { days } = trades.find(({ given }) => given === weekday) ?? {};
      return days
        ? { ...step, day: shiftDay(step.day, { days }), change: 'moved' }
        : { ...step, change: 'dropped' };
    });

  const formerEnd = plannedDays(traded).sort().at(-1) ?? form.day;
  const until = form.until ?? formerEnd;
  const filled = [...usual, ...trades.map(({ taken }) => taken)];
  const newDays = changesSeries(form)
    ? weeklyDays({ from, weekdays, until }).filter(
        (day) => day > formerEnd || !filled.includes(weekdayOf(day)),
      )
    : [];
  const shortened = traded.map((step) =>
    form.until && isOpen(step) && step.day > until ? { ...step, change: 'dropped' } : step,
  );
  return { weekdays, until, steps: sortBy(newDays.reduce(withDayAdded, shortened), ['day']) };
}

export const plannedDays = (steps) => steps.filter(isOn).map(({ day }) => day);

/** `{ moved, added, dropped }`, of which those that are zero are left out. What was cancelled already is no news. */
export const countChanges = (steps) =>
  countBy(
    steps.filter(({ event, change }) => change === 'added' || (change && !isCancelled(event))),
    ({ change }) => change,
  );
