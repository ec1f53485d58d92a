// Keeps each read on disk, a row apiece, so that a screen shows at once and still shows with no connection.
import { type Query, QueryClient } from '@tanstack/react-query';
import { CACHE_SHELVES, type SessionStore } from '@/src/auth/session';
import type { Storage } from '@/src/device/storage';
import { Refused } from './client';

const SHELF = `${CACHE_SHELVES}reads`;
const KEPT_FOR_MS = 30 * 24 * 60 * 60 * 1000;

interface SavedRead {
  data: unknown;
  updatedAt: number;
}

export function createQueryClient(storage: Storage, session: SessionStore): QueryClient {
  // The request's own result decides whether there is a connection, so queries never pause.
  const client = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, refetchOnReconnect: true } },
  });

  async function restore({ queryKey, queryHash }: Query): Promise<void> {
    const saved = await storage.get(SHELF, queryHash);
    const query = client.getQueryCache().get(queryHash);
    if (!saved || !query || client.getQueryData(queryKey) !== undefined) return;
    const { data, updatedAt } = JSON.parse(saved) as SavedRead;
    query.setState({ data, dataUpdatedAt: updatedAt, status: query.state.error ? 'error' : 'success' });
  }

  async function save({ queryHash, state }: Query): Promise<void> {
    if (state.error instanceof Refused && state.error.isFinal) return storage.remove(SHELF, [queryHash]);
    if (state.error || !session.getState().user) return;
    const read: SavedRead = { data: state.data, updatedAt: state.dataUpdatedAt };
    await storage.put(SHELF, [{ key: queryHash, value: JSON.stringify(read) }]);
  }

  // The server has all of this, so a failure to cache loses nothing.
  const ignore = (): void => {};
  client.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    if (!query.meta?.saved) return;
    if (event.type === 'added') restore(query).catch(ignore);
    if (event.type === 'updated' && (event.action.type === 'success' || event.action.type === 'error'))
      save(query).catch(ignore);
  });
  session.subscribe(({ user, accessVersion }, before) => {
    if (user?.id === before.user?.id && accessVersion === before.accessVersion) return;
    client.clear();
    if (before.user) storage.clear(SHELF).catch(ignore);
  });
  storage.clear(SHELF, Date.now() - KEPT_FOR_MS).catch(ignore);
  return client;
}
