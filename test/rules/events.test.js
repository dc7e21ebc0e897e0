import { answerEvent, scheduleEvent } from '../../dev/builders/events.js';
import { MEMBERS } from '../support/cast.js';
import { rulesTable, serverOwned } from './support/rulesTable.js';

const WITH_SPARE = [...MEMBERS, 'external'];

async function arrange({ team, otherTeam, coach, player, external }, server) {
  const schedule = (host, fields) => scheduleEvent(server, host, { day: '2027-10-05', ...fields });
  const [event, assigned] = [await schedule(team), await schedule(team, { startTime: '19:00' })];
  await coach.call('events.assignSpares', { eventId: assigned.id, spotIds: [external.spotId] });
  await coach.call('events.saveLineup', { eventId: assigned.id, lineup: {} });
  for (const person of [player, external])
    await answerEvent(assigned, person, 'in', { note: 'Running late' });
  await player.call('events.openFeed');
  return {
    event,
    assigned,
    request: await schedule(otherTeam, { type: 'friendly', opponentTeamId: team.id }),
  };
}

const listOfTeam =
  (collection) =>
  (db, { team }) =>
    db.collection(collection).where('teamId', '==', team.id).get();

const noteOf = (name) => (world) => `answerNotes/${world.assigned.id}_${world[name].spotId}`;

rulesTable(arrange, [
  ...serverOwned('events', MEMBERS, ({ event }) => `events/${event.id}`),
  ["events: list the team's", MEMBERS, listOfTeam('events')],
  [
    'events: list a series',
    MEMBERS,
    (db, { team }) =>
      db.collection('events').where('teamId', '==', team.id).where('recurrenceId', '==', 'any').get(),
  ],
  ['events: get one with a spare', WITH_SPARE, (db, { assigned }) => db.doc(`events/${assigned.id}`).get()],
  [
    "events: list the spare's",
    ['external'],
    (db, { external }) =>
      db.collection('events').where('externalSpotIds', 'array-contains', external.spotId).get(),
  ],
  [
    "events: get the inviting team's",
    ['stranger'],
    (db, { request }) => db.doc(`events/${request.id}`).get(),
  ],
  [
    "events: write one's own answer",
    [],
    (db, { assigned }, { spotId }) =>
      db.doc(`events/${assigned.id}`).update({ [`answers.${spotId}.state`]: 'in' }),
  ],

  ...serverOwned('answerNotes', MEMBERS, noteOf('player')),
  ["answerNotes: list the team's", MEMBERS, listOfTeam('answerNotes')],
  ["answerNotes: get the spare's", WITH_SPARE, (db, world) => db.doc(noteOf('external')(world)).get()],

  ...serverOwned(
    'lineupDrafts',
    ['captain', 'coach', 'admin'],
    ({ team, assigned }) => `teams/${team.id}/lineupDrafts/${assigned.id}`,
  ),

  ...serverOwned('gameRequests', ['coach', 'admin'], ({ request }) => `gameRequests/${request.id}`),
  ["gameRequests: list the team's", ['coach', 'admin'], listOfTeam('gameRequests')],

  ...serverOwned('calendarFeeds', ['player'], ({ player }) => `calendarFeeds/${player.id}`),
]);
