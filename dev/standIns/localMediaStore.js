import { Refusal } from '@rinkday/domain';
import { delay } from 'es-toolkit/promise';
import { File, Paths } from 'expo-file-system';
import { get, set } from 'idb-keyval';
import { requireAccepted } from '@shared/libs/media.js';
import { controls } from './controls.js';

const accepts = { kinds: ['image', 'video', 'document'], maxBytes: 200 * 1024 * 1024 };
const PROGRESS_STEPS = 10;

export const phoneShelf = {
  put: (key, uri) => new File(uri).copy(new File(Paths.document, key)),
  async urlFor(key) {
    const file = new File(Paths.document, key);
    return file.exists ? file.uri : null;
  },
};

export const browserShelf = {
  put: async (key, uri) => set(key, await (await fetch(uri)).blob()),
  async urlFor(key) {
    const blob = await get(key);
    return blob ? URL.createObjectURL(blob) : null;
  },
};

/** A MediaStore that keeps files on this device alone. `standIns.uploadFails` and `uploadMs` make it misbehave. */
export const createLocalMediaStore = ({ shelf, files, newId }) => ({
  accepts,
  urlFor: shelf.urlFor,

  async upload({ uri, mimeType }, onProgress) {
    requireAccepted(accepts, { mimeType, size: await files.sizeOf(uri) });
    for (let step = 0; step < PROGRESS_STEPS; step += 1) {
      onProgress?.(step / PROGRESS_STEPS);
      await delay(controls.uploadMs / PROGRESS_STEPS);
    }
    if (controls.uploadFails) throw new Refusal('refusal.uploadFailed');
    // A phone's video player goes by the file's extension.
    const key = newId() + (/\.\w{2,5}$/.exec(uri)?.[0] ?? '');
    await shelf.put(key, uri);
    onProgress?.(1);
    return key;
  },
});
