import { audiencesOf, clipCaptionSchema, idField, mayChangeClip } from '@rinkday/domain';
import { z } from 'zod';
import { fileReport, judges, reportReasonField, reportRef } from '../chat/index.js';
import { readDoc, requireDoc, requireThat } from '../core/index.js';
import { eraseUpload } from '../media/index.js';
import { readBothRosters, tagsAmong } from './audience.js';

const placeSchema = z.object({ clipId: idField });

const clipRef = (db, { clipId }) => db.doc(`clips/${clipId}`);

/** Admins review a clip as they would a video in the chat. */
const asMessage = ({ uploaderId, storageKey, durationSec, createdAt }) => ({
  authorId: uploaderId,
  text: '',
  attachment: { storageKey, durationSec, name: 'clip.mp4', mimeType: 'video/mp4' },
  sentAt: createdAt.toDate().toISOString(),
});

export const clipActions = {
  edit: {
    schema: clipCaptionSchema,
    async run(context, { minute, playerIds, ...place }) {
      const ref = clipRef(context.db, place);
      const clip = await requireDoc(ref);
      requireThat(mayChangeClip(context.uid, context.access, clip));
      await ref.update({ minute, playerIds: tagsAmong(await readBothRosters(context, clip), playerIds) });
    },
  },

  remove: {
    schema: placeSchema,
    async run(context, place) {
      const { db, uid, access } = context;
      const clip = await readDoc(clipRef(db, place));
      if (!clip) return;
      requireThat(mayChangeClip(uid, access, clip));
      await eraseUpload(context, clip.storageKey, clip.uploaderId);
      await db.batch().delete(clipRef(db, place)).delete(reportRef(db, place)).commit();
    },
  },

  report: {
    schema: placeSchema.extend({ reason: reportReasonField }),
    async run(context, { reason, ...place }) {
      const clip = await requireDoc(clipRef(context.db, place));
      requireThat(audiencesOf(context.access).includes(clip.audience));
      await fileReport(context, place, { teamId: clip.teamId, message: asMessage(clip), reason });
    },
  },

  dismissReport: {
    schema: placeSchema,
    async run(context, place) {
      const ref = reportRef(context.db, place);
      const report = await readDoc(ref);
      if (!report) return;
      requireThat(await judges(context, report));
      await ref.delete();
    },
  },
};
