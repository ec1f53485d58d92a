// The list and the detail of orders, each in one query.
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import type { DeliveryTry, Order, orderApi, OrderLine, OrderSummary } from '@pedhi/core/api/selling/orders';
import type { Page } from '@pedhi/core/api/paging';
import type { OrderSource, OrderStatus } from '@pedhi/core/rules/order-states';
import { may } from '@pedhi/core/rules/roles';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { found, prepared } from '../../../db/prepared.ts';
import { customers } from '../../../db/schema/customers.ts';
import { deliveries } from '../../../db/schema/deliveries.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import { awaitsInvoice, isOpenOrder, orderLines, orders } from '../../../db/schema/orders.ts';
import { products } from '../../../db/schema/products.ts';
import { batches } from '../../../db/schema/stock.ts';
import type { Scope } from '../../../db/scope.ts';
import { memberName } from '../../team/members/members.ts';
import { owedOnOrder, withOwed } from './owed.ts';
import { orderSearch } from './search.ts';
import { byAmount, byCustomer, byDate } from '../../../db/table-list.ts';

interface Filters {
  createdBy?: string;
  status?: OrderStatus;
  open?: true;
  source?: OrderSource;
  customerId?: string;
  uninvoiced?: true;
}

/** A salesperson reads only the orders they took. */
function creatorLimit({ actor }: Scope): string | undefined {
  return actor?.role === 'salesperson' ? actor.userId : undefined;
}

const failReason = sql<string | null>`case when orders.status = 'confirmed' then
  (select fail_reason from ${deliveries} where deliveries.order_id = orders.id order by deliveries.seq desc limit 1) end`;

const pageOfOrders = pagedList<Filters>()({
  select(db, sortColumns) {
    const { id, businessId, number, source, status, customerId, invoiceId, createdBy, createdAt } = orders;
    const { subtotal, taxTotal, total, notices, standingDay } = orders;
    return db
      .select({
        ...{ id, businessId, number, source, status, customerId, invoiceId, createdBy, createdAt },
        ...{ subtotal, taxTotal, total, notices, standingDay },
        // Subqueries rather than joins, so that only the rows of the page are looked up.
        customerName: sql<string>`(select name from ${customers} where customers.id = orders.customer_id)`,
        invoiceStatus: sql<
          OrderSummary['invoiceStatus']
        >`(select status from ${invoices} where invoices.id = orders.invoice_id)`,
        failReason,
        ...sortColumns,
      })
      .from(orders)
      .$dynamic();
  },
  where: (filter) =>
    and(
      filter.createdBy && eq(orders.createdBy, filter.createdBy),
      filter.status && eq(orders.status, filter.status),
      filter.open && isOpenOrder,
      filter.source && eq(orders.source, filter.source),
      filter.customerId && eq(orders.customerId, filter.customerId),
      filter.uninvoiced && awaitsInvoice,
    ),
  search: orderSearch,
  sort: newestFirst(orders.seq),
  table: {
    id: orders.id,
    dated: orders.createdAt,
    sorts: {
      number: newestFirst(orders.seq),
      date: byDate(orders.createdAt, orders.seq),
      customer: byCustomer(orders.customerId, orders.seq),
      amount: byAmount(orders.total, orders.seq),
    },
    sums: { amount: orders.total },
    voided: sql`orders.status = 'cancelled'`,
  },
  hot: true,
});

export function listOrders(
  scope: Scope,
  { status, uninvoiced, ...query }: CheckedInputOf<typeof orderApi.listOrders>,
): Promise<Page<OrderSummary>> {
  return pageOfOrders(scope.db, {
    ...query,
    ...(status === 'open' ? { open: true } : { status }),
    uninvoiced: uninvoiced || undefined,
    createdBy: creatorLimit(scope),
  });
}

const linesAsJson = sql<Omit<OrderLine, 'freeQty'>[]>`(select json_agg(line order by position) from (
  select order_id as "orderId", position, product_id as "productId", product.name, product.unit,
    product.pack_size as "packSize", sold.batch_id as "batchId",
    (select number from ${batches} where batches.id = sold.batch_id) as "batchNumber", qty, unit_price as "unitPrice", sold.price_includes_tax as "priceIncludesTax",
    discount, sold.gst_rate as "gstRate", taxable, sold.cgst, sold.sgst, sold.igst,
    scheme_discount as "schemeDiscount", discount_percent as "discountPercent", no_scheme as "noScheme",
    scheme_names as "schemeNames", earned_by as "earnedBy",
    refused_qty as "refusedQty", returned_qty as "returnedQty"
  from ${orderLines} sold join ${products} product on product.id = sold.product_id
  where sold.order_id = orders.id) line)`;

const triesAsJson = sql<DeliveryTry[]>`(select coalesce(json_agg(try order by seq), '[]') from (
  select seq, id, status, scheduled_for as "scheduledFor", ${memberName(deliveries.assignedTo)} as "assigneeName",
    fail_reason as "failReason", withdrawn_at is not null as withdrawn
  from ${deliveries} where deliveries.order_id = orders.id) try)`;

const findOrder = prepared<{ id: string; createdBy?: string }>()((db, { id, createdBy }) =>
  db
    .select({
      ...getTableColumns(orders),
      customerName: customers.name,
      customerPhone: customers.phone,
      customerAddress: customers.address,
      invoiceNumber: invoices.number,
      invoiceStatus: invoices.status,
      owed: owedOnOrder,
      createdByName: memberName(orders.createdBy),
      failReason,
      lines: linesAsJson,
      deliveries: triesAsJson,
    })
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .leftJoin(invoices, eq(invoices.id, orders.invoiceId))
    .where(and(eq(orders.id, id), createdBy && eq(orders.createdBy, createdBy))),
);

/** As the API gives an order: `lines` are what was asked for, each saying how much it earned free. */
export function withFreeLinesApart<Read extends { lines: Omit<OrderLine, 'freeQty'>[] }>(
  order: Read,
): Omit<Read, 'lines' | 'freeLines'> & Pick<Order, 'lines' | 'freeLines'> {
  const given = order.lines.filter(({ earnedBy }) => earnedBy);
  const earned = new Map(given.map(({ earnedBy, qty }) => [earnedBy?.productId, qty]));
  const lines = order.lines.flatMap((line) => {
    if (line.earnedBy) return [];
    const earns = line.unitPrice > 0 && !line.noScheme;
    const freeQty = (earns && earned.get(line.productId)) || 0;
    if (earns) earned.delete(line.productId);
    return { ...line, freeQty };
  });
  return { ...order, lines, freeLines: given.map((line) => ({ ...line, freeQty: 0 })) };
}

export async function getOrder(scope: Scope, id: string): Promise<Order> {
  const read = withOwed(found(await findOrder(scope.db, { id, createdBy: creatorLimit(scope) })));
  const order = withFreeLinesApart(read);
  return scope.actor && !may(scope.actor.role, 'deliveries.manage') ? { ...order, deliveries: [] } : order;
}
