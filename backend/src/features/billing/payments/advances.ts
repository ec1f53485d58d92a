// Money that a customer has paid and nothing has used: held for an order, or an advance.
import { matchUp, totalOf } from '@pedhi/core/rules/allocation';
import { and, desc, eq, gt, inArray, not, notInArray, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { customers } from '../../../db/schema/customers.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import { payments } from '../../../db/schema/payments.ts';
import type { Scope } from '../../../db/scope.ts';
import { dueOnInvoice } from '../invoices/settlement.ts';
import { type Account, accountColumns, lockAccount } from '../../catalogue/balances/balances.ts';
import { allocate, type Credit } from './allocations.ts';
import { gather, oldestDues, ROWS_AT_A_TIME } from './dues.ts';

export const paymentIsUnused = sql`${payments.unallocated} > 0`;

const asCredit = { paymentId: payments.id, amount: payments.unallocated, place: payments.seq };

type PlacedCredit = Credit & { paymentId: string; place: number };

function stopHolding({ db }: Scope, orderIds: string[]): Promise<PlacedCredit[]> {
  return db
    .update(payments)
    .set({ held: false })
    .where(and(inArray(payments.orderId, orderIds), paymentIsUnused))
    .returning(asCredit);
}

function openingAdvance({ openingDues, openingPaid }: Account): Credit {
  return { paymentId: null, amount: Math.max(0, openingPaid - openingDues) };
}

/** A new invoice takes the money held for its orders, then advances, oldest first. */
export async function applyCredit(
  scope: Scope,
  { id, customerId }: { id: string; customerId: string },
  orderIds: string[],
): Promise<void> {
  const { db } = scope;
  const { due, account, hasUnused } = found(
    await db
      .select({
        due: dueOnInvoice,
        account: accountColumns,
        hasUnused: sql<boolean>`exists (select from ${payments} where ${payments.customerId} = ${customers.id} and ${paymentIsUnused})`,
      })
      .from(invoices)
      .innerJoin(customers, eq(customers.id, invoices.customerId))
      .where(eq(invoices.id, id)),
  );
  const forOrders = hasUnused && orderIds.length > 0 ? await stopHolding(scope, orderIds) : [];
  const credits = [...forOrders.toSorted((a, b) => a.place - b.place), openingAdvance(account)];
  const except = forOrders.map(({ paymentId }) => paymentId);
  const oldestAdvances = (after: number): Promise<PlacedCredit[]> =>
    db
      .select(asCredit)
      .from(payments)
      .where(
        and(
          eq(payments.customerId, customerId),
          paymentIsUnused,
          not(payments.held),
          not(payments.refundDue),
          notInArray(payments.id, except),
          gt(payments.seq, after),
        ),
      )
      .orderBy(payments.seq)
      .limit(ROWS_AT_A_TIME);
  if (hasUnused) credits.push(...(await gather(due - totalOf(credits), oldestAdvances)));
  await allocate(scope, customerId, matchUp(credits, [{ invoiceId: id, amount: due }]));
}

/** Money held for an order that will get no invoice becomes an advance. */
export async function freeOrderMoney(scope: Scope, orderId: string): Promise<void> {
  await stopHolding(scope, [orderId]);
}

/** Undoes `freeOrderMoney`, for as much as nothing has used since. */
export async function holdOrderMoney({ db }: Scope, orderId: string): Promise<void> {
  await db
    .update(payments)
    .set({ held: true })
    .where(and(eq(payments.orderId, orderId), paymentIsUnused));
}

/** Everything that is not held for an order. What is waiting to be refunded comes first, then the oldest. */
export async function freeCredits({ db }: Scope, account: Account): Promise<Credit[]> {
  const unused = await db
    .select(asCredit)
    .from(payments)
    .where(and(eq(payments.customerId, account.id), paymentIsUnused, not(payments.held)))
    .orderBy(desc(payments.refundDue), payments.seq);
  return [...unused, openingAdvance(account)];
}

async function payOldestDues(scope: Scope, account: Account, credits: Credit[]): Promise<void> {
  await allocate(scope, account.id, matchUp(credits, await oldestDues(scope, account, totalOf(credits))));
}

/** Uses a locked account's advance now, instead of waiting for its next invoice. */
export async function applyAdvance(scope: Scope, account: Account): Promise<void> {
  await payOldestDues(scope, account, await freeCredits(scope, account));
}

/** Sets money that came with an order's, but is more than that order needs, against the customer's other bills. */
export async function applySurplus(scope: Scope, customerId: string, surplus: Credit): Promise<void> {
  if (surplus.amount > 0) await payOldestDues(scope, await lockAccount(scope, customerId), [surplus]);
}
