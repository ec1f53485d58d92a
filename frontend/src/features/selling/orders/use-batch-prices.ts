// Asks the server which parts of an order go at a batch's own price. With no signal, the form prices them as usual.
import { orderApi } from '@pedhi/core/api/selling/orders';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApi } from '@/src/api/use-api';
import { useMember } from '@/src/auth/use-session';
import { useSettled } from '@/src/components/use-settled';
import { type BatchPrices, counted, lineKeys, type SheetLine } from './sheet-pricing';

/** All that decides the batches and their prices, as text. Empty if there is nothing to ask. */
export function batchQuestion(customerId: string | undefined, lines: SheetLine[]): string {
  const asked = counted(lines).map(({ productId, qty, batchId, unitPrice, discount }) => ({
    productId,
    qty,
    batchId,
    unitPrice,
    discount,
  }));
  return customerId && asked.length > 0 ? JSON.stringify({ customerId, lines: asked }) : '';
}

/** Given as `select`, it makes TanStack Query keep `batchPrices` the same object until a price differs. */
const unchanged = (prices: BatchPrices): BatchPrices => prices;

export function useBatchPrices(question: string): { batchPrices?: BatchPrices; isStale: boolean } {
  const api = useApi();
  const { business } = useMember();
  const wanted = business.tradeFeatures.includes('batches') ? question : '';
  const settled = useSettled(wanted);
  const query = useQuery({
    queryKey: [business.id, 'batchPrices', settled],
    async queryFn(): Promise<BatchPrices> {
      if (!settled) return {};
      const asked = JSON.parse(settled) as { customerId: string; lines: SheetLine[] };
      const { lines } = await api.call(orderApi.quoteBatchPrices, asked);
      return Object.fromEntries(
        lineKeys(asked.lines).flatMap((key, place) => (lines[place]?.length ? [[key, lines[place]]] : [])),
      );
    },
    select: unchanged,
    retry: false,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  return { batchPrices: query.data, isStale: !!wanted && (settled !== wanted || query.isFetching) };
}
