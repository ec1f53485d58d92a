// The name that an account has in Tally. It is kept from the first export on, so that renaming a customer opens no second ledger.
import { pgTable, text } from 'drizzle-orm/pg-core';
import { owned, ownedBy } from './tenancy.ts';

export const tallyLedgers = pgTable(
  'tally_ledgers',
  { ...owned(), account: text().notNull(), name: text().notNull() },
  (table) => ownedBy(table, table.account),
);
