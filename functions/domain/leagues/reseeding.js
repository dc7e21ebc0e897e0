import { difference, zip } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { groupsOfStage } from './draftStage.js';
import { replaceFixtures, teamsOfFixture } from './fixtureEdits.js';
import { settlePlayoffs } from './playoffs.js';
import { seedStage } from './seeding.js';

/** The season for seeding a published stage again: it keeps its size, and a seeded team that left since counts. */
export const asDrawn = (season, stageIndex, seeds) => ({
  ...season,
  withdrawnIds: difference(season.withdrawnIds, seeds),
  stages: season.stages.map((stage, index) =>
    index === stageIndex ? { ...stage, teamCount: seeds.length } : stage,
  ),
});

/** Among teams that nothing separates, the organizer's order holds, and then the draw's. */
export const orderOfDraw = (season, { order = [], seeds }) => [...order, ...seeds, ...season.teamIds];

/** The seeds that `tables`, those of the stage before, give a `published` stage now. */
export const earnedSeeds = (season, stageIndex, published, tables) =>
  seedStage(asDrawn(season, stageIndex, published.seeds), stageIndex, tables, orderOfDraw(season, published));

// In a table, only who plays whom matters.
const drawOf = (stage, seeds) =>
  stage.type === 'playoffs'
    ? seeds
    : groupsOfStage(stage, seeds)
        .map((teamIds) => teamIds.sort().join())
        .sort();

/**
 * Null while a stage's draw matches the tables before it. Otherwise it is 'pending' until an organizer reseeds
 * it or lets it stand ('stands'). A stage that is over stands.
 */
export function seedingOf(season, { stages, ended }, stageIndex) {
  const [earlier, published] = [stages[stageIndex - 1], stages[stageIndex]];
  if (!earlier?.isComplete) return null;
  const drawWith = (seeds) => drawOf(season.stages[stageIndex], seeds);
  const earned = drawWith(earnedSeeds(season, stageIndex, published, earlier.tables));
  if (isEqual(earned, drawWith(published.seeds))) return null;
  const wasKept = published.declinedSeeds && isEqual(earned, drawWith(published.declinedSeeds));
  const isOver = ended || published.isComplete || stageIndex < stages.length - 1;
  return wasKept || isOver ? 'stands' : 'pending';
}

/** Each team that comes into a table takes over the games of one that goes. */
function refillTables(stage, seeds, fixtures) {
  const heirOf = new Map(
    zip(groupsOfStage(stage, stage.seeds), groupsOfStage(stage, seeds)).flatMap(([before, after]) =>
      zip(difference(before, after), difference(after, before)),
    ),
  );
  return fixtures.map((fixture) => {
    const [homeTeamId, awayTeamId] = teamsOfFixture(fixture).map((teamId) => heirOf.get(teamId) ?? teamId);
    return { ...fixture, homeTeamId, awayTeamId };
  });
}

/** Two opponents who only trade seeds keep the games that they have played, on the sides they had. */
function refillBracket(stage, seeds, fixtures, { withdrawnIds, resultOf }) {
  const keepSides = (fixture) =>
    resultOf(fixture)
      ? { ...fixture, higherSeedHosts: seeds.indexOf(fixture.homeTeamId) < seeds.indexOf(fixture.awayTeamId) }
      : fixture;
  const playoffs = { ...stage, seeds, fixtures: fixtures.map(keepSides), previous: stage.bracket };
  const filled = settlePlayoffs({ ...playoffs, withdrawnIds, resultOf, hasBegun: resultOf }).fixtures;

  // Home games that the new higher seed of each series has missed, and gets back in the games to come.
  const owed = {};
  return filled.map((fixture, index) => {
    const { series, higherSeedHosts: planned } = fixtures[index];
    const debt = owed[series.id] ?? 0;
    const higherSeedHosts = resultOf(fixture) ? fixture.higherSeedHosts : planned || debt > 0;
    owed[series.id] = debt + Number(planned) - Number(higherSeedHosts);
    return { ...fixture, higherSeedHosts };
  });
}

/**
 * The latest stage with the seeds that `tables` give now, on the ice that it has: the schedule's new `stages`
 * and `fixtures`, and `voidCount`, the number of played games whose pairing is gone.
 */
export function reseedStage(season, { stages, fixtures, results }, tables, order) {
  const stageIndex = stages.length - 1;
  const published = { ...stages[stageIndex], order, declinedSeeds: null };
  const stage = { ...season.stages[stageIndex], ...published };
  const seeds = earnedSeeds(season, stageIndex, published, tables);

  const own = fixtures.filter((fixture) => fixture.stageIndex === stageIndex);
  const played = own.filter(({ gameId }) => results[gameId]);
  function resultOf({ id, gameId, homeTeamId, awayTeamId }) {
    const isAsPlayed = played.some(
      (game) => game.id === id && game.homeTeamId === homeTeamId && game.awayTeamId === awayTeamId,
    );
    return isAsPlayed && { ...results[gameId], homeTeamId, awayTeamId };
  }
  const refill = stage.type === 'playoffs' ? refillBracket : refillTables;
  const refilled = refill(stage, seeds, own, { withdrawnIds: season.withdrawnIds, resultOf });
  return {
    stages: [...stages.slice(0, -1), { ...published, seeds }],
    fixtures: replaceFixtures(fixtures, ...refilled),
    voidCount: played.length - refilled.filter(resultOf).length,
  };
}
