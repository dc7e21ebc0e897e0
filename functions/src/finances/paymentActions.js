import {
  awaitsPayment,
  chargeRefsSchema,
  financeManagers,
  partPaymentSchema,
  paymentDetailsSchema,
  paymentReportSchema,
  paymentSchema,
} from '@rinkday/domain';
import { isEqual, omit } from 'es-toolkit';
import { recallDoc, reviseDoc } from '../core/index.js';
import { changeBooks, teamAndBooks } from './changeBooks.js';
import { refuseStatus, requireOwnCharges } from './moneyChecks.js';
import { tellDebtors, tellTreasurers } from './notifyOfMoney.js';
import { entriesOfPayment, recordPartPayment, recordPayment } from './recordPayments.js';
import { treasurerAction } from './treasurerAction.js';

async function reportPayment(context, input) {
  const reported = await changeBooks(context, input.teamId, async (books) =>
    refuseStatus(await requireOwnCharges(context, books, input), 'void')
      .filter(awaitsPayment)
      .map((charge) => books.changeCharge(charge, { reportedMethod: input.method })),
  );
  if (reported.length === 0) return;
  await tellTreasurers(context, await recallDoc(context, `teams/${input.teamId}`), 'paymentReported');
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
  reportPayment: { schema: paymentReportSchema, reads: teamAndBooks, run: reportPayment },
  withdrawReport: { schema: chargeRefsSchema, reads: teamAndBooks, run: withdrawReport },
  declineReport: treasurerAction(chargeRefsSchema, declineReport),
  recordPayment: treasurerAction(paymentSchema, recordPayment, entriesOfPayment),
  recordPartPayment: treasurerAction(partPaymentSchema, recordPartPayment, entriesOfPayment),
  savePaymentDetails: treasurerAction(paymentDetailsSchema, savePaymentDetails),
};
