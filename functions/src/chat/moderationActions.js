import { idField, readThreadId, removedMessage, takesPartIn, threadIdField } from '@rinkday/domain';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import { requireFound, requireThat } from '../core/index.js';
import { eraseUpload } from '../media/index.js';
import { fileReport, moderates, reportReasonField, reportRef } from './reports.js';
import { messagesIn, noteMessage, readMessage } from './threads.js';

const placeSchema = z.object({ threadId: threadIdField, messageId: idField });

const teamIdOf = ({ threadId }) => readThreadId(threadId).teamId;

export const moderationActions = {
  removeMessage: {
    schema: placeSchema,
    async run(context, place) {
      const { db, uid } = context;
      const isModerator = moderates(context, teamIdOf(place));
      const message = await readMessage(db, place);
      const isAuthor = message?.authorId === uid;
      requireThat(isAuthor || isModerator);
      const { attachment, authorId, removedBy } = requireFound(message);

      if (attachment) await eraseUpload(context, attachment.storageKey, authorId);
      await messagesIn(db, place.threadId)
        .doc(place.messageId)
        .update(removedMessage(removedBy ?? (isAuthor ? 'author' : 'admin')));
      await noteMessage(db, place);
      if (isModerator) await reportRef(db, place).delete();
    },
  },

  report: {
    schema: placeSchema.extend({ reason: reportReasonField }),
    async run(context, { reason, ...place }) {
      requireThat(takesPartIn(context.uid, context.access, place.threadId));
      const stored = await readMessage(context.db, place);
      requireFound(stored && !stored.removedBy);
      const message = pick(stored, ['authorId', 'text', 'attachment', 'sentAt']);
      await fileReport(context, place, { teamId: teamIdOf(place), message, reason });
    },
  },

  dismissReport: {
    schema: placeSchema,
    async run(context, place) {
      requireThat(moderates(context, teamIdOf(place)));
      await reportRef(context.db, place).delete();
    },
  },
};
