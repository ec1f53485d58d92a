// Withdraws card links. The gateway hears of it only once the transaction has committed.
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { cardLinks } from '../../db/schema/card-links.ts';
import { payments } from '../../db/schema/payments.ts';
import { enqueue, type Scope } from '../../db/scope.ts';
import type { JobName } from '../../services.ts';
import { markFailed } from '../payments/decisions.ts';
import type { PaymentRow } from '../payments/payments.ts';

export interface LinkKey {
  businessId: string;
  paymentId: string;
}

/** Named apart from its work, which may capture a payment and so come back here. */
export const linkCheck: JobName<LinkKey> = { name: 'check-card-link' };

const isPendingLink = sql`payments.method = 'card_link' and payments.status = 'pending'`;

// A link that was paid with another amount is not open, and stays pending for the accountant to see.
const openLinksFor = (purpose: SQL): SQL => sql`select payments.id from ${payments}
  where ${purpose} and (${isPendingLink}) is true
    and (select reported_amount is null from ${cardLinks} where payment_id = payments.id)`;

/** For a query on `invoices`. A shopper's link names only the order, if that had no invoice yet. */
export const openLinksOfInvoice = sql<string[]>`array(
  ${openLinksFor(sql`payments.invoice_id = invoices.id`)} union
  ${openLinksFor(sql`payments.order_id = invoices.order_id`)})`;

/** If the customer pays before the gateway hears of this, the money is still captured. */
export async function voidCardLink(scope: Scope, paymentId: string): Promise<PaymentRow> {
  await enqueue(scope, linkCheck, { businessId: scope.business.id, paymentId });
  return markFailed(scope, paymentId, 'cancelled');
}

/** The caller holds the customer's lock. */
export async function voidCardLinks(
  scope: Scope,
  of: { invoiceId: string } | { orderId: string },
): Promise<void> {
  const isFor = 'orderId' in of ? eq(payments.orderId, of.orderId) : eq(payments.invoiceId, of.invoiceId);
  const pending = await scope.db.select({ id: payments.id }).from(payments).where(and(isFor, isPendingLink));
  for (const { id } of pending) await voidCardLink(scope, id);
}

export async function voidEveryCardLink(scope: Scope): Promise<void> {
  const pending = await scope.db
    .select({ id: payments.id })
    .from(payments)
    .where(isPendingLink)
    .for('no key update');
  for (const { id } of pending) await voidCardLink(scope, id);
}
