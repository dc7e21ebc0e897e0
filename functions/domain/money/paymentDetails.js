import { isSEPACountry, isValidBIC, isValidIBAN } from 'ibantools';
import { z } from 'zod';
import { lineField, optionalField, paragraphField, problem } from '../common/index.js';
import { teamAmountSchema } from './amounts.js';

// prettier-ignore
const EEA = [
  'AT', 'BE', 'BG', 'CY', 'CZ', 'DE', 'DK', 'EE', 'ES', 'FI', 'FR', 'GR', 'HR', 'HU', 'IE',
  'IS', 'IT', 'LI', 'LT', 'LU', 'LV', 'MT', 'NL', 'NO', 'PL', 'PT', 'RO', 'SE', 'SI', 'SK',
];

const bankCodeField = (isValid, reason) =>
  z
    .string()
    .max(80)
    .toUpperCase()
    .overwrite((typed) => typed.replace(/^\s*(IBAN|BIC|SWIFT)\b/, '').replace(/[^A-Z\d]/g, ''))
    .refine((code) => isValid(code), problem(reason));

const NOT_A_LINK = problem('finances:problem.link');

const linkField = z
  .string()
  .trim()
  .overwrite((typed) => `https://${typed.replace(/^https?:\/\//i, '')}`)
  .max(300)
  // An e-mail address would otherwise pass as a user name and a host.
  .regex(/^https:\/\/[^@\s/]+(\/\S*)?$/, NOT_A_LINK)
  .pipe(z.url({ hostname: z.regexes.domain, error: NOT_A_LINK }));

/** The kind of code that banking apps scan for this account: 'epc', 'spayd', or null when there is none. */
export function bankCodeFormat({ iban, currency }) {
  const country = iban?.slice(0, 2);
  if (currency === 'EUR' && isSEPACountry(country)) return 'epc';
  return country === 'CZ' ? 'spayd' : null;
}

const needsBic = (details) => bankCodeFormat(details) === 'epc' && !EEA.includes(details.iban.slice(0, 2));

export const paymentDetailsSchema = teamAmountSchema
  .omit({ amountMinor: true })
  .extend({
    payee: optionalField(lineField(70)),
    iban: optionalField(bankCodeField(isValidIBAN, 'finances:problem.iban')),
    bic: optionalField(bankCodeField(isValidBIC, 'finances:problem.bic')),
    link: optionalField(linkField),
    instructions: optionalField(paragraphField(300)),
  })
  .refine(({ iban, payee }) => !iban || payee, { path: ['payee'], error: problem('finances:problem.payee') })
  .refine((details) => details.bic || !needsBic(details), {
    path: ['bic'],
    error: problem('finances:problem.bicNeeded'),
  });

export const hasWayToPay = (details) => Boolean(details?.iban || details?.link || details?.instructions);
