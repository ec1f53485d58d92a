// A price agreed with one customer.
import { boolean, pgTable, uuid } from 'drizzle-orm/pg-core';
import { paise } from './columns.ts';
import { customers } from './customers.ts';
import { products } from './products.ts';
import { owned, ownedBy, refersTo } from './tenancy.ts';

export const customerPrices = pgTable(
  'customer_prices',
  {
    ...owned(),
    customerId: uuid().notNull(),
    productId: uuid().notNull(),
    price: paise().notNull(),
    priceIncludesTax: boolean().notNull().default(false),
  },
  (table) => [
    ...ownedBy(table, table.customerId, table.productId),
    refersTo(table, table.customerId, customers),
    refersTo(table, table.productId, products),
  ],
);
