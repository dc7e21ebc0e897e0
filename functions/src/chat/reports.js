import { isGranted, REPORT_REASONS } from '@rinkday/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { hashedId, limitRate, readDoc } from '../core/index.js';
import { notify } from '../notifications/index.js';
import { readGrantedIds } from '../people/index.js';
import { t } from './texts.js';

const REPORTS_PER_HOUR = { limit: 30, minutes: 60 };

export const reportReasonField = z.enum(REPORT_REASONS);

/** A `place` is a message's `{ threadId, messageId }` or a clip's `{ clipId }`. */
export const reportRef = (db, { threadId, messageId, clipId }) =>
  db.doc(`messageReports/${hashedId(threadId, messageId ?? clipId)}`);

/** Also on an archived team, whose chat and clips can still be seen. */
export const moderates = ({ access }, teamId) => teamId !== null && isGranted(access, teamId, 'manageTeam');

/** A report quotes the `message`, so that deleting it hides nothing from the admins. It names no reporter. */
export async function fileReport(context, place, { teamId, message, reason }) {
  const { db, uid, now } = context;
  await limitRate(context, ['report', uid], REPORTS_PER_HOUR);
  const report = { ...place, teamId, message, reasons: FieldValue.arrayUnion(reason), reportedAt: now };
  await reportRef(db, place).set(report, { merge: true });
  if (!teamId) return;

  const kind = place.clipId ? 'clipReported' : 'messageReported';
  const team = await readDoc(db.doc(`teams/${teamId}`));
  await notify(context, {
    key: [kind, teamId],
    renew: true,
    userIds: await readGrantedIds(context, teamId, 'manageTeam'),
    topic: 'chat',
    kind,
    refId: teamId,
    text: t(kind, { team: team.name }),
    link: `/teams/${teamId}/reports`,
  });
}
