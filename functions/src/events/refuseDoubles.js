import { isCancelled, Refusal } from '@rinkday/domain';
import { uniqBy } from 'es-toolkit';
import { readWhereIn } from '../core/index.js';
import { describeEvent } from './describeEvent.js';

/** Null for an event that takes up no time. */
const slotOf = (event) => (isCancelled(event) || event.timeTbd ? null : `${event.type} ${event.start}`);

/** Refuses a series' plan for `stageEvents` if an event that it adds would be the team's second of a type at one start. */
export async function refuseDoubles({ db }, { create = [], edit = [] }) {
  const added = create.filter(slotOf);
  if (added.length === 0) return;

  const ofTeam = db.collection('events').where('teamId', '==', added[0].teamId);
  const starts = added.map(({ start }) => start);
  const edited = edit.map(({ event, ...fields }) => ({ ...event, ...fields }));
  const calendar = uniqBy([...edited, ...(await readWhereIn(ofTeam, 'start', starts))], ({ id }) => id);
  const double = added.find((event) =>
    calendar.some((other) => other.id !== event.id && slotOf(other) === slotOf(event)),
  );
  if (double) throw new Refusal('events:refusal.double', { params: { when: describeEvent(double).when } });
}
