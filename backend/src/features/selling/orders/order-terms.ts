// What a new order for a customer starts from: their own prices, their credit and their last order.
import type { OrderTerms } from '@pedhi/core/api/selling/orders';
import { and, desc, eq, isNull, ne } from 'drizzle-orm';
import { orders } from '../../../db/schema/orders.ts';
import type { Scope } from '../../../db/scope.ts';
import { withUnbilled } from '../../catalogue/balances/unbilled.ts';
import { linesOfOrders } from './orders.ts';
import { productIdsOf } from './price-order.ts';
import { readProducts } from '../../catalogue/stock/stock.ts';
import type { CustomerRow } from '../../catalogue/balances/balances.ts';
import { pricesFor } from '../customer-prices/customer-prices.ts';
import { readListPrices } from '../price-lists/price-lists.ts';
import { usualGoodsOf } from './usual-goods.ts';

export async function unbilledOf(scope: Scope, id: string): Promise<number> {
  return (await withUnbilled(scope, { id })).unbilled;
}

export async function orderTermsOf(scope: Scope, customer: CustomerRow): Promise<OrderTerms> {
  const customerId = customer.id;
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
  const usual = (await usualGoodsOf(scope, [customerId])).get(customerId) ?? [];
  const catalogue = await readProducts(scope, productIdsOf([...lastLines, ...usual]));
  return {
    ...((await pricesFor(scope, [customerId])).get(customerId) ?? { prices: {} }),
    list: (await readListPrices(scope, [customer.priceListId])).get(customer.priceListId),
    usual,
    unbilled: await unbilledOf(scope, customerId),
    lastLines,
    lastProducts: [...catalogue.values()].filter(({ archived }) => !archived),
  };
}
