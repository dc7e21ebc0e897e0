import { uniq } from 'es-toolkit/array';
import { inZone } from '../common/index.js';

/** The birthday that falls from `firstDay` to `lastDay`, if any. In a common year, 29 February's is the 28th. */
export const birthdayWithin = (birthDate, firstDay, lastDay) =>
  uniq([lastDay, firstDay].map((day) => Number(day.slice(0, 4))))
    .map((year) => inZone(birthDate, 'utc').set({ year }).toISODate())
    .find((birthday) => firstDay <= birthday && birthday <= lastDay) ?? null;
