// The other sizes and colours that an order's goods can be exchanged for, and what each costs more.
import type { Swap } from '@pedhi/core/api/store/returns';
import { withTax } from '@pedhi/core/rules/billing';
import { choiceLabel } from '@pedhi/core/rules/choices';
import { scale } from '@pedhi/core/rules/exact';
import { extraFor } from '@pedhi/core/rules/exchanges';
import { priceSale } from '@pedhi/core/rules/pricing';
import { toThousandths } from '@pedhi/core/rules/quantity';
import { shelfPrice } from '@pedhi/core/rules/store';
import { eq } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { orders } from '../../../db/schema/orders.ts';
import type { Scope } from '../../../db/scope.ts';
import { productIn, readProducts } from '../../catalogue/stock/stock.ts';
import { linesOfOrders, type OrderLineRow, type OrderRow } from '../../selling/orders/orders.ts';
import { productIdsOf } from '../../selling/orders/price-order.ts';
import { stylesOf } from '../store/choices-on-sale.ts';

type Goods = Pick<OrderLineRow, 'position' | 'productId'>;

/** Gives what was paid, with tax and without shipping, for a quantity of one of the order's lines. */
export async function amountsPaid(
  scope: Scope,
  order: OrderRow,
): Promise<(line: Goods, qty: number) => number> {
  const sale = order.replacesOrderId
    ? found(await scope.db.select().from(orders).where(eq(orders.id, order.replacesOrderId)))
    : order;
  const { lines } = priceSale({
    lines: await linesOfOrders(scope, [sale.id]),
    billDiscount: sale.billDiscount,
    taxMode: sale.taxTotal > 0 ? 'inter' : 'none',
  });
  return ({ position, productId }, qty) => {
    // A free replacement has lines of its own, so its goods are found on the sale by product.
    const sold = lines.find((line) =>
      sale === order ? line.position === position : line.productId === productId,
    );
    return sold ? scale(withTax(sold), toThousandths(qty), toThousandths(sold.qty)) : 0;
  };
}

export async function withSwaps<Line extends Goods>(
  scope: Scope,
  order: OrderRow,
  lines: Line[],
): Promise<(Line & { swaps: Swap[] })[]> {
  const had = await readProducts(scope, productIdsOf(lines));
  const styles = await stylesOf(scope, [...had.values()]);
  if (styles.size === 0) return lines.map((line) => ({ ...line, swaps: [] }));
  const paidFor = await amountsPaid(scope, order);
  return lines.map((line) => {
    const product = productIn(had, line.productId);
    const others = styles.get(product.styleId)?.choices.filter(({ id }) => id !== product.id) ?? [];
    const swaps = others.map((choice) => ({
      productId: choice.id,
      name: choice.name,
      label: choiceLabel(choice),
      stock: choice.stock,
      extra: extraFor(paidFor(line, 1), {
        had: shelfPrice(scope.business, product),
        wanted: shelfPrice(scope.business, choice),
      }),
    }));
    return { ...line, swaps };
  });
}
