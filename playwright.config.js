import { defineConfig } from '@playwright/test';
import which from 'which';
import { fromRoot } from './dev/backend/paths.js';
import { requireProgram } from './dev/backend/preflight.js';

const port = Number(process.env.RINKDAY_PORT);

export default defineConfig({
  projects: ['screens', 'e2e'].map((name) => ({ name, testDir: fromRoot(`test/${name}`) })),
  testMatch: '*.spec.js',
  outputDir: fromRoot('.local/playwright'),
  globalTeardown: fromRoot('test/e2e/support/checkIndexes.js'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  webServer: {
    command: `sirv dev/dist --single --quiet --etag --host 127.0.0.1 --port ${port}`,
    cwd: fromRoot(),
    port,
  },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'America/Toronto',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      // The headless shell is the same browser without its own window, and takes a quarter less CPU.
      executablePath:
        process.env.CHROMIUM_PATH ??
        which.sync('chromium-headless-shell', { nothrow: true }) ??
        requireProgram('chromium'),
      // No name but localhost resolves: Firestore probes google.com after a transport error.
      args: [
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
        '--no-proxy-server',
        '--disable-quic',
        '--disable-gpu',
      ],
    },
  },
});
