import { compact, groupBy, keyBy, sortBy, uniqBy } from 'es-toolkit/array';
import { hockeyYear, isHockeyYear } from './statSeasons.js';

/** Lines of the same kind as one, or null when there are none. */
export function sumLines(lines) {
  const [first, ...others] = compact(lines);
  if (!first) return null;
  const sum = { ...first };
  for (const line of others) for (const count of Object.keys(sum)) sum[count] += line[count];
  return sum;
}

function sumBySpot(tables) {
  const sums = {};
  for (const [spotId, line] of tables.flatMap(Object.entries)) sums[spotId] = sumLines([sums[spotId], line]);
  return sums;
}

export const NO_TOTALS = { gameIds: [], record: null, players: {}, goalies: {} };

export const NO_TEAM_TOTALS = { ...NO_TOTALS, seasons: {} };

/** Totals name the games in them, so that a game that has just been counted is not added again. */
export const notCountedIn = (totals, statLines) =>
  statLines.filter(({ gameId }) => !totals.gameIds.includes(gameId));

/** One team's totals with its stat lines added, each game once. */
export function addStatLines(totals, statLines) {
  const added = sortBy(notCountedIn(totals, statLines), ['start']);
  if (added.length === 0) return totals;
  const parts = [totals, ...added];
  return {
    ...totals,
    gameIds: [...totals.gameIds, ...added.map(({ gameId }) => gameId)],
    record: sumLines(parts.map(({ record }) => record)),
    players: sumBySpot(parts.map(({ players }) => players)),
    goalies: sumBySpot(parts.map(({ goalies }) => goalies)),
  };
}

export const linesInSeason = (statLines, key) =>
  statLines.filter(({ seasonKeys }) => seasonKeys.includes(key));

export const linesWithSpots = (statLines, ids) =>
  statLines.filter(({ spotIds }) => ids.some((id) => spotIds.includes(id)));

/** The last `count` games, oldest first. Of two lines for one game, the first given counts. */
export const latestLines = (statLines, count) =>
  sortBy(
    uniqBy(statLines, ({ gameId }) => gameId),
    ['start'],
  ).slice(-count);

/** Each team's totals of the season `key`, with games in progress, which may be a team's first. */
export function totalsByTeam(stored, liveLines, key) {
  const totals = keyBy(
    stored.filter((one) => one.key === key),
    ({ teamId }) => teamId,
  );
  const live = groupBy(linesInSeason(liveLines, key), ({ teamId }) => teamId);
  return Object.keys({ ...totals, ...live }).map((teamId) =>
    addStatLines(totals[teamId] ?? { ...NO_TOTALS, teamId }, live[teamId] ?? []),
  );
}

/** A team's all-time record. Every game is in exactly one hockey year. */
export const recordOfSeasons = (seasons) =>
  sumLines(
    Object.values(seasons)
      .filter(isHockeyYear)
      .map(({ record }) => record),
  );

/** A team's all-time totals with games in progress, the first of which may open a hockey year. */
export function addLiveToTeamTotals(teamTotals, statLines) {
  const opened = statLines.map(({ seasonKeys: [key], start }) => [
    key,
    { ...hockeyYear(key), lastStart: start, record: null },
  ]);
  return {
    ...addStatLines(teamTotals, statLines),
    seasons: { ...Object.fromEntries(opened), ...teamTotals.seasons },
  };
}
