// What a new order for a customer starts from: their own prices, their credit and their last order.
import type { OrderTerms } from '@pedhi/core/api/orders';
import { and, desc, eq, isNull, ne, sql } from 'drizzle-orm';
import { found, prepared } from '../../db/prepared.ts';
import { awaitsInvoice, orders } from '../../db/schema/orders.ts';
import type { Scope } from '../../db/scope.ts';
import { linesOfOrders } from './orders.ts';
import { ownPricesOf, productIdsOf, readCatalogue } from './price-order.ts';

const sumUnbilled = prepared<{ customerId: string }>()((db, { customerId }) =>
  db
    .select({ total: sql<number>`coalesce(sum(${orders.total}), 0)` })
    .from(orders)
    .where(and(eq(orders.customerId, customerId), awaitsInvoice)),
);

export async function unbilledOf({ db }: Scope, customerId: string): Promise<number> {
  return found(await sumUnbilled(db, { customerId })).total;
}

const findLastOrder = prepared<{ customerId: string }>()((db, { customerId }) =>
  db
    .select({ id: orders.id })
    .from(orders)
    .where(
      and(eq(orders.customerId, customerId), ne(orders.status, 'cancelled'), isNull(orders.replacesOrderId)),
    )
    .orderBy(desc(orders.seq))
    .limit(1),
);

export async function orderTermsOf(scope: Scope, customerId: string): Promise<OrderTerms> {
  const [last] = await findLastOrder(scope.db, { customerId });
  const lastLines = last
    ? (await linesOfOrders(scope, [last.id])).filter(({ unitPrice }) => unitPrice > 0)
    : [];
  const catalogue = await readCatalogue(scope, productIdsOf(lastLines));
  return {
    ...((await ownPricesOf(scope, customerId)) ?? { prices: {} }),
    unbilled: await unbilledOf(scope, customerId),
    lastLines,
    lastProducts: [...catalogue.values()].filter(({ archived }) => !archived),
  };
}
