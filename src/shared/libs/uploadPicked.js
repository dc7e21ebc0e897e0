import { Refusal } from '@rinkday/domain';
import { isUnexpected } from './errors.js';

/** `media.upload` for a file picked a while ago, which the phone may have cleared from its cache since. */
export async function uploadPicked({ media, files }, file, onProgress, signal) {
  try {
    return await media.upload(file, onProgress, signal);
  } catch (error) {
    if (!isUnexpected(error)) throw error;
    const size = await files.sizeOf(file.uri).catch(() => 0);
    throw new Refusal(size > 0 ? 'refusal.uploadFailed' : 'refusal.fileMissing');
  }
}
