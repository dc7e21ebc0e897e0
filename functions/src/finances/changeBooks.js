import { EMPTY_KITTY, kittyWithCharge, kittyWithEntry, newCharge, newLedgerEntry } from '@rinkday/domain';
import { omit } from 'es-toolkit';
import { readByIds, requireFound, reviseDoc } from '../core/index.js';

function openBooks({ db, now }, teamId, opening, batch) {
  let kitty = opening;

  function write(collection, document, totals = kitty) {
    batch.set(db.doc(`${collection}/${document.id}`), omit(document, ['id']));
    kitty = { ...totals, revision: opening.revision + 1 };
    return document;
  }

  return {
    write,

    erase(collection, { id }) {
      batch.delete(db.doc(`${collection}/${id}`));
      kitty = { ...kitty, revision: opening.revision + 1 };
    },

    /** Refuses unless every id names a document of this team. */
    async require(collection, ids) {
      const found = await readByIds(db.collection(collection), ids);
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
  let result;
  await reviseDoc(context.db.doc(`kitties/${teamId}`), async (kitty, batch) => {
    const books = openBooks(context, teamId, kitty ?? EMPTY_KITTY, batch);
    result = await change(books);
    return books.changedKitty();
  });
  return result;
}
