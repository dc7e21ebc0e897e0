import { plainAmount } from './amounts.js';
import { sumUnpaid } from './charge.js';
import { bankCodeFormat } from './paymentDetails.js';

const EPC_BYTES = 331;
const REFERENCE_LENGTH = 140;
const PAYPAL_ME = /^https:\/\/(?:www\.)?(?:paypal\.me|paypal\.com\/paypalme)\/([^/?#]+)/i;

/** `write(text)`, with as much of the text as gives a result that `fits`. No character is cut in half. */
function fitted(text, write, fits) {
  const characters = [...text];
  while (characters.length > 0 && !fits(write(characters.join('')))) characters.pop();
  return write(characters.join('').trimEnd());
}

/** EPC069-12, the code of a euro transfer. It carries a `creditorReference` or a free `reference`, never both. */
export function epcPayload({ bic, payee, iban, amountMinor, purpose, creditorReference, reference }) {
  // The standard's own example writes 12.30 as 12.3.
  const amount = `EUR${plainAmount(amountMinor, 'EUR').replace(/(\.[1-9])0$/, '$1')}`;
  const lines = [
    'BCD',
    bic ? '001' : '002',
    '1',
    'SCT',
    bic,
    payee,
    iban,
    amount,
    purpose,
    creditorReference,
  ];
  return fitted(
    creditorReference ? '' : reference,
    (text) => [...lines, text].join('\n').trimEnd(),
    (payload) => new TextEncoder().encode(payload).length <= EPC_BYTES,
  );
}

const spaydText = (text = '', limit) =>
  fitted(
    text,
    (part) => part.replaceAll('%', '%25').replaceAll('*', '%2A'),
    (escaped) => escaped.length <= limit,
  );

/** The Short Payment Descriptor of Czech banks. */
export function spaydPayload({ iban, amountMinor, currency, reference, payee, variableSymbol }) {
  const fields = {
    ACC: iban,
    AM: plainAmount(amountMinor, currency),
    CC: currency,
    MSG: spaydText(reference, 60),
    RN: spaydText(payee, 35),
    'X-VS': variableSymbol,
  };
  const filled = Object.entries(fields).filter(([, value]) => value);
  return ['SPD', '1.0', ...filled.map((field) => field.join(':'))].join('*');
}

function linkWithAmount({ link = null, amountMinor, currency }) {
  const [, name] = PAYPAL_ME.exec(link) ?? [];
  return name ? `https://paypal.me/${name}/${plainAmount(amountMinor, currency)}${currency}` : link;
}

/** The numbers come first: they are how the treasurer finds the charges on a bank statement. */
function referenceFor(team, charges) {
  const [first, ...others] = charges;
  if (others.length === 0) return `${team.abbr} ${first.number} ${first.title}`;
  const numbers = [team.abbr, ...charges.map((charge) => charge.number)].join(' ');
  return numbers.length <= REFERENCE_LENGTH ? numbers : `${team.abbr} ${first.number} +${others.length}`;
}

const BANK_PAYLOADS = { epc: epcPayload, spayd: spaydPayload };

/**
 * All that paying `charges` at once takes: the team's payment `details`, the amount and reference, the `link`
 * to open, and the `payload` of a QR code. That is a bank's code (`format`), or else the link, or else null.
 */
export function paymentRequest(team, details, charges) {
  const { currency } = team;
  const format = bankCodeFormat({ ...details, currency });
  const transfer = {
    ...details,
    currency,
    amountMinor: sumUnpaid(charges),
    reference: referenceFor(team, charges),
    variableSymbol: format === 'spayd' ? String(charges[0].number) : null,
  };
  const link = linkWithAmount(transfer);
  return { ...transfer, format, link, payload: format ? BANK_PAYLOADS[format](transfer) : link };
}
