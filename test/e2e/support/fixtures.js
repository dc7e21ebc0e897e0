import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { createLocalServer } from '../../../dev/backend/localServer.js';
import { portsFrom } from '../../../dev/ports.js';
import { phoneOf } from './phone.js';
import { recoverDroppedChanges } from './recoverDroppedChanges.js';

export { expect };

// What the browser and the SDK log by themselves when a request is refused or the network is cut on purpose.
const NETWORK_NOISE =
  /^Failed to load resource: (net::ERR_|the server responded with a status of 400)|Could not reach Cloud Firestore backend/;

export const test = base.extend({
  /** A benchmark counts reads, so its phones must not reconnect. */
  isMetered: [false, { option: true }],

  /** The server's own actions, for arranging a test. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = createLocalServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  /** `openPhone(person, path, { standIns, ...contextOptions })` is another phone, signed in unless `person` is null. */
  async openPhone({ browser, server, isMetered }, provide) {
    const contexts = [];
    const errors = [];
    const accountPaths = new Set();
    await provide(async (person, path = '/', { standIns = {}, keepsAccount = false, ...options } = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (failure) => errors.push(failure.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) errors.push(message.text());
      });
      context.on('request', (request) => {
        const uid = !keepsAccount && /%2Faccess%2F([\w-]+)/.exec(request.postData())?.[1];
        if (uid) accountPaths.add(`access/${uid}`);
      });
      await context.addInitScript((controls) => (globalThis.standIns = controls), standIns);
      const phone = phoneOf(await context.newPage());
      if (!isMetered) await recoverDroppedChanges(phone.page);
      await phone.page.goto(path);
      if (person) await phone.signIn(person);
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    // Losing access ends the listeners that the closed pages left behind in the emulator.
    await Promise.all([...accountPaths].map((path) => server.db.doc(path).delete()));
    expect(errors, 'console errors').toEqual([]);
  },
});

export const freshEmail = () => `${randomUUID().slice(0, 8)}@example.test`;

/** Waits for mail to the address to arrive over SMTP, and returns what `pattern` matches in the newest. */
export async function findInMail(address, pattern) {
  let found;
  await expect(async () => {
    const response = await fetch(`http://127.0.0.1:${portsFrom(process.env.RINKDAY_PORT).inbox}/api/email`);
    const mails = (await response.json()).filter((mail) => mail.to[0].address === address);
    const newestFirst = mails.sort((a, b) => b.time.localeCompare(a.time));
    found = newestFirst.map((mail) => pattern.exec(mail.text)?.[0]).find(Boolean);
    expect(found).toBeDefined();
  }).toPass({ timeout: 20_000 });
  return found;
}
