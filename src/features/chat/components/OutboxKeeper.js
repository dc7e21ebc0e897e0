import { useEffect } from 'react';
import { useIsOnline } from '@shared/data';
import { useSession } from '@shared/session';
import { closeOutbox, useHasUnsentMessages, useOutbox } from '../hooks/useOutbox.js';

// A send can fail in a gap that is too short to count as being offline.
const RETRY_MS = 5000;

/** Sends what was written offline as soon as there is a connection, and stops at sign-out. */
export function OutboxKeeper() {
  const { uid } = useSession();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const hasUnsent = useHasUnsentMessages();

  useEffect(() => {
    if (!isOnline || !hasUnsent) return;
    outbox.sendWaiting();
    const timer = setInterval(outbox.sendWaiting, RETRY_MS);
    return () => clearInterval(timer);
  }, [hasUnsent, isOnline, outbox]);
  useEffect(() => () => closeOutbox(uid), [uid]);

  return null;
}
