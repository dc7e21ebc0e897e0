// Runs a shell command beside the test backend, starting that if need be. With no command, keeps it up.
import { execa } from 'execa';
import { enterLocalEnvironment } from '../dev/backend/environment.js';
import { isPortBusy } from '../dev/backend/preflight.js';

const TEST_PORT = 8181;

const ports = enterLocalEnvironment(TEST_PORT);
const [command, ...args] = process.argv.slice(2);

async function start() {
  const { startBackend } = await import('../dev/backend/startBackend.js');
  return startBackend({ ports });
}

const stop = command && (await isPortBusy(ports.hub)) ? null : await start();

if (command) {
  const { exitCode = 1 } = await execa(command, args, { stdio: 'inherit', preferLocal: true, reject: false });
  await stop?.();
  process.exit(exitCode);
}
console.log('The test backend is up, and the test scripts will use it. Ctrl-C stops it.');
