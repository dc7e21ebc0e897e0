const ground = '#0E1116';

export default {
  name: 'Rinkday',
  slug: 'rinkday',
  scheme: 'rinkday',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.rinkday' },
  android: {
    package: 'app.rinkday',
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: ground },
    // The cache holds rosters and messages, which must not travel in a device backup.
    allowBackup: false,
  },
  platforms: ['ios', 'android'],
  plugins: [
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
    'expo-localization',
    'expo-notifications',
  ],
};
