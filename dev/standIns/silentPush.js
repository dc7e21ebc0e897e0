import { isPermitted } from './controls.js';

/** The server's stand-in records pushes and flags no alerts, so the app has none to raise or open. */
export const silentPush = {
  register: async () => isPermitted('notifications'),
  show() {},
  onOpen: () => () => {},
};
