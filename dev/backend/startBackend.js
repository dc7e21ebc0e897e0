import { omit, once } from 'es-toolkit';
import { MailDev } from 'maildev';
import { startEmulators } from './emulators.js';
import { requireFreePorts, requireProgram, stopWith } from './preflight.js';

/** Starts the mail inbox and the emulators, and returns a function that stops them. Ctrl-C does too. */
export async function startBackend({ ports, host = '127.0.0.1', dataFolder }) {
  ['java', 'firebase'].forEach(requireProgram);
  await requireFreePorts(omit(ports, ['app']));

  const inbox = new MailDev({
    smtp: ports.smtp,
    ip: '127.0.0.1',
    web: ports.inbox,
    webIp: host,
    silent: true,
  });
  await inbox.start();

  const starting = startEmulators({ ports, host, dataFolder }).catch((error) => stopWith(error.message));
  const stop = once(async () => {
    const stopEmulators = await starting;
    await stopEmulators();
    await inbox.stop();
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => stop().then(() => process.exit(130)));

  await starting;
  return stop;
}
