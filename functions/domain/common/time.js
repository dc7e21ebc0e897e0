import { DateTime } from 'luxon';

// An instant is a UTC ISO string with milliseconds, so instants sort and compare as text.
// A day is YYYY-MM-DD, a time is HH:mm, and both mean the wall clock of some time zone.

export const inZone = (instant, timeZone) => DateTime.fromISO(instant, { zone: timeZone });

export const toInstant = (dateTime) => dateTime.toUTC().toISO();

export const instantAt = (day, time, timeZone) => toInstant(inZone(`${day}T${time}`, timeZone));

export const dayOf = (instant, timeZone) => inZone(instant, timeZone).toISODate();

export const timeOf = (instant, timeZone) => inZone(instant, timeZone).toISOTime().slice(0, 5);

/** `duration` is a luxon duration such as `{ days: -1 }`. */
export const shiftInstant = (instant, duration) => toInstant(inZone(instant, 'utc').plus(duration));

export const shiftDay = (day, duration) => inZone(day, 'utc').plus(duration).toISODate();
