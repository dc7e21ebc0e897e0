import browserTests from '../../playwright.config.js';

export default {
  ...browserTests,
  testDir: '.',
  testMatch: '*.spec.js',
  timeout: 400_000,
  use: { ...browserTests.use, viewport: { width: 360, height: 740 } },
};
