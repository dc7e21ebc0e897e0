import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { createAlertPush } from './src/adapters/alertPush.js';
import { createSmtpMailer } from './src/adapters/smtpMailer.js';
import { systemClock } from './src/adapters/systemClock.js';
import { createFunctions } from './src/createFunctions.js';

const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM', { description: 'The sender of all mail' });
const appUrl = defineString('APP_URL', { description: 'Where links in mail start', default: 'rinkday://' });

initializeApp();
setGlobalOptions({ secrets: [smtpUrl] });

export const rinkday = createFunctions({
  mailer: createSmtpMailer(() => ({ url: smtpUrl.value(), from: mailFrom.value() })),
  push: createAlertPush(getFirestore()),
  sms: null,
  clock: systemClock,
  appUrl: () => appUrl.value(),
});
