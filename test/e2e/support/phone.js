import { expect } from '@playwright/test';
import { delay } from 'es-toolkit';
import { TEST_PASSWORD } from '../../../dev/backend/localServer.js';
import { trackListeners } from './trackListeners.js';

const isBackend = ({ protocol, port }) => protocol === 'http:' && port !== process.env.RINKDAY_PORT;

/** A page with the few verbs that the tests speak in. Names match whole, and only what is in view counts. */
export function phoneOf(page) {
  const role = (kind, name) => page.getByRole(kind, { name, exact: true });
  const listeners = trackListeners(page);
  const phone = {
    listeners,
    page,
    role,
    button: (name) => role('button', name),
    text: (text) =>
      page.getByText(text, { exact: true }).and(page.locator(':visible:not([aria-hidden="true"] *)')),
    // A dialog or a sheet is drawn last, so the last match is the one on top.
    tap: (name, kind = 'button') => role(kind, name).last().click(),
    type: (label, text) => role('textbox', label).last().fill(text),
    setOffline: (isOffline) => page.context().setOffline(isOffline),
    standIns: () => page.evaluate(() => globalThis.standIns),
    setStandIns: (controls) =>
      page.evaluate((changes) => void Object.assign(globalThis.standIns, changes), controls),

    /** Wi-Fi that leads nowhere: the phone has a network and can reload the app, but the backend never answers. */
    setServerReachable: (isReachable) =>
      isReachable
        ? page.context().unroute(isBackend)
        : page.context().route(isBackend, (route) => route.abort()),

    /** The emulator goes on serving a closed page's listeners, and each slows its writes. This ends them first. */
    async quit() {
      await page.evaluate(() => globalThis.quitApp());
      // A listener that was denied is gone without the page saying so, hence the limit.
      for (let waited = 0; listeners.size > 0 && waited < 2000; waited += 20) await delay(20);
    },

    /** Starts the app afresh on a link. */
    async open(path) {
      await phone.quit();
      await page.goto(path);
    },

    async pickFile(buttonName, file) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), phone.tap(buttonName)]);
      await chooser.setFiles(file);
    },

    /** Taps a button, and waits for what it hands to the share sheet. */
    async share(buttonName) {
      await Promise.all([page.waitForEvent('download'), phone.tap(buttonName)]);
      return page.evaluate(() => globalThis.standIns.shared.at(-1));
    },

    async signIn({ email }) {
      await phone.tap('Sign in');
      await phone.type('E-mail', email);
      await phone.type('Password', TEST_PASSWORD);
      await phone.tap('Sign in');
      const home = page.getByRole('tab', { name: 'Home', includeHidden: true });
      await expect(home.or(role('heading', 'About you'))).toBeAttached();
    },

    async signUp({ email, displayName, birthDate = '14 March 1988' }) {
      await phone.tap('Create account');
      await phone.type('E-mail', email);
      await phone.type('Password', TEST_PASSWORD);
      await phone.tap('Continue');
      await phone.type('Full name', displayName);
      await phone.type('Birth date', birthDate);
      await phone.type('City', 'Northtown');
      await phone.tap('Hit the ice');
    },
  };
  return phone;
}
