// Confirms and schedules a day's standing orders. When goods run out, the oldest standing orders are served first.
import type { BulkResult } from '@pedhi/core/api/bulk';
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import type { Refusal } from '@pedhi/core/api/refusals';
import { refuseStanding, type standingOrderApi, versionedRound } from '@pedhi/core/api/field/standing-orders';
import { refuseStock } from '@pedhi/core/api/catalogue/stock';
import { requireVersion } from '@pedhi/core/api/versions';
import { may } from '@pedhi/core/rules/roles';
import { eq, sql } from 'drizzle-orm';
import { inBatches } from '../../../batches.ts';
import { memberships } from '../../../db/schema/members.ts';
import { orderLines } from '../../../db/schema/orders.ts';
import type { Scope } from '../../../db/scope.ts';
import { scheduleDeliveries } from '../deliveries/schedule.ts';
import { lockOrdersOf, sortOut } from '../deliveries/stops.ts';
import { requireAssignee } from '../../team/members/members.ts';
import { confirmMany } from '../../selling/orders/confirm-many.ts';
import { repriceDrafts, reviewOrders } from '../../selling/orders/review-orders.ts';
import { lockStock, type StockBook } from '../../catalogue/stock/book.ts';
import { ORDERS_PER_BATCH, takeTurn } from './plans.ts';
import { getRound, ordersOfRound } from './round.ts';

/** A standing order may name someone who has since left, or been given other work. */
async function presentDrivers({ db }: Scope): Promise<Set<string | null>> {
  const members = await db.select().from(memberships).where(eq(memberships.status, 'active'));
  return new Set(members.filter(({ role }) => may(role, 'deliveries.work')).map(({ userId }) => userId));
}

async function lockGoodsOf(scope: Scope, orderIds: string[]): Promise<StockBook> {
  const goods = await scope.db
    .selectDistinct({ id: orderLines.productId })
    .from(orderLines)
    .where(sql`${orderLines.orderId} = any(${sql.param(orderIds)})`);
  return lockStock(
    scope,
    goods.map(({ id }) => id),
  );
}

/**
 * `done` holds the ids of the orders that were scheduled. One that is short, or whose customer or product is
 * archived, stays a draft.
 */
export async function confirmRound(
  scope: Scope,
  { day, assignedTo: standIn, keepPrices, version }: CheckedInputOf<typeof standingOrderApi.confirmRound>,
): Promise<BulkResult> {
  if (standIn) await requireAssignee(scope, standIn, 'deliveries.work');
  await takeTurn(scope);
  const drivers = await presentDrivers(scope);
  const waiting = (await ordersOfRound(scope, day)).filter(
    ({ stage }) => stage === 'draft' || stage === 'unscheduled',
  );
  const orderOf = await lockOrdersOf(
    scope,
    waiting.map(({ id }) => ({ orderId: id })),
  );
  if (version !== undefined) requireVersion(versionedRound, await getRound(scope, day), version);
  const goods = await lockGoodsOf(
    scope,
    waiting.map(({ id }) => id),
  );
  const scheduledFor = day < scope.today ? scope.today : day;

  const result: BulkResult = { done: [], refused: [] };
  for await (const batch of inBatches(waiting, ORDERS_PER_BATCH)) {
    const stops = batch.map(({ id, assignedTo }) => ({
      id,
      order: orderOf(id),
      driver: assignedTo && drivers.has(assignedTo) ? assignedTo : standIn,
    }));
    const drafts = await reviewOrders(
      scope,
      stops.map(({ order }) => order).filter(({ status }) => status === 'draft'),
    );
    if (!keepPrices) await repriceDrafts(scope, drafts);
    const objections = new Map(drafts.map(({ id, objection }) => [id, objection]));
    const short = await confirmMany(
      scope,
      drafts.filter(({ objection }) => !objection),
      goods,
    );
    const { fit, refused } = await sortOut(scope, stops, ({ id, driver }): Refusal | undefined => {
      if (objections.get(id)) return objections.get(id);
      const lines = short.get(id);
      if (lines) return refuseStock.short_stock({ lines });
      return driver ? undefined : refuseStanding.no_driver();
    });
    const bookings = fit.flatMap(({ id, driver }) =>
      driver ? [{ orderId: id, assignedTo: driver, scheduledFor }] : [],
    );
    const late = (await scheduleDeliveries(scope, bookings)).refused;
    result.done.push(...fit.map(({ id }) => id).filter((id) => !late.some((order) => order.id === id)));
    result.refused.push(...refused, ...late);
  }
  return result;
}
