import { orderBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';

export const MESSAGE_LIMIT = 4000;

/** A thread remembers this many messages, so unread ones are counted without reading any. */
export const UNREAD_LIMIT = 20;

export const REPORT_REASONS = ['abuse', 'inappropriate', 'spam', 'other'];

const PREVIEW_LENGTH = 120;

/** What is left of a deleted message. It keeps its id, so a late retry cannot bring it back. */
export const removedMessage = (removedBy) => ({ text: '', attachment: null, removedBy });

const previewOf = ({ id, authorId, text, attachment, removedBy = null }) => ({
  id,
  authorId,
  text: [...text].slice(0, PREVIEW_LENGTH).join(''),
  attachment: attachment && pick(attachment, ['name', 'mimeType']),
  removedBy,
});

/** The thread once it knows of a new or removed message. Neither a repeat nor the order matters. */
export function threadWithMessage(thread, message) {
  const recent = thread.recent.filter(({ id }) => id !== message.id);
  if (!message.removedBy) recent.push(pick(message, ['id', 'authorId', 'sentAt']));
  const isLast = message.sentAt >= (thread.lastSentAt ?? '');
  return {
    ...thread,
    recent: orderBy(recent, ['sentAt'], ['desc']).slice(0, UNREAD_LIMIT),
    ...(isLast && { lastMessage: previewOf(message), lastSentAt: message.sentAt }),
  };
}

/** At most UNREAD_LIMIT. `ignoredIds` are the reader and those whom they block. */
export const countUnread = (thread, readAt, ignoredIds) =>
  thread.recent.filter(({ authorId, sentAt }) => sentAt > (readAt ?? '') && !ignoredIds.includes(authorId))
    .length;
