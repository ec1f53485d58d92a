// What a customer can be put in: a group, for schemes, and a price list.
import { sql } from 'drizzle-orm';
import { integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { percent } from './columns.ts';
import { ownedBy, record } from './tenancy.ts';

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
