import { deleteAll, readQuery } from '../core/index.js';

const uploadsOf = (db, userId) => db.collection('media').where('ownerId', '==', userId);

export const media = {
  on: {
    // A team's logo and a league's article image belong to the group, and outlive their uploader.
    personDeleted: ({ db }, { user }) => deleteAll(uploadsOf(db, user.id).where('personal', '==', true)),
    personExported: ({ db }, { user }) => readQuery(uploadsOf(db, user.id).select('mimeType')),
  },
};
