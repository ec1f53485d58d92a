// The endpoints of "What to order" and purchase orders.
import { purchaseOrderApi } from '@pedhi/core/api/buying/purchase-orders';
import { refuse } from '@pedhi/core/api/refusals';
import { fitsUnit, quantityByProduct } from '@pedhi/core/rules/quantity';
import { eq, inArray } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { purchaseOrders } from '../../../db/schema/goods-receipts.ts';
import { products } from '../../../db/schema/products.ts';
import { suggestPurchase } from '../../../flows/suggest-purchase.ts';
import { implement } from '../../../http/route.ts';
import { nextNumber } from '../../team/businesses/counters.ts';
import { lockSupplier, lockSupplierOf, madeNow, requireInUse, requireLive } from '../suppliers/suppliers.ts';
import { pageOfOrders, readPurchaseOrder } from './purchase-orders.ts';

export const purchaseOrderHandlers = implement(purchaseOrderApi, {
  getWhatToOrder: async (scope, { id, days }) => ({ items: await suggestPurchase(scope, id, days) }),
  listPurchaseOrders: ({ db }, query) => pageOfOrders(db, query),
  getPurchaseOrder: (scope, { id }) => readPurchaseOrder(scope, id),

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
    requireLive(await readPurchaseOrder(scope, id));
    await scope.db
      .update(purchaseOrders)
      .set({ cancelledAt: scope.now, cancelReason: reason })
      .where(eq(purchaseOrders.id, id));
    return readPurchaseOrder(scope, id);
  },
});
