import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/v2/https';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { createStandIns } from './standIns.js';

initializeApp();
const db = getFirestore();

export const rinkday = {
  ...createFunctions(createStandIns(db)),
  // The least that a callable can do, which the benchmarks hold every action against.
  floor: onCall(async () => void (await db.doc('floor/callable').set({ at: Date.now() }))),
};
