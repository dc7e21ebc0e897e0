import { omit } from 'es-toolkit';
import { dataOf, readDoc, readQuery } from '../core/index.js';

/**
 * A transaction whose writes wait until the end, and whose reads see them already.
 * Firestore wants all reads first, but what follows from a change is known only after it.
 */
export function createDraft(db, transaction) {
  const stored = new Map();
  const changes = new Map();
  const otherWrites = [];

  function getStored(path) {
    if (!stored.has(path)) stored.set(path, readDoc(db.doc(path), transaction));
    return stored.get(path);
  }

  const changesIn = (collection) =>
    [...changes.values()].filter((change) => change.collection === collection);

  return {
    transaction,

    /** Fetches in one round trip what `get` will be asked for. */
    async load(paths) {
      const snapshots = await transaction.getAll(...paths.map((path) => db.doc(path)));
      snapshots.forEach((snapshot) => stored.set(snapshot.ref.path, dataOf(snapshot)));
    },

    async get(collection, id) {
      const path = `${collection}/${id}`;
      return changes.has(path) ? changes.get(path).after : getStored(path);
    },

    /** `operator` is '==' or 'array-contains'. */
    async find(collection, field, operator, value) {
      const found = await readQuery(db.collection(collection).where(field, operator, value), transaction);
      found.forEach((document) => stored.set(`${collection}/${document.id}`, document));
      const drafted = changesIn(collection).map(({ after }) => after);
      return [
        ...found.filter(({ id }) => !changes.has(`${collection}/${id}`)),
        ...drafted.filter((document) => document && [document[field]].flat().includes(value)),
      ];
    },

    /** Replaces the whole document, which carries its `id`. */
    set(collection, document) {
      changes.set(`${collection}/${document.id}`, { collection, id: document.id, after: document });
    },

    delete(collection, id) {
      changes.set(`${collection}/${id}`, { collection, id, after: null });
    },

    /** Queues `write(transaction)` for anything that `set` and `delete` cannot say. */
    also: (write) => otherWrites.push(write),

    /** What the draft does to a collection, as `{ id, before, after }`. */
    changesTo: (collection) =>
      Promise.all(
        changesIn(collection).map(async ({ id, after }) => ({
          id,
          before: await getStored(`${collection}/${id}`),
          after,
        })),
      ),

    flush() {
      for (const [path, { after }] of changes) {
        if (after) transaction.set(db.doc(path), omit(after, ['id']));
        else transaction.delete(db.doc(path));
      }
      otherWrites.forEach((write) => write(transaction));
    },
  };
}
