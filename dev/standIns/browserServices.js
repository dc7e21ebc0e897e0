import { controls, isPermitted } from './controls.js';

const blobAt = async (uri) => (await fetch(uri)).blob();

async function shareFile(file) {
  const { name, mimeType, content, encoding } = file;
  controls.shared.push(file);
  const blob =
    encoding === 'base64'
      ? await blobAt(`data:${mimeType};base64,${content}`)
      : new Blob([content], { type: mimeType });
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: name }).click();
}

/** What a browser lacks of a phone. Whatever is shared becomes a download. */
export const browserServices = {
  files: {
    sizeOf: async (uri) => (await blobAt(uri)).size,
    readBytes: async (uri) => new Uint8Array(await (await blobAt(uri)).arrayBuffer()),
  },
  sharing: {
    shareFile,
    shareText: (content) => shareFile({ name: 'message.txt', mimeType: 'text/plain', content }),
    sharePdf: ({ name, html }) => shareFile({ name: `${name}.html`, mimeType: 'text/html', content: html }),
  },
  location: {
    findCity: async () =>
      isPermitted('location') ? { granted: true, city: 'Northtown' } : { granted: false, city: null },
  },
  openSettings: () => (controls.settingsOpened += 1),
};
