// The orders that a customer may see.
import type { Page } from '@pedhi/core/api/paging';
import type { Order } from '@pedhi/core/api/selling/orders';
import { refuse } from '@pedhi/core/api/refusals';
import { addMinutes } from '@pedhi/core/rules/calendar';
import { sameGoods, type Wanted } from '@pedhi/core/rules/standing-orders';
import { and, desc, eq, gt, isNull, ne, type SQL, sql } from 'drizzle-orm';
import { newestFirst, pagedList } from '../../db/paging.ts';
import { isOpenOrder, orders } from '../../db/schema/orders.ts';
import type { Scope } from '../../db/scope.ts';
import { type OrderLineRow, type OrderRow, withLines } from '../../features/selling/orders/orders.ts';
import { getOrder } from '../../features/selling/orders/read-orders.ts';

const ORDERS_ON_A_PAGE = 20;
const MINUTES_IN_A_DAY = 24 * 60;

const { id, number, status, total, createdAt, standingDay } = orders;
const columns = { id, number, status, total, createdAt, standingDay };
export type ListedOrder = Pick<OrderRow, keyof typeof columns>;

/** A draft that the office is still writing is its own business. */
const isShown = sql`not (orders.status = 'draft' and orders.source = 'manual')`;
const theirs = (customerId: string | SQL): SQL | undefined => and(eq(orders.customerId, customerId), isShown);

const pageOfOrders = pagedList<{ customerId: string }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...columns, ...sortColumns })
      .from(orders)
      .$dynamic(),
  where: ({ customerId }) => theirs(customerId),
  search: orders.number,
  sort: newestFirst(orders.seq),
});

export function ordersOf({ db }: Scope, customerId: string, cursor?: string): Promise<Page<ListedOrder>> {
  return pageOfOrders(db, { customerId, cursor, limit: ORDERS_ON_A_PAGE });
}

export async function ownOrder(scope: Scope, customerId: string, orderId: string): Promise<Order> {
  if ((await scope.db.$count(orders, and(eq(orders.id, orderId), theirs(customerId)))) === 0)
    throw refuse.not_found();
  return getOrder(scope, orderId);
}

/** Only what they placed themselves, and only until the seller has planned its delivery, billed it or been paid for it. */
export function customerMayCancel({ source, status, invoiceId, deliveries, paid }: Order): boolean {
  const isWaiting = status === 'draft' || status === 'confirmed';
  return source === 'link' && isWaiting && !invoiceId && deliveries.length === 0 && paid === 0;
}

/** What was asked for and charged, without what came free. */
export function paidLines<Line extends { unitPrice: number }>(lines: readonly Line[]): Line[] {
  return lines.filter(({ unitPrice }) => unitPrice > 0);
}

export type OrderWithGoods = ListedOrder & { lines: OrderLineRow[] };

async function latest(scope: Scope, which: SQL | undefined, most: number): Promise<OrderWithGoods[]> {
  const rows = await scope.db.select(columns).from(orders).where(which).orderBy(desc(orders.seq)).limit(most);
  return rows.length > 0 ? withLines(scope, rows) : [];
}

/** The order to repeat. A standing order's repeat by themselves. */
export async function lastOrderOf(scope: Scope, customerId: string): Promise<OrderWithGoods | undefined> {
  const repeatable = and(
    ne(orders.status, 'cancelled'),
    isNull(orders.replacesOrderId),
    isNull(orders.standingDay),
  );
  return (await latest(scope, and(theirs(customerId), repeatable), 1))[0];
}

/** An order of the past day, not yet delivered, that has just these goods. */
export async function twinOf(
  scope: Scope,
  customerId: string,
  goods: readonly Wanted[],
): Promise<ListedOrder | undefined> {
  const recent = and(isOpenOrder, gt(orders.createdAt, addMinutes(scope.now, -MINUTES_IN_A_DAY)));
  const open = await latest(scope, and(theirs(customerId), recent), ORDERS_ON_A_PAGE);
  return open.find(({ lines }) => sameGoods(paidLines(lines), goods));
}
