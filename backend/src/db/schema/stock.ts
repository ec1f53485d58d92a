// Every change to a product's stock. A product's movements add up to its stock.
import { MOVEMENT_KINDS } from '@pedhi/core/api/catalogue/stock';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { arrival, changeStamp, moment, quantity } from './columns.ts';
import { products } from './products.ts';
import { owned, ownedBy, refersTo } from './tenancy.ts';

export const stockMovements = pgTable(
  'stock_movements',
  {
    ...owned(),
    seq: arrival(),
    productId: uuid().notNull(),
    kind: text({ enum: MOVEMENT_KINDS }).notNull(),
    /** Negative when stock fell. */
    qty: quantity().notNull(),
    stockAfter: quantity().notNull(),
    orderId: uuid(),
    reason: text(),
    createdBy: uuid(),
    at: moment().notNull(),
    changedIn: changeStamp(),
  },
  (table) => [
    ...ownedBy(table, table.productId, table.seq),
    refersTo(table, table.productId, products),
    index('stock_movements_by_change').on(table.businessId, table.changedIn),
  ],
);
