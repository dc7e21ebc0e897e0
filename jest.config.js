// Everything that runs in plain Node, as native ES modules. The app's own tests are in jest.app.config.js.
const inNode = { testEnvironment: 'node', transform: {} };

export default {
  testTimeout: 60_000,
  projects: [
    { ...inNode, displayName: 'domain', roots: ['<rootDir>/functions'] },
    { ...inNode, displayName: 'rules', roots: ['<rootDir>/test/rules'] },
    {
      ...inNode,
      displayName: 'functions',
      roots: ['<rootDir>/test/functions', '<rootDir>/test/format'],
      moduleNameMapper: { '^@(features|shared)/(.*)': '<rootDir>/src/$1/$2' },
    },
  ],
};
