// Lists movements: a product's, or those of transfers, counts or write-offs.
import type { MovementKind } from '@pedhi/core/api/catalogue/stock';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { orders } from '../../../db/schema/orders.ts';
import { products } from '../../../db/schema/products.ts';
import { batches, places, stockMovements } from '../../../db/schema/stock.ts';
import { memberName } from '../../team/members/members.ts';

const { sourceKind, sourceId, sourceNumber, reason } = stockMovements;

const columns = {
  ...getTableColumns(stockMovements),
  id: sql<string>`${stockMovements.seq}::text`,
  placeName: sql<string>`(select name from ${places} where places.id = stock_movements.place_id)`,
  batchNumber: sql<
    string | null
  >`(select number from ${batches} where batches.id = stock_movements.batch_id)`,
  createdByName: memberName(stockMovements.createdBy),
};

// A salesperson sees every movement, and is told its document only when that is their own order.
export const pageOfMovements = pagedList<{ id: string; salespersonId?: string }>()({
  select: (db, sortColumns, { salespersonId }) =>
    db
      .select({
        ...columns,
        orderId: orders.id,
        orderNumber: orders.number,
        sourceId: sql<
          string | null
        >`${salespersonId ? sql`case when ${sourceKind} = 'order' then ${orders.id} end` : sourceId}`,
        sourceNumber: sql<
          string | null
        >`coalesce(${salespersonId ? sql`null` : sourceNumber}, ${orders.number})`,
        ...sortColumns,
      })
      .from(stockMovements)
      .leftJoin(
        orders,
        and(eq(orders.id, stockMovements.orderId), salespersonId && eq(orders.createdBy, salespersonId)),
      )
      .$dynamic(),
  where: ({ id }) => eq(stockMovements.productId, id),
  search: sql`lower(concat_ws(' ', ${orders.number}, ${reason}))`,
  sort: newestFirst(stockMovements.seq),
});

export const pageOfEntries = pagedList<{ kind: MovementKind }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...columns, productName: products.name, orderNumber: orders.number, ...sortColumns })
      .from(stockMovements)
      .innerJoin(products, eq(products.id, stockMovements.productId))
      .leftJoin(orders, eq(orders.id, stockMovements.orderId))
      .$dynamic(),
  where: ({ kind }) => eq(stockMovements.kind, kind),
  search: (pattern) => sql`(lower(${reason}) like ${pattern}
    or ${stockMovements.productId} in (select id from ${products} where search_text like ${pattern}))`,
  sort: newestFirst(stockMovements.seq),
});
