import { isActive, readThreadId } from '@rinkday/domain';
import { readDoc, readQuery } from '../core/index.js';
import { notify } from '../notifications/index.js';
import { readRoster } from '../people/index.js';
import { t } from './texts.js';
import { noteMessage } from './threads.js';

async function newsOf(context, threadId) {
  const { teamId, personIds } = readThreadId(threadId);
  if (!teamId) return { kind: 'directMessage', userIds: personIds, text: t('directMessage') };
  const [team, roster] = await Promise.all([
    readDoc(context.db.doc(`teams/${teamId}`)),
    readRoster(context, teamId),
  ]);
  return {
    kind: 'teamMessage',
    userIds: roster.filter(isActive).map((spot) => spot.userId),
    text: t('teamMessage', { team: team.name }),
  };
}

/** Follows each new message: updates the thread's summary, and tells those who have not been told yet. */
export async function deliverMessage(context, { threadId, messageId }) {
  const { db } = context;
  const message = await noteMessage(db, { threadId, messageId });
  if (!message || message.removedBy) return;

  const [news, muting, blocking] = await Promise.all([
    newsOf(context, threadId),
    readQuery(db.collection('readMarks').where('mutedIds', 'array-contains', threadId).select()),
    readQuery(db.collection('blocks').where('userIds', 'array-contains', message.authorId).select()),
  ]);
  await notify(context, {
    ...news,
    key: ['chat', threadId],
    renew: true,
    exceptIds: [message.authorId, ...[...muting, ...blocking].map(({ id }) => id)],
    topic: 'chat',
    refId: threadId,
    link: `/messages/${threadId}`,
  });
}
