import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString, projectID } from 'firebase-functions/params';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { functionsUrlOf, REGION } from './region.js';
import { createAlertPush } from './src/adapters/alertPush.js';
import { createSmtpMailer } from './src/adapters/smtpMailer.js';
import { systemClock } from './src/adapters/systemClock.js';
import { createFunctions } from './src/createFunctions.js';

const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM', { description: 'The sender of all mail' });

initializeApp();
// The loaded code alone takes over half of the default 256 MiB.
setGlobalOptions({ region: REGION, secrets: [smtpUrl], memory: '512MiB', maxInstances: 10 });

export const rinkday = createFunctions({
  mailer: createSmtpMailer(() => ({ url: smtpUrl.value(), from: mailFrom.value() })),
  push: createAlertPush(getFirestore()),
  sms: null,
  clock: systemClock,
  appUrl: () => process.env.APP_URL || `${functionsUrlOf(projectID.value())}/rinkday-open`,
});
