import { z } from 'zod';
import { foldText, problem } from '../common/index.js';
import { CURRENCY_DECIMALS } from '../teams/index.js';
import { AMOUNT_LIMIT, formatAmount, plainAmount } from './amounts.js';

const MARKED_FIGURE = /^([^\d.,]*)([\d.,' ]*\d[.,]?)(\D*)$/;
const GROUPED = /^[1-9]\d{0,2}([.,' ])(\d{2,3}\1)*\d{3}$/;
const ARABIC_ZERO = 0x660;

const refused = (reason, params) => ({ message: problem(`finances:problem.${reason}`, params) });

const tidyAmount = (typed) =>
  foldText(typed.normalize('NFKC'))
    .replace(/[\u0660-\u0669]/g, (digit) => digit.charCodeAt(0) - ARABIC_ZERO)
    .replace('\u066B', '.')
    .replace(/’/g, "'")
    // "20,-" and "20:-" are whole amounts in much of Europe.
    .replace(/(\d)[.,:][-–—]+/, '$1');

/** How the currency is written beside a figure: "cad", "ca$" and "$". Hermes may lack formatToParts. */
const marksOf = (currency) =>
  ['code', 'symbol', 'narrowSymbol'].map((currencyDisplay) => {
    const zero = new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay }).format(0);
    return foldText(zero.replace(/[\d.]/g, ''));
  });

/** What a figure can mean, each as `[whole, fraction]`. Only "1,250" and "1.250" can mean two things. */
function readingsOf(figure) {
  const digitsOf = (whole) => (/^\d*$/.test(whole) || GROUPED.test(whole) ? whole.replace(/\D/g, '') : null);
  const [, whole, point, fraction] = /^(.*)([.,])(\d*)$/.exec(figure) ?? [];
  return [
    [digitsOf(figure), ''],
    [point && !whole.includes(point) ? digitsOf(whole) : null, fraction],
  ].filter(([digits]) => digits !== null);
}

function readAmount(typed, currency) {
  const decimals = CURRENCY_DECIMALS[currency];
  const text = tidyAmount(typed);
  if (/^\D*[-−–(]\D*\d/.test(text)) return refused('notPositive');

  const [, before = '', figure, after = ''] = MARKED_FIGURE.exec(text) ?? [];
  const isOwnMark = (mark) => !mark.trim() || marksOf(currency).includes(mark.replace(/[ .]/g, ''));
  const readings = figure && [before, after].every(isOwnMark) ? readingsOf(figure) : [];
  if (readings.length === 0) return refused('amount', { currency, example: plainAmount(2000, currency) });

  // Where a currency has three decimals, "1.250" is its plain form.
  const isPlainForm = decimals === 3 && figure.includes('.');
  if (readings.length === 2 && decimals > 0 && !isPlainForm)
    return refused('ambiguousAmount', { thousands: readings[0][0] });

  const [whole, fraction] = decimals === 0 ? readings[0] : readings.at(-1);
  if (/[1-9]/.test(fraction.slice(decimals))) return refused('decimals', { currency, count: decimals });
  const amountMinor = Number(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));
  if (amountMinor === 0) return refused('notPositive');
  if (amountMinor > AMOUNT_LIMIT) return refused('tooMuch', { limit: formatAmount(AMOUNT_LIMIT, currency) });
  return { amountMinor };
}

const typedAmountField = (currency) =>
  z
    .string()
    .trim()
    .min(1)
    .max(40)
    .transform((typed, context) => {
      const { amountMinor, message } = readAmount(typed, currency);
      if (!message) return amountMinor;
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    });

/** An amount in any common spelling, in minor units. Null unless it is one amount above zero. */
export const parseAmount = (typed, currency) => typedAmountField(currency).safeParse(typed).data ?? null;

/** An action's schema as its form needs it: with `amountMinor` as someone types it. */
export const withTypedAmount = (schema, currency) =>
  schema.safeExtend({ amountMinor: typedAmountField(currency) });
