// Takes a cancelled order off the schedule, and keeps the record.
import { and, eq } from 'drizzle-orm';
import { deliveries, isOpenDelivery } from '../../../db/schema/deliveries.ts';
import type { Scope } from '../../../db/scope.ts';

/** The caller holds the order's lock, which also guards the order's deliveries. */
export async function withdrawDeliveries({ db, now }: Scope, orderId: string): Promise<void> {
  await db
    .update(deliveries)
    .set({ withdrawnAt: now })
    .where(and(eq(deliveries.orderId, orderId), isOpenDelivery));
}
