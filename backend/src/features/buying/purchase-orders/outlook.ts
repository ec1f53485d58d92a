// For each product that a supplier has brought: its stock, how fast it sells, and what is wanted or on its way.
import type { GoodsLine } from '@pedhi/core/api/buying/purchase-bills';
import { addDays, daysBetween } from '@pedhi/core/rules/calendar';
import type { Outlook } from '@pedhi/core/rules/purchase-goods';
import { quantityByProduct } from '@pedhi/core/rules/quantity';
import { and, eq, gte, inArray, sql } from 'drizzle-orm';
import { goodsReceiptLines, goodsReceipts, purchaseOrders } from '../../../db/schema/goods-receipts.ts';
import { orderLines, orders } from '../../../db/schema/orders.ts';
import { products } from '../../../db/schema/products.ts';
import { purchaseBillLines, purchaseBills } from '../../../db/schema/purchase-bills.ts';
import { stockMovements } from '../../../db/schema/stock.ts';
import type { Scope } from '../../../db/scope.ts';
import { isOnItsWay } from './purchase-orders.ts';

/** Sales are averaged over whole weeks, or over the days since a new product first sold, but at least a week. */
const RECENT_DAYS = { most: 28, least: 7 };

export async function outlookOf(
  { db, today }: Scope,
  supplierId: string,
): Promise<(Omit<GoodsLine, 'qty'> & Outlook)[]> {
  const theirs = sql`supplier_id = ${supplierId} and cancelled_at is null`;
  const { id: productId, name: description, unit, packSize, stock, lowStockAt } = products;
  const goods = await db
    .select({ productId, description, unit, packSize, stock, lowStockAt })
    .from(products)
    .where(
      sql`not archived and id in (
        select product_id from ${purchaseBills} bills join ${purchaseBillLines} on bill_id = bills.id where ${theirs}
        union select product_id from ${goodsReceipts} receipts join ${goodsReceiptLines} on receipt_id = receipts.id where ${theirs})`,
    )
    .orderBy(products.searchText);
  const ids = sql.param(goods.map((each) => each.productId));
  const [sales, drafts, coming] = await Promise.all([
    db
      .select({
        id: stockMovements.productId,
        qty: sql<number>`-sum(on_hand_change)`,
        since: sql<string>`min(day)::text`,
      })
      .from(stockMovements)
      .where(
        and(
          sql`product_id = any(${ids})`,
          inArray(stockMovements.kind, ['sent', 'brought_back']),
          gte(stockMovements.day, addDays(today, 1 - RECENT_DAYS.most)),
        ),
      )
      .groupBy(stockMovements.productId),
    db
      .select({ productId: orderLines.productId, qty: orderLines.qty })
      .from(orders)
      .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
      .where(eq(orders.status, 'draft')),
    db.select({ lines: purchaseOrders.lines }).from(purchaseOrders).where(isOnItsWay),
  ]);
  const perDay = new Map(
    sales.map(({ id, qty, since }) => [
      id,
      Math.max(qty, 0) / Math.max(daysBetween(since, today) + 1, RECENT_DAYS.least),
    ]),
  );
  const [wanted, onOrder] = [
    quantityByProduct(drafts),
    quantityByProduct(coming.flatMap(({ lines }) => lines)),
  ];
  return goods.map((each) => ({
    ...each,
    soldPerDay: perDay.get(each.productId) ?? 0,
    wanted: wanted.get(each.productId) ?? 0,
    onOrder: onOrder.get(each.productId) ?? 0,
  }));
}
