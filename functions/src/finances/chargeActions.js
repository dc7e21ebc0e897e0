import { awaitsPayment, chargeSchema, dayOf, idField, paymentsOf, sharesOfBill } from '@rinkday/domain';
import { partition, range } from 'es-toolkit';
import { z } from 'zod';
import { hashedId, readQuery, recallDoc, requireFound } from '../core/index.js';
import { readRoster } from '../people/index.js';
import { changeBooks, pathsIn } from './changeBooks.js';
import { refuseStatus } from './moneyChecks.js';
import { tellDebtors, tellOfCharges } from './notifyOfMoney.js';
import { treasurerAction } from './treasurerAction.js';

const chargeIdsOf = (team, bill) => range(bill.size).map((index) => hashedId(team.id, bill.id, index));

async function charge(context, input, team) {
  const { billId, spotIds, title, currency, dueDate, priceItemId } = input;
  const roster = await readRoster(context, team.id);
  spotIds.forEach((spotId) => requireFound(roster.some((spot) => spot.id === spotId)));

  // The item may have left the price list while the form was open.
  const item = priceItemId && (await recallDoc(context, `priceItems/${priceItemId}`));
  const terms = { title, currency, dueDate, priceItemId: item?.teamId === team.id ? priceItemId : null };

  const bill = { id: billId, size: spotIds.length };
  const ids = chargeIdsOf(team, bill);
  const charges = await changeBooks(context, team.id, async (books) => {
    const earlier = await books.find('charges', ids);
    if (earlier.length > 0) return earlier;
    return sharesOfBill(input).map((amountMinor, index) =>
      books.addCharge({ ...terms, bill, id: ids[index], spotId: spotIds[index], amountMinor }),
    );
  });
  await tellOfCharges(context, team, charges);
  return { chargeIds: charges.map(({ id }) => id) };
}

/** With `wholeBill`, the charges made along with it go too. Those with money paid or reported are `kept`. */
async function voidCharge(context, { chargeId, wholeBill }, team) {
  const { voided, kept } = await changeBooks(context, team.id, async (books) => {
    const [chosen] = refuseStatus(await books.require('charges', [chargeId]), 'paid');
    const all =
      wholeBill && chosen.bill ? await books.require('charges', chargeIdsOf(team, chosen.bill)) : [chosen];
    const [toVoid, toKeep] = partition(
      all.filter(({ status }) => status !== 'void'),
      (one) => one.id === chargeId || (awaitsPayment(one) && paymentsOf(one).length === 0),
    );
    const changes = { status: 'void', closedAt: context.now, reportedMethod: null };
    return { voided: toVoid.map((one) => books.changeCharge(one, changes)), kept: toKeep.length };
  });
  await tellDebtors(context, team, voided, { kind: 'chargeVoided' });
  return { kept };
}

/** Each member hears it at most once a day, and not for what they have said is paid. */
async function remind(context, _input, team) {
  const charges = context.db.collection('charges');
  const open = await readQuery(charges.where('teamId', '==', team.id).where('status', '==', 'open'));
  const news = { kind: 'chargeReminder', key: dayOf(context.now, team.timeZone), byMail: true };
  return { count: await tellDebtors(context, team, open.filter(awaitsPayment), news) };
}

export const chargeActions = {
  charge: treasurerAction(chargeSchema, charge, ({ teamId, billId, spotIds, priceItemId }) => [
    ...pathsIn('charges', chargeIdsOf({ id: teamId }, { id: billId, size: spotIds.length })),
    `paymentDetails/${teamId}`,
    priceItemId && `priceItems/${priceItemId}`,
  ]),
  voidCharge: treasurerAction(
    z.object({ teamId: idField, chargeId: idField, wholeBill: z.boolean().default(false) }),
    voidCharge,
  ),
  remind: treasurerAction(z.object({ teamId: idField }), remind),
};
