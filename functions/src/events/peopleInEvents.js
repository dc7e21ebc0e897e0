import { isActive, isAskedTo, isExternal, playingPosition, underWayAt } from '@rinkday/domain';
import { omit, pick, without } from 'es-toolkit';
import { deleteAll, readQuery } from '../core/index.js';
import { closeFeed } from './calendarFeed.js';
import { reviseSignUps } from './reviseSignUps.js';

const eventsOf = (db, spot) => db.collection('events').where('teamId', '==', spot.teamId);
const notesOf = (db, spot) => db.collection('answerNotes').where('spotId', '==', spot.id);

function withSpotAsItIs(event, spot) {
  const answer = isAskedTo(event, spot) && event.answers[spot.id];
  const staysSpare = isActive(spot) && isExternal(spot);
  return {
    ...event,
    externalSpotIds: staysSpare ? event.externalSpotIds : without(event.externalSpotIds, spot.id),
    answers: answer
      ? { ...event.answers, [spot.id]: { ...answer, position: playingPosition(spot) } }
      : omit(event.answers, [spot.id]),
  };
}

/** In the events still to come, a player who left gives up their place, and a new position counts. */
export async function followSpot(context, { spot }) {
  const { db, now } = context;
  const upcoming = await readQuery(eventsOf(db, spot).where('end', '>', now).orderBy('end', 'desc'));
  const affected = upcoming.filter(
    (event) => underWayAt(event) > now && (event.answers[spot.id] || event.externalSpotIds.includes(spot.id)),
  );
  await Promise.all(
    affected.map(({ id }) => reviseSignUps(context, id, (event) => withSpotAsItIs(event, spot))),
  );
}

/** Past answers stay with the spot, which no longer names anyone. */
export async function erasePerson(context, { user, spots }) {
  await closeFeed(context, user.id);
  for (const spot of spots) await deleteAll(notesOf(context.db, spot));
}

export async function exportPerson({ db }, { spots }) {
  const signUps = spots.map(async (spot) => {
    const [events, notes] = await Promise.all([readQuery(eventsOf(db, spot)), readQuery(notesOf(db, spot))]);
    return events
      .filter((event) => event.answers[spot.id])
      .map((event) => ({
        ...pick(event, ['teamId', 'type', 'title', 'start', 'rink']),
        answer: event.answers[spot.id].state,
        note: notes.find(({ eventId }) => eventId === event.id)?.note ?? null,
      }));
  });
  return (await Promise.all(signUps)).flat();
}
