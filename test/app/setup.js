import { format } from 'node:util';
import { i18n } from '@shared/libs/i18n.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer: () => ({
    play() {},
    pause() {},
    replaceAsync: async () => {},
    addListener: () => ({ remove() {} }),
  }),
}));

i18n.on('missingKey', (_languages, namespace, key) => console.error(`No text for ${namespace}:${key}`));

// The test renderer has no native views, which every bottom sheet warns of.
const { warn } = console;
console.warn = (text, ...parts) => !/scrollable node handle/.test(text) && warn(text, ...parts);

let logged;
beforeEach(() => {
  logged = [];
  jest.spyOn(console, 'error').mockImplementation((...parts) => logged.push(format(...parts)));
});
afterEach(() => expect(logged).toEqual([]));
