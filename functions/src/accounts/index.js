import { deleteAll } from '../core/index.js';
import { markBirthdays } from './birthdays.js';
import { childActions } from './childActions.js';
import { deletionActions, resumeDeletions } from './deletionActions.js';
import { guardianActions } from './guardianActions.js';
import { phoneActions } from './phoneActions.js';
import { profileActions } from './profileActions.js';
import { searchActions } from './searchActions.js';
import { signInActions } from './signInActions.js';

export { networkOf } from './networkOf.js';

const dropExpired = ({ db, now }) =>
  Promise.all([
    deleteAll(db.collection('oneTimeCodes').where('expiresAt', '<=', now)),
    deleteAll(db.collection('guardianInvites').where('expiresAt', '<=', now)),
    deleteAll(db.collection('rateLimits').where('resetsAt', '<=', now)),
  ]);

export const accounts = {
  actions: {
    ...signInActions,
    ...phoneActions,
    ...profileActions,
    ...childActions,
    ...guardianActions,
    ...searchActions,
    ...deletionActions,
  },
  on: {
    async upkeep(context) {
      await dropExpired(context);
      await markBirthdays(context);
      await resumeDeletions(context);
    },
  },
};
