import { randomUUID } from 'node:crypto';
import { addGame, play, playGame } from '../../dev/builders/games.js';
import { changePeople } from '../../functions/src/people/index.js';
import { MEMBERS } from '../support/cast.js';
import { rulesTable, serverOwned } from './support/rulesTable.js';

const SCORERS = ['coach', 'admin'];

async function arrange({ team, otherTeam, stranger, coach, guardian, external, removed }, server) {
  const add = (fields) => addGame(server, { home: team, ...fields });
  const leagueId = randomUUID();
  await changePeople(server.contextFor(), (draft) =>
    draft.set('leagues', { id: leagueId, organizerIds: [stranger.id] }),
  );
  const game = await add();
  const events = await playGame(server, game, coach, {
    plays: play.shots('home', '1 1:00', 1),
    finish: false,
  });
  return {
    leagueId,
    game,
    event: events.at(-1),
    friendly: await add({ away: otherTeam }),
    leagueGame: await add({ leagueId }),
    withSpare: await add({ externalSpotIds: [external.spotId] }),
    withScorekeepers: await add({ scorekeeperIds: [guardian.id, external.id, removed.id] }),
    locked: await add({ leagueId, locked: true }),
    cancelled: await add({ state: 'cancelled' }),
  };
}

const shotBy = (person, fields) => ({
  kind: 'shot',
  period: 1,
  clock: '01:00',
  clientId: randomUUID(),
  sheetId: randomUUID(),
  seq: 0,
  recorderId: person.id,
  ...fields,
});

const score =
  (gameName, fieldsOf = () => ({})) =>
  (db, world, person) => {
    const event = shotBy(person);
    return db
      .doc(`games/${world[gameName].id}/events/${event.clientId}`)
      .set({ ...event, ...fieldsOf(world) });
  };

function sendMany(db, { game }, person) {
  const batch = db.batch();
  for (let seq = 0; seq < 100; seq += 1) {
    const event = shotBy(person, { seq });
    batch.set(db.doc(`games/${game.id}/events/${event.clientId}`), event);
  }
  return batch.commit();
}

const get = (gameName) => (db, world) => db.doc(`games/${world[gameName].id}`).get();
const stored = (db, { game, event }) => db.doc(`games/${game.id}/events/${event.clientId}`);

rulesTable(arrange, [
  ...serverOwned('game', MEMBERS, ({ game }) => `games/${game.id}`),
  ['game: get a friendly', ['stranger', ...MEMBERS], get('friendly')],
  ['game: get one with a spare assigned', ['external', ...MEMBERS], get('withSpare')],
  [
    "games: list the team's",
    MEMBERS,
    (db, { team }) => db.collection('games').where('teamIds', 'array-contains', team.id).get(),
  ],
  [
    "games: list the league's",
    ['stranger'],
    (db, { leagueId }) => db.collection('games').where('leagueId', '==', leagueId).get(),
  ],

  ...serverOwned('game log', MEMBERS, ({ game }) => `gameLogs/${game.id}`),
  [
    'game log: wait for the first event',
    ['external', ...MEMBERS],
    (db, { withSpare }) => db.doc(`gameLogs/${withSpare.id}`).get(),
  ],

  ['game events: list', MEMBERS, (db, world) => stored(db, world).parent.get()],
  ['game event: record', SCORERS, score('game')],
  ['game event: record a hundred at once', SCORERS, sendMany],
  ['game event: record in a friendly', ['stranger', ...SCORERS], score('friendly')],
  [
    'game event: record in a league that the stranger organizes',
    ['stranger', ...SCORERS],
    score('leagueGame'),
  ],
  ['game event: record with a spare assigned', SCORERS, score('withSpare')],
  [
    'game event: record as a named scorekeeper, while a member',
    ['guardian', ...SCORERS],
    score('withScorekeepers'),
  ],
  ['game event: record in a locked game', [], score('locked')],
  ['game event: record in a cancelled game', [], score('cancelled')],
  [
    "game event: record in the coach's name",
    ['coach'],
    score('game', ({ coach }) => ({ recorderId: coach.id })),
  ],
  ['game event: record under another id', [], score('game', ({ event }) => ({ clientId: event.clientId }))],
  ['game event: record with other fields', [], score('game', () => ({ note: 'extra' }))],
  ['game event: record with a long text', [], score('game', () => ({ playerId: 'x'.repeat(201) }))],
  ['game event: record with text for a number', [], score('game', () => ({ period: 'first' }))],
  ['game event: record with no place on a sheet', [], score('game', () => ({ seq: 'last' }))],
  ['game event: send the same again', ['coach'], (db, world) => stored(db, world).set(world.event)],
  ['game event: alter', [], (db, world) => stored(db, world).update({ kind: 'goal' })],
  ['game event: delete', [], (db, world) => stored(db, world).delete()],
]);
