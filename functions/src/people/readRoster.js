import { readDoc } from '../core/index.js';

/** Every spot that the team has had, as its members see them, in one read. */
export async function readRoster({ db }, teamId, transaction) {
  const roster = await readDoc(db.doc(`rosters/${teamId}`), transaction);
  return Object.entries(roster?.spots ?? {}).map(([id, card]) => ({ ...card, id, teamId }));
}
