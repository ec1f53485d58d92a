// Records a return from an outlet, and locks one for its decision.
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import { type outletReturnApi, refuseOutletReturn } from '@pedhi/core/api/field/outlet-returns';
import { refuse } from '@pedhi/core/api/refusals';
import { addDays } from '@pedhi/core/rules/calendar';
import { fitsUnit } from '@pedhi/core/rules/quantity';
import { and, eq, gte, or, type SQL } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { deliveries, isOpenDelivery } from '../../../db/schema/deliveries.ts';
import { orders } from '../../../db/schema/orders.ts';
import { outletReturnLines, outletReturns } from '../../../db/schema/outlet-returns.ts';
import { type MemberScope, noLaterThanNow, type Scope } from '../../../db/scope.ts';
import { lockCustomer } from '../../catalogue/balances/balances.ts';
import { requireCustomer } from '../../catalogue/customers/customers.ts';
import { productIn, readProducts } from '../../catalogue/stock/stock.ts';
import { nextNumber } from '../../team/businesses/counters.ts';
import { holdTripOf } from '../van-sales/trips.ts';

export type ReturnRow = typeof outletReturns.$inferSelect;

// A return may wait on a phone with no signal for some days after the stop was made.
const DAYS_TO_ARRIVE = 7;

export function isOwnStop({ actor, today }: MemberScope): SQL | undefined {
  return and(
    eq(deliveries.assignedTo, actor.userId),
    or(isOpenDelivery, gte(deliveries.scheduledFor, addDays(today, -DAYS_TO_ARRIVE))),
  );
}

async function requireOwnOutlet(scope: MemberScope, customerId: string): Promise<unknown> {
  if (scope.actor.role !== 'delivery') return requireCustomer(scope, customerId);
  return found(
    await scope.db
      .select({ id: deliveries.id })
      .from(deliveries)
      .innerJoin(orders, eq(orders.id, deliveries.orderId))
      .where(and(isOwnStop(scope), eq(orders.customerId, customerId)))
      .limit(1),
  );
}

/** Gives the return's id. */
export async function recordReturn(
  scope: MemberScope,
  { lines, at, ...given }: CheckedInputOf<typeof outletReturnApi.recordOutletReturn>,
): Promise<string> {
  const { db, actor } = scope;
  await requireOwnOutlet(scope, given.customerId);
  const products = await readProducts(
    scope,
    lines.map(({ productId }) => productId),
  );
  for (const { productId, qty } of lines) {
    const { name, unit } = productIn(products, productId);
    if (!fitsUnit(qty, unit)) throw refuse.whole_quantity_needed({ name });
  }
  const trip = await holdTripOf(scope, actor.userId);
  const takenAt = noLaterThanNow(scope, at);
  const tripId = trip && trip.startedAt <= takenAt ? trip.id : null;
  const number = `RET-${String(await nextNumber(scope, 'outlet_return')).padStart(4, '0')}`;
  const { id } = found(
    await db
      .insert(outletReturns)
      .values({ ...given, number, status: 'waiting', tripId, createdBy: actor.userId, at: takenAt })
      .returning(),
  );
  await db.insert(outletReturnLines).values(
    lines.map((line, position) => ({
      ...line,
      returnId: id,
      position,
      reportedQty: line.qty,
      reportedCondition: line.condition,
    })),
  );
  return id;
}

/** A return changes only under its customer's lock, so this takes that and then reads it. */
export async function lockWaitingReturn(scope: Scope, id: string): Promise<ReturnRow> {
  const read = async (): Promise<ReturnRow> =>
    found(await scope.db.select().from(outletReturns).where(eq(outletReturns.id, id)));
  await lockCustomer(scope, (await read()).customerId);
  const request = await read();
  if (request.status !== 'waiting')
    throw refuseOutletReturn.outlet_return_decided({ number: request.number });
  return request;
}

export async function markDecided(
  { db, actor, now }: MemberScope,
  id: string,
  outcome: Pick<ReturnRow, 'status'> & Partial<Pick<ReturnRow, 'rejectReason' | 'placeId' | 'credits'>>,
): Promise<void> {
  await db
    .update(outletReturns)
    .set({ ...outcome, decidedBy: actor.userId, decidedAt: now })
    .where(eq(outletReturns.id, id));
}
