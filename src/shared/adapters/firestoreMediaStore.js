import { noop } from 'es-toolkit/function';
import { Bytes, deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore';
import { confirmed } from '../data/confirmed.js';
import { requireAccepted, unlessCancelled } from '../libs/media.js';

// A Firestore document holds at most 1 MiB.
const accepts = { kinds: ['image', 'document'], maxBytes: 900 * 1024 };
const UPLOAD_TIMEOUT_MS = 60_000;

// A key comes from another user's message, and may look like a path.
const fileDoc = (db, key) => doc(db, 'media', encodeURIComponent(key));

/** The MediaStore without a vendor: each small file is one Firestore document under a random key. */
export const createFirestoreMediaStore = ({ db, files, newId }) => ({
  accepts,

  async upload({ uri, mimeType, ownerId, personal = true }, onProgress, signal) {
    requireAccepted(accepts, { mimeType, size: await files.sizeOf(uri) });
    const bytes = Bytes.fromUint8Array(await files.readBytes(uri));
    const ref = fileDoc(db, newId());
    onProgress?.(0);
    try {
      const write = setDoc(ref, { ownerId, personal, mimeType, bytes });
      await unlessCancelled(confirmed(write, UPLOAD_TIMEOUT_MS), signal);
    } catch (error) {
      // A write cannot be called back, but this one is queued behind it.
      deleteDoc(ref).catch(noop);
      throw error;
    }
    onProgress?.(1);
    return ref.id;
  },

  async urlFor(key) {
    const file = (await getDoc(fileDoc(db, key))).data();
    return file ? `data:${file.mimeType};base64,${file.bytes.toBase64()}` : null;
  },

  remove: (key) => confirmed(deleteDoc(fileDoc(db, key))),
});
