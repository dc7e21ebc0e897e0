import { chunk, uniq } from 'es-toolkit';
import { GrpcStatus } from 'firebase-admin/firestore';

const IN_QUERY_LIMIT = 30;
const ITEMS_PER_BATCH = 200;

export const dataOf = (snapshot) => (snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null);

/** A document with its id, or null. */
export const readDoc = async (ref, transaction) =>
  dataOf(await (transaction ? transaction.get(ref) : ref.get()));

export async function readQuery(query, transaction) {
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return docs.map(dataOf);
}

/** Those of the collection's documents that exist, in one round trip. */
export async function readByIds(collection, ids, transaction) {
  if (ids.length === 0) return [];
  const refs = uniq(ids).map((id) => collection.doc(id));
  const snapshots = await (transaction ?? collection.firestore).getAll(...refs);
  return snapshots.map(dataOf).filter(Boolean);
}

/** `where(field, 'in', values)` for any number of values. */
export async function readWhereIn(query, field, values) {
  const parts = chunk(uniq(values), IN_QUERY_LIMIT).map((part) => readQuery(query.where(field, 'in', part)));
  return (await Promise.all(parts)).flat();
}

/** Calls `write(batch, item)` for any number of items. Not atomic as a whole. */
export async function writeAll(db, items, write) {
  for (const part of chunk(items, ITEMS_PER_BATCH)) {
    const batch = db.batch();
    part.forEach((item) => write(batch, item));
    await batch.commit();
  }
}

export async function deleteAll(query) {
  const { docs } = await query.select().get();
  await writeAll(query.firestore, docs, (batch, { ref }) => batch.delete(ref));
}

/** Settles a `create`: true when it made the document, false when one was there already. */
export const wasCreated = (creating) =>
  creating.then(
    () => true,
    (error) => (error.code === GrpcStatus.ALREADY_EXISTS ? false : Promise.reject(error)),
  );
