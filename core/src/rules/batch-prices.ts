// A batch may have its own price, so that old and new MRP stock can go out on one bill. Orders and van sales split a line alike.
import { type OwnPrices, type Price, priceFor } from './customer-prices.ts';
import { addQuantities } from './quantity.ts';
import { groupsOf } from './tax-sums.ts';

/** A customer with a price of their own, or on a price list, pays that or the batch's, whichever is lower. */
export function usualPriceOf(
  product: Parameters<typeof priceFor>[0],
  batch: { price?: number | null } | undefined,
  ownPrices: OwnPrices | undefined,
): Price {
  const usual = priceFor(product, ownPrices);
  const unitPrice = batch?.price ?? null;
  const hasOwn = ownPrices?.prices[product.id] !== undefined || !!ownPrices?.list;
  if (unitPrice === null || (hasOwn && usual.unitPrice <= unitPrice)) return usual;
  return { unitPrice, priceIncludesTax: product.priceIncludesTax };
}

export interface PricedPart extends Price {
  /** Left out of the part that goes at the usual price. */
  batchId?: string;
  qty: number;
}

/** A part for each batch among the `drawn` lots that is priced apart, and then one for the rest of `qty`. */
export function partsByPrice<Lot extends { batchId?: string | null; qty: number }>(
  qty: number,
  drawn: readonly Lot[],
  priceIn: (lot?: Lot) => Price,
): PricedPart[] {
  const usual = priceIn();
  const apart = drawn.filter((lot) => priceIn(lot).unitPrice !== usual.unitPrice);
  const parts = groupsOf(apart, ({ batchId }) => batchId ?? '').map((same) => ({
    ...priceIn(same[0]),
    batchId: same[0].batchId ?? undefined,
    qty: addQuantities(...same.map((lot) => lot.qty)),
  }));
  const rest = addQuantities(qty, ...parts.map((part) => -part.qty));
  return rest > 0 ? [...parts, { ...usual, qty: rest }] : parts;
}
