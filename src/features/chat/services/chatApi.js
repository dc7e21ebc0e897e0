import {
  arrayRemove,
  arrayUnion,
  collection,
  doc,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import { confirmed, createOnce } from '@shared/data';

export const threadDoc = (db, threadId) => doc(db, 'threads', threadId);

export const readMarksDoc = (db, uid) => doc(db, 'readMarks', uid);

export const blocksDoc = (db, uid) => doc(db, 'blocks', uid);

export const moderatorDoc = (db, uid) => doc(db, 'moderators', uid);

/** Those in which something has been said. */
export const directThreads = (db, personIds) =>
  query(
    collection(db, 'threads'),
    where('personIds', 'array-contains-any', personIds),
    where('lastSentAt', '>', ''),
    orderBy('lastSentAt', 'desc'),
  );

const messagesIn = (db, threadId) => collection(threadDoc(db, threadId), 'messages');

export const latestMessages = (db, threadId) => query(messagesIn(db, threadId), orderBy('sentAt', 'desc'));

export const latestReports = (db, teamId) =>
  query(collection(db, 'messageReports'), where('teamId', '==', teamId), orderBy('reportedAt', 'desc'));

export const postMessage = (db, { id, threadId, authorId, text, attachment }) =>
  createOnce(doc(messagesIn(db, threadId), id), { authorId, text, attachment, sentAt: serverTimestamp() });

const changeMarks = (db, uid, changes) => confirmed(setDoc(readMarksDoc(db, uid), changes, { merge: true }));

export const markThreadRead = (db, uid, threadId, sentAt) =>
  changeMarks(db, uid, { readAt: { [threadId]: sentAt } });

export const setThreadMuted = (db, uid, threadId, isMuted) =>
  changeMarks(db, uid, { mutedIds: isMuted ? arrayUnion(threadId) : arrayRemove(threadId) });
