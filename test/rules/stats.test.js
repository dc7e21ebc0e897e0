import { sideOf } from '@rinkday/domain';
import { addGame, play, playGame } from '../../dev/builders/games.js';
import { enterLeague, foundLeague, planSeason, publishStage } from '../../dev/builders/leagues.js';
import { MEMBERS, USERS } from '../support/cast.js';
import { rulesTable, serverOwned } from './support/rulesTable.js';

const IN_LEAGUE = [...MEMBERS, 'stranger'];

/** The team plays a friendly, and a league game against the stranger's team. */
async function arrange({ team, otherTeam, admin, player, child, external }, server) {
  const league = await foundLeague(admin);
  const season = await planSeason(server, league, [
    await enterLeague(league, team),
    await enterLeague(league, otherTeam),
  ]);
  const [fixture] = await publishStage(season);
  const leagueGame = { ...fixture, id: fixture.gameId };
  const friendly = await addGame(server, { home: team });
  for (const game of [friendly, leagueGame]) {
    const plays = [play.goal(sideOf(game, team.id), '1 05:00', player.spotId, child.spotId, external.spotId)];
    await playGame(server, game, admin, { plays });
  }
  return { league, season, friendly, leagueGame };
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
    (db, world) => linesOfPlayer(db, world).where('leagueId', 'in', [world.league.id]).get(),
  ],

  ...serverOwned('seasonTotals of a year', MEMBERS, ({ team }) => `seasonTotals/${team.id}:2027`),
  [
    'seasonTotals: look for a team’s year',
    MEMBERS,
    (db, { team }) =>
      db.collection('seasonTotals').where('teamId', '==', team.id).where('key', '==', '2027').get(),
  ],
  [
    'seasonTotals: list a league season’s',
    IN_LEAGUE,
    (db, { league, season }) =>
      db
        .collection('seasonTotals')
        .where('leagueId', '==', league.id)
        .where('seasonId', '==', season.id)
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
