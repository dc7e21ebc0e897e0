import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit/function';
import { pickBy } from 'es-toolkit/object';
import { Mutex } from 'es-toolkit/promise';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { accountKey } from '@shared/libs/deviceStorage.js';
import { describeError, isUnexpected, isUnreachable } from '@shared/libs/errors.js';
import { uploadPicked } from '@shared/libs/uploadPicked.js';

// A sent message stays in view for this long, so that it does not blink out before its listener has it.
const HANDOVER_MS = 5000;

const UNSENT = { status: 'unsent', progress: null };

const storedPart = ({ entries, drafts }) => ({
  drafts,
  entries: entries.filter(({ status }) => status !== 'sent').map((entry) => ({ ...entry, ...UNSENT })),
});

/**
 * One account's drafts and the messages that the server has yet to confirm, kept across restarts.
 * An entry is a message with a `status`: sending, unsent or sent. An unsent one has a `failure`
 * unless all that it lacks is a connection. `post(entry)` must be safe to repeat.
 */
export function createOutbox({ uid, post, media, files, newId, crashReporter }) {
  const store = createStore(
    persist(() => ({ entries: [], drafts: {} }), {
      name: accountKey(uid, 'outbox'),
      storage: createJSONStorage(() => AsyncStorage),
      partialize: storedPart,
      skipHydration: true,
    }),
  );
  const restored = store.persist.rehydrate();
  const turn = new Mutex();
  const controllers = new Map();

  const find = (id) => store.getState().entries.find((entry) => entry.id === id);
  const setEntries = (revise) => store.setState(({ entries }) => ({ entries: revise(entries) }));
  const change = (id, fields) =>
    setEntries((entries) => entries.map((entry) => (entry.id === id ? { ...entry, ...fields } : entry)));

  function forget(id) {
    controllers.get(id)?.abort();
    controllers.delete(id);
    setEntries((entries) => entries.filter((entry) => entry.id !== id));
  }

  async function upload({ id, localUri, attachment }, signal) {
    const file = { uri: localUri, mimeType: attachment.mimeType, ownerId: uid };
    const storageKey = await uploadPicked(
      { media, files },
      file,
      (progress) => change(id, { progress }),
      signal,
    );
    change(id, { attachment: { ...attachment, storageKey }, progress: null });
  }

  // Messages arrive in the order written, but none waits for another's upload.
  async function postInTurn(id, signal) {
    await turn.acquire();
    try {
      if (!signal.aborted) await post(find(id));
    } finally {
      turn.release();
    }
  }

  async function deliver(id) {
    const entry = find(id);
    if (entry?.status !== 'unsent') return;
    const controller = new AbortController();
    const { signal } = controller;
    controllers.set(id, controller);
    change(id, { status: 'sending', failure: null });
    try {
      if (entry.attachment && !entry.attachment.storageKey) await upload(entry, signal);
      await postInTurn(id, signal);
      if (signal.aborted) return;
      change(id, { status: 'sent' });
      const timer = setTimeout(() => forget(id), HANDOVER_MS);
      signal.addEventListener('abort', () => clearTimeout(timer));
    } catch (error) {
      if (signal.aborted) return;
      if (isUnexpected(error)) crashReporter.report(error);
      change(id, { ...UNSENT, failure: isUnreachable(error) ? null : describeError(error) });
    }
  }

  return {
    store,
    retry: deliver,
    forget,

    /** `fields` has the `threadId`, and `text` or an `attachment` with its `localUri`. */
    send(fields) {
      const id = newId();
      const message = { id, authorId: uid, text: '', attachment: null, sentAt: new Date().toISOString() };
      setEntries((entries) => [...entries, { ...message, ...fields, ...UNSENT }]);
      return deliver(id);
    },

    /** Cancels an upload, or gives up on an unsent message. */
    discard(id) {
      const storageKey = find(id)?.attachment?.storageKey;
      forget(id);
      if (storageKey) media.remove(storageKey).catch(noop);
    },

    async sendWaiting() {
      await restored;
      const waiting = store.getState().entries.filter(({ failure }) => !failure);
      await Promise.all(waiting.map(({ id }) => deliver(id)));
    },

    setDraft: (threadId, text) =>
      store.setState(({ drafts }) => ({ drafts: pickBy({ ...drafts, [threadId]: text }, Boolean) })),

    /** After this, nothing more is sent or stored for the account. */
    close: () => controllers.forEach((controller) => controller.abort()),
  };
}
