import { audiencesOf, byGameMinute } from '@rinkday/domain';
import { useLivePages, useLiveQuery } from '@shared/data';
import { useSession } from '@shared/session';
import { clipDoc, clipsOfGame, clipsOfPlayer, gameDoc } from './clipApi.js';
import { clipKeys } from './clipKeys.js';

export const useAudiences = () => audiencesOf(useSession().access);

function useOfGame(gameId) {
  const audiences = useAudiences();
  return {
    queryKey: clipKeys.ofGame(gameId, audiences),
    source: (db) => clipsOfGame(db, gameId, audiences),
    enabled: audiences.length > 0,
  };
}

const inGameOrder = (clips) => [...clips].sort(byGameMinute);

export const useGameClips = (gameId) => useLiveQuery({ ...useOfGame(gameId), select: inGameOrder });

/** Reads one clip at most, since a schedule asks this of every game in view. */
export const useHasClips = (gameId) => useLivePages({ ...useOfGame(gameId), pageSize: 1 }).data?.length > 0;

/** Newest first. */
export function usePlayerClips(spotId) {
  const audiences = useAudiences();
  return useLivePages({
    queryKey: clipKeys.ofPlayer(spotId, audiences),
    source: (db) => clipsOfPlayer(db, spotId, audiences),
    pageSize: 10,
    enabled: audiences.length > 0,
  });
}

export const useClip = (clipId) =>
  useLiveQuery({ queryKey: clipKeys.clip(clipId), source: (db) => clipDoc(db, clipId) });

export const useClipGame = (gameId) =>
  useLiveQuery({ queryKey: clipKeys.game(gameId), source: (db) => gameDoc(db, gameId) });
