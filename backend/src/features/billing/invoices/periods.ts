// Finds what a period invoice bills: orders delivered between two days that have no invoice yet.
import {
  type CustomerPeriod,
  type Period,
  refuseInvoiceRun,
  type UnbilledCustomer,
} from '@pedhi/core/api/billing/invoice-runs';
import { MAX_INVOICE_LINES } from '@pedhi/core/api/billing/invoices';
import type { Page, PageQuery } from '@pedhi/core/api/paging';
import { addDays, type Moment, startOfDay } from '@pedhi/core/rules/calendar';
import { and, count, eq, gte, lt, ne, type SQL, sql } from 'drizzle-orm';
import { alphabetical, pagedList } from '../../../db/paging.ts';
import { type Slots } from '../../../db/prepared.ts';
import { customers } from '../../../db/schema/customers.ts';
import { awaitsInvoice, orders } from '../../../db/schema/orders.ts';
import type { Scope } from '../../../db/scope.ts';
import { hasEveryWord } from '../../../db/word-search.ts';
import { requireCustomer } from '../../catalogue/customers/customers.ts';
import { draftForOrders, type OrderDraft } from './order-drafts.ts';

interface Span {
  since: Moment;
  before: Moment;
}

function spanOf({ from, to }: Period): Span {
  return { since: startOfDay(from), before: startOfDay(addDays(to, 1)) };
}

/** A store order always gets an invoice of its own, which its shopper can open. */
function unbilledIn({ since, before }: Span | Slots<Span>): SQL | undefined {
  return and(
    awaitsInvoice,
    ne(orders.source, 'store'),
    gte(orders.deliveredAt, since),
    lt(orders.deliveredAt, before),
  );
}

const pageOfCustomers = pagedList<Span>()({
  select(db, sortColumns, span) {
    const unbilled = db
      .select({
        orderCount: count().as('order_count'),
        ordered: sql<number>`sum(${orders.total} - ${orders.roundOff})`.as('ordered'),
      })
      .from(orders)
      .where(and(eq(orders.customerId, customers.id), unbilledIn(span)))
      .as('unbilled');
    const { orderCount, ordered } = unbilled;
    return db
      .select({ id: customers.id, name: customers.name, orderCount, ordered, ...sortColumns })
      .from(customers)
      .innerJoinLateral(unbilled, sql`${orderCount} <> 0`)
      .$dynamic();
  },
  where: (span) => sql`${customers.id} in (select customer_id from ${orders} where ${unbilledIn(span)})`,
  search: hasEveryWord(customers.searchText),
  sort: alphabetical(customers.searchText, customers.id),
});

export function listUnbilledCustomers(
  { db }: Scope,
  { from, to, ...query }: PageQuery & Period,
): Promise<Page<UnbilledCustomer>> {
  return pageOfCustomers(db, { ...query, ...spanOf({ from, to }) });
}

export async function draftForPeriod(scope: Scope, period: CustomerPeriod): Promise<OrderDraft> {
  const { customerId, placeOfSupply } = period;
  await requireCustomer(scope, customerId);
  const unbilled = await scope.db
    .select()
    .from(orders)
    .where(and(eq(orders.customerId, customerId), unbilledIn(spanOf(period))))
    .limit(MAX_INVOICE_LINES + 1);
  if (unbilled.length === 0) throw refuseInvoiceRun.nothing_to_invoice();
  return draftForOrders(scope, unbilled, placeOfSupply);
}
