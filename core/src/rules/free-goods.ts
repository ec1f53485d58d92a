// Goods given free, by a manager or by a scheme, are a later line at no price. So stock, deliveries and tax need
// know nothing more of them.
import { sumBy } from './exact.ts';
import type { TaxAmounts } from './pricing.ts';
import { addQuantities, floorToUnit, toThousandths, type Unit } from './quantity.ts';

interface Line {
  productId: string;
  qty: number;
  unitPrice?: number;
}

/** The line of goods that a manager gave free with this one. Only a product's first line has any. */
export function freeLineOf<L extends Line>(line: L, lines: readonly L[]): L | undefined {
  const [first, ...later] = lines.filter(({ productId }) => productId === line.productId);
  return first === line ? later.find(({ unitPrice }) => unitPrice === 0) : undefined;
}

/** What an order form sends: no line whose quantity is cleared, nor the goods given free with one. */
export function orderedLines<L extends Line>(lines: readonly L[]): L[] {
  const cleared = lines.filter(({ qty }) => qty === 0);
  const leftOut = new Set(cleared.flatMap((line) => [line, freeLineOf(line, lines)]));
  return lines.filter((line) => !leftOut.has(line));
}

/** On a line of goods that a scheme gave: buying `qty` of that product earned `free` of these. */
export interface EarnedBy {
  productId: string;
  qty: number;
  free: number;
}

export interface SoldGoods {
  productId: string | null;
  unit: Unit;
  qty: number;
  unitPrice: number;
  earnedBy?: EarnedBy | null;
}

/**
 * How much more of each line of a scheme's free goods is to come back, when `backOf` each line of one order has.
 * The customer keeps them in proportion to the goods that earned them, rounded down.
 */
export function freeGoodsBack<L extends SoldGoods>(
  lines: readonly L[],
  backOf: (line: L) => number,
): Map<L, number> {
  const keptOf = (line: L): number => toThousandths(line.qty) - toThousandths(backOf(line));
  const due = new Map<L, number>();
  for (const line of lines) {
    const { earnedBy } = line;
    if (!earnedBy) continue;
    const paid = lines.filter(
      ({ productId, unitPrice }) => productId === earnedBy.productId && unitPrice > 0,
    );
    const share = BigInt(Math.max(Math.min(sumBy(paid, keptOf), toThousandths(earnedBy.qty)), 0));
    const earned = Number(
      (BigInt(toThousandths(earnedBy.free)) * share) / BigInt(toThousandths(earnedBy.qty)),
    );
    const over = keptOf(line) - toThousandths(floorToUnit(earned / 1000, line.unit));
    if (over > 0) due.set(line, over / 1000);
  }
  return due;
}

/** For a bill's Free column. Free goods join the paid row of their product, or stand in a row with no quantity. */
export function withFreeColumn<L extends SoldGoods & TaxAmounts>(
  lines: readonly L[],
): (L & { freeQty: number; joined: L[] })[] {
  const rows = lines.map((line) => ({ ...line, freeQty: 0, joined: [] as L[] }));
  const paid = new Map(
    rows.flatMap((row) => (row.unitPrice > 0 ? [[row.productId, row] as const] : [])).reverse(),
  );
  return rows.flatMap((row) => {
    // Free goods alone on a bill may bear its shipping, which must stay in sight.
    if (row.unitPrice > 0 || row.taxable > 0 || !row.productId) return row;
    const beside = paid.get(row.productId);
    if (!beside) return paid.size > 0 ? { ...row, qty: 0, freeQty: row.qty } : row;
    beside.freeQty = addQuantities(beside.freeQty, row.qty);
    beside.joined.push(row);
    return [];
  });
}
