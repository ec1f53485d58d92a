// Quantities in buying: what a bill adds to goods already received, and how much to order.
import { addQuantities, toThousandths } from './quantity.ts';
import { draw } from './stock-lots.ts';

interface Goods {
  productId: string;
  qty: number;
  batch?: { number: string } | null;
}

/** `extra` is billed and not yet in stock. `unbilled` was received and is not on the bill. */
export function beyondReceived<Billed extends Goods, Received extends Goods>(
  billed: readonly Billed[],
  received: readonly Received[],
): { extra: Billed[]; unbilled: Received[] } {
  const extra = billed.map((line) => ({ ...line }));
  const unbilled = received.map((line) => ({ ...line }));
  // A batch is set against the same batch first, and then against any other of its product.
  for (const anyBatch of [false, true])
    for (const line of unbilled) {
      const alike = extra.filter(
        ({ productId, batch }) =>
          productId === line.productId && (anyBatch || batch?.number === line.batch?.number),
      );
      line.qty = draw(alike, line.qty).missing;
    }
  const isLeft = ({ qty }: Goods): boolean => qty > 0;
  return { extra: extra.filter(isLeft), unbilled: unbilled.filter(isLeft) };
}

export interface Outlook {
  soldPerDay: number;
  /** Asked for by customers and not yet held for them: drafts, and the standing orders of the days to cover. */
  wanted: number;
  stock: number;
  lowStockAt: number;
  onOrder: number;
  packSize: number | null;
}

/** Enough for the days' usual sales or for what is already wanted, whichever is more, in whole cases or units. */
export function qtyToOrder(outlook: Outlook, days: number): number {
  const { soldPerDay, wanted, stock, lowStockAt, onOrder, packSize } = outlook;
  const short = addQuantities(Math.max(soldPerDay * days, wanted), lowStockAt, -stock, -onOrder);
  const step = packSize ?? 1;
  return Math.max(Math.ceil(toThousandths(short) / (step * 1000)), 0) * step;
}
