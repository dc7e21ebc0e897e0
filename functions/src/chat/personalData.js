import { newThread, threadWithMessage, UNREAD_LIMIT } from '@rinkday/domain';
import { pick, uniq } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { dataOf, deleteAll, readDoc, readQuery, reviseDoc, writeAll } from '../core/index.js';
import { directThreadsOf, messagesIn, threadRef, withInstant } from './threads.js';

const writtenBy = (db, user) => db.collectionGroup('messages').where('authorId', '==', user.id);
const ownDocuments = (db, user) =>
  ['blocks', 'readMarks', 'moderators'].map((name) => db.doc(`${name}/${user.id}`));
const threadIdOf = (message) => message.ref.parent.parent.id;

const summariseWithout = (db, threadId, user) =>
  reviseDoc(threadRef(db, threadId), async (stored) => {
    const latest = await readQuery(messagesIn(db, threadId).orderBy('sentAt', 'desc').limit(UNREAD_LIMIT));
    const kept = latest.filter(({ authorId }) => authorId !== user.id).map(withInstant);
    const thread = kept.reduce(threadWithMessage, newThread(threadId));
    // Older messages may be left, and a thread with no time is not listed.
    return (
      stored && {
        ...pick(thread, ['recent', 'lastMessage']),
        lastSentAt: thread.lastSentAt ?? stored.lastSentAt,
      }
    );
  });

async function strikeFrom(collection, field, user) {
  const listing = await readQuery(collection.where(field, 'array-contains', user.id).select());
  await writeAll(collection.firestore, listing, (batch, { id }) =>
    batch.update(collection.doc(id), { [field]: FieldValue.arrayRemove(user.id) }),
  );
}

export async function eraseChatOf({ db }, { user }) {
  const direct = await readQuery(directThreadsOf(db, user.id).select());
  await writeAll(db, direct, (batch, { id }) => batch.update(threadRef(db, id), { closed: true }));

  // Summaries go first, since a second run after a crash finds them by the messages.
  const { docs } = await writtenBy(db, user).select().get();
  for (const threadId of uniq(docs.map(threadIdOf))) await summariseWithout(db, threadId, user);
  await deleteAll(writtenBy(db, user));
  await deleteAll(db.collection('messageReports').where('message.authorId', '==', user.id));

  await Promise.all([
    strikeFrom(db.collection('messageReports'), 'reporterIds', user),
    strikeFrom(db.collection('blocks'), 'userIds', user),
    ...ownDocuments(db, user).map((ref) => ref.delete()),
  ]);
}

export async function exportChatOf({ db }, { user }) {
  const [{ docs }, blocks, marks, moderator] = await Promise.all([
    writtenBy(db, user).get(),
    ...ownDocuments(db, user).map((ref) => readDoc(ref)),
  ]);
  return {
    messages: docs.map((message) => ({ ...withInstant(dataOf(message)), threadId: threadIdOf(message) })),
    blockedUserIds: blocks?.userIds ?? [],
    mutedThreadIds: marks?.mutedIds ?? [],
    isModerator: moderator !== null,
  };
}
