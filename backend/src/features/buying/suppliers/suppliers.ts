// What every write for a supplier shares: the supplier's lock, and the rules of dates and filed months.
import { refuseSupplier } from '@pedhi/core/api/buying/suppliers';
import {
  addMonths,
  type Day,
  formatMonth,
  type Moment,
  type Month,
  monthOf,
} from '@pedhi/core/rules/calendar';
import { type TaxMode, taxModeFor } from '@pedhi/core/rules/pricing';
import { eq, max } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { found } from '../../../db/prepared.ts';
import { filedMonths } from '../../../db/schema/filed-months.ts';
import { suppliers } from '../../../db/schema/suppliers.ts';
import type { Scope } from '../../../db/scope.ts';
import { holdMonthsOpen } from '../../billing/invoices/filed-months.ts';

export type SupplierRow = typeof suppliers.$inferSelect;

export async function requireSupplier({ db }: Scope, id: string): Promise<SupplierRow> {
  return found(await db.select().from(suppliers).where(eq(suppliers.id, id)));
}

/** It guards all of the supplier's documents. Take it first: before products and counters. */
export async function lockSupplier({ db }: Scope, id: string): Promise<SupplierRow> {
  return found(await db.select().from(suppliers).where(eq(suppliers.id, id)).for('no key update'));
}

/** Locks the supplier of a document, which must be read only afterwards. */
export async function lockSupplierOf(
  scope: Scope,
  documents: { id: PgColumn; supplierId: PgColumn },
  id: string,
): Promise<SupplierRow> {
  const { supplierId } = found(
    await scope.db
      .select({ supplierId: documents.supplierId })
      .from(documents.id.table)
      .where(eq(documents.id, id)),
  );
  return lockSupplier(scope, supplierId as string);
}

export function requireInUse({ archived, name }: SupplierRow): void {
  if (archived) throw refuseSupplier.supplier_archived({ name });
}

export function requireLive({ cancelledAt }: { cancelledAt: Moment | null }): void {
  if (cancelledAt) throw refuseSupplier.document_cancelled();
}

export function requireNotFuture({ today }: Scope, ...days: (Day | null | undefined)[]): void {
  if (days.some((day) => day && day > today)) throw refuseSupplier.dated_in_future();
}

export function taxModeOf({ business }: Scope, supplier: SupplierRow): TaxMode {
  return taxModeFor({ ...supplier, equalHalves: true }, business.stateCode);
}

export function madeNow({ actor, now }: Scope): { createdBy: string | undefined; createdAt: Moment } {
  return { createdBy: actor?.userId, createdAt: now };
}

/** The last filed month, if it is `month` or a later one. Its return has carried forward the credit of all before it. */
export async function filedThrough(scope: Scope, month: Month): Promise<Month | null> {
  await holdMonthsOpen(scope);
  const { last } = found(await scope.db.select({ last: max(filedMonths.month) }).from(filedMonths));
  return last && last >= month ? last : null;
}

/** The day itself or, for a document that comes late, the first day after the filed months. */
export async function firstOpenDay(scope: Scope, day: Day): Promise<Day> {
  const filed = await filedThrough(scope, monthOf(day));
  return filed ? `${addMonths(filed, 1)}-01` : day;
}

export async function isFiled(scope: Scope, month: Month): Promise<boolean> {
  return (await filedThrough(scope, month)) !== null;
}

export async function requireUnfiled(scope: Scope, { claimMonth }: { claimMonth: Month }): Promise<void> {
  const filed = await filedThrough(scope, claimMonth);
  if (filed) throw refuseSupplier.claim_month_filed({ month: formatMonth(filed, scope.language) });
}
