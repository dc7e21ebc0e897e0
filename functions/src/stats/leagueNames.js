import { isEqual, mapValues, uniq } from 'es-toolkit';
import { readDoc, readQuery, reviseDoc } from '../core/index.js';

// A team's seasons carry the league's names, since a team that has left it can no longer look them up.

export async function readLeagueNames({ db }, { leagueId, seasonId }) {
  if (!seasonId) return {};
  const [league, season] = await Promise.all(
    [`leagues/${leagueId}`, `seasons/${seasonId}`].map((path) => readDoc(db.doc(path))),
  );
  return { name: season?.name ?? null, leagueName: league?.name ?? null };
}

const renameForTeam = (context, teamId, leagueId) =>
  reviseDoc(context.db.doc(`teamTotals/${teamId}`), async ({ seasons }) => {
    const names = {};
    for (const season of Object.values(seasons))
      if (season.leagueId === leagueId) names[season.key] = await readLeagueNames(context, season);
    const renamed = mapValues(seasons, (season, key) => ({ ...season, ...names[key] }));
    return !isEqual(renamed, seasons) && { seasons: renamed };
  });

export async function followLeagueNames(context, { leagueId }) {
  const totals = await readQuery(
    context.db.collection('seasonTotals').where('leagueId', '==', leagueId).select('teamId'),
  );
  const teamIds = uniq(totals.map(({ teamId }) => teamId));
  await Promise.all(teamIds.map((teamId) => renameForTeam(context, teamId, leagueId)));
}
