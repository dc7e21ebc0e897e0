import { chatSideOf, isBlockedBetween, newThread, readThreadId, threadWithMessage } from '@rinkday/domain';
import { readByIds, readDoc, readQuery, reviseDoc } from '../core/index.js';

export const threadRef = (db, threadId) => db.doc(`threads/${threadId}`);

export const messagesIn = (db, threadId) => threadRef(db, threadId).collection('messages');

export const directThreadsOf = (db, personId) =>
  db.collection('threads').where('personIds', 'array-contains', personId);

/** A phone's clock cannot be trusted to order a thread, so `sentAt` is stored as the server's timestamp. */
export const withInstant = (message) => ({ ...message, sentAt: message.sentAt.toDate().toISOString() });

export async function readMessage(db, { threadId, messageId }) {
  const message = await readDoc(messagesIn(db, threadId).doc(messageId));
  return message && withInstant(message);
}

/** Brings the thread's summary up to date with a message as it is now, and returns that message. */
export async function noteMessage(db, place) {
  let message;
  await reviseDoc(threadRef(db, place.threadId), async (thread) => {
    message = await readMessage(db, place);
    return message && threadWithMessage(thread ?? newThread(place.threadId), message);
  });
  return message;
}

/** A direct thread is closed by a block between its two sides, or by a deleted account. */
export async function mustBeClosed(db, threadId) {
  const people = await readByIds(db.collection('users'), readThreadId(threadId).personIds);
  if (people.length < 2) return true;
  return isBlockedBetween(people, await readByIds(db.collection('blocks'), people.flatMap(chatSideOf)));
}

export const reviewClosing = (db, threadId) =>
  reviseDoc(threadRef(db, threadId), async (thread) => {
    const closed = await mustBeClosed(db, threadId);
    return closed !== thread.closed && { closed };
  });

/** Blocks come and go with a child's guardians, and leave to write the first message must be asked again. */
export async function reviewThreadsOf({ db }, { user }) {
  for (const { id } of await readQuery(directThreadsOf(db, user.id).select())) {
    await threadRef(db, id).update({ openerIds: [] });
    await reviewClosing(db, id);
  }
}
