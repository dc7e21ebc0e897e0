import { readQuery } from '../core/index.js';

const MOST_DIVISIONS = 16;

/** The league's latest published seasons but this one, oldest first. */
async function readOtherSeasons(db, season) {
  const recent = await readQuery(
    db
      .collection('seasons')
      .where('leagueId', '==', season.leagueId)
      .where('state', 'in', ['active', 'finished'])
      .orderBy('firstDay', 'desc')
      .orderBy('createdAt', 'desc')
      .limit(MOST_DIVISIONS),
  );
  return recent.filter(({ id }) => id !== season.id).reverse();
}

/** What `currentSeasonOf` reads. The last of `seasons` is current, and those that run beside it keep their teams. */
function pointersTo(seasons) {
  const current = seasons.at(-1);
  const entries = seasons
    .filter(({ state, lastDay }) => state === 'active' || lastDay >= current.firstDay)
    .flatMap(({ id, teamIds }) => teamIds.map((teamId) => [teamId, id]));
  return { currentSeasonId: current?.id ?? null, seasonIdByTeam: Object.fromEntries(entries) };
}

/** Adds to `batch` which seasons the league opens on, now that this one is published, or a draft again. */
export async function updateCurrentSeason({ db }, batch, season, { isPublished }) {
  const others = await readOtherSeasons(db, season);
  batch.update(db.doc(`leagues/${season.leagueId}`), pointersTo(isPublished ? [...others, season] : others));
}
