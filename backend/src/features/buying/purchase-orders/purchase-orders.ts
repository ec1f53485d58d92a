// Reads purchase orders, and marks their arrival.
import type { PurchaseOrder } from '@pedhi/core/api/buying/purchase-orders';
import type { Day } from '@pedhi/core/rules/calendar';
import { and, eq, getTableColumns, isNull, lte } from 'drizzle-orm';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { purchaseOrders } from '../../../db/schema/goods-receipts.ts';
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
