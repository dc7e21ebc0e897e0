import {
  can,
  idField,
  isGranted,
  newSpot,
  newTeam,
  newTeamSchema,
  Refusal,
  teamSchema,
} from '@rinkday/domain';
import { z } from 'zod';
import { hashedId, requirePermission, requireThat } from '../core/index.js';
import { replacePicture } from '../media/index.js';
import { changePeople } from '../people/index.js';

async function updateTeam(context, { teamId, ...fields }) {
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
  await replacePicture(context, change.before.logoKey, change.after.logoKey);
}

const createTeam = (context, { teamId, ...fields }, spot) =>
  changePeople(context, async (draft) => {
    const { uid, now } = context;
    const [existing, founder] = await Promise.all([draft.get('teams', teamId), draft.get('users', uid)]);
    if (existing) return requireThat(existing.createdBy === uid);
    draft.set('teams', newTeam({ ...fields, id: teamId, createdBy: uid, createdAt: now }));
    draft.set(
      'memberships',
      newSpot({ ...spot, teamId, userId: uid, roles: ['admin'], position: founder.position }),
    );
  });

export const teamActions = {
  create: {
    schema: newTeamSchema,
    async run(context, { plays, ...input }) {
      const { teamId } = input;
      const spotId = hashedId(teamId, context.uid);
      // A retry may carry corrections.
      if (can(context.access, teamId, 'manageTeam')) await updateTeam(context, input);
      else await createTeam(context, input, { id: spotId, plays });
      await replacePicture(context, null, input.logoKey);
      return { teamId, spotId };
    },
  },

  update: { schema: teamSchema, run: updateTeam },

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
