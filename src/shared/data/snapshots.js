import { mapValues } from 'es-toolkit/object';
import { onSnapshot, Timestamp } from 'firebase/firestore';

// Plain JSON, so that it can be saved on the phone.
function plainDocument(snapshot) {
  const fields = snapshot.data({ serverTimestamps: 'estimate' });
  if (!fields) return null;
  const plain = mapValues(fields, (value) =>
    value instanceof Timestamp ? value.toDate().toISOString() : value,
  );
  return { ...plain, id: snapshot.id };
}

/**
 * Streams a document (null when missing) or a query's documents, starting with the server's first answer.
 * Firestore's work to start and stop waits until the tap that asked for it is answered.
 */
export function streamSnapshots(source, onData, onError) {
  let hasAnswered = false;
  let isWanted = true;
  let unsubscribe;

  function next(snapshot) {
    // Offline, Firestore answers "empty" from its own cache. That must never replace saved data.
    hasAnswered ||= !snapshot.metadata.fromCache;
    if (!isWanted || !hasAnswered) return;
    onData(snapshot.docs ? snapshot.docs.map(plainDocument) : plainDocument(snapshot));
  }
  const error = (failure) => isWanted && onError(failure);

  setTimeout(() => {
    if (isWanted) unsubscribe = onSnapshot(source, { includeMetadataChanges: true }, { next, error });
  });
  return () => {
    isWanted = false;
    setTimeout(() => unsubscribe?.());
  };
}
