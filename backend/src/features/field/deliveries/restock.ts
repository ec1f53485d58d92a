// Puts goods that were turned away at the door back in stock.
import { AUTOMATIC_REASONS } from '@pedhi/core/rules/automatic-reasons';
import { addQuantities } from '@pedhi/core/rules/quantity';
import { and, eq, gte } from 'drizzle-orm';
import { stockMovements } from '../../../db/schema/stock.ts';
import type { Scope } from '../../../db/scope.ts';
import { linesOfOrders } from '../../selling/orders/orders.ts';
import { lockProducts, type Movement, moveStock } from '../../catalogue/stock/stock.ts';
import type { Stop } from './stops.ts';

/** What counts have added to a product's stock since the delivery, and no other delivery has accounted for. */
async function foundByCounts({ db, now }: Scope, productId: string, { finishedAt }: Stop): Promise<number> {
  const counts = await db
    .select({ qty: stockMovements.qty })
    .from(stockMovements)
    .where(
      and(
        eq(stockMovements.productId, productId),
        eq(stockMovements.kind, 'count'),
        gte(stockMovements.at, finishedAt ?? now),
      ),
    );
  return Math.max(0, addQuantities(0, ...counts.map(({ qty }) => qty)));
}

/** Gives the goods that came back. Those that a count has already found on the shelf are not added twice. */
export async function restockRefused(scope: Scope, stops: Stop[]): Promise<Movement[]> {
  const lines = await linesOfOrders(
    scope,
    stops.map(({ orderId }) => orderId),
  );
  const back = lines
    .filter(({ refusedQty }) => refusedQty > 0)
    .map(({ productId, orderId, refusedQty: qty }): Movement => ({
      productId,
      orderId,
      kind: 'returned',
      qty,
    }));
  if (back.length === 0) return back;

  const locked = await lockProducts(
    scope,
    back.map(({ productId }) => productId),
  );
  const reason = AUTOMATIC_REASONS.alreadyCounted.en;
  for (const stop of stops)
    for (const goods of back.filter(({ orderId }) => orderId === stop.orderId)) {
      const counted = Math.min(goods.qty, await foundByCounts(scope, goods.productId, stop));
      await moveStock(scope, [goods, { ...goods, kind: 'count', qty: -counted, reason }], locked);
    }
  return back;
}
