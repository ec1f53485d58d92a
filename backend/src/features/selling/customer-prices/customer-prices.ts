// What pricing an order needs of customers' own prices.
import type { OwnPrices } from '@pedhi/core/rules/customer-prices';
import { sql } from 'drizzle-orm';
import { prepared } from '../../../db/prepared.ts';
import { customerPrices } from '../../../db/schema/customer-prices.ts';
import type { Scope } from '../../../db/scope.ts';

const selectPrices = prepared<{ ids: string[] }>()((db, { ids }) =>
  db
    .select({
      customerId: customerPrices.customerId,
      prices: sql<Record<string, number>>`json_object_agg(product_id, price)`,
      pricesIncludeTax: sql<Record<string, boolean>>`json_object_agg(product_id, price_includes_tax)`,
    })
    .from(customerPrices)
    .where(sql`${customerPrices.customerId} = any(${ids})`)
    .groupBy(customerPrices.customerId),
);

/** A customer with no prices of their own is left out, as is everyone while the feature is switched off. */
export async function pricesFor(
  { db, business }: Scope,
  customerIds: string[],
): Promise<Map<string, OwnPrices>> {
  if (!business.tradeFeatures.includes('customer_prices')) return new Map();
  const rows = await selectPrices(db, { ids: customerIds });
  return new Map(rows.map(({ customerId, ...own }) => [customerId, own]));
}
