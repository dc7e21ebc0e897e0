import { keyBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { findKey, pickBy } from 'es-toolkit/object';
import { z } from 'zod';
import { idField, problem } from '../common/index.js';
import { answerOf } from './attendance.js';

// A lineup maps a slot's id, such as "F1-LW", to a spot's id. Empty slots are left out.

const slotsFor = (position, lines, places) =>
  range(1, lines + 1).flatMap((number) =>
    places.map((place) => ({ id: `${position}${number}-${place}`, position, number, place })),
  );

export const LINEUP_SLOTS = keyBy(
  [
    ...slotsFor('F', 4, ['LW', 'C', 'RW']),
    ...slotsFor('D', 4, ['LD', 'RD']),
    ...slotsFor('G', 1, ['starter', 'backup']),
  ],
  (slot) => slot.id,
);

export const STARTING_GOALIE_SLOT = 'G1-starter';

export const lineupField = z
  .partialRecord(z.enum(Object.keys(LINEUP_SLOTS)), idField)
  .refine(
    (lineup) => new Set(Object.values(lineup)).size === Object.keys(lineup).length,
    problem('events:problem.twiceInLineup'),
  );

export const slotOf = (lineup, spotId) => findKey(lineup, (id) => id === spotId);

export const nextOpenSlot = (lineup, position) =>
  findKey(LINEUP_SLOTS, (slot) => slot.position === position && !lineup[slot.id]);

export const withSlotsTraded = (lineup, one, other) =>
  pickBy({ ...lineup, [one]: lineup[other], [other]: lineup[one] }, Boolean);

export const onlyAttendees = (lineup, event) => pickBy(lineup, (spotId) => answerOf(event, spotId) === 'in');

export const dropoutIds = (lineup, event) =>
  Object.values(lineup).filter((spotId) => answerOf(event, spotId) !== 'in');
