import {
  idField,
  INVITE_DAYS,
  invitePath,
  inviteSchema,
  isActive,
  Refusal,
  shiftInstant,
} from '@rinkday/domain';
import { isEqual, pick } from 'es-toolkit';
import { z } from 'zod';
import {
  deleteAll,
  limitRate,
  randomCode,
  requireDoc,
  requirePermission,
  requireThat,
  reviseDoc,
  takeSnapshot,
} from '../core/index.js';
import { mailInvite } from './mailInvite.js';
import { WITHDRAWN } from './withdrawInvites.js';

const MAILS_PER_DAY = { limit: 300, minutes: 24 * 60 };
// Until then an admin can send it again, and its code says why it no longer works.
const KEPT_DAYS_AFTER_EXPIRY = 30;

// The dot keeps this id apart from any that a client can choose.
const teamLinkRef = ({ db }, teamId) => db.doc(`invites/link.${teamId}`);

const expiryFrom = (now) => shiftInstant(now, { days: INVITE_DAYS });

function newInvite({ now, linkTo }, fields) {
  const code = randomCode();
  const defaults = { target: null, role: null, spotId: null, expiresAt: null };
  return {
    ...defaults,
    ...fields,
    code,
    url: linkTo(invitePath(code)),
    state: 'pending',
    usedBy: null,
    createdAt: now,
  };
}

/**
 * Creates the invite and mails it. The caller has checked the permission. A retry with a corrected address or
 * role gets a new code, so that the one sent before stops working.
 */
export async function issueInvite(context, { inviteId, ...fields }) {
  const { db, now, uid } = context;
  const ref = db.doc(`invites/${inviteId}`);

  async function issue(existing) {
    if (existing) {
      requireThat(existing.teamId === fields.teamId);
      if (existing.state !== 'pending' || isEqual(pick(existing, Object.keys(fields)), fields)) return null;
    }
    if (fields.spotId) {
      const spot = await requireDoc(db.doc(`memberships/${fields.spotId}`));
      requireThat(spot.teamId === fields.teamId);
      if (spot.userId || !isActive(spot)) throw new Refusal('teams:refusal.spotTaken');
    }
    await limitRate(context, ['invite', uid], MAILS_PER_DAY);
    return newInvite(context, { ...fields, issuedBy: uid, expiresAt: expiryFrom(now) });
  }

  const { after: invite } = await reviseDoc(ref, issue, takeSnapshot(context, ref));
  if (invite.state === 'pending') await mailInvite(context, invite, invite.code);
  return invite;
}

export const dropOldInvites = ({ db, now }) =>
  deleteAll(
    db.collection('invites').where('expiresAt', '<=', shiftInstant(now, { days: -KEPT_DAYS_AFTER_EXPIRY })),
  );

async function reviseInvite(context, inviteId, changes) {
  const ref = context.db.doc(`invites/${inviteId}`);
  const { after } = await reviseDoc(ref, (invite) => {
    requirePermission(context, invite?.teamId, 'manageTeam');
    if (invite.state === changes.state) return null;
    if (invite.state !== 'pending') throw new Refusal(`teams:refusal.invite.${invite.state}`);
    return changes;
  });
  return after;
}

export const inviteActions = {
  invite: {
    schema: inviteSchema,
    reads: ({ teamId, inviteId }) => [`teams/${teamId}`, `invites/${inviteId}`],
    run(context, input) {
      requirePermission(context, input.teamId, 'manageTeam');
      return issueInvite(context, input);
    },
  },

  resendInvite: {
    schema: z.object({ inviteId: idField, sendId: idField }),
    async run(context, { inviteId, sendId }) {
      await limitRate(context, ['invite', context.uid], MAILS_PER_DAY);
      const invite = await reviseInvite(context, inviteId, { expiresAt: expiryFrom(context.now) });
      await mailInvite(context, invite, sendId);
      return invite;
    },
  },

  revokeInvite: {
    schema: z.object({ inviteId: idField }),
    async run(context, { inviteId }) {
      await reviseInvite(context, inviteId, WITHDRAWN);
    },
  },

  /** The team's one reusable link. Once closed, it comes back with a new code. */
  openTeamLink: {
    schema: z.object({ teamId: idField }),
    async run(context, { teamId }) {
      requirePermission(context, teamId, 'manageTeam');
      const { after } = await reviseDoc(teamLinkRef(context, teamId), (link) =>
        link?.state === 'pending' ? null : newInvite(context, { teamId, channel: 'link' }),
      );
      return after;
    },
  },

  closeTeamLink: {
    schema: z.object({ teamId: idField }),
    async run(context, { teamId }) {
      requirePermission(context, teamId, 'manageTeam');
      await reviseDoc(teamLinkRef(context, teamId), (link) => link && { state: 'revoked' });
    },
  },
};
