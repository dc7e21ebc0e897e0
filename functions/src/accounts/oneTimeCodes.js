import { CODE_MINUTES, formatCode, isEmail, Refusal, shiftInstant } from '@rinkday/domain';
import { warn } from 'firebase-functions/logger';
import { hashedId, limitRate, randomCode, readDoc, reviseDoc } from '../core/index.js';
import { t } from './texts.js';

const SENDS_PER_ADDRESS = { limit: 5, minutes: 30 };
// A whole locker room may share one network address.
const SENDS_PER_NETWORK = { limit: 40, minutes: 10 };
const TRIES_PER_ADDRESS = { limit: 10, minutes: CODE_MINUTES };

// Each text costs money. The cap on all of them holds however many numbers and networks someone has.
const DAY_MINUTES = 24 * 60;
const TEXTS_PER_NUMBER = { limit: 10, minutes: DAY_MINUTES };
const TEXTS_PER_NETWORK = { limit: 50, minutes: DAY_MINUTES };
const TEXTS_IN_ALL = { limit: 500, minutes: DAY_MINUTES };

// The id is all that is kept of the code and the address.
const codeRef = (db, { purpose, address, code }) =>
  db.doc(`oneTimeCodes/${hashedId(purpose, address, code)}`);

async function limitTexts(context, phone) {
  try {
    await limitRate(context, ['sendText', phone], TEXTS_PER_NUMBER);
    await limitRate(context, ['sendText', context.ip], TEXTS_PER_NETWORK);
    await limitRate(context, ['sendText'], TEXTS_IN_ALL);
  } catch (error) {
    throw error instanceof Refusal ? new Refusal('auth:refusal.noMoreTexts') : error;
  }
}

/** Never looks for an account, so neither the reply nor the time it takes tells whether there is one. */
export async function sendCode(context, { purpose, address }) {
  const { db, mailer, sms, ip, now } = context;
  if (!isEmail(address) && !sms) throw new Refusal('problem.email', { field: 'address' });
  await limitRate(context, ['sendCode', ip], SENDS_PER_NETWORK);
  await limitRate(context, ['sendCode', address], SENDS_PER_ADDRESS);
  if (!isEmail(address)) await limitTexts(context, address);

  const code = randomCode();
  await codeRef(db, { purpose, address, code }).set({
    used: false,
    expiresAt: shiftInstant(now, { minutes: CODE_MINUTES }),
  });
  const text = t('codeText', {
    code: formatCode(code),
    purpose: t(`purpose.${purpose}`),
    minutes: CODE_MINUTES,
  });
  try {
    // Not through the mail queue, which would store the code in the clear.
    if (isEmail(address)) await mailer.send({ to: address, subject: t('codeSubject'), text });
    else await sms.send({ to: address, text });
  } catch (error) {
    warn('A code was not sent', { purpose, code: error.code });
    throw new Refusal('auth:refusal.codeNotSent');
  }
}

/** Refuses a wrong code. Returns the function that spends a right one, which succeeds only once. */
export async function checkCode(context, proof) {
  const ref = codeRef(context.db, proof);
  function requireUsable(stored) {
    if (!stored || stored.used || stored.expiresAt <= context.now)
      throw new Refusal('auth:refusal.wrongCode', { field: 'code' });
  }
  await limitRate(context, ['tryCode', proof.address], TRIES_PER_ADDRESS);
  requireUsable(await readDoc(ref));
  return () =>
    reviseDoc(ref, (stored) => {
      requireUsable(stored);
      return { used: true };
    });
}

export const spendCode = (context, proof) => checkCode(context, proof).then((spend) => spend());
