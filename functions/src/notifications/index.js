import { shiftInstant } from '@rinkday/domain';
import { deleteAll, readQuery } from '../core/index.js';
import { deliverMail, retryMail } from './mailQueue.js';
import { deliverNewsNaming, deliverQueuedNews, retryNews } from './newsQueue.js';

export { queueMail } from './mailQueue.js';
export { queueNews, stageNews } from './newsQueue.js';
export { notify } from './notify.js';

const KEPT_DAYS = 180;

const ownedBy = (db, collection, user) => db.collection(collection).where('userId', '==', user.id);

export const notifications = {
  triggers: {
    deliverNews: {
      onCreated: 'newsQueue/{id}',
      run: (context, { params, data }) => deliverQueuedNews(context, { ...data, ...params }),
    },
    deliverMail: {
      onCreated: 'mailQueue/{mailId}',
      run: (context, { params }) => deliverMail(context, params.mailId),
    },
  },
  on: {
    async upkeep(context) {
      const { db, now } = context;
      await retryNews(context);
      await retryMail(context);
      await deleteAll(
        db.collection('notifications').where('createdAt', '<', shiftInstant(now, { days: -KEPT_DAYS })),
      );
    },
    async personDeleted(context, { user }) {
      const { db } = context;
      await deliverNewsNaming(context, user.id);
      await deleteAll(ownedBy(db, 'notifications', user));
      if (user.email) await deleteAll(db.collection('mailQueue').where('mail.to', '==', user.email));
    },
    personExported: ({ db }, { user }) => readQuery(ownedBy(db, 'notifications', user)),
  },
};
