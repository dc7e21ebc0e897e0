import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
  writeBatch,
} from 'firebase/firestore';
import { confirmed } from '@shared/data';

// The badge stops counting at "9+".
export const UNREAD_SHOWN = 10;
const BATCH_SIZE = 200;

export const latestNotifications = (db, uid) =>
  query(collection(db, 'notifications'), where('userId', '==', uid), orderBy('createdAt', 'desc'));

export const unreadNotifications = (db, uid, count = UNREAD_SHOWN) =>
  query(latestNotifications(db, uid), where('readAt', '==', null), limit(count));

export const unreadAbout = (db, uid, topic, refId) =>
  query(
    collection(db, 'notifications'),
    where('userId', '==', uid),
    where('readAt', '==', null),
    where('topic', '==', topic),
    where('refId', '==', refId),
  );

export function markRead(db, notifications) {
  const batch = writeBatch(db);
  const readAt = new Date().toISOString();
  notifications.forEach(({ id }) => batch.update(doc(db, 'notifications', id), { readAt }));
  return confirmed(batch.commit());
}

export async function markAllRead(db, uid) {
  const { docs } = await getDocsFromServer(unreadNotifications(db, uid, BATCH_SIZE));
  await markRead(db, docs);
  if (docs.length === BATCH_SIZE) await markAllRead(db, uid);
}
