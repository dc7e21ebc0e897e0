import {
  awaitsPayment,
  chargeRefsSchema,
  dayOf,
  financeManagers,
  paymentDetailsSchema,
  paymentReportSchema,
  paymentSchema,
} from '@rinkday/domain';
import { isEqual, omit } from 'es-toolkit';
import { hashedId, readByIds, readDoc, reviseDoc } from '../core/index.js';
import { changeBooks } from './changeBooks.js';
import { refuseStatus, requireOwnCharges } from './chargeChecks.js';
import { tellDebtors, tellTreasurers } from './notifyOfMoney.js';
import { treasurerAction } from './treasurerAction.js';

async function recordPayment(context, { paymentId, chargeIds, method }, team) {
  const { db, now } = context;
  const entryIdFor = (chargeId) => hashedId(paymentId, chargeId);

  function settle(books, charge) {
    const entry = books.addEntry({
      id: entryIdFor(charge.id),
      type: 'income',
      category: 'charges',
      amountMinor: charge.amountMinor,
      date: dayOf(now, team.timeZone),
      note: charge.title,
      chargeId: charge.id,
      spotId: charge.spotId,
      method,
    });
    const payment = { method, paidAt: now, closedAt: now, entryId: entry.id };
    return books.changeCharge(charge, { ...payment, status: 'paid', reportedMethod: null });
  }

  const paid = await changeBooks(context, team.id, async (books) => {
    const [earlier, charges] = await Promise.all([
      readByIds(db.collection('ledgerEntries'), chargeIds.map(entryIdFor)),
      books.require('charges', chargeIds),
    ]);
    // A repeat that arrives after the payment was reversed must not pay it again.
    if (earlier.length > 0) return [];
    return refuseStatus(charges, 'void')
      .filter((charge) => charge.status === 'open')
      .map((charge) => settle(books, charge));
  });
  await tellDebtors(context, team, paid, { kind: 'paymentRecorded', key: paymentId });
}

async function reportPayment(context, input) {
  const reported = await changeBooks(context, input.teamId, async (books) =>
    refuseStatus(await requireOwnCharges(context, books, input), 'void')
      .filter(awaitsPayment)
      .map((charge) => books.changeCharge(charge, { reportedMethod: input.method })),
  );
  if (reported.length === 0) return;
  await tellTreasurers(context, await readDoc(context.db.doc(`teams/${input.teamId}`)), 'paymentReported');
}

const clearReports = (books, charges) =>
  charges
    .filter((charge) => charge.reportedMethod)
    .map((charge) => books.changeCharge(charge, { reportedMethod: null }));

async function withdrawReport(context, input) {
  await changeBooks(context, input.teamId, async (books) =>
    clearReports(books, await requireOwnCharges(context, books, input)),
  );
}

async function declineReport(context, { chargeIds }, team) {
  const reopened = await changeBooks(context, team.id, async (books) =>
    clearReports(books, await books.require('charges', chargeIds)),
  );
  await tellDebtors(context, team, reopened, { kind: 'paymentNotFound', renew: true });
}

async function savePaymentDetails(context, input, team) {
  const ref = context.db.doc(`paymentDetails/${team.id}`);
  const { before, after } = await reviseDoc(ref, () => omit(input, ['teamId', 'currency']));
  // Where the team's money goes should never change unnoticed.
  if (!isEqual(before, after)) {
    await tellTreasurers(context, team, 'paymentDetailsChanged', {
      audience: financeManagers,
      link: `/teams/${team.id}/payment-details`,
    });
  }
}

export const paymentActions = {
  reportPayment: { schema: paymentReportSchema, run: reportPayment },
  withdrawReport: { schema: chargeRefsSchema, run: withdrawReport },
  declineReport: treasurerAction(chargeRefsSchema, declineReport),
  recordPayment: treasurerAction(paymentSchema, recordPayment),
  savePaymentDetails: treasurerAction(paymentDetailsSchema, savePaymentDetails),
};
