// A business's invoice settings. It has no row until the Owner first changes one.
import { boolean, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';
import { owned, ownedBy } from './tenancy.ts';

export const invoiceSettings = pgTable(
  'invoice_settings',
  {
    ...owned(),
    prefix: text().notNull(),
    dueDays: integer().notNull(),
    invoiceOnDispatch: boolean().notNull(),
    eInvoicing: boolean().notNull().default(false),
    /** The start of the day on which it was first switched on. Earlier documents need no IRN. */
    eInvoicingSince: moment(),
    upiId: text(),
    bankName: text(),
    accountName: text(),
    accountNumber: text(),
    ifsc: text(),
    terms: text(),
  },
  (table) => ownedBy(table),
);
