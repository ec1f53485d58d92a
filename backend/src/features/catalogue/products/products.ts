// What holds for a product however it is changed: by its form or by an import.
import type { Product } from '@pedhi/core/api/catalogue/products';
import { getTableColumns, or, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { schemes } from '../../../db/schema/schemes.ts';
import { orderLines } from '../../../db/schema/orders.ts';
import { products } from '../../../db/schema/products.ts';
import { standingChangeLines, standingLines } from '../../../db/schema/standing-orders.ts';
import { stockLevels } from '../../../db/schema/stock.ts';
import type { Scope } from '../../../db/scope.ts';
import type { Change } from '../../team/audit/audit.ts';

/** Includes what has run out. */
export const isLowOnStock = sql`${products.lowOnStock}`;

/** Group by `companyGroup` and show `companyName`, the spelling that most of its products have. */
export const companyGroup = sql<string | null>`lower(${products.company})`;
export const companyName = sql<string | null>`mode() within group (order by ${products.company})`;

export function isOfCompany(name: SQL | string): SQL {
  return sql`${companyGroup} = lower(${name})`;
}

const { styleId, size, colour, choicePosition, ...unstyled } = getTableColumns(products);
const { description, lowOnStock, skuKey, searchText, nameHash, skuHash, changedIn, editedIn, ...listed } =
  unstyled;
export const listedProductColumns = listed;

/** The ids of the products whose unit can no longer change, because stock or orders are counted in it. */
export async function withFixedUnit(
  { db }: Scope,
  candidates: Pick<Product, 'id' | 'stock'>[],
): Promise<Set<string>> {
  const fixed = new Set(candidates.filter(({ stock }) => stock > 0).map(({ id }) => id));
  const others = candidates.map(({ id }) => id).filter((id) => !fixed.has(id));
  if (others.length === 0) return fixed;
  // `limit 1` stops at the product's first line, however many orders have it.
  const isOn = (lines: PgTable): SQL => sql`(select true from ${lines} where product_id = asked.id limit 1)`;
  const used = await db
    .select({ id: sql<string>`asked.id` })
    .from(sql`unnest(${sql.param(others)}::uuid[]) asked (id)`)
    .where(or(...[stockLevels, orderLines, schemes, standingLines, standingChangeLines].map(isOn)));
  for (const { id } of used) fixed.add(id);
  return fixed;
}

type Priced = Pick<Product, 'id' | 'name' | 'price' | 'gstRate'> & { priceIncludesTax?: boolean };

export function priceChanges(before: Priced, after: Priced): Change[] {
  const about = { recordId: after.id, subject: after.name };
  return [
    { ...about, action: 'price_changed', before: before.price, after: after.price },
    {
      ...about,
      action: 'price_includes_tax_changed',
      before: before.priceIncludesTax,
      after: after.priceIncludesTax ?? before.priceIncludesTax,
    },
    { ...about, action: 'gst_rate_changed', before: before.gstRate, after: after.gstRate },
  ];
}
