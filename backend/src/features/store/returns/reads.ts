// The list of requests, and what came of each.
import type { PageQuery } from '@pedhi/core/api/paging';
import type { ReturnDetail } from '@pedhi/core/api/store/returns';
import type { ReturnFilter, ReturnStatus } from '@pedhi/core/rules/returns';
import { and, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { found, prepared } from '../../../db/prepared.ts';
import { creditNotes } from '../../../db/schema/credit-notes.ts';
import { customers } from '../../../db/schema/customers.ts';
import { orders } from '../../../db/schema/orders.ts';
import { returnAwaitsDecision, returnRequests } from '../../../db/schema/returns.ts';
import type { Scope } from '../../../db/scope.ts';
import { owedOnOrderOf } from '../../selling/orders/owed.ts';
import { searchByOrder } from '../../selling/orders/search.ts';
import { creditOfCustomer, saleId } from '../store/order-columns.ts';

const replacement = alias(orders, 'replacement');

const requestColumns = {
  ...getTableColumns(returnRequests),
  orderNumber: orders.number,
  customerName: customers.name,
  replacement: { id: replacement.id, number: replacement.number, status: replacement.status },
};

const selectPage = pagedList<{ status?: ReturnStatus; toDecide?: true; accepted?: true }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...requestColumns, ...sortColumns })
      .from(returnRequests)
      .innerJoin(orders, eq(orders.id, returnRequests.orderId))
      .innerJoin(customers, eq(customers.id, orders.customerId))
      .leftJoin(replacement, eq(replacement.id, returnRequests.replacementOrderId))
      .$dynamic(),
  where: ({ status, toDecide, accepted }) =>
    and(
      status && eq(returnRequests.status, status),
      toDecide && returnAwaitsDecision,
      accepted && isNotNull(returnRequests.acceptedAt),
    ),
  search: searchByOrder(returnRequests),
  sort: newestFirst(returnRequests.seq),
});

export function pageOfReturns(
  { db }: Scope,
  { status, ...page }: PageQuery & { status?: ReturnFilter },
): ReturnType<typeof selectPage> {
  if (status === 'to_decide') return selectPage(db, { ...page, toDecide: true });
  if (status === 'accepted') return selectPage(db, { ...page, status: 'requested', accepted: true });
  return selectPage(db, { ...page, status });
}

const sale = alias(orders, 'sale');

type Which = { id?: string; orderId?: string };

const findDetails = prepared<Which>()((db, { id, orderId }) =>
  db
    .select({
      ...requestColumns,
      customerPhone: customers.phone,
      byShopper: sql<boolean>`${returnRequests.createdBy} is null`,
      creditNote: { id: creditNotes.id, number: creditNotes.number, total: creditNotes.total },
      owed: owedOnOrderOf(sale.id),
      credit: creditOfCustomer,
      orderToInvoice: sql<
        string | null
      >`case when ${sale.invoiceId} is null and ${sale.status} = 'delivered' then ${sale.id} end`,
    })
    .from(returnRequests)
    .innerJoin(orders, eq(orders.id, returnRequests.orderId))
    .innerJoin(sale, eq(sale.id, saleId))
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .leftJoin(creditNotes, eq(creditNotes.id, returnRequests.creditNoteId))
    .leftJoin(replacement, eq(replacement.id, returnRequests.replacementOrderId))
    .where(and(id && eq(returnRequests.id, id), orderId && eq(returnRequests.orderId, orderId)))
    .orderBy(returnRequests.seq),
);

async function selectDetails({ db }: Scope, which: Which): Promise<ReturnDetail[]> {
  const rows = await findDetails(db, which);
  // For a customer with an account, the refund is their spare credit: money that a credit note frees is tied to no one
  // order.
  return rows.map(({ owed, credit, ...request }) => ({
    ...request,
    refundDue: Math.max(owed.owedBack, credit),
    withCarrier: owed.withCarrier,
  }));
}

export async function returnOf(scope: Scope, id: string): Promise<ReturnDetail> {
  return found(await selectDetails(scope, { id }));
}

export function returnsOfOrder(scope: Scope, orderId: string): Promise<ReturnDetail[]> {
  return selectDetails(scope, { orderId });
}
