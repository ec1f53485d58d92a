// What every part of the phone's copy shares: it opens from disk, refreshes from the server, and knows its age.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '@/src/api/client';
import { CACHE_SHELVES } from '@/src/auth/session';
import type { Storage } from '@/src/device/storage';
import type { Owner } from './owner';
import { inTurn, once } from './turns';

export interface CopyParts {
  storage: Storage;
  api: Api;
  owner: Owner;
}

interface CopyState<Data> {
  data: Data | undefined;
  failure: Error | null;
  updatedAt: number;
}

export interface Copy<Data> {
  mirror: StoreApi<CopyState<Data>>;
  load: () => Promise<void>;
  /** False when it failed, which the mirror then says too. */
  refresh: () => Promise<boolean>;
}

const AGES = `${CACHE_SHELVES}ages`;

export function shelfOf({ businessId, userId }: Owner, name: string): string {
  return `${CACHE_SHELVES}${businessId}/${userId}/${name}`;
}

export function createCopy<Data>(
  storage: Storage,
  name: string,
  source: { load(): Promise<Data | undefined>; fetch(): Promise<Data> },
): Copy<Data> {
  const mirror = createStore<CopyState<Data>>(() => ({ data: undefined, failure: null, updatedAt: 0 }));

  const load = once(async () => {
    const [data, updatedAt] = await Promise.all([source.load(), storage.get(AGES, name)]);
    mirror.setState({ data, updatedAt: Number(updatedAt) });
  });

  const refresh = inTurn(async () => {
    try {
      await load();
      const data = await source.fetch();
      const updatedAt = Date.now();
      mirror.setState({ data, updatedAt, failure: null });
      await storage.put(AGES, [{ key: name, value: String(updatedAt) }]);
      return true;
    } catch (failure) {
      mirror.setState({ failure: failure as Error });
      return false;
    }
  });

  return { mirror, load, refresh };
}
