// Finds the sales behind goods that an outlet hands back with no bill.
import { scale, sumBy } from './exact.ts';
import { addQuantities, isMeasured, toThousandths, type Unit } from './quantity.ts';
import { type Condition, draw } from './stock-lots.ts';
import { groupsOf } from './tax-sums.ts';

export const OUTLET_RETURN_STATUSES = ['waiting', 'approved', 'rejected'] as const;
export type OutletReturnStatus = (typeof OUTLET_RETURN_STATUSES)[number];

/** A line of an order or of a typed invoice. `qty` is what the outlet still has of it. */
export interface SoldLine {
  saleId: string;
  productId: string;
  qty: number;
  free: boolean;
  /** Its goods have expired, or soon will. */
  old: boolean;
}

interface GoodsBack {
  productId: string;
  unit: Unit;
  qty: number;
  condition: Condition;
}

const quantityOf = (lines: readonly { qty: number }[]): number =>
  sumBy(lines, ({ qty }) => toThousandths(qty));

/** Paid and free goods of one sale come back in proportion, so 11 of a 10+1 are credited as 10. */
function takeFromSale<Sold extends SoldLine>(lines: Sold[], wanted: number, unit: Unit): Sold[] {
  const free = lines.filter((line) => line.free);
  const paid = lines.filter((line) => !line.free);
  const kept = quantityOf(lines);
  if (kept === 0) return [];
  const step = isMeasured(unit) ? 1 : 1000;
  const taken = Math.min(toThousandths(wanted), kept);
  const ofFree = scale(taken / step, quantityOf(free), kept) * step;
  return [...draw(paid, (taken - ofFree) / 1000).drawn, ...draw(free, ofFree / 1000).drawn];
}

/**
 * `sold` is newest first, and goods are matched in that order. Expired goods look first among sales of old goods, and
 * others among fresh ones. `unmatched` is what no sale accounts for.
 */
export function matchToSales<Back extends GoodsBack, Sold extends SoldLine>(
  goods: readonly Back[],
  sold: readonly Sold[],
): (Back & { matches: Sold[]; unmatched: number })[] {
  const pool = sold.map((line) => ({ ...line }));
  return goods.map((back) => {
    const sales = groupsOf(
      pool.filter(({ productId }) => productId === back.productId),
      ({ saleId }) => saleId,
    );
    const unlikely = (lines: Sold[]): number =>
      Number(lines.some(({ old }) => old) !== (back.condition === 'expired'));
    const matches: Sold[] = [];
    let unmatched = back.qty;
    for (const lines of sales.sort((a, b) => unlikely(a) - unlikely(b))) {
      if (unmatched === 0) break;
      const taken = takeFromSale(lines, unmatched, back.unit);
      matches.push(...taken);
      unmatched = addQuantities(unmatched, -quantityOf(taken) / 1000);
    }
    return { ...back, matches, unmatched };
  });
}
