// Withdraws card links. The gateway hears of it only once the transaction has committed.
import { excessLinks, type OpenLink } from '@pedhi/core/rules/card-links';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { prepared } from '../../../db/prepared.ts';
import { cardLinks } from '../../../db/schema/card-links.ts';
import { customers } from '../../../db/schema/customers.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import { orders } from '../../../db/schema/orders.ts';
import { payments } from '../../../db/schema/payments.ts';
import { enqueue, type Scope } from '../../../db/scope.ts';
import type { JobName } from '../../../services.ts';
import { deliveredUnbilledValue } from '../../catalogue/balances/unbilled.ts';
import { markFailed } from './decisions.ts';
import type { PaymentRow } from './payments.ts';

export interface LinkKey {
  businessId: string;
  paymentId: string;
}

/** Only the job's name: importing the job itself, which captures payments, would make an import cycle. */
export const linkCheck: JobName<LinkKey> = { name: 'check-card-link' };

const isPendingLink = sql`payments.method = 'card_link' and payments.status = 'pending'`;

const dueOnBill = sql`case when invoices.id is not null and invoices.status <> 'cancelled'
    then invoices.total - invoices.paid - invoices.credited
  when payments.order_id is not null and orders.status not in ('cancelled', 'returned')
    then orders.total - (select coalesce(sum(paid.amount), 0) from ${payments} paid
      where paid.order_id = orders.id and paid.status = 'captured')
  else 0 end`;

const anyPendingLink = prepared<{ customerIds: string[] }>()((db, { customerIds }) =>
  db
    .select({ id: payments.id })
    .from(payments)
    .where(and(sql`${payments.customerId} = any(${customerIds})`, isPendingLink))
    .limit(1),
);

/** If the customer pays before the gateway hears of this, the money is still captured. */
export async function voidCardLink(scope: Scope, paymentId: string): Promise<PaymentRow> {
  await enqueue(scope, linkCheck, { businessId: scope.business.id, paymentId });
  return markFailed(scope, paymentId, 'cancelled');
}

/**
 * Voids the links of locked customers that ask for more than is due, and gives each with the most it could have asked.
 * Call it after anything that lowers what a customer owes.
 */
export async function voidExcessLinks(
  scope: Scope,
  customerIds: string[],
): Promise<{ id: string; limit: number }[]> {
  // Most customers have no open link, and this look is cheaper than planning the query below.
  if ((await anyPendingLink(scope.db, { customerIds })).length === 0) return [];
  const theirs = and(sql`${payments.customerId} = any(${sql.param(customerIds)})`, isPendingLink);
  const links = await scope.db
    .select({
      id: payments.id,
      customerId: customers.id,
      amount: payments.amount,
      bill: sql<OpenLink['bill']>`case when coalesce(invoices.id, orders.id) is not null
        then json_build_object('id', coalesce(invoices.id, orders.id), 'due', ${dueOnBill}) end`,
      accountDue: sql<number>`customers.balance + ${deliveredUnbilledValue}`,
    })
    .from(payments)
    .innerJoin(cardLinks, eq(cardLinks.paymentId, payments.id))
    .innerJoin(customers, eq(customers.id, payments.customerId))
    .leftJoin(orders, eq(orders.id, payments.orderId))
    // A shopper's link names only the order, if that had no invoice yet. A join on `coalesce` would use no index.
    .leftJoin(
      invoices,
      sql`invoices.id = orders.invoice_id or (orders.invoice_id is null and invoices.id = payments.invoice_id)`,
    )
    // A link that was paid with another amount stays pending for the accountant to see.
    .where(and(theirs, isNull(cardLinks.reportedAmount)))
    .orderBy(desc(payments.seq));
  const excess = [...new Map(links.map((link) => [link.customerId, link.accountDue]))].flatMap(([id, due]) =>
    excessLinks(
      links.filter(({ customerId }) => customerId === id),
      due,
    ),
  );
  for (const { id } of excess) await voidCardLink(scope, id);
  return excess;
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
