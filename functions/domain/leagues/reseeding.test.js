import { draftStage } from './draftStage.js';
import { teamsOfFixture } from './fixtureEdits.js';
import { earnedSeeds, reseedStage, seedingOf } from './reseeding.js';
import { seedStage } from './seeding.js';
import { settleSeason } from './settleSeason.js';
import { SEASON_DEFAULTS } from './suggestSeason.js';

const NOW = '2027-10-01T00:00:00.000Z';
const TOP_FOUR = { type: 'playoffs', teamCount: 4, bestOf: 3 };

/** A to E finish a regular season in that order, and `stage` is drawn from its table. */
function drawAfterRegularSeason(stage) {
  const season = {
    ...SEASON_DEFAULTS,
    timeZone: 'UTC',
    lastDay: '2028-06-01',
    teamIds: [...'ABCDE'],
    withdrawnIds: [],
    stages: [{ type: 'regular', rounds: 1 }, stage],
    slots: ['19:00', '21:00'].map((time) => ({ weekday: 2, time, rink: 'Larch' })),
  };
  const schedule = { stages: [], fixtures: [], results: {}, ended: false };
  const idOfGame = ({ id, homeTeamId, awayTeamId }) => id + homeTeamId + awayTeamId;
  const settle = (facts) =>
    Object.assign(schedule, settleSeason({ season, schedule, idOfGame, now: NOW, ...facts }));
  const gamesOf = (index) =>
    schedule.fixtures.filter(({ stageIndex, gameId }) => stageIndex === index && gameId);

  function publish(stageIndex) {
    const seeds = seedStage(season, stageIndex, schedule.stages[0]?.tables);
    const limits = { fromDay: '2027-10-01', earlier: schedule.fixtures };
    schedule.fixtures.push(...draftStage(season, stageIndex, seeds, limits));
    schedule.stages.push({ seeds, publishedAt: NOW });
    settle();
  }

  /** `beat('CB')` makes C the winner of its first game with B. */
  function beat([winnerId, loserId], stageIndex = 0) {
    const { gameId, homeTeamId } = gamesOf(stageIndex).find((game) =>
      [winnerId, loserId].every((teamId) => teamsOfFixture(game).includes(teamId)),
    );
    const [homeGoals, awayGoals] = winnerId === homeTeamId ? [1, 0] : [0, 1];
    schedule.results[gameId] = { homeGoals, awayGoals };
    settle();
  }

  function reseed({ order = [], ...facts } = {}) {
    const { voidCount, ...changes } = reseedStage(season, schedule, schedule.stages[0].tables, order);
    Object.assign(schedule, changes);
    settle(facts);
    return { voidCount, seeds: schedule.stages[1].seeds.join('') };
  }

  publish(0);
  gamesOf(0).forEach((game) => beat(teamsOfFixture(game).sort()));
  publish(1);
  return { season, schedule, settle, beat, reseed, games: () => gamesOf(1), drawn: () => schedule.stages[1] };
}

const pairsOf = (games) => games.map((game) => teamsOfFixture(game).join(''));

test('a correction that changes the seeds waits for the organizer, until it is corrected back', () => {
  const { beat, drawn } = drawAfterRegularSeason(TOP_FOUR);
  expect(drawn().seeding).toBeNull();
  beat('ED');
  expect(drawn()).toMatchObject({ seeding: 'pending', seeds: [...'ABCD'] });
  beat('DE');
  expect(drawn().seeding).toBeNull();
});

test('reseeding keeps the ice, and voids only the games of a pairing that is gone', () => {
  const { beat, reseed, games, drawn } = drawAfterRegularSeason(TOP_FOUR);
  const starts = games().map(({ start }) => start);
  ['AD', 'BC'].forEach((pair) => beat(pair, 1));
  beat('ED');
  expect(reseed()).toEqual({ seeds: 'ABCE', voidCount: 1 });
  expect(pairsOf(games())).toEqual(['AE', 'BC', 'EA', 'CB', 'AE', 'BC']);
  expect(games().map(({ start }) => start)).toEqual(starts);
  expect(drawn()).toMatchObject({ seeding: null, bracket: [{ winsA: 0 }, { winsA: 1 }, {}] });
});

test('opponents who trade seeds keep the game that they played, and trade the home ice to come', () => {
  const { beat, reseed, games, drawn } = drawAfterRegularSeason(TOP_FOUR);
  beat('BC', 1);
  beat('CB');
  expect(reseed()).toEqual({ seeds: 'ACBD', voidCount: 0 });
  expect(drawn().bracket[1]).toMatchObject({ teamAId: 'C', winsA: 0, winsB: 1 });
  expect(pairsOf(games().filter(({ series }) => series.slot === 1))).toEqual(['BC', 'CB', 'CB']);
});

test('a game needs a new time when the team that comes in plays elsewhere that day', () => {
  const { beat, reseed, games } = drawAfterRegularSeason(TOP_FOUR);
  const { day, start } = games()[0];
  beat('ED');
  reseed({ bookedElsewhere: [{ day, start, rink: 'Pine', homeTeamId: 'E', awayTeamId: 'X' }] });
  expect(games().filter(({ timeTbd }) => timeTbd)).toMatchObject([{ day, awayTeamId: 'E' }]);
});

test('a draw that was kept stands until the table changes in another way', () => {
  const { beat, settle, drawn } = drawAfterRegularSeason(TOP_FOUR);
  beat('ED');
  drawn().declinedSeeds = [...'ABCE'];
  settle();
  expect(drawn().seeding).toBe('stands');
  beat('BA');
  expect(drawn().seeding).toBe('pending');
});

test('playoffs that have a champion stand', () => {
  const { schedule, beat, drawn } = drawAfterRegularSeason({ type: 'playoffs', teamCount: 2, bestOf: 1 });
  beat('BA', 1);
  beat('CB');
  expect([drawn().seeding, schedule.championId]).toEqual(['stands', 'B']);
});

test('neither a seeded team that leaves nor teams that end up level put the draw in doubt', () => {
  const { season, schedule, beat, drawn } = drawAfterRegularSeason(TOP_FOUR);
  season.withdrawnIds = ['B'];
  beat('EC');
  expect(schedule.stages[0].tables[0].rows.map(({ rank }) => rank)).toEqual([1, 2, 3, 3, 3]);
  expect(drawn().seeding).toBeNull();
});

test('a later table minds only who is in it, and a new team takes over the games of the old', () => {
  const { beat, reseed, games, drawn } = drawAfterRegularSeason({ type: 'regular', teamCount: 4, rounds: 1 });
  const before = pairsOf(games());
  beat('BA');
  expect(drawn().seeding).toBeNull();
  beat('ED');
  expect(drawn().seeding).toBe('pending');
  reseed();
  expect(pairsOf(games())).toEqual(before.map((pair) => pair.replace('D', 'E')));
});

test('a draw stored without the order of its level teams is not put in doubt', () => {
  // Each row is a team, its rank and its points.
  const rowOf = ([teamId, rank, points]) => ({
    teamId,
    rank: Number(rank),
    points: Number(points),
    gp: 3,
    w: 0,
    gf: 0,
    ga: 0,
  });
  const tables = ['G19 H26 B33 F40', 'D16 C16 E33 A33'].map((rows) => ({ rows: rows.split(' ').map(rowOf) }));
  tables[0].rows[2].gf = 1;
  const stages = [{ type: 'groups' }, { type: 'playoffs' }];
  const season = { ...SEASON_DEFAULTS, stages, teamIds: [...'ABCDEFGH'], withdrawnIds: [] };
  const drawn = { seeds: seedStage(season, 1, tables, season.teamIds) };
  expect(earnedSeeds(season, 1, drawn, tables)).not.toEqual(drawn.seeds);
  expect(seedingOf(season, { stages: [{ tables, isComplete: true }, drawn] }, 1)).toBeNull();
});
