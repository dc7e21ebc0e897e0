import { EMPTY_KITTY, kittyWithEntry, newLedgerEntry, reversalFor } from './ledger.js';

const OPENING = {
  id: 'first',
  type: 'income',
  category: 'openingBalance',
  amountMinor: 64000,
  date: '2027-09-01',
};

const reverse = (kitty, entry) => kittyWithEntry(kitty, newLedgerEntry(reversalFor(entry)));

test("an opening balance and its reversal change the balance, and no month's income", () => {
  const entry = newLedgerEntry(OPENING);
  const kitty = kittyWithEntry(EMPTY_KITTY, entry);
  expect(kitty).toEqual({ ...EMPTY_KITTY, balanceMinor: 64000 });
  expect(reverse(kitty, entry)).toEqual(EMPTY_KITTY);
});

test('reversing an opening balance that was stored as income takes it off its month', () => {
  const kitty = { ...EMPTY_KITTY, balanceMinor: 64000, months: { '2027-09': { income: 64000, expense: 0 } } };
  expect(reverse(kitty, OPENING)).toEqual({
    ...EMPTY_KITTY,
    months: { '2027-09': { income: 0, expense: 0 } },
  });
});
