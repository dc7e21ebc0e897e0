import { uniq } from 'es-toolkit/array';
import { outingsOf, tallyOutings, teamRecordOf } from './teamRecord.js';

const OVERALL_STEPS = ['wins', 'difference', 'goalsFor'];
const MUTUAL_STEPS = { mutualPoints: 'points', mutualDifference: 'difference', mutualGoalsFor: 'goalsFor' };

/** The steps by which each tie-break orders a table. */
export const TIE_BREAKS = {
  wins: ['points', ...OVERALL_STEPS],
  headToHead: ['points', ...Object.keys(MUTUAL_STEPS), ...OVERALL_STEPS],
};

/** What the steps compare. An overtime win is worth less under 3-2-1-0, so there it is not counted as a win. */
export const tieBreakFigures = ({ points, w, otw, gf, ga }, pointSystem) => ({
  points,
  wins: pointSystem === '3-2-1-0' ? w : w + otw,
  difference: gf - ga,
  goalsFor: gf,
});

/** Rows with the same `valueOf(row)`, the highest first. */
export function tiersBy(rows, valueOf) {
  const values = rows.map(valueOf);
  return uniq(values)
    .sort((a, b) => b - a)
    .map((value) => rows.filter((_, index) => values[index] === value));
}

function splitByStep(rows, step, { pointSystem, results }) {
  if (!MUTUAL_STEPS[step]) return tiersBy(rows, (row) => tieBreakFigures(row, pointSystem)[step]);
  const level = new Set(rows.map(({ teamId }) => teamId));
  const mutual = results.filter(
    ({ homeTeamId, awayTeamId }) => level.has(homeTeamId) && level.has(awayTeamId),
  );
  const tallies = rows.map(({ teamId }) => tallyOutings(outingsOf(teamId, mutual), pointSystem));
  // A team that has met none of the others yet has not lost to them either.
  if (tallies.some(({ gp }) => gp === 0)) return [rows];
  return tiersBy(rows, (_, index) => tieBreakFigures(tallies[index], pointSystem)[MUTUAL_STEPS[step]]);
}

/** Teams still level after a step start from the first again, so head-to-head looks only at their own games. */
function rankRows(rows, table, rank = 1, splitBy = null) {
  for (const step of rows.length > 1 ? TIE_BREAKS[table.tieBreak] : []) {
    const tiers = splitByStep(rows, step, table);
    if (tiers.length === 1) continue;
    const reason = step === 'points' ? null : step;
    const ranked = [];
    for (const tier of tiers)
      ranked.push(...rankRows(tier, table, rank + ranked.length, ranked.length === 0 ? splitBy : reason));
    return ranked;
  }
  return rows.map((row, index) => ({ ...row, rank, splitBy: index === 0 ? splitBy : null }));
}

/**
 * The ranked table. Teams equal on everything share a `rank`. `splitBy` names the step that put a team
 * below the one above it, when the two are level on points.
 */
export function computeStandings({ pointSystem, teamIds, results, tieBreak = 'wins' }) {
  const rows = teamIds.map((teamId) => teamRecordOf(teamId, results, pointSystem));
  return rankRows(rows, { pointSystem, results, tieBreak });
}
