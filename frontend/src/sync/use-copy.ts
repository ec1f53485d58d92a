// Hooks onto the phone's copy, shaped like reads from the server so that any screen can show either.
import type { DeliveryDetail } from '@pedhi/core/api/field/delivery-records';
import type { Endpoint, InputOf } from '@pedhi/core/api/endpoint';
import { DEFAULT_PAGE_SIZE } from '@pedhi/core/api/paging';
import type { Product } from '@pedhi/core/api/catalogue/products';
import { refuse } from '@pedhi/core/api/refusals';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useShallow } from 'zustand/shallow';
import { Refused } from '@/src/api/client';
import { type ItemOf, type ListRead, type Read, useList } from '@/src/api/use-read';
import { useMember } from '@/src/auth/use-session';
import { today, useLanguage } from '@/src/i18n/use-format';
import type { Copy } from './copy';
import { outletsWithQueue, type PhoneOutlet } from './queued-outlets';
import type { Records } from './record-shelf';
import { worksFromCopy } from './sync';
import { useSync } from './sync-provider';
import { useMirror } from './use-mirror';
import { useEntries } from './use-queue';
import type { Work } from './work-copy';

const FRESH_FOR_MS = 1000;

export interface CopyQuery<Item> {
  q?: string;
  /** Give the same function each time, or the search runs at every render. */
  where?: (record: Item) => boolean;
}

/** Whether this member's products and customers come from the phone instead of the server. */
export function useWorksFromCopy(): boolean {
  return worksFromCopy(useMember().business);
}

/** The `copied` rows for a member who works from the copy, and the server's for anyone else. */
export function useCopiedOrListed<Item, E extends Endpoint>(
  copied: ListRead<Item>,
  endpoint: E,
  input: InputOf<E>,
): ListRead<Item | ItemOf<E>> {
  const fromCopy = useWorksFromCopy();
  // The unused server read gets a fixed input, or it would be set up again at every key typed in the search box.
  const listed = useList(endpoint, fromCopy ? ({} as InputOf<E>) : input, { enabled: !fromCopy });
  return fromCopy ? { ...copied, asked: input } : listed;
}

function useCopy<Data, Part>({ mirror, refresh }: Copy<Data>, pick: (data: Data) => Part): Read<Part> {
  const { run } = useSync();
  const read = useMirror(
    mirror,
    useShallow(({ data, failure, updatedAt }) => ({
      data: data === undefined ? undefined : pick(data),
      failure,
      updatedAt: failure ? updatedAt : 0,
    })),
  );
  useFocusEffect(
    useCallback(() => {
      const { data, updatedAt } = mirror.getState();
      if (data && Date.now() - updatedAt > FRESH_FOR_MS) void refresh();
    }, [mirror, refresh]),
  );
  return { ...read, refresh: run };
}

/** A search of records in hand, shown a page at a time. */
export function useMatches<Item>(
  { data, ...read }: Read<Records<Item>>,
  { q, where }: CopyQuery<Item>,
): ListRead<Item> {
  const [shown, setShown] = useState({ q, count: DEFAULT_PAGE_SIZE });
  const count = shown.q === q ? shown.count : DEFAULT_PAGE_SIZE;
  const matches = useMemo(() => data?.search(q, count, where), [data, q, count, where]);
  const hasMore = matches?.length === count;
  return {
    ...read,
    data: matches,
    hasMore,
    loadMore: () => hasMore && setShown({ q, count: count + DEFAULT_PAGE_SIZE }),
  };
}

export function useCopiedWork<Name extends keyof Work>(name: Name): Read<Work[Name]> {
  return useCopy(useSync().work, (work) => work[name]);
}

export function useCopiedDeliveries(): Read<DeliveryDetail[]> {
  return useCopiedWork('deliveries');
}

export function useCopiedProductRecords(): Read<Records<Product>> {
  return useCopy(useSync().products, (products) => products);
}

export function useCopiedProducts(query: CopyQuery<Product>): ListRead<Product> {
  return useMatches(useCopiedProductRecords(), query);
}

/** An archived product is not in the copy. */
export function useCopiedProductLookup(): Read<(id: string) => Product | undefined> {
  return useCopy(useSync().products, ({ get }) => get);
}

export function useOutletRecords(): Read<Records<PhoneOutlet>> {
  const { data: outlets, ...read } = useCopiedWork('outlets');
  const visits = useMirror(useSync().work.mirror, ({ data }) => data?.visits);
  const entries = useEntries();
  const data = useMemo(
    () => outlets && visits && outletsWithQueue({ outlets, visits }, entries, today()),
    [outlets, visits, entries],
  );
  return { ...read, data };
}

export function useCopiedOutlets(query: CopyQuery<PhoneOutlet>): ListRead<PhoneOutlet> {
  return useMatches(useOutletRecords(), query);
}

export function useCopiedOutlet(id: string | null | undefined): Read<PhoneOutlet> {
  const language = useLanguage();
  const { data: outlets, ...read } = useOutletRecords();
  const data = useMemo(() => (id ? outlets?.get(id) : undefined), [outlets, id]);
  const missing = !!id && !!outlets && !data;
  return {
    ...read,
    data,
    failure: missing ? new Refused(404, refuse.not_found().toBody(language)) : read.failure,
  };
}
