import { isActive, spotIsGranted } from '@rinkday/domain';
import { readDoc } from '../core/index.js';

/** Every spot that the team has had, as its members see them, in one read. */
export async function readRoster({ db }, teamId, transaction) {
  const roster = await readDoc(db.doc(`rosters/${teamId}`), transaction);
  return Object.entries(roster?.spots ?? {}).map(([id, card]) => ({ ...card, id, teamId }));
}

/** The ids of the people whose roles on the team grant the permission. */
export async function readGrantedIds(context, teamId, permission) {
  const roster = await readRoster(context, teamId);
  return roster
    .filter((spot) => spot.userId && isActive(spot) && spotIsGranted(spot, permission))
    .map((spot) => spot.userId);
}
