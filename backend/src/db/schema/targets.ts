// What a salesperson is to sell and collect in a month.
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { paise } from './columns.ts';
import { owned, ownedBy } from './tenancy.ts';

export const targets = pgTable(
  'targets',
  {
    ...owned(),
    month: text().notNull(),
    userId: uuid().notNull(),
    sales: paise().notNull(),
    collections: paise().notNull(),
  },
  (table) => ownedBy(table, table.month, table.userId),
);
