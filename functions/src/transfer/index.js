import { exportActions } from './exports/index.js';
import { importActions } from './importActions.js';
import { detailActions, detailListeners } from './roster/index.js';

export const transfer = {
  actions: { ...importActions, ...detailActions, ...exportActions },
  on: detailListeners,
};
