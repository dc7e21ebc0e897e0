import { parseOrRefuse } from '../common/index.js';
import { epcPayload, paymentRequest, spaydPayload } from './paymentCodes.js';
import { paymentDetailsSchema } from './paymentDetails.js';

const GERMAN = 'DE71110220330123456789';
const CZECH = 'CZ5855000000001265098001';
const SWISS = 'CH9300762011623852957';

const ICE = { number: 1001, title: 'Ice time', amountMinor: 125000 };
const requestIn = (currency, details, charges = [ICE]) =>
  paymentRequest({ abbr: 'OWL', currency }, details, charges);

describe('an EPC code', () => {
  test('matches the published example', () => {
    const payload = epcPayload({
      bic: 'BHBLDEHHXXX',
      payee: 'Franz Mustermänn',
      iban: GERMAN,
      amountMinor: 1230,
      purpose: 'GDDS',
      creditorReference: 'RF18539007547034',
    });
    expect(payload).toBe(
      `BCD\n001\n1\nSCT\nBHBLDEHHXXX\nFranz Mustermänn\n${GERMAN}\nEUR12.3\nGDDS\nRF18539007547034`,
    );
  });

  test('writes 125000 cents as EUR1250.00, and needs no BIC', () => {
    expect(requestIn('EUR', { payee: 'Ice Owls', iban: GERMAN }).payload).toBe(
      `BCD\n002\n1\nSCT\n\nIce Owls\n${GERMAN}\nEUR1250.00\n\n\nOWL 1001 Ice time`,
    );
  });

  test.each([
    [1, 'EUR0.01'],
    [10, 'EUR0.1'],
    [1005, 'EUR10.05'],
    [11000, 'EUR110.00'],
  ])('writes %i cents as %s', (amountMinor, line) => {
    expect(epcPayload({ amountMinor, reference: '' }).split('\n').at(-1)).toBe(line);
  });

  test('stays within 331 bytes by shortening the reference, in whole characters', () => {
    const charge = { ...ICE, title: '🏒'.repeat(30) };
    const { payload } = requestIn('EUR', { payee: '氷'.repeat(70), iban: GERMAN }, [charge]);
    expect(Buffer.byteLength(payload)).toBeLessThanOrEqual(331);
    expect(payload).toMatch(/\nOWL 1001 🏒+$/u);
  });
});

describe('a SPAYD code', () => {
  test('matches the published example', () => {
    const payment = { iban: CZECH, amountMinor: 48050, currency: 'CZK', reference: 'Payment for the goods' };
    expect(spaydPayload(payment)).toBe(`SPD*1.0*ACC:${CZECH}*AM:480.50*CC:CZK*MSG:Payment for the goods`);
  });

  test("keeps a title as text, and carries the charge's number as its variable symbol", () => {
    const charge = { ...ICE, title: '50%*AM:1', amountMinor: 50 };
    expect(requestIn('CZK', { payee: 'Sovy', iban: CZECH }, [charge]).payload).toBe(
      `SPD*1.0*ACC:${CZECH}*AM:0.50*CC:CZK*MSG:OWL 1001 50%25%2AAM:1*RN:Sovy*X-VS:1001`,
    );
  });

  test('shortens a field without cutting an escape in half', () => {
    const { payload } = requestIn('CZK', { payee: `${'x'.repeat(34)}*`, iban: CZECH });
    expect(payload).toContain(`*RN:${'x'.repeat(34)}*X-VS`);
  });
});

describe('a payment request', () => {
  test.each([
    ['https://paypal.me/NAME', 'https://paypal.me/NAME/25.00CAD'],
    ['https://www.PayPal.me/NAME/5USD?x=1', 'https://paypal.me/NAME/25.00CAD'],
    ['https://www.paypal.com/paypalme/NAME', 'https://paypal.me/NAME/25.00CAD'],
    ['https://paypal.me.example.org/NAME', 'https://paypal.me.example.org/NAME'],
  ])('without a bank code turns %s into %s', (link, payload) => {
    const charges = [{ ...ICE, amountMinor: 2500 }];
    expect(requestIn('CAD', { iban: GERMAN, link }, charges)).toMatchObject({ payload, link: payload });
  });

  test('has no code when the team has no details', () => {
    expect(requestIn('EUR', null).payload).toBeNull();
  });

  test('for several charges has their sum and all their numbers', () => {
    expect(requestIn('EUR', null, [ICE, { ...ICE, number: 1007 }])).toMatchObject({
      amountMinor: 250000,
      reference: 'OWL 1001 1007',
    });
  });
});

describe('payment details', () => {
  const clean = (fields) =>
    parseOrRefuse(paymentDetailsSchema, { teamId: 'owls', currency: 'EUR', ...fields });

  test('are taken as people paste them', () => {
    const typed = { payee: 'Ice\nOwls', iban: 'IBAN: de71 1102 2033 0123 4567 89', link: ' paypal.me/owls ' };
    expect(clean(typed)).toMatchObject({ payee: 'Ice Owls', iban: GERMAN, link: 'https://paypal.me/owls' });
  });

  test.each([
    ['iban', 'iban', { payee: 'Owls', iban: 'DE71110220330123456798' }],
    ['payee', 'payee', { iban: GERMAN }],
    ['bic', 'bic', { bic: 'BANK' }],
    ['bic', 'bicNeeded', { payee: 'Owls', iban: SWISS }],
    ['link', 'link', { link: 'javascript:alert(1)' }],
    ['link', 'link', { link: 'treasurer@example.org' }],
    ['link', 'link', { link: 'ask Theo' }],
  ])('are refused at %s as %s: %j', (field, reason, fields) => {
    expect(() => clean(fields)).toThrow(
      expect.objectContaining({ field, reason: `finances:problem.${reason}` }),
    );
  });
});
