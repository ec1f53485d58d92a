// The goods and empties that a day's finished deliveries bring back to the depot.
import type { DoorReport, LoadSheet } from '@pedhi/core/api/field/deliveries';
import { addDays, type Day, dayOf, type Moment, startOfDay } from '@pedhi/core/rules/calendar';
import { asReported, broughtBack } from '@pedhi/core/rules/van-load';
import { and, eq, gte, isNull, lt, type SQL, sql } from 'drizzle-orm';
import { containers } from '../../../db/schema/containers.ts';
import { deliveries, lateReports } from '../../../db/schema/deliveries.ts';
import { orderLines, orders } from '../../../db/schema/orders.ts';
import type { MemberScope } from '../../../db/scope.ts';
import { linesOfOrders } from '../../selling/orders/orders.ts';
import { driverIdOf } from './stops.ts';

const hasGoodsBack = (until: Moment): SQL<boolean> => sql`case when deliveries.status = 'failed'
  then not exists (select from ${orders} where orders.id = deliveries.order_id and delivered_at < ${until})
  else (select bool_or(refused_qty > 0) from ${orderLines} where order_lines.order_id = deliveries.order_id) end`;

/** Late reports that wait for a decision, of orders that nobody has entered as delivered. */
function selectReported(
  { db }: MemberScope,
  people: (string | undefined)[],
): Promise<{ orderId: string; report: DoorReport & { at: Moment } }[]> {
  return db
    .select({ orderId: deliveries.orderId, report: lateReports.report })
    .from(lateReports)
    .innerJoin(deliveries, eq(deliveries.id, lateReports.deliveryId))
    .innerJoin(orders, eq(orders.id, deliveries.orderId))
    .where(
      and(
        isNull(lateReports.decision),
        isNull(orders.deliveredAt),
        ...people.map((userId) => (userId ? eq(lateReports.reportedBy, userId) : undefined)),
      ),
    );
}

export async function readBroughtBack(
  scope: MemberScope,
  { date, assignedTo }: { date: Day; assignedTo?: string },
): Promise<LoadSheet['back']> {
  const driverId = driverIdOf(scope);
  const until = startOfDay(addDays(date, 1));
  const finished = await scope.db
    .select({
      orderId: deliveries.orderId,
      status: deliveries.status,
      swaps: deliveries.swaps,
      hasGoodsBack: hasGoodsBack(until),
    })
    .from(deliveries)
    .where(
      and(
        gte(deliveries.finishedAt, startOfDay(date)),
        lt(deliveries.finishedAt, until),
        driverId ? eq(deliveries.assignedTo, driverId) : undefined,
        assignedTo ? eq(deliveries.assignedTo, assignedTo) : undefined,
      ),
    );
  const late = (await selectReported(scope, [driverId, assignedTo])).filter(
    ({ report }) => dayOf(report.at) === date,
  );
  const orderIds = [...finished.filter((stop) => stop.hasGoodsBack), ...late].map(({ orderId }) => orderId);
  const [lines, kinds] = await Promise.all([
    linesOfOrders(scope, orderIds),
    scope.db.select({ containerId: containers.id, name: containers.name }).from(containers),
  ]);
  const linesOf = (id: string): typeof lines => lines.filter(({ orderId }) => orderId === id);
  const stops = [
    ...finished.map((stop) => ({ ...stop, lines: stop.hasGoodsBack ? linesOf(stop.orderId) : [] })),
    ...late.map(({ orderId, report }) => asReported({ orderId, lines: linesOf(orderId) }, report)),
  ];
  return broughtBack(stops, kinds);
}
