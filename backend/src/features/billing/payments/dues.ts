// What a customer's money can be set against. Read these only with the customer locked.
import { refusePayment } from '@pedhi/core/api/billing/payments';
import { totalOf } from '@pedhi/core/rules/allocation';
import { and, eq, gt, sql } from 'drizzle-orm';
import { found, prepared } from '../../../db/prepared.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import { bounceCharges, refunds } from '../../../db/schema/payments.ts';
import type { Scope } from '../../../db/scope.ts';
import type { Account } from '../../catalogue/balances/balances.ts';
import { dueOnInvoice, invoiceIsUnpaid, placeByAge } from '../invoices/settlement.ts';

/** Something that a customer owes. With no invoice, refund or charge it is their opening dues, or a bill among them. */
export interface Due {
  invoiceId?: string | null;
  refundId?: string | null;
  chargeId?: string | null;
  openingBillId?: string | null;
  amount: number;
}

export function isOpening({ invoiceId, refundId, chargeId }: Due): boolean {
  return !invoiceId && !refundId && !chargeId;
}

export const ROWS_AT_A_TIME = 25;

const oldestUnpaid = prepared<{ customerId: string; after: number }>()((db, { customerId, after }) =>
  db
    .select({ invoiceId: invoices.id, amount: dueOnInvoice, place: placeByAge })
    .from(invoices)
    .where(and(eq(invoices.customerId, customerId), invoiceIsUnpaid, gt(placeByAge, after)))
    .orderBy(placeByAge)
    .limit(ROWS_AT_A_TIME),
);

export function uncoveredRefunds(db: Scope['db'], customerId?: string): Promise<Due[]> {
  return db
    .select({ refundId: refunds.id, amount: refunds.uncovered })
    .from(refunds)
    .where(and(customerId ? eq(refunds.customerId, customerId) : undefined, sql`${refunds.uncovered} > 0`))
    .orderBy(refunds.seq);
}

function unpaidCharges(db: Scope['db'], customerId: string): Promise<Due[]> {
  return db
    .select({ chargeId: bounceCharges.id, amount: bounceCharges.unpaid })
    .from(bounceCharges)
    .where(and(eq(bounceCharges.customerId, customerId), sql`${bounceCharges.unpaid} > 0`))
    .orderBy(bounceCharges.seq);
}

/** Nothing is due on a cancelled invoice. */
export async function namedDue(
  { db }: Scope,
  customerId: string,
  invoiceId: string,
): Promise<Due & { cancelled: boolean }> {
  const invoice = found(
    await db
      .select({ customerId: invoices.customerId, status: invoices.status, amount: dueOnInvoice })
      .from(invoices)
      .where(eq(invoices.id, invoiceId)),
  );
  if (invoice.customerId !== customerId) throw refusePayment.invoice_of_another_customer();
  const cancelled = invoice.status === 'cancelled';
  return { invoiceId, amount: cancelled ? 0 : invoice.amount, cancelled };
}

/** Reads batches until they come to `enough` paise, so a long history costs no more than a short one. */
export async function gather<Row extends { amount: number; place: number }>(
  enough: number,
  batchAfter: (place: number) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  while (totalOf(rows) < enough) {
    const batch = await batchAfter(rows.at(-1)?.place ?? 0);
    rows.push(...batch);
    if (batch.length < ROWS_AT_A_TIME) break;
  }
  return rows;
}

/** Opening dues, uncovered refunds and charges first, then invoices from the oldest, until they come to `enough` paise. */
export async function oldestDues({ db }: Scope, account: Account, enough: number): Promise<Due[]> {
  const customerId = account.id;
  const unbilled = [
    openingDue(account),
    ...(account.owesRefunds ? await uncoveredRefunds(db, customerId) : []),
    ...(account.owesCharges ? await unpaidCharges(db, customerId) : []),
  ];
  const billed = await gather(enough - totalOf(unbilled), (after) => oldestUnpaid(db, { customerId, after }));
  return [...unbilled, ...billed];
}

export function openingDue({ openingDues, openingPaid }: Account): Due {
  return { amount: Math.max(0, openingDues - openingPaid) };
}
