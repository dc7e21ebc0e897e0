import { difference, zip } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { groupsOfStage } from './draftStage.js';
import { replaceFixtures, teamsOfFixture } from './fixtureEdits.js';
import { settlePlayoffs } from './playoffs.js';
import { fieldOf, seedStage } from './seeding.js';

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

/** Version 0.1.0 stored no `order`, and where level teams were then swapped to part a group, the seeds hide it. */
function mayDifferByLostOrder(season, stageIndex, { order, seeds }, earned, tables) {
  if (order || tables.length === 1) return false;
  const { tiers } = fieldOf(asDrawn(season, stageIndex, seeds), stageIndex, tables);
  const rankOf = (id) => tables.flatMap(({ rows }) => rows).find(({ teamId }) => teamId === id).rank;
  return (
    tiers.some(({ needsOrder }) => needsOrder) &&
    seeds.every((teamId, index) => earned.includes(teamId) && rankOf(teamId) === rankOf(earned[index]))
  );
}

/**
 * Null while a stage's draw matches the tables before it. Otherwise it is 'pending' until an organizer reseeds
 * it or lets it stand ('stands'). A stage that is over stands.
 */
export function seedingOf(season, { stages, ended }, stageIndex) {
  const [earlier, published] = [stages[stageIndex - 1], stages[stageIndex]];
  if (!earlier?.isComplete) return null;
  const stage = season.stages[stageIndex];
  const earned = earnedSeeds(season, stageIndex, published, earlier.tables);
  const isEarned = (seeds) => isEqual(drawOf(stage, seeds), drawOf(stage, earned));
  if (
    isEarned(published.seeds) ||
    mayDifferByLostOrder(season, stageIndex, published, earned, earlier.tables)
  )
    return null;
  const wasKept = published.declinedSeeds && isEarned(published.declinedSeeds);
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
