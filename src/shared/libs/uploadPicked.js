import { Refusal } from '@rinkday/domain';
import { isUnexpected } from './errors.js';
import { mediaKindOf } from './media.js';
import { removeLocation } from './videoLocation.js';

/**
 * `media.upload` for a file picked a while ago, which the phone may have cleared from its cache since.
 * Every video passes here, whichever picker it came from, and loses its location first.
 */
export async function uploadPicked({ media, files }, file, onProgress, signal) {
  try {
    const uri = mediaKindOf(file.mimeType) === 'video' ? await removeLocation(files, file.uri) : file.uri;
    return await media.upload({ ...file, uri }, onProgress, signal);
  } catch (error) {
    if (!isUnexpected(error)) throw error;
    const size = await files.sizeOf(file.uri).catch(() => 0);
    throw new Refusal(size > 0 ? 'refusal.uploadFailed' : 'refusal.fileMissing');
  }
}
