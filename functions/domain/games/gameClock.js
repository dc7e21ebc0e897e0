import { sum } from 'es-toolkit/math';

// A clock is the time elapsed in a period, as mm:ss. A game time is seconds since the opening face-off.

export const FIRST_FACE_OFF = { period: 1, clock: '00:00' };

const twoDigits = (number) => String(number).padStart(2, '0');

export const clockToSeconds = (clock) => Number(clock.slice(0, -3)) * 60 + Number(clock.slice(-2));

/** 72 → "1:12" */
export const formatSeconds = (seconds) => `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;

export const secondsToClock = (seconds) => formatSeconds(seconds).padStart(5, '0');

/** Seconds from "12:48", "12.48" or a keypad's "1248", or null. One or two digits alone could be either unit. */
export function parseTypedClock(text) {
  const [, minutes, seconds] =
    /^(\d{0,2})\s*[:.,\s]\s*([0-5]\d)$/.exec(text.trim()) ?? /^(\d{1,2})([0-5]\d)$/.exec(text.trim()) ?? [];
  if (seconds) return Number(minutes) * 60 + Number(seconds);
  return /^\s*0+\s*$/.test(text) ? 0 : null;
}

export const isOvertime = (rules, period) => period > rules.periodSeconds.length;

export const periodLength = (rules, period) => rules.periodSeconds[period - 1] ?? rules.overtimeSeconds;

export const periodStart = (rules, period) =>
  sum(rules.periodSeconds.slice(0, period - 1)) +
  Math.max(period - 1 - rules.periodSeconds.length, 0) * rules.overtimeSeconds;

export const secondsInto = (rules, { period, clock }) =>
  Math.min(clockToSeconds(clock), periodLength(rules, period));

export const gameTimeOf = (rules, moment) => periodStart(rules, moment.period) + secondsInto(rules, moment);

/** `{ period, clock }` at this instant. A running clock is only its start, so sleep and restarts cannot stop it. */
export function momentAt({ rules, period, clock, runningSince }, now) {
  // Rounded to the nearest second, or each stop would lose a part of one.
  const run = runningSince ? Math.max(Math.round((Date.parse(now) - Date.parse(runningSince)) / 1000), 0) : 0;
  return {
    period,
    clock: secondsToClock(Math.min(clockToSeconds(clock) + run, periodLength(rules, period))),
  };
}
