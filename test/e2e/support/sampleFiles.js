import { PNG } from 'pngjs';
import { fromRoot } from '../../../dev/backend/paths.js';

/** Plain colour, a kilobyte or two each: 'first' and 'second' last a second, and there is '61-seconds'. */
export const sampleVideo = (name) => fromRoot(`test/e2e/support/videos/${name}.mp4`);

export const SAMPLE_DOCUMENT = {
  name: 'Ice times.txt',
  mimeType: 'text/plain',
  buffer: Buffer.from('Tuesdays 21:00'),
};

/** A photo too large to send as it is, which carries `secret` outside its pixels, as a camera's carries its place. */
export function samplePhoto(secret) {
  const png = new PNG({ width: 2880, height: 1440 });
  png.data.fill(Buffer.from([63, 169, 224, 255]));
  return {
    name: 'team.png',
    mimeType: 'image/png',
    buffer: Buffer.concat([PNG.sync.write(png, { filterType: 0 }), Buffer.from(secret)]),
  };
}
