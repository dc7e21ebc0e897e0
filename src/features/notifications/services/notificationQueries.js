import { useQuery } from '@tanstack/react-query';
import { useLivePages, useLiveQuery } from '@shared/data';
import { useServices } from '@shared/libs/services.js';
import { useSession } from '@shared/session';
import { latestNotifications, unreadAbout, unreadNotifications } from './notificationApi.js';
import { notificationKeys } from './notificationKeys.js';

export function useNotifications() {
  const { uid } = useSession();
  return useLivePages({ queryKey: notificationKeys.latest(), source: (db) => latestNotifications(db, uid) });
}

export function useUnreadNotifications() {
  const { uid } = useSession();
  return useLiveQuery({ queryKey: notificationKeys.unread(), source: (db) => unreadNotifications(db, uid) });
}

export function useUnreadAbout(topic, refId) {
  const { uid } = useSession();
  return useLiveQuery({
    queryKey: notificationKeys.unreadAbout(topic, refId),
    source: (db) => unreadAbout(db, uid, topic, refId),
    enabled: Boolean(refId),
  });
}

/** Asks for permission once there is a team or a league to hear from. */
export function useAlertPermission() {
  const { push } = useServices();
  const { access } = useSession();
  const enabled = access.spotIds.length + access.leagueIds.length > 0;
  return useQuery({
    queryKey: notificationKeys.permission(),
    queryFn: () => push.register(),
    enabled,
    staleTime: Infinity,
  });
}
