import { deleteAll, readQuery } from '../core/index.js';
import { articleActions, eraseNewsOf } from './articleActions.js';
import { fixtureActions } from './fixtureActions.js';
import { dropOldInvites, inviteActions } from './inviteActions.js';
import { leagueActions } from './leagueActions.js';
import { rulingActions } from './rulingActions.js';
import { seasonActions } from './seasonActions.js';
import { catchUpSeasons, recordResult } from './seasonListeners.js';
import { stageActions } from './stageActions.js';
import { refreshTeamCards, teamActions } from './teamActions.js';

export const leagues = {
  actions: {
    ...leagueActions,
    ...teamActions,
    ...inviteActions,
    ...seasonActions,
    ...stageActions,
    ...fixtureActions,
    ...rulingActions,
    ...articleActions,
  },
  on: {
    gameResultChanged: recordResult,
    teamChanged: refreshTeamCards,
    upkeep: (context) => Promise.all([catchUpSeasons(context), dropOldInvites(context)]),
    async personDeleted(context, { user, closedLeagueIds }) {
      await deleteAll(context.db.collection('leagueInvites').where('createdBy', '==', user.id));
      for (const leagueId of closedLeagueIds) await eraseNewsOf(context, leagueId);
    },
    personExported: ({ db }, { user }) =>
      readQuery(db.collection('leagues').where('organizerIds', 'array-contains', user.id).select('name')),
  },
};
