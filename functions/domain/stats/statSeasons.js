import { inZone } from '../common/index.js';

// From September, a winter season and the summer league after it each stay in one piece.
const FIRST_MONTH = 9;

/** "2026" is the key of "2026–27". */
export const hockeyYearName = (key) => `${key}–${String(Number(key) + 1).slice(2)}`;

/** The season that holds all of a team's games of one year, friendlies included. */
export const hockeyYear = (key) => ({
  key,
  name: hockeyYearName(key),
  leagueId: null,
  leagueName: null,
  seasonId: null,
  playoffs: false,
});

export function hockeyYearKey({ start, timeZone }) {
  const { year, month } = inZone(start, timeZone);
  return String(month < FIRST_MONTH ? year - 1 : year);
}

/** `stage` is 'regular' or 'playoffs'. They are counted apart, or those who go furthest would top every list. */
export const leagueSeasonKey = (seasonId, stage) => `${seasonId}:${stage}`;

/** The seasons that a game counts in: its hockey year, then its league's season if it has one. */
export function seasonsOfGame(game, { name = null, leagueName = null } = {}) {
  const { leagueId, seasonId } = game;
  const year = hockeyYear(hockeyYearKey(game));
  if (!seasonId) return [year];
  const playoffs = game.stageType === 'playoffs';
  const key = leagueSeasonKey(seasonId, playoffs ? 'playoffs' : 'regular');
  return [year, { key, name, leagueId, leagueName, seasonId, playoffs }];
}

export const isHockeyYear = (season) => season.seasonId === null;

/** A team's seasons, the latest first, and each hockey year before the league seasons in it. */
export const seasonsOf = (teamTotals) =>
  Object.values(teamTotals.seasons).sort(
    (a, b) => b.lastStart.localeCompare(a.lastStart) || isHockeyYear(b) - isHockeyYear(a),
  );
