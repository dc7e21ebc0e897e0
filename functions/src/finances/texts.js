import { createTexts } from '../core/index.js';

export const t = createTexts({
  system: { hatTrick: 'Hat trick', shutout: 'Shutout', birthday: 'Birthday' },
  charged: 'New charge from {{team}}: {{title}}, {{amount}}',
  chargeVoided: '{{team}} cancelled a charge: {{title}}, {{amount}}',
  chargeReminder_one: 'Reminder from {{team}}: {{amount}} is open for {{title}}',
  chargeReminder_other: 'Reminder from {{team}}: {{amount}} is open for {{count}} charges',
  paymentRecorded: '{{team}} received your payment of {{amount}}',
  paymentNotFound: '{{team}} has not received your payment of {{amount}} yet',
  paymentReversed: '{{team}} reversed a payment, so this is open again: {{title}}, {{amount}}',
  paymentReported: 'A payment to {{team}} is waiting for you to confirm it',
  paymentDetailsWanted: 'Members of {{team}} have charges to pay. Add the payment details',
  paymentDetailsChanged: 'The payment details of {{team}} were changed',
  chargeSuggested: 'A suggested charge is waiting in the finances of {{team}}',
  featCorrected: 'A game of {{team}} was corrected, and a charge from it no longer holds',
});
