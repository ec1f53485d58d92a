// Standing orders, the changes that customers ask for, and the order that each one made for each day.
import type { Wording } from '@pedhi/core/rules/language';
import { DEFAULT_CUT_OFF, type Wanted } from '@pedhi/core/rules/standing-orders';
import { boolean, date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { arrival } from './columns.ts';
import { customers } from './customers.ts';
import { orders } from './orders.ts';
import { owned, ownedBy, record, refersTo } from './tenancy.ts';

export const standingOrders = pgTable(
  'standing_orders',
  {
    ...record(),
    seq: arrival(),
    customerId: uuid().notNull(),
    assignedTo: uuid(),
    lines: jsonb().$type<(Wanted & { weekdays: number[] })[]>().notNull(),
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

export const standingChanges = pgTable(
  'standing_changes',
  {
    ...record(),
    seq: arrival(),
    standingOrderId: uuid().notNull(),
    from: date().notNull(),
    until: date(),
    lines: jsonb().$type<Wanted[]>().notNull(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.standingOrderId, standingOrders),
    index('standing_changes_by_order').on(table.businessId, table.standingOrderId, table.until),
  ],
);

/** The products that each standing order or change names. Triggers on both keep it. */
export const standingProducts = pgTable(
  'standing_products',
  { ...owned(), productId: uuid().notNull(), namedBy: uuid().notNull() },
  (table) => ownedBy(table, table.productId, table.namedBy),
);

/** The key is what makes a day's order once. A row has the order, or else why it could not be made. */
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
