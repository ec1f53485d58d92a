// Reads from the server. What was last seen shows at once, and refreshes on focus and after any write.
import type { Endpoint, InputOf, OutputOf } from '@pedhi/core/api/endpoint';
import type { Page } from '@pedhi/core/api/paging';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { startTransition, useEffect, useMemo, useState } from 'react';
import { useSession } from '@/src/auth/use-session';
import { Refused } from './client';
import { useApi } from './use-api';

export interface Read<Data> {
  /** Undefined while loading, and when the server refuses. */
  data: Data | undefined;
  /** Set along with `data` when a refresh failed, so that what shows is as of `updatedAt`. */
  failure: Error | null;
  updatedAt: number;
  refresh: () => Promise<unknown>;
}

export interface ListRead<Item> extends Read<Item[]> {
  hasMore: boolean;
  loadMore: () => void;
}

export type ItemOf<E extends Endpoint> = OutputOf<E> extends Page<infer Item> ? Item : never;

interface Options {
  enabled?: boolean;
}

/** Changes in a transition, so that the screen being opened is not kept waiting by the one being left. */
function useInSight(): boolean {
  const navigation = useNavigation();
  const [inSight, setInSight] = useState(() => navigation.isFocused());
  useEffect(() => {
    const follow = (): void => startTransition(() => setInSight(navigation.isFocused()));
    const listening = [navigation.addListener('focus', follow), navigation.addListener('blur', follow)];
    return () => listening.forEach((stop) => stop());
  }, [navigation]);
  return inSight;
}

function useQueryBasis(
  endpoint: Endpoint,
  input: object,
  kind: 'one' | 'pages',
): { queryKey: unknown[]; subscribed: boolean; meta: { saved: boolean } } {
  const userId = useSession(({ user }) => user?.id);
  const businessId = useSession(({ business }) =>
    endpoint.access === 'signed_in' ? undefined : business?.id,
  );
  return {
    queryKey: [businessId, userId, endpoint.name, kind, input],
    subscribed: useInSight(),
    meta: { saved: !('q' in input && input.q) },
  };
}

const forBusiness = ([businessId]: readonly unknown[]): { businessId?: string } => ({
  businessId: businessId as string | undefined,
});

function toRead<Data>(
  data: Data | undefined,
  query: { error: Error | null; dataUpdatedAt: number; refetch: () => Promise<unknown> },
): Read<Data> {
  const { error } = query;
  const refused = error instanceof Refused && error.isFinal;
  // The time is read only on failure, so that a refresh that changes nothing renders nothing.
  return {
    data: refused ? undefined : data,
    failure: error,
    updatedAt: error ? query.dataUpdatedAt : 0,
    refresh: () => query.refetch(),
  };
}

export function useRead<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options?: Options,
): Read<OutputOf<E>> {
  const api = useApi();
  const query = useQuery({
    ...useQueryBasis(endpoint, input, 'one'),
    ...options,
    queryFn: ({ queryKey }) => api.call(endpoint, input, forBusiness(queryKey)),
  });
  return toRead(query.data, query);
}

/** The pages of a list, joined. While a new search loads, the old rows stay. */
export function useList<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options?: Options,
): ListRead<ItemOf<E>> {
  const api = useApi();
  const basis = useQueryBasis(endpoint, input, 'pages');
  const query = useInfiniteQuery({
    ...basis,
    ...options,
    queryFn: ({ queryKey, pageParam }) =>
      api.call(endpoint, { ...input, cursor: pageParam }, forBusiness(queryKey)) as Promise<Page<ItemOf<E>>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: basis.meta.saved ? undefined : keepPreviousData,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  const hasMore = query.hasNextPage && !query.error;
  return {
    ...toRead(items, query),
    hasMore,
    loadMore: () => void (hasMore && query.fetchNextPage({ cancelRefetch: false })),
  };
}
