import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { confirmed } from '@shared/data/confirmed.js';
import { createOnce } from '@shared/data/createOnce.js';

// The library's own mock is written for Jest.
vi.stubGlobal('jest', vi);
const { default: storage } =
  await import('@react-native-async-storage/async-storage/jest/async-storage-mock.js');

vi.doMock('@react-native-async-storage/async-storage', () => ({ default: storage }));
// The rest of that folder needs React Native.
vi.doMock('@shared/data', () => ({ confirmed, createOnce }));

const { postMessage, setThreadMuted } = await import('@features/chat/services/chatApi.js');
const { createOutbox } = await import('@features/chat/store/createOutbox.js');
const { sendGameEvents } = await import('@features/games/services/gameApi.js');
const { createScoringQueue } = await import('@features/games/store/scoringQueue.js');

export { setThreadMuted, storage };

/** The app's own scoring queue and chat outbox, on `storage`. With a `failure`, all that they send meets it. */
export async function openPhoneStores(uid, db, failure) {
  const crashReporter = { report: vi.fn() };
  const through =
    (write) =>
    (...parts) =>
      failure ? Promise.reject(failure) : write(db, ...parts);
  const queue = createScoringQueue({ uid, send: through(sendGameEvents), crashReporter });
  const outbox = createOutbox({ uid, post: through(postMessage), newId: randomUUID, crashReporter });
  await Promise.all([queue.open(), outbox.store.persist.rehydrate()]);
  return { queue, outbox, crashReporter };
}
