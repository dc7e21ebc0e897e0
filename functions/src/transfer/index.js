import { importActions } from './importActions.js';
import { detailActions, detailListeners } from './roster/index.js';

export const transfer = {
  actions: { ...importActions, ...detailActions },
  on: detailListeners,
};
