// Exports the release entry for iOS and Android, and fails if either is too large or holds anything from dev/.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sumBy } from 'es-toolkit';
import { TEST_PASSWORD } from '../dev/backend/localServer.js';
import { fromRoot } from '../dev/backend/paths.js';
import { stopWith } from '../dev/backend/preflight.js';
import { PROJECT_ID } from '../dev/ports.js';
import { exportApp } from './support/exportApp.js';

const folder = fromRoot('.local/release');
const filesIn = (path) => readdirSync(join(folder, path)).map((name) => join(folder, path, name));

function requireWithin(mostMegabytes, label, files) {
  const megabytes = sumBy(files, (file) => statSync(file).size) / 1e6;
  const report = `${label}: ${megabytes.toFixed(2)} MB of ${mostMegabytes} allowed`;
  if (megabytes > mostMegabytes) stopWith(report);
  console.log(report);
}

await exportApp(['--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', folder]);

for (const platform of ['ios', 'android']) {
  const files = filesIn(`_expo/static/js/${platform}`);
  const bundle = files.find((file) => !file.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  if (!sources.some((source) => /^\/?src\/app\/App\.js$/.test(source)))
    stopWith(`The ${platform} source map does not list the app.`);

  const strays = [
    ...sources.filter((source) => /^\/?(dev|test|bench)\//.test(source)),
    ...[PROJECT_ID, TEST_PASSWORD].filter((text) => readFileSync(bundle).includes(text)),
  ];
  if (strays.length > 0) stopWith(`The ${platform} release holds dev tooling: ${strays.join(', ')}`);
  requireWithin(8, `${platform} bytecode, with nothing from dev/`, [bundle]);
}
requireWithin(4, 'assets', filesIn('assets'));
