// The months that the accountant has marked as filed.
import { pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';
import { owned, ownedBy } from './tenancy.ts';

export const filedMonths = pgTable(
  'filed_months',
  { ...owned(), month: text().notNull(), filedAt: moment().notNull() },
  (table) => ownedBy(table, table.month),
);
