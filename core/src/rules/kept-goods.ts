// What a customer has kept of an order, after goods turned away at the door and goods sent back.
import { scale } from './exact.ts';
import { priceSale, type SaleLine } from './pricing.ts';
import { addQuantities, toThousandths } from './quantity.ts';

interface SentGoods {
  qty: number;
  refusedQty: number;
  returnedQty: number;
}

interface BillTerms {
  billDiscount: number;
  shipping: number;
}

export function keptQty({ qty, refusedQty, returnedQty }: SentGoods): number {
  return addQuantities(qty, -refusedQty, -returnedQty);
}

const valueOf = (lines: readonly SaleLine[]): number => priceSale({ lines, taxMode: 'inter' }).subtotal;

/**
 * Add a `taxMode` and hand it to `priceSale`. Lines of which nothing was kept are left out, discounts shrink with
 * the goods, and shipping is charged in full while anything is kept.
 */
export function keptSale<Line extends SaleLine & SentGoods>(
  order: BillTerms,
  lines: readonly Line[],
): BillTerms & { lines: Line[] } {
  const kept = lines.flatMap((line) => {
    const qty = keptQty(line);
    if (qty <= 0) return [];
    const share = scale(line.discount ?? 0, toThousandths(qty), toThousandths(line.qty));
    return [{ ...line, qty, discount: Math.min(share, scale(line.unitPrice, toThousandths(qty), 1000)) }];
  });
  const whole = order.billDiscount > 0 ? valueOf(lines) : 0;
  return {
    lines: kept,
    billDiscount: whole > 0 ? scale(order.billDiscount, valueOf(kept), whole) : 0,
    shipping: kept.length > 0 ? order.shipping : 0,
  };
}
