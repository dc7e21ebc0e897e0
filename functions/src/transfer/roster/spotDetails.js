import { idField, inviteAddressOf, inviteImportedSchema, isActive } from '@rinkday/domain';
import { compact, omit, uniq } from 'es-toolkit';
import { z } from 'zod';
import { hashedId, readByIds, readDoc, readQuery, requirePermission, reviseDoc } from '../../core/index.js';
import { issueInvite } from '../../teams/index.js';

/** A `spotDetails` document. `emails` lists every address in it, so that a deleted account's can be found. */
export function detailsOf(fields) {
  const details = {
    birthDate: null,
    email: null,
    phone: null,
    guardians: [],
    invitedAddress: null,
    ...fields,
  };
  return { ...details, emails: uniq(compact([details, ...details.guardians].map(({ email }) => email))) };
}

export const detailActions = {
  inviteImported: {
    schema: inviteImportedSchema,
    async run(context, { teamId, spotIds, sendId }) {
      requirePermission(context, teamId, 'manageTeam');
      const collection = context.db.collection('spotDetails');
      const invitable = (await readByIds(collection, spotIds)).filter(
        (details) => details.teamId === teamId && inviteAddressOf(details, context.now),
      );
      // One by one, since they all count towards the same daily limit.
      for (const details of invitable) {
        const [spotId, target] = [details.id, inviteAddressOf(details, context.now)];
        await issueInvite(context, {
          inviteId: hashedId(sendId, spotId),
          teamId,
          spotId,
          channel: 'email',
          target,
        });
        await reviseDoc(collection.doc(spotId), (current) => current && { invitedAddress: target });
      }
      return { count: invitable.length };
    },
  },

  eraseDetails: {
    schema: z.object({ teamId: idField, spotId: idField }),
    async run(context, { teamId, spotId }) {
      requirePermission(context, teamId, 'importData');
      const ref = context.db.doc(`spotDetails/${spotId}`);
      if ((await readDoc(ref))?.teamId === teamId) await ref.delete();
    },
  },
};

function withoutAddress(details, address) {
  const own = details.email === address && { email: null, phone: null, birthDate: null };
  return detailsOf({
    ...(details.invitedAddress === address ? omit(details, ['invitedAddress']) : details),
    ...own,
    guardians: details.guardians.filter(({ email }) => email !== address),
  });
}

export const detailListeners = {
  async spotChanged({ db }, { spot }) {
    if (!isActive(spot)) await db.doc(`spotDetails/${spot.id}`).delete();
  },

  async personDeleted({ db }, { user }) {
    if (!user.email) return;
    const collection = db.collection('spotDetails');
    for (const { id } of await readQuery(collection.where('emails', 'array-contains', user.email)))
      await reviseDoc(collection.doc(id), (details) => details && withoutAddress(details, user.email));
  },
};
