// Reads from the server. What was last seen shows at once, and refreshes on focus and after any write.
import type { Endpoint, InputOf, OutputOf } from '@pedhi/core/api/endpoint';
import type { Page } from '@pedhi/core/api/paging';
import {
  keepPreviousData,
  type QueryClient,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useMemo } from 'react';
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
  /** The search and the filters. A change in them sends the list back to its top. */
  asked?: unknown;
  hasMore: boolean;
  loadMore: () => void;
}

export type ItemOf<E extends Endpoint> = OutputOf<E> extends Page<infer Item> ? Item : never;

interface Options {
  enabled?: boolean;
}

/** The options that every read shares. A screen that is covered by another does not fetch. */
function useQueryBasis(
  endpoint: Endpoint,
  input: object,
  kind: 'one' | 'current' | 'pages',
  enabled: boolean,
): { queryKey: unknown[]; enabled: () => boolean; refetchOnMount: false; meta: { saved: boolean } } {
  const navigation = useNavigation();
  const userId = useSession(({ user }) => user?.id);
  const businessId = useSession(({ business }) =>
    endpoint.access === 'signed_in' ? undefined : business?.id,
  );
  return {
    queryKey: [businessId, userId, endpoint.name, kind, input],
    enabled: () => enabled && navigation.isFocused(),
    // Coming into focus refreshes it.
    refetchOnMount: false,
    meta: { saved: kind !== 'current' && !('q' in input && input.q) },
  };
}

const forBusiness = ([businessId]: readonly unknown[]): { businessId?: string } => ({
  businessId: businessId as string | undefined,
});

/** Refreshes the screen under an edit form, so that going back never shows the record as it was before the edit. */
export async function refreshCoveredReads(queries: QueryClient, id: unknown): Promise<void> {
  const covered = queries
    .getQueryCache()
    .findAll({ type: 'inactive' })
    .filter((query) => {
      const [, , , kind, input] = query.queryKey as [unknown, unknown, string, string, { id?: string }];
      return kind === 'one' && !!id && input.id === id && query.getObserversCount() > 0;
    });
  await Promise.all(covered.map(({ options, queryKey }) => queries.prefetchQuery({ ...options, queryKey })));
}

function useAsRead<Data>(
  data: Data | undefined,
  query: Pick<UseQueryResult, 'error' | 'dataUpdatedAt' | 'refetch'>,
  enabled: boolean,
): Read<Data> {
  const { error, refetch } = query;
  useFocusEffect(useCallback(() => void (enabled && refetch({ cancelRefetch: false })), [enabled, refetch]));
  const refused = error instanceof Refused && error.isFinal;
  // The time is read only on failure, so that a refresh that changes nothing renders nothing.
  return {
    data: refused ? undefined : data,
    failure: error,
    updatedAt: error ? query.dataUpdatedAt : 0,
    refresh: () => refetch(),
  };
}

/** `current` is for an edit form, which waits for the server instead of opening on what was last seen. */
export function useRead<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  { enabled = true, current = false }: Options & { current?: boolean } = {},
): Read<OutputOf<E>> {
  const api = useApi();
  const query = useQuery({
    ...useQueryBasis(endpoint, input, current ? 'current' : 'one', enabled),
    ...(current && { gcTime: 0 }),
    queryFn: ({ queryKey }) => api.call(endpoint, input, forBusiness(queryKey)),
  });
  return useAsRead(query.data, query, enabled);
}

/** The pages of a list, joined. While a new search loads, the old rows stay. */
export function useList<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  { enabled = true }: Options = {},
): ListRead<ItemOf<E>> & { firstPage?: OutputOf<E> } {
  const api = useApi();
  const basis = useQueryBasis(endpoint, input, 'pages', enabled);
  const query = useInfiniteQuery({
    ...basis,
    queryFn: ({ queryKey, pageParam }) =>
      api.call(endpoint, { ...input, cursor: pageParam }, forBusiness(queryKey)) as Promise<Page<ItemOf<E>>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: basis.meta.saved ? undefined : keepPreviousData,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  const hasMore = query.hasNextPage && !query.error;
  return {
    ...useAsRead(items, query, enabled),
    asked: input,
    firstPage: query.data?.pages[0] as OutputOf<E> | undefined,
    hasMore,
    loadMore: () => void (hasMore && query.fetchNextPage({ cancelRefetch: false })),
  };
}
