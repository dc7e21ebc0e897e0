import { execa } from 'execa';
import { OFFLINE_TOOLS } from '../../dev/backend/environment.js';
import { fromRoot } from '../../dev/backend/paths.js';

/** Runs `expo export`, which prints only if it fails. */
export const exportApp = (args, env = {}) =>
  execa('expo', ['export', ...args], {
    cwd: fromRoot(),
    preferLocal: true,
    env: { ...OFFLINE_TOOLS, ...env },
  });
