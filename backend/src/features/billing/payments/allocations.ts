// Books money against dues and takes it back. No balance changes here, and the customer is already locked.
import { matchUp, totalOf } from '@pedhi/core/rules/allocation';
import { desc, eq, type SQL, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { insertRows } from '../../../db/rows.ts';
import { customers } from '../../../db/schema/customers.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import { allocations, bounceCharges, payments, refunds } from '../../../db/schema/payments.ts';
import type { Scope } from '../../../db/scope.ts';
import { voidExcessLinks } from './void-links.ts';
import { addPaid } from '../invoices/settlement.ts';
import { openingBills } from '../../../db/schema/opening-bills.ts';
import { type Due, isOpening } from './dues.ts';

/** Money that can be set against dues. With no `paymentId` it is the customer's opening advance. */
export interface Credit {
  paymentId: string | null;
  amount: number;
}

export type Allocation = Credit & Due;

const insertAllocations = insertRows(allocations);

async function addOpeningPaid({ db }: Scope, id: string, amount: number): Promise<void> {
  await db
    .update(customers)
    .set({ openingPaid: sql`${customers.openingPaid} + ${amount}` })
    .where(eq(customers.id, id));
}

/** Totals by id, so that a row is written once: each further write of it in one transaction is slower than the last. */
function totalsBy(pairs: Allocation[], key: Exclude<keyof Allocation, 'amount'>): Map<string, number> {
  const totals = new Map<string, number>();
  for (const { [key]: id, amount } of pairs) if (id) totals.set(id, (totals.get(id) ?? 0) + amount);
  return totals;
}

/**
 * Saves allocations and lowers the dues they pay. Unlike `allocate`, it leaves the payment's `unallocated` to the
 * caller.
 */
export async function payDues(scope: Scope, customerId: string, pairs: Allocation[]): Promise<void> {
  const { db } = scope;
  await insertAllocations(db, pairs);
  await addPaid(scope, totalsBy(pairs, 'invoiceId'));
  for (const [id, amount] of totalsBy(pairs, 'refundId'))
    await db
      .update(refunds)
      .set({ uncovered: sql`${refunds.uncovered} - ${amount}` })
      .where(eq(refunds.id, id));
  for (const [id, amount] of totalsBy(pairs, 'chargeId'))
    await db
      .update(bounceCharges)
      .set({ unpaid: sql`${bounceCharges.unpaid} - ${amount}` })
      .where(eq(bounceCharges.id, id));
  for (const [id, amount] of totalsBy(pairs, 'openingBillId'))
    await db
      .update(openingBills)
      .set({ paid: sql`${openingBills.paid} + ${amount}` })
      .where(eq(openingBills.id, id));
  const toOpening = totalOf(pairs.filter(isOpening));
  if (toOpening !== 0) await addOpeningPaid(scope, customerId, toOpening);
  await voidExcessLinks(scope, [customerId]);
}

export async function allocate(scope: Scope, customerId: string, pairs: Allocation[]): Promise<void> {
  for (const [id, amount] of totalsBy(pairs, 'paymentId'))
    await scope.db
      .update(payments)
      .set({ unallocated: sql`${payments.unallocated} - ${amount}` })
      .where(eq(payments.id, id));
  const fromOpening = totalOf(pairs.filter(({ paymentId }) => !paymentId));
  if (fromOpening !== 0) await addOpeningPaid(scope, customerId, -fromOpening);
  await payDues(scope, customerId, pairs);
}

export function takeBack(scope: Scope, customerId: string, pairs: Allocation[]): Promise<void> {
  const undone = pairs.map((pair) => ({ ...pair, amount: -pair.amount }));
  return allocate(scope, customerId, undone);
}

/** The allocations that have not been taken back, newest first. */
export function standingAllocations({ db }: Scope, which: SQL): Promise<Allocation[]> {
  const { paymentId, invoiceId, refundId, chargeId, openingBillId } = allocations;
  const amount = sql<number>`sum(${allocations.amount})`;
  return db
    .select({ paymentId, invoiceId, refundId, chargeId, openingBillId, amount })
    .from(allocations)
    .where(which)
    .groupBy(paymentId, invoiceId, refundId, chargeId, openingBillId)
    .having(sql`${amount} > 0`)
    .orderBy(desc(sql`min(${allocations.seq})`));
}

/** Turns what an invoice has been paid above `keep` paise into advance, the newest money first. */
export async function releaseAllocations(scope: Scope, invoiceId: string, keep: number): Promise<void> {
  const standing = await standingAllocations(scope, eq(allocations.invoiceId, invoiceId));
  const released = matchUp(standing, [{ amount: totalOf(standing) - keep }]);
  if (released.length === 0) return;
  const { customerId } = found(
    await scope.db
      .select({ customerId: invoices.customerId })
      .from(invoices)
      .where(eq(invoices.id, invoiceId)),
  );
  await takeBack(scope, customerId, released);
}
