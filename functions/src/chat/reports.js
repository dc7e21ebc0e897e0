import { isGranted, judgeIdsOf, REPORT_REASONS } from '@rinkday/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { z } from 'zod';
import { hashedId, limitRate, readDoc, readQuery } from '../core/index.js';
import { notify } from '../notifications/index.js';
import { readRoster } from '../people/index.js';
import { t } from './texts.js';

// A team's reports go to its admins. Those of direct threads have no team, and go to the accounts
// that the project's operator has listed in `moderators`.

const REPORTS_PER_HOUR = { limit: 30, minutes: 60 };

export const reportReasonField = z.enum(REPORT_REASONS);

/** A `place` is a message's `{ threadId, messageId }` or a clip's `{ clipId }`. */
export const reportRef = (db, { threadId, messageId, clipId }) =>
  db.doc(`messageReports/${hashedId(threadId, messageId ?? clipId)}`);

/** Also on an archived team, whose chat and clips can still be seen. */
export const moderates = ({ access }, teamId) => teamId !== null && isGranted(access, teamId, 'manageTeam');

const readJudgeIds = async (context, { teamId, message }) =>
  judgeIdsOf(await readRoster(context, teamId), message.authorId);

/** Whether the caller may end a team's report. */
export const judges = async (context, report) =>
  moderates(context, report.teamId) && (await readJudgeIds(context, report)).includes(context.uid);

async function newsForAdmins(context, report) {
  const { clipId, teamId } = report;
  const kind = clipId ? 'clipReported' : 'messageReported';
  const [team, userIds] = await Promise.all([
    readDoc(context.db.doc(`teams/${teamId}`)),
    readJudgeIds(context, report),
  ]);
  return {
    kind,
    userIds,
    refId: teamId,
    text: t(kind, { team: team.name }),
    link: `/teams/${teamId}/reports`,
  };
}

async function newsForModerators({ db }, { authorId }) {
  const userIds = (await readQuery(db.collection('moderators')))
    .map(({ id }) => id)
    .filter((id) => id !== authorId);
  if (userIds.length === 0) logError('A direct message was reported, and there is no moderator to tell');
  const kind = 'directReported';
  return { kind, userIds, refId: 'reports', text: t(kind), link: '/reports', byMail: true };
}

/** A report quotes the `message`, so that deleting it hides nothing. A team's names no reporter. */
export async function fileReport(context, place, { teamId, message, reason }) {
  const { db, uid, now } = context;
  await limitRate(context, ['report', uid], REPORTS_PER_HOUR);
  const report = { ...place, teamId, message, reasons: FieldValue.arrayUnion(reason), reportedAt: now };
  const reporters = !teamId && { reporterIds: FieldValue.arrayUnion(uid) };
  await reportRef(db, place).set({ ...report, ...reporters }, { merge: true });

  const news = await (teamId ? newsForAdmins(context, report) : newsForModerators(context, message));
  await notify(context, { ...news, key: [news.kind, news.refId], renew: true, topic: 'chat' });
}

/** Ends a message's report. `kind` is the outcome, which a direct message's reporters are told. */
export async function closeReport(context, report, kind) {
  await notify(context, {
    key: [kind, report.id, report.reportedAt],
    userIds: report.reporterIds ?? [],
    topic: 'chat',
    kind,
    refId: report.id,
    text: t(kind),
    link: `/messages/${report.threadId}`,
  });
  await reportRef(context.db, report).delete();
}
