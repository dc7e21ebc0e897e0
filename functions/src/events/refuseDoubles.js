import { isCancelled, Refusal } from '@rinkday/domain';
import { uniqBy } from 'es-toolkit';
import { readWhereIn } from '../core/index.js';
import { describeEvent } from './describeEvent.js';

/** Null for an event that takes up no time. */
const slotOf = (event) => (isCancelled(event) || event.timeTbd ? null : `${event.type} ${event.start}`);

/**
 * Refuses one team's plan for `stageEvents` if it gives the team a second event of a type at one start.
 * Only what takes a new slot is checked, so doubles that are stored already can still be edited.
 */
export async function refuseDoubles({ db }, { create = [], edit = [], restore = [] }) {
  const planned = [
    ...create.map((after) => ({ after })),
    ...edit.map(({ event, ...fields }) => ({ before: event, after: { ...event, ...fields } })),
    ...restore.map((event) => ({ before: event, after: { ...event, status: 'scheduled' } })),
  ];
  const arriving = planned
    .filter(({ before, after }) => slotOf(after) && slotOf(after) !== (before && slotOf(before)))
    .map(({ after }) => after);
  if (arriving.length === 0) return;

  const ofTeam = db.collection('events').where('teamId', '==', arriving[0].teamId);
  const starts = arriving.map(({ start }) => start);
  const stored = await readWhereIn(ofTeam, 'start', starts);
  const calendar = uniqBy([...planned.map(({ after }) => after), ...stored], ({ id }) => id);
  const double = arriving.find((event) =>
    calendar.some((other) => other.id !== event.id && slotOf(other) === slotOf(event)),
  );
  if (double) throw new Refusal('events:refusal.double', { params: { when: describeEvent(double).when } });
}
