import { Refusal } from '@rinkday/domain';
import { delay } from 'es-toolkit/promise';
import { requireAccepted, unlessCancelled } from '../../src/shared/libs/media.js';
import { controls } from './controls.js';

const accepts = { kinds: ['image', 'video', 'document'], maxBytes: 200 * 1024 * 1024 };
const PROGRESS_STEPS = 10;

// The demo club's clips are in dev/public, which the dev server at `origin` serves to every device.
const isDemoClip = (key) => /^clips\/\w+\.mp4$/.test(key);

/** A MediaStore that keeps files on this device alone. `standIns.uploadFails` and `uploadMs` make it misbehave. */
export const createLocalMediaStore = ({ shelf, files, newId, origin }) => ({
  accepts,
  urlFor: async (key) => (isDemoClip(key) ? `${origin}/${key}` : shelf.urlFor(key)),
  remove: shelf.remove,

  async upload({ uri, mimeType }, onProgress, signal) {
    requireAccepted(accepts, { mimeType, size: await files.sizeOf(uri) });
    for (let step = 0; step < PROGRESS_STEPS; step += 1) {
      onProgress?.(step / PROGRESS_STEPS);
      await unlessCancelled(delay(controls.uploadMs / PROGRESS_STEPS), signal);
    }
    if (controls.uploadFails) throw new Refusal('refusal.uploadFailed');
    // A phone's video player goes by the file's extension.
    const key = newId() + (/\.\w{2,5}$/.exec(uri)?.[0] ?? '');
    await shelf.put(key, uri);
    onProgress?.(1);
    return key;
  },
});
