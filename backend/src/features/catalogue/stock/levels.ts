// Reads what is on hand: of one product, of a page of products, and by batch.
import type { Batch } from '@pedhi/core/api/catalogue/batches';
import type { StockedProduct, StockLevel } from '@pedhi/core/api/catalogue/godowns';
import { addDays, type Day } from '@pedhi/core/rules/calendar';
import { EXPIRY_WARNING_DAYS } from '@pedhi/core/rules/stock-lots';
import { and, eq, getTableColumns, or, type SQL, sql } from 'drizzle-orm';
import { alphabetical, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { productSearch } from '../../../db/product-search.ts';
import { products } from '../../../db/schema/products.ts';
import { batches, places, stockLevels } from '../../../db/schema/stock.ts';
import type { Scope } from '../../../db/scope.ts';

const levelsAsJson = (which: SQL | undefined): SQL<StockLevel[]> => sql`(
  select coalesce(json_agg(lot order by "expiresOn", seq nulls first, "placeName", condition desc), '[]') from (
    select place_id as "placeId", place.name as "placeName", batch_id as "batchId", batch.number as "batchNumber",
      batch.seq, batch.mrp, batch.expires_on as "expiresOn", batch.price, condition, on_hand as "onHand", reserved
    from ${stockLevels} join ${places} place on place.id = place_id left join ${batches} batch on batch.id = batch_id
    where stock_levels.product_id = products.id and ${which ?? sql`true`}) lot)`;

const { id, name, sku, unit, packSize } = products;

export async function getProductStock({ db }: Scope, productId: string): Promise<StockedProduct> {
  return found(
    await db
      .select({ id, name, sku, unit, packSize, levels: levelsAsJson(undefined) })
      .from(products)
      .where(eq(id, productId)),
  );
}

const lotsShown = ({ placeId, unsaleable }: { placeId?: SQL; unsaleable?: SQL }): SQL | undefined =>
  and(placeId && sql`place_id = ${placeId}`, unsaleable && sql`condition <> 'saleable'`);

const isOurs = (placeId: SQL): SQL => sql`exists (select from ${places} where places.id = ${placeId})`;

/** `all` adds the products that are still sold and have nothing on hand, which a count may yet find. */
export const pageOfStock = pagedList<{ placeId?: string; unsaleable?: true; all?: true; barcode?: string }>()(
  {
    select: (db, sortColumns, filters) =>
      db
        .select({ id, name, sku, unit, packSize, levels: levelsAsJson(lotsShown(filters)), ...sortColumns })
        .from(products)
        .$dynamic(),
    where: (filters) =>
      or(
        filters.all && and(sql`not ${products.archived}`, filters.placeId && isOurs(filters.placeId)),
        sql`exists (select from ${stockLevels} where stock_levels.product_id = products.id and ${lotsShown(filters) ?? sql`true`})`,
      ),
    search: productSearch,
    sort: alphabetical(products.searchText, products.id),
  },
);

const withGoods = sql`select batch_id from ${stockLevels} where batch_id is not null`;

export const lastWarningDay = (today: Day): Day => addDays(today, EXPIRY_WARNING_DAYS);

/** Batches on hand that expire by that day, or have expired. */
export const expiresBy = (day: Day | SQL): SQL =>
  sql`batches.id in (${withGoods}) and batches.expires_on <= ${day}`;

/** Subqueries rather than a join, so that only a page's products are looked up. */
const batchColumns = {
  ...getTableColumns(batches),
  name: sql<string>`(select name from ${products} where products.id = batches.product_id)`,
  unit: sql<Batch['unit']>`(select unit from ${products} where products.id = batches.product_id)`,
  onHand: sql<number>`(select coalesce(sum(on_hand), 0) from ${stockLevels} where batch_id = batches.id)`,
};

export const pageOfBatches = pagedList<{ until?: Day }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...batchColumns, ...sortColumns })
      .from(batches)
      .$dynamic(),
  // Most batches are sold out. The array makes PostgreSQL fetch the others by id, and not read through them all.
  where: ({ until }) => (until ? expiresBy(until) : sql`batches.id = any(array(${withGoods}))`),
  search: (pattern) => sql`(lower(batches.number) like ${pattern}
    or batches.product_id in (select id from ${products} where search_text like ${pattern}))`,
  sort: alphabetical(sql`coalesce(${batches.expiresOn}::text, '9999-12-31')`, batches.id),
});

export async function getBatch({ db }: Scope, batchId: string): Promise<Omit<Batch, 'version'>> {
  return found(await db.select(batchColumns).from(batches).where(eq(batches.id, batchId)));
}
