// The schedule, and what is to be loaded for a day of it.
import type { deliveryApi } from '@pedhi/core/api/field/deliveries';
import type { Delivery } from '@pedhi/core/api/field/delivery-records';
import type { CheckedInputOf, OutputOf } from '@pedhi/core/api/endpoint';
import type { Page } from '@pedhi/core/api/paging';
import { type Day, type Moment, startOfDay } from '@pedhi/core/rules/calendar';
import type { DeliveryStatus } from '@pedhi/core/rules/delivery-states';
import type { Owed } from '@pedhi/core/rules/owed';
import { and, eq, getTableColumns, or, sql, type SQL } from 'drizzle-orm';
import { pagedList } from '../../../db/paging.ts';
import { found, type Slots } from '../../../db/prepared.ts';
import { isAmong } from '../../../db/rows.ts';
import { customers } from '../../../db/schema/customers.ts';
import { deliveries, isOpenDelivery, lateReports } from '../../../db/schema/deliveries.ts';
import { orderLines, orders } from '../../../db/schema/orders.ts';
import { payments } from '../../../db/schema/payments.ts';
import { products } from '../../../db/schema/products.ts';
import { pickList } from '../../catalogue/stock/pick-list.ts';
import type { MemberScope } from '../../../db/scope.ts';
import { memberName } from '../../team/members/members.ts';
import { owedOnOrderOf, withOwed } from '../../selling/orders/owed.ts';
import { searchByOrder } from '../../selling/orders/search.ts';
import { driverIdOf } from './stops.ts';
import { byCustomer, byDate } from '../../../db/table-list.ts';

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

const undone = (takenAt: SQL): SQL => sql`from ${payments} where payments.order_id = deliveries.order_id
  and payments.at = ${takenAt} and (payments.failure = 'reversed' or (payments.cheque and payments.status = 'failed'))`;

/** Whether any money taken at this moment for a delivery's order has since been reversed, or has bounced. */
export const isReversed = (takenAt: SQL): SQL =>
  // With EXISTS here, PostgreSQL would read every payment.
  sql`(select count(*) > 0 ${undone(takenAt)})`;

export const summary = {
  ...getTableColumns(deliveries),
  orderNumber: ofOrder<string>(sql`number`),
  assigneeName: memberName(deliveries.assignedTo),
  place: ofOrder<Delivery['place']>(sql`coalesce(ship_to, (select to_jsonb(own) from (
    select name, address, phone, lat, lng from ${customers} where customers.id = orders.customer_id) own))`),
  owed: owedOnOrderOf(sql`deliveries.order_id`),
  reversed: sql<number>`case when deliveries.method = 'split'
    then (select least(coalesce(sum(amount), 0), deliveries.collected)::bigint ${undone(sql`deliveries.finished_at`)})
    when deliveries.collected > 0 and ${isReversed(sql`deliveries.finished_at`)}
    then deliveries.collected else 0 end`,
  reportedLate: sql<boolean>`deliveries.id = any(${reportedLate})`,
};

type MoneyRow = Pick<Delivery, 'collected' | 'reversed' | 'method'> & { owed: Owed };

/** Turns a row of `summary` into a delivery. Money that was reversed does not count as collected. */
export function asDelivery<Row extends MoneyRow>(row: Row): Omit<Row, 'owed'> & Owed {
  const collected = row.collected - row.reversed;
  return withOwed({ ...row, collected, method: collected > 0 ? row.method : null });
}

/** Today also holds what is overdue, and what was overdue until it was finished today. */
function onDay(date: Day | SQL, dayStart: Moment | SQL | undefined, whose: SQL | undefined): SQL {
  const planned = eq(deliveries.scheduledFor, date);
  if (!dayStart) return planned;
  const today = or(
    planned,
    sql`${isOpenDelivery} and scheduled_for < ${date}`,
    sql`finished_at >= ${dayStart}`,
  );
  // Gathered first. Otherwise PostgreSQL looks for them in order of day, starting from the oldest delivery of all.
  return sql`deliveries.id = any(array(select id from ${deliveries} where ${and(today, whose)}))`;
}

function matching(filter: Filters | Slots<Filters>): SQL | undefined {
  const whose = and(
    filter.driverId ? eq(deliveries.assignedTo, filter.driverId) : undefined,
    filter.assignedTo ? eq(deliveries.assignedTo, filter.assignedTo) : undefined,
  );
  return and(
    whose,
    filter.status && eq(deliveries.status, filter.status),
    filter.open && isOpenDelivery,
    filter.late && sql`${deliveries.id} = any(${reportedLate})`,
    filter.date ? onDay(filter.date, filter.dayStart, whose) : undefined,
  );
}

const byDay = byDate(deliveries.scheduledFor, deliveries.seq);

/** As `asDelivery` gives it. Few orders have a failed payment, so only theirs are looked up. */
const stillCollected = sql`deliveries.collected - case
  when deliveries.order_id in (select order_id from ${payments} where payments.status = 'failed')
  then ${summary.reversed} else 0 end`;

const schedule = {
  select: (db: MemberScope['db'], sortColumns: { sort0: SQL; sort1: SQL }) =>
    db
      .select({ ...summary, ...sortColumns })
      .from(deliveries)
      .$dynamic(),
  where: matching,
  search: searchByOrder(deliveries),
  table: {
    id: deliveries.id,
    dated: deliveries.scheduledFor,
    sorts: { date: byDay, customer: byCustomer(deliveries.customerId, deliveries.seq) },
    sums: { collected: stillCollected },
  },
};
const earliestFirst = pagedList<Filters>()({ ...schedule, sort: { ...byDay, direction: 'asc' } });
const latestFirst = pagedList<Filters>()({ ...schedule, sort: { ...byDay, direction: 'desc' } });

function viewOf(scope: MemberScope, date: Day | undefined): Filters {
  return { date, dayStart: date === scope.today ? startOfDay(date) : undefined, driverId: driverIdOf(scope) };
}

/** Work to be done reads in the order it was planned, and history from the latest back. */
export async function listDeliveries(
  scope: MemberScope,
  { status, date, ...query }: CheckedInputOf<typeof deliveryApi.listDeliveries>,
): Promise<Page<Delivery>> {
  const page = await (date || status === 'scheduled' ? earliestFirst : latestFirst)(scope.db, {
    ...query,
    ...(status === 'late' ? { late: true } : status === 'scheduled' ? { open: true } : { status }),
    ...viewOf(scope, date),
  });
  return { ...page, items: page.items.map(asDelivery) };
}

type LoadQuery = CheckedInputOf<typeof deliveryApi.getLoadSheet>;

/** An array of the orders that a load sheet adds up. With `driverId`, only that person's own. */
export function loadedOrderIds(scope: MemberScope, { date, assignedTo }: LoadQuery, driverId?: string): SQL {
  const filter = { assignedTo, ...viewOf(scope, date), driverId };
  return sql`array(select order_id from ${deliveries} where ${and(isOpenDelivery, matching(filter))})`;
}

export async function getLoadSheet(
  scope: MemberScope,
  query: LoadQuery,
): Promise<OutputOf<typeof deliveryApi.getLoadSheet>> {
  const { rows } = await scope.db.execute<{ orderIds: string[] }>(
    sql`select ${loadedOrderIds(scope, query, driverIdOf(scope))} as "orderIds"`,
  );
  const { orderIds } = found(rows);
  const { id: productId, name, unit, packSize } = products;
  const lines = await scope.db
    .select({ productId, name, unit, packSize, qty: sql<number>`sum(${orderLines.qty})` })
    .from(orderLines)
    .innerJoin(products, eq(productId, orderLines.productId))
    .where(isAmong(orderLines.orderId, orderIds))
    .groupBy(products.businessId, productId)
    .orderBy(products.searchText);
  const hasLots = scope.business.tradeFeatures.some(
    (feature) => feature === 'godowns' || feature === 'batches',
  );
  return { stops: orderIds.length, lines, lots: hasLots ? await pickList(scope, orderIds) : undefined };
}
