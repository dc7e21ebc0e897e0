import { debounce, noop } from 'es-toolkit';
import { mendListenStream } from './mendListenStream.js';

const STALLED_MS = 5000;

/**
 * The emulator can drop a change that is written while any listener of the page is being attached.
 * So a page whose stream has gone quiet reconnects, and is sent the current state.
 */
export async function recoverDroppedChanges(page) {
  const reconnectSoon = debounce(() => page.evaluate(() => globalThis.reconnect()).catch(noop), STALLED_MS);
  // Counted from an answer, not a request, or a slow emulator would be cut off again and again.
  await page.exposeFunction('noteEmulatorAnswer', reconnectSoon);
  await page.addInitScript(mendListenStream);
  page.on(
    'requestfailed',
    (request) => request.failure().errorText !== 'net::ERR_ABORTED' && reconnectSoon.cancel(),
  );
  page.on('close', reconnectSoon.cancel);
}
