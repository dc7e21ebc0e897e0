import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { confirmed } from '@shared/data';
import { useServices } from '@shared/libs/services.js';
import { useSession } from '@shared/session';
import { postMessage } from '../services/chatApi.js';
import { createOutbox } from '../store/createOutbox.js';

const outboxes = new Map();

function outboxOf(uid, { db, callServer, ...services }) {
  async function post({ opensWithId, ...message }) {
    if (opensWithId) await confirmed(callServer('chat.openDirect', { userId: opensWithId }));
    await postMessage(db, message);
  }
  if (!outboxes.has(uid)) outboxes.set(uid, createOutbox({ ...services, uid, post }));
  return outboxes.get(uid);
}

export function closeOutbox(uid) {
  outboxes.get(uid)?.close();
  outboxes.delete(uid);
}

/** The signed-in account's outbox, which outlives the screen that a message was written on. */
export const useOutbox = () => outboxOf(useSession().uid, useServices());

export const useOutgoing = (threadId) =>
  useStore(
    useOutbox().store,
    useShallow(({ entries }) => entries.filter((entry) => entry.threadId === threadId)),
  );

export const useHasUnsentMessages = () =>
  useStore(useOutbox().store, ({ entries }) => entries.some(({ status }) => status !== 'sent'));

export const useDraft = (threadId) => useStore(useOutbox().store, ({ drafts }) => drafts[threadId] ?? '');
