// Lists payments and reads one. A salesperson sees only what they collected.
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import type { Page } from '@pedhi/core/api/paging';
import type { ListedPayment, paymentApi, PaymentDetail } from '@pedhi/core/api/billing/payments';
import type { PaymentStatus } from '@pedhi/core/rules/payment-states';
import { may } from '@pedhi/core/rules/roles';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { customerSearch } from '../../../db/customer-search.ts';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { found, prepared } from '../../../db/prepared.ts';
import { cardLinks } from '../../../db/schema/card-links.ts';
import { customers } from '../../../db/schema/customers.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import { orders } from '../../../db/schema/orders.ts';
import { allocations, bounceCharges, payments } from '../../../db/schema/payments.ts';
import type { Scope } from '../../../db/scope.ts';
import { memberName } from '../../team/members/members.ts';
import { openingBills } from '../../../db/schema/opening-bills.ts';
import { byAmount, byDate } from '../../../db/table-list.ts';

interface Filters {
  collectedBy?: string;
  status?: PaymentStatus;
  refundDue?: true;
  customerId?: string;
  invoiceId?: string;
}

export const listColumns = {
  ...getTableColumns(payments),
  customerName: sql<
    string | null
  >`(select name from ${customers} payer where payer.id = payments.customer_id)`,
  collectedByName: memberName(payments.collectedBy),
};

function ownOnly({ actor }: Scope): Pick<Filters, 'collectedBy'> {
  return actor && !may(actor.role, 'payments.manage') ? { collectedBy: actor.userId } : {};
}

const pageOfPayments = pagedList<Filters>()({
  select: (db, sortColumns) =>
    db
      .select({ ...listColumns, ...sortColumns })
      .from(payments)
      .$dynamic(),
  where: ({ collectedBy, status, refundDue, customerId, invoiceId }) =>
    and(
      collectedBy && eq(payments.collectedBy, collectedBy),
      status && eq(payments.status, status),
      refundDue && sql`${payments.refundDue}`,
      customerId && eq(payments.customerId, customerId),
      invoiceId &&
        sql`${payments.id} = any(array(select id from ${payments} where invoice_id = ${invoiceId}
          union select payment_id from ${allocations} where invoice_id = ${invoiceId}))`,
    ),
  search: customerSearch({
    hit: payments.seq,
    customerId: payments.customerId,
    hasKey: (reference) => eq(payments.reference, reference),
    read: (q) => ({ key: q.toUpperCase() }),
    text: sql`lower(${payments.reference})`,
  }),
  sort: newestFirst(payments.seq),
  table: {
    id: payments.id,
    dated: payments.at,
    sorts: { date: byDate(payments.at, payments.seq), amount: byAmount(payments.amount, payments.seq) },
    sums: { amount: payments.amount },
    // Pending money has not come, so it is added up only when it is all that was asked for.
    voided: ({ status }) => (status ? sql`payments.status = 'failed'` : sql`payments.status <> 'captured'`),
  },
});

export function listPayments(
  scope: Scope,
  { status, ...query }: CheckedInputOf<typeof paymentApi.listPayments>,
): Promise<Page<ListedPayment>> {
  return pageOfPayments(scope.db, {
    ...query,
    ...(status === 'refund_due' ? { refundDue: true } : { status }),
    ...ownOnly(scope),
  });
}

const findPayment = prepared<{ id: string; collectedBy?: string }>()((db, { id, collectedBy }) =>
  db
    .select({
      ...listColumns,
      invoiceNumber: invoices.number,
      orderNumber: orders.number,
      bounceCharge: sql<number>`(select coalesce(sum(charge.amount), 0)::bigint from ${bounceCharges} charge
        where charge.payment_id = payments.id and charge.waived_at is null)`,
      // Drizzle makes this whole object null when its first column is null, so a column that is never null comes first.
      link: {
        expiresAt: cardLinks.expiresAt,
        url: cardLinks.url,
        sentTo: cardLinks.sentTo,
        reportedAmount: cardLinks.reportedAmount,
      },
    })
    .from(payments)
    .leftJoin(invoices, eq(invoices.id, payments.invoiceId))
    .leftJoin(cardLinks, eq(cardLinks.paymentId, payments.id))
    .leftJoin(orders, eq(orders.id, payments.orderId))
    .where(and(eq(payments.id, id), collectedBy && eq(payments.collectedBy, collectedBy))),
);

const usesOf = prepared<{ id: string }>()((db, { id }) => {
  const { invoiceId, refundId, chargeId } = allocations;
  const amount = sql<number>`sum(${allocations.amount})`;
  return db
    .select({
      invoiceId,
      refundId,
      chargeId,
      invoiceNumber: invoices.number,
      openingBillNumber: openingBills.number,
      amount,
    })
    .from(allocations)
    .leftJoin(invoices, eq(invoices.id, invoiceId))
    .leftJoin(openingBills, eq(openingBills.id, allocations.openingBillId))
    .where(eq(allocations.paymentId, id))
    .groupBy(invoiceId, refundId, chargeId, invoices.number, openingBills.number)
    .having(sql`${amount} > 0`)
    .orderBy(sql`min(${allocations.seq})`);
});

export async function paymentDetail(scope: Scope, id: string): Promise<PaymentDetail> {
  const payment = found(await findPayment(scope.db, { id, ...ownOnly(scope) }));
  return { ...payment, allocations: await usesOf(scope.db, { id }) };
}
