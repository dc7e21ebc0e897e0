import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Scans an element's screenshot, as a camera would. */
export async function readQrCode(locator) {
  const { data, width, height } = PNG.sync.read(await locator.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}
