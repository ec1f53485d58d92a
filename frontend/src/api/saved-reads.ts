// Keeps each read on disk, so that a screen shows at once and still shows with no connection.
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { CACHE_SHELVES, type SessionStore } from '@/src/auth/session';
import type { Storage } from '@/src/device/storage';
import { Refused } from './client';

const SHELF = `${CACHE_SHELVES}reads`;
const PREFIX = 'read';
const KEPT_FOR_MS = 30 * 24 * 60 * 60 * 1000;

// The server has all of this, so a failure to cache loses nothing.
const ignore = (): void => {};

export function createQueryClient(storage: Storage, session: SessionStore): QueryClient {
  const { persisterFn } = experimental_createQueryPersister({
    storage: {
      getItem: (key) => storage.get(SHELF, key),
      // A reply that arrives after sign-out is not kept.
      setItem: (key, value) => session.getState().user && storage.put(SHELF, [{ key, value }]),
      removeItem: (key) => storage.remove(SHELF, [key]),
    },
    prefix: PREFIX,
    maxAge: KEPT_FOR_MS,
    // A new version's screens may need fields that older reads lack.
    buster: Constants.expoConfig?.version,
    refetchOnRestore: 'always',
    filters: { predicate: ({ meta }) => meta?.saved === true },
  });
  const client = new QueryClient({
    queryCache: new QueryCache({
      // What the server now refuses to show must not show offline either.
      onError(error, { queryHash }) {
        if (error instanceof Refused && error.isFinal)
          storage.remove(SHELF, [`${PREFIX}-${queryHash}`]).catch(ignore);
      },
    }),
    defaultOptions: {
      // The request's own result decides whether there is a connection, so queries never pause.
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, persister: persisterFn },
    },
  });
  session.subscribe(({ user, accessVersion }, before) => {
    if (user?.id === before.user?.id && accessVersion === before.accessVersion) return;
    client.clear();
    if (before.user) storage.clear(SHELF).catch(ignore);
  });
  storage.clear(SHELF, Date.now() - KEPT_FOR_MS).catch(ignore);
  return client;
}
