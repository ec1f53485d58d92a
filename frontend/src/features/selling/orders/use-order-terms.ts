// A customer's prices, schemes, unbilled orders and past orders: from the phone's copy for a salesperson, else from the server.
import { orderApi, type OrderTerms } from '@pedhi/core/api/selling/orders';
import { schemeApi } from '@pedhi/core/api/selling/schemes';
import type { Day } from '@pedhi/core/rules/calendar';
import { type SchemeBook, schemeBook } from '@pedhi/core/rules/schemes';
import { sumBy } from '@pedhi/core/rules/exact';
import { useMemo } from 'react';
import { useRead } from '@/src/api/use-read';
import { useMember } from '@/src/auth/use-session';
import { today } from '@/src/i18n/use-format';
import {
  useCopiedOutlet,
  useCopiedProductLookup,
  useCopiedWork,
  useWorksFromCopy,
} from '@/src/sync/use-copy';
import { usePendingWrites } from '@/src/sync/use-queue';

export function useOrderTerms(customerId: string | undefined): OrderTerms | undefined {
  const fromCopy = useWorksFromCopy();
  const fetched = useRead(
    orderApi.getOrderTerms,
    { id: customerId ?? '' },
    { enabled: !!customerId && !fromCopy },
  ).data;
  const outlet = useCopiedOutlet(customerId).data;
  const lookUp = useCopiedProductLookup().data;
  const lists = useCopiedWork('priceLists').data;
  const queued = usePendingWrites(orderApi.createOrder);

  return useMemo(() => {
    if (!fromCopy) return fetched;
    if (!outlet || !lookUp) return undefined;
    const unsent = queued.filter(({ input, state }) => input.customerId === outlet.id && state === 'waiting');
    const lastLines = (unsent.at(-1)?.input ?? outlet.lastOrder)?.lines ?? [];
    // A copy that an earlier release saved has no `usual` until it is refreshed.
    const usual = outlet.usual ?? lastLines;
    return {
      list: lists?.find(({ id }) => id === outlet.priceListId),
      usual,
      prices: outlet.prices,
      pricesIncludeTax: outlet.pricesIncludeTax,
      unbilled: outlet.unbilled + sumBy(unsent, ({ amount = 0 }) => amount),
      lastLines,
      lastProducts: [...lastLines, ...usual].flatMap(({ productId }) => lookUp(productId) ?? []),
    };
  }, [fromCopy, fetched, outlet, lookUp, lists, queued]);
}

/** The schemes open to a group of outlets on a day, by default today. */
export function useSchemeBook(groupId: string | null | undefined, on?: Day): SchemeBook {
  const fromCopy = useWorksFromCopy();
  const enabled = useMember().business.tradeFeatures.includes('schemes') && !fromCopy;
  const read = useRead(schemeApi.listLiveSchemes, { on }, { enabled }).data;
  const copied = useCopiedWork('schemes').data;
  const schemes = fromCopy ? copied : enabled ? read?.items : undefined;
  const day = fromCopy || !read ? today() : read.day;
  return useMemo(() => schemeBook(schemes ?? [], day, groupId), [schemes, day, groupId]);
}
