import { fromRoot } from '../../dev/backend/paths.js';
import { onPlatform } from '../../jest.app.config.js';

// Jest has no XMLHttpRequest, so Firestore reaches the emulator through its build for Node.
const moduleNameMapper = {
  '^(firebase/firestore|@firebase/firestore)$': fromRoot(
    'node_modules/@firebase/firestore/dist/index.node.cjs.js',
  ),
  '^@firebase/util$': fromRoot('node_modules/@firebase/util/dist/index.node.cjs.js'),
};

export default {
  rootDir: fromRoot(),
  testTimeout: 400_000,
  projects: ['ios', 'android'].map((platform) => ({
    ...onPlatform(platform),
    rootDir: fromRoot(),
    roots: ['<rootDir>/test/screens'],
    testMatch: ['**/*.test.jsx'],
    moduleNameMapper,
  })),
};
