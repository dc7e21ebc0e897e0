import { readQuery } from '../core/index.js';

const RECENT_SEASONS = 10;

/** What `currentSeasonOf` reads. Of two seasons with the same team, the later in the list counts. */
const pointersTo = (seasons) => ({
  currentSeasonId: seasons.at(-1)?.id ?? null,
  seasonIdByTeam: Object.fromEntries(
    seasons.flatMap(({ id, teamIds }) => teamIds.map((teamId) => [teamId, id])),
  ),
});

/** Adds to `batch` that the league opens on this season. */
export function makeCurrent({ db }, batch, season) {
  batch.set(db.doc(`leagues/${season.leagueId}`), pointersTo([season]), { merge: true });
}

/** Adds to `batch` that the league opens on its other seasons, since this one is a draft again. */
export async function dropFromCurrent({ db }, batch, season) {
  const recent = await readQuery(
    db
      .collection('seasons')
      .where('leagueId', '==', season.leagueId)
      .where('state', 'in', ['active', 'finished'])
      .orderBy('firstDay', 'desc')
      .orderBy('createdAt', 'desc')
      .limit(RECENT_SEASONS),
  );
  const others = recent.filter(({ id }) => id !== season.id).reverse();
  batch.update(db.doc(`leagues/${season.leagueId}`), pointersTo(others));
}
