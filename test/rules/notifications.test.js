import { notify, queueNews } from '../../functions/src/notifications/index.js';
import { rulesTable, serverOwned } from './support/rulesTable.js';

async function arrange({ player }, server) {
  const news = { topic: 'team', kind: 'news', refId: 'r', text: 'News', link: '/', byMail: true };
  await notify(server.contextFor(), { ...news, key: ['news'], userIds: [player.id] });
  const [notification] = await server.notificationsOf(player);
  const [mail] = await server.readAll('mailQueue', 'mail.to', player.email);
  await queueNews(server.contextFor(), [news]);
  const [queued] = await server.db.collection('newsQueue').listDocuments();
  return { notification, mail, queued };
}

const edit =
  (changes) =>
  (db, { notification }) =>
    db.doc(`notifications/${notification.id}`).update(changes);

rulesTable(arrange, [
  ...serverOwned('notifications', ['player'], ({ notification }) => `notifications/${notification.id}`),
  [
    "notifications: list a person's",
    ['player'],
    (db, { player }) => db.collection('notifications').where('userId', '==', player.id).get(),
  ],
  ['notifications: mark read', ['player'], edit({ readAt: '2027-10-01T12:00:00.000Z' })],
  ['notifications: mark read with something else', [], edit({ readAt: 7 })],
  ['notifications: rewrite', [], edit({ text: 'Other news' })],
  ...serverOwned('newsQueue', [], ({ queued }) => queued.path),
  ...serverOwned('mailQueue', [], ({ mail }) => `mailQueue/${mail.id}`),
]);
