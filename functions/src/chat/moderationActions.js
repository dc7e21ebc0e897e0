import { idField, readThreadId, removedMessage, takesPartIn, threadIdField } from '@rinkday/domain';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import { readDoc, requireFound, requireThat } from '../core/index.js';
import { eraseUpload } from '../media/index.js';
import { closeReport, fileReport, judges, moderates, reportReasonField, reportRef } from './reports.js';
import { messagesIn, noteMessage, readMessage } from './threads.js';

const placeSchema = z.object({ threadId: threadIdField, messageId: idField });

const teamIdOf = ({ threadId }) => readThreadId(threadId).teamId;

/** As what the caller may judge the message, if at all. A moderator judges only others' reported direct messages. */
async function judgeRole(context, place, report) {
  const { db, uid } = context;
  const teamId = teamIdOf(place);
  if (teamId) return (report ? await judges(context, report) : moderates(context, teamId)) ? 'admin' : null;
  const isOthers = report && report.message.authorId !== uid;
  return isOthers && (await readDoc(db.doc(`moderators/${uid}`))) ? 'moderator' : null;
}

async function readCase(context, place) {
  const { db } = context;
  const [message, report] = await Promise.all([readMessage(db, place), readDoc(reportRef(db, place))]);
  return { message, report, role: await judgeRole(context, place, report) };
}

const eraseFileOf = (context, { attachment, authorId }) =>
  attachment && eraseUpload(context, attachment.storageKey, authorId);

export const moderationActions = {
  /** A reported file outlasts its author's deletion, until the report has been judged. */
  removeMessage: {
    schema: placeSchema,
    async run(context, place) {
      const { db, uid } = context;
      const { message, report, role } = await readCase(context, place);
      const isAuthor = message?.authorId === uid;
      requireThat(isAuthor || role);
      const { removedBy } = requireFound(message);

      const keepsFile = Boolean(report) && !role;
      if (!keepsFile) await eraseFileOf(context, report?.message ?? message);
      await messagesIn(db, place.threadId)
        .doc(place.messageId)
        .update(removedMessage(removedBy ?? (isAuthor ? 'author' : role)));
      await noteMessage(db, place);
      if (role && report) await closeReport(context, report, 'reportUpheld');
      return { keepsFile };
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
      const { message, report, role } = await readCase(context, place);
      requireThat(role);
      if (!report) return;
      if (message?.removedBy) await eraseFileOf(context, report.message);
      await closeReport(context, report, 'reportDismissed');
    },
  },
};
