// Purchase orders: which are on their way, and their arrival.
import type { Day } from '@pedhi/core/rules/calendar';
import { and, eq, isNull, lte } from 'drizzle-orm';
import { purchaseOrders } from '../../../db/schema/goods-receipts.ts';
import type { Scope } from '../../../db/scope.ts';

export const isOnItsWay = and(isNull(purchaseOrders.arrivedAt), isNull(purchaseOrders.cancelledAt));

/** A delivery closes the supplier's oldest open order that has any of its goods. What came short is suggested again. */
export async function markArrived(
  { db, now }: Scope,
  delivery: { supplierId: string; day: Day; goods: readonly { productId: string }[] },
): Promise<void> {
  const came = new Set(delivery.goods.map(({ productId }) => productId));
  const open = await db
    .select()
    .from(purchaseOrders)
    .where(
      and(
        eq(purchaseOrders.supplierId, delivery.supplierId),
        isOnItsWay,
        lte(purchaseOrders.date, delivery.day),
      ),
    )
    .orderBy(purchaseOrders.seq);
  const order = open.find(({ lines }) => lines.some(({ productId }) => came.has(productId)));
  if (order) await db.update(purchaseOrders).set({ arrivedAt: now }).where(eq(purchaseOrders.id, order.id));
}
