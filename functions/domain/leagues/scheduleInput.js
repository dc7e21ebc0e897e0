import { range } from 'es-toolkit/math';
import { z } from 'zod';
import {
  dayField,
  idField,
  inZone,
  lineField,
  optionalField,
  problem,
  shiftDay,
  timeField,
} from '../common/index.js';
import { LEAGUE_TEAM_LIMIT } from './league.js';

const LONGEST_BLACKOUT_DAYS = 62;

const rinkField = lineField(60);
const weekdayField = z.int().min(1).max(7);

export const iceSlotSchema = z.object({ weekday: weekdayField, time: timeField, rink: rinkField });

/** The same time and rink on several weekdays. */
export const weeklyIceSchema = iceSlotSchema
  .omit({ weekday: true })
  .extend({ weekdays: z.array(weekdayField).min(1) });

const lengthOf = ({ from, until }) => inZone(until ?? from, 'utc').diff(inZone(from, 'utc'), 'days').days + 1;

/** One day off, or a run of them. */
export const blackoutSchema = z
  .object({ from: dayField, until: optionalField(dayField) })
  .refine((blackout) => lengthOf(blackout) >= 1, {
    path: ['until'],
    error: problem('leagues:problem.endsBeforeStart'),
  })
  .refine((blackout) => lengthOf(blackout) <= LONGEST_BLACKOUT_DAYS, {
    path: ['until'],
    error: problem('leagues:problem.blackoutTooLong', { days: LONGEST_BLACKOUT_DAYS }),
  });

export const daysOfBlackout = (blackout) =>
  range(lengthOf(blackout)).map((days) => shiftDay(blackout.from, { days }));

/** Days in order, as the runs of them that follow one another. */
export function blackoutsOf(days) {
  const lacks = (day, step) => !days.includes(shiftDay(day, { days: step }));
  const ends = days.filter((day) => lacks(day, 1));
  return days.filter((day) => lacks(day, -1)).map((from, index) => ({ from, until: ends[index] }));
}

export const stageRefSchema = z.object({ seasonId: idField, stageIndex: z.int().min(0) });

/** `order` ranks teams that the standings leave level. */
const seedingSchema = stageRefSchema.extend({ order: z.array(idField).max(LEAGUE_TEAM_LIMIT).default([]) });

export const generateSchema = seedingSchema.extend({ fromDay: dayField });

/** `voidCount` is how many played games the organizer has agreed to lose. */
export const reseedSchema = seedingSchema.extend({ voidCount: z.int().min(0).default(0) });

export const fixtureRefSchema = z.object({ seasonId: idField, fixtureId: idField });

export const moveFixtureSchema = fixtureRefSchema.extend({ day: dayField, time: timeField, rink: rinkField });
