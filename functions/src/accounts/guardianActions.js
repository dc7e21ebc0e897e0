import {
  ADULT_AGE,
  CHILD_LIMIT,
  GUARDIAN_INVITE_DAYS,
  GUARDIAN_LIMIT,
  guardianInviteIsOpen,
  idField,
  inviteCodeSchema,
  isMinor,
  mayRemoveGuardian,
  Refusal,
  shiftInstant,
  withoutGuardian,
} from '@rinkday/domain';
import { z } from 'zod';
import { limitRate, randomCode, readDoc, readQuery, requireThat, reviseDoc } from '../core/index.js';
import { notifyOfChild } from './notifyOfChild.js';
import { requireKeeper, reviseUser } from './users.js';

const CODE_TRIES = { limit: 10, minutes: 10 };

const childRefSchema = z.object({ childId: idField });

const requireGuardianOf = ({ access }, childId) => requireThat(access.dependentIds.includes(childId));

const refuseCode = () => new Refusal('family:refusal.wrongInvite', { field: 'code' });

function requireVacancy(child) {
  if (child.guardianIds.length >= GUARDIAN_LIMIT) throw new Refusal('family:refusal.enoughGuardians');
}

/** Refuses a caller who cannot take on another child. */
export async function requireFitGuardian({ uid, now }, draft) {
  const [user, access] = await Promise.all([draft.get('users', uid), draft.get('access', uid)]);
  if (isMinor(user, now)) throw new Refusal('family:refusal.adultsOnly', { params: { age: ADULT_AGE } });
  if (access.dependentIds.length >= CHILD_LIMIT)
    throw new Refusal('family:refusal.enoughChildren', { params: { limit: CHILD_LIMIT } });
}

export const guardianActions = {
  /** A child has one invite at a time, and asking again gives the same one. */
  inviteGuardian: {
    schema: childRefSchema,
    async run(context, { childId }) {
      const { db, uid, now } = context;
      requireGuardianOf(context, childId);
      const child = await readDoc(db.doc(`users/${childId}`));
      requireKeeper(context, child);
      requireVacancy(child);
      const code = randomCode();
      const invite = {
        code,
        url: context.linkTo(`/guardian/${code}`),
        invitedBy: uid,
        usedBy: null,
        expiresAt: shiftInstant(now, { days: GUARDIAN_INVITE_DAYS }),
      };
      const { after } = await reviseDoc(db.doc(`guardianInvites/${childId}`), (earlier) =>
        guardianInviteIsOpen(earlier, now) ? null : invite,
      );
      return after;
    },
  },

  revokeGuardianInvite: {
    schema: childRefSchema,
    async run(context, { childId }) {
      requireGuardianOf(context, childId);
      await context.db.doc(`guardianInvites/${childId}`).delete();
    },
  },

  acceptGuardianInvite: {
    schema: inviteCodeSchema,
    async run(context, { code }) {
      const { db, uid, now } = context;
      await limitRate(context, ['guardianCode', uid], CODE_TRIES);
      const [found] = await readQuery(db.collection('guardianInvites').where('code', '==', code).limit(1));
      if (!found) throw refuseCode();

      const user = await reviseUser(context, found.id, async (child, draft) => {
        const invite = await draft.get('guardianInvites', child.id);
        if (child.guardianIds.includes(uid)) return {};
        if (!guardianInviteIsOpen(invite, now) || invite.code !== code) throw refuseCode();
        requireVacancy(child);
        await requireFitGuardian(context, draft);
        draft.set('guardianInvites', { ...invite, usedBy: uid });
        return { guardianIds: [...child.guardianIds, uid] };
      });
      await context.announce('guardiansChanged', { user });
      await notifyOfChild(context, user, { kind: 'guardianAdded', key: ['guardianAdded', user.id, code] });
      return { childId: user.id };
    },
  },

  removeGuardian: {
    schema: childRefSchema.extend({ guardianId: idField }),
    async run(context, { childId, guardianId }) {
      requireGuardianOf(context, childId);
      let wasGuardian;
      const user = await reviseUser(context, childId, (child) => {
        requireThat(mayRemoveGuardian(context.uid, child, guardianId));
        wasGuardian = child.guardianIds.includes(guardianId);
        return withoutGuardian(child, guardianId);
      });
      await context.announce('guardiansChanged', { user });
      if (!wasGuardian) return;
      await notifyOfChild(context, user, {
        kind: 'guardianRemoved',
        key: ['guardianRemoved', childId, context.now],
        userIds: [guardianId],
        link: '/family',
        byMail: true,
      });
    },
  },
};
