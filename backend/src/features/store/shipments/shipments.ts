// An order's live shipment, and ending it.
import { and, eq, isNull, type SQL, type SQLWrapper } from 'drizzle-orm';
import { shipments } from '../../../db/schema/shipments.ts';
import type { Scope } from '../../../db/scope.ts';

export type ShipmentRow = typeof shipments.$inferSelect;

export function liveShipmentOf(orderId: string | SQLWrapper): SQL | undefined {
  return and(eq(shipments.orderId, orderId), isNull(shipments.withdrawnAt));
}

/** Keeps the record. The caller holds the order's lock, and moves the order. */
export async function withdrawShipment(
  { db, now }: Scope,
  orderId: string,
  cameBackReason?: string,
): Promise<void> {
  await db.update(shipments).set({ withdrawnAt: now, cameBackReason }).where(liveShipmentOf(orderId));
}
