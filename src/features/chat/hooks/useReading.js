import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useReadOnSight } from '@features/notifications';
import { useSession } from '@shared/session';
import { useMarkThreadRead } from '../services/chatMutations.js';
import { useReadMarks } from '../services/chatQueries.js';

function watchAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
const isAppActive = () => AppState.currentState === 'active';

/**
 * Marks a thread as read while it is in front. Returns the id of the oldest message that was
 * waiting unread when it was opened, which stays the same as the mark moves on.
 */
export function useReading(threadId, messages) {
  const { uid } = useSession();
  const { isKnown, readAt } = useReadMarks();
  const markRead = useMarkThreadRead(threadId);
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(watchAppState, isAppActive) && isFocused;
  const [opening, setOpening] = useState(null);
  if (isKnown && !opening) setOpening({ readUpTo: readAt[threadId] ?? '', at: new Date().toISOString() });

  const unread = messages.filter(
    ({ authorId, sentAt }) => authorId !== uid && opening && sentAt > opening.readUpTo,
  );
  const latestAt = unread[0]?.sentAt;

  useReadOnSight('chat', threadId);
  useEffect(() => {
    if (isInFront && latestAt) markRead(latestAt);
  }, [isInFront, latestAt, markRead]);

  return unread.findLast(({ sentAt }) => sentAt < opening.at)?.id;
}
