import {
  idField,
  isOpenCharge,
  ledgerEntrySchema,
  paymentsOf,
  Refusal,
  reversalFor,
  UNPAID,
} from '@rinkday/domain';
import { z } from 'zod';
import { hashedId } from '../core/index.js';
import { changeBooks } from './changeBooks.js';
import { refuseFutureDay } from './moneyChecks.js';
import { tellDebtors } from './notifyOfMoney.js';
import { treasurerAction } from './treasurerAction.js';

const storedId = ({ teamId, entryId }) => hashedId('entry', teamId, entryId);

async function addEntry(context, { entryId, currency, ...fields }, team) {
  refuseFutureDay(context, team, fields.date);
  const id = storedId({ teamId: team.id, entryId });
  await changeBooks(context, team.id, async (books) => {
    if ((await books.find('ledgerEntries', [id])).length === 0) books.addEntry({ ...fields, id });
  });
  return { entryId: id };
}

const withoutPayment = (charge, entryId) => ({
  ...(charge.status !== 'void' && UNPAID),
  payments: paymentsOf(charge).filter((payment) => payment.entryId !== entryId),
});

/** Adds the entry's opposite. A payment's charge is open again, unless its rest was voided. */
async function reverseEntry(context, { entryId }, team) {
  const reopened = await changeBooks(context, team.id, async (books) => {
    const [entry] = await books.require('ledgerEntries', [entryId]);
    if (entry.reversalOf) throw new Refusal('finances:refusal.reversal');
    if (entry.reversed) return [];
    books.addEntry({ ...reversalFor(entry), id: hashedId('reversal', team.id, entryId) });
    books.write('ledgerEntries', { ...entry, reversed: true });
    const charges = await books.require('charges', entry.chargeId ? [entry.chargeId] : []);
    return charges
      .map((charge) => books.changeCharge(charge, withoutPayment(charge, entryId)))
      .filter(isOpenCharge);
  });
  await tellDebtors(context, team, reopened, { kind: 'paymentReversed', key: entryId });
}

export const ledgerActions = {
  addEntry: treasurerAction(ledgerEntrySchema, addEntry, (input) => [`ledgerEntries/${storedId(input)}`]),
  reverseEntry: treasurerAction(z.object({ teamId: idField, entryId: idField }), reverseEntry),
};
