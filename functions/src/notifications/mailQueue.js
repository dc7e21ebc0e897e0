import { shiftInstant } from '@rinkday/domain';
import { warn } from 'firebase-functions/logger';
import { deleteAll, hashedId, readQuery, reviseDoc, wasCreated } from '../core/index.js';

const ATTEMPT_LIMIT = 8;
const FIRST_RETRY_MINUTES = 5;
const RETRIES_PER_RUN = 200;

/** Stores `{ to, subject, text }` for delivery, once for each `key`, so that SMTP never holds up or undoes an action. */
export const queueMail = ({ db, now }, key, mail) =>
  wasCreated(
    db.doc(`mailQueue/${hashedId(...key)}`).create({ mail, attempts: 0, dueAt: now, createdAt: now }),
  );

export async function deliverMail({ db, mailer, now }, mailId) {
  const ref = db.doc(`mailQueue/${mailId}`);
  // Booking the next attempt first keeps a second run of the trigger from sending it too.
  const { before, after } = await reviseDoc(ref, (queued) => {
    if (!queued?.mail || (queued.attempts > 0 && queued.dueAt > now)) return null;
    const minutes = FIRST_RETRY_MINUTES * 2 ** queued.attempts;
    return { attempts: queued.attempts + 1, dueAt: shiftInstant(now, { minutes }) };
  });
  if (after === before) return;

  try {
    await mailer.send(after.mail);
  } catch (error) {
    warn('Mail was not accepted', { mailId, attempt: after.attempts, code: error.code });
    if (after.attempts < ATTEMPT_LIMIT) return;
  }
  // The emptied document stays for a while, as the proof that this key was dealt with.
  await ref.update({ mail: null, dueAt: null });
}

export async function retryMail(context) {
  const queue = context.db.collection('mailQueue');
  const due = await readQuery(queue.where('dueAt', '<=', context.now).limit(RETRIES_PER_RUN));
  for (const { id } of due) await deliverMail(context, id);
  await deleteAll(queue.where('createdAt', '<', shiftInstant(context.now, { days: -7 })));
}
