import {
  idField,
  isActive,
  isGranted,
  readThreadId,
  removedMessage,
  REPORT_REASONS,
  spotIsGranted,
  takesPartIn,
  threadIdField,
} from '@rinkday/domain';
import { pick } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { hashedId, limitRate, readDoc, requireFound, requireThat } from '../core/index.js';
import { eraseUpload } from '../media/index.js';
import { notify } from '../notifications/index.js';
import { readRoster } from '../people/index.js';
import { t } from './texts.js';
import { messagesIn, noteMessage, readMessage } from './threads.js';

const placeSchema = z.object({ threadId: threadIdField, messageId: idField });

const reportRef = (db, { threadId, messageId }) => db.doc(`messageReports/${hashedId(threadId, messageId)}`);

// Also on an archived team, whose chat can still be read.
const moderates = ({ access }, threadId) =>
  isGranted(access, readThreadId(threadId).teamId ?? '', 'manageTeam');

async function tellAdmins(context, teamId) {
  const team = await readDoc(context.db.doc(`teams/${teamId}`));
  const roster = await readRoster(context, teamId);
  const admins = roster.filter((spot) => isActive(spot) && spotIsGranted(spot, 'manageTeam'));
  await notify(context, {
    key: ['messageReported', teamId],
    renew: true,
    userIds: admins.map((spot) => spot.userId),
    topic: 'chat',
    kind: 'messageReported',
    refId: teamId,
    text: t('messageReported', { team: team.name }),
    link: `/teams/${teamId}/reports`,
  });
}

export const moderationActions = {
  removeMessage: {
    schema: placeSchema,
    async run(context, place) {
      const { db, uid } = context;
      const isModerator = moderates(context, place.threadId);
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

  // A report quotes the message, so that deleting it hides nothing from the admins. It names no reporter.
  report: {
    schema: placeSchema.extend({ reason: z.enum(REPORT_REASONS) }),
    async run(context, { reason, ...place }) {
      const { db, uid, access, now } = context;
      requireThat(takesPartIn(uid, access, place.threadId));
      const message = await readMessage(db, place);
      requireFound(message && !message.removedBy);
      await limitRate(context, ['report', uid], { limit: 30, minutes: 60 });

      const { teamId } = readThreadId(place.threadId);
      const report = {
        ...place,
        teamId,
        message: pick(message, ['authorId', 'text', 'attachment', 'sentAt']),
        reasons: FieldValue.arrayUnion(reason),
        reportedAt: now,
      };
      await reportRef(db, place).set(report, { merge: true });
      if (teamId) await tellAdmins(context, teamId);
    },
  },

  dismissReport: {
    schema: placeSchema,
    async run(context, place) {
      requireThat(moderates(context, place.threadId));
      await reportRef(context.db, place).delete();
    },
  },
};
