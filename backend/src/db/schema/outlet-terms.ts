// What a customer can be put in: a group, for schemes, and a price list.
import { sql } from 'drizzle-orm';
import { boolean, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { paise, percent } from './columns.ts';
import { products } from './products.ts';
import { owned, ownedBy, record, refersTo } from './tenancy.ts';

export const outletGroups = pgTable('outlet_groups', { ...record(), name: text().notNull() }, (table) => [
  ...ownedBy(table, table.id),
  uniqueIndex('outlet_groups_by_name').on(table.businessId, sql`lower(name)`),
]);

export const priceLists = pgTable(
  'price_lists',
  {
    ...record(),
    name: text().notNull(),
    percentOff: percent().notNull().default(0),
    /** Raised by every change to the list or its prices, so that a phone fetches it only then. */
    revision: integer().notNull().default(0),
  },
  (table) => [
    ...ownedBy(table, table.id),
    uniqueIndex('price_lists_by_name').on(table.businessId, sql`lower(name)`),
  ],
);

export const listPrices = pgTable(
  'list_prices',
  {
    ...owned(),
    priceListId: uuid().notNull(),
    productId: uuid().notNull(),
    price: paise().notNull(),
    priceIncludesTax: boolean().notNull(),
  },
  (table) => [
    ...ownedBy(table, table.priceListId, table.productId),
    refersTo(table, table.priceListId, priceLists),
    refersTo(table, table.productId, products),
  ],
);
