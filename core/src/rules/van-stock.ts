// What a van's phone works out from the lots on board: what a quantity sells at, and which lots a sale takes.
import { partsByPrice, type PricedPart, usualPriceOf } from './batch-prices.ts';
import type { Day } from './calendar.ts';
import type { OwnPrices, Price } from './customer-prices.ts';
import { priceSale, type TaxMode } from './pricing.ts';
import { choosiestFirst, draw, drawFittest, type SoldQty, unitPriceWithTax } from './stock-lots.ts';

/** They are listed in the order in which they go. A copy that an earlier release saved has only the first two fields. */
export interface VanLot {
  productId: string;
  qty: number;
  batchId?: string | null;
  /** The batch's own. */
  price?: number | null;
  /** The batch's, or else the product's. */
  mrp?: number | null;
  expiresOn?: Day | null;
}

type SoldLine = SoldQty & { productId: string };

/** The earliest expiry goes first, at its batch's price. A lot whose MRP is below its price is passed over. */
export function priceOnBoard(
  lots: readonly VanLot[],
  product: Parameters<typeof usualPriceOf>[0] & { gstRate: number },
  qty: number,
  { ownPrices, taxMode }: { ownPrices: OwnPrices | undefined; taxMode: TaxMode },
): PricedPart[] {
  const priceIn = (lot?: VanLot): Price => usualPriceOf(product, lot, ownPrices);
  function isWithinMrp(lot: VanLot): boolean {
    const one = { ...priceIn(lot), qty: 1, gstRate: product.gstRate };
    return priceSale({ lines: [one], taxMode }).lines.every(
      (line) => unitPriceWithTax(line) <= (lot.mrp ?? Infinity),
    );
  }
  const pool = lots
    .filter((lot) => lot.productId === product.id && isWithinMrp(lot))
    .map((lot) => ({ ...lot }));
  return partsByPrice(qty, draw(pool, qty).drawn, priceIn);
}

/** Takes one sale's lots as the server will. `aboveMrp` is a line that only goods with a lower MRP were left for. */
export function takeFromVan<Line extends SoldLine>(
  lots: readonly VanLot[],
  lines: readonly Line[],
): { left: VanLot[]; aboveMrp?: { line: Line; mrp: number } } {
  const pool = lots.map((lot) => ({ ...lot }));
  let aboveMrp: { line: Line; mrp: number } | undefined;
  for (const line of choosiestFirst(lines)) {
    const own = pool.filter(({ productId }) => productId === line.productId);
    for (const { mrp } of drawFittest(own, line, (lot) => lot.mrp).drawn)
      if (mrp && (line.soldAt ?? 0) > mrp) aboveMrp = { line, mrp };
  }
  return { left: pool.filter(({ qty }) => qty > 0), aboveMrp };
}
