import { newCharge, paymentsOf, unpaidByCurrency, unpaidOn } from './charge.js';
import { paymentRequest } from './paymentCodes.js';

const DUES = newCharge({ title: 'Dues', number: 1001, amountMinor: 60000, currency: 'EUR' });

test('a charge that was settled with no list of payments has its one payment', () => {
  const paidAt = '2027-10-01T12:00:00.000Z';
  const settled = { ...DUES, status: 'paid', entryId: 'entry', method: 'cash', paidAt };
  expect(paymentsOf(settled)).toEqual([
    { entryId: 'entry', amountMinor: 60000, date: paidAt, method: 'cash' },
  ]);
  expect([DUES, settled].map(unpaidOn)).toEqual([60000, 0]);
});

test('the total and the payment link of a partly paid charge ask for the rest', () => {
  const charges = [{ ...DUES, payments: [{ amountMinor: 20000 }, { amountMinor: 5050 }] }];
  expect(unpaidByCurrency(charges)).toEqual([{ currency: 'EUR', amountMinor: 34950 }]);
  const { link } = paymentRequest({ currency: 'EUR' }, { link: 'https://paypal.me/owls' }, charges);
  expect(link).toBe('https://paypal.me/owls/349.50EUR');
});

test('totals never mix currencies', () => {
  const charges = [
    { currency: 'USD', amountMinor: 500 },
    { currency: 'CAD', amountMinor: 2000 },
    { currency: 'USD', amountMinor: 250 },
  ];
  expect(unpaidByCurrency(charges)).toEqual([
    { currency: 'CAD', amountMinor: 2000 },
    { currency: 'USD', amountMinor: 750 },
  ]);
});
