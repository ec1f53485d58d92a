// Puts confirmed orders on the schedule. Thousands take the same few statements as one.
import { randomUUID } from 'node:crypto';
import type { BulkResult } from '@pedhi/core/api/bulk';
import type { Assignment } from '@pedhi/core/api/field/deliveries';
import { refuseOrder } from '@pedhi/core/api/selling/order-refusals';
import { canMoveOrder } from '@pedhi/core/rules/order-states';
import { found } from '../../../db/prepared.ts';
import { insertRows } from '../../../db/rows.ts';
import { deliveries } from '../../../db/schema/deliveries.ts';
import type { Scope } from '../../../db/scope.ts';
import { requireAssignee } from '../../team/members/members.ts';
import { lockOrder, moveOrders, type OrderRow } from '../../selling/orders/orders.ts';
import { changeStops, lockOrdersOf, sortOut, type Stop } from './stops.ts';

export interface Booking extends Assignment {
  orderId: string;
}

const insertDeliveries = insertRows(deliveries);

async function book(scope: Scope, bookings: (Assignment & { order: OrderRow })[]): Promise<string[]> {
  for (const userId of new Set(bookings.map(({ assignedTo }) => assignedTo)))
    await requireAssignee(scope, userId, 'deliveries.work');
  await moveOrders(
    scope,
    bookings.map(({ order }) => order),
    'scheduled',
  );
  const rows = bookings.map(({ order, assignedTo, scheduledFor }) => ({
    id: randomUUID(),
    orderId: order.id,
    customerId: order.customerId,
    assignedTo,
    scheduledFor,
    status: 'scheduled' as const,
  }));
  await insertDeliveries(scope.db, rows);
  return rows.map(({ id }) => id);
}

/** Gives the new delivery's id. */
export async function scheduleDelivery(scope: Scope, booking: Booking): Promise<string> {
  return found(await book(scope, [{ ...booking, order: await lockOrder(scope, booking.orderId) }]));
}

/** Takes each order once, in the order that its driver is to see. `done` holds the new deliveries' ids. */
export async function scheduleDeliveries(scope: Scope, bookings: Booking[]): Promise<BulkResult> {
  const orderOf = await lockOrdersOf(scope, bookings);
  const { fit, refused } = await sortOut(
    scope,
    bookings.map((booking) => ({ ...booking, id: booking.orderId, order: orderOf(booking.orderId) })),
    ({ order }) =>
      canMoveOrder(order.status, 'scheduled') ? undefined : refuseOrder.wrong_order_state(order),
  );
  return { done: await book(scope, fit), refused };
}

export async function reassign(scope: Scope, stop: Stop, assignment: Assignment): Promise<void> {
  const everAssigned = new Set([...stop.formerAssignees, stop.assignedTo]);
  const formerAssignees = [...everAssigned].filter((userId) => userId !== assignment.assignedTo);
  await changeStops(scope, [stop], { ...assignment, formerAssignees });
}

export async function moveStop(scope: Scope, stop: Stop, wanted: Partial<Assignment>): Promise<void> {
  const { assignedTo = stop.assignedTo, scheduledFor = stop.scheduledFor } = wanted;
  await requireAssignee(scope, assignedTo, 'deliveries.work');
  await reassign(scope, stop, { assignedTo, scheduledFor });
}
