import { seasonsOf, sideOf } from '@rinkday/domain';
import { omit } from 'es-toolkit';
import { eventForm, scheduleEvent } from '../../dev/builders/events.js';
import { addGame, play, playGame, recordEvents } from '../../dev/builders/games.js';
import { enterLeague, foundLeague, nameTeams, planSeason, publishStage } from '../../dev/builders/leagues.js';
import { addSpot, foundTeam } from '../../dev/builders/teams.js';
import { readSummary } from '../../functions/src/games/index.js';
import { startTestServer } from './support/testServer.js';

const server = startTestServer();

async function teamOfThree(name) {
  const team = await foundTeam(await server.signUp(), { name });
  const add = async (typedName) => (await addSpot(team, { typedName })).spotId;
  return { ...team, centre: team.admin.spotId, winger: await add('Wing'), goalie: await add('Net') };
}

/** A home game in which the centre scores `goals` times and the other side not at all. */
async function win(team, { goals = 1, ...fields } = {}) {
  const game = await addGame(server, { home: team, ...fields });
  const events = await playGame(server, game, team.admin, {
    goalies: { home: team.goalie },
    plays: Array.from({ length: goals }, () => play.goal('home', '1 05:00', team.centre)),
  });
  return { game, goal: events.at(-2), horn: events.at(-1) };
}

const totalsOf = (team) => server.read(`teamTotals/${team.id}`);
const seasonOf = (team, key = '2027') => server.read(`seasonTotals/${team.id}:${key}`);
const yearsOf = async (spotId) => (await server.read(`careers/${spotId}`)).years;

async function announcementOf({ id }) {
  const game = await server.read(`games/${id}`);
  const summary = await readSummary(server.contextFor(), game);
  return () => server.contextFor().announce('gameResultChanged', { game, summary });
}

test('a final game reaches both teams’ seasons and careers, and a live one does not', async () => {
  const [owls, blades] = [await teamOfThree('Ice Owls'), await teamOfThree('Rusty Blades')];
  const game = await addGame(server, { home: owls, away: blades });
  await playGame(server, game, owls.admin, {
    goalies: { home: owls.goalie, away: blades.goalie },
    plays: [
      play.penalty('away', '1 04:00', blades.winger),
      play.goal('home', '1 05:00', owls.centre, owls.winger, 'home#99'),
      play.shots('away', '2 01:00', 4, blades.centre),
    ],
    finish: false,
  });
  expect(await totalsOf(owls)).toBeNull();

  await recordEvents(server, game, owls.admin, [play.gameEnd('3 20:00')]);
  const scorer = { games: 1, goals: 1, assists: 0, pim: 0, shots: 1, ppg: 1, shg: 0, gwg: 1 };
  const season = await seasonOf(owls);
  expect(Object.keys(season.players).sort()).toEqual([owls.centre, owls.winger, owls.goalie].sort());
  expect(season).toMatchObject({
    name: '2027–28',
    gameIds: [game.id],
    record: { wins: 1, goalsFor: 1, powerPlays: 1, powerPlayGoals: 1 },
    players: { [owls.centre]: scorer, [owls.winger]: { assists: 1 } },
    goalies: { [owls.goalie]: { games: 1, saves: 4, goalsAgainst: 0, seconds: 3600, shutouts: 1 } },
  });
  expect(await yearsOf(owls.centre)).toEqual({ 2027: { players: scorer, goalies: null } });
  expect(await totalsOf(blades)).toMatchObject({
    record: { losses: 1, timesShorthanded: 1, penaltiesKilled: 0 },
    players: { [blades.winger]: { pim: 2 }, [blades.centre]: { shots: 4 } },
  });
  expect((await server.read(`games/${game.id}`)).counted).toBe(true);
});

test('a correction moves a goal to the right player, and reopening takes the game out', async () => {
  const team = await teamOfThree();
  const { game, goal, horn } = await win(team);
  const corrected = { ...play.goal('home', '1 05:00', team.winger), replaces: goal.clientId };
  await recordEvents(server, game, team.admin, [corrected]);
  for (const { players } of [await seasonOf(team), await totalsOf(team)]) {
    expect(players[team.winger].goals).toBe(1);
    expect(players[team.centre]).toBeUndefined();
  }
  expect(await yearsOf(team.centre)).toEqual({});

  await recordEvents(server, game, team.admin, [play.undo(horn)]);
  expect(omit(await totalsOf(team), ['id', 'teamId', 'revision'])).toEqual({
    gameIds: [],
    seasons: {},
    record: null,
    players: {},
    goalies: {},
  });
  expect(await seasonOf(team)).toBeNull();
  expect(await server.readAll('statLines', 'gameId', game.id)).toEqual([]);
  expect((await server.read(`games/${game.id}`)).counted).toBe(false);
});

test('an announcement that repeats, or comes after a correction, changes nothing', async () => {
  const team = await teamOfThree();
  const { game, goal } = await win(team, { goals: 3 });
  const announceHatTrick = await announcementOf(game);
  await recordEvents(server, game, team.admin, [play.undo(goal)]);

  await Promise.all([announceHatTrick(), announceHatTrick()]);
  const twoGoals = { games: 1, goals: 2 };
  expect((await seasonOf(team)).players[team.centre]).toMatchObject(twoGoals);
  expect((await totalsOf(team)).players[team.centre]).toMatchObject(twoGoals);
});

test('games that finish at the same moment all count', async () => {
  const team = await teamOfThree();
  const starts = ['2026-10-01', '2026-11-01', '2027-10-01', '2027-10-02', '2027-10-03'];
  await Promise.all(starts.map((day) => win(team, { goals: 2, start: `${day}T20:00:00.000Z` })));

  expect((await seasonOf(team, '2026')).players[team.centre].goals).toBe(4);
  expect((await seasonOf(team)).players[team.centre].goals).toBe(6);
  expect(await totalsOf(team)).toMatchObject({
    record: { games: 5, wins: 5 },
    players: { [team.centre]: { games: 5, goals: 10 } },
    goalies: { [team.goalie]: { shutouts: 5 } },
  });
});

test('a league game counts in its season or its playoffs, and once in the year and the career', async () => {
  const team = await teamOfThree();
  const league = await foundLeague(team.admin, { name: 'North' });
  const teams = [await enterLeague(league, team), ...(await nameTeams(league, ['Pond Herons']))];
  const stages = [{ type: 'regular' }, { type: 'playoffs', bestOf: 3 }];
  const season = await planSeason(server, league, teams, { stages });
  await win(team);
  for (const [stageIndex, goals] of [2, 4].entries()) {
    const [fixture] = await publishStage(season, stageIndex);
    const plays = Array(goals).fill(play.goal(sideOf(fixture, team.id), '1 05:00', team.centre));
    await playGame(server, { id: fixture.gameId }, team.admin, { plays });
  }

  const totals = await totalsOf(team);
  expect(seasonsOf(totals)).toMatchObject([
    { name: '2027–28', leagueName: null, record: { goalsFor: 7 } },
    { name: 'Winter', leagueName: 'North', playoffs: true, record: { goalsFor: 4 } },
    { name: 'Winter', leagueName: 'North', playoffs: false, record: { goalsFor: 2 } },
  ]);
  expect(totals.record.games).toBe(3);
  expect(totals.players[team.centre]).toMatchObject({ games: 3, goals: 7 });

  const latestNames = async () =>
    seasonsOf(await totalsOf(team)).map(({ name, leagueName }) => [name, leagueName]);
  await team.admin.call('leagues.saveSeason', { ...season.settings, name: 'Cup' });
  expect(await latestNames()).toEqual([
    ['2027–28', null],
    ['Cup', 'North'],
    ['Cup', 'North'],
  ]);
  await team.admin.call('leagues.save', {
    ...(await server.read(`leagues/${league.id}`)),
    leagueId: league.id,
    name: 'South',
  });
  expect((await latestNames()).at(-1)).toEqual(['Cup', 'South']);
});

test('a game whose date was corrected leaves its former year', async () => {
  const team = await teamOfThree();
  const form = { type: 'friendly', opponentName: 'Pond Herons', day: '2027-09-03' };
  const event = await scheduleEvent(server, team, form);
  await playGame(server, { id: event.gameId }, team.admin, { dressed: { home: [team.centre] } });
  await team.admin.call('events.update', eventForm(team, { ...form, eventId: event.id, day: '2027-03-09' }));

  expect(Object.keys((await totalsOf(team)).seasons)).toEqual(['2026']);
  expect(Object.keys(await yearsOf(team.centre))).toEqual(['2026']);
  expect(await seasonOf(team)).toBeNull();
});
