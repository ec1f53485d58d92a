// The endpoints of "What to order" and purchase orders.
import { type PurchaseOrder, purchaseOrderApi } from '@pedhi/core/api/buying/purchase-orders';
import { refuse } from '@pedhi/core/api/refusals';
import { fitsUnit, quantityByProduct } from '@pedhi/core/rules/quantity';
import { eq, getTableColumns, inArray } from 'drizzle-orm';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { purchaseOrders } from '../../../db/schema/goods-receipts.ts';
import { products } from '../../../db/schema/products.ts';
import { suppliers } from '../../../db/schema/suppliers.ts';
import type { Scope } from '../../../db/scope.ts';
import { suggestPurchase } from '../../../flows/suggest-purchase.ts';
import { implement } from '../../../http/route.ts';
import { nextNumber } from '../../team/businesses/counters.ts';
import { bySupplierOr, supplierName } from '../suppliers/document-lists.ts';
import { lockSupplier, lockSupplierOf, madeNow, requireInUse, requireLive } from '../suppliers/suppliers.ts';

const columns = { ...getTableColumns(purchaseOrders), supplierName };
const itsSupplier = eq(suppliers.id, purchaseOrders.supplierId);

const pageOfOrders = pagedList<{ supplierId?: string }>()({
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

async function readOrder({ db }: Scope, id: string): Promise<PurchaseOrder> {
  return found(
    await db
      .select(columns)
      .from(purchaseOrders)
      .innerJoin(suppliers, itsSupplier)
      .where(eq(purchaseOrders.id, id)),
  );
}

export const purchaseOrderHandlers = implement(purchaseOrderApi, {
  getWhatToOrder: async (scope, { id, days }) => ({ items: await suggestPurchase(scope, id, days) }),
  listPurchaseOrders: ({ db }, query) => pageOfOrders(db, query),
  getPurchaseOrder: (scope, { id }) => readOrder(scope, id),

  async createPurchaseOrder(scope, { supplierId, note, ...order }) {
    const { db, today } = scope;
    const supplier = await lockSupplier(scope, supplierId);
    requireInUse(supplier);
    const wanted = quantityByProduct(order.lines);
    const goods = await db
      .select()
      .from(products)
      .where(inArray(products.id, [...wanted.keys()]));
    const lines = [...wanted].map(([productId, qty]) => {
      const { name, unit, packSize } = found([goods.find(({ id }) => id === productId)]);
      if (!fitsUnit(qty, unit)) throw refuse.whole_quantity_needed({ name });
      return { productId, description: name, unit, packSize, qty };
    });
    const number = `PO-${await nextNumber(scope, 'purchase_order')}`;
    const saved = await db
      .insert(purchaseOrders)
      .values({ supplierId, number, date: today, lines, note, ...madeNow(scope) })
      .returning();
    return { ...found(saved), supplierName: supplier.name };
  },

  async cancelPurchaseOrder(scope, { id, reason }) {
    await lockSupplierOf(scope, purchaseOrders, id);
    requireLive(await readOrder(scope, id));
    await scope.db
      .update(purchaseOrders)
      .set({ cancelledAt: scope.now, cancelReason: reason })
      .where(eq(purchaseOrders.id, id));
    return readOrder(scope, id);
  },
});
