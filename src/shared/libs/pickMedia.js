import { Refusal } from '@rinkday/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { requireKnownFormat } from './videoLocation.js';

/** Encodes a picture anew, at most `longEdge` pixels long, which also drops its location data. */
export async function shrinkImage(uri, { longEdge, format = SaveFormat.JPEG }) {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync().catch(() => Promise.reject(new Refusal('refusal.fileUnreadable')));
  if (Math.max(image.width, image.height) > longEdge) {
    image = await context
      .resize(image.width > image.height ? { width: longEdge } : { height: longEdge })
      .renderAsync();
  }
  const saved = await image.saveAsync({ format, compress: 0.7 });
  return { uri: saved.uri, width: saved.width, height: saved.height, mimeType: `image/${format}` };
}

/** A picture from the library, shrunk, or null when the user backs out. */
export async function pickImage(options) {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return canceled ? null : shrinkImage(assets[0].uri, options);
}

/** A video from the library, or null when the user backs out. The file stays on disk, unread. */
export async function pickVideo(files) {
  const { canceled, assets } = await launchImageLibraryAsync({
    mediaTypes: ['videos'],
    // Otherwise a video that iOS has moved to iCloud can fail to open.
    shouldDownloadFromNetwork: true,
  });
  if (canceled) return null;
  const [video] = assets;
  await requireKnownFormat(files, video.uri);
  const seconds = files.secondsOf(video);
  if (!(Number.isFinite(seconds) && seconds > 0)) throw new Refusal('refusal.fileUnreadable');
  return {
    uri: video.uri,
    name: video.fileName ?? 'video.mp4',
    mimeType: video.mimeType ?? 'video/mp4',
    size: await files.sizeOf(video.uri),
    durationSec: Math.max(Math.round(seconds), 1),
  };
}
