// The schedule, and what is to be loaded for a day of it.
import type { deliveryApi } from '@pedhi/core/api/deliveries';
import type { Delivery } from '@pedhi/core/api/delivery-records';
import type { CheckedInputOf, OutputOf } from '@pedhi/core/api/endpoint';
import type { Page } from '@pedhi/core/api/paging';
import { day } from '@pedhi/core/api/fields';
import { type Day, type Moment, startOfDay } from '@pedhi/core/rules/calendar';
import type { DeliveryStatus } from '@pedhi/core/rules/delivery-states';
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { pagedList, type Sort } from '../../db/paging.ts';
import { prepared, type Slots } from '../../db/prepared.ts';
import { customers } from '../../db/schema/customers.ts';
import { deliveries, isOpenDelivery, lateReports } from '../../db/schema/deliveries.ts';
import { invoices } from '../../db/schema/invoices.ts';
import { awaitsInvoice, orderLines, orders } from '../../db/schema/orders.ts';
import { payments } from '../../db/schema/payments.ts';
import { products } from '../../db/schema/products.ts';
import type { MemberScope } from '../../db/scope.ts';
import { memberName } from '../members/members.ts';
import { searchByOrder } from '../orders/search.ts';
import { driverIdOf } from './stops.ts';

interface Filters {
  driverId?: string;
  assignedTo?: string;
  status?: DeliveryStatus;
  open?: true;
  late?: true;
  date?: Day;
  /** Given when `date` is today. */
  dayStart?: Moment;
}

/** Subqueries rather than joins, so that only the rows of a page are looked up. */
const ofOrder = <Value>(value: SQL): SQL<Value> =>
  sql`(select ${value} from ${orders} where orders.id = deliveries.order_id)`;

const reportedLate = sql`array(select delivery_id from ${lateReports} where decision is null)`;

const heldFor = (orderId: SQL): SQL =>
  sql`(select coalesce(sum(unallocated), 0) from ${payments} where payments.order_id = ${orderId})`;

/** The customer's balance, leaving out money that waits for an order's invoice. */
const billedBalance = sql`(select balance + (select coalesce(sum(unallocated), 0) from ${payments}
    where payments.customer_id = customers.id and unallocated > 0 and held)
  from ${customers} where customers.id = deliveries.customer_id)`;

const turnOf = (stop: SQL): SQL =>
  sql`(coalesce(${stop}.finished_at, 'infinity'), ${stop}.scheduled_for, ${stop}.seq)`;

const unbilledBefore = sql`(select coalesce(sum(greatest(0, total - other.refused_value - ${heldFor(sql`unbilled.id`)})), 0)
  from (select id, total from ${orders} where customer_id = deliveries.customer_id and ${awaitsInvoice}) unbilled
  join ${deliveries} other on other.order_id = unbilled.id and other.status <> 'failed' and other.withdrawn_at is null
  where ${turnOf(sql`other`)} < ${turnOf(sql`deliveries`)})`;

/** An advance is spent only at invoicing, so the unbilled deliveries before this one have the first claim on it. */
const advanceLeft = sql`case when ${billedBalance} < 0 then greatest(0, -${billedBalance} - ${unbilledBefore}) else 0 end`;

// One invoice may bill many orders, so what is due on it can be more than this order.
const dueIfBilled = sql`(select greatest(0, least(orders.total - refused_value - collected, invoices.total - paid - credited))
  from ${invoices} where invoices.id = orders.invoice_id)`;

export const earlierDues = ofOrder<number>(sql`greatest(0, ${billedBalance} - coalesce(
  (select least(orders.total, invoices.total - paid - credited) from ${invoices} where invoices.id = orders.invoice_id), 0))`);

export const summary = {
  ...getTableColumns(deliveries),
  orderNumber: ofOrder<string>(sql`number`),
  assigneeName: memberName(deliveries.assignedTo),
  place: ofOrder<Delivery['place']>(sql`coalesce(ship_to, (select to_jsonb(own) from (
    select name, address, phone, lat, lng from ${customers} where customers.id = orders.customer_id) own))`),
  amountDue: ofOrder<number>(sql`coalesce(${dueIfBilled},
    greatest(0, orders.total - refused_value - ${heldFor(sql`orders.id`)} - ${advanceLeft}))`),
  reportedLate: sql<boolean>`deliveries.id = any(${reportedLate})`,
};

/**
 * Each condition is a look-up of its own, by its own index, which one condition joined by OR would not be. It gives
 * where its rows lie, so that they need no second look-up.
 */
export const anyOf = (...conditions: SQL[]): SQL =>
  sql`deliveries.ctid = any(array(${sql.join(
    conditions.map((condition) => sql`select ctid from ${deliveries} where ${condition}`),
    sql` union all `,
  )}))`;

/** Today also holds what is overdue, and what was overdue until it was finished today. */
function onDay(date: SQL, dayStart: SQL | undefined, whose: SQL | undefined): SQL {
  const planned = eq(deliveries.scheduledFor, date);
  if (!dayStart) return planned;
  const kinds = [
    planned,
    sql`${isOpenDelivery} and scheduled_for < ${date}`,
    sql`finished_at >= ${dayStart}`,
  ];
  return anyOf(...kinds.map((kind) => sql`${and(kind, whose)}`));
}

function matching(filter: Slots<Filters>): SQL | undefined {
  const whose = and(
    filter.driverId && eq(deliveries.assignedTo, filter.driverId),
    filter.assignedTo && eq(deliveries.assignedTo, filter.assignedTo),
  );
  return and(
    whose,
    filter.status && eq(deliveries.status, filter.status),
    filter.open && isOpenDelivery,
    filter.late && sql`${deliveries.id} = any(${reportedLate})`,
    filter.date && onDay(filter.date, filter.dayStart, whose),
  );
}

const schedule = {
  select: (db: MemberScope['db'], sortColumns: { sort0: SQL; sort1: SQL }) =>
    db
      .select({ ...summary, ...sortColumns })
      .from(deliveries)
      .$dynamic(),
  where: matching,
  search: searchByOrder(deliveries),
};
const byDay: Omit<Sort, 'direction'> = {
  keys: [deliveries.scheduledFor, deliveries.seq],
  cursor: z.tuple([day, z.int()]),
};
const earliestFirst = pagedList<Filters>()({ ...schedule, sort: { ...byDay, direction: 'asc' } });
const latestFirst = pagedList<Filters>()({ ...schedule, sort: { ...byDay, direction: 'desc' } });

function viewOf(scope: MemberScope, date: Day | undefined): Filters {
  return { date, dayStart: date === scope.today ? startOfDay(date) : undefined, driverId: driverIdOf(scope) };
}

/** Work to be done reads in the order it was planned, and history from the latest back. */
export function listDeliveries(
  scope: MemberScope,
  { status, date, ...query }: CheckedInputOf<typeof deliveryApi.listDeliveries>,
): Promise<Page<Delivery>> {
  return (date || status === 'scheduled' ? earliestFirst : latestFirst)(scope.db, {
    ...query,
    ...(status === 'late' ? { late: true } : status === 'scheduled' ? { open: true } : { status }),
    ...viewOf(scope, date),
  });
}

const selectLoad = prepared<Filters>()((db, filter) => {
  const loaded = sql`array(select order_id from ${deliveries} where ${and(isOpenDelivery, matching(filter))})`;
  const { id: productId, name, unit, packSize } = products;
  return db
    .select({
      productId,
      name,
      unit,
      packSize,
      qty: sql<number>`sum(${orderLines.qty})`,
      stops: sql<number>`cardinality(${loaded})`,
    })
    .from(orderLines)
    .innerJoin(products, eq(productId, orderLines.productId))
    .where(sql`${orderLines.orderId} = any(${loaded})`)
    .groupBy(products.businessId, productId)
    .orderBy(products.searchText);
});

export async function getLoadSheet(
  scope: MemberScope,
  { date, assignedTo }: CheckedInputOf<typeof deliveryApi.getLoadSheet>,
): Promise<OutputOf<typeof deliveryApi.getLoadSheet>> {
  const lines = await selectLoad(scope.db, { assignedTo, ...viewOf(scope, date) });
  return { stops: lines[0]?.stops ?? 0, lines };
}
