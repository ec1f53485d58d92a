// What goods cost. Only `givenCosts` is entered by anyone: the other two tables are worked out from documents.
import { SALES_CHANNELS } from '@pedhi/core/api/office/profit';
import { COST_KINDS } from '@pedhi/core/rules/costing';
import { sql } from 'drizzle-orm';
import { bigint, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { arrival, moment, paise, quantity } from './columns.ts';
import { products } from './products.ts';
import { owned, ownedBy, refersTo } from './tenancy.ts';

/** The cost of one unit, for goods that came with no bill. Goods take the first whose `through` reaches their movement. */
export const givenCosts = pgTable(
  'given_costs',
  {
    ...owned(),
    productId: uuid().notNull(),
    /** The `seq` of the product's latest movement when the cost was asked for. */
    through: bigint({ mode: 'number' }).notNull(),
    cost: paise().notNull(),
    givenBy: uuid(),
    givenAt: moment().notNull(),
  },
  (table) => [...ownedBy(table, table.productId, table.through), refersTo(table, table.productId, products)],
);

/** Stands for the product of a free-text line. */
export const NO_PRODUCT = '00000000-0000-0000-0000-000000000000';

/** Each product's replay, kept so that reports only add up. Call `recost` before reading it. */
export const costEntries = pgTable(
  'cost_entries',
  {
    ...owned(),
    productId: uuid().notNull(),
    day: date().notNull(),
    /** Its place among the product's entries of that day, once sorted. */
    position: integer().notNull(),
    /** The change in the stock's value. */
    value: paise().notNull(),
    /** Before GST: what the customer was charged, or what the supplier gives back. */
    amount: paise().notNull(),
    valueAfter: paise().notNull(),
    kind: text({ enum: COST_KINDS }).notNull(),
    qty: quantity().notNull(),
    uncosted: quantity().notNull(),
    qtyAfter: quantity().notNull(),
    uncostedAfter: quantity().notNull(),
    /** These are set for a sale and its credits. `saleId` is the order, or else the typed invoice. */
    saleId: uuid(),
    customerId: uuid(),
    channel: text({ enum: SALES_CHANNELS }),
    sellerId: uuid(),
  },
  (table) => [
    ...ownedBy(table, table.productId, table.day, table.position),
    index('cost_entries_by_day').on(table.businessId, table.day),
    index('cost_entries_uncosted')
      .on(table.businessId, table.productId)
      .where(sql`uncosted <> 0`),
  ],
);

/** Products whose entries are out of date from a day on. Triggers add rows and never change one, so no sale waits here. */
export const staleCosts = pgTable(
  'stale_costs',
  { ...owned(), seq: arrival(), productId: uuid().notNull(), since: date().notNull() },
  (table) => ownedBy(table, table.productId, table.seq),
);
