export const STAT_COLUMNS = {
  players: ['games', 'goals', 'assists', 'points', 'pim', 'shots', 'ppg', 'shg'],
  // prettier-ignore
  goalies: ['goalsAgainst', 'shutouts', 'goalsAgainstAverage', 'savePercentage', 'games', 'minutes', 'shotsAgainst', 'saves'],
};

const NO_VALUE = '—';
const SECONDS_PER_HOUR = 3600;

/** A rate is `[part, whole]`, and has no value while its whole is nothing. */
const RATES = {
  savePercentage: {
    of: (line) => [line.saves, line.shotsAgainst],
    decimals: 3,
    write: (digits) => digits.replace(/^0/, ''),
  },
  goalsAgainstAverage: { of: (line) => [line.goalsAgainst * SECONDS_PER_HOUR, line.seconds], decimals: 2 },
  pointsPerGame: { of: (line) => [line.goals + line.assists, line.games], decimals: 2 },
  powerPlayRate: percentage((record) => [record.powerPlayGoals * 100, record.powerPlays]),
  penaltyKillRate: percentage((record) => [record.penaltiesKilled * 100, record.timesShorthanded]),
};

const SUMS = {
  points: (line) => line.goals + line.assists,
  minutes: (line) => Math.round(line.seconds / 60),
};

function percentage(of) {
  return { of, decimals: 0, write: (digits) => `${digits}%` };
}

export const isRateStat = (column) => column in RATES;

/** A stored count, or a figure worked out from the counts. Null for a rate that has no value. */
export function statValue(column, line) {
  if (!isRateStat(column)) return SUMS[column]?.(line) ?? line[column];
  const [part, whole] = RATES[column].of(line);
  return whole > 0 ? part / whole : null;
}

/** The figure as a box score prints it: "12", ".900", "2.50", "25%" or "—". */
export function formatStat(column, line) {
  const value = statValue(column, line);
  if (value === null) return NO_VALUE;
  if (!isRateStat(column)) return String(value);
  const { of, decimals, write = String } = RATES[column];
  const [part, whole] = of(line);
  // toFixed alone rounds a half either way, as its binary form happens to fall.
  const scale = 10 ** decimals;
  return write((Math.round((part * scale) / whole) / scale).toFixed(decimals));
}

/** The parts of a record that are worth a place: wins and losses, and the others once there are any. */
export const recordColumns = (record) => [
  'wins',
  'losses',
  ...['overtimeLosses', 'ties'].filter((column) => record[column] > 0),
];
