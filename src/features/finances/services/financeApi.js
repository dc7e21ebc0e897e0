import { PAYMENT_METHODS } from '@rinkday/domain';
import { collection, doc, orderBy, query, where } from 'firebase/firestore';

/** A field with no value is not filtered by. */
const matching = (db, name, fields) =>
  query(
    collection(db, name),
    ...Object.entries(fields).flatMap(([field, value]) => (value ? where(field, '==', value) : [])),
  );

export const kittyDoc = (db, teamId) => doc(db, 'kitties', teamId);

export const paymentDetailsDoc = (db, teamId) => doc(db, 'paymentDetails', teamId);

export const chargeDoc = (db, chargeId) => doc(db, 'charges', chargeId);

export const priceItems = (db, teamId) => matching(db, 'priceItems', { teamId });

export const latestEntries = (db, teamId, category) =>
  query(
    matching(db, 'ledgerEntries', { teamId, category }),
    orderBy('date', 'desc'),
    orderBy('createdAt', 'desc'),
  );

export const pendingSuggestions = (db, teamId) =>
  query(matching(db, 'chargeSuggestions', { teamId, state: 'pending' }), orderBy('day', 'desc'));

export const latestCharges = (db, filter) =>
  query(matching(db, 'charges', filter), orderBy('number', 'desc'));

export const reportedCharges = (db, teamId) =>
  query(matching(db, 'charges', { teamId }), where('reportedMethod', 'in', PAYMENT_METHODS));

export const openChargesOf = (db, spotIds) =>
  query(matching(db, 'charges', { status: 'open' }), where('spotId', 'in', spotIds));

export const closedChargesOf = (db, spotIds) =>
  query(
    collection(db, 'charges'),
    where('spotId', 'in', spotIds),
    where('closedAt', '!=', null),
    orderBy('closedAt', 'desc'),
  );
