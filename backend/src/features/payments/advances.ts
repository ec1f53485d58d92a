// Money that a customer has paid and nothing has used: held for an order, or an advance.
import { matchUp, totalOf } from '@pedhi/core/rules/allocation';
import { and, eq, gt, not, sql } from 'drizzle-orm';
import { found, prepared } from '../../db/prepared.ts';
import { customers } from '../../db/schema/customers.ts';
import { invoices } from '../../db/schema/invoices.ts';
import { payments } from '../../db/schema/payments.ts';
import type { Scope } from '../../db/scope.ts';
import type { Account } from '../balances/balances.ts';
import { allocate, type Credit } from './allocations.ts';
import { dueOnInvoice, gather, ROWS_AT_A_TIME } from './dues.ts';

export const paymentIsUnused = sql`${payments.unallocated} > 0`;

const asCredit = { paymentId: payments.id, amount: payments.unallocated, place: payments.seq };

const findNewInvoice = prepared<{ id: string }>()((db, slots) => {
  const { id, balance, openingDues, openingPaid } = customers;
  return db
    .select({
      due: dueOnInvoice,
      account: { id, balance, openingDues, openingPaid },
      hasUnused: sql<boolean>`exists (select from ${payments} where ${payments.customerId} = ${id} and ${paymentIsUnused})`,
    })
    .from(invoices)
    .innerJoin(customers, eq(id, invoices.customerId))
    .where(eq(invoices.id, slots.id));
});

const stopHolding = prepared<{ orderIds: string[] }>()((db, { orderIds }) =>
  db
    .update(payments)
    .set({ held: false })
    .where(and(sql`${payments.orderId} = any(${orderIds})`, paymentIsUnused))
    .returning(asCredit),
);

const oldestAdvances = prepared<{ customerId: string; except: string[]; after: number }>()(
  (db, { customerId, except, after }) =>
    db
      .select(asCredit)
      .from(payments)
      .where(
        and(
          eq(payments.customerId, customerId),
          paymentIsUnused,
          not(payments.held),
          not(payments.refundDue),
          sql`${payments.id} <> all(${except})`,
          gt(payments.seq, after),
        ),
      )
      .orderBy(payments.seq)
      .limit(ROWS_AT_A_TIME),
);

export function openingAdvance({ openingDues, openingPaid }: Account): Credit {
  return { paymentId: null, amount: Math.max(0, openingPaid - openingDues) };
}

/** A new invoice takes the money held for its orders, then advances, oldest first. */
export async function applyCredit(
  scope: Scope,
  { id, customerId }: { id: string; customerId: string },
  orderIds: string[],
): Promise<void> {
  const { db } = scope;
  const { due, account, hasUnused } = found(await findNewInvoice(db, { id }));
  const forOrders = hasUnused && orderIds.length > 0 ? await stopHolding(db, { orderIds }) : [];
  const credits = [...forOrders.toSorted((a, b) => a.place - b.place), openingAdvance(account)];
  const except = forOrders.map(({ paymentId }) => paymentId);
  if (hasUnused)
    credits.push(
      ...(await gather(due - totalOf(credits), (after) => oldestAdvances(db, { customerId, except, after }))),
    );
  await allocate(scope, customerId, matchUp(credits, [{ invoiceId: id, amount: due }]));
}

/** Money held for an order that will get no invoice becomes an advance. */
export async function freeOrderMoney({ db }: Scope, orderId: string): Promise<void> {
  await stopHolding(db, { orderIds: [orderId] });
}
