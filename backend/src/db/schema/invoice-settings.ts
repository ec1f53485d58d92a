// A business's invoice settings. It has no row until the Owner first changes one.
import { boolean, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { owned, ownedBy } from './tenancy.ts';

export const invoiceSettings = pgTable(
  'invoice_settings',
  {
    ...owned(),
    prefix: text().notNull(),
    dueDays: integer().notNull(),
    invoiceOnDispatch: boolean().notNull(),
    upiId: text(),
    bankName: text(),
    accountName: text(),
    accountNumber: text(),
    ifsc: text(),
    terms: text(),
  },
  (table) => ownedBy(table),
);
