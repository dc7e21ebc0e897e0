import {
  awaitsPayment,
  chargeSchema,
  dayOf,
  hasWayToPay,
  idField,
  sharesOfBill,
  usualDueDate,
} from '@rinkday/domain';
import { z } from 'zod';
import { hashedId, readByIds, readQuery, recallDoc, requireFound } from '../core/index.js';
import { readRoster } from '../people/index.js';
import { changeBooks } from './changeBooks.js';
import { refuseStatus } from './chargeChecks.js';
import { tellDebtors, tellTreasurers } from './notifyOfMoney.js';
import { systemPriceId } from './suggestions.js';
import { t } from './texts.js';
import { treasurerAction } from './treasurerAction.js';

async function tellOfCharges(context, team, charges) {
  await tellDebtors(context, team, charges, { kind: 'charged' });
  if (hasWayToPay(await recallDoc(context, `paymentDetails/${team.id}`))) return;
  await tellTreasurers(context, team, 'paymentDetailsWanted', {
    renew: false,
    link: `/teams/${team.id}/payment-details`,
  });
}

async function charge(context, bill, team) {
  const { billId, spotIds, title, currency, dueDate, priceItemId } = bill;
  const roster = await readRoster(context, team.id);
  spotIds.forEach((spotId) => requireFound(roster.some((spot) => spot.id === spotId)));

  // The item may have left the price list while the form was open.
  const item = priceItemId && (await recallDoc(context, `priceItems/${priceItemId}`));
  const terms = { title, currency, dueDate, priceItemId: item?.teamId === team.id ? priceItemId : null };

  const ids = spotIds.map((_, index) => hashedId(team.id, billId, index));
  const charges = await changeBooks(context, team.id, async (books) => {
    const earlier = await readByIds(context.db.collection('charges'), ids);
    if (earlier.length > 0) return earlier;
    return sharesOfBill(bill).map((amountMinor, index) =>
      books.addCharge({ ...terms, id: ids[index], spotId: spotIds[index], amountMinor }),
    );
  });
  await tellOfCharges(context, team, charges);
  return { chargeIds: charges.map(({ id }) => id) };
}

async function answerSuggestion(context, { suggestionId, confirm }, team) {
  const made = await changeBooks(context, team.id, async (books) => {
    const [suggestion] = await books.require('chargeSuggestions', [suggestionId]);
    if (suggestion.state !== 'pending') return null;
    books.write('chargeSuggestions', { ...suggestion, state: confirm ? 'confirmed' : 'dismissed' });
    if (!confirm) return null;

    const [item] = await books.require('priceItems', [systemPriceId(team.id, suggestion.systemCode)]);
    return books.addCharge({
      id: suggestionId,
      spotId: suggestion.spotId,
      priceItemId: item.id,
      title: t(`system.${item.systemCode}`),
      amountMinor: item.amountMinor,
      currency: team.currency,
      dueDate: usualDueDate(team, context.now),
    });
  });
  if (made) await tellOfCharges(context, team, [made]);
}

async function voidCharge(context, { chargeId }, team) {
  const voided = await changeBooks(context, team.id, async (books) => {
    const [stored] = refuseStatus(await books.require('charges', [chargeId]), 'paid');
    if (stored.status === 'void') return stored;
    return books.changeCharge(stored, { status: 'void', closedAt: context.now, reportedMethod: null });
  });
  await tellDebtors(context, team, [voided], { kind: 'chargeVoided' });
}

/** Each member hears it at most once a day, and not for what they have said is paid. */
async function remind(context, _input, team) {
  const charges = context.db.collection('charges');
  const open = await readQuery(charges.where('teamId', '==', team.id).where('status', '==', 'open'));
  const news = { kind: 'chargeReminder', key: dayOf(context.now, team.timeZone), byMail: true };
  return { count: await tellDebtors(context, team, open.filter(awaitsPayment), news) };
}

export const chargeActions = {
  charge: treasurerAction(chargeSchema, charge, ({ teamId, priceItemId }) => [
    `paymentDetails/${teamId}`,
    priceItemId && `priceItems/${priceItemId}`,
  ]),
  answerSuggestion: treasurerAction(
    z.object({ teamId: idField, suggestionId: idField, confirm: z.boolean() }),
    answerSuggestion,
  ),
  voidCharge: treasurerAction(z.object({ teamId: idField, chargeId: idField }), voidCharge),
  remind: treasurerAction(z.object({ teamId: idField }), remind),
};
