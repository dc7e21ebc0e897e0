import { withEntitlementsPlist, withGradleProperties } from 'expo/config-plugins.js';

const ground = '#0E1116';

// Expo's template and modules declare these. The system's pickers need no access to storage,
// a city needs no exact position, and no alert is scheduled for later.
const UNUSED_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

/** AsyncStorage holds 6 MB on Android by default. Saved screens could fill that, and scoring could not be stored. */
const withRoomToStore = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = gradle.modResults.filter((line) => line.key !== key);
    return { ...gradle, modResults: [...others, { type: 'property', key, value: '200' }] };
  });

/** expo-notifications asks Apple for remote push, and Rinkday's alerts are local. */
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

export default {
  name: 'Rinkday',
  slug: 'rinkday',
  scheme: 'rinkday',
  version: '0.3.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.rinkday',
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocationDefaultAccuracyReduced: true,
    },
  },
  android: {
    package: 'app.rinkday',
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: ground },
    // The cache holds rosters and messages, which must not travel in a device backup.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  platforms: ['ios', 'android'],
  plugins: [
    // The first in this list has the last word.
    withoutRemotePush,
    withRoomToStore,
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: ground }],
    [
      'expo-calendar',
      {
        calendarPermission: 'Rinkday adds the events you choose to your calendar and keeps them up to date.',
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Rinkday uses the photos and videos you pick for logos, chat and clips.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Rinkday uses your location once, to fill in your city.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    // The texts are English, so a phone set to Arabic or Hebrew must not mirror the screens.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification.png' }],
  ],
};
