// Exports the dev entry for the browser tests and the benchmarks.
import { exportApp } from '../../support/exportApp.js';

await exportApp(['--platform', 'web', '--no-minify', '--output-dir', 'dist', 'dev']);
