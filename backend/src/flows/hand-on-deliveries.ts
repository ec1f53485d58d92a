// Gives one driver's standing orders and open deliveries to another, those on the way included.
import { and, eq, sql } from 'drizzle-orm';
import { deliveries, isOpenDelivery } from '../db/schema/deliveries.ts';
import { standingOrders } from '../db/schema/standing-orders.ts';
import type { Scope } from '../db/scope.ts';
import { lockOrdersOf } from '../features/field/deliveries/stops.ts';
import { requireAssignee } from '../features/team/members/members.ts';
import { takeTurn } from '../features/field/standing-orders/plans.ts';

export async function handOnDeliveries(scope: Scope, from: string, to: string): Promise<void> {
  const { db } = scope;
  await requireAssignee(scope, to, 'deliveries.work');
  await takeTurn(scope);
  await db.update(standingOrders).set({ assignedTo: to }).where(eq(standingOrders.assignedTo, from));

  const theirs = and(isOpenDelivery, eq(deliveries.assignedTo, from));
  await lockOrdersOf(scope, await db.select({ orderId: deliveries.orderId }).from(deliveries).where(theirs));
  await db
    .update(deliveries)
    .set({ assignedTo: to, formerAssignees: sql`array_remove(former_assignees || assigned_to, ${to}::uuid)` })
    .where(theirs);
}
