import { idField } from '@rinkday/domain';
import { readDoc } from '../core/index.js';

const SHOWN_IN = { teams: 'logoKey', articles: 'imageKey' };

const readFile = (db, storageKey) =>
  idField.safeParse(storageKey).success ? readDoc(db.doc(`media/${storageKey}`)) : null;

async function adopt({ db, uid }, storageKey) {
  const file = await readFile(db, storageKey);
  if (file?.ownerId === uid && file.personal) await db.doc(`media/${storageKey}`).update({ personal: false });
}

// Anyone can save any key, so the picture may be another group's too.
async function eraseUnlessShown({ db }, storageKey) {
  const file = await readFile(db, storageKey);
  if (!file || file.personal) return;
  const uses = await Promise.all(
    Object.entries(SHOWN_IN).map(([name, field]) =>
      db.collection(name).where(field, '==', storageKey).limit(1).select().get(),
    ),
  );
  if (uses.every(({ empty }) => empty)) await db.doc(`media/${storageKey}`).delete();
}

/**
 * Follows the saving or deleting of a logo or an article's image; either key may be missing. The new picture
 * passes from its uploader to the group, and the old one is erased.
 */
export const replacePicture = (context, oldKey, newKey) =>
  Promise.all([adopt(context, newKey), oldKey !== newKey && eraseUnlessShown(context, oldKey)]);
