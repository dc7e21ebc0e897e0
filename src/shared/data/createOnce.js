import { Refusal } from '@rinkday/domain';
import { runTransaction } from 'firebase/firestore';
import { confirmed } from './confirmed.js';

/**
 * Creates the document unless an earlier try got through. Offline, a transaction fails where a plain write
 * would wait in memory, show in listeners as if it were stored, and land after the user gave up on it.
 */
export async function createOnce(ref, fields) {
  async function create(transaction) {
    if (!(await transaction.get(ref)).exists()) transaction.set(ref, fields);
  }
  try {
    await confirmed(runTransaction(ref.firestore, create, { maxAttempts: 1 }));
  } catch (error) {
    // After an hour offline, it is renewing the sign-in token that fails first.
    throw error.code === 'auth/network-request-failed' ? new Refusal('refusal.unreachable') : error;
  }
}
