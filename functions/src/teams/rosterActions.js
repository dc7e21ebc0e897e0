import {
  idField,
  isActive,
  newSpot,
  Refusal,
  spotSchema,
  unclaimedSpotSchema,
  unlinkSpotSchema,
} from '@rinkday/domain';
import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { readDoc, requireActsFor, requirePermission, requireThat } from '../core/index.js';
import { changePeople, teamAndRoster } from '../people/index.js';
import { notifyOfTeam } from './notifyOfTeam.js';
import { retireSpot } from './retireSpot.js';
import { refuseLastAdmin, requireRoom, requireSpot, whoRemains } from './rosterChecks.js';
import { withdrawInvitesFrom } from './withdrawInvites.js';

const OFF_THE_ROSTER = { kind: 'removed', link: '/teams' };

const spotRefSchema = z.object({ teamId: idField, spotId: idField });

async function tellHolder(context, spot, news) {
  const team = await readDoc(context.db.doc(`teams/${spot.teamId}`));
  await notifyOfTeam(context, team, { ...news, userIds: [spot.userId] });
}

async function leaveOffice(context, draft, spot) {
  if (!(await whoRemains(context, draft, spot)).anAdmin) await refuseLastAdmin(draft, spot.teamId);
  await withdrawInvitesFrom(context, draft, spot);
}

export const rosterActions = {
  addSpot: {
    schema: unclaimedSpotSchema,
    async run(context, { spotId, ...fields }) {
      requirePermission(context, fields.teamId, 'manageTeam');
      await changePeople(context, async (draft) => {
        await draft.load([`memberships/${spotId}`, ...teamAndRoster(fields)]);
        const existing = await draft.get('memberships', spotId);
        if (existing) requireThat(existing.teamId === fields.teamId);
        else await requireRoom(draft, fields.teamId);
        // A retry may carry corrections, which count until someone claims the spot.
        if (!existing || existing.typedName)
          draft.set('memberships', newSpot({ ...existing, ...fields, id: spotId }));
      });
      return { spotId };
    },
  },

  updateSpot: {
    schema: spotSchema,
    async run(context, { teamId, spotId, typedName, ...fields }) {
      requirePermission(context, teamId, 'manageTeam');
      const { before, after } = await changePeople(context, async (draft) => {
        const spot = await requireSpot(draft, { teamId, spotId });
        const stepsDown = spot.roles.includes('admin') && !fields.roles.includes('admin');
        if (stepsDown) await leaveOffice(context, draft, spot);
        // Only a name that an admin typed can be retyped; a person's own is theirs.
        const edited = { ...spot, ...fields, typedName: spot.typedName && (typedName ?? spot.typedName) };
        draft.set('memberships', edited);
        return { before: spot, after: edited };
      });
      await context.announce('spotChanged', { spot: after });
      if (!isEqual(before.roles, after.roles)) await tellHolder(context, after, { kind: 'rolesChanged' });
    },
  },

  removeSpot: {
    schema: spotRefSchema,
    async run(context, input) {
      requirePermission(context, input.teamId, 'manageTeam');
      const spot = await changePeople(context, async (draft) =>
        retireSpot(context, draft, await requireSpot(draft, input)),
      );
      await context.announce('spotChanged', { spot });
      await tellHolder(context, spot, OFF_THE_ROSTER);
    },
  },

  /** For a player with no account, whom no invite can bring back. */
  restoreSpot: {
    schema: unclaimedSpotSchema,
    async run(context, { teamId, spotId, ...fields }) {
      requirePermission(context, teamId, 'manageTeam');
      await changePeople(context, async (draft) => {
        const spot = await requireSpot(draft, { teamId, spotId });
        requireThat(spot.typedName);
        if (isActive(spot)) return;
        await requireRoom(draft, teamId);
        draft.set('memberships', { ...spot, ...fields, status: 'active', removedAt: null });
      });
    },
  },

  leave: {
    schema: spotRefSchema,
    async run(context, input) {
      const spot = await changePeople(context, async (draft) => {
        const own = await requireSpot(draft, input);
        requireActsFor(context, own.userId);
        return retireSpot(context, draft, own);
      });
      await context.announce('spotChanged', { spot });
    },
  },

  /** Undoes a wrong claim: the spot keeps its history and waits for the right person. */
  unlinkSpot: {
    schema: unlinkSpotSchema,
    async run(context, { typedName, ...input }) {
      requirePermission(context, input.teamId, 'manageTeam');
      const claimed = await changePeople(context, async (draft) => {
        const spot = await requireSpot(draft, input);
        if (spot.userId === context.uid) throw new Refusal('teams:refusal.unlinkSelf');
        if (!spot.userId) return null;
        await leaveOffice(context, draft, spot);
        draft.set('memberships', { ...spot, userId: null, typedName });
        return spot;
      });
      if (claimed) await tellHolder(context, claimed, OFF_THE_ROSTER);
    },
  },
};
