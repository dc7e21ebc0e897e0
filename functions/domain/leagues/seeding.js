import { sortBy } from 'es-toolkit/array';
import { Refusal } from '../common/index.js';
import { firstRoundPairs } from './bracket.js';
import { TIE_BREAKS, tieBreakFigures, tiersBy } from './standings.js';

/** Group winners first, then the runners-up, and so on. Groups differ in size, so they compare per game. */
function rankAcross(rows, pointSystem) {
  const perGame = (step) => (row) => tieBreakFigures(row, pointSystem)[step] / Math.max(row.gp, 1);
  return TIE_BREAKS.wins.reduce(
    (tiers, step) => tiers.flatMap((tier) => (isOneGroup(tier) ? [tier] : tiersBy(tier, perGame(step)))),
    tiersBy(rows, ({ rank }) => -rank),
  );
}

const isOneGroup = (rows) => rows.every(({ group }) => group === rows[0].group);

/**
 * Who may enter a stage after the `tables` of the one before: `tiers` of teams that nothing separates, best
 * first, of whom the first `count` get in. A tier `needsOrder` when the organizer has to rank it.
 */
export function fieldOf(season, stageIndex, tables) {
  const { type, teamCount } = season.stages[stageIndex];
  const rows = tables
    ? tables.flatMap(({ rows: groupRows }, group) => groupRows.map((row) => ({ ...row, group })))
    : season.teamIds.map((teamId) => ({ teamId, rank: 1, group: 0 }));
  const staying = rows.filter(({ teamId }) => !season.withdrawnIds.includes(teamId));
  const count = Math.min(teamCount ?? Infinity, staying.length);
  const orderMatters = type === 'playoffs' || (type === 'groups' && Boolean(tables));

  let placed = 0;
  const tiers = rankAcross(staying, season.pointSystem).map((entrants) => {
    const first = placed;
    placed += entrants.length;
    return { entrants, needsOrder: entrants.length > 1 && first < count && (orderMatters || placed > count) };
  });
  return { tiers, count };
}

/** Where two of a group would meet at once, the lower changes places with a team that finished as it did. */
function keepGroupsApart(entrants) {
  const seeds = [...entrants];
  const pairs = firstRoundPairs(seeds.length).filter(([, low]) => low < seeds.length);
  const areRivals = (high, low) => seeds[high].group === seeds[low].group;
  for (const [high, low] of pairs) {
    if (!areRivals(high, low)) continue;
    const other = pairs.find(
      ([otherHigh, otherLow]) =>
        seeds[otherLow].rank === seeds[low].rank && !areRivals(high, otherLow) && !areRivals(otherHigh, low),
    );
    if (other) [seeds[low], seeds[other[1]]] = [seeds[other[1]], seeds[low]];
  }
  return seeds;
}

/** The teams of a stage, best first. `order` is the organizer's, and counts only among teams that are level. */
export function seedStage(season, stageIndex, tables, order = []) {
  const { tiers, count } = fieldOf(season, stageIndex, tables);
  const { type, groupCount } = season.stages[stageIndex];
  if (count < 2 * (type === 'groups' ? groupCount : 1)) throw new Refusal('leagues:refusal.tooFewLeft');

  const ranked = tiers.flatMap(({ entrants, needsOrder }) => {
    if (needsOrder && !entrants.every(({ teamId }) => order.includes(teamId)))
      throw new Refusal('leagues:refusal.seedingTie');
    return sortBy(entrants, [({ teamId }) => order.indexOf(teamId)]);
  });
  const field = ranked.slice(0, count);
  return (type === 'playoffs' ? keepGroupsApart(field) : field).map(({ teamId }) => teamId);
}
