import { sortBy } from 'es-toolkit/array';
import { dayOf, foldText, instantAt, inZone, shiftDay } from '../common/index.js';

const NIGHT_ENDS = '04:00';
const MINUTES_A_WEEK = 7 * 24 * 60;

export const isLateTime = (time, lateFrom) =>
  lateFrom < NIGHT_ENDS ? time >= lateFrom && time < NIGHT_ENDS : time >= lateFrom || time < NIGHT_ENDS;

/** One booking of ice: where and when, both on the wall clock and as an instant. */
export const iceAt = ({ day, time, rink }, timeZone) => ({
  day,
  time,
  rink,
  start: instantAt(day, time, timeZone),
});

const startsApart = (earlier, later) => (Date.parse(later.start) - Date.parse(earlier.start)) / 60_000;

const isSameRink = (a, b) => foldText(a.rink) === foldText(b.rink);

export const sharesIce = (a, b, gameMinutes) => Math.abs(startsApart(a, b)) < gameMinutes && isSameRink(a, b);

/** Whether a team that plays on the `earlier` ice is free again for the `later`. */
export const leavesTimeFor = (earlier, later, { gameMinutes, allowTwiceADay }) =>
  (allowTwiceADay || later.day > earlier.day) && startsApart(earlier, later) >= gameMinutes;

const minuteOfWeek = ({ weekday, time }) =>
  ((weekday - 1) * 24 + Number(time.slice(0, 2))) * 60 + Number(time.slice(3));

/** The first weekly slot that begins while another game is still on its rink. */
export const findOverlappingSlot = (slots, gameMinutes) =>
  slots.find((slot) =>
    slots.some((other) => {
      const minutesAfter = (minuteOfWeek(slot) - minuteOfWeek(other) + MINUTES_A_WEEK) % MINUTES_A_WEEK;
      return other !== slot && minutesAfter < gameMinutes && isSameRink(slot, other);
    }),
  );

/** Today, or the season's first day while that is still to come. */
export function firstDayLeft({ firstDay, timeZone }, now) {
  const today = dayOf(now, timeZone);
  return today > firstDay ? today : firstDay;
}

/** The season's weekly slots from `fromDay` to its last day, in order and without the blackout days. */
export function* iceOfSeason({ slots, blackoutDays, lastDay, timeZone }, fromDay) {
  const byTime = sortBy(slots, ['time', 'rink']);
  for (let day = fromDay; day <= lastDay; day = shiftDay(day, { days: 1 })) {
    if (blackoutDays.includes(day)) continue;
    const { weekday } = inZone(day, 'utc');
    for (const slot of byTime) if (slot.weekday === weekday) yield iceAt({ ...slot, day }, timeZone);
  }
}
