import { useMutation } from '@tanstack/react-query';
import { useAction } from '@shared/data';
import { showError } from '@shared/feedback';
import { useServices } from '@shared/libs/services.js';
import { useSession } from '@shared/session';
import { markThreadRead, setThreadMuted } from './chatApi.js';

// A place is a message's `{ threadId, messageId }` or a clip's `{ clipId }`.
export const useRemoval = (place) => useAction(place.clipId ? 'clips.remove' : 'chat.removeMessage');
export const useReport = (place) => useAction(place.clipId ? 'clips.report' : 'chat.report');
export const useDismissReport = (place) =>
  useAction(place.clipId ? 'clips.dismissReport' : 'chat.dismissReport');

export const useSetBlocked = () => useAction('chat.setBlocked');

/** If it fails, the messages simply stay unread. */
export function useMarkThreadRead(threadId) {
  const { db } = useServices();
  const { uid } = useSession();
  return useMutation({ mutationFn: (sentAt) => markThreadRead(db, uid, threadId, sentAt) }).mutate;
}

export function useSetMuted(threadId) {
  const { db } = useServices();
  const { uid } = useSession();
  return useMutation({
    mutationFn: (isMuted) => setThreadMuted(db, uid, threadId, isMuted),
    onError: showError,
  }).mutate;
}
