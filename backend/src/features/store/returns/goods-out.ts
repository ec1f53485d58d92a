// How much of an order the customer still has, after its requests, its free replacements and outlets' returns.
import { keptQty } from '@pedhi/core/rules/kept-goods';
import { addQuantities, quantityByProduct } from '@pedhi/core/rules/quantity';
import { isSwap, returnableQty } from '@pedhi/core/rules/returns';
import { eq } from 'drizzle-orm';
import { orders } from '../../../db/schema/orders.ts';
import type { RequestRow } from '../../../db/schema/returns.ts';
import type { Scope } from '../../../db/scope.ts';
import { linesOfOrders, type OrderLineRow, type OrderRow } from '../../selling/orders/orders.ts';

/** `left` is what the customer has and has not asked to send back. */
type LineOut = OrderLineRow & { left: number };

/** Gives a function that takes up to `most` of a product out of these goods, and says how much it got. */
function takerFrom(goods: { productId: string; qty: number }[]): (productId: string, most: number) => number {
  const pile = quantityByProduct(goods);
  return (productId, most) => {
    const there = pile.get(productId) ?? 0;
    const taken = Math.min(there, most);
    pile.set(productId, addQuantities(there, -taken));
    return taken;
  };
}

/**
 * A sale's `returnedQty` counts what its returns, its size exchanges and outlets' returns credited. It also counts
 * replacements that came back, whose first goods were already taken off when they were exchanged.
 */
async function leftOfSale(scope: Scope, sale: OrderRow, requests: RequestRow[]): Promise<LineOut[]> {
  const replacements = await scope.db
    .select({ id: orders.id })
    .from(orders)
    .where(eq(orders.replacesOrderId, sale.id));
  const lines = await linesOfOrders(scope, [sale.id, ...replacements.map(({ id }) => id)]);
  const takeReplacementsBack = takerFrom(
    lines
      .filter(({ orderId }) => orderId !== sale.id)
      .map(({ productId, refusedQty, returnedQty }) => ({
        productId,
        qty: addQuantities(refusedQty, returnedQty),
      })),
  );
  const notCredited = requests.filter(
    (each) => each.status === 'requested' || (each.type === 'exchange' && !isSwap(each)),
  );
  return lines
    .filter(({ orderId }) => orderId === sale.id)
    .map((line) => {
      const credited = addQuantities(
        line.returnedQty,
        -takeReplacementsBack(line.productId, line.returnedQty),
      );
      const left = addQuantities(returnableQty(line, notCredited), -credited);
      return { ...line, left: Math.max(Math.min(left, returnableQty(line, requests)), 0) };
    });
}

/** An outlet's return is recorded on the sale alone, so a replacement has no more left than the sale still charges for. */
async function leftOfReplacement(
  scope: Scope,
  id: string,
  saleId: string,
  requests: RequestRow[],
): Promise<LineOut[]> {
  const sold = await linesOfOrders(scope, [saleId]);
  const takeKept = takerFrom(sold.map((line) => ({ productId: line.productId, qty: keptQty(line) })));
  for (const { status, lines } of requests)
    if (status === 'requested') for (const { productId, qty } of lines) takeKept(productId, qty);
  return (await linesOfOrders(scope, [id])).map((line) => ({
    ...line,
    left: takeKept(line.productId, returnableQty(line, requests)),
  }));
}

/** `requests` are the order's own. Leave the waiting ones out to learn what the customer has in hand. */
export function linesOut(scope: Scope, order: OrderRow, requests: RequestRow[]): Promise<LineOut[]> {
  return order.replacesOrderId
    ? leftOfReplacement(scope, order.id, order.replacesOrderId, requests)
    : leftOfSale(scope, order, requests);
}
