import { memoize } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';
import { idField } from '../common/index.js';
import { CURRENCY_DECIMALS } from '../teams/index.js';

export const AMOUNT_LIMIT = 999_999_999;

/** An amount travels with the currency that it was typed in, which the server holds against the team's. */
export const teamAmountSchema = z.object({
  teamId: idField,
  currency: z.enum(Object.keys(CURRENCY_DECIMALS)),
  amountMinor: z.int().min(1).max(AMOUNT_LIMIT),
});

const inMajorUnits = (amountMinor, currency) => amountMinor / 10 ** CURRENCY_DECIMALS[currency];

/** "1250.00" in every locale: for banks, files and form fields. */
export const plainAmount = (amountMinor, currency) =>
  inMajorUnits(amountMinor, currency).toFixed(CURRENCY_DECIMALS[currency]);

// Making a formatter is slow on Hermes, and a list shows many amounts.
const formatterFor = memoize((currency) => {
  const decimals = CURRENCY_DECIMALS[currency];
  const options = {
    style: 'currency',
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  };
  return memoize(
    (locale) =>
      new Intl.NumberFormat(locale ?? 'en', {
        ...options,
        currencyDisplay: locale ? 'symbol' : 'narrowSymbol',
      }),
  );
});

/**
 * "€1,250.00": for people. A `locale` marks the dollars that are foreign to it, as in "CA$35.00".
 * Without one the sign is the team's own plain "$", for a text that is about that team alone.
 */
export const formatAmount = (amountMinor, currency, locale) =>
  formatterFor(currency)(locale).format(inMajorUnits(amountMinor, currency));

/** Shares that add up to the total. The first ones carry what does not divide. */
export const splitAmount = (totalMinor, count) =>
  Array.from(
    { length: count },
    (_, index) => Math.floor(totalMinor / count) + (index < totalMinor % count ? 1 : 0),
  );

/** The sum of items in one currency. */
export const sumAmounts = (items) => sumBy(items, (item) => item.amountMinor);
