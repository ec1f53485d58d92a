// What a new order for a customer starts from: their own prices, their credit and their last order.
import type { OrderTerms } from '@pedhi/core/api/selling/orders';
import { and, desc, eq, isNull, ne } from 'drizzle-orm';
import { orders } from '../../../db/schema/orders.ts';
import type { Scope } from '../../../db/scope.ts';
import { withUnbilled } from '../../catalogue/balances/unbilled.ts';
import { linesOfOrders } from './orders.ts';
import { ownPricesOf, productIdsOf } from './price-order.ts';
import { readProducts } from '../../catalogue/stock/stock.ts';

export async function unbilledOf(scope: Scope, id: string): Promise<number> {
  return (await withUnbilled(scope, { id })).unbilled;
}

export async function orderTermsOf(scope: Scope, customerId: string): Promise<OrderTerms> {
  const [last] = await scope.db
    .select({ id: orders.id })
    .from(orders)
    .where(
      and(eq(orders.customerId, customerId), ne(orders.status, 'cancelled'), isNull(orders.replacesOrderId)),
    )
    .orderBy(desc(orders.seq))
    .limit(1);
  const lastLines = last
    ? (await linesOfOrders(scope, [last.id])).filter(({ unitPrice }) => unitPrice > 0)
    : [];
  const catalogue = await readProducts(scope, productIdsOf(lastLines));
  return {
    ...((await ownPricesOf(scope, customerId)) ?? { prices: {} }),
    unbilled: await unbilledOf(scope, customerId),
    lastLines,
    lastProducts: [...catalogue.values()].filter(({ archived }) => !archived),
  };
}
