import { Refusal } from '@rinkday/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const KB = 1024;
const MB = 1024 * KB;

export const formatBytes = (bytes) =>
  bytes < MB ? `${Math.ceil(bytes / KB)} KB` : `${Number((bytes / MB).toFixed(1))} MB`;

/** 'image', 'video' or 'document'. */
export const mediaKindOf = (mimeType) => /^(image|video)\//.exec(mimeType)?.[1] ?? 'document';

/** Refuses a file that a MediaStore's `accepts` rules out. */
export function requireAccepted({ kinds, maxBytes }, { mimeType, size }) {
  if (!kinds.includes(mediaKindOf(mimeType))) throw new Refusal('refusal.fileKind');
  if (size > maxBytes)
    throw new Refusal('refusal.fileTooLarge', { params: { limit: formatBytes(maxBytes) } });
}

/** Encodes a picture anew, at most `longEdge` pixels long, which also drops its location data. */
export async function shrinkImage(uri, { longEdge, format = SaveFormat.JPEG }) {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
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
