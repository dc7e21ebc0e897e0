import { idField } from '@rinkday/domain';
import { deleteAll, readDoc, readQuery } from '../core/index.js';

export { replacePicture } from './groupPictures.js';

const uploadsOf = (db, userId) => db.collection('media').where('ownerId', '==', userId);

/** Removes the file of a deleted message or clip. Its author chose the key, so it may be anyone's, or no key at all. */
export async function eraseUpload({ db }, storageKey, ownerId) {
  if (!idField.safeParse(storageKey).success) return;
  const ref = db.doc(`media/${storageKey}`);
  const file = await readDoc(ref);
  if (file?.ownerId === ownerId && file.personal) await ref.delete();
}

export const media = {
  on: {
    // A team's logo and a league's article image belong to the group, and outlive their uploader.
    personDeleted: ({ db }, { user }) => deleteAll(uploadsOf(db, user.id).where('personal', '==', true)),
    personExported: ({ db }, { user }) => readQuery(uploadsOf(db, user.id).select('mimeType')),
  },
};
