// What a store has on sale. Browsing walks an index of listed products, so its cost does not grow with their number.
import type { Unit } from '@pedhi/core/rules/quantity';
import { and, asc, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { containing } from '../../../db/paging.ts';
import { inStore, products } from '../../../db/schema/products.ts';
import type { Scope } from '../../../db/scope.ts';
import { coverPhotoId } from './pictures.ts';

const PAGE_SIZE = 24;
const MOST_CATEGORIES = 60;
const MOST_SEARCH_WORDS = 6;

export interface ShelfItem {
  id: string;
  name: string;
  unit: Unit;
  company: string | null;
  price: number;
  priceIncludesTax: boolean;
  gstRate: number;
  stock: number;
  photoId: string | null;
}

export const shelfColumns = {
  id: products.id,
  name: products.name,
  unit: products.unit,
  company: products.company,
  price: products.price,
  priceIncludesTax: products.priceIncludesTax,
  gstRate: products.gstRate,
  stock: products.stock,
  photoId: coverPhotoId,
};

export interface ShelfQuery {
  q?: string;
  category?: string;
  /** The product that the page follows, or leads up to. */
  after?: string;
  before?: string;
}

export interface Shelf {
  items: ShelfItem[];
  hasEarlier: boolean;
  hasLater: boolean;
}

// Hops along the index from one category to the next, where DISTINCT would read every product.
// A category is spelt as its first product spells it.
const CATEGORIES = sql`(
  with recursive hop (key, name) as (
    (select category_key, category from ${products} where ${inStore} and category_key is not null
      order by category_key, search_text limit 1)
    union all
    select next.* from hop, lateral (select category_key, category from ${products}
      where ${inStore} and category_key > hop.key order by category_key, search_text limit 1) next
  ) select key, name from hop limit ${MOST_CATEGORIES}) categories`;

/** A search finds the products whose name or category has all of its words, in any order. */
export async function shelfOf({ db }: Scope, { q, category, after, before }: ShelfQuery): Promise<Shelf> {
  const patterns = q ? q.split(/\s+/).slice(0, MOST_SEARCH_WORDS).map(containing) : undefined;
  const place = sql`(${products.searchText}, ${products.id})`;
  const placeOf = (id: string): SQL =>
    sql`((select edge.search_text from ${products} edge where edge.id = ${id}), ${id})`;
  const rows = await db
    .select(shelfColumns)
    .from(products)
    .where(
      and(
        inStore,
        category ? eq(products.categoryKey, sql`lower(${category})`) : undefined,
        patterns &&
          sql`(${products.searchText} like all (${sql.param(patterns)}) or ${products.categoryKey} = any(array(
            select key from ${CATEGORIES} where key like all (${sql.param(patterns)}))))`,
        after ? sql`${place} > ${placeOf(after)}` : undefined,
        before ? sql`${place} < ${placeOf(before)}` : undefined,
      ),
    )
    .orderBy(...[products.searchText, products.id].map(before ? desc : asc))
    .limit(PAGE_SIZE + 1);
  const items = rows.slice(0, PAGE_SIZE);
  const hasMore = rows.length > PAGE_SIZE;
  return before
    ? { items: items.reverse(), hasEarlier: hasMore, hasLater: true }
    : { items, hasEarlier: after !== undefined, hasLater: hasMore };
}

export async function categoriesOnSale({ db }: Scope): Promise<string[]> {
  return (await db.select({ name: sql<string>`name` }).from(CATEGORIES)).map(({ name }) => name);
}

export type DescribedItem = ShelfItem & { category: string | null; description: string | null };

/** Leaves out whatever is unlisted, archived or another store's. */
export function itemsOnSale({ db }: Scope, ids: string[]): Promise<DescribedItem[]> {
  return db
    .select({ ...shelfColumns, category: products.category, description: products.description })
    .from(products)
    .where(and(inStore, inArray(products.id, ids)));
}
