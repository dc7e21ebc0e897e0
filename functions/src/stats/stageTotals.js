import { addStatLines, isHockeyYear, linesInSeason, linesOfSpot, NO_TOTALS } from '@rinkday/domain';
import { compact, keyBy, pickBy } from 'es-toolkit';
import { readByIds, readQuery } from '../core/index.js';

/**
 * Adds the team's `seasons` up again from their stat lines, with `line` in place of the game's stored one.
 * Resolves to a `{ season, totals }` for each. A season that has no game left has no record.
 */
export async function stageSeasons({ db }, batch, { teamId, gameId, line, seasons }) {
  if (seasons.length === 0) return [];
  const keys = seasons.map(({ key }) => key);
  const stored = await readQuery(
    db.collection('statLines').where('teamId', '==', teamId).where('seasonKeys', 'array-contains-any', keys),
  );
  const lines = compact([...stored.filter((other) => other.gameId !== gameId), line]);

  return seasons.map((described) => {
    const own = linesInSeason(lines, described.key);
    const totals = addStatLines(NO_TOTALS, own);
    const lastStart = own.find((other) => other.gameId === totals.gameIds.at(-1))?.start;
    const season = { ...described, lastStart, record: totals.record };
    const ref = db.doc(`seasonTotals/${teamId}:${season.key}`);
    if (own.length > 0) batch.set(ref, { ...season, ...totals, teamId });
    else batch.delete(ref);
    return { season, totals };
  });
}

/** Copies the spots' lines of the `recounted` hockey years into their careers. Resolves to their years, by spot. */
export async function stageCareers({ db }, batch, { spotIds, recounted, gameIds }) {
  const stored = keyBy(await readByIds(db.collection('careers'), spotIds), ({ id }) => id);
  const recountedYears = recounted.filter(({ season }) => isHockeyYear(season));

  function stageCareer(spotId) {
    const fresh = recountedYears.map(({ season, totals }) => [season.key, linesOfSpot(totals, spotId)]);
    const years = pickBy(
      { ...stored[spotId]?.years, ...Object.fromEntries(fresh) },
      ({ players }) => players,
    );
    // The rest of the document says whose it is, and belongs to changePeople.
    batch.set(db.doc(`careers/${spotId}`), { years, gameIds }, { mergeFields: ['years', 'gameIds'] });
    return [spotId, years];
  }
  return Object.fromEntries(spotIds.map(stageCareer));
}
