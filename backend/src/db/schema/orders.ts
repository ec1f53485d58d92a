// Orders and their priced lines.
import type { ShipTo } from '@pedhi/core/api/orders';
import { ORDER_SOURCES, ORDER_STATUSES } from '@pedhi/core/rules/order-states';
import { index, pgTable, jsonb, text, uuid } from 'drizzle-orm/pg-core';
import { arrival, moment, paise, quantity } from './columns.ts';
import { customers } from './customers.ts';
import { products } from './products.ts';
import { pricedLineColumns, totalColumns } from './sale-columns.ts';
import { owned, ownedBy, record, refersTo } from './tenancy.ts';

export const orders = pgTable(
  'orders',
  {
    ...record(),
    seq: arrival(),
    number: text().notNull(),
    source: text({ enum: ORDER_SOURCES }).notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    customerId: uuid().notNull(),
    /** Where the goods go when that is not the customer's own address. */
    shipTo: jsonb().$type<ShipTo>(),
    placeOfSupply: text().notNull(),
    billDiscount: paise().notNull().default(0),
    shipping: paise().notNull().default(0),
    ...totalColumns(),
    note: text(),
    /** Set on the zero-price order of an exchange, which gets no invoice. */
    replacesOrderId: uuid(),
    /** The order's one live invoice. */
    invoiceId: uuid(),
    createdBy: uuid(),
    createdAt: moment().notNull(),
    deliveredAt: moment(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.customerId, customers),
    index('orders_newest').on(table.businessId, table.seq),
    index('orders_by_status').on(table.businessId, table.status, table.seq),
    index('orders_by_customer').on(table.businessId, table.customerId, table.seq),
  ],
);

export const orderLines = pgTable(
  'order_lines',
  {
    ...owned(),
    orderId: uuid().notNull(),
    productId: uuid().notNull(),
    ...pricedLineColumns(),
    /** What the customer has kept is `qty` less these two: turned away at the door, and sent back later. */
    refusedQty: quantity().notNull().default(0),
    returnedQty: quantity().notNull().default(0),
  },
  (table) => [
    ...ownedBy(table, table.orderId, table.position),
    refersTo(table, table.orderId, orders),
    refersTo(table, table.productId, products),
  ],
);
