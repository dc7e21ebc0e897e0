import { createSmtpMailer } from '../../functions/src/adapters/smtpMailer.js';
import { systemClock } from '../../functions/src/adapters/systemClock.js';
import { portsFrom } from '../ports.js';

/** The server's services in development: mail and SMS go to the local inbox, pushes to `sentPushes`. */
export function createStandIns(db) {
  const mailer = createSmtpMailer(() => ({
    url: `smtp://127.0.0.1:${portsFrom(process.env.RINKDAY_PORT).smtp}?ignoreTLS=true`,
    from: 'Rinkday <hello@rinkday.test>',
  }));
  return {
    mailer,
    sms: { send: ({ to, text }) => mailer.send({ to: `${to}@sms.test`, subject: `SMS to ${to}`, text }) },
    push: {
      send: (userIds, kind, refId, text) => db.collection('sentPushes').add({ userIds, kind, refId, text }),
    },
    clock: systemClock,
    appUrl: () => process.env.RINKDAY_APP_URL,
  };
}
