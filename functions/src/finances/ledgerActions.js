import { dayOf, idField, ledgerEntrySchema, Refusal, reversalFor, UNPAID } from '@rinkday/domain';
import { z } from 'zod';
import { hashedId, readDoc } from '../core/index.js';
import { changeBooks } from './changeBooks.js';
import { tellDebtors } from './notifyOfMoney.js';
import { treasurerAction } from './treasurerAction.js';

async function addEntry(context, { entryId, currency, ...fields }, team) {
  if (fields.date > dayOf(context.now, team.timeZone)) {
    throw new Refusal('finances:problem.futureDate', { field: 'date' });
  }
  const id = hashedId('entry', team.id, entryId);
  await changeBooks(context, team.id, async (books) => {
    if (!(await readDoc(context.db.doc(`ledgerEntries/${id}`)))) books.addEntry({ ...fields, id });
  });
  return { entryId: id };
}

/** Adds the entry's opposite. A payment's charge is open again. */
async function reverseEntry(context, { entryId }, team) {
  const reopened = await changeBooks(context, team.id, async (books) => {
    const [entry] = await books.require('ledgerEntries', [entryId]);
    if (entry.reversalOf) throw new Refusal('finances:refusal.reversal');
    if (entry.reversed) return [];
    books.addEntry({ ...reversalFor(entry), id: hashedId('reversal', team.id, entryId) });
    books.write('ledgerEntries', { ...entry, reversed: true });
    const charges = await books.require('charges', entry.chargeId ? [entry.chargeId] : []);
    return charges.map((charge) => books.changeCharge(charge, UNPAID));
  });
  await tellDebtors(context, team, reopened, { kind: 'paymentReversed', key: entryId });
}

export const ledgerActions = {
  addEntry: treasurerAction(ledgerEntrySchema, addEntry),
  reverseEntry: treasurerAction(z.object({ teamId: idField, entryId: idField }), reverseEntry),
};
