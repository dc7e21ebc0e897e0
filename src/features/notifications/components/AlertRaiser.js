import { useLinkTo } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '@shared/libs/services.js';
import { useMarkRead } from '../services/notificationMutations.js';
import { useAlertPermission, useUnreadNotifications } from '../services/notificationQueries.js';

/** Raises the notifications that the server flags while the app runs, and opens the one that is tapped. */
export function AlertRaiser() {
  const { push } = useServices();
  const { data: unread } = useUnreadNotifications();
  const { data: isAllowed } = useAlertPermission();
  const markRead = useMarkRead();
  const linkTo = useLinkTo();
  const [startedAt] = useState(() => new Date().toISOString());
  const raisedAt = useRef({});

  useEffect(() => {
    if (!isAllowed) return;
    for (const notification of unread ?? []) {
      const { id, alert, createdAt } = notification;
      if (!alert || createdAt <= (raisedAt.current[id] ?? startedAt)) continue;
      raisedAt.current[id] = createdAt;
      push.show(notification);
    }
  }, [unread, isAllowed, push, startedAt]);

  useEffect(
    () =>
      push.onOpen((notification) => {
        markRead([notification]);
        linkTo(notification.link);
      }),
    [push, markRead, linkTo],
  );

  return null;
}
