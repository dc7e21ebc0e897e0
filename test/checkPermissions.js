// Fails unless the native projects would ask for exactly the permissions that the app uses.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { difference, partition, uniq } from 'es-toolkit';
import { execa } from 'execa';
import { OFFLINE_TOOLS } from '../dev/backend/environment.js';
import { fromRoot } from '../dev/backend/paths.js';

const USED = {
  android: [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'VIBRATE',
    'WRITE_CALENDAR',
  ],
  ios: [
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ],
  entitlements: {},
};

const run = execa({ cwd: fromRoot(), preferLocal: true, env: OFFLINE_TOOLS });
const { stdout } = await run`expo config --type introspect --json`;
const { android, ios } = JSON.parse(stdout)._internal.modResults;

// The build merges each module's own manifest into the app's.
const ofModules = Object.keys(JSON.parse(readFileSync(fromRoot('package.json'), 'utf8')).dependencies)
  .map((name) => fromRoot(`node_modules/${name}/android/src/main/AndroidManifest.xml`))
  .filter(existsSync)
  .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g)])
  .map(([, name]) => name);
const [removed, ofApp] = partition(
  android.manifest.manifest['uses-permission'],
  ({ $ }) => $['tools:node'] === 'remove',
).map((entries) => entries.map(({ $ }) => $['android:name']));

const asked = {
  android: difference(uniq([...ofApp, ...ofModules]), removed)
    .map((name) => name.replace('android.permission.', ''))
    .sort(),
  ios: Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort(),
  entitlements: ios.entitlements,
};
assert.deepEqual(asked, USED);
console.log('The app asks only for the permissions that it uses.');
