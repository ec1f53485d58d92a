// What the stock was worth at the end of a day. Goods count until they are invoiced.
import type { Download } from '@pedhi/core/api/fields';
import type { StockValue, ValuedProduct } from '@pedhi/core/api/office/profit';
import type { Day } from '@pedhi/core/rules/calendar';
import { shareOf } from '@pedhi/core/rules/costing';
import { sumBy } from '@pedhi/core/rules/exact';
import { addQuantities } from '@pedhi/core/rules/quantity';
import { sql } from 'drizzle-orm';
import { products } from '../../../db/schema/products.ts';
import { stockLevels } from '../../../db/schema/stock.ts';
import type { Scope } from '../../../db/scope.ts';
import { csvDownload } from '../../../spreadsheets/csv.ts';
import { sumOf } from './profit.ts';
import { stockAtEndOf } from './recost.ts';

/** Largest value first. The caller has run `recost`. */
function valuedProducts({ db }: Scope, on: Day): Promise<ValuedProduct[]> {
  return db
    .select({
      productId: products.id,
      name: products.name,
      sku: products.sku,
      company: products.company,
      unit: products.unit,
      qty: sql<number>`held.qty`,
      value: sql<number | null>`case when held.qty <> held.uncosted then held.value end`,
      uncostedQty: sql<number>`held.uncosted`,
    })
    .from(products)
    .crossJoinLateral(sql`${stockAtEndOf(sql`products.id`, sql`${on}::date`)} held`)
    .where(sql`held.qty <> 0`)
    .orderBy(sql`held.value desc`, products.searchText);
}

/** The value of what the books hold beyond what is on hand. */
async function valueGoneUnbilled({ db }: Scope, rows: ValuedProduct[]): Promise<number> {
  const levels = await db
    .select({ productId: stockLevels.productId, onHand: sumOf(stockLevels.onHand) })
    .from(stockLevels)
    .groupBy(stockLevels.productId);
  const onHand = new Map(levels.map((level) => [level.productId, level.onHand]));
  return sumBy(rows, ({ productId, qty, value, uncostedQty }) => {
    const costed = addQuantities(qty, -uncostedQty);
    const gone = Math.min(addQuantities(qty, -(onHand.get(productId) ?? 0)), costed);
    return gone > 0 ? shareOf(value ?? 0, gone, costed) : 0;
  });
}

export async function stockValueOn(scope: Scope, on: Day): Promise<StockValue> {
  const rows = await valuedProducts(scope, on);
  return {
    on,
    total: sumBy(rows, ({ value }) => value ?? 0),
    unbilled: on >= scope.today ? await valueGoneUnbilled(scope, rows) : null,
    products: rows.length,
    uncostedProducts: rows.filter(({ uncostedQty }) => uncostedQty !== 0).length,
    rows,
  };
}

export async function stockValueFile(scope: Scope, on: Day): Promise<Download> {
  return csvDownload(`Stock-value-${on}.csv`, [
    ['Product', 'SKU', 'Company', 'Quantity', 'Unit', 'Value', 'Quantity with no cost'],
    ...(await valuedProducts(scope, on)).map(({ name, sku, company, qty, unit, value, uncostedQty }) => [
      name,
      sku,
      company,
      qty,
      unit,
      value === null ? null : value / 100,
      uncostedQty || null,
    ]),
  ]);
}
