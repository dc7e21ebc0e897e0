import { FORMAT_VERSION } from '@rinkday/domain';
import { limitRate, readByIds, readQuery } from '../../core/index.js';
import { t } from './texts.js';

// It reads a person's whole history.
const DOWNLOADS = { limit: 10, minutes: 60 };

async function dataOfPerson({ db, announce }, user) {
  const spots = await readQuery(db.collection('memberships').where('userId', '==', user.id));
  const teams = await readByIds(
    db.collection('teams'),
    spots.map(({ teamId }) => teamId),
  );
  return {
    profile: user,
    rosterSpots: spots.map((spot) => ({
      ...spot,
      teamName: teams.find(({ id }) => id === spot.teamId).name,
    })),
    ...(await announce('personExported', { user, spots })),
  };
}

/** All that is held on the caller and their dependents, as one JSON file. */
export async function exportMyData(context) {
  const { db, uid, access, now } = context;
  await limitRate(context, ['exportMyData', uid], DOWNLOADS);
  const people = await readByIds(db.collection('users'), [uid, ...access.dependentIds]);
  const [own, ...dependents] = await Promise.all(people.map((user) => dataOfPerson(context, user)));
  return {
    name: `${t('file.myData', { day: now.slice(0, 10) })}.json`,
    mimeType: 'application/json',
    content: JSON.stringify({ format: FORMAT_VERSION, exportedAt: now, ...own, dependents }, null, 2),
  };
}
