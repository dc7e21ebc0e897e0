import { shiftInstant } from '@rinkday/domain';
import { chunk } from 'es-toolkit';
import { error as logError } from 'firebase-functions/logger';
import { deleteAll, readQuery, writeAll } from '../core/index.js';
import { deliverNews } from './deliverNews.js';

const NEWS_PER_DOCUMENT = 50;
const OVERDUE_MINUTES = 10;
const KEPT_DAYS = 2;
const RETRIES_PER_RUN = 200;

/** Stores what an action had to tell, so that its caller does not wait for recipients, push and mail. */
export const queueNews = ({ db, now }, outbox) =>
  writeAll(db, chunk(outbox, NEWS_PER_DOCUMENT), (batch, news) =>
    // As JSON, since a key may hold nested lists, which Firestore does not store.
    batch.create(db.collection('newsQueue').doc(), { news: JSON.stringify(news), createdAt: now }),
  );

export async function deliverQueuedNews(context, { id, news, createdAt }) {
  await Promise.all(JSON.parse(news).map((one) => deliverNews({ ...context, now: createdAt }, one)));
  await context.db.doc(`newsQueue/${id}`).delete();
}

export async function retryNews(context) {
  const olderThan = (duration) =>
    context.db.collection('newsQueue').where('createdAt', '<', shiftInstant(context.now, duration));
  const overdue = olderThan({ minutes: -OVERDUE_MINUTES });
  for (const queued of await readQuery(overdue.limit(RETRIES_PER_RUN)))
    await deliverQueuedNews(context, queued).catch((error) => logError('News was not delivered', error));
  await deleteAll(olderThan({ days: -KEPT_DAYS }));
}

/** Takes a person's id out of the queue, without the others losing their news. */
export async function deliverNewsNaming(context, userId) {
  const queue = await readQuery(context.db.collection('newsQueue'));
  for (const queued of queue.filter(({ news }) => news.includes(userId)))
    await deliverQueuedNews(context, queued);
}
