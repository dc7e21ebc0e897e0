import {
  dayOf,
  isOpenCharge,
  paymentsOf,
  Refusal,
  spreadPayment,
  sumUnpaid,
  unpaidOn,
} from '@rinkday/domain';
import { hashedId } from '../core/index.js';
import { changeBooks, pathsIn } from './changeBooks.js';
import { refuseFutureDay, refuseStatus } from './moneyChecks.js';
import { tellDebtors } from './notifyOfMoney.js';

const entryIdOf = (paymentId) => (chargeId) => hashedId(paymentId, chargeId);

export const entriesOfPayment = ({ paymentId, chargeIds }) =>
  pathsIn('ledgerEntries', chargeIds.map(entryIdOf(paymentId)));

function pay(books, { charge, amountMinor }, { entryId, date, method, now }) {
  books.addEntry({
    id: entryId,
    type: 'income',
    category: 'charges',
    amountMinor,
    date,
    note: charge.title,
    chargeId: charge.id,
    spotId: charge.spotId,
    method,
  });
  return books.changeCharge(charge, {
    payments: [...paymentsOf(charge), { entryId, amountMinor, date, method }],
    reportedMethod: null,
    ...(amountMinor === unpaidOn(charge) && { status: 'paid', method, paidAt: now, closedAt: now, entryId }),
  });
}

/** `amountFor(open)` says how much is paid on those of the charges that are still open. */
async function record(context, { paymentId, chargeIds, method, date }, team, amountFor) {
  const { now } = context;
  const entryIdFor = entryIdOf(paymentId);
  const paid = await changeBooks(context, team.id, async (books) => {
    // A repeat that arrives after the payment was reversed must not pay it again.
    const earlier = await books.find('ledgerEntries', chargeIds.map(entryIdFor));
    if (earlier.length > 0) return [];
    const open = refuseStatus(await books.require('charges', chargeIds), 'void').filter(isOpenCharge);
    return spreadPayment(amountFor(open), open).map((share) =>
      pay(books, share, { entryId: entryIdFor(share.charge.id), date, method, now }),
    );
  });
  const amountOf = (charge) => charge.payments.at(-1).amountMinor;
  await tellDebtors(context, team, paid, { kind: 'paymentRecorded', key: paymentId, amountOf });
}

export const recordPayment = (context, input, team) =>
  record(context, { ...input, date: dayOf(context.now, team.timeZone) }, team, sumUnpaid);

export async function recordPartPayment(context, input, team) {
  refuseFutureDay(context, team, input.date);
  await record(context, input, team, (open) => {
    // Another treasurer may have just recorded the same money.
    if (sumUnpaid(open) !== input.owedMinor) throw new Refusal('finances:refusal.owedChanged');
    return input.amountMinor;
  });
}
