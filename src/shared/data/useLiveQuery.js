import { hashKey, useQueries, useQuery } from '@tanstack/react-query';
import { limit, query } from 'firebase/firestore';
import { useContext, useState } from 'react';
import { LiveCacheContext } from './liveCache.js';

/** `useQuery`, with `source(db)` (a Firestore document or query) in place of `queryFn`. */
export const useLiveQuery = (options) => useQuery(useContext(LiveCacheContext).optionsFor(options));

/** Several queries as one, whose `data` is the list of theirs once all have some. */
export function combineQueries(queries) {
  const failed = queries.filter(({ error }) => error);
  return {
    data: queries.every(({ data }) => data !== undefined) ? queries.map(({ data }) => data) : undefined,
    error: failed[0]?.error ?? null,
    refetch: () => failed.forEach(({ refetch }) => refetch()),
  };
}

export function useLiveQueries(optionsList, combine = combineQueries) {
  return useQueries({ queries: optionsList.map(useContext(LiveCacheContext).optionsFor), combine });
}

/** A live list that starts one page long, so that its cost does not grow with history. */
export function useLivePages({ queryKey, source, pageSize = 30, enabled }) {
  const list = hashKey(queryKey);
  const [grown, setGrown] = useState(null);
  const length = grown?.list === list ? grown.length : pageSize;
  const { data, error, refetch, isPlaceholderData } = useLiveQuery({
    queryKey: [...queryKey, { length }],
    source: (db) => query(source(db), limit(length)),
    placeholderData: (shorter) => (length > pageSize ? shorter : undefined),
    enabled,
  });
  const hasMore = data?.length >= length;
  const loadMore = () => hasMore && setGrown({ list, length: length + pageSize });
  return { data, error, refetch, hasMore, isLoadingMore: isPlaceholderData, loadMore };
}
