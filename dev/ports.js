export const PROJECT_ID = 'demo-rinkday';
export const APP_PORT = 8081;

// prettier-ignore
const NAMES = [
  'app', 'auth', 'firestore', 'firestoreSocket', 'functions', 'hub', 'logging', 'eventarc', 'tasks', 'inspector', 'smtp', 'inbox',
];

/** Every port follows the app's, so the app finds its backend from its own address. */
export const portsFrom = (appPort) =>
  Object.fromEntries(NAMES.map((name, index) => [name, Number(appPort) + index]));
