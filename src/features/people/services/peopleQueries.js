import { useInfiniteQuery } from '@tanstack/react-query';
import { doc } from 'firebase/firestore';
import { useIsOnline, useLiveQuery } from '@shared/data';
import { useServices } from '@shared/libs/services.js';
import { useSession } from '@shared/session';

/** Denied when the person's privacy settings leave this user out. */
export const useContact = (userId) =>
  useLiveQuery({ queryKey: ['people', 'contact', userId], source: (db) => doc(db, 'contacts', userId) });

const allPlayers = ({ pages }) => pages.flatMap((page) => page.players);

/** Has the shape of `useLivePages`. */
export function usePlayerSearch(filters) {
  const { callServer } = useServices();
  const { availableForHire } = useSession().user;
  const { data, error, refetch, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } =
    useInfiniteQuery({
      // Someone who lists themselves expects to see it.
      queryKey: ['people', 'search', filters, { availableForHire }],
      queryFn: ({ pageParam }) => callServer('accounts.searchPlayers', { ...filters, after: pageParam }),
      initialPageParam: null,
      getNextPageParam: (page) => page.next,
      select: allPlayers,
      enabled: useIsOnline(),
    });
  const loadMore = () => hasNextPage && !isFetching && fetchNextPage();
  return { data, error, refetch, isLoadingMore: isFetchingNextPage, loadMore };
}
