import { chatPersonIds, directThreadId, idField, mayOpenDirect, newThread, Refusal } from '@rinkday/domain';
import { union } from 'es-toolkit';
import { z } from 'zod';
import { limitRate, requireDoc, reviseDoc } from '../core/index.js';
import { mustBeClosed, threadRef } from './threads.js';

export const directActions = {
  openDirect: {
    schema: z.object({ userId: idField }),
    async run(context, { userId }) {
      const { db, uid, access, now } = context;
      if (chatPersonIds(uid, access).includes(userId)) throw new Refusal('chat:refusal.ownFamily');
      const [opener, other] = await Promise.all([uid, userId].map((id) => requireDoc(db.doc(`users/${id}`))));
      if (!mayOpenDirect(opener, other, now)) throw new Refusal('chat:refusal.noGuardian');
      await limitRate(context, ['openDirect', uid], { limit: 100, minutes: 60 });

      const threadId = directThreadId(uid, userId);
      await reviseDoc(threadRef(db, threadId), async (stored) => {
        const thread = stored ?? newThread(threadId);
        return {
          ...thread,
          openerIds: union(thread.openerIds, [uid]),
          closed: await mustBeClosed(db, threadId),
        };
      });
      return { threadId };
    },
  },
};
