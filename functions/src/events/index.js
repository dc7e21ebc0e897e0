import { scheduleActions } from './scheduleActions.js';
import { signUpActions } from './signUpActions.js';
import { lineupActions } from './lineupActions.js';
import { gameRequestActions } from './gameRequestActions.js';

export { changeEvents, stageEvents } from './changeEvents.js';
export { notifyOfEvents } from './notifyOfEvents.js';

export const events = {
  actions: { ...scheduleActions, ...gameRequestActions, ...signUpActions, ...lineupActions },
};
