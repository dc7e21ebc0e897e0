import { debounce, noop } from 'es-toolkit';

const STALLED_MS = 5000;

/**
 * The emulator can drop a change that is written while any listener of the page is being attached.
 * So a page whose stream has gone quiet reconnects, and is sent the current state.
 */
export function recoverDroppedChanges(page) {
  const reconnectSoon = debounce(() => page.evaluate(() => globalThis.reconnect()).catch(noop), STALLED_MS);
  page.on('response', (response) => response.url().includes('/Listen/channel') && reconnectSoon());
  page.on(
    'requestfailed',
    (request) => request.failure().errorText !== 'net::ERR_ABORTED' && reconnectSoon.cancel(),
  );
  page.on('close', reconnectSoon.cancel);
}
