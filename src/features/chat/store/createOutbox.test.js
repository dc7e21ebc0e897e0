import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Refusal } from '@rinkday/domain';
import { waitFor } from '@testing-library/react-native';
import { createOutbox } from './createOutbox.js';

const OFFLINE = new Refusal('refusal.unreachable');
const PHOTO = { localUri: 'file:///photo.jpg', attachment: { mimeType: 'image/jpeg' } };
const never = () => new Promise(() => {});
const opened = [];

/** Each call is a new start of the app. */
async function start({ uid = 'dana', post = jest.fn(), upload = jest.fn(async () => 'key'), size = 1 } = {}) {
  const media = { upload, remove: jest.fn(async () => {}) };
  const services = {
    media,
    files: { sizeOf: async () => size },
    newId: randomUUID,
    crashReporter: { report: jest.fn() },
  };
  const outbox = createOutbox({ ...services, uid, post });
  opened.push(outbox);
  await outbox.sendWaiting();
  return {
    ...outbox,
    media,
    posted: () => post.mock.calls.map(([entry]) => entry),
    entries: () => outbox.store.getState().entries,
  };
}

afterEach(() => {
  opened.splice(0).forEach((outbox) => outbox.close());
  return AsyncStorage.clear();
});

test('a send that hangs is repeated after a restart, under the same id, and only by its author', async () => {
  const before = await start({ post: jest.fn(never) });
  before.send({ text: 'Running late' });
  const [{ id }] = before.entries();

  expect((await start({ uid: 'jules' })).posted()).toEqual([]);
  expect((await start()).posted()).toMatchObject([{ id, text: 'Running late' }]);
  expect((await start()).posted()).toEqual([]);
});

test('a retry and a returning connection at once send each message once, in order', async () => {
  const post = jest.fn().mockRejectedValue(OFFLINE);
  const outbox = await start({ post });
  await Promise.all(['One', 'Two'].map((text) => outbox.send({ text })));
  expect(outbox.entries()).toMatchObject([{ status: 'unsent' }, { status: 'unsent' }]);

  post.mockReset();
  await Promise.all([outbox.sendWaiting(), outbox.retry(outbox.entries()[0].id)]);
  expect(outbox.posted()).toMatchObject([{ text: 'One' }, { text: 'Two' }]);
});

test('a refused message keeps its reason, and waits for the user', async () => {
  const outbox = await start({ post: jest.fn().mockRejectedValue({ code: 'permission-denied' }) });
  await outbox.send({ text: 'Hello' });
  await outbox.sendWaiting();
  expect(outbox.posted()).toHaveLength(1);
  expect(outbox.entries()).toMatchObject([
    { status: 'unsent', failure: "You don't have permission to do that." },
  ]);
});

test('text does not wait for an upload', async () => {
  const outbox = await start({ upload: never });
  outbox.send(PHOTO);
  await outbox.send({ text: 'Photo coming' });
  expect(outbox.posted()).toMatchObject([{ text: 'Photo coming' }]);
});

test('a file is uploaded once however often its message fails, and removed when that is discarded', async () => {
  const outbox = await start({ post: jest.fn().mockRejectedValue(OFFLINE) });
  await outbox.send(PHOTO);
  await outbox.sendWaiting();
  expect(outbox.media.upload).toHaveBeenCalledTimes(1);

  outbox.discard(outbox.entries()[0].id);
  expect(outbox.media.remove).toHaveBeenCalledWith('key');
  expect(outbox.entries()).toEqual([]);
});

test.each([
  [1, /upload failed/],
  [0, /has been removed/],
])('a failed upload of a file with %i bytes left says %s', async (size, failure) => {
  const outbox = await start({ size, upload: jest.fn().mockRejectedValue(new Error('No such file')) });
  await outbox.send(PHOTO);
  expect(outbox.entries()[0].failure).toMatch(failure);
});

test('a send that fails after sign-out stores nothing', async () => {
  let fail;
  const outbox = await start({ post: jest.fn(() => new Promise((_, reject) => (fail = reject))) });
  const sending = outbox.send({ text: 'Private' });
  await waitFor(() => expect(fail).toBeDefined());
  outbox.close();
  await AsyncStorage.clear();
  fail(OFFLINE);
  await sending;
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
