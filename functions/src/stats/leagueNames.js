import { isEqual, mapValues, memoize, uniq } from 'es-toolkit';
import { readDoc, readQuery, reviseDoc } from '../core/index.js';

// A team's seasons carry the league's names, since a team that has left it can no longer look them up.

export async function readLeagueNames({ db }, { leagueId, seasonId }) {
  if (!seasonId) return {};
  const [league, season] = await Promise.all(
    [`leagues/${leagueId}`, `seasons/${seasonId}`].map((path) => readDoc(db.doc(path))),
  );
  return { name: season?.name ?? null, leagueName: league?.name ?? null };
}

/** With a `seasonId`, only that season was edited. */
export async function followLeagueNames(context, { leagueId, seasonId }) {
  const { db } = context;
  const [field, id] = seasonId ? ['seasonId', seasonId] : ['leagueId', leagueId];
  const namesOf = memoize((each) => readLeagueNames(context, { leagueId, seasonId: each }));

  const renameForTeam = (teamId) =>
    reviseDoc(db.doc(`teamTotals/${teamId}`), async ({ seasons }) => {
      const names = {};
      for (const season of Object.values(seasons))
        if (season[field] === id) names[season.key] = await namesOf(season.seasonId);
      const renamed = mapValues(seasons, (season, key) => ({ ...season, ...names[key] }));
      return !isEqual(renamed, seasons) && { seasons: renamed };
    });

  const totals = await readQuery(db.collection('seasonTotals').where(field, '==', id).select('teamId'));
  await Promise.all(uniq(totals.map(({ teamId }) => teamId)).map(renameForTeam));
}
