import { Bytes, doc, getDoc, setDoc } from 'firebase/firestore';
import { confirmed } from '../data/confirmed.js';
import { requireAccepted } from '../libs/media.js';

// A Firestore document holds at most 1 MiB.
const accepts = { kinds: ['image', 'document'], maxBytes: 900 * 1024 };
const UPLOAD_TIMEOUT_MS = 60_000;

/** The MediaStore without a vendor: each small file is one Firestore document under a random key. */
export const createFirestoreMediaStore = ({ db, files, newId }) => ({
  accepts,

  async upload({ uri, mimeType, ownerId, personal = true }, onProgress) {
    requireAccepted(accepts, { mimeType, size: await files.sizeOf(uri) });
    const bytes = Bytes.fromUint8Array(await files.readBytes(uri));
    const key = newId();
    await confirmed(setDoc(doc(db, 'media', key), { ownerId, personal, mimeType, bytes }), UPLOAD_TIMEOUT_MS);
    onProgress?.(1);
    return key;
  },

  async urlFor(key) {
    const file = (await getDoc(doc(db, 'media', key))).data();
    return file ? `data:${file.mimeType};base64,${file.bytes.toBase64()}` : null;
  },
});
