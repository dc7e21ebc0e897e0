import { teamAudience } from '@rinkday/domain';
import { collection, doc, orderBy, query, serverTimestamp, where } from 'firebase/firestore';
import { createOnce } from '@shared/data';

const IN_QUERY_LIMIT = 30;

const clipsFor = (db, audiences, ...conditions) =>
  query(collection(db, 'clips'), where('audience', 'in', audiences.slice(0, IN_QUERY_LIMIT)), ...conditions);

export const clipsOfGame = (db, gameId, audiences) => clipsFor(db, audiences, where('gameId', '==', gameId));

export const clipsOfPlayer = (db, spotId, audiences) =>
  clipsFor(db, audiences, where('playerIds', 'array-contains', spotId), orderBy('createdAt', 'desc'));

export const clipDoc = (db, clipId) => doc(db, 'clips', clipId);

export const gameDoc = (db, gameId) => doc(db, 'games', gameId);

export const createClip = (db, clipId, clip) =>
  createOnce(clipDoc(db, clipId), {
    ...clip,
    audience: teamAudience(clip.teamId),
    createdAt: serverTimestamp(),
  });
