import { teamsOfFixture } from '@rinkday/domain';
import {
  draftSchedule,
  enterWin,
  inviteToLeague,
  publishStage,
  seriesFixtures,
} from '../../dev/builders/leagues.js';
import { lastStageOf, OFF, ON, startSeasonServer } from './support/seasonServer.js';
import { outcomeOf } from './support/testServer.js';

const { server, newSeason, kindsTold, statesOf } = startSeasonServer();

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

test('a result corrected after the draw asks the organizer, who keeps the draw and then reseeds it', async () => {
  const stages = [{ type: 'regular' }, { type: 'playoffs', teamCount: 2, bestOf: 3 }];
  const { season, owls, teamIds } = await newSeason(3, { stages });
  const [firstId, secondId, thirdId] = teamIds;
  await owls.admin.call(
    'leagues.acceptInvite',
    await inviteToLeague(season.league, { purpose: 'organizer' }),
  );
  const regular = await publishStage(season);
  const forSecondPlace = regular.find((fixture) => !teamsOfFixture(fixture).includes(firstId));
  for (const fixture of regular)
    await enterWin(season, fixture, fixture === forSecondPlace ? secondId : firstId);
  const drawn = await publishStage(season, 1);
  await enterWin(season, drawn[0], secondId);

  await enterWin(season, forSecondPlace, thirdId);
  expect(await lastStageOf(season)).toMatchObject({ seeding: 'pending', seeds: [firstId, secondId] });
  await season.act('keepSeeds', { stageIndex: 1 });
  expect(await lastStageOf(season)).toMatchObject({ seeding: 'stands', bracket: [{ winsB: 1 }] });

  const reseed = (voidCount) => season.act('reseed', { stageIndex: 1, voidCount });
  expect(await outcomeOf(reseed(0))).toBe('leagues:refusal.playedSince');
  await reseed(1);
  await reseed(1);
  expect(await lastStageOf(season)).toMatchObject({
    seeding: null,
    bracket: [{ teamBId: thirdId, winsB: 0 }],
  });
  expect(await Promise.all(drawn.map(statesOf))).toEqual([OFF, OFF, OFF]);
  expect(await Promise.all((await seriesFixtures(season, '1-0')).map(statesOf))).toEqual([ON, ON, ON]);
  expect(await server.readAll('statLines', 'gameId', drawn[0].gameId)).toEqual([]);

  await season.act('postponeGame', { fixtureId: drawn[0].id });
  expect(await kindsTold(owls.admin)).toMatchObject({
    timeNeeded: 1,
    stageOver: 1,
    seedsOutdated: 1,
    playoffsReseeded: 1,
  });
});

test('leaving after a season was ended hands nobody its title', async () => {
  const { season, owls } = await newSeason(2, { stages: [{ type: 'playoffs', bestOf: 1 }] });
  await publishStage(season);
  await season.act('endSeason', { ended: true });
  await owls.admin.call('leagues.removeTeam', { leagueId: season.league.id, teamId: owls.id });
  await season.act('saveSeason', { ...season.settings, name: 'Spring' });
  expect(await season.read('seasons')).toMatchObject({ name: 'Spring', championId: null });
});
