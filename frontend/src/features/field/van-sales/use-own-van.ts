// The van that this salesperson is out with: the phone's copy, less the sales that are still in the queue.
import type { Product } from '@pedhi/core/api/catalogue/products';
import { type OwnVan, vanApi, type VanSale } from '@pedhi/core/api/field/van-sales';
import { quantityByProduct } from '@pedhi/core/rules/quantity';
import { hasExpired, type SoldQty } from '@pedhi/core/rules/stock-lots';
import { takeFromVan, type VanLot } from '@pedhi/core/rules/van-stock';
import { useMemo } from 'react';
import { today } from '@/src/i18n/use-format';
import type { EntryState } from '@/src/sync/entries';
import { useCopiedProductLookup, useCopiedWork } from '@/src/sync/use-copy';
import { usePendingWrites } from '@/src/sync/use-queue';

/** A queued sale's lines keep `soldAt`, so that the phone takes them from the same lots as the server will. */
export type PhoneSale = Omit<VanSale, 'lines'> & {
  lines: (VanSale['lines'][number] & SoldQty)[];
  pending?: EntryState;
};

export interface PhoneVan extends OwnVan {
  /** What is left to sell, by batch and by product. */
  lots: VanLot[];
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
  const day = today();
  return useMemo(() => {
    if (!van) return undefined;
    const sales = all.filter(({ tripId }) => tripId === van.tripId);
    const lots = sales
      .filter(({ pending }) => pending)
      .reduce<VanLot[]>((left, { lines }) => takeFromVan(left, lines).left, van.goods)
      .filter(({ expiresOn }) => !hasExpired(expiresOn, day));
    return { ...van, sales, lots, stock: quantityByProduct(lots) };
  }, [van, all, day]);
}

/** The products on board by name, each with what the van has of it as its `stock`, and the MRP of the lot that goes next. */
export function useVanProducts(van: PhoneVan | undefined): Product[] | undefined {
  const lookUp = useCopiedProductLookup().data;
  return useMemo(() => {
    if (!van || !lookUp) return undefined;
    const products = [...van.stock].flatMap(([id, stock]) => {
      const product = lookUp(id);
      const next = van.lots.find(({ productId }) => productId === id);
      return product ? { ...product, stock, lowStockAt: 0, mrp: next?.mrp ?? product.mrp } : [];
    });
    return products.sort((a, b) => a.name.localeCompare(b.name));
  }, [van, lookUp]);
}
