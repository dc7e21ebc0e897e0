import { sum } from 'es-toolkit/math';
import fc from 'fast-check';
import { parseOrRefuse } from '../common/index.js';
import { CURRENCY_DECIMALS } from '../teams/index.js';
import { AMOUNT_LIMIT, formatAmount, plainAmount, splitAmount, teamAmountSchema } from './amounts.js';
import { parseAmount, withTypedAmount } from './typedAmount.js';

const anyAmount = fc.integer({ min: 1, max: AMOUNT_LIMIT });
const anyCurrency = fc.constantFrom(...Object.keys(CURRENCY_DECIMALS));
const holdsFor = (...parts) => fc.assert(fc.property(...parts), { seed: 7, numRuns: 500 });

describe('splitting', () => {
  test('100.00 among three is 33.34, 33.33 and 33.33', () => {
    expect(splitAmount(parseAmount('100.00', 'EUR'), 3)).toEqual([3334, 3333, 3333]);
  });

  test('JPY 1000 among three is 334, 333 and 333, and shows as ¥1,000', () => {
    expect(splitAmount(parseAmount('1000', 'JPY'), 3)).toEqual([334, 333, 333]);
    expect(formatAmount(1000, 'JPY')).toBe('¥1,000');
  });

  test('shares add up to the total and differ by at most one', () => {
    holdsFor(anyAmount, fc.integer({ min: 1, max: 200 }), (total, count) => {
      const shares = splitAmount(total, count);
      expect([shares.length, sum(shares)]).toEqual([count, total]);
      expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
    });
  });
});

describe('a typed amount', () => {
  test.each([
    ['20', 'EUR', 2000],
    ['20.00', 'EUR', 2000],
    ['20,00', 'EUR', 2000],
    [' 20,5 ', 'EUR', 2050],
    ['20.', 'EUR', 2000],
    ['.5', 'USD', 50],
    ['0.500', 'USD', 50],
    ['19.99', 'CAD', 1999],
    ['1 250,50', 'CZK', 125050],
    ['1\u202F250,50\u00A0€', 'EUR', 125050],
    ['1,250.50', 'USD', 125050],
    ['1.250,50', 'EUR', 125050],
    ['1’250.50', 'CHF', 125050],
    ['1 250', 'SEK', 125000],
    ['1,25,000', 'INR', 12500000],
    ['$20', 'CAD', 2000],
    ['cad 20', 'CAD', 2000],
    ['200,- Kč', 'CZK', 20000],
    ['200 kr.', 'DKK', 20000],
    ['¥1,000', 'JPY', 1000],
    ['１０００', 'JPY', 1000],
    ['1.000', 'ISK', 1000],
    ['1.250', 'KWD', 1250],
    ['٢٠٫٥', 'AED', 2050],
  ])('%s in %s is %i', (typed, currency, amountMinor) => {
    expect(parseAmount(typed, currency)).toBe(amountMinor);
  });

  test.each([
    [' ', 'EUR', 'problem.required'],
    ['9'.repeat(41), 'EUR', 'problem.tooLong'],
    ['-5', 'EUR', 'finances:problem.notPositive'],
    ['−€5', 'EUR', 'finances:problem.notPositive'],
    ['0,00', 'EUR', 'finances:problem.notPositive'],
    ['0.005', 'EUR', 'finances:problem.decimals'],
    ['20.1234', 'EUR', 'finances:problem.decimals'],
    ['10.5', 'JPY', 'finances:problem.decimals'],
    ['1,250', 'USD', 'finances:problem.ambiguousAmount'],
    ['20.005', 'EUR', 'finances:problem.ambiguousAmount'],
    ['10000000', 'EUR', 'finances:problem.tooMuch'],
    ['€20', 'CAD', 'finances:problem.amount'],
    ['20 50', 'EUR', 'finances:problem.amount'],
    ['1.2.3', 'EUR', 'finances:problem.amount'],
    ['1e3', 'EUR', 'finances:problem.amount'],
    ['2k', 'EUR', 'finances:problem.amount'],
  ])('%s in %s is refused as %s', (typed, currency, reason) => {
    const schema = withTypedAmount(teamAmountSchema, currency);
    expect(() => parseOrRefuse(schema, { teamId: 'owls', currency, amountMinor: typed })).toThrow(
      expect.objectContaining({ reason, field: 'amountMinor' }),
    );
    expect(parseAmount(typed, currency)).toBeNull();
  });

  test('reads back whatever is shown', () => {
    holdsFor(anyAmount, anyCurrency, (amountMinor, currency) => {
      expect(parseAmount(plainAmount(amountMinor, currency), currency)).toBe(amountMinor);
      for (const locale of [undefined, 'en'])
        expect(parseAmount(formatAmount(amountMinor, currency, locale), currency)).toBe(amountMinor);
    });
  });
});

test.each([
  ['CAD', 'en-CA', '$35.00'],
  ['CAD', 'en-US', 'CA$35.00'],
  ['USD', 'en-CA', 'US$35.00'],
  ['CAD', undefined, '$35.00'],
])('%s in the locale %s shows as %s', (currency, locale, shown) => {
  expect(formatAmount(3500, currency, locale)).toBe(shown);
});

test('amounts format and parse without formatToParts, as on Hermes', () => {
  const { prototype } = Intl.NumberFormat;
  const original = Object.getOwnPropertyDescriptor(prototype, 'formatToParts');
  delete prototype.formatToParts;
  try {
    expect(formatAmount(125050, 'EUR', 'de-DE')).toBe('1.250,50\u00A0€');
    expect(parseAmount('1.250,50\u00A0€', 'EUR')).toBe(125050);
  } finally {
    Object.defineProperty(prototype, 'formatToParts', original);
  }
});
