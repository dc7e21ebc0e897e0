import { chatPersonIds, judgeIdsOf } from '@rinkday/domain';
import { useQuery } from '@tanstack/react-query';
import { useRoster } from '@features/teams';
import { useIsOnline, useLivePages, useLiveQueries, useLiveQuery } from '@shared/data';
import { useServices } from '@shared/libs/services.js';
import { useSession } from '@shared/session';
import {
  blocksDoc,
  directThreads,
  latestMessages,
  latestReports,
  moderatorDoc,
  readMarksDoc,
  threadDoc,
} from './chatApi.js';
import { chatKeys } from './chatKeys.js';

const NOBODY = [];

const threadQuery = (threadId) => ({
  queryKey: chatKeys.thread(threadId),
  source: (db) => threadDoc(db, threadId),
});

/** A thread's summary. A team's is null until its first message. */
export const useThread = (threadId) => useLiveQuery(threadQuery(threadId));

const existingOnly = (queries) => queries.map(({ data }) => data).filter(Boolean);

export const useExistingThreads = (threadIds) => useLiveQueries(threadIds.map(threadQuery), existingOnly);

export function useDirectThreads() {
  const { uid, access } = useSession();
  const personIds = chatPersonIds(uid, access);
  return useLivePages({
    queryKey: chatKeys.directThreads(personIds),
    source: (db) => directThreads(db, personIds),
  });
}

/** Asks the server to let the user write to someone. Its error says why not. */
export function useOpening(userId, isNeeded) {
  const { callServer } = useServices();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: chatKeys.opening(userId),
    queryFn: () => callServer('chat.openDirect', { userId }),
    enabled: isNeeded && isOnline,
    gcTime: 0,
  });
}

/** Newest first. */
export const useMessages = (threadId) =>
  useLivePages({ queryKey: chatKeys.messages(threadId), source: (db) => latestMessages(db, threadId) });

export function useReadMarks() {
  const { uid } = useSession();
  const { data } = useLiveQuery({ queryKey: chatKeys.readMarks(), source: (db) => readMarksDoc(db, uid) });
  return { isKnown: data !== undefined, readAt: data?.readAt ?? {}, mutedIds: data?.mutedIds ?? [] };
}

export function useBlocks() {
  const { uid } = useSession();
  return useLiveQuery({
    queryKey: chatKeys.blocks(),
    source: (db) => blocksDoc(db, uid),
    select: (blocks) => blocks?.userIds ?? NOBODY,
  });
}

export const useBlockedIds = () => useBlocks().data ?? NOBODY;

export function useIsModerator() {
  const { uid } = useSession();
  return Boolean(
    useLiveQuery({ queryKey: chatKeys.moderator(), source: (db) => moderatorDoc(db, uid) }).data,
  );
}

/** The reports that the user judges: a team's, or with a null `teamId` those of direct threads. */
export function useReports(teamId) {
  const { uid } = useSession();
  const pages = useLivePages({
    queryKey: chatKeys.reports(teamId),
    source: (db) => latestReports(db, teamId),
  });
  const { data: roster } = useRoster(teamId);
  const judgesOwn = judgeIdsOf(roster?.active ?? [], uid).includes(uid);
  return { ...pages, data: pages.data?.filter(({ message }) => judgesOwn || message.authorId !== uid) };
}
