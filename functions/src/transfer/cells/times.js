import { rowProblem } from '../preview/index.js';
import { isUndecided } from './words.js';

const LONGEST_MOMENT = 80;
const CLOCK =
  /^(\d{1,2})(?:(?: ?[:.h] ?)?(\d\d))?(:\d\d(?:\.\d+)?)? ?(?:([ap])\.? ?(?:m\.?)?|(h|hrs|uhr|hod\.?))?$/;
const TIME_START =
  /(?<=^|[\s,]|\dT)(\d{1,2}(:\d\d|h\d\d|(\.?\d\d)? ?([ap]\.?m\b|uhr))|noon|midnight|tb[dac]$)|(?<=\d{4},? )\d{1,2}\.\d\d/i;
// A bare offset counts only after seconds or as "+", since "21:00-22:30" is a range.
const ZONE =
  /(?<=\d)z$|(?<=:\d\d:\d\d(\.\d+)? ?)-\d\d:?\d\d$|\+\d\d:?\d\d$|\b(utc|gmt)([+-][\d:]+)?$|\b([acemp][sd]?t|[ce]es?t|mes?z|bst)$/i;
const ISO_MOMENT = /^(\d{4}-\d\d-\d\d)T([\d:.]+)(Z|[+-][\d:]+)?$/i;

/** Takes a cell apart into `{ day, time, zone }`, each as text. With no time in it, all of it is the day. */
export function splitMoment(text) {
  const iso = ISO_MOMENT.exec(text);
  if (iso) return { day: iso[1], time: iso[2], zone: iso[3] ?? '' };
  const at = text.length > LONGEST_MOMENT ? -1 : text.search(TIME_START);
  if (at < 0) return { day: text, time: '', zone: '' };
  const clock = text.slice(at).replace(/[()]/g, '');
  return {
    day: text.slice(0, at).trim(),
    time: clock.replace(ZONE, '').trim(),
    zone: ZONE.exec(clock)?.[0] ?? '',
  };
}

/** The zone in a heading such as "Start (UTC)", or blank. */
export const zoneInHeading = (heading) =>
  ZONE.exec(/[([](.*)[)\]]/.exec(heading)?.[1].trim() ?? '')?.[0] ?? '';

/** `{ hour, minute }` and how it was written: on a '12' or a '24' hour `dial`, or null if it could be either. */
function readClock(text) {
  const match = CLOCK.exec(text.replace(/^(12 )?noon$/, '12pm').replace(/^(12 )?midnight$/, '24:00'));
  if (!match) return null;
  const [, hours, minutes = '0', seconds, half, unit] = match;
  const [hour, minute] = [Number(hours), Number(minutes)];
  if (minute > 59 || hour * 60 + minute > 24 * 60 || (half === 'a' && hour > 12)) return null;
  if (half) return { hour: (hour % 12) + (half === 'p' ? 12 : 0), minute, dial: '12' };
  const isPlainly24 = hour > 12 || hours.startsWith('0') || seconds || unit || text.includes('h');
  return { hour, minute, dial: isPlainly24 ? '24' : null };
}

const clocksIn = (text) =>
  text
    .slice(0, LONGEST_MOMENT)
    .toLowerCase()
    .replace(/^(at|klo?\.?|um) ?/, '')
    .split(/ ?(?:[-–—]|\bto\b|\bbis\b) ?/)
    .map(readClock);

const areClocks = (clocks) => clocks.length <= 2 && clocks.every(Boolean);

export const looksLikeTime = (text) => /\D/.test(text) && areClocks(clocksIn(text));

/** The clocks in a cell: none when it is to be decided, one, or the two of "9:45 - 11 PM". */
export function readClocks(text) {
  if (isUndecided(text) || /^all.?day$/i.test(text)) return [];
  const clocks = clocksIn(text);
  if (!areClocks(clocks)) throw rowProblem('time', text);
  return clocks;
}

const minutesOf = ({ hour, minute }) => hour * 60 + minute;
const minutesBetween = (from, to) => (minutesOf(to) - minutesOf(from) + 24 * 60) % (24 * 60);
const otherHalf = (clock) => ({ ...clock, hour: (clock.hour + 12) % 24 });

/** An end with no AM or PM is the first such time after the start. */
export const settleEnd = (start, end) =>
  end.dial || minutesBetween(start, end) <= 12 * 60 ? end : otherHalf(end);

/** Returns `settleStart(start, end)`. "9:45" is the morning only where the file's other `texts` use 24 hours. */
export function createStartSettler(texts, interview) {
  const dials = new Set(texts.flatMap(clocksIn).map((clock) => clock?.dial));
  return (start, end) => {
    if (start.dial || start.hour === 12) return start;
    if (end?.dial === '12') return minutesBetween(start, end) <= 12 * 60 ? start : otherHalf(start);
    if (dials.has('24') && !dials.has('12')) return start;
    const half = interview.insist('clock', () => ({
      choices: ['pm', 'am'],
      params: { value: `${start.hour}:${String(start.minute).padStart(2, '0')}` },
    }));
    return half === 'pm' ? otherHalf(start) : start;
  };
}

const MOST_BARE_HOURS = 12;

/** The minutes in "1:30", "1h30", "1,5 hours", "90 min" or "90". */
export function readDuration(text) {
  const plain = text.slice(0, LONGEST_MOMENT).toLowerCase().replace(',', '.').replace(/ /g, '');
  const [, hours = 0, minutes = 0] =
    /^(\d+):([0-5]\d)(?::\d\d)?$/.exec(plain) ??
    /^(?:([\d.]+)(?:h|hrs?|hours?|std))?(?:(\d+)(?:m|mins?|minute[sn]?)?)?\.?$/.exec(plain) ??
    [];
  const bare = Number(plain);
  const total = bare ? bare * (bare <= MOST_BARE_HOURS ? 60 : 1) : hours * 60 + Number(minutes);
  if (!(total > 0 && Number.isFinite(total))) throw rowProblem('duration', text);
  return Math.round(total);
}
