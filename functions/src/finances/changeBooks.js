import { EMPTY_KITTY, kittyWithCharge, kittyWithEntry, newCharge, newLedgerEntry } from '@rinkday/domain';
import { omit } from 'es-toolkit';
import { recallDocs, requireFound, reviseDoc, takeSnapshot } from '../core/index.js';
import { teamAndRoster } from '../people/index.js';

export const pathsIn = (collection, ids) => ids.map((id) => `${collection}/${id}`);

/** For an action's `reads`: what it takes to change the books and to tell of it. */
export const teamAndBooks = ({ teamId, chargeIds = [] }) => [
  ...teamAndRoster({ teamId }),
  `kitties/${teamId}`,
  ...pathsIn('charges', chargeIds),
];

function openBooks({ db, now, snapshots }, teamId, opening, batch) {
  let kitty = opening;
  const find = (collection, ids) => recallDocs({ db, snapshots }, pathsIn(collection, ids));

  function write(collection, document, totals = kitty) {
    batch.set(db.doc(`${collection}/${document.id}`), omit(document, ['id']));
    kitty = { ...totals, revision: opening.revision + 1 };
    return document;
  }

  return {
    find,
    write,

    erase(collection, { id }) {
      batch.delete(db.doc(`${collection}/${id}`));
      kitty = { ...kitty, revision: opening.revision + 1 };
    },

    /** Refuses unless every id names a document of this team. */
    async require(collection, ids) {
      const found = await find(collection, ids);
      return ids.map((id) => requireFound(found.find((one) => one.id === id && one.teamId === teamId)));
    },

    addCharge(fields) {
      const number = kitty.lastChargeNumber + 1;
      const charge = newCharge({ ...fields, teamId, number, createdAt: now });
      return write('charges', charge, { ...kittyWithCharge(kitty, null, charge), lastChargeNumber: number });
    },

    changeCharge(before, changes) {
      const after = { ...before, ...changes };
      return write('charges', after, kittyWithCharge(kitty, before, after));
    },

    addEntry(fields) {
      const entry = newLedgerEntry({ ...fields, teamId, createdAt: now });
      return write('ledgerEntries', entry, kittyWithEntry(kitty, entry));
    },

    changedKitty: () => (kitty === opening ? null : kitty),
  };
}

/**
 * The one way to write a team's charges, suggestions and ledger. The kitty's totals follow in the same commit,
 * which holds only if nobody else has changed the books meanwhile. `change(books)` may run more than once.
 */
export async function changeBooks(context, teamId, change) {
  const ref = context.db.doc(`kitties/${teamId}`);
  const readEarlier = takeSnapshot(context, ref);
  // Nothing in the books may be older than the kitty, so what was read ahead serves only the first attempt.
  let snapshots = readEarlier && context.snapshots;
  let result;

  async function revise(kitty, batch) {
    const books = openBooks({ ...context, snapshots }, teamId, kitty ?? EMPTY_KITTY, batch);
    snapshots = undefined;
    result = await change(books);
    return books.changedKitty();
  }

  await reviseDoc(ref, revise, readEarlier);
  return result;
}
