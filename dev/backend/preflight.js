import { createServer } from 'node:net';
import which from 'which';

const HOW_TO_GET = {
  java: 'Install Java 17 or newer; the Firestore emulator needs it.',
  firebase: 'Install the Firebase CLI with: npm install -g firebase-tools',
  chromium: 'Install Chromium, or set CHROMIUM_PATH to a Chromium or Chrome binary.',
};

export function stopWith(message) {
  console.error(message);
  process.exit(1);
}

export const requireProgram = (name) =>
  which.sync(name, { nothrow: true }) ?? stopWith(`"${name}" was not found. ${HOW_TO_GET[name]}`);

export const isPortBusy = (port) =>
  new Promise((resolve) => {
    const probe = createServer().once('error', () => resolve(true));
    probe.listen(port, '127.0.0.1', () => probe.close(() => resolve(false)));
  });

export async function requireFreePorts(ports) {
  for (const [name, port] of Object.entries(ports)) {
    if (await isPortBusy(port))
      stopWith(`Port ${port} (${name}) is busy. Free it, or set RINKDAY_PORT to start elsewhere.`);
  }
}
