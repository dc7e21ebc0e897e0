import { collection, doc, query, where, writeBatch } from 'firebase/firestore';
import { confirmed } from '@shared/data';

export const gameDoc = (db, gameId) => doc(db, 'games', gameId);

export const gameLogDoc = (db, gameId) => doc(db, 'gameLogs', gameId);

/** A team's or a league's. */
export const gamesBetween = (db, { teamId, leagueId }, from, to) =>
  query(
    collection(db, 'games'),
    teamId ? where('teamIds', 'array-contains', teamId) : where('leagueId', '==', leagueId),
    where('start', '>=', from),
    where('start', '<', to),
  );

/** All or none, so the server never has an event without those before it. Sending one again changes nothing. */
export function sendGameEvents(db, gameId, events) {
  const batch = writeBatch(db);
  for (const event of events) batch.set(doc(db, 'games', gameId, 'events', event.clientId), event);
  return confirmed(batch.commit());
}
