import { countUnread, newThread, readThreadId, teamThreadId, UNREAD_LIMIT } from '@rinkday/domain';
import { orderBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { useSession } from '@shared/session';
import {
  useBlockedIds,
  useDirectThreads,
  useExistingThreads,
  useReadMarks,
} from '../services/chatQueries.js';

/** Pages of the user's team chats and direct threads, latest first, each with `unread` and `isMuted`. */
export function useThreadList() {
  const { uid, access } = useSession();
  const { isKnown, readAt, mutedIds } = useReadMarks();
  const ignoredIds = [uid, ...useBlockedIds()];
  const teamThreadIds = Object.keys(access.teams).sort().map(teamThreadId);
  const existing = useExistingThreads(teamThreadIds);
  const pages = useDirectThreads();
  if (!pages.data) return pages;

  const teamThreads = teamThreadIds
    .map((id) => existing.find((thread) => thread.id === id) ?? { ...newThread(id), id })
    .filter(({ id, lastSentAt }) => lastSentAt || !access.teams[readThreadId(id).teamId].archived);
  const threads = [...teamThreads, ...pages.data].map((thread) => ({
    ...thread,
    unread: isKnown ? countUnread(thread, readAt[thread.id], ignoredIds) : 0,
    isMuted: mutedIds.includes(thread.id),
  }));
  return { ...pages, data: orderBy(threads, [({ lastSentAt }) => lastSentAt ?? ''], ['desc']) };
}

/** Unread messages outside muted threads, once known. With `isCapped`, there may be more than `count`. */
export function useUnread() {
  const heard = useThreadList().data?.filter(({ isMuted }) => !isMuted);
  return {
    count: heard && sumBy(heard, ({ unread }) => unread),
    isCapped: heard?.some(({ unread }) => unread === UNREAD_LIMIT),
  };
}

export const useUnreadCount = () => useUnread().count;
