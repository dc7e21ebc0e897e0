import { pickBy } from 'es-toolkit/object';
import { z } from 'zod';
import {
  dayField,
  FORMAT_VERSION,
  idField,
  lineField,
  optionalField,
  problem,
  shiftDay,
} from '../common/index.js';
import { teamAmountSchema } from './amounts.js';
import { isOpenCharge, unpaidOn } from './charge.js';

/** What a treasurer can choose. The payment of a charge has the category 'charges'. */
export const LEDGER_CATEGORIES = {
  expense: ['ice', 'referees', 'leagueFees', 'equipment', 'travel', 'social', 'other'],
  income: ['sponsors', 'fundraising', 'openingBalance', 'other'],
};

const NO_CATEGORY = problem('finances:problem.category');

export const ledgerEntrySchema = teamAmountSchema
  .extend({
    entryId: idField,
    type: z.enum(Object.keys(LEDGER_CATEGORIES)),
    category: z.string().min(1, NO_CATEGORY),
    date: dayField,
    note: optionalField(lineField(120)),
  })
  .refine(({ type, category }) => LEDGER_CATEGORIES[type].includes(category), {
    path: ['category'],
    error: NO_CATEGORY,
  });

/**
 * A `ledgerEntries` document. `fields` has teamId, type, amountMinor, category, date and createdAt.
 * What is `carriedOver` is no month's income. An opening balance that 0.1.0 stored was, and so lacks the mark.
 */
export const newLedgerEntry = (fields) => ({
  format: FORMAT_VERSION,
  note: null,
  chargeId: null,
  spotId: null,
  method: null,
  reversalOf: null,
  reversed: false,
  ...(fields.category === 'openingBalance' && !fields.reversalOf && { carriedOver: true }),
  ...fields,
});

export const signedAmount = ({ type, amountMinor }) => (type === 'income' ? amountMinor : -amountMinor);

const OPPOSITE = { income: 'expense', expense: 'income' };

/** The entry that cancels another. It has the same date, so that the month still adds up. */
export const reversalFor = (entry) => ({ ...entry, type: OPPOSITE[entry.type], reversalOf: entry.id });

/** A reversed expense is no income: it comes off the expenses. */
export const countedType = ({ type, reversalOf }) => (reversalOf ? OPPOSITE[type] : type);

/** A `kitties` document: the running totals of a team's ledger, and in `owed`, of each spot's open charges. */
export const EMPTY_KITTY = { balanceMinor: 0, months: {}, owed: {}, lastChargeNumber: 1000, revision: 0 };

const QUIET_MONTH = { income: 0, expense: 0 };

export const ledgerMonthOf = (day) => day.slice(0, 7);

export function kittyWithEntry(kitty, entry) {
  const balanceMinor = kitty.balanceMinor + signedAmount(entry);
  if (entry.carriedOver) return { ...kitty, balanceMinor };
  const month = ledgerMonthOf(entry.date);
  const totals = kitty.months[month] ?? QUIET_MONTH;
  const type = countedType(entry);
  const change = entry.reversalOf ? -entry.amountMinor : entry.amountMinor;
  return {
    ...kitty,
    balanceMinor,
    months: { ...kitty.months, [month]: { ...totals, [type]: totals[type] + change } },
  };
}

const owedOn = (charge) => (charge && isOpenCharge(charge) ? unpaidOn(charge) : 0);

/** `before` is null for a new charge. */
export function kittyWithCharge(kitty, before, after) {
  const amountMinor = (kitty.owed[after.spotId] ?? 0) - owedOn(before) + owedOn(after);
  return { ...kitty, owed: pickBy({ ...kitty.owed, [after.spotId]: amountMinor }, Boolean) };
}

/** `{ month, income, expense }` for the `count` months that end with today's. */
export const recentMonths = (kitty, today, count) =>
  Array.from({ length: count }, (_, index) => {
    const month = ledgerMonthOf(shiftDay(today, { months: index + 1 - count }));
    return { month, ...(kitty.months[month] ?? QUIET_MONTH) };
  });
