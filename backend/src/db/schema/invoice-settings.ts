// A business's invoice settings. It has no row until the Owner first changes one.
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { owned, ownedBy } from './tenancy.ts';

export const invoiceSettings = pgTable(
  'invoice_settings',
  {
    ...owned(),
    prefix: text().notNull(),
    dueDays: integer().notNull(),
  },
  (table) => ownedBy(table),
);
