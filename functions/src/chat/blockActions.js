import { chatPersonIds, directThreadId, idField, Refusal } from '@rinkday/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { readByIds, readDoc, requireDoc } from '../core/index.js';
import { reviewClosing } from './threads.js';

/** The direct threads between two people, their dependents included. */
async function threadsBetween({ db, uid, access }, userId) {
  const theirAccess = await readDoc(db.doc(`access/${userId}`));
  const theirIds = theirAccess ? chatPersonIds(userId, theirAccess) : [userId];
  const threadIds = chatPersonIds(uid, access).flatMap((ownId) =>
    theirIds.map((theirId) => directThreadId(ownId, theirId)),
  );
  return readByIds(db.collection('threads'), threadIds);
}

export const blockActions = {
  // Through the server, since the rules see a block only as the thread being closed.
  setBlocked: {
    schema: z.object({ userId: idField, blocked: z.boolean() }),
    async run(context, { userId, blocked }) {
      const { db, uid, access } = context;
      if (blocked) {
        if (chatPersonIds(uid, access).includes(userId)) throw new Refusal('chat:refusal.ownFamily');
        await requireDoc(db.doc(`users/${userId}`));
      }
      const userIds = blocked ? FieldValue.arrayUnion(userId) : FieldValue.arrayRemove(userId);
      await db.doc(`blocks/${uid}`).set({ userIds }, { merge: true });
      const threads = await threadsBetween(context, userId);
      await Promise.all(threads.map(({ id }) => reviewClosing(db, id)));
    },
  },
};
