import { Bytes, collection, query, where } from 'firebase/firestore';

export const importedDetails = (db, teamId) =>
  query(collection(db, 'spotDetails'), where('teamId', '==', teamId));

/** A callable carries JSON, so a file travels as base64. */
export const toBase64 = (bytes) => Bytes.fromUint8Array(bytes).toBase64();
