// The goods a business sells. `stock` is what is free to sell, and only a movement changes it.
import { UNTAXED_KINDS } from '@pedhi/core/rules/pricing';
import { UNITS } from '@pedhi/core/rules/quantity';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { changeStamp, paise, percent, quantity, spellingOf } from './columns.ts';
import { containers } from './containers.ts';
import { ownedBy, record, refersTo } from './tenancy.ts';

export const inStore = sql`listed_in_store and not archived`;

/** One listing in the store. Its sizes and colours are the products that name it. */
export const styles = pgTable('styles', { ...record(), name: text().notNull() }, (table) =>
  ownedBy(table, table.id),
);

export const products = pgTable(
  'products',
  {
    ...record(),
    name: text().notNull(),
    sku: text().notNull(),
    hsn: text().notNull(),
    unit: text({ enum: UNITS }).notNull(),
    price: paise().notNull(),
    priceIncludesTax: boolean().notNull().default(false),
    gstRate: percent().notNull(),
    untaxedKind: text({ enum: UNTAXED_KINDS }).notNull().default('exempt'),
    stock: quantity().notNull().default(0),
    lowStockAt: quantity().notNull().default(0),
    listedInStore: boolean().notNull().default(false),
    /** The maker or brand. Names that differ only in case are one company. */
    company: text(),
    /** Includes tax. A batch may have its own. */
    mrp: paise(),
    barcode: text(),
    category: text(),
    description: text(),
    packSize: integer(),
    containerId: uuid(),
    /** These four are set on a product that is one choice of a listing. */
    styleId: uuid(),
    size: text(),
    colour: text(),
    choicePosition: integer(),
    archived: boolean().notNull().default(false),
    /** Includes what has run out. A column, so that its index is untouched by a sale that does not change it. */
    lowOnStock: boolean()
      .notNull()
      .generatedAlwaysAs(sql`stock <= low_stock_at`),
    skuKey: text()
      .notNull()
      .generatedAlwaysAs(sql`lower(sku)`),
    /** The store groups by this, so that "Drinks" and "drinks" are one shelf. */
    categoryKey: text().generatedAlwaysAs(sql`lower(category)`),
    /** Lists are both sorted and searched by this. */
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`lower(name || '  ' || sku)`),
    nameHash: spellingOf('name'),
    skuHash: spellingOf('sku'),
    changedIn: changeStamp(),
    /** Like `changedIn`, but left alone by a write that moves stock, so that a sale does not touch its index. */
    editedIn: changeStamp(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.containerId, containers),
    refersTo(table, table.styleId, styles),
    // Partial, so that PostgreSQL does not take it for a key. The stamp trigger makes a generated column count as
    // changed by every update, and a changed key takes a lock that deadlocks with the foreign keys of order lines.
    uniqueIndex('products_by_sku')
      .on(table.businessId, table.skuKey)
      .where(sql`sku_key is not null`),
    index('products_by_name').on(table.businessId, table.archived, table.searchText, table.id),
    index('products_low')
      .on(table.businessId, table.searchText, table.id)
      .where(sql`low_on_stock`),
    index('products_listed').on(table.businessId, table.searchText, table.id).where(inStore),
    index('products_listed_by_category')
      .on(table.businessId, table.categoryKey, table.searchText, table.id)
      .where(inStore),
    index('products_by_style')
      .on(table.businessId, table.styleId, table.searchText, table.id)
      .where(sql`style_id is not null`),
    index('products_by_name_hash').on(table.businessId, table.nameHash),
    index('products_by_sku_hash').on(table.businessId, table.skuHash),
    index('products_by_edit').on(table.businessId, table.editedIn),
    check('products_stock_not_negative', sql`stock >= 0`),
  ],
);
