// Orders as the packing table sees them.
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import type { Page } from '@pedhi/core/api/paging';
import type { Parcel, ParcelDetail, shipmentApi } from '@pedhi/core/api/store/shipments';
import type { Owed } from '@pedhi/core/rules/owed';
import type { ShipmentStatus } from '@pedhi/core/rules/shipment-states';
import type { WayToPay } from '@pedhi/core/rules/store';
import { and, desc, eq, like, or, sql } from 'drizzle-orm';
import { customerMatches } from '../../../db/customer-search.ts';
import { containing, newestFirst, oldestFirst, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { customers } from '../../../db/schema/customers.ts';
import { orders } from '../../../db/schema/orders.ts';
import { shipments } from '../../../db/schema/shipments.ts';
import { storeOrders } from '../../../db/schema/store.ts';
import type { Scope } from '../../../db/scope.ts';
import { linesOfOrders } from '../../selling/orders/orders.ts';
import { owedOnOrder, withOwed } from '../../selling/orders/owed.ts';
import { orderNumberIn, orderSearch, searchByOrder } from '../../selling/orders/search.ts';
import { orderPath, publicUrl } from '../store/links.ts';
import { storeOf } from '../store/settings.ts';
import { byAmount, byDate } from '../../../db/table-list.ts';

const RECENT_SHIPMENTS = 50;

const parcelColumns = {
  id: orders.id,
  number: orders.number,
  orderStatus: orders.status,
  createdAt: orders.createdAt,
  total: orders.total,
  replacesOrderId: orders.replacesOrderId,
  owed: owedOnOrder,
  customerName: sql<string>`(select name from ${customers} where customers.id = orders.customer_id)`,
  payBy: sql<WayToPay | null>`(select pay_by from ${storeOrders} where store_orders.order_id = orders.id)`,
};

function withMoney<Row extends { owed: Owed }>(row: Row): Omit<Row, 'owed'> & Owed & { unpaid: number } {
  return { ...withOwed(row), unpaid: row.owed.amountDue + row.owed.withCarrier };
}

const asParcels = <Row extends { owed: Owed }>(page: Page<Row>): Page<ReturnType<typeof withMoney<Row>>> => ({
  ...page,
  items: page.items.map(withMoney),
});

const table = {
  id: orders.id,
  dated: orders.createdAt,
  sorts: { date: byDate(orders.createdAt, orders.seq), amount: byAmount(orders.total, orders.seq) },
  sums: { amount: orders.total },
};

const isToPack = sql`orders.source = 'store' and orders.status = 'confirmed'`;

const pageToPack = pagedList()({
  select: (db, sortColumns) =>
    db
      .select({ ...parcelColumns, shipment: sql<null>`null`, ...sortColumns })
      .from(orders)
      .$dynamic(),
  where: () => isToPack,
  search: orderSearch,
  sort: oldestFirst(orders.seq),
  table,
});

const isLive = sql`shipments.withdrawn_at is null`;

interface Sought {
  tracking?: string;
  words?: string;
  number?: string;
}

const pageOfShipments = pagedList<Sought & { status?: ShipmentStatus }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...parcelColumns, shipment: shipments, ...sortColumns })
      .from(shipments)
      .innerJoin(orders, eq(orders.id, shipments.orderId))
      .$dynamic(),
  where: (filter) =>
    and(
      isLive,
      filter.status && eq(shipments.status, filter.status),
      filter.words &&
        or(
          filter.tracking && like(shipments.trackingKey, filter.tracking),
          customerMatches(shipments.customerId, filter.words),
          filter.number &&
            sql`shipments.order_id = (select id from ${orders} where number = ${filter.number})`,
        ),
    ),
  search: searchByOrder(shipments),
  sort: newestFirst(shipments.seq),
  table,
});

/** Packed or not. Both kinds are gathered by their own indexes, since most orders are neither. */
const pageAtAnyStage = pagedList<Sought>()({
  select: (db, sortColumns) =>
    db
      .select({ ...parcelColumns, shipment: shipments, ...sortColumns })
      .from(orders)
      .leftJoin(shipments, and(eq(shipments.orderId, orders.id), isLive))
      .$dynamic(),
  where({ tracking, words, number }) {
    const packed = [
      words ? customerMatches(shipments.customerId, words) : !number && sql`true`,
      tracking && like(shipments.trackingKey, tracking),
      number && sql`shipments.order_id = (select id from ${orders} where number = ${number})`,
    ].flatMap((match) => (match ? sql`select order_id from ${shipments} where ${isLive} and ${match}` : []));
    const named = or(words && customerMatches(orders.customerId, words), number && eq(orders.number, number));
    const unpacked = sql`select id from ${orders} where ${and(isToPack, named)}`;
    return sql`orders.id = any(array(${sql.join([...packed, unpacked], sql` union all `)}))`;
  },
  search: orderSearch,
  sort: newestFirst(orders.seq),
  table,
});

/** A LIKE pattern for the tracking numbers that `q` finds, or null. A part has five characters or more, and a digit. */
async function trackingPattern({ db }: Scope, q = ''): Promise<string | null> {
  const key = q.toLowerCase().replace(/[\s-]/g, '');
  if (!key) return null;
  const whole = key.replace(/[\\%_]/g, '\\$&');
  const isPart = key.length >= 5 && /\d/.test(key);
  const pattern = isPart ? `%${whole}%` : whole;
  const [hit] = await db
    .select({ key: shipments.trackingKey })
    .from(shipments)
    .where(isPart ? like(shipments.trackingKey, pattern) : eq(shipments.trackingKey, key))
    .limit(1);
  return hit ? pattern : null;
}

/** `q` is an order's number, or part of a tracking number or of a customer's name or phone. */
export async function listParcels(
  scope: Scope,
  { q, status, ...page }: CheckedInputOf<typeof shipmentApi.listShipments>,
): Promise<Page<Parcel>> {
  const { db } = scope;
  if (status === 'to_pack') return asParcels(await pageToPack(db, { ...page, q }));
  const tracking = await trackingPattern(scope, q);
  if (status === 'any') {
    const number = q && orderNumberIn(q);
    // A short number names an order, and would be part of a great many phone numbers.
    const words = q && (!number || /^\d{5,}$/.test(q)) ? containing(q) : undefined;
    const sought = { tracking: tracking ?? undefined, words, number: number || undefined };
    return asParcels(await pageAtAnyStage(db, { ...page, ...sought }));
  }
  // The list's own search reads `shipments` alone, which has neither an order's date nor its id.
  const goesByOrder = page.from ?? page.to ?? 'ids' in page;
  const wanted =
    q && (tracking ?? goesByOrder)
      ? { tracking: tracking ?? undefined, words: containing(q), number: orderNumberIn(q) }
      : { q };
  return asParcels(await pageOfShipments(db, { ...page, status, ...wanted }));
}

export async function parcelOf(scope: Scope, orderId: string): Promise<ParcelDetail> {
  const { db } = scope;
  const { source, shipTo, invoiceId, customerId } = orders;
  const order = found(
    await db
      .select({ ...parcelColumns, source, shipTo, invoiceId, customerId, customer: customers })
      .from(orders)
      .innerJoin(customers, eq(customers.id, orders.customerId))
      .where(eq(orders.id, orderId)),
  );
  const tries = await db
    .select()
    .from(shipments)
    .where(eq(shipments.orderId, orderId))
    .orderBy(shipments.seq);
  const recent = await db
    .select({ carrier: shipments.carrier })
    .from(shipments)
    .orderBy(desc(shipments.seq))
    .limit(RECENT_SHIPMENTS);
  return {
    ...withMoney(order),
    shipTo: order.shipTo ?? order.customer,
    lines: await linesOfOrders(scope, [orderId]),
    orderUrl:
      order.source === 'store' ? publicUrl(scope, orderPath(scope, await storeOf(scope), orderId)) : null,
    shipment: tries.find(({ withdrawnAt }) => !withdrawnAt) ?? null,
    cameBack: tries.flatMap(({ withdrawnAt: at, carrier, cameBackReason: reason }) =>
      at && reason ? [{ at, carrier, reason }] : [],
    ),
    recentCarriers: [...new Set(recent.flatMap(({ carrier }) => carrier ?? []))],
  };
}
