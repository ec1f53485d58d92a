// Outlets as a salesperson's phone keeps them.
import { refuse } from '@pedhi/core/api/refusals';
import type { Outlet } from '@pedhi/core/api/field/sync';
import { and, desc, eq, inArray, isNull, ne, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { customers } from '../../../db/schema/customers.ts';
import { orderLines, orders } from '../../../db/schema/orders.ts';
import type { Scope } from '../../../db/scope.ts';
import { deliveredUnbilledValue, unbilledValue } from '../../catalogue/balances/unbilled.ts';
import { pricesFor } from '../../selling/customer-prices/customer-prices.ts';
import { usualGoodsOf } from '../../selling/orders/usual-goods.ts';
import { reachOf, withinReach } from '../../catalogue/customers/customers.ts';
import { chequesInHand, chequesThatCanClear, unpaidBillColumns } from '../../billing/payments/bills.ts';
import { changedBetween, type Snapshot } from './snapshots.ts';

/** Those of the outlets whose own row, or any of whose orders, was written between two snapshots. */
export async function changedOutlets(
  { db }: Scope,
  ids: string[],
  since: Snapshot,
  upTo: Snapshot,
): Promise<string[]> {
  if (ids.length === 0) return [];
  const changed = await union(
    db
      .select({ id: customers.id })
      .from(customers)
      .where(changedBetween(customers.changedIn, since, upTo)),
    db
      .select({ id: orders.customerId })
      .from(orders)
      .where(changedBetween(orders.changedIn, since, upTo)),
  );
  const wanted = new Set(ids);
  return changed.map(({ id }) => id).filter((id) => wanted.has(id));
}

export async function readOutlets(scope: Scope, ids: string[]): Promise<Outlet[]> {
  const { db, today } = scope;
  const last = db
    .select({ id: orders.id, createdAt: orders.createdAt, total: orders.total })
    .from(orders)
    .where(
      and(
        eq(orders.customerId, customers.id),
        ne(orders.status, 'cancelled'),
        isNull(orders.replacesOrderId),
      ),
    )
    .orderBy(desc(orders.seq))
    .limit(1)
    .as('last');
  const rows = await db
    .select({
      customer: customers,
      deliveredUnbilled: deliveredUnbilledValue,
      unbilled: unbilledValue,
      ...unpaidBillColumns,
      chequesPending: chequesThatCanClear(today),
      chequesInHand: chequesInHand(today),
      order: { id: last.id, createdAt: last.createdAt, total: last.total },
    })
    .from(customers)
    .leftJoinLateral(last, sql`true`)
    .where(and(inArray(customers.id, ids), withinReach(reachOf(scope))));
  if (rows.length < new Set(ids).size) throw refuse.not_found();
  const prices = await pricesFor(scope, ids);
  const usual = await usualGoodsOf(scope, ids);
  const orderIds = rows.flatMap(({ order }) => order?.id ?? []);
  const ordered = await db
    .select({
      orderId: orderLines.orderId,
      lines: sql<NonNullable<Outlet['lastOrder']>['lines']>`json_agg(
        json_build_object('productId', ${orderLines.productId}, 'qty', ${orderLines.qty}) order by ${orderLines.position})`,
    })
    .from(orderLines)
    .where(and(inArray(orderLines.orderId, orderIds), sql`${orderLines.unitPrice} > 0`))
    .groupBy(orderLines.orderId);
  const linesByOrder = new Map(ordered.map(({ orderId, lines }) => [orderId, lines]));
  return rows.map(({ customer, order, ...dues }) => ({
    ...customer,
    ...dues,
    ...(prices.get(customer.id) ?? { prices: {} }),
    usual: usual.get(customer.id) ?? [],
    lastOrder: order && { ...order, lines: linesByOrder.get(order.id) ?? [] },
  }));
}
