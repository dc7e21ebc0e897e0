import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useMarkRead } from '../services/notificationMutations.js';
import { useUnreadAbout } from '../services/notificationQueries.js';

/** Marks a topic's notifications about `refId` as read while this screen is in front. */
export function useReadOnSight(topic, refId) {
  const { data: unread } = useUnreadAbout(topic, refId);
  const markRead = useMarkRead();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && unread?.length > 0) markRead(unread);
  }, [unread, isFocused, markRead]);
}
