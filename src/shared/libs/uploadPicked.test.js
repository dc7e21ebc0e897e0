import { readFileSync } from 'node:fs';
import { deviceFiles } from '../adapters/deviceFiles.js';
import { uploadPicked } from './uploadPicked.js';

const mockDisk = { bytes: null, bytesRead: 0 };

jest.mock('expo-file-system', () => ({
  FileMode: {},
  File: class {
    size = mockDisk.bytes.length;
    open = () => ({
      readBytes(length) {
        mockDisk.bytesRead += length;
        return mockDisk.bytes.subarray(this.offset, this.offset + length);
      },
      writeBytes(bytes) {
        mockDisk.bytes.set(bytes, this.offset);
      },
      close() {},
    });
  },
}));

// Two seconds each, made with ffmpeg. All hold this latitude, in the way that their names say.
const LATITUDE = '+45.4961';
const sample = (name) => readFileSync(`src/shared/libs/sampleVideos/${name}`);

async function uploaded(bytes) {
  Object.assign(mockDisk, { bytes: Buffer.from(bytes), bytesRead: 0 });
  const media = { upload: async () => Buffer.from(mockDisk.bytes) };
  return uploadPicked({ media, files: deviceFiles }, { uri: 'file:///picked', mimeType: 'video/mp4' });
}

function firstBox(bytes, type) {
  const start = bytes.indexOf(type) - 4;
  return bytes.subarray(start, start + bytes.readUInt32BE(start));
}

test.each(['apple-keys.mov', 'android-xyz.mp4'])('%s loses its place and keeps its picture', async (name) => {
  const [before, after] = [sample(name), await uploaded(sample(name))];
  expect([before, after].map((bytes) => bytes.includes(LATITUDE))).toEqual([true, false]);
  for (const type of ['mdat', 'mdia']) expect(firstBox(after, type)).toEqual(firstBox(before, type));
});

test('a track of positions is blanked, and not a byte of the picture or sound around it', async () => {
  const before = sample('position-track.mp4');
  const after = await uploaded(before);
  const changed = firstBox(before, 'mdat').filter((byte, at) => byte !== firstBox(after, 'mdat')[at]);
  expect(changed.toString()).toBe('\x17GPS(+45.4961,-073.5693)\x1cGPS(+45.4961,-073.5694) 12 m');
  expect(after.includes(LATITUDE)).toBe(false);
  expect(await uploaded(after)).toEqual(after);
});

test('a large video with a trailer is cleaned without being read', async () => {
  const moreFrames = Buffer.alloc(5_000_000, 1);
  moreFrames.write('\0\0\0\x01mdat');
  moreFrames.writeBigUInt64BE(BigInt(moreFrames.length), 8);
  const after = await uploaded(Buffer.concat([sample('android-xyz.mp4'), moreFrames, Buffer.from(LATITUDE)]));
  expect([after.includes(moreFrames), after.includes(LATITUDE)]).toEqual([true, false]);
  expect(mockDisk.bytesRead).toBeLessThan(1000);
});

test('a video whose boxes cannot be followed is not uploaded', async () => {
  const cutShort = sample('apple-keys.mov').subarray(0, -1);
  await expect(uploaded(cutShort)).rejects.toMatchObject({ reason: 'refusal.fileUnreadable' });
});

test('a video in another format, whose place cannot be removed, is not uploaded', async () => {
  const webm = Buffer.concat([Buffer.from('1a45dfa39f4286', 'hex'), Buffer.from(`LOCATION${LATITUDE}`)]);
  await expect(uploaded(webm)).rejects.toMatchObject({ reason: 'refusal.videoFormat' });
});
