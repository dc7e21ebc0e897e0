import { FieldValue } from 'firebase-admin/firestore';
import { deleteAll, readQuery, writeAll } from '../core/index.js';
import { keepToTeam, publishClip } from './audience.js';
import { clipActions } from './clipActions.js';

const uploadedBy = (db, user) => db.collection('clips').where('uploaderId', '==', user.id);

async function untag(db, spotId) {
  const tagged = await readQuery(
    db.collection('clips').where('playerIds', 'array-contains', spotId).select(),
  );
  await writeAll(db, tagged, (batch, { id }) =>
    batch.update(db.doc(`clips/${id}`), { playerIds: FieldValue.arrayRemove(spotId) }),
  );
}

export const clips = {
  actions: clipActions,
  triggers: {
    publishClip: {
      onCreated: 'clips/{clipId}',
      run: (context, { params }) => publishClip(context, params.clipId),
    },
  },
  on: {
    teamChanged: keepToTeam,
    async personDeleted({ db }, { user, spots }) {
      await deleteAll(uploadedBy(db, user));
      for (const spot of spots) await untag(db, spot.id);
    },
    async personExported({ db }, { user }) {
      const uploaded = await readQuery(uploadedBy(db, user));
      return uploaded.map((clip) => ({ ...clip, createdAt: clip.createdAt.toDate().toISOString() }));
    },
  },
};
