import { byJersey, isActive, isGranted } from '@rinkday/domain';
import { compact, keyBy, mapKeys, pick, upperFirst } from 'es-toolkit';
import { readByIds } from '../../core/index.js';
import { readRoster } from '../../people/index.js';
import { loadRoster } from '../roster/index.js';
import { t } from './texts.js';

const GUARDIANS = ['guardian', 'secondGuardian'];
const IMPORTED = ['birthDate', ...GUARDIANS.flatMap((who) => [`${who}Name`, `${who}Email`, `${who}Phone`])];

const guardianCells = (guardians = []) =>
  Object.assign(
    {},
    ...guardians.map((guardian, index) => mapKeys(guardian, (_, key) => GUARDIANS[index] + upperFirst(key))),
  );

/** The roster as the caller sees it: hidden names as initials, and only shared contacts. */
export async function rosterTable(context, team) {
  const { db, uid, access } = context;
  const seesImported = isGranted(access, team.id, 'importData');
  const roster = await (seesImported ? loadRoster(context, { team }) : readRoster(context, team.id));
  const spots = roster.filter(isActive).sort(byJersey);
  const contacts = await readByIds(db.collection('contacts'), compact(spots.map(({ userId }) => userId)));
  const shared = keyBy(
    contacts.filter(
      ({ id, visibility }) => visibility !== 'nobody' || id === uid || access.dependentIds.includes(id),
    ),
    ({ id }) => id,
  );

  const rows = spots.map((spot) => ({
    ...spot,
    ...guardianCells(spot.guardians),
    ...pick(shared[spot.userId] ?? {}, ['email', 'phone']),
    position: t(`position.${spot.plays ? spot.position : 'staff'}`),
    roles: spot.roles.map((role) => t(`role.${role}`)).join(', '),
  }));
  const imported = IMPORTED.filter((column) => rows.some((row) => row[column]));
  return { columns: ['name', 'jersey', 'position', 'roles', 'email', 'phone', ...imported, 'id'], rows };
}
