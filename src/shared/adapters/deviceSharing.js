import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

// In points. iOS prints to the paper's edge without them; Android takes the page's own CSS.
const MARGINS = { top: 34, right: 34, bottom: 34, left: 34 };

const cacheFile = (name) => new File(Paths.cache, name.replace(/^\.+|[\\/:*?"<>|#%[\]]/g, '-'));

async function shareFile({ name, mimeType, content, encoding = 'utf8' }) {
  const file = cacheFile(name);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType });
}

/** `url` is what a MediaStore's `urlFor` gave. The share sheet wants a local file, and shows its name. */
async function shareStored({ url, name, mimeType }) {
  if (url.startsWith('data:'))
    return shareFile({ name, mimeType, content: url.split(',').at(-1), encoding: 'base64' });
  const file = cacheFile(name);
  if (url.startsWith('file:')) await new File(url).copy(file, { overwrite: true });
  else await File.downloadFileAsync(url, file, { idempotent: true });
  await shareAsync(file.uri, { mimeType });
}

export const deviceSharing = {
  shareText: (message) => Share.share({ message }),
  shareFile,
  shareStored,
  async sharePdf({ name, html }) {
    const { base64 } = await printToFileAsync({ html, base64: true, margins: MARGINS });
    await shareFile({ name, mimeType: 'application/pdf', content: base64, encoding: 'base64' });
  },
};
