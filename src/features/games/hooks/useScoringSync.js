import { debounce } from 'es-toolkit/function';
import { useEffect } from 'react';
import { useIsOnline } from '@shared/data';
import { useServices } from '@shared/libs/services.js';
import { useSession } from '@shared/session';
import { sendGameEvents } from '../services/gameApi.js';
import { createScoringQueue, useScoringStore } from '../store/scoringQueue.js';

// Long enough for the tap to be drawn first, and for a flurry of shots to go together.
const SEND_AFTER_MS = 300;
const RETRY_EVERY_MS = 15_000;

/** Opens the account's queue, and sends what is in it whenever the server answers. */
export function useScoringSync() {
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
