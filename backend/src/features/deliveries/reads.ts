// The schedule, one delivery, and all that a driver's phone keeps.
import type { deliveryApi } from '@pedhi/core/api/deliveries';
import type { Delivery, DeliveryDetail } from '@pedhi/core/api/delivery-records';
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import type { Page } from '@pedhi/core/api/paging';
import { day } from '@pedhi/core/api/fields';
import { type Day, type Moment, startOfDay } from '@pedhi/core/rules/calendar';
import type { DeliveryStatus } from '@pedhi/core/rules/delivery-states';
import { and, eq, getTableColumns, isNull, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { customerMatches } from '../../db/customer-search.ts';
import { pagedList, type Sort } from '../../db/paging.ts';
import { found, prepared, type Slots } from '../../db/prepared.ts';
import { customers } from '../../db/schema/customers.ts';
import { deliveries, isOpenDelivery } from '../../db/schema/deliveries.ts';
import { invoices } from '../../db/schema/invoices.ts';
import { orders } from '../../db/schema/orders.ts';
import { payments } from '../../db/schema/payments.ts';
import type { MemberScope } from '../../db/scope.ts';
import { memberName } from '../members/members.ts';
import { linesOfOrders } from '../orders/orders.ts';
import { narrowSearch, type OrderSearch } from '../orders/search.ts';
import { driverIdOf } from './stops.ts';

interface Filters extends OrderSearch {
  driverId?: string;
  assignedTo?: string;
  status?: DeliveryStatus;
  date?: Day;
  /** Given when `date` is today. */
  dayStart?: Moment;
}

/** Subqueries rather than joins, so that only the rows of a page are looked up. */
const ofOrder = <Value>(value: SQL): SQL<Value> =>
  sql`(select ${value} from ${orders} where orders.id = deliveries.order_id)`;

const summary = {
  ...getTableColumns(deliveries),
  orderNumber: ofOrder<string>(sql`number`),
  assigneeName: memberName(deliveries.assignedTo),
  place: ofOrder<Delivery['place']>(sql`coalesce(ship_to, (select to_jsonb(own) from (
    select name, address, phone, lat, lng from ${customers} where customers.id = orders.customer_id) own))`),
  // One invoice may bill many orders, so what is due on it can be more than this order.
  amountDue: ofOrder<number>(sql`greatest(0, coalesce(
    (select least(orders.total, invoices.total - paid - credited) from ${invoices} where invoices.id = orders.invoice_id),
    orders.total - (select coalesce(sum(unallocated), 0) from ${payments} where payments.order_id = orders.id)))`),
};

/** Each condition is a look-up of its own, by its own index, which one condition joined by OR would not be. */
const anyOf = (...conditions: SQL[]): SQL =>
  sql`${deliveries.id} = any(array(${sql.join(
    conditions.map((condition) => sql`select id from ${deliveries} where ${condition}`),
    sql` union all `,
  )}))`;

/** Today also holds what is overdue, and what was overdue until it was finished today. */
function onDay(date: SQL, dayStart: SQL | undefined): SQL {
  const planned = eq(deliveries.scheduledFor, date);
  if (!dayStart) return planned;
  return anyOf(planned, sql`${isOpenDelivery} and scheduled_for < ${date}`, sql`finished_at >= ${dayStart}`);
}

function matching(filter: Slots<Filters>): SQL | undefined {
  return and(
    filter.driverId && eq(deliveries.assignedTo, filter.driverId),
    filter.assignedTo && eq(deliveries.assignedTo, filter.assignedTo),
    filter.status && and(eq(deliveries.status, filter.status), isNull(deliveries.withdrawnAt)),
    filter.date && onDay(filter.date, filter.dayStart),
    filter.namedCustomers &&
      anyOf(
        sql`customer_id = any(${filter.namedCustomers})`,
        sql`order_id = (select id from ${orders} where number = ${filter.number})`,
      ),
  );
}

const schedule = {
  select: (db: MemberScope['db'], sortColumns: { sort0: SQL; sort1: SQL }) =>
    db
      .select({ ...summary, ...sortColumns })
      .from(deliveries)
      .$dynamic(),
  where: matching,
  search: (pattern: SQL) => customerMatches(deliveries.customerId, pattern),
};
const byDay: Omit<Sort, 'direction'> = {
  keys: [deliveries.scheduledFor, deliveries.seq],
  cursor: z.tuple([day, z.int()]),
};
const earliestFirst = pagedList<Filters>()({ ...schedule, sort: { ...byDay, direction: 'asc' } });
const latestFirst = pagedList<Filters>()({ ...schedule, sort: { ...byDay, direction: 'desc' } });

/** Work to be done reads in the order it was planned, and history from the latest back. */
export async function listDeliveries(
  scope: MemberScope,
  { q, ...query }: CheckedInputOf<typeof deliveryApi.listDeliveries>,
): Promise<Page<Delivery>> {
  const { db, today } = scope;
  return (query.date || query.status === 'scheduled' ? earliestFirst : latestFirst)(db, {
    ...(q ? await narrowSearch(db, q) : {}),
    ...query,
    status: query.status,
    dayStart: query.date === today ? startOfDay(today) : undefined,
    driverId: driverIdOf(scope),
  });
}

const selectDetails = prepared<{ id?: string; driverId?: string; dayStart?: Moment }>()(
  (db, { id, driverId, dayStart }) =>
    db
      .select({ ...summary, orderStatus: orders.status, orderTotal: orders.total, orderNote: orders.note })
      .from(deliveries)
      .innerJoin(orders, eq(orders.id, deliveries.orderId))
      .where(
        and(
          id && eq(deliveries.id, id),
          driverId && eq(deliveries.assignedTo, driverId),
          dayStart && anyOf(isOpenDelivery, sql`finished_at >= ${dayStart}`),
        ),
      )
      .orderBy(deliveries.scheduledFor, deliveries.seq),
);

async function withGoods(
  scope: MemberScope,
  rows: Awaited<ReturnType<typeof selectDetails>>,
): Promise<DeliveryDetail[]> {
  const linesOf = new Map(rows.map(({ orderId }) => [orderId, [] as DeliveryDetail['lines']]));
  for (const line of await linesOfOrders(scope, [...linesOf.keys()])) linesOf.get(line.orderId)?.push(line);
  return rows.map((row) => ({ ...row, lines: linesOf.get(row.orderId) ?? [] }));
}

export async function getDelivery(scope: MemberScope, id: string): Promise<DeliveryDetail> {
  return found(await withGoods(scope, await selectDetails(scope.db, { id, driverId: driverIdOf(scope) })));
}

/** The member's deliveries that are still to be made, and those finished today. */
export async function ownDeliveries(scope: MemberScope): Promise<DeliveryDetail[]> {
  const own = { driverId: scope.actor.userId, dayStart: startOfDay(scope.today) };
  return withGoods(scope, await selectDetails(scope.db, own));
}
