// What every write to deliveries begins with: take their orders' locks, then see which of them may be acted on.
import type { BulkResult } from '@pedhi/core/api/bulk';
import { refuseDelivery } from '@pedhi/core/api/field/deliveries';
import { type Refusal, refuse } from '@pedhi/core/api/refusals';
import { allows, type DeliveryAction, stageOf } from '@pedhi/core/rules/delivery-states';
import { may } from '@pedhi/core/rules/roles';
import { and, inArray, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { customers } from '../../../db/schema/customers.ts';
import { deliveries } from '../../../db/schema/deliveries.ts';
import type { MemberScope, Scope } from '../../../db/scope.ts';
import { lockOrders, type OrderRow } from '../../selling/orders/orders.ts';

type DeliveryRow = typeof deliveries.$inferSelect;

/** A delivery whose order is locked. */
export interface Stop extends DeliveryRow {
  order: OrderRow;
}

/** Delivery staff reach only their own deliveries. Undefined for a manager. */
export function driverIdOf({ actor }: MemberScope): string | undefined {
  return may(actor.role, 'deliveries.manage') ? undefined : actor.userId;
}

async function requireRows(scope: MemberScope, ids: string[]): Promise<DeliveryRow[]> {
  const driverId = driverIdOf(scope);
  const rows = await scope.db
    .select()
    .from(deliveries)
    .where(
      and(
        inArray(deliveries.id, ids),
        driverId ? sql`${driverId} = any(former_assignees || assigned_to)` : undefined,
      ),
    )
    .orderBy(deliveries.seq);
  if (rows.length < ids.length) throw refuse.not_found();
  return rows;
}

export async function lockOrdersOf(
  scope: Scope,
  rows: { orderId: string }[],
): Promise<(orderId: string) => OrderRow> {
  const locked = await lockOrders(
    scope,
    rows.map(({ orderId }) => orderId),
  );
  const byId = new Map(locked.map((order) => [order.id, order]));
  return (orderId) => found([byId.get(orderId)]);
}

/** A driver also reaches those that were once theirs, which `objectionTo` then tells apart. */
export async function lockStops(scope: MemberScope, ids: string[]): Promise<Stop[]> {
  const orderOf = await lockOrdersOf(scope, await requireRows(scope, ids));
  // Read again, because whoever held the locks before may have changed them.
  return (await requireRows(scope, ids)).map((row) => ({ ...row, order: orderOf(row.orderId) }));
}

export async function lockStop(scope: MemberScope, id: string): Promise<Stop> {
  return found(await lockStops(scope, [id]));
}

export function objectionTo(scope: MemberScope, stop: Stop, action: DeliveryAction): Refusal | undefined {
  const { number } = stop.order;
  const driverId = driverIdOf(scope);
  if (driverId && driverId !== stop.assignedTo) return refuseDelivery.delivery_reassigned({ number });
  return allows(stop, action)
    ? undefined
    : refuseDelivery.wrong_delivery_state({ number, stage: stageOf(stop) });
}

/** Splits items into those that may go ahead and those that are refused. A refused one is named by its customer. */
export async function sortOut<Item extends { id: string; order: OrderRow }>(
  { db, language }: Scope,
  items: Item[],
  objection: (item: Item) => Refusal | undefined,
): Promise<{ fit: Item[]; refused: BulkResult['refused'] }> {
  const fit: Item[] = [];
  const unfit: (Item & { message: string })[] = [];
  for (const item of items) {
    const refusal = objection(item);
    if (refusal) unfit.push({ ...item, message: refusal.toBody(language).message });
    else fit.push(item);
  }
  if (unfit.length === 0) return { fit, refused: [] };
  const named = await db
    .select({ id: customers.id, name: customers.name })
    .from(customers)
    .where(
      inArray(
        customers.id,
        unfit.map(({ order }) => order.customerId),
      ),
    );
  const names = new Map(named.map(({ id, name }) => [id, name]));
  const refused = unfit.map(({ id, order, message }) => ({
    id,
    name: found([names.get(order.customerId)]),
    message,
  }));
  return { fit, refused };
}

type Changes = Partial<Omit<DeliveryRow, 'seq' | 'swaps'>>;

/** Updates the rows and the `stops` objects too, so that the caller's next step sees the change. */
export async function changeStops({ db }: Scope, stops: Stop[], changes: Changes): Promise<void> {
  if (stops.length > 0)
    await db
      .update(deliveries)
      .set(changes)
      .where(
        inArray(
          deliveries.id,
          stops.map(({ id }) => id),
        ),
      );
  for (const stop of stops) Object.assign(stop, changes);
}
