import { readWhereIn, writeAll } from '../core/index.js';

/** The PushService without a vendor: flags the stored notification, and the running app raises it. */
export const createAlertPush = (db) => ({
  async send(userIds, kind, refId) {
    const notifications = db.collection('notifications');
    const unread = notifications
      .where('kind', '==', kind)
      .where('refId', '==', refId)
      .where('readAt', '==', null);
    const quiet = await readWhereIn(unread.where('alert', '==', false), 'userId', userIds);
    await writeAll(db, quiet, (batch, { id }) => batch.update(notifications.doc(id), { alert: true }));
  },
});
