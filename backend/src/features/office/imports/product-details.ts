// What a product's row in a list holds besides the product itself: its cost, its prices in lists, and its lots.
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { inBatches, STATEMENT_ROWS } from '../../../batches.ts';
import { isAmong } from '../../../db/rows.ts';
import { products } from '../../../db/schema/products.ts';
import { batches, places, stockLevels } from '../../../db/schema/stock.ts';
import type { Scope } from '../../../db/scope.ts';
import type { LotFields } from './goods-columns.ts';
import type { ListPrice } from './price-lists.ts';

export interface ProductDetails {
  /** The cost last given for goods that came with no bill, and the last movement that it reaches. */
  cost?: number | null;
  costThrough?: number | null;
  /** Something other than its opening has happened to its stock. */
  hasTraded?: boolean | null;
  /** It opened with goods in a batch, or outside the main godown. */
  hasLots?: boolean | null;
  listPrices?: Record<string, ListPrice>;
}

const lastGiven = (column: 'cost' | 'through'): SQL<number | null> =>
  sql<
    number | null
  >`(select ${sql.raw(column)} from given_costs where product_id = products.id order by through desc limit 1)`;

const DETAILS = {
  id: products.id,
  cost: lastGiven('cost'),
  costThrough: lastGiven('through'),
  hasTraded: sql<boolean | null>`(select true from stock_movements
    where product_id = products.id and kind not in ('opening', 'set_aside') limit 1)`,
  hasLots: sql<boolean | null>`(select true from stock_movements
    where product_id = products.id and kind = 'opening' and (batch_id is not null or place_id <> business_id) limit 1)`,
  // By way of the lists, since a price's key begins with its list.
  listPrices: sql<Record<string, ListPrice>>`(
    select coalesce(json_object_agg(price_lists.id, own), '{}') from price_lists, lateral (
      select price, price_includes_tax as "priceIncludesTax" from list_prices
      where price_list_id = price_lists.id and product_id = products.id limit 1) own)`,
};

/** Adds the details to the products themselves. */
export async function withDetails<Product extends { id: string }>(
  { db }: Scope,
  saved: Product[],
): Promise<(Product & ProductDetails)[]> {
  for await (const batch of inBatches(saved, STATEMENT_ROWS)) {
    const byId = new Map(batch.map((product) => [product.id, product]));
    const rows = await db
      .select(DETAILS)
      .from(products)
      .where(isAmong(products.id, [...byId.keys()]));
    for (const details of rows) Object.assign(byId.get(details.id) ?? {}, details);
  }
  return saved;
}

export type FreeLot = LotFields & { productId: string; stock: number };

/** The lots that make up these products' `stock`. */
export async function freeLotsOf({ db }: Scope, productIds: string[]): Promise<FreeLot[]> {
  const stock = sql<number>`(${stockLevels.onHand} - ${stockLevels.reserved})::float`;
  const lots = await db
    .select({ productId: stockLevels.productId, stock, godown: places.name, batch: batches })
    .from(stockLevels)
    .innerJoin(places, and(eq(places.id, stockLevels.placeId), eq(places.kind, 'godown')))
    .leftJoin(batches, eq(batches.id, stockLevels.batchId))
    .where(
      and(
        isAmong(stockLevels.productId, productIds),
        eq(stockLevels.condition, 'saleable'),
        sql`${stock} > 0`,
      ),
    )
    .orderBy(batches.expiresOn, batches.number, places.name);
  return lots.map(({ batch, ...lot }) => ({
    ...lot,
    batch: batch?.number,
    expiresOn: batch?.expiresOn ?? undefined,
    batchMrp: batch?.mrp ?? undefined,
    batchPrice: batch?.price ?? undefined,
  }));
}
