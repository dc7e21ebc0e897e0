import { EVENT_DAYS_LIMIT, inZone, toInstant } from '@rinkday/domain';
import {
  createDayReader,
  createStartSettler,
  isUndecided,
  looksLikeDay,
  looksLikeTime,
  readClocks,
  readDuration,
  readZone,
  settleEnd,
  splitMoment,
} from '../cells/index.js';
import { remark, rowProblem } from '../preview/index.js';

const LONGEST_NIGHT_HOURS = 12;
const DITTO = /^["“”〃]?$/;

/** Either of the two cells may hold the day, the time or both. */
function joinMoment(dateCell, timeCell) {
  const [date, time] = [splitMoment(dateCell), splitMoment(timeCell)];
  const holdsDay = !looksLikeTime(timeCell) && looksLikeDay(time.day);
  const clock = holdsDay ? time.time : timeCell.replace(time.zone, '').replace(/[()]/g, '').trim();
  const day = date.day || (holdsDay ? time.day : '');
  return { day: isUndecided(day) ? '' : day, time: clock || date.time, zone: time.zone || date.zone };
}

const momentsOf = (values) => [
  joinMoment(values.date, values.time),
  joinMoment(values.endDate, values.endTime),
];

/** A date that is merged down several rows, or written once above them, holds for each that has a time. */
function momentsByRow(records) {
  let above = '';
  return new Map(
    records.map(({ values }) => {
      const [from, to] = momentsOf(values);
      const isBlank = !from.day && DITTO.test(values.date);
      if (!isBlank) above = from.day;
      const borrows = isBlank && looksLikeTime(from.time);
      return [values, [borrows ? { ...from, day: above, borrows } : from, to]];
    }),
  );
}

function at(day, { hour, minute }, zone) {
  return inZone(day, zone)
    .plus({ days: Math.floor(hour / 24) })
    .set({ hour: hour % 24, minute });
}

/**
 * Returns `readTimes(values)`, which gives `{ day, start, end, remarks }`. `start` is null when the time is
 * to be decided, and `end` when the file has none. A span of days with no times fills those days.
 */
export function createTimesReader(records, { interview, now, team }) {
  const moments = momentsByRow(records);
  const all = [...moments.values()].flat();
  const readDay = createDayReader(
    all.map(({ day }) => day),
    { interview, now, latestYear: '2099' },
  );
  const settleStart = createStartSettler(
    all.map(({ time }) => time),
    interview,
  );

  function readSpan(values) {
    const [from, to] = moments.get(values);
    if (!from.day) throw rowProblem('noDay');
    const day = readDay(from.day);
    const endDay = to.day ? readDay(to.day) : day;
    const [firstClock, rangeEnd] = readClocks(from.time);
    if (!firstClock && endDay === day) return { day };
    if (!firstClock)
      return { start: inZone(day, team.timeZone), end: at(endDay, { hour: 23, minute: 59 }, team.timeZone) };

    const zoneOf = (moment) => readZone(moment.zone || from.zone || values.timeZone, team.timeZone);
    const endClock = readClocks(to.time)[0] ?? rangeEnd;
    const startClock = settleStart(firstClock, endClock);
    const start = at(day, startClock, zoneOf(from));
    if (endClock) {
      const end = at(endDay, endDay === day ? settleEnd(startClock, endClock) : endClock, zoneOf(to));
      const nextDay = end.plus({ days: 1 });
      if (+end === +start) return { start };
      return {
        start,
        end: end < start && nextDay <= start.plus({ hours: LONGEST_NIGHT_HOURS }) ? nextDay : end,
      };
    }
    if (!isUndecided(values.duration))
      return { start, end: start.plus({ minutes: readDuration(values.duration) }) };
    return { start, end: endDay === day ? null : at(endDay, { hour: 23, minute: 59 }, zoneOf(to)) };
  }

  return (values) => {
    const { day, start, end } = readSpan(values);
    if (end && end <= start) throw rowProblem('endsFirst');
    if (end && !(end <= start.plus({ days: EVENT_DAYS_LIMIT })))
      throw rowProblem('tooLong', String(EVENT_DAYS_LIMIT));
    const [from] = moments.get(values);
    return {
      remarks: from.borrows ? [remark('row.dayAbove')] : [],
      day: day ?? start.setZone(team.timeZone).toISODate(),
      start: start ? toInstant(start) : null,
      end: end ? toInstant(end) : null,
    };
  };
}
