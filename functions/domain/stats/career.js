import { isMinor } from '../people/index.js';
import { linesWithSpots, notCountedIn, sumLines } from './totals.js';

// `careers/{spotId}` has a roster spot's `years`: for each hockey year, `{ players, goalies }` holds its two lines.

export const NO_CAREER = { gameIds: [], years: {} };

/** Whose a spot's career is, and whether all may read it. Only an adult team's unclaimed spots are known adults. */
export const careerHolderOf = (spot, user, team, now) => ({
  teamId: team.id,
  userId: spot.userId,
  isPublic: user ? !isMinor(user, now) : team.adult,
});

/** A spot's two lines in a stat line or in totals. */
export const linesOfSpot = ({ players, goalies }, spotId) => ({
  players: players[spotId] ?? null,
  goalies: goalies[spotId] ?? null,
});

export const sumYears = (years) => ({
  players: sumLines(years.map((year) => year?.players)),
  goalies: sumLines(years.map((year) => year?.goalies)),
});

/** The years of these careers with games in progress added, the latest first. */
export function careerYears(careers, liveLines) {
  const rows = careers.flatMap((stored) => {
    const career = { ...NO_CAREER, ...stored };
    const years = { ...career.years };
    for (const line of linesWithSpots(notCountedIn(career, liveLines), [career.id])) {
      const [key] = line.seasonKeys;
      years[key] = sumYears([years[key], linesOfSpot(line, career.id)]);
    }
    return Object.entries(years).map(([key, lines]) => ({ ...lines, key, teamId: career.teamId }));
  });
  return rows.sort((a, b) => b.key.localeCompare(a.key) || b.players.games - a.players.games);
}

/** The boards on which a spot's summed lines have something to show, the one they mostly play first. */
export function boardsOfCareer({ players, goalies }) {
  if (!goalies) return ['players'];
  if (players.assists + players.pim + players.shots === 0) return ['goalies'];
  // A backup dresses for many games and takes no shot in any.
  const mostlySkates = players.shots > 0 && players.games > 2 * goalies.games;
  return mostlySkates ? ['players', 'goalies'] : ['goalies', 'players'];
}
