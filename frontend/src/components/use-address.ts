// A list's search and filters, kept in its address so that a reload, Back and a copied link show the same rows.
import { pageQuery } from '@pedhi/core/api/paging';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect } from 'react';
import type { z } from 'zod';
import { useWide } from './layout';
import { type Search, useSearch } from './search-box';

type Params = Record<string, string | undefined>;

/** Unlike `router.setParams`, it changes this screen's address even when another has just opened over it. */
export function useSetParams(): (params: Params) => void {
  const navigation = useNavigation();
  return useCallback((params) => navigation.setParams(params as never), [navigation]);
}

/** `allowed` is a list of values or a schema. A link that holds anything else is read as holding nothing. */
export function useParam<Value extends string>(
  name: string,
  allowed: readonly Value[] | z.ZodType<Value | undefined>,
): [Value | undefined, (value: Value | undefined) => void] {
  const given = useLocalSearchParams()[name];
  const setParams = useSetParams();
  const value =
    'safeParse' in allowed ? allowed.safeParse(given).data : allowed.find((each) => each === given);
  return [value, (next) => setParams({ [name]: next })];
}

export function useSearchParam(options?: { onPhone: boolean }): Search {
  const [inAddress] = useParam('q', pageQuery.shape.q);
  const search = useSearch({ ...options, startsAs: inAddress });
  const setParams = useSetParams();
  // A phone has no address bar, and would draw the screen twice for each search.
  const q = useWide() ? search.q : inAddress;
  useEffect(() => {
    if (q !== inAddress) setParams({ q });
  }, [q, inAddress, setParams]);
  return search;
}
