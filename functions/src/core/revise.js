import { delay, omit } from 'es-toolkit';
import { GrpcStatus } from 'firebase-admin/firestore';
import { dataOf } from './documents.js';

const LOST_RACE = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS, GrpcStatus.ABORTED];
const ATTEMPTS = 40;

/**
 * Changes a document that many write at once. A transaction would queue them on its lock; this reads,
 * decides and commits only if the document is unchanged, and otherwise decides again.
 *
 * `decide(current, batch)` returns the top-level fields to replace, or nothing to leave all as it is.
 * Writes that it adds to `batch` commit with them. Resolves to `{ before, after }`.
 * With `readEarlier`, a snapshot, the first attempt needs no read.
 */
export async function reviseDoc(ref, decide, readEarlier) {
  for (let attempt = 1; ; attempt += 1) {
    const snapshot = (attempt === 1 && readEarlier) || (await ref.get());
    const before = dataOf(snapshot);
    const batch = ref.firestore.batch();
    const changes = await decide(before, batch);
    if (!changes) return { before, after: before };

    if (before) batch.update(ref, omit(changes, ['id']), { lastUpdateTime: snapshot.updateTime });
    else batch.create(ref, omit(changes, ['id']));
    try {
      await batch.commit();
      return { before, after: { ...before, ...changes, id: ref.id } };
    } catch (error) {
      if (!LOST_RACE.includes(error.code) || attempt === ATTEMPTS) throw error;
      await delay(Math.random() * Math.min(25 * attempt, 300));
    }
  }
}
