import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const SHIPPED_UNCOMPILED =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|nativewind|@gorhom|@shopify/flash-list|color|firebase|@firebase';

/** The app's code as a phone would load it. */
const onPlatform = (platform, roots) => ({
  preset: `jest-expo/${platform}`,
  roots,
  testMatch: ['**/*.test.{js,jsx}'],
  resolver: require.resolve('react-native-worklets/jest/resolver'),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.js'],
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } }],
    '\\.mjs$': 'babel-jest',
    '\\.css$': '<rootDir>/test/app/emptyModule.cjs',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${SHIPPED_UNCOMPILED}))`,
    '/node_modules/@react-native/babel-preset/',
    '\\.cjs\\.js$',
  ],
  // Jest has no XMLHttpRequest, so Firestore reaches the emulator through its build for Node.
  moduleNameMapper: {
    '^@?firebase/firestore$': '<rootDir>/node_modules/@firebase/firestore/dist/index.node.cjs.js',
    '^@firebase/util$': '<rootDir>/node_modules/@firebase/util/dist/index.node.cjs.js',
  },
});

// The components and the tour share the iOS project, because Jest compiles everything anew for each project.
export default {
  testTimeout: 60_000,
  projects: [onPlatform('ios', ['src', 'test/app', 'test/screens']), onPlatform('android', ['test/screens'])],
};
