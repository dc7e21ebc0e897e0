import { readByIds, readQuery } from '../core/index.js';

/** The ice held by the league's other seasons that run at the same time, such as a second division. */
export async function readOtherIce({ db }, season) {
  const running = await readQuery(
    db.collection('seasons').where('leagueId', '==', season.leagueId).where('state', '==', 'active').select(),
  );
  const otherIds = running.map(({ id }) => id).filter((id) => id !== season.id);
  const schedules = await readByIds(db.collection('schedules'), otherIds);
  return schedules
    .flatMap(({ fixtures }) => fixtures)
    .filter(({ cancelled, timeTbd }) => !cancelled && !timeTbd)
    .map(({ id, series, ...ice }) => ice);
}
