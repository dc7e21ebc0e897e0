import { hasAccount } from '@rinkday/domain';
import { compact, difference } from 'es-toolkit';
import { error as logError } from 'firebase-functions/logger';
import { hashedId, readByIds, wasCreated, writeAll } from '../core/index.js';
import { queueMail } from './mailQueue.js';
import { t } from './texts.js';

/** Writes the in-app notifications, then pushes and queues mail as each account's toggles allow. */
export async function deliverNews(
  context,
  { key, userIds, exceptIds, topic, kind, refId, text, link, byMail = false, renew = false },
) {
  const { db, now } = context;
  const collection = db.collection('notifications');
  const recipients = (await findRecipients(context, userIds, exceptIds)).map((recipient) => ({
    ...recipient,
    notificationId: hashedId(...key, recipient.id),
  }));

  if (renew) {
    const earlier = await readByIds(
      collection,
      recipients.map(({ notificationId }) => notificationId),
    );
    const read = earlier.filter(({ readAt }) => readAt);
    await writeAll(db, read, (batch, { id }) => batch.delete(collection.doc(id)));
  }

  const writer = db.bulkWriter({ throttling: false });
  const content = { topic, kind, refId, text, link, createdAt: now, readAt: null, alert: false };
  const creations = recipients.map(({ id, notificationId, aboutIds }) =>
    wasCreated(writer.create(collection.doc(notificationId), { ...content, userId: id, aboutIds })),
  );
  const [isNew] = await Promise.all([Promise.all(creations), writer.close()]);
  const told = recipients.filter((_, index) => isNew[index]);

  const pushIds = told.filter((user) => user.notify[topic]).map(({ id }) => id);
  const mailed = told.filter((user) => byMail && user.notify.email && user.email);
  const mail = { subject: text, text: t('mailBody', { text, link: context.linkTo(link) }) };
  await Promise.all([
    // A vendor's failure must not turn a change that was made into an error.
    pushIds.length > 0 &&
      context.push.send(pushIds, kind, refId, text).catch((error) => logError('Push failed', error)),
    ...mailed.map((user) => queueMail(context, [user.notificationId], { ...mail, to: user.email })),
  ]);
}

/** The accounts behind these people, each with the dependents (`aboutIds`) on whose behalf it hears. */
async function findRecipients({ db }, userIds, exceptIds) {
  const users = db.collection('users');
  const people = await readByIds(users, compact(userIds));
  const guardianIds = people.flatMap((person) => person.guardianIds);
  const guardians = await readByIds(users, difference(guardianIds, userIds));
  return [...people.filter(hasAccount), ...guardians]
    .filter((account) => !exceptIds.includes(account.id))
    .map((account) => ({
      ...account,
      aboutIds: people.filter((person) => person.guardianIds.includes(account.id)).map(({ id }) => id),
    }));
}
