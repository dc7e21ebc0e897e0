// `npm run dev`: the emulators, the mail inbox, a demo club and Expo.
import { rmSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { execa } from 'execa';
import { enterLocalEnvironment } from './backend/environment.js';
import { TEST_PASSWORD } from './backend/localServer.js';
import { fromRoot } from './backend/paths.js';
import { requireFreePorts, stopWith } from './backend/preflight.js';
import { startBackend } from './backend/startBackend.js';
import { APP_PORT } from './ports.js';
import { DEMO_LOGINS } from './seed/people.js';
import { seedOnce } from './seed/seedOnce.js';

const { values: options } = parseArgs({
  options: { phone: { type: 'boolean' }, fresh: { type: 'boolean' } },
});

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lan = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return (
    process.env.RINKDAY_HOST ??
    lan?.address ??
    stopWith('This computer is on no network that a phone could reach.')
  );
}

const ports = enterLocalEnvironment(APP_PORT);
const address = options.phone ? findLanAddress() : 'localhost';
if (options.phone) process.env.RINKDAY_APP_URL = `exp://${address}:${ports.app}/--`;

await requireFreePorts({ app: ports.app });
const dataFolder = fromRoot('.local/data');
if (options.fresh) rmSync(dataFolder, { recursive: true, force: true });

console.log('Starting the emulators and the mail inbox…');
const stopBackend = await startBackend({ ports, dataFolder, host: options.phone ? '0.0.0.0' : '127.0.0.1' });

try {
  await seedOnce();
  console.log(`
  App         http://localhost:${ports.app}
  Mail inbox  http://${address}:${ports.inbox}
  Phone       ${options.phone ? `exp://${address}:${ports.app} in Expo Go` : 'npm run dev -- --phone'}

  Demo logins, all with the password ${TEST_PASSWORD}
${Object.values(DEMO_LOGINS)
  .map(({ email, about }) => `    ${email.padEnd(26)}${about}`)
  .join('\n')}

  Ctrl-C stops everything and keeps your data.
`);
  await execa(
    'expo',
    ['start', 'dev', '--port', String(ports.app), options.phone ? '--lan' : '--localhost'],
    {
      cwd: fromRoot(),
      env: { REACT_NATIVE_PACKAGER_HOSTNAME: address, EXPO_UNSTABLE_HEADLESS: '1' },
      stdio: 'inherit',
      preferLocal: true,
      reject: false,
    },
  );
} finally {
  await stopBackend();
}
