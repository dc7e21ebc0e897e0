import { z } from 'zod';
import { dayField, idField, problem } from '../common/index.js';
import { teamAmountSchema } from './amounts.js';
import { byDueDate, chargeRefsSchema, unpaidOn } from './charge.js';

export const PAYMENT_METHODS = ['qr', 'card', 'cash'];

export const paymentReportSchema = chargeRefsSchema.extend({ method: z.enum(PAYMENT_METHODS) });

/** All that is open on the charges, paid today. */
export const paymentSchema = paymentReportSchema.extend({ paymentId: idField });

/** Any amount up to `owedMinor`, which is what the treasurer saw as open on the charges. */
export const partPaymentSchema = teamAmountSchema
  .extend({ ...paymentSchema.shape, owedMinor: z.int(), date: dayField })
  .refine(({ amountMinor, owedMinor }) => amountMinor <= owedMinor, {
    path: ['amountMinor'],
    error: problem('finances:problem.moreThanOwed'),
  });

/** `{ charge, amountMinor }` for each charge that the amount reaches. What is due first is paid first. */
export function spreadPayment(totalMinor, charges) {
  let left = totalMinor;
  return [...charges].sort(byDueDate).flatMap((charge) => {
    const amountMinor = Math.min(left, unpaidOn(charge));
    left -= amountMinor;
    return amountMinor > 0 ? { charge, amountMinor } : [];
  });
}
