import { deleteAll } from '../core/index.js';
import { dropOldInvites, inviteActions } from './inviteActions.js';
import { joinActions } from './joinActions.js';
import { rosterActions } from './rosterActions.js';
import { teamActions } from './teamActions.js';

export { issueInvite } from './inviteActions.js';
export { retireSpot } from './retireSpot.js';

export const teams = {
  actions: { ...teamActions, ...rosterActions, ...inviteActions, ...joinActions },
  on: {
    upkeep: dropOldInvites,
    async personDeleted({ db }, { user }) {
      await deleteAll(db.collection('joinRequests').where('userId', '==', user.id));
      for (const address of [user.email, user.phone].filter(Boolean)) {
        await deleteAll(db.collection('invites').where('target', '==', address));
      }
    },
  },
};
