// Fails unless what `firebase deploy` uploads installs and loads with nothing else around it.
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { fromRoot } from '../dev/backend/paths.js';

const folder = mkdtempSync(join(tmpdir(), 'rinkday-deploy-'));
const run = execa({ cwd: folder, env: { GCLOUD_PROJECT: 'demo-deploy', METADATA_SERVER_DETECTION: 'none' } });

try {
  cpSync(fromRoot('functions'), folder, {
    recursive: true,
    filter: (path) => !/node_modules$|\.test\.js$/.test(path),
  });
  await run`npm install --omit=dev --ignore-scripts --prefer-offline`;
  const { stdout } =
    await run`node --input-type=module --eval ${"import { rinkday } from './index.js'; console.log(Object.keys(rinkday).join(', '));"}`;
  console.log(`The deploy folder loads by itself: ${stdout}`);
} finally {
  rmSync(folder, { recursive: true });
}
