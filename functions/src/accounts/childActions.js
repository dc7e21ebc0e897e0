import {
  ACCOUNT_AGE,
  ADULT_AGE,
  childSchema,
  handOverSchema,
  hasAccount,
  isMinor,
  mayBeHandedOver,
  Refusal,
  requireRealAge,
} from '@rinkday/domain';
import { readDoc, requireActsFor, requireThat } from '../core/index.js';
import { queueMail } from '../notifications/index.js';
import { changePeople } from '../people/index.js';
import { requireFitGuardian } from './guardianActions.js';
import { notifyOfChild } from './notifyOfChild.js';
import { checkCode } from './oneTimeCodes.js';
import { t } from './texts.js';
import { accountOrNull, addUser, requireKeeper, reviseUser } from './users.js';

async function openAccount({ auth, db }, uid, email) {
  const holder = await accountOrNull(auth.getUserByEmail(email));
  if (holder && holder.uid !== uid) {
    if (await readDoc(db.doc(`users/${holder.uid}`))) throw new Refusal('family:refusal.addressTaken');
    // A sign-up that was never finished gives way.
    await auth.deleteUser(holder.uid);
  }
  // An earlier try may have made the account already.
  const fields = { email, emailVerified: true };
  if (!(await accountOrNull(auth.updateUser(uid, fields)))) await auth.createUser({ uid, ...fields });
}

/** A retry may carry corrections. Once the child has been on a team, the birth date is settled. */
async function correctChild(context, draft, child, fields) {
  requireThat(child.guardianIds.includes(context.uid));
  const spots = await draft.find('memberships', 'userId', '==', child.id);
  if (spots.length === 0 && !hasAccount(child)) addUser(context, draft, { ...child, ...fields });
}

export const childActions = {
  addChild: {
    schema: childSchema,
    async run(context, { userId, ...fields }) {
      const { auth, uid, now } = context;
      if (requireRealAge(fields.birthDate, now) >= ADULT_AGE)
        throw new Refusal('family:refusal.notAChild', { field: 'birthDate', params: { age: ADULT_AGE } });
      const account = await accountOrNull(auth.getUser(userId));

      await changePeople(context, async (draft) => {
        const existing = await draft.get('users', userId);
        if (existing) return correctChild(context, draft, existing, fields);
        // The id of someone who is signing up, or was deleted, must not become anyone's dependent.
        requireThat(!account && !(await draft.get('access', userId)));
        await requireFitGuardian(context, draft);
        addUser(context, draft, { ...fields, id: userId, parentId: uid, guardianIds: [uid] });
      });
      return { userId };
    },
  },

  /** The code shows that the address is really the child's, since a typo would give the profile away. */
  handOver: {
    schema: handOverSchema,
    async run(context, { childId, address, code }) {
      requireActsFor(context, childId);
      const child = await readDoc(context.db.doc(`users/${childId}`));
      if (child.email === address) return;
      requireKeeper(context, child);
      if (!mayBeHandedOver(child, context.now))
        throw new Refusal('family:refusal.tooYoung', { params: { age: ACCOUNT_AGE } });

      const spend = await checkCode(context, { purpose: 'handOver', address, code });
      await openAccount(context, childId, address);
      const user = await reviseUser(context, childId, (_child, draft) => {
        draft.delete('guardianInvites', childId);
        const account = { parentId: null, email: address, provenEmail: address };
        return isMinor(child, context.now) ? account : { ...account, guardianIds: [] };
      });
      await spend();
      await context.announce('guardiansChanged', { user });
      await notifyOfChild(context, user, {
        kind: 'handedOver',
        userIds: [childId, ...child.guardianIds],
        exceptIds: [childId],
        link: '/family',
      });
      await queueMail(context, ['handedOver', childId], {
        to: address,
        subject: t('handedOverSubject'),
        text: t('handedOverBody', { link: context.linkTo('/sign-in/code') }),
      });
    },
  },
};
