import { formatStat, recordColumns } from './columns.js';

const goalie = (saves, goalsAgainst, seconds = 3600) => ({
  shotsAgainst: saves + goalsAgainst,
  saves,
  goalsAgainst,
  seconds,
});

test.each([
  ['savePercentage', goalie(27, 3), '.900'],
  ['savePercentage', goalie(12, 0), '1.000'],
  ['savePercentage', goalie(0, 2), '.000'],
  ['savePercentage', goalie(0, 0), '—'],
  ['savePercentage', goalie(73, 7), '.913'],
  ['goalsAgainstAverage', goalie(27, 3), '3.00'],
  ['goalsAgainstAverage', goalie(20, 3, 45 * 60), '4.00'],
  ['goalsAgainstAverage', goalie(20, 0), '0.00'],
  ['goalsAgainstAverage', goalie(0, 1, 0), '—'],
  ['minutes', goalie(0, 0, 3570), '60'],
  ['points', { goals: 2, assists: 3 }, '5'],
  ['points', { goals: 0, assists: 0 }, '0'],
  ['pointsPerGame', { goals: 2, assists: 3, games: 4 }, '1.25'],
  ['powerPlayRate', { powerPlays: 3, powerPlayGoals: 1 }, '33%'],
  ['penaltyKillRate', { timesShorthanded: 0, penaltiesKilled: 0 }, '—'],
])('%s of %j is %s', (column, line, text) => {
  expect(formatStat(column, line)).toBe(text);
});

test('a record shows overtime losses and ties only once there are any', () => {
  expect(recordColumns({ overtimeLosses: 0, ties: 0 })).toEqual(['wins', 'losses']);
  expect(recordColumns({ overtimeLosses: 0, ties: 2 })).toEqual(['wins', 'losses', 'ties']);
});
