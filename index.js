import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { App } from '@app/App.js';
import { deviceServices } from '@app/deviceServices.js';
import { requireSettings } from '@app/requireSettings.js';
import { createDeviceAlerts } from '@shared/adapters/deviceAlerts.js';
import { connectFirebase, createFirebaseServices } from '@shared/adapters/firebaseServices.js';
import { createFirestoreMediaStore } from '@shared/adapters/firestoreMediaStore.js';
import { logCrashReporter } from '@shared/adapters/logCrashReporter.js';
import { functionsUrlOf, REGION } from './functions/region.js';

// Expo fills a variable in only where its name is written out.
const [apiKey, projectId, appId] = requireSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
});

const firebase = connectFirebase(
  { apiKey, projectId, appId },
  getReactNativePersistence(AsyncStorage),
  REGION,
);

const services = {
  ...deviceServices,
  ...createFirebaseServices(firebase),
  push: createDeviceAlerts(),
  media: createFirestoreMediaStore({ ...deviceServices, db: firebase.db }),
  crashReporter: logCrashReporter,
  functionsUrl: functionsUrlOf(projectId),
  serverSendsSms: false,
};

registerRootComponent(() => <App services={services} />);
