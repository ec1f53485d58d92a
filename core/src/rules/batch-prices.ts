// A batch may have its own price, so that old and new MRP stock can go out on one bill. Orders and van sales split a line alike.
import { type OwnPrices, type Price, priceFor, samePrice } from './customer-prices.ts';
import { addQuantities } from './quantity.ts';
import { draw } from './stock-lots.ts';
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

/** A quantity, and the price that the customer was told for it. */
export type QuotedPart = Omit<PricedPart, 'batchId'>;

/**
 * Cuts a line's parts so that each piece has one quoted price, matching equal prices first. Told 3 at ₹90 and 2 at ₹100,
 * with one left at ₹90: that one and 2 at ₹100 are as told, and 2 more at ₹100 were quoted at ₹90.
 */
export function withQuotes(
  parts: readonly PricedPart[],
  quoted: readonly QuotedPart[],
): { batchId?: string; qty: number; quote?: Price }[] {
  const pool = quoted.map((part) => ({ ...part }));
  const atPriceOf = (part: Price): QuotedPart[] => pool.filter((each) => samePrice(each, part));
  const matched = parts.map((part) => ({ ...part, changedQty: draw(atPriceOf(part), part.qty).missing }));
  return matched.flatMap(({ batchId, qty, changedQty, ...price }) => {
    const { drawn, missing } = draw(pool, changedQty);
    return [
      { batchId, qty: addQuantities(qty, -changedQty), quote: price },
      ...drawn.map(({ qty, ...quote }) => ({ batchId, qty, quote })),
      { batchId, qty: missing },
    ].filter((piece) => piece.qty > 0);
  });
}
