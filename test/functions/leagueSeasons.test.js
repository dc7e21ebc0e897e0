import { teamsOfFixture } from '@rinkday/domain';
import { countBy, partition, range } from 'es-toolkit';
import { play, playGame } from '../../dev/builders/games.js';
import {
  draftSchedule,
  enterLeague,
  enterScore,
  enterWin,
  foundLeague,
  nameTeams,
  planSeason,
  publishStage,
  seriesFixtures,
} from '../../dev/builders/leagues.js';
import { foundTeam } from '../../dev/builders/teams.js';
import { outcomeOf, startTestServer } from './support/testServer.js';

const server = startTestServer();

/** A draft season of the Ice Owls, who have an admin, and further teams by name. */
async function newSeason(teamCount, settings) {
  const league = await foundLeague(await server.signUp());
  const owls = await enterLeague(league, await foundTeam(await server.signUp()));
  const others = await nameTeams(
    league,
    range(1, teamCount).map((number) => `Team ${number}`),
  );
  const season = await planSeason(server, league, [owls, ...others], settings);
  return { season, owls, teamIds: season.settings.teamIds };
}

const eventsOf = ({ gameId }) => server.readAll('events', 'gameId', gameId);
const kindsTold = async (person) => countBy(await server.notificationsOf(person), ({ kind }) => kind);
const lastStageOf = async (season) => (await season.read('standings')).stages.at(-1);

/** The game's state, then that of each team's event. */
const statesOf = async (fixture) => [
  (await server.read(`games/${fixture.gameId}`)).state,
  ...(await eventsOf(fixture)).map(({ status }) => status),
];
const ON = Array(3).fill('scheduled');
const OFF = Array(3).fill('cancelled');

describe('publishing', () => {
  test('gives both teams each game as edited, and each member one notification, however often it is sent', async () => {
    const { season, owls } = await newSeason(3);
    await draftSchedule(season);
    const [drafted] = (await season.read('schedules')).draft.fixtures;
    const flip = () => season.act('flipSides', { fixtureId: drafted.id, editId: 'once' });
    await flip();
    await flip();
    await season.act('moveGame', { fixtureId: drafted.id, day: '2027-12-04', time: '10:00', rink: 'Pine' });
    expect(await server.readAll('events', 'seasonId', season.id)).toEqual([]);

    const publish = () => season.act('publish', { stageIndex: 0 });
    await Promise.all([publish(), publish()]);
    await publish();

    const games = await server.readAll('games', 'seasonId', season.id);
    const moved = games.find(({ rink }) => rink === 'Pine');
    expect(games).toHaveLength(3);
    expect(await server.readAll('events', 'seasonId', season.id)).toHaveLength(6);
    expect(moved).toMatchObject({ homeTeamId: drafted.awayTeamId, start: '2027-12-04T15:00:00.000Z' });
    expect((await eventsOf({ gameId: moved.id })).find(({ isHome }) => isHome)).toMatchObject({
      teamId: drafted.awayTeamId,
      end: '2027-12-04T16:00:00.000Z',
    });
    expect(await kindsTold(owls.admin)).toEqual({ schedulePublished: 1 });
    expect(await season.read('seasons')).toMatchObject({ state: 'active' });
  });

  test('more games than one commit holds all arrive', async () => {
    const slots = range(1, 8).flatMap((weekday) =>
      ['19:00', '20:00'].map((time) => ({ weekday, time, rink: 'Pine' })),
    );
    const { season, owls } = await newSeason(5, { stages: [{ type: 'regular', rounds: 16 }], slots });
    await publishStage(season);
    expect(await server.readAll('games', 'seasonId', season.id)).toHaveLength(160);
    expect(await kindsTold(owls.admin)).toEqual({ schedulePublished: 1 });
  });

  test('a window that is too small says what is missing and saves nothing', async () => {
    const { season } = await newSeason(4, { firstDay: '2027-11-01', lastDay: '2027-11-14' });
    await expect(draftSchedule(season)).rejects.toMatchObject({ params: { count: 2, games: 6 } });
    expect(await season.read('schedules')).toMatchObject({ draft: null, fixtures: [] });
  });

  test('new ice discards a draft, a new name does not, and published games fix the points', async () => {
    const { season } = await newSeason(2);
    const save = (fields) => season.act('saveSeason', { ...season.settings, ...fields });
    await draftSchedule(season);
    await save({ name: 'Spring' });
    expect((await season.read('schedules')).draft.fixtures).toHaveLength(1);
    await save({ blackoutDays: ['2027-10-14'] });
    expect((await season.read('schedules')).draft).toBeNull();

    expect(await publishStage(season)).toMatchObject([{ day: '2027-10-21' }]);
    await expect(save({ pointSystem: '2-1-0' })).rejects.toMatchObject({ field: 'pointSystem' });
    expect(await outcomeOf(season.act('deleteSeason', season.settings))).toBe(
      'leagues:refusal.seasonPublished',
    );
  });
});

describe('two seasons of a league at once', () => {
  const planAnother = ({ league, settings }, teamIds, fields) =>
    planSeason(server, league, [], { teamIds, slots: settings.slots, ...fields });

  test("share neither ice nor a team's day, and one's fixtures hold nothing of the other's", async () => {
    const { season, teamIds } = await newSeason(4);
    const cup = await planAnother(season, teamIds.slice(0, 2));
    const [cupGame] = await publishStage(cup);
    const playsInCup = (fixture) => teamsOfFixture(fixture).some((id) => cup.settings.teamIds.includes(id));

    await draftSchedule(season);
    const { fixtures } = (await season.read('schedules')).draft;
    expect(fixtures.map(({ start }) => start)).not.toContain(cupGame.start);
    expect(fixtures.filter(playsInCup).map(({ day }) => day)).not.toContain(cupGame.day);
    expect(JSON.stringify(fixtures)).not.toContain(cupGame.gameId);

    const [[busy], [free]] = partition(fixtures, playsInCup);
    const moveFree = (time) => season.act('moveGame', { ...cupGame, time, fixtureId: free.id });
    expect(await outcomeOf(moveFree(cupGame.time))).toBe('leagues:refusal.iceTaken');
    await moveFree('10:00');
    const swap = season.act('swapGames', { fixtureId: free.id, otherId: busy.id, editId: 'swap' });
    expect(await outcomeOf(swap)).toBe('leagues:refusal.playsThatDay');
  });

  test('a game that comes back needs a new time when the other has taken its ice', async () => {
    const { season, teamIds } = await newSeason(2);
    const [fixture] = await publishStage(season);
    await season.act('endSeason', { ended: true });
    expect(await publishStage(await planAnother(season, teamIds))).toMatchObject([{ start: fixture.start }]);

    await season.act('endSeason', { ended: false });
    expect(await server.read(`games/${fixture.gameId}`)).toMatchObject({ state: 'scheduled', timeTbd: true });
  });
});

test('a team that leaves and is let in again has its games back at once', async () => {
  const { season, owls } = await newSeason(3);
  const fixture = (await publishStage(season)).find((one) => teamsOfFixture(one).includes(owls.id));
  await owls.admin.call('leagues.removeTeam', { leagueId: season.league.id, teamId: owls.id });
  expect(await statesOf(fixture)).toEqual(OFF);
  await enterLeague(season.league, owls);
  expect(await statesOf(fixture)).toEqual(ON);
});

test('leaving after a season was ended hands nobody its title', async () => {
  const { season, owls } = await newSeason(2, { stages: [{ type: 'playoffs', bestOf: 1 }] });
  await publishStage(season);
  await season.act('endSeason', { ended: true });
  await owls.admin.call('leagues.removeTeam', { leagueId: season.league.id, teamId: owls.id });
  await season.act('saveSeason', { ...season.settings, name: 'Spring' });
  expect(await season.read('seasons')).toMatchObject({ name: 'Spring', championId: null });
});

test('a published game is postponed, called off, given new ice and forfeited, for both teams', async () => {
  const { season, owls } = await newSeason(2, { stages: [{ type: 'regular', rounds: 2 }] });
  const [fixture, other] = await publishStage(season);
  const change = (action, fields) => season.act(action, { fixtureId: fixture.id, ...fields });

  await change('postponeGame');
  expect(await eventsOf(fixture)).toMatchObject([{ timeTbd: true }, { timeTbd: true }]);
  expect(await kindsTold(owls.admin)).toMatchObject({ eventMoved: 1 });
  await change('callOffGame');
  expect(await statesOf(fixture)).toEqual(OFF);

  expect(await outcomeOf(change('moveGame', other))).toBe('leagues:refusal.iceTaken');
  await change('moveGame', { day: '2027-12-04', time: '10:00', rink: 'Pine' });
  const moved = { start: '2027-12-04T15:00:00.000Z', rink: 'Pine', timeTbd: false, status: 'scheduled' };
  expect(await eventsOf(fixture)).toMatchObject([moved, moved]);

  await enterScore(season, fixture, 0, 5, { forfeit: true });
  expect((await lastStageOf(season)).tables[0].rows[0]).toMatchObject({
    teamId: fixture.awayTeamId,
    points: 3,
  });
  expect(await outcomeOf(change('postponeGame'))).toBe('leagues:refusal.gameBegun');

  await season.act('endSeason', { ended: true });
  expect([(await season.read('seasons')).state, await statesOf(other)]).toEqual(['finished', OFF]);
  await season.act('endSeason', { ended: false });
  expect([(await season.read('seasons')).state, await statesOf(other)]).toEqual(['active', ON]);
});

test('a scored game brings its power plays to the table, and a late announcement changes nothing', async () => {
  const { season } = await newSeason(3);
  const [fixture] = await publishStage(season);
  const game = await server.read(`games/${fixture.gameId}`);
  const plays = [
    play.penalty('away', '1 05:00', '4'),
    play.goal('home', '1 06:00', '9'),
    play.penalty('away', '2 05:00', '4'),
  ];
  await playGame(server, game, season.league.organizer, { plays });
  await server.contextFor().announce('gameResultChanged', { game, summary: { state: 'scheduled' } });

  const { rows } = (await lastStageOf(season)).tables[0];
  expect(rows[0]).toMatchObject({ gp: 1, powerPlay: { goals: 1, chances: 2 } });
  expect(rows[2]).toMatchObject({ l: 1, penaltyKill: { goals: 1, chances: 2 } });
});

test('a whole season, from groups to a champion, with games that finish at the same moment', async () => {
  const stages = [
    { type: 'groups', groupCount: 2 },
    { type: 'playoffs', teamCount: 4, bestOf: 3 },
  ];
  const { season, owls, teamIds } = await newSeason(6, { stages });
  const favouriteWins = (fixture) =>
    enterWin(
      season,
      fixture,
      teamIds.find((teamId) => teamsOfFixture(fixture).includes(teamId)),
    );

  const groupGames = await publishStage(season);
  expect(await outcomeOf(draftSchedule(season, 1))).toBe('leagues:refusal.stageNotOver');
  await Promise.all(groupGames.map(favouriteWins));
  const { tables } = await lastStageOf(season);
  expect(tables.map(({ rows }) => rows.map(({ points }) => points))).toEqual(Array(2).fill([6, 3, 0]));

  const unordered = season.act('generate', { stageIndex: 1, fromDay: season.settings.firstDay });
  expect(await outcomeOf(unordered)).toBe('leagues:refusal.seedingTie');
  const semiFinals = (await publishStage(season, 1)).filter(({ series }) => series.round === 1);
  expect(groupGames.every(({ day }) => day < semiFinals[0].day)).toBe(true);
  const gamesNumbered = (wanted) => semiFinals.filter(({ number }) => number === wanted);
  await Promise.all(gamesNumbered(1).map(favouriteWins));
  await Promise.all(gamesNumbered(2).map(favouriteWins));
  expect(await Promise.all(gamesNumbered(3).map(statesOf))).toEqual([OFF, OFF]);

  const final = await seriesFixtures(season, '2-0');
  expect(final[0]).toMatchObject({ homeTeamId: teamIds[0], awayTeamId: teamIds[1] });
  expect(await Promise.all(final.map(statesOf))).toEqual([ON, ON, ON]);
  for (const fixture of final.slice(0, 2)) await favouriteWins(fixture);

  expect(await season.read('seasons')).toMatchObject({ state: 'finished', championId: owls.id });
  expect(await server.readAll('games', 'seasonId', season.id)).toHaveLength(6 + 9);
  expect(await kindsTold(owls.admin)).toMatchObject({ playoffsPublished: 1, seriesWon: 1, championNamed: 1 });
});

describe('game 2 of a series won 2–0 is corrected', () => {
  async function reachTheFinal() {
    const { season, teamIds } = await newSeason(3, { stages: [{ type: 'playoffs', bestOf: 3 }] });
    const [, winnerId, loserId] = teamIds;
    const semiFinal = (await publishStage(season)).slice(0, 3);
    for (const fixture of semiFinal.slice(0, 2)) await enterWin(season, fixture, winnerId);
    return {
      season,
      winnerId,
      decider: semiFinal[2],
      final: await seriesFixtures(season, '2-0'),
      correct: (teamId = loserId) => enterWin(season, semiFinal[1], teamId),
      readSeries: async () => (await lastStageOf(season)).bracket.slice(1),
    };
  }

  test('game 3 comes back and the final is called off, until it is corrected again', async () => {
    const { winnerId, decider, final, correct, readSeries } = await reachTheFinal();
    await correct();
    expect(await readSeries()).toMatchObject([{ winsA: 1, winsB: 1, winnerId: null }, { teamBId: null }]);
    expect([await statesOf(decider), await statesOf(final[0])]).toEqual([ON, OFF]);

    await correct(winnerId);
    expect([await statesOf(decider), await statesOf(final[0])]).toEqual([OFF, ON]);
  });

  test('once the final has begun, the organizer decides', async () => {
    const { season, winnerId, decider, final, correct, readSeries } = await reachTheFinal();
    await enterWin(season, final[0], winnerId);
    expect(await server.readAll('statLines', 'gameId', final[0].gameId)).toHaveLength(2);
    await correct();
    expect(await readSeries()).toMatchObject([
      { ruling: 'pending', winnerId },
      { teamBId: winnerId, winsB: 1 },
    ]);

    await season.act('ruleOnSeries', { seriesId: '1-1', ruling: 'stands' });
    expect(await readSeries()).toMatchObject([{ ruling: 'stands', winnerId }, { winsB: 1 }]);
    expect([await statesOf(decider), await statesOf(final[1])]).toEqual([OFF, ON]);

    await season.act('ruleOnSeries', { seriesId: '1-1', ruling: 'reopened' });
    expect(await readSeries()).toMatchObject([
      { ruling: null, winnerId: null },
      { teamBId: null, winsB: 0 },
    ]);
    expect([await statesOf(decider), await statesOf(final[1])]).toEqual([ON, OFF]);

    // The game that was played counts nowhere, also when the same team earns its place again.
    expect(await statesOf(final[0])).toEqual(OFF);
    expect(await server.readAll('statLines', 'gameId', final[0].gameId)).toEqual([]);
    await enterWin(season, decider, winnerId);
    expect((await readSeries())[1]).toMatchObject({ teamBId: winnerId, winsB: 0 });
    expect(await Promise.all((await seriesFixtures(season, '2-0')).map(statesOf))).toEqual([ON, ON, ON]);
  });
});
