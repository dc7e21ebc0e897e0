import { isRateStat, statValue } from './columns.js';

export const DEFAULT_STAT_COLUMN = { players: 'points', goalies: 'savePercentage' };

const FEWER_IS_BETTER = ['goalsAgainst', 'goalsAgainstAverage'];

// One save in a minute of relief must not top the league.
const QUALIFYING_SHARE = 1 / 4;

/** The rows of a `board` ('players' or 'goalies') from any number of teams' totals. */
export const leaderboardRows = (teamsTotals, board) =>
  teamsTotals.flatMap((totals) =>
    Object.entries(totals[board]).map(([id, line]) => ({ id, teamId: totals.teamId, line })),
  );

// Among equals, goals and then fewer games come first for players, and more time for goalies.
const byMerit = ({ line: a }, { line: b }) =>
  'seconds' in a ? b.seconds - a.seconds : b.goals - a.goals || a.games - b.games;

/**
 * The rows in order of a column, best first unless `reversed`, each with its `rank`. Equal figures share one.
 * On a rate, a goalie with no figure or too little time has a null rank and stays at the end.
 */
export function rankLeaderboard(rows, { column, reversed = false }) {
  const enough = isRateStat(column) && QUALIFYING_SHARE * Math.max(...rows.map(({ line }) => line.seconds));
  const direction = FEWER_IS_BETTER.includes(column) ? 1 : -1;
  const sorted = rows
    .map((row) => ({ ...row, value: statValue(column, row.line), rank: null }))
    .sort(
      (a, b) =>
        (a.value === null) - (b.value === null) ||
        direction * (a.value - b.value) ||
        byMerit(a, b) ||
        (a.id < b.id ? -1 : 1),
    );

  const ranked = sorted.filter(({ value, line }) => value !== null && (!enough || line.seconds >= enough));
  ranked.forEach((row, index) => {
    row.rank = row.value === ranked[index - 1]?.value ? ranked[index - 1].rank : index + 1;
  });
  return [...(reversed ? ranked.reverse() : ranked), ...sorted.filter(({ rank }) => rank === null)];
}
