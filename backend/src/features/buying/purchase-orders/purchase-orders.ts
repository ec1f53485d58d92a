// Reads purchase orders, and marks their arrival.
import type { PurchaseOrder } from '@pedhi/core/api/buying/purchase-orders';
import type { Day, Moment } from '@pedhi/core/rules/calendar';
import { and, eq, getTableColumns, gte, inArray, isNull, lte, type SQL } from 'drizzle-orm';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { goodsReceiptLines, goodsReceipts, purchaseOrders } from '../../../db/schema/goods-receipts.ts';
import { purchaseBillLines, purchaseBills } from '../../../db/schema/purchase-bills.ts';
import { suppliers } from '../../../db/schema/suppliers.ts';
import type { Scope } from '../../../db/scope.ts';
import { bySupplierOr, supplierName } from '../suppliers/document-lists.ts';

const columns = { ...getTableColumns(purchaseOrders), supplierName };
const itsSupplier = eq(suppliers.id, purchaseOrders.supplierId);

export const pageOfOrders = pagedList<{ supplierId?: string }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...columns, ...sortColumns })
      .from(purchaseOrders)
      .innerJoin(suppliers, itsSupplier)
      .$dynamic(),
  where: ({ supplierId }) => supplierId && eq(purchaseOrders.supplierId, supplierId),
  search: bySupplierOr(purchaseOrders.number),
  sort: newestFirst(purchaseOrders.seq),
});

export async function readPurchaseOrder({ db }: Scope, id: string): Promise<PurchaseOrder> {
  return found(
    await db
      .select(columns)
      .from(purchaseOrders)
      .innerJoin(suppliers, itsSupplier)
      .where(eq(purchaseOrders.id, id)),
  );
}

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

interface Delivery {
  supplierId: string;
  createdAt: Moment;
}

/** When the supplier's next standing receipt or bill with any of these goods was entered. */
async function nextDeliveryAt({ db }: Scope, after: Delivery, productIds: string[]): Promise<Moment | null> {
  const isLater = (table: typeof goodsReceipts | typeof purchaseBills): SQL | undefined =>
    and(
      eq(table.supplierId, after.supplierId),
      gte(table.createdAt, after.createdAt),
      isNull(table.cancelledAt),
    );
  const later = await Promise.all([
    db
      .select({ at: goodsReceipts.createdAt })
      .from(goodsReceipts)
      .innerJoin(goodsReceiptLines, eq(goodsReceiptLines.receiptId, goodsReceipts.id))
      .where(and(isLater(goodsReceipts), inArray(goodsReceiptLines.productId, productIds))),
    db
      .select({ at: purchaseBills.createdAt })
      .from(purchaseBills)
      .innerJoin(purchaseBillLines, eq(purchaseBillLines.billId, purchaseBills.id))
      .where(and(isLater(purchaseBills), inArray(purchaseBillLines.productId, productIds))),
  ]);
  return (
    later
      .flat()
      .map(({ at }) => at)
      .sort()[0] ?? null
  );
}

/** Reopens the order that a cancelled delivery closed, known by their common moment, unless its goods have come since. */
export async function undoArrival(scope: Scope, cancelled: Delivery): Promise<void> {
  const { db } = scope;
  const closed = await db
    .select()
    .from(purchaseOrders)
    .where(
      and(
        eq(purchaseOrders.supplierId, cancelled.supplierId),
        eq(purchaseOrders.arrivedAt, cancelled.createdAt),
      ),
    );
  for (const { id, lines } of closed) {
    const arrivedAt = await nextDeliveryAt(
      scope,
      cancelled,
      lines.map(({ productId }) => productId),
    );
    await db.update(purchaseOrders).set({ arrivedAt }).where(eq(purchaseOrders.id, id));
  }
}
