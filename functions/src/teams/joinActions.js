import {
  idField,
  inviteCodeSchema,
  inviteHasExpired,
  optionalField,
  redeemInviteSchema,
  Refusal,
} from '@rinkday/domain';
import { z } from 'zod';
import {
  deleteAll,
  hashedId,
  limitRate,
  readDoc,
  readQuery,
  requireActsFor,
  requirePermission,
} from '../core/index.js';
import { changePeople, readGrantedIds } from '../people/index.js';
import { notifyOfTeam } from './notifyOfTeam.js';
import { findFormerSpot, seatPerson } from './seatPerson.js';

const CODE_TRIES = { limit: 30, minutes: 10 };

const refuseCode = (why) => new Refusal(`teams:refusal.invite.${why}`, { field: 'code' });

async function findInvite(context, code) {
  const [[invite]] = await Promise.all([
    readQuery(context.db.collection('invites').where('code', '==', code).limit(1)),
    limitRate(context, ['inviteCode', context.uid], CODE_TRIES),
  ]);
  if (!invite) throw refuseCode('unknown');
  return invite;
}

function requireUsable({ now }, invite, team) {
  if (invite.state !== 'pending') throw refuseCode(invite.state);
  if (inviteHasExpired(invite, now)) throw refuseCode('expired');
  if (team.archived) throw refuseCode('archived');
}

/** Whether the account, or a child of it, still holds the spot that the invite was used for. */
const hasJoinedBy = (access, invite) => invite.state === 'used' && access.spotIds.includes(invite.spotId);

async function redeem(context, draft, invite, { forUserId: userId, plays }) {
  const { teamId } = invite;
  if (invite.usedBy === userId && hasJoinedBy(await draft.get('access', context.uid), invite))
    return { outcome: 'joined', spotId: invite.spotId };
  requireUsable(context, invite, await draft.get('teams', teamId));

  const requestId = hashedId(teamId, userId);
  if (invite.channel === 'link') {
    await findFormerSpot(draft, teamId, userId);
    draft.set('joinRequests', {
      id: requestId,
      teamId,
      userId,
      plays,
      askedBy: context.uid,
      createdAt: context.now,
    });
    return { outcome: 'joinRequested', spotId: null };
  }

  const spotId = await seatPerson(context, draft, {
    teamId,
    userId,
    plays,
    spotId: invite.spotId,
    role: invite.role,
    invitedAt: invite.createdAt,
  });
  // The address goes: from here on, the member's own privacy settings decide who sees it.
  draft.set('invites', { ...invite, state: 'used', usedBy: userId, spotId, target: null });
  draft.delete('joinRequests', requestId);
  return { outcome: 'joined', spotId };
}

export const joinActions = {
  previewInvite: {
    schema: inviteCodeSchema,
    async run(context, { code }) {
      const { db } = context;
      const invite = await findInvite(context, code);
      const team = await readDoc(db.doc(`teams/${invite.teamId}`));
      if (hasJoinedBy(context.access, invite)) return { team, hasJoined: true };
      requireUsable(context, invite, team);
      const spot = invite.spotId && (await readDoc(db.doc(`memberships/${invite.spotId}`)));
      const roster = spot && (await readDoc(db.doc(`publicRosters/${team.id}`)));
      return {
        team,
        role: invite.role ?? spot?.roles[0] ?? null,
        spot: spot && roster.spots[spot.id],
        needsApproval: invite.channel === 'link',
      };
    },
  },

  redeemInvite: {
    schema: redeemInviteSchema,
    async run(context, { code, ...choice }) {
      requireActsFor(context, choice.forUserId);
      const { id, teamId } = await findInvite(context, code);
      const { team, outcome, spotId } = await changePeople(context, async (draft) => ({
        ...(await redeem(context, draft, await draft.get('invites', id), choice)),
        team: await draft.get('teams', teamId),
      }));
      await notifyOfTeam(context, team, {
        kind: outcome,
        userIds: await readGrantedIds(context, teamId, 'manageTeam'),
      });
      return { teamId, outcome, spotId };
    },
  },

  withdrawJoinRequest: {
    schema: z.object({ teamId: idField }),
    run: ({ db, uid }, { teamId }) =>
      deleteAll(db.collection('joinRequests').where('askedBy', '==', uid).where('teamId', '==', teamId)),
  },

  /** With `spotId`, the person takes over a spot that has no account. */
  answerJoinRequest: {
    schema: z.object({
      teamId: idField,
      userId: idField,
      approve: z.boolean(),
      spotId: optionalField(idField),
    }),
    async run(context, { teamId, userId, approve, spotId }) {
      requirePermission(context, teamId, 'manageTeam');
      const team = await changePeople(context, async (draft) => {
        const request = await draft.get('joinRequests', hashedId(teamId, userId));
        if (!request) return null;
        if (approve) await seatPerson(context, draft, { teamId, userId, spotId, plays: request.plays });
        draft.delete('joinRequests', request.id);
        return draft.get('teams', teamId);
      });
      const news = approve ? { kind: 'joinApproved' } : { kind: 'joinDeclined', link: '/teams' };
      if (team) await notifyOfTeam(context, team, { ...news, userIds: [userId] });
    },
  },
};
