// The van that this salesperson is out with: the phone's copy, less the sales that are still in the queue.
import type { Product } from '@pedhi/core/api/catalogue/products';
import { type OwnVan, vanApi, type VanSale } from '@pedhi/core/api/field/van-sales';
import { quantityByProduct } from '@pedhi/core/rules/quantity';
import { useMemo } from 'react';
import type { EntryState } from '@/src/sync/entries';
import { useCopiedProductLookup, useCopiedWork } from '@/src/sync/use-copy';
import { usePendingWrites } from '@/src/sync/use-queue';

export type PhoneSale = VanSale & { pending?: EntryState };

export interface PhoneVan extends OwnVan {
  /** What is left of each product. */
  stock: ReadonlyMap<string, number>;
  sales: PhoneSale[];
}

/** Oldest first. A sale that the server has refused is among them, since its goods were handed over all the same. */
export function useVanSales(): PhoneSale[] {
  const saved = useCopiedWork('vanSales').data;
  const queued = usePendingWrites<typeof vanApi.sellFromVan, VanSale>(vanApi.sellFromVan);
  return useMemo(() => {
    const savedIds = new Set(saved?.map(({ id }) => id));
    const unsaved = queued.filter(({ shown }) => !savedIds.has(shown.id));
    return [...(saved ?? []), ...unsaved.map(({ shown, state }) => ({ ...shown, pending: state }))];
  }, [saved, queued]);
}

export function useOwnVan(): PhoneVan | undefined {
  const van = useCopiedWork('vans').data?.[0];
  const all = useVanSales();
  return useMemo(() => {
    if (!van) return undefined;
    const sales = all.filter(({ tripId }) => tripId === van.tripId);
    const gone = sales.flatMap(({ pending, lines }) => (pending ? lines : []));
    const left = quantityByProduct([
      ...van.goods,
      ...gone.map(({ productId, qty }) => ({ productId, qty: -qty })),
    ]);
    return { ...van, sales, stock: new Map([...left].filter(([, qty]) => qty > 0)) };
  }, [van, all]);
}

/** The products on board by name, each with what the van has of it as its `stock`. */
export function useVanProducts(van: PhoneVan | undefined): Product[] | undefined {
  const lookUp = useCopiedProductLookup().data;
  return useMemo(() => {
    if (!van || !lookUp) return undefined;
    const products = [...van.stock].flatMap(([id, stock]) => {
      const product = lookUp(id);
      return product ? { ...product, stock, lowStockAt: 0 } : [];
    });
    return products.sort((a, b) => a.name.localeCompare(b.name));
  }, [van, lookUp]);
}
