import { isActive, spotIsGranted } from '@rinkday/domain';
import { readDoc, recallDoc } from '../core/index.js';

/** For an action's `reads`: what it takes to check a team's spots and to tell its members. */
export const teamAndRoster = ({ teamId }) => [`teams/${teamId}`, `rosters/${teamId}`];

/** Every spot that the team has had, as its members see them, in one read. */
export async function readRoster(context, teamId, transaction) {
  const path = `rosters/${teamId}`;
  const roster = await (transaction ? readDoc(context.db.doc(path), transaction) : recallDoc(context, path));
  return Object.entries(roster?.spots ?? {}).map(([id, card]) => ({ ...card, id, teamId }));
}

/** The ids of the people whose roles on the team grant the permission. */
export async function readGrantedIds(context, teamId, permission) {
  const roster = await readRoster(context, teamId);
  return roster
    .filter((spot) => spot.userId && isActive(spot) && spotIsGranted(spot, permission))
    .map((spot) => spot.userId);
}
