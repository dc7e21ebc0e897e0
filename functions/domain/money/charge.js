import { groupBy, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';
import {
  dayField,
  dayOf,
  FORMAT_VERSION,
  idField,
  lineField,
  optionalField,
  problem,
  shiftDay,
} from '../common/index.js';
import { ROSTER_LIMIT } from '../teams/index.js';
import { splitAmount, sumAmounts, teamAmountSchema } from './amounts.js';

export const CHARGE_STATUSES = ['open', 'paid', 'void'];
export const CHARGES_PER_PAYMENT = 100;

const USUAL_DAYS_TO_PAY = 14;

const idListField = (limit, whenEmpty) => z.array(idField).min(1, whenEmpty).max(limit).overwrite(uniq);

/** With `split`, the amount is a total that the spots share. Otherwise each of them owes it. */
export const chargeSchema = teamAmountSchema
  .extend({
    billId: idField,
    title: lineField(60),
    priceItemId: optionalField(idField),
    split: z.boolean().default(false),
    spotIds: idListField(ROSTER_LIMIT, problem('finances:problem.nobody')),
    dueDate: dayField,
  })
  .refine(({ split, amountMinor, spotIds }) => !split || amountMinor >= spotIds.length, {
    path: ['amountMinor'],
    error: problem('finances:problem.tooSmallToSplit'),
  });

export const chargeRefsSchema = z.object({ teamId: idField, chargeIds: idListField(CHARGES_PER_PAYMENT) });

/** What each of a bill's spots owes, in their order. */
export const sharesOfBill = ({ amountMinor, split, spotIds }) =>
  split ? splitAmount(amountMinor, spotIds.length) : spotIds.map(() => amountMinor);

export const usualDueDate = (team, now) => shiftDay(dayOf(now, team.timeZone), { days: USUAL_DAYS_TO_PAY });

/** `reportedMethod` is the member's word that they have paid. `entryId` is the payment that settled it. */
export const UNPAID = {
  status: 'open',
  method: null,
  paidAt: null,
  closedAt: null,
  reportedMethod: null,
  entryId: null,
};

/**
 * A `charges` document. `fields` has teamId, spotId, title, amountMinor, currency, dueDate and number, and
 * perhaps the `bill` (`{ id, size }`) that made it along with others.
 */
export const newCharge = (fields) => ({ format: FORMAT_VERSION, priceItemId: null, ...UNPAID, ...fields });

export const isOpenCharge = (charge) => charge.status === 'open';

/** The `{ entryId, amountMinor, date, method }` of each payment. A charge that 0.1.0 settled has no list. */
export function paymentsOf({ payments, status, entryId, amountMinor, paidAt, method }) {
  return payments ?? (status === 'paid' ? [{ entryId, amountMinor, date: paidAt, method }] : []);
}

export const unpaidOn = (charge) => charge.amountMinor - sumAmounts(paymentsOf(charge));

/** For charges in one currency. */
export const sumUnpaid = (charges) => sumBy(charges, unpaidOn);

/** One `{ currency, amountMinor }` for each currency among the charges. */
export const unpaidByCurrency = (charges) =>
  Object.entries(groupBy(charges, (charge) => charge.currency))
    .map(([currency, group]) => ({ currency, amountMinor: sumUnpaid(group) }))
    .sort((a, b) => a.currency.localeCompare(b.currency));

/** The status, with 'open' told apart into 'reported', 'overdue' and 'open'. */
export function chargeStanding({ status, reportedMethod, dueDate }, today) {
  if (status !== 'open') return status;
  if (reportedMethod) return 'reported';
  return dueDate < today ? 'overdue' : 'open';
}

export const isOwnCharge = (access, { spotId }) =>
  access.spotIds.includes(spotId) || spotId in access.formerSpots;

/** Open, and nobody has said that it is paid. */
export const awaitsPayment = (charge) => isOpenCharge(charge) && !charge.reportedMethod;

/** As many of the unpaid charges as one payment takes. */
export const chargesToPay = (charges) => charges.filter(awaitsPayment).slice(0, CHARGES_PER_PAYMENT);

export const byDueDate = (a, b) => a.dueDate.localeCompare(b.dueDate) || a.number - b.number;
