// Lists a product's movements.
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { orders } from '../../../db/schema/orders.ts';
import { batches, places, stockMovements } from '../../../db/schema/stock.ts';
import { memberName } from '../../team/members/members.ts';

const { sourceKind, sourceId, sourceNumber, reason } = stockMovements;

// A salesperson sees every movement, and is told its document only when that is their own order.
export const pageOfMovements = pagedList<{ id: string; salespersonId?: string }>()({
  select: (db, sortColumns, { salespersonId }) =>
    db
      .select({
        ...getTableColumns(stockMovements),
        id: sql<string>`${stockMovements.seq}::text`,
        orderId: orders.id,
        orderNumber: orders.number,
        sourceId: sql<
          string | null
        >`${salespersonId ? sql`case when ${sourceKind} = 'order' then ${orders.id} end` : sourceId}`,
        sourceNumber: sql<
          string | null
        >`coalesce(${salespersonId ? sql`null` : sourceNumber}, ${orders.number})`,
        placeName: sql<string>`(select name from ${places} where places.id = stock_movements.place_id)`,
        batchNumber: sql<
          string | null
        >`(select number from ${batches} where batches.id = stock_movements.batch_id)`,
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
  search: sql`lower(concat_ws(' ', ${orders.number}, ${reason}))`,
  sort: newestFirst(stockMovements.seq),
});
