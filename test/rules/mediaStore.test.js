// The contract that every MediaStore keeps. A new adapter gets a row in STORES and must pass it all.
import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { browserServices } from '../../dev/standIns/browserServices.js';
import { controls } from '../../dev/standIns/controls.js';
import { createLocalMediaStore } from '../../dev/standIns/localMediaStore.js';
import { createFirestoreMediaStore } from '../../src/shared/adapters/firestoreMediaStore.js';
import { outcomeOf } from '../functions/support/testServer.js';
import { startRulesServer } from './support/rulesTable.js';

// Node has no IndexedDB. The browser tests use the real one.
const blobs = new Map();
vi.doMock('idb-keyval', () => ({
  get: async (key) => blobs.get(key),
  set: async (key, blob) => void blobs.set(key, blob),
  del: async (key) => void blobs.delete(key),
}));
const { browserShelf } = await import('../../dev/standIns/browserShelf.js');

const STORES = {
  'the release store': createFirestoreMediaStore,
  'the local store': (services) => createLocalMediaStore({ ...services, shelf: browserShelf }),
};
const MIME_TYPES = { image: 'image/jpeg', video: 'video/mp4', document: 'application/pdf' };
const BYTES = Uint8Array.from({ length: 256 }, (_, index) => index);

const server = startRulesServer();
let owner;
beforeAll(async () => void (owner = await server.signUp()));

const fileOf = (mimeType = MIME_TYPES.image) => ({
  uri: URL.createObjectURL(new Blob([BYTES], { type: mimeType })),
  mimeType,
  ownerId: owner.id,
});
const open = (createStore, files) =>
  createStore({
    db: server.clientFor(owner),
    files: { ...browserServices.files, ...files },
    newId: randomUUID,
  });

describe.each(Object.entries(STORES))('%s', (_name, createStore) => {
  test.each(Object.entries(MIME_TYPES))(
    'serves a %s unchanged after a restart, or says it takes none',
    async (kind, mimeType) => {
      const store = open(createStore);
      const uploading = store.upload(fileOf(mimeType));
      if (!store.accepts.kinds.includes(kind))
        return expect(await outcomeOf(uploading)).toBe('refusal.fileKind');

      const served = await fetch(await open(createStore).urlFor(await uploading));
      expect(served.headers.get('content-type')).toBe(mimeType);
      expect([...new Uint8Array(await served.arrayBuffer())]).toEqual([...BYTES]);
    },
  );

  test('gives each upload its own key, too long to guess and short enough to store', async () => {
    const store = open(createStore);
    const file = fileOf();
    const [first, second] = [await store.upload(file), await store.upload(file)];
    expect(first).toMatch(/^.{20,300}$/);
    expect(second).not.toBe(first);
  });

  test('reports progress that rises from 0 to 1', async () => {
    const steps = [];
    await open(createStore).upload(fileOf(), (progress) => steps.push(progress));
    expect([steps[0], steps.at(-1)]).toEqual([0, 1]);
    expect(steps).toEqual(steps.toSorted((a, b) => a - b));
  });

  test('refuses a file over its limit by name, without reading it', async () => {
    const { maxBytes } = open(createStore).accepts;
    const store = open(createStore, { sizeOf: async () => maxBytes + 1 });
    await expect(store.upload({ ...fileOf(), uri: 'blob:unreadable' })).rejects.toMatchObject({
      reason: 'refusal.fileTooLarge',
      params: { limit: expect.stringMatching(/^\d+ [KM]B$/) },
    });
  });

  test('rejects when the file has gone from the phone', async () => {
    const file = fileOf();
    URL.revokeObjectURL(file.uri);
    await expect(open(createStore).upload(file)).rejects.toBeDefined();
  });

  test('stops when cancelled', async () => {
    const controller = new AbortController();
    const uploading = open(createStore).upload(fileOf(), () => controller.abort(), controller.signal);
    expect(await outcomeOf(uploading)).toBe('refusal.uploadCancelled');
  });

  test.each([randomUUID(), 'another/store/key.mp4', 'other/key'])(
    'has no address for the unknown key %#',
    async (key) => {
      expect(await open(createStore).urlFor(key)).toBeNull();
    },
  );

  test('removes a file, also twice', async () => {
    const store = open(createStore);
    const key = await store.upload(fileOf());
    await store.remove(key);
    await store.remove(key);
    expect(await store.urlFor(key)).toBeNull();
  });
});

test('the local store can be set to fail', async () => {
  vi.spyOn(controls, 'uploadFails', 'get').mockReturnValue(true);
  expect(await outcomeOf(open(STORES['the local store']).upload(fileOf()))).toBe('refusal.uploadFailed');
  vi.restoreAllMocks();
});
