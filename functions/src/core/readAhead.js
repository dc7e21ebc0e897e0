import { compact, uniq } from 'es-toolkit';
import { dataOf } from './documents.js';

// An action's `reads` arrive with the caller's access, all as of one moment, and wait in `context.snapshots`.

/** The context's snapshots, and those of `paths` too, in one round trip at most. */
export async function readAhead({ db, snapshots = new Map() }, paths) {
  const missing = uniq(paths).filter((path) => !snapshots.has(path));
  if (missing.length === 0) return snapshots;
  const fetched = await db.getAll(...missing.map((path) => db.doc(path)));
  return new Map([...snapshots, ...fetched.map((snapshot, index) => [missing[index], snapshot])]);
}

/** Those of the documents that exist: as they were read ahead, or else as they are now. */
export async function recallDocs(context, paths) {
  const snapshots = await readAhead(context, paths);
  return compact(uniq(paths).map((path) => dataOf(snapshots.get(path))));
}

export const recallDoc = async (context, path) => (await recallDocs(context, [path]))[0] ?? null;

/** What was read ahead of a document that is about to change, and so cannot be recalled again. */
export function takeSnapshot({ snapshots }, { path }) {
  const snapshot = snapshots?.get(path);
  snapshots?.delete(path);
  return snapshot;
}
