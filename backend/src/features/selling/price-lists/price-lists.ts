// What pricing an order needs of price lists.
import type { ListPrices } from '@pedhi/core/rules/customer-prices';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { listPrices } from '../../../db/schema/list-prices.ts';
import { priceLists } from '../../../db/schema/outlet-terms.ts';
import type { Scope } from '../../../db/scope.ts';

const isOn = ({ business }: Scope): boolean => business.tradeFeatures.includes('schemes');

/** By list, with the prices of these products or of all. There are none while the feature is switched off. */
export async function readListPrices(
  scope: Scope,
  listIds: (string | null)[],
  productIds?: string[],
): Promise<Map<string | null, ListPrices & { id: string }>> {
  const ids = [...new Set(listIds)].filter((id) => id !== null);
  if (ids.length === 0 || !isOn(scope)) return new Map();
  const { productId, price, priceIncludesTax, priceListId } = listPrices;
  const priced = sql`filter (where ${productId} is not null)`;
  const rows = await scope.db
    .select({
      id: priceLists.id,
      percentOff: priceLists.percentOff,
      prices: sql<Record<string, number>>`coalesce(json_object_agg(${productId}, ${price}) ${priced}, '{}')`,
      pricesIncludeTax: sql<
        Record<string, boolean>
      >`coalesce(json_object_agg(${productId}, ${priceIncludesTax}) ${priced}, '{}')`,
    })
    .from(priceLists)
    .leftJoin(
      listPrices,
      and(eq(priceListId, priceLists.id), productIds && sql`${productId} = any(${sql.param(productIds)})`),
    )
    .where(inArray(priceLists.id, ids))
    .groupBy(priceLists.businessId, priceLists.id);
  return new Map(rows.map((list) => [list.id, list]));
}

export async function listRevisions(scope: Scope): Promise<{ id: string; revision: number }[]> {
  const { id, revision } = priceLists;
  return isOn(scope) ? scope.db.select({ id, revision }).from(priceLists).orderBy(id) : [];
}
