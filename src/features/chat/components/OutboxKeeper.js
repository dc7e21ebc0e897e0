import { useEffect } from 'react';
import { useIsOnline } from '@shared/data';
import { useSession } from '@shared/session';
import { closeOutbox, useOutbox } from '../hooks/useOutbox.js';

/** Sends what was written offline as soon as there is a connection, and stops at sign-out. */
export function OutboxKeeper() {
  const { uid } = useSession();
  const outbox = useOutbox();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) outbox.sendWaiting();
  }, [isOnline, outbox]);
  useEffect(() => () => closeOutbox(uid), [uid]);

  return null;
}
