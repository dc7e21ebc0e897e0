import { idField, shiftDay, shiftInstant } from '@rinkday/domain';
import { compact, difference, omit, pick } from 'es-toolkit';
import { readByIds, readQuery } from '../../core/index.js';
import { settleEvents, stageEvents } from '../../events/index.js';

// How far beyond a file's first and last day an event may have stood before it moved.
const REACH_DAYS = 120;
// Shorter ids are another app's, and not worth looking up.
const SHORTEST_OWN_ID = 20;

/** The team's events that the file's `entries` can stand for, each with whether its game `isPlayed`. */
export async function loadSchedule({ db, now }, { team, entries, transaction }) {
  if (entries.length === 0) return [];
  const collection = db.collection('events');
  const days = entries.map(({ day }) => day).sort();
  const inReach = await readQuery(
    collection
      .where('teamId', '==', team.id)
      .where('start', '>=', shiftDay(days[0], { days: -REACH_DAYS }))
      .where('start', '<', shiftDay(days.at(-1), { days: REACH_DAYS }))
      .orderBy('start')
      .orderBy('end'),
    transaction,
  );
  const ownIds = entries
    .map(({ id }) => id)
    .filter((id) => id?.length >= SHORTEST_OWN_ID && idField.safeParse(id).success);
  const further = await readByIds(
    collection,
    difference(
      ownIds,
      inReach.map(({ id }) => id),
    ),
    transaction,
  );
  const events = [...inReach, ...further.filter(({ teamId }) => teamId === team.id)];

  const tomorrow = shiftInstant(now, { days: 1 });
  const games = await readByIds(
    db.collection('games'),
    compact(events.map(({ start, gameId }) => start < tomorrow && gameId)),
  );
  const playedIds = new Set(
    games.filter(({ state }) => state === 'live' || state === 'final').map(({ id }) => id),
  );
  return events.map((event) => ({ ...event, isPlayed: playedIds.has(event.gameId) }));
}

/** Writes the rows that `plan(transaction)` gives in one commit, tells the team once, and returns them. */
export async function writeSchedule(context, team, plan) {
  const collection = context.db.collection('events');
  const { rows, changes } = await context.db.runTransaction(async (transaction) => {
    const planned = await plan(transaction);
    const edits = new Map(planned.filter(({ id }) => id).map((row) => [row.id, pick(row, row.changed)]));
    const edited = await readByIds(collection, [...edits.keys()], transaction);
    const create = planned
      .filter(({ id }) => !id)
      .map((row) => ({
        ...omit(row, ['row', 'action', 'remarks']),
        id: collection.doc().id,
        teamId: team.id,
        timeZone: team.timeZone,
      }));
    const edit = edited.map((event) => ({ event, ...edits.get(event.id) }));
    return { rows: planned, changes: await stageEvents(context, transaction, { create, edit }) };
  });
  await settleEvents(context, changes);
  return rows;
}
