import { idField, isGranted, newSpot, newTeam, Refusal, teamSchema } from '@rinkday/domain';
import { z } from 'zod';
import { hashedId, requirePermission, requireThat } from '../core/index.js';
import { changePeople } from '../people/index.js';

export const teamActions = {
  create: {
    schema: teamSchema,
    run: (context, { teamId, ...fields }) =>
      changePeople(context, async (draft) => {
        const { uid, now } = context;
        const spotId = hashedId(teamId, uid);
        const [existing, founder] = await Promise.all([draft.get('teams', teamId), draft.get('users', uid)]);
        if (existing) {
          requireThat(existing.createdBy === uid);
        } else {
          draft.set('teams', newTeam({ ...fields, id: teamId, createdBy: uid, createdAt: now }));
          draft.set(
            'memberships',
            newSpot({ id: spotId, teamId, userId: uid, roles: ['admin'], position: founder.position }),
          );
        }
        return { teamId, spotId };
      }),
  },

  update: {
    schema: teamSchema,
    async run(context, { teamId, ...fields }) {
      requirePermission(context, teamId, 'manageTeam');
      const change = await changePeople(context, async (draft) => {
        const team = await draft.get('teams', teamId);
        if (team.currencyLocked && fields.currency !== team.currency) {
          throw new Refusal('teams:refusal.currencyLocked', { field: 'currency' });
        }
        const after = newTeam({ ...team, ...fields });
        draft.set('teams', after);
        return { before: team, after };
      });
      await context.announce('teamChanged', change);
    },
  },

  setArchived: {
    schema: z.object({ teamId: idField, archived: z.boolean() }),
    async run(context, { teamId, archived }) {
      requireThat(isGranted(context.access, teamId, 'manageTeam'));
      await changePeople(context, async (draft) =>
        draft.set('teams', { ...(await draft.get('teams', teamId)), archived }),
      );
    },
  },
};
