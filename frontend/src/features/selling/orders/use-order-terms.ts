// A customer's own prices, unbilled orders and last order: from the phone's copy for a salesperson, else from the server.
import { orderApi, type OrderTerms } from '@pedhi/core/api/selling/orders';
import { sumBy } from '@pedhi/core/rules/exact';
import { useMemo } from 'react';
import { useRead } from '@/src/api/use-read';
import { useCopiedOutlet, useCopiedProductLookup, useWorksFromCopy } from '@/src/sync/use-copy';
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
  const queued = usePendingWrites(orderApi.createOrder);

  return useMemo(() => {
    if (!fromCopy) return fetched;
    if (!outlet || !lookUp) return undefined;
    const unsent = queued.filter(({ input, state }) => input.customerId === outlet.id && state === 'waiting');
    const lastLines = (unsent.at(-1)?.input ?? outlet.lastOrder)?.lines ?? [];
    return {
      prices: outlet.prices,
      pricesIncludeTax: outlet.pricesIncludeTax,
      unbilled: outlet.unbilled + sumBy(unsent, ({ amount = 0 }) => amount),
      lastLines,
      lastProducts: lastLines.flatMap(({ productId }) => lookUp(productId) ?? []),
    };
  }, [fromCopy, fetched, outlet, lookUp, queued]);
}
