import { isOpenForScoring, isScorer } from '@rinkday/domain';
import { useQueryClient } from '@tanstack/react-query';
import { debounce } from 'es-toolkit/function';
import { useEffect, useRef } from 'react';
import { useRoster, useTeam } from '@features/teams';
import { useIsOnline, useLiveQuery } from '@shared/data';
import { useNow } from '@shared/hooks';
import { useServices } from '@shared/libs/services.js';
import { useSession } from '@shared/session';
import { useExpectedPlayers } from '../hooks/useExpectedPlayers.js';
import { sendGameEvents } from '../services/gameApi.js';
import { gameKeys } from '../services/gameKeys.js';
import { logQuery, useGame, useWeekGames } from '../services/gameQueries.js';
import { createScoringQueue, useScoringStore } from '../store/scoringQueue.js';

// Long enough for the tap to be drawn first, and for a flurry of shots to go together.
const SEND_AFTER_MS = 300;
const RETRY_EVERY_MS = 15_000;

function useScoringSync() {
  const { uid } = useSession();
  const { db, crashReporter } = useServices();
  const isOnline = useIsOnline();
  const queue = useScoringStore((store) => store.queue);

  useEffect(() => {
    const send = (gameId, events) => sendGameEvents(db, gameId, events);
    const opening = createScoringQueue({ uid, send, crashReporter });
    opening.open();
    return opening.close;
  }, [uid, db, crashReporter]);

  useEffect(() => {
    if (!queue || !isOnline) return;
    const flushSoon = debounce(queue.flush, SEND_AFTER_MS);
    const unsubscribe = useScoringStore.subscribe(flushSoon);
    const timer = setInterval(queue.flush, RETRY_EVERY_MS);
    queue.flush();
    return () => {
      unsubscribe();
      flushSoon.cancel();
      clearInterval(timer);
    };
  }, [queue, isOnline]);
}

/** A listener's dates are fixed when it starts, and the app may stay open for days. */
function useWeekMovesDaily() {
  const client = useQueryClient();
  const today = useNow().slice(0, 10);
  const startedOn = useRef(today);
  useEffect(() => {
    if (today !== startedOn.current) client.invalidateQueries({ queryKey: gameKeys.weeks });
  }, [client, today]);
}

// Whatever a live query reads is saved on the phone, so reading is all that these two do.

function KeptTeam({ gameId, teamId }) {
  useTeam(teamId);
  useExpectedPlayers(gameId, { teamId, roster: useRoster(teamId).data });
  return null;
}

function KeptGame({ game: { id, teamIds } }) {
  useGame(id);
  useLiveQuery(logQuery(id));
  return teamIds.map((teamId) => <KeptTeam key={teamId} gameId={id} teamId={teamId} />);
}

/** Sends queued scoring, and keeps on the phone all that it takes to score the coming week's games with no signal. */
export function ScoringBackground() {
  const { uid, access } = useSession();
  useScoringSync();
  useWeekMovesDaily();
  return useWeekGames()
    .filter((game) => game.state !== 'final' && isOpenForScoring(game) && isScorer(access, uid, game))
    .map((game) => <KeptGame key={game.id} game={game} />);
}
