// What a store has on sale. Browsing walks an index of listed products, so its cost does not grow with their number.
import type { Unit } from '@pedhi/core/rules/quantity';
import { and, asc, desc, sql, type SQL } from 'drizzle-orm';
import { containing } from '../../../db/paging.ts';
import { isAnyOf, prepared } from '../../../db/prepared.ts';
import { inStore, products } from '../../../db/schema/products.ts';
import type { Scope } from '../../../db/scope.ts';
import { type Style, stylesOf } from './choices-on-sale.ts';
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
  styleId: string | null;
  size: string | null;
  colour: string | null;
}

/** A product that stands for all its sizes and colours, if it has any. */
export type ShelfListing = ShelfItem & { style?: Style };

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
  styleId: products.styleId,
  size: products.size,
  colour: products.colour,
};

export interface ShelfQuery {
  q?: string;
  category?: string;
  /** The product that the page follows, or leads up to. */
  after?: string;
  before?: string;
}

export interface Shelf {
  items: ShelfListing[];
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

const selectShelf = prepared<Omit<ShelfQuery, 'q'> & { patterns?: string[] }>()((db, given) => {
  const { patterns, category, after, before } = given;
  const namedCategories =
    patterns &&
    db
      .$with('named_categories', {})
      .as(sql`select key from ${CATEGORIES} where key like all (${patterns}::text[])`);
  // Its columns name no table, so that it reads alike for a product and for the others of its listing.
  const isWanted = and(
    inStore,
    category && sql`category_key = lower(${category})`,
    patterns &&
      sql`(search_text like all (${patterns}::text[]) or category_key = any(array(table named_categories)))`,
  );
  const place = sql`(${products.searchText}, ${products.id})`;
  const placeOf = (id: SQL): SQL =>
    sql`((select edge.search_text from ${products} edge where edge.id = ${id}), ${id}::uuid)`;
  const standsForListing = sql`case when products.style_id is null then true else products.id = (
    select other.id from ${products} other where other.style_id = products.style_id and ${isWanted}
    order by other.search_text, other.id limit 1) end`;
  return db
    .with(...(namedCategories ? [namedCategories] : []))
    .select(shelfColumns)
    .from(products)
    .where(
      and(
        isWanted,
        standsForListing,
        after && sql`${place} > ${placeOf(after)}`,
        before && sql`${place} < ${placeOf(before)}`,
      ),
    )
    .orderBy(...[products.searchText, products.id].map(before ? desc : asc))
    .limit(PAGE_SIZE + 1);
});

/**
 * A search finds the products whose name or category has all of its words, in any order. Of a listing's sizes and
 * colours, the first that is found stands for them all.
 */
export async function shelfOf(scope: Scope, { q, category, after, before }: ShelfQuery): Promise<Shelf> {
  const patterns = q ? q.split(/\s+/).slice(0, MOST_SEARCH_WORDS).map(containing) : undefined;
  const rows = await selectShelf(scope.db, { patterns, category, after, before });
  const styles = await stylesOf(scope, rows);
  const items = rows.slice(0, PAGE_SIZE).map((row) => ({ ...row, style: styles.get(row.styleId) }));
  const hasMore = rows.length > PAGE_SIZE;
  return before
    ? { items: items.reverse(), hasEarlier: hasMore, hasLater: true }
    : { items, hasEarlier: after !== undefined, hasLater: hasMore };
}

export async function categoriesOnSale({ db }: Scope): Promise<string[]> {
  return (await db.select({ name: sql<string>`name` }).from(CATEGORIES)).map(({ name }) => name);
}

export type DescribedItem = ShelfItem & { category: string | null; description: string | null };

const selectOnSale = prepared<{ ids: string[] }>()((db, { ids }) =>
  db
    .select({ ...shelfColumns, category: products.category, description: products.description })
    .from(products)
    .where(and(inStore, isAnyOf(products.id, ids))),
);

/** Leaves out whatever is unlisted, archived or another store's. */
export function itemsOnSale({ db }: Scope, ids: string[]): Promise<DescribedItem[]> {
  return selectOnSale(db, { ids });
}

export function isInStock({ stock, style }: ShelfListing): boolean {
  return style ? style.choices.some((choice) => choice.stock > 0) : stock > 0;
}
