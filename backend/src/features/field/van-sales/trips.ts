// Finds and locks trips. A trip is locked after a customer and their orders, and before any product.
import { refuseVan } from '@pedhi/core/api/field/van-sales';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { places } from '../../../db/schema/stock.ts';
import { vanTrips } from '../../../db/schema/van-sales.ts';
import type { Scope } from '../../../db/scope.ts';
import { mainGodownId } from '../../catalogue/stock/book.ts';

export type TripRow = typeof vanTrips.$inferSelect;

export const isOut = isNull(vanTrips.settledAt);

/** A salesperson reaches only their own trips. */
export function isOwnTrip({ actor }: Scope): SQL | undefined {
  return actor?.role === 'salesperson' ? eq(vanTrips.salespersonId, actor.userId) : undefined;
}

/** Keeps the trip from being settled until this transaction ends. */
export async function holdTrip({ db }: Scope, which: SQL | undefined): Promise<TripRow | undefined> {
  return (await db.select().from(vanTrips).where(which).for('share'))[0];
}

export function holdTripOf(scope: Scope, salespersonId: string): Promise<TripRow | undefined> {
  return holdTrip(scope, and(eq(vanTrips.salespersonId, salespersonId), isOut));
}

/** The main godown, unless another is named. */
export async function requireGodown(scope: Scope, id: string | null | undefined): Promise<string> {
  if (!id) return mainGodownId(scope);
  if (found(await scope.db.select().from(places).where(eq(places.id, id))).kind !== 'godown')
    throw refuseVan.not_a_godown();
  return id;
}
