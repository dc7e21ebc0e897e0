import { dataOf, readDoc } from './documents.js';

/** Reads the documents in one round trip, for `recallDoc`. */
export async function readAhead(db, paths) {
  if (paths.length === 0) return new Map();
  const snapshots = await db.getAll(...paths.map((path) => db.doc(path)));
  return new Map(snapshots.map((snapshot) => [snapshot.ref.path, dataOf(snapshot)]));
}

/** A document as it was when the action began, if the action `reads` it. Any other is read now. */
export const recallDoc = async ({ db, documents }, path) =>
  documents?.has(path) ? documents.get(path) : readDoc(db.doc(path));
