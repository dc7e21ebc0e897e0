import { browserCalendar } from './browserCalendar.js';
import { controls, isPermitted } from './controls.js';

const blobAt = async (uri) => (await fetch(uri)).blob();

const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());

/** A blob cannot be changed, so this makes another from its slices. */
async function overwrite(uri, changes) {
  const blob = await blobAt(uri);
  const parts = [];
  let copied = 0;
  for (const { at, bytes } of [...changes].sort((a, b) => a.at - b.at)) {
    parts.push(blob.slice(copied, at), bytes);
    copied = at + bytes.length;
  }
  return URL.createObjectURL(new Blob([...parts, blob.slice(copied)], { type: blob.type }));
}

const download = (href, name) => Object.assign(document.createElement('a'), { href, download: name }).click();

async function shareFile(file) {
  const { name, mimeType, content, encoding } = file;
  controls.shared.push(file);
  const blob =
    encoding === 'base64'
      ? await blobAt(`data:${mimeType};base64,${content}`)
      : new Blob([content], { type: mimeType });
  download(URL.createObjectURL(blob), name);
}

/** What a browser lacks of a phone. Whatever is shared becomes a download. */
export const browserServices = {
  calendar: browserCalendar,
  files: {
    sizeOf: async (uri) => (await blobAt(uri)).size,
    readBytes: async (uri) => bytesOf(await blobAt(uri)),
    readPart: async (uri, at, length) => bytesOf((await blobAt(uri)).slice(at, at + length)),
    overwrite,
    // The picker counts in seconds here, and in milliseconds on a phone.
    secondsOf: (pickedVideo) => pickedVideo.duration,
  },
  sharing: {
    shareFile,
    shareStored: async ({ url, name }) => download(url, name),
    shareText: (content) => shareFile({ name: 'message.txt', mimeType: 'text/plain', content }),
    sharePdf: ({ name, html }) => shareFile({ name: `${name}.html`, mimeType: 'text/html', content: html }),
  },
  location: {
    findCity: async () =>
      isPermitted('location') ? { granted: true, city: 'Northtown' } : { granted: false, city: null },
  },
  openSettings: () => (controls.settingsOpened += 1),
};
