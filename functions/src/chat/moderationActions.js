import { idField, readThreadId, removedMessage, takesPartIn, threadIdField } from '@rinkday/domain';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import { readDoc, requireFound, requireThat } from '../core/index.js';
import { eraseUpload } from '../media/index.js';
import { closeReport, fileReport, moderates, reportReasonField, reportRef } from './reports.js';
import { messagesIn, noteMessage, readMessage } from './threads.js';

const placeSchema = z.object({ threadId: threadIdField, messageId: idField });

const teamIdOf = ({ threadId }) => readThreadId(threadId).teamId;

/** As what the caller may judge the message, if at all. A moderator judges only others' reported direct messages. */
async function judgeRole(context, place) {
  const { db, uid } = context;
  const teamId = teamIdOf(place);
  if (teamId) return moderates(context, teamId) ? 'admin' : null;
  const [moderator, report] = await Promise.all([
    readDoc(db.doc(`moderators/${uid}`)),
    readDoc(reportRef(db, place)),
  ]);
  return moderator && report && report.message.authorId !== uid ? 'moderator' : null;
}

export const moderationActions = {
  removeMessage: {
    schema: placeSchema,
    async run(context, place) {
      const { db, uid } = context;
      const [role, message] = await Promise.all([judgeRole(context, place), readMessage(db, place)]);
      const isAuthor = message?.authorId === uid;
      requireThat(isAuthor || role);
      const { attachment, authorId, removedBy } = requireFound(message);

      if (attachment) await eraseUpload(context, attachment.storageKey, authorId);
      await messagesIn(db, place.threadId)
        .doc(place.messageId)
        .update(removedMessage(removedBy ?? (isAuthor ? 'author' : role)));
      await noteMessage(db, place);
      if (role) await closeReport(context, place, 'reportUpheld');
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
      requireThat(await judgeRole(context, place));
      await closeReport(context, place, 'reportDismissed');
    },
  },
};
