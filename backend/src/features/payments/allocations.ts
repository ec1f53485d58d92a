// Books money against dues and takes it back. No balance changes here, and the customer is already locked.
import { matchUp, totalOf } from '@pedhi/core/rules/allocation';
import { desc, eq, type SQL, sql } from 'drizzle-orm';
import { found, prepared } from '../../db/prepared.ts';
import { insertRows } from '../../db/rows.ts';
import { customers } from '../../db/schema/customers.ts';
import { invoices } from '../../db/schema/invoices.ts';
import { allocations, payments, refunds } from '../../db/schema/payments.ts';
import type { Scope } from '../../db/scope.ts';
import { addPaid } from '../invoices/settlement.ts';
import type { Due } from './dues.ts';

/** One that names no payment is the opening advance. */
export interface Credit {
  paymentId: string | null;
  amount: number;
}

export type Allocation = Credit & Due;

const insertAllocations = insertRows(allocations);

const addOpeningPaid = prepared<{ id: string; amount: number }>()((db, { id, amount }) =>
  db
    .update(customers)
    .set({ openingPaid: sql`${customers.openingPaid} + ${amount}` })
    .where(eq(customers.id, id)),
);

const drawOnPayment = prepared<{ id: string; amount: number }>()((db, { id, amount }) =>
  db
    .update(payments)
    .set({ unallocated: sql`${payments.unallocated} - ${amount}` })
    .where(eq(payments.id, id)),
);

const coverRefund = prepared<{ id: string; amount: number }>()((db, { id, amount }) =>
  db
    .update(refunds)
    .set({ uncovered: sql`${refunds.uncovered} - ${amount}` })
    .where(eq(refunds.id, id)),
);

/** For a payment whose own row already leaves these amounts out of `unallocated`. */
export async function payDues(scope: Scope, customerId: string, pairs: Allocation[]): Promise<void> {
  await insertAllocations(scope.db, pairs);
  for (const { invoiceId, refundId, amount } of pairs) {
    if (invoiceId) await addPaid(scope, invoiceId, amount);
    else if (refundId) await coverRefund(scope.db, { id: refundId, amount });
    else await addOpeningPaid(scope.db, { id: customerId, amount });
  }
}

export async function allocate(scope: Scope, customerId: string, pairs: Allocation[]): Promise<void> {
  for (const { paymentId, amount } of pairs) {
    if (paymentId) await drawOnPayment(scope.db, { id: paymentId, amount });
    else await addOpeningPaid(scope.db, { id: customerId, amount: -amount });
  }
  await payDues(scope, customerId, pairs);
}

export function takeBack(scope: Scope, customerId: string, pairs: Allocation[]): Promise<void> {
  const undone = pairs.map((pair) => ({ ...pair, amount: -pair.amount }));
  return allocate(scope, customerId, undone);
}

/** The allocations that have not been taken back, newest first. */
export function standingAllocations({ db }: Scope, which: SQL): Promise<Allocation[]> {
  const { paymentId, invoiceId, refundId } = allocations;
  const amount = sql<number>`sum(${allocations.amount})`;
  return db
    .select({ paymentId, invoiceId, refundId, amount })
    .from(allocations)
    .where(which)
    .groupBy(paymentId, invoiceId, refundId)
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
