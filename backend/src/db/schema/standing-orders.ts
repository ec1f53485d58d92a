// Standing orders, the changes that customers ask for, and the order that each one made for each day.
import type { Wording } from '@pedhi/core/rules/language';
import { DEFAULT_CUT_OFF } from '@pedhi/core/rules/standing-orders';
import { boolean, date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { arrival, quantity } from './columns.ts';
import { customers } from './customers.ts';
import { orders } from './orders.ts';
import { products } from './products.ts';
import { owned, ownedBy, record, refersTo } from './tenancy.ts';

export const standingOrders = pgTable(
  'standing_orders',
  {
    ...record(),
    seq: arrival(),
    customerId: uuid().notNull(),
    assignedTo: uuid(),
    startsOn: date().notNull(),
    ended: boolean().notNull().default(false),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.customerId, customers),
    index('standing_orders_by_state').on(table.businessId, table.ended, table.seq),
    index('standing_orders_by_customer').on(table.businessId, table.customerId),
  ],
);

const goodsColumns = () => ({
  position: integer().notNull(),
  productId: uuid().notNull(),
  qty: quantity().notNull(),
});

export const standingLines = pgTable(
  'standing_lines',
  {
    ...owned(),
    standingOrderId: uuid().notNull(),
    ...goodsColumns(),
    /** 0 is Sunday. */
    weekdays: integer().array().notNull(),
    everyOtherDayFrom: date(),
  },
  (table) => [
    ...ownedBy(table, table.standingOrderId, table.position),
    refersTo(table, table.standingOrderId, standingOrders),
    refersTo(table, table.productId, products),
    index('standing_lines_by_product').on(table.businessId, table.productId),
  ],
);

/** A change with no lines is a pause. */
export const standingChanges = pgTable(
  'standing_changes',
  {
    ...record(),
    seq: arrival(),
    standingOrderId: uuid().notNull(),
    from: date().notNull(),
    until: date(),
    byCustomer: boolean().notNull().default(false),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.standingOrderId, standingOrders),
    index('standing_changes_by_order').on(table.businessId, table.standingOrderId, table.until),
  ],
);

export const standingChangeLines = pgTable(
  'standing_change_lines',
  { ...owned(), changeId: uuid().notNull(), ...goodsColumns() },
  (table) => [
    ...ownedBy(table, table.changeId, table.position),
    refersTo(table, table.changeId, standingChanges).onDelete('cascade'),
    refersTo(table, table.productId, products),
    index('standing_change_lines_by_product').on(table.businessId, table.productId),
  ],
);

/**
 * The primary key keeps a standing order from making two orders for one day. A row has the order, or why it could not
 * be made.
 */
export const standingRuns = pgTable(
  'standing_runs',
  {
    ...owned(),
    day: date().notNull(),
    standingOrderId: uuid().notNull(),
    orderId: uuid(),
    problem: jsonb().$type<Wording>(),
  },
  (table) => [
    ...ownedBy(table, table.day, table.standingOrderId),
    refersTo(table, table.standingOrderId, standingOrders),
    refersTo(table, table.orderId, orders),
  ],
);

export const standingSettings = pgTable(
  'standing_settings',
  { ...owned(), cutOff: text().notNull().default(DEFAULT_CUT_OFF) },
  (table) => ownedBy(table),
);
