import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { createStandIns } from './standIns.js';

initializeApp();

export const rinkday = createFunctions(createStandIns(getFirestore()));
