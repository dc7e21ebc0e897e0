import { portsFrom } from '../ports.js';

/** Nothing in development or tests needs the internet. */
export const OFFLINE_TOOLS = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Points this process and its children at the local backend, and returns its ports. */
export function enterLocalEnvironment(defaultPort) {
  const ports = portsFrom(process.env.RINKDAY_PORT ?? defaultPort);
  Object.assign(process.env, OFFLINE_TOOLS, {
    RINKDAY_PORT: ports.app,
    RINKDAY_APP_URL: `http://localhost:${ports.app}`,
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
  });
  return ports;
}
