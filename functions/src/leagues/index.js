import { deleteAll, readQuery } from '../core/index.js';
import { articleActions } from './articleActions.js';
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
    personDeleted: ({ db }, { user }) =>
      deleteAll(db.collection('leagueInvites').where('createdBy', '==', user.id)),
    personExported: ({ db }, { user }) =>
      readQuery(db.collection('leagues').where('organizerIds', 'array-contains', user.id).select('name')),
  },
};
