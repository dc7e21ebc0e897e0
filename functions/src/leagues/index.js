import { deleteAll, readQuery } from '../core/index.js';
import { articleActions } from './articleActions.js';
import { fixtureActions } from './fixtureActions.js';
import { inviteActions } from './inviteActions.js';
import { leagueActions } from './leagueActions.js';
import { catchUpSeasons, recordResult } from './reviseSeason.js';
import { seasonActions } from './seasonActions.js';
import { refreshTeamCards, teamActions } from './teamActions.js';

export const leagues = {
  actions: {
    ...leagueActions,
    ...teamActions,
    ...inviteActions,
    ...seasonActions,
    ...fixtureActions,
    ...articleActions,
  },
  on: {
    gameResultChanged: recordResult,
    teamChanged: refreshTeamCards,
    upkeep: catchUpSeasons,
    personDeleted: ({ db }, { user }) =>
      deleteAll(db.collection('leagueInvites').where('createdBy', '==', user.id)),
    personExported: ({ db }, { user }) =>
      readQuery(db.collection('leagues').where('organizerIds', 'array-contains', user.id).select('name')),
  },
};
