// The list of invoices, with its filters and its search by number or customer.
import type { InvoiceFilter, InvoiceSummary } from '@pedhi/core/api/billing/invoices';
import type { Page, PageQuery } from '@pedhi/core/api/paging';
import type { Day } from '@pedhi/core/rules/calendar';
import type { InvoiceStatus } from '@pedhi/core/rules/invoice-states';
import { and, eq, getTableColumns, lt, type SQL, sql } from 'drizzle-orm';
import { customerSearch } from '../../../db/customer-search.ts';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import { orders } from '../../../db/schema/orders.ts';
import type { Scope } from '../../../db/scope.ts';
import { invoiceIsUnpaid } from './settlement.ts';
import { byAmount, byCustomer, byDate } from '../../../db/table-list.ts';

/** The invoice still stands although its order was cancelled. */
export const needsCancelOrCredit: SQL = sql`(invoices.credited < invoices.total and invoices.id = any(array(
  select invoice_id from ${orders} where orders.status = 'cancelled' and invoice_id is not null)))`;

interface Filters {
  customerId?: string;
  status?: InvoiceStatus;
  unpaid?: true;
  dueBefore?: Day;
  orderCancelled?: true;
}

const {
  seller,
  orders: billedOrders,
  shipTo,
  note,
  cancelReason,
  ...listColumns
} = getTableColumns(invoices);

const pageOfInvoices = pagedList<Filters>()({
  select: (db, sortColumns) =>
    db
      .select({ ...listColumns, ...sortColumns })
      .from(invoices)
      .$dynamic(),
  where: (filter) =>
    and(
      filter.customerId && eq(invoices.customerId, filter.customerId),
      filter.status && eq(invoices.status, filter.status),
      filter.unpaid && invoiceIsUnpaid,
      filter.dueBefore && lt(invoices.dueOn, filter.dueBefore),
      filter.orderCancelled && needsCancelOrCredit,
    ),
  search: customerSearch({
    hit: invoices.seq,
    customerId: invoices.customerId,
    hasKey: (sequence) => eq(invoices.sequence, sequence),
    read: (q) => ({ key: /\d{1,9}$/.exec(q)?.[0] }),
    text: sql`lower(${invoices.number} collate "C")`,
  }),
  sort: newestFirst(invoices.seq),
  table: {
    id: invoices.id,
    dated: invoices.issuedOn,
    sorts: {
      number: newestFirst(invoices.seq),
      date: byDate(invoices.issuedOn, invoices.seq),
      customer: byCustomer(invoices.customerId, invoices.seq),
      amount: byAmount(invoices.total, invoices.seq),
    },
    sums: { amount: invoices.total, due: sql`invoices.total - invoices.paid - invoices.credited` },
    // The small index of unpaid invoices has no status.
    voided: ({ unpaid }) => (unpaid ? sql`false` : sql`invoices.status = 'cancelled'`),
  },
});

function filterBy(status: InvoiceFilter | undefined, today: Day): Filters {
  if (status === 'unpaid') return { unpaid: true };
  if (status === 'overdue') return { unpaid: true, dueBefore: today };
  return status === 'cancel_or_credit' ? { orderCancelled: true } : { status };
}

export function listInvoices(
  { db, today }: Scope,
  { status, ...query }: PageQuery & { status?: InvoiceFilter; customerId?: string },
): Promise<Page<InvoiceSummary>> {
  return pageOfInvoices(db, { ...query, ...filterBy(status, today) });
}
