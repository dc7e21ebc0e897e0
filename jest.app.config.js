import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const SHIPPED_UNCOMPILED =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|nativewind|@gorhom|@shopify/flash-list|color|firebase|@firebase';

/** The app's code as a phone would load it. */
export const onPlatform = (platform) => ({
  preset: `jest-expo/${platform}`,
  resolver: require.resolve('react-native-worklets/jest/resolver'),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.js'],
  transform: { '\\.mjs$': 'babel-jest', '\\.css$': '<rootDir>/test/app/emptyModule.cjs' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${SHIPPED_UNCOMPILED}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

export default {
  ...onPlatform('ios'),
  roots: ['<rootDir>/src', '<rootDir>/test/app'],
  testTimeout: 60_000,
  maxWorkers: 2,
};
