import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useMarkRead } from '../services/notificationMutations.js';
import { useUnreadNotifications } from '../services/notificationQueries.js';

/** Marks a topic's notifications about `refId` as read while this screen is in front. */
export function useReadOnSight(topic, refId) {
  const { data: unread } = useUnreadNotifications();
  const markRead = useMarkRead();
  const isFocused = useIsFocused();
  useEffect(() => {
    const seen = unread?.filter(
      (notification) => notification.topic === topic && notification.refId === refId,
    );
    if (isFocused && seen?.length > 0) markRead(seen);
  }, [unread, isFocused, topic, refId, markRead]);
}
