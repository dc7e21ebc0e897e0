// Everything that runs in plain Node. The app's own tests need Expo's Jest presets; see jest.config.js.
import { fromRoot } from './dev/backend/paths.js';

const project = (name, include) => ({ extends: true, test: { name, include } });

export default {
  resolve: { alias: { '@features': fromRoot('src/features'), '@shared': fromRoot('src/shared') } },
  test: {
    globals: true,
    // Loading the server anew for each file would take longer than most files' tests.
    isolate: false,
    // Node loads the server itself, as it does when deployed.
    server: { deps: { external: [/\/functions\/(src|domain)\/(?!.*\.test\.js$)/] } },
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    silent: 'passed-only',
    projects: [
      project('domain', ['functions/**/*.test.js']),
      project('rules', ['test/rules/*.test.js']),
      project('functions', ['test/{functions,format}/*.test.js']),
      project('sample', ['test/format/saveSample.js']),
    ],
  },
};
