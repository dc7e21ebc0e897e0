import { addGame, play, playGame } from '../../dev/builders/games.js';
import { changePeople } from '../../functions/src/people/index.js';
import { MEMBERS, USERS } from '../support/cast.js';
import { rulesTable, serverOwned } from './support/rulesTable.js';

const LEAGUE = { leagueId: 'north', seasonId: 'winter' };
const IN_LEAGUE = [...MEMBERS, 'stranger'];

/** The team plays a league game, in a league that the stranger's team is in too, and a friendly. */
async function arrange({ team, otherTeam, admin, player, child, external }, server) {
  await changePeople(server.contextFor(), async (draft) => {
    for (const { id } of [team, otherTeam])
      draft.set('teams', { ...(await draft.get('teams', id)), leagueIds: [LEAGUE.leagueId] });
  });
  const friendly = await addGame(server, { home: team });
  const leagueGame = await addGame(server, { home: team, ...LEAGUE });
  const plays = [play.goal('home', '1 05:00', player.spotId, child.spotId, external.spotId)];
  for (const game of [friendly, leagueGame]) await playGame(server, game, admin, { plays });
  return { friendly, leagueGame };
}

const linesOfPlayer = (db, { team, player }) =>
  db
    .collection('statLines')
    .where('teamId', '==', team.id)
    .where('spotIds', 'array-contains', player.spotId)
    .orderBy('start', 'desc');

const careersOf = (db, person) => db.collection('careers').where('userId', '==', person.id);
const onlyPublic = (careers) => careers.where('isPublic', '==', true);

rulesTable(arrange, [
  ...serverOwned(
    'statLines of a friendly',
    MEMBERS,
    (world) => `statLines/${world.friendly.id}:${world.team.id}`,
  ),
  [
    'statLines of a league game: get',
    IN_LEAGUE,
    (db, { leagueGame, team }) => db.doc(`statLines/${leagueGame.id}:${team.id}`).get(),
  ],
  ['statLines: list a player’s', MEMBERS, (db, world) => linesOfPlayer(db, world).get()],
  [
    'statLines: list a player’s in the league',
    IN_LEAGUE,
    (db, world) => linesOfPlayer(db, world).where('leagueId', 'in', [LEAGUE.leagueId]).get(),
  ],

  ...serverOwned('seasonTotals of a year', MEMBERS, ({ team }) => `seasonTotals/${team.id}:2027`),
  [
    'seasonTotals: list a league season’s',
    IN_LEAGUE,
    (db) =>
      db
        .collection('seasonTotals')
        .where('leagueId', '==', LEAGUE.leagueId)
        .where('seasonId', '==', LEAGUE.seasonId)
        .get(),
  ],

  ...serverOwned('teamTotals', MEMBERS, ({ team }) => `teamTotals/${team.id}`),

  ...serverOwned('careers of an adult', USERS, ({ player }) => `careers/${player.spotId}`),
  ['careers of a minor: get', MEMBERS, (db, { child }) => db.doc(`careers/${child.spotId}`).get()],
  [
    'careers: list a person’s public ones',
    USERS,
    (db, { player }) => onlyPublic(careersOf(db, player)).get(),
  ],
  ['careers: list all of a person’s', ['player'], (db, { player }) => careersOf(db, player).get()],
  ['careers: list all of a child’s', ['guardian'], (db, { child }) => careersOf(db, child).get()],
  ['careers: list everyone’s public ones', [], (db) => onlyPublic(db.collection('careers')).get()],
  [
    'careers: list a range of people’s',
    [],
    (db) => onlyPublic(db.collection('careers')).where('userId', '>', '').get(),
  ],
]);
