import { useMutation } from '@tanstack/react-query';
import { showError } from '@shared/feedback';
import { useServices } from '@shared/libs/services.js';
import { useSession } from '@shared/session';
import { markAllRead, markRead } from './notificationApi.js';

/** If it fails, the notifications simply stay unread. */
export function useMarkRead() {
  const { db } = useServices();
  return useMutation({ mutationFn: (notifications) => markRead(db, notifications) }).mutate;
}

export function useMarkAllRead() {
  const { db } = useServices();
  const { uid } = useSession();
  return useMutation({ mutationFn: () => markAllRead(db, uid), onError: showError }).mutate;
}
