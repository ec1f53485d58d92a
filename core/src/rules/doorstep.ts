// What follows from the goods that a shop accepts: their price, and the containers left with them.
import { fullsOf, type PackedGoods } from './containers.ts';
import { freeGoodsBack, type SoldGoods } from './free-goods.ts';
import { keptSale } from './kept-goods.ts';
import { priceSale, type SaleLine, type TaxMode } from './pricing.ts';
import { addQuantities } from './quantity.ts';

interface Terms {
  billDiscount: number;
  shipping: number;
  taxMode: TaxMode;
}

/** A line's refused quantity is capped at its own quantity. A scheme's free goods come back in proportion, unless named. */
export function withRefused<Line extends SoldGoods & { position: number }>(
  lines: readonly Line[],
  refused: readonly { position: number; qty: number }[],
): (Line & { refusedQty: number })[] {
  const qtyAt = new Map<number, number>();
  for (const { position, qty } of refused) qtyAt.set(position, addQuantities(qtyAt.get(position) ?? 0, qty));
  const named = (line: Line): number => Math.min(line.qty, qtyAt.get(line.position) ?? 0);
  const free = freeGoodsBack(lines, named);
  return lines.map((line) => ({
    ...line,
    refusedQty: qtyAt.has(line.position) ? named(line) : (free.get(line) ?? 0),
  }));
}

/** The driver's phone and the server both ask this, so the amount taken at the door is the invoice's. */
export function acceptedTotal(terms: Terms, lines: readonly (SaleLine & { refusedQty: number })[]): number {
  const atTheDoor = lines.map((line) => ({ ...line, returnedQty: 0 }));
  return priceSale({ ...keptSale(terms, atTheDoor), taxMode: terms.taxMode }).total;
}

export interface Count {
  containerId: string;
  fulls?: number;
  empties: number;
}

/** The containers that changed hands. Fulls that the driver did not count follow from the goods accepted. */
export function swapsAt(
  lines: readonly (PackedGoods & { refusedQty: number })[],
  counts: readonly Count[] = [],
): Required<Count>[] {
  const expected = fullsOf(
    lines.map((line) => ({ ...line, qty: addQuantities(line.qty, -line.refusedQty) })),
  );
  const counted = new Map(counts.map((count) => [count.containerId, count]));
  return [...new Set([...expected.keys(), ...counted.keys()])].flatMap((containerId) => {
    const { fulls = expected.get(containerId) ?? 0, empties = 0 } = counted.get(containerId) ?? {};
    return fulls + empties > 0 ? [{ containerId, fulls, empties }] : [];
  });
}

/** Fills in what the driver has not counted: an empty comes back for each full, as far as the customer holds any. */
export function usualCounts(
  stop: {
    lines: readonly (PackedGoods & { refusedQty: number })[];
    containers: readonly { containerId: string; held: number }[];
  },
  counted: readonly Partial<Count>[] = [],
): Required<Count>[] {
  const expected = swapsAt(stop.lines);
  return stop.containers.map(({ containerId, held }) => {
    const isThis = (count: Partial<Count>): boolean => count.containerId === containerId;
    const { fulls = expected.find(isThis)?.fulls ?? 0, empties = Math.max(0, Math.min(fulls, held)) } =
      counted.find(isThis) ?? {};
    return { containerId, fulls, empties };
  });
}
