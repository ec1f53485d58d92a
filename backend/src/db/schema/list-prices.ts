// A product's price in a price list.
import { boolean, pgTable, uuid } from 'drizzle-orm/pg-core';
import { paise } from './columns.ts';
import { priceLists } from './outlet-terms.ts';
import { products } from './products.ts';
import { owned, ownedBy, refersTo } from './tenancy.ts';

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
