import { runTransaction } from 'firebase/firestore';
import { confirmed } from './confirmed.js';

/**
 * Creates the document unless an earlier try got through. Offline, a transaction fails where a plain write
 * would wait in memory, show in listeners as if it were stored, and land after the user gave up on it.
 */
export function createOnce(ref, fields) {
  async function create(transaction) {
    if (!(await transaction.get(ref)).exists()) transaction.set(ref, fields);
  }
  return confirmed(runTransaction(ref.firestore, create, { maxAttempts: 1 }));
}
