// The HSN code to report in a month's return for goods that were billed under a wrong one.
import { pgTable, text } from 'drizzle-orm/pg-core';
import { owned, ownedBy } from './tenancy.ts';

export const hsnCorrections = pgTable(
  'hsn_corrections',
  {
    ...owned(),
    month: text().notNull(),
    hsn: text().notNull(),
    description: text().notNull(),
    reportedAs: text().notNull(),
  },
  (table) => ownedBy(table, table.month, table.hsn, table.description),
);
