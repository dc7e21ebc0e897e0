import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

async function shareFile({ name, mimeType, content, encoding = 'utf8' }) {
  const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|#%[\]]/g, '-'));
  file.create({ overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType });
}

export const deviceSharing = {
  shareText: (message) => Share.share({ message }),
  shareFile,
  async sharePdf({ name, html }) {
    const { base64 } = await printToFileAsync({ html, base64: true });
    await shareFile({ name, mimeType: 'application/pdf', content: base64, encoding: 'base64' });
  },
};
