import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createURL } from 'expo-linking';
import { browserLocalPersistence, connectAuthEmulator, getReactNativePersistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { App } from '@app/App.js';
import { deviceServices } from '@app/deviceServices.js';
import { connectFirebase, createFirebaseServices } from '@shared/adapters/firebaseServices.js';
import { reconnect } from '@shared/data/connection.js';
import { i18n } from '@shared/libs/i18n.js';
import { portsFrom, PROJECT_ID } from './ports.js';
import { showLink } from './showLink.js';
import { browserServices } from './standIns/browserServices.js';
import { browserShelf } from './standIns/browserShelf.js';
import './standIns/coveredScreens.css';
import { createLocalMediaStore } from './standIns/localMediaStore.js';
import { phoneShelf } from './standIns/phoneShelf.js';
import { silentPush } from './standIns/silentPush.js';

const inBrowser = Platform.OS === 'web';
const [, host, appPort] = createURL('/').match(/\/\/([^:/]+):(\d+)/);
const ports = portsFrom(appPort);

const firebase = connectFirebase(
  { apiKey: 'unused', projectId: PROJECT_ID },
  inBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
);
connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
connectFirestoreEmulator(firebase.db, host, ports.firestore);
connectFunctionsEmulator(firebase.functions, host, ports.functions);

const device = { ...deviceServices, ...(inBrowser && browserServices) };
const services = {
  ...device,
  ...createFirebaseServices(firebase),
  push: silentPush,
  media: createLocalMediaStore({
    ...device,
    shelf: inBrowser ? browserShelf : phoneShelf,
    origin: `http://${host}:${appPort}`,
  }),
  crashReporter: { report() {} },
  functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`,
  serverSendsSms: true,
};

i18n.on('missingKey', (_languages, namespace, key) => console.error(`No text for ${namespace}:${key}`));

// The browser tests use these two to work around the emulator's listeners.
const useIsRunning = create(() => true);
globalThis.quitApp = () => useIsRunning.setState(false);
globalThis.reconnect = () => reconnect(firebase.db);

globalThis.showLink = showLink;

function DevApp() {
  return useIsRunning() && <App services={services} />;
}

registerRootComponent(DevApp);
