import { FORMAT_VERSION, idField, leagueSchema, Refusal, teamsOfLeague } from '@rinkday/domain';
import { without } from 'es-toolkit';
import { z } from 'zod';
import { requireThat } from '../core/index.js';
import { changePeople } from '../people/index.js';
import { eraseNewsOf } from './articleActions.js';
import { requireOrganizer } from './guards.js';

export const leagueActions = {
  save: {
    schema: leagueSchema,
    async run(context, { leagueId, ...fields }) {
      await changePeople(context, async (draft) => {
        const league = (await draft.get('leagues', leagueId)) ?? {
          id: leagueId,
          format: FORMAT_VERSION,
          organizerIds: [context.uid],
          teams: {},
          currentSeasonId: null,
          createdAt: context.now,
        };
        requireThat(league.organizerIds.includes(context.uid));
        draft.set('leagues', { ...league, ...fields });
      });
      await context.announce('leagueEdited', { leagueId });
      return { leagueId };
    },
  },

  /** The last organizer can go only when no managed team is left, and that closes the league. */
  removeOrganizer: {
    schema: z.object({ leagueId: idField, userId: idField }),
    async run(context, { leagueId, userId }) {
      requireOrganizer(context, leagueId);
      const isClosed = await changePeople(context, async (draft) => {
        const league = await draft.get('leagues', leagueId);
        const organizerIds = without(league.organizerIds, userId);
        const hasMembers = teamsOfLeague(league).some(({ status }) => status === 'joined');
        if (organizerIds.length === 0 && hasMembers) throw new Refusal('leagues:refusal.lastOrganizer');
        draft.set('leagues', { ...league, organizerIds });
        return organizerIds.length === 0;
      });
      if (isClosed) await eraseNewsOf(context, leagueId);
    },
  },
};
