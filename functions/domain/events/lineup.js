import { range } from 'es-toolkit/math';
import { invert, omit, pickBy } from 'es-toolkit/object';
import { z } from 'zod';
import { idField, problem } from '../common/index.js';
import { answerOf } from './attendance.js';

// A lineup maps a slot, such as "F1-LW", to a spot's id. Empty slots are left out.

const linesOf = (position, count, places) =>
  range(1, count + 1).map((number) => ({
    position,
    number,
    slots: places.map((place) => ({ id: `${position}${number}-${place}`, place })),
  }));

export const LINEUP_LINES = [
  ...linesOf('F', 4, ['LW', 'C', 'RW']),
  ...linesOf('D', 4, ['LD', 'RD']),
  ...linesOf('G', 1, ['starter', 'backup']),
];

export const STARTING_GOALIE_SLOT = 'G1-starter';

export const LINEUP_SLOTS = LINEUP_LINES.flatMap(({ slots }) => slots.map(({ id }) => id));

export const lineupField = z
  .partialRecord(z.enum(LINEUP_SLOTS), idField)
  .refine(
    (lineup) => new Set(Object.values(lineup)).size === Object.keys(lineup).length,
    problem('events:problem.twiceInLineup'),
  );

export const slotOf = (lineup, spotId) => invert(lineup)[spotId] ?? null;

/** Puts a player in a slot. One who comes from another slot trades places with whoever stood there. */
export function withPlayerInSlot(lineup, slot, spotId) {
  const from = slotOf(lineup, spotId);
  const traded = from && lineup[slot] ? { [from]: lineup[slot] } : {};
  return { ...omit(lineup, [from]), ...traded, [slot]: spotId };
}

export const onlyAttendees = (lineup, event) => pickBy(lineup, (spotId) => answerOf(event, spotId) === 'in');

export const dropoutIds = (lineup, event) =>
  Object.values(lineup).filter((spotId) => answerOf(event, spotId) !== 'in');
