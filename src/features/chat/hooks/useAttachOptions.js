import { getDocumentAsync } from 'expo-document-picker';
import { useTranslation } from 'react-i18next';
import { showError } from '@shared/feedback';
import { mediaKindOf, requireAccepted } from '@shared/libs/media.js';
import { pickImage, pickVideo, shrinkImage } from '@shared/libs/pickMedia.js';
import { useServices } from '@shared/libs/services.js';

const PHOTO = { longEdge: 1440 };
const NAME_LIMIT = 255;
const ICONS = { image: 'image-outline', video: 'video-outline', document: 'file-document-outline' };

const namedPhoto = (photo) => photo && { ...photo, name: 'photo.jpg' };

async function pickDocument() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const [{ uri, name, mimeType }] = assets;
  // A photo that is picked as a file must lose its location data too.
  if (mediaKindOf(mimeType) === 'image') return namedPhoto(await shrinkImage(uri, PHOTO));
  return { uri, name, mimeType: mimeType || 'application/octet-stream' };
}

const PICKERS = { image: () => pickImage(PHOTO).then(namedPhoto), video: pickVideo, document: pickDocument };

/** A menu option for each kind of file that the MediaStore takes. `onPicked` gets `{ attachment, localUri }`. */
export function useAttachOptions(onPicked) {
  const { t } = useTranslation('chat');
  const { media, files } = useServices();

  async function pick(kind) {
    const file = await PICKERS[kind](files);
    if (!file) return;
    const { uri, name, mimeType, width = 0, height = 0, durationSec = 0 } = file;
    const size = await files.sizeOf(uri);
    requireAccepted(media.accepts, { mimeType, size });
    onPicked({
      localUri: uri,
      attachment: { name: name.slice(-NAME_LIMIT), mimeType, size, width, height, durationSec },
    });
  }

  return media.accepts.kinds.map((kind) => ({
    label: t(`kind.${kind}`),
    icon: ICONS[kind],
    onPress: () => pick(kind).catch(showError),
  }));
}
