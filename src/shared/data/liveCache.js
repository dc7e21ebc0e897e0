import AsyncStorage from '@react-native-async-storage/async-storage';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { hashKey, QueryCache, QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import { accountKey } from '../libs/deviceStorage.js';
import { isDenied, isUnexpected } from '../libs/errors.js';
import { streamSnapshots } from './snapshots.js';

const KEEP_SAVED_MS = 30 * 24 * 60 * 60 * 1000;

export const LiveCacheContext = createContext(null);

/**
 * The query cache, fed by Firestore listeners. A listener runs only while something on screen observes its
 * query. Each result is saved on the phone by itself, and shown the next time until the server answers.
 */
export function createLiveCache({ db, crashReporter }) {
  const queryCache = new QueryCache({
    onError: (error) => isUnexpected(error) && crashReporter.report(error),
  });
  const client = new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 30_000,
        gcTime: 600_000,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
  const listeners = new Map();
  let account = null;

  function close(hash) {
    listeners.get(hash)?.();
    listeners.delete(hash);
  }

  queryCache.subscribe(({ type, query }) => {
    const isUnwatched = type === 'removed' || (type.startsWith('observer') && !query.isActive());
    if (!isUnwatched || !listeners.has(query.queryHash)) return;
    close(query.queryHash);
    query.cancel({ revert: true });
  });

  async function showSaved(queryKey, hash) {
    const saved = await account?.persister.retrieveQuery(hash);
    const isAwaited = listeners.has(hash) && client.getQueryData(queryKey) === undefined;
    // A saved "does not exist" is not shown: the document may have been created since.
    if (isAwaited && saved) client.setQueryData(queryKey, saved);
  }

  function open(queryKey, source) {
    const hash = hashKey(queryKey);
    close(hash);
    return new Promise((resolve, reject) => {
      function onData(data) {
        resolve(client.setQueryData(queryKey, data));
        account?.persister.persistQueryByKey(queryKey, client);
      }
      function onError(error) {
        close(hash);
        reject(error);
        queryCache
          .get(hash)
          ?.setState({ status: 'error', error, ...(isDenied(error) && { data: undefined }) });
        if (isDenied(error) && account) AsyncStorage.removeItem(`${account.prefix}-${hash}`);
      }
      listeners.set(hash, streamSnapshots(source(db), onData, onError));
      showSaved(queryKey, hash);
    });
  }

  return {
    client,

    optionsFor: ({ source, ...options }) => ({
      queryFn: ({ queryKey }) => open(queryKey, source),
      staleTime: ({ queryHash }) => (listeners.has(queryHash) ? Infinity : 0),
      ...options,
    }),

    /** Drops all that the last account saw, and saves under this one from now on. */
    switchAccount(uid) {
      if (uid === (account?.uid ?? null)) return;
      client.clear();
      const prefix = accountKey(uid, 'query');
      const persister = experimental_createQueryPersister({
        storage: AsyncStorage,
        prefix,
        maxAge: KEEP_SAVED_MS,
      });
      account = uid ? { uid, prefix, persister } : null;
    },

    dropExpired: () => account?.persister.persisterGc(),
  };
}
