// The list of invoices, with its filters and its search by number or customer.
import type { InvoiceFilter, InvoiceSummary } from '@pedhi/core/api/invoices';
import type { Page, PageQuery } from '@pedhi/core/api/paging';
import type { Day } from '@pedhi/core/rules/calendar';
import type { InvoiceStatus } from '@pedhi/core/rules/invoice-states';
import { and, eq, getTableColumns, lt, or, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/connection.ts';
import { customerMatches, fewCustomersNamed } from '../../db/customer-search.ts';
import { containing, newestFirst, pagedList } from '../../db/paging.ts';
import { prepared } from '../../db/prepared.ts';
import { invoices } from '../../db/schema/invoices.ts';
import { orders } from '../../db/schema/orders.ts';
import type { Scope } from '../../db/scope.ts';

/** A search with more matches than this is so broad that walking the newest invoices soon fills a page. */
const FEW_MATCHES = 100;
/** Any part of a number finds one of the newest invoices; an older one is found by its sequence or whole number. */
const RECENT_INVOICES = 5000;

/** A literal, so that the partial indexes on unpaid invoices apply. */
const isUnpaid: SQL = sql`invoices.status in ('issued', 'partly_paid')`;

/** The invoice still stands although its order was cancelled. */
export const needsCancelOrCredit: SQL = sql`(invoices.credited < invoices.total and invoices.id = any(array(
  select invoice_id from ${orders} where orders.status = 'cancelled' and invoice_id is not null)))`;

interface Filters {
  customerId?: string;
  status?: InvoiceStatus;
  unpaid?: true;
  dueBefore?: Day;
  orderCancelled?: true;
  numbered?: string[];
  namedCustomers?: string[];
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
      filter.unpaid && isUnpaid,
      filter.dueBefore && lt(invoices.dueOn, filter.dueBefore),
      filter.orderCancelled && needsCancelOrCredit,
      filter.numbered &&
        sql`${invoices.seq} = any(array(select seq from ${invoices} where id = any(${filter.numbered})
          union all select seq from ${invoices} where customer_id = any(${filter.namedCustomers})))`,
    ),
  search: (pattern) =>
    or(customerMatches(invoices.customerId, pattern), sql`${invoices.number} like upper(${pattern})`),
  sort: newestFirst(invoices.seq),
});

const findNumbered = prepared<{ pattern: string; sequence: number }>()((db, { pattern, sequence }) =>
  db
    .select({ id: sql<string>`id` })
    .from(
      sql`(select id, number from ${invoices} where sequence = ${sequence} union all
        (select id, number from ${invoices} order by seq desc limit ${sql.raw(String(RECENT_INVOICES))})) candidate`,
    )
    .where(sql`number like upper(${pattern})`)
    .limit(FEW_MATCHES + 1),
);

async function narrowSearch(db: Db, q: string): Promise<Filters & { q?: string }> {
  const namedCustomers = await fewCustomersNamed(db, q);
  if (!namedCustomers) return { q };
  const sequence = Number(/\d{1,9}$/.exec(q)?.[0] ?? 0);
  const numbered = await findNumbered(db, { pattern: containing(q), sequence });
  return numbered.length > FEW_MATCHES ? { q } : { namedCustomers, numbered: numbered.map(({ id }) => id) };
}

function filterBy(status: InvoiceFilter | undefined, today: Day): Filters {
  if (status === 'unpaid') return { unpaid: true };
  if (status === 'overdue') return { unpaid: true, dueBefore: today };
  return status === 'cancel_or_credit' ? { orderCancelled: true } : { status };
}

export async function listInvoices(
  { db, today }: Scope,
  { q, status, ...query }: PageQuery & { status?: InvoiceFilter; customerId?: string },
): Promise<Page<InvoiceSummary>> {
  const search = q ? await narrowSearch(db, q) : {};
  return pageOfInvoices(db, { ...query, ...filterBy(status, today), ...search });
}
