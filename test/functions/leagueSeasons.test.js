import { currentSeasonOf, GAME_PRESETS, teamsOfFixture } from '@rinkday/domain';
import { chunk, partition, range } from 'es-toolkit';
import { play, playGame } from '../../dev/builders/games.js';
import {
  draftSchedule,
  enterLeague,
  enterScore,
  planSeason,
  publishStage,
} from '../../dev/builders/leagues.js';
import { lastStageOf, OFF, ON, startSeasonServer } from './support/seasonServer.js';
import { outcomeOf } from './support/testServer.js';

const { server, newSeason, eventsOf, kindsTold, statesOf } = startSeasonServer();

const openedSeasonOf = async ({ league }, ...teamIds) =>
  currentSeasonOf(await server.read(`leagues/${league.id}`), teamIds);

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

  test('can be taken back until a game begins, and the games return with the new settings', async () => {
    const { season, owls } = await newSeason(2);
    const [fixture] = await publishStage(season);
    const takeBack = () => season.act('unpublish', { stageIndex: 0 });
    await takeBack();
    await takeBack();
    expect([(await season.read('seasons')).state, await statesOf(fixture)]).toEqual(['draft', OFF]);
    expect(await openedSeasonOf(season, owls.id)).toBeNull();

    server.clock.advance({ minutes: 1 });
    const rules = GAME_PRESETS.youth;
    await season.act('saveSeason', { ...season.settings, pointSystem: '2-1-0', rules });
    await season.act('publish', { stageIndex: 0 });
    expect(await statesOf(fixture)).toEqual(ON);
    expect(await server.readAll('games', 'seasonId', season.id)).toMatchObject([{ rules }]);
    expect(await kindsTold(owls.admin)).toEqual({ schedulePublished: 2, scheduleWithdrawn: 1 });

    await enterScore(season, fixture, 1, 1);
    expect(await outcomeOf(takeBack())).toBe('leagues:refusal.stageBegun');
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

  test("open for each team's members on their own, and for anyone else on the one published last", async () => {
    const { season, teamIds } = await newSeason(4);
    const [east, west] = await Promise.all(chunk(teamIds, 2).map((pair) => planAnother(season, pair)));
    await publishStage(east);
    await publishStage(west);
    const opened = () =>
      Promise.all([teamIds[0], teamIds[2], 'other'].map((id) => openedSeasonOf(season, id)));
    expect(await opened()).toEqual([east.id, west.id, west.id]);

    await west.act('unpublish', { stageIndex: 0 });
    expect(await opened()).toEqual([east.id, east.id, east.id]);

    // A team that sits the next year out is not left on its old season.
    await east.act('endSeason', { ended: true });
    const next = await planAnother(season, teamIds.slice(2), { firstDay: '2028-10-05' });
    await publishStage(next);
    expect(await opened()).toEqual([next.id, next.id, next.id]);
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

test('a team that leaves and is let in again has its games back at once, unless the season is over', async () => {
  const { season, owls } = await newSeason(3);
  const [[fixture], [last]] = partition(await publishStage(season), (one) =>
    teamsOfFixture(one).includes(owls.id),
  );
  const leave = () => owls.admin.call('leagues.removeTeam', { leagueId: season.league.id, teamId: owls.id });
  await leave();
  expect(await statesOf(fixture)).toEqual(OFF);
  await enterLeague(season.league, owls);
  expect(await statesOf(fixture)).toEqual(ON);

  await leave();
  await enterScore(season, last, 2, 1);
  await enterLeague(season.league, owls);
  await season.act('saveSeason', { ...season.settings, name: 'Last winter' });
  expect([(await season.read('seasons')).state, await statesOf(fixture)]).toEqual(['finished', OFF]);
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
