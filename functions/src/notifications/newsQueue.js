import { shiftInstant } from '@rinkday/domain';
import { chunk, noop } from 'es-toolkit';
import { error as logError } from 'firebase-functions/logger';
import { deleteAll, readQuery, writeAll } from '../core/index.js';
import { deliverNews } from './deliverNews.js';

const NEWS_PER_DOCUMENT = 50;
const OVERDUE_MINUTES = 10;
const KEPT_DAYS = 2;
const RETRIES_PER_RUN = 200;

// As JSON, since a key may hold nested lists, which Firestore does not store.
const enqueue = ({ db, now }, batch, news) =>
  batch.set(db.collection('newsQueue').doc(), { news: JSON.stringify(news), createdAt: now });

/** Stores what an action had to tell, so that its caller does not wait for recipients, push and mail. */
export const queueNews = (context, outbox) =>
  writeAll(context.db, chunk(outbox, NEWS_PER_DOCUMENT), (batch, news) => enqueue(context, batch, news));

/**
 * Queues the news of `tell(context)` in its change's own batch, so that neither is stored without the other.
 * Resolves to what must follow the commit: where no caller waits, the telling itself.
 */
export async function stageNews(context, batch, tell) {
  if (!context.outbox) return () => tell(context);
  const outbox = [];
  await tell({ ...context, outbox });
  for (const news of chunk(outbox, NEWS_PER_DOCUMENT)) enqueue(context, batch, news);
  return noop;
}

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
