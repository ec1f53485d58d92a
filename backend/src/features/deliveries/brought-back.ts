// The goods and empties that a day's finished deliveries bring back to the depot.
import type { LoadSheet } from '@pedhi/core/api/deliveries';
import { addDays, type Day, type Moment, startOfDay } from '@pedhi/core/rules/calendar';
import { broughtBack } from '@pedhi/core/rules/van-load';
import { and, eq, gte, lt, sql } from 'drizzle-orm';
import { prepared } from '../../db/prepared.ts';
import { containers } from '../../db/schema/containers.ts';
import { deliveries } from '../../db/schema/deliveries.ts';
import { orderLines } from '../../db/schema/orders.ts';
import type { MemberScope } from '../../db/scope.ts';
import { linesOfOrders } from '../orders/orders.ts';
import { driverIdOf } from './stops.ts';

const hasGoodsBack = sql<boolean>`deliveries.status = 'failed' or
  (select bool_or(refused_qty > 0) from ${orderLines} where order_lines.order_id = deliveries.order_id)`;

const selectFinished = prepared<{ from: Moment; until: Moment; driverId?: string; assignedTo?: string }>()(
  (db, { from, until, driverId, assignedTo }) =>
    db
      .select({
        orderId: deliveries.orderId,
        status: deliveries.status,
        swaps: deliveries.swaps,
        hasGoodsBack,
      })
      .from(deliveries)
      .where(
        and(
          gte(deliveries.finishedAt, from),
          lt(deliveries.finishedAt, until),
          driverId && eq(deliveries.assignedTo, driverId),
          assignedTo && eq(deliveries.assignedTo, assignedTo),
        ),
      ),
);

export async function readBroughtBack(
  scope: MemberScope,
  { date, assignedTo }: { date: Day; assignedTo?: string },
): Promise<LoadSheet['back']> {
  const finished = await selectFinished(scope.db, {
    from: startOfDay(date),
    until: startOfDay(addDays(date, 1)),
    driverId: driverIdOf(scope),
    assignedTo,
  });
  const orderIds = finished.filter((stop) => stop.hasGoodsBack).map(({ orderId }) => orderId);
  const [lines, kinds] = await Promise.all([
    linesOfOrders(scope, orderIds),
    scope.db.select({ containerId: containers.id, name: containers.name }).from(containers),
  ]);
  const stops = finished.map((stop) => ({
    ...stop,
    lines: stop.hasGoodsBack ? lines.filter(({ orderId }) => orderId === stop.orderId) : [],
  }));
  return broughtBack(stops, kinds);
}
