import { and, collection, doc, limit, or, orderBy, query, where } from 'firebase/firestore';

export const teamTotalsDoc = (db, teamId) => doc(db, 'teamTotals', teamId);

// A query, because the rules deny a get until the season's first result is in.
export const teamSeasonTotals = (db, teamId, key) =>
  query(collection(db, 'seasonTotals'), where('teamId', '==', teamId), where('key', '==', key));

export const leagueSeasonTotals = (db, leagueId, seasonId) =>
  query(collection(db, 'seasonTotals'), where('leagueId', '==', leagueId), where('seasonId', '==', seasonId));

export const careerDoc = (db, spotId) => doc(db, 'careers', spotId);

export function careersOf(db, userId, onlyPublic) {
  const all = query(collection(db, 'careers'), where('userId', '==', userId));
  return onlyPublic ? query(all, where('isPublic', '==', true)) : all;
}

/** A spot's latest games: all of them, or those in `leagueIds`. */
export function recentLines(db, spot, leagueIds, count) {
  const all = query(
    collection(db, 'statLines'),
    where('teamId', '==', spot.teamId),
    where('spotIds', 'array-contains', spot.id),
    orderBy('start', 'desc'),
    limit(count),
  );
  return leagueIds ? query(all, where('leagueId', 'in', leagueIds)) : all;
}

/** A team's or a league's games that are live, or over but not in the totals yet. */
export const uncountedGames = (db, { teamId, leagueId }) =>
  query(
    collection(db, 'games'),
    and(
      teamId ? where('teamIds', 'array-contains', teamId) : where('leagueId', '==', leagueId),
      or(where('state', '==', 'live'), and(where('state', '==', 'final'), where('counted', '==', false))),
    ),
  );
