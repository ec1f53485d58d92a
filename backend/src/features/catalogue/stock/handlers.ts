// The endpoints of goods received, counts, write-offs and the history of a product's stock.
import type { AuditAction } from '@pedhi/core/api/team/audit';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { addQuantities, quantityByProduct } from '@pedhi/core/rules/quantity';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { orderLines, orders, reservesStock } from '../../../db/schema/orders.ts';
import { stockMovements } from '../../../db/schema/stock.ts';
import type { Scope } from '../../../db/scope.ts';
import { implement } from '../../../http/route.ts';
import { audit } from '../../team/audit/audit.ts';
import { reachOf } from '../customers/customers.ts';
import { memberName } from '../../team/members/members.ts';
import { requireProduct } from '../products/products.ts';
import { lockProducts, moveStock, productIn, type ProductRow } from './stock.ts';

const AUDITED_AS = {
  received: 'stock_received',
  count: 'stock_counted',
  write_off: 'stock_written_off',
} satisfies Record<string, AuditAction>;

interface Adjustment {
  kind: keyof typeof AUDITED_AS;
  reason: string | null | undefined;
  changeOf: (product: ProductRow) => number;
}

/** A change that a person makes by hand, which the Owner therefore sees in the audit trail. */
async function adjustStock(
  scope: Scope,
  ids: string[],
  { kind, reason, changeOf }: Adjustment,
): Promise<ProductRow[]> {
  const locked = await lockProducts(scope, ids);
  const before = ids.map((id) => ({ ...productIn(locked, id) }));
  await moveStock(
    scope,
    before.map((product) => ({ productId: product.id, kind, reason, qty: changeOf(product) })),
    locked,
  );
  await audit(
    scope,
    ...before.map(({ id, name, stock }) => ({
      action: AUDITED_AS[kind],
      recordId: id,
      subject: name,
      before: stock,
      after: productIn(locked, id).stock,
      reason,
    })),
  );
  return ids.map((id) => productIn(locked, id));
}

// A salesperson sees every movement, and is told the order only when it is their own.
const pageOfMovements = pagedList<{ id: string; salespersonId?: string }>()({
  select: (db, sortColumns, { salespersonId }) =>
    db
      .select({
        ...getTableColumns(stockMovements),
        id: sql<string>`${stockMovements.seq}::text`,
        orderId: orders.id,
        orderNumber: orders.number,
        createdByName: memberName(stockMovements.createdBy),
        ...sortColumns,
      })
      .from(stockMovements)
      .leftJoin(
        orders,
        and(eq(orders.id, stockMovements.orderId), salespersonId && eq(orders.createdBy, salespersonId)),
      )
      .$dynamic(),
  where: ({ id }) => eq(stockMovements.productId, id),
  search: sql`lower(concat_ws(' ', ${orders.number}, ${stockMovements.reason}))`,
  sort: newestFirst(stockMovements.seq),
});

/** Planned each time, because one product may be on a handful of orders and another on all of them. */
const sumReserved = ({ db }: Scope, id: string): Promise<{ qty: number }[]> =>
  db
    .select({ qty: sql<number>`coalesce(sum(${orderLines.qty}), 0)` })
    .from(orders)
    .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
    .where(and(reservesStock, eq(orderLines.productId, id)));

export const stockHandlers = implement(stockApi, {
  async receiveGoods(scope, { lines, note }) {
    const received = quantityByProduct(lines);
    return {
      products: await adjustStock(scope, [...received.keys()], {
        kind: 'received',
        reason: note,
        changeOf: ({ id }) => received.get(id) ?? 0,
      }),
    };
  },

  countStock: async (scope, { id, stock, reason }) =>
    found(
      await adjustStock(scope, [id], {
        kind: 'count',
        reason,
        changeOf: (product) => addQuantities(stock, -product.stock),
      }),
    ),

  writeOffStock: async (scope, { id, qty, reason }) =>
    found(await adjustStock(scope, [id], { kind: 'write_off', reason, changeOf: () => -qty })),

  async getReservedStock(scope, { id }) {
    await requireProduct(scope, id);
    return found(await sumReserved(scope, id));
  },

  async listMovements(scope, query) {
    await requireProduct(scope, query.id);
    return pageOfMovements(scope.db, { ...query, salespersonId: reachOf(scope).salespersonId });
  },
});
