// What follows from the goods that a shop accepts: their price, and the containers left with them.
import { fullsOf, type PackedGoods } from './containers.ts';
import { keptSale } from './kept-goods.ts';
import { priceSale, type SaleLine, type TaxMode } from './pricing.ts';
import { addQuantities } from './quantity.ts';

interface Terms {
  billDiscount: number;
  shipping: number;
  taxMode: TaxMode;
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
