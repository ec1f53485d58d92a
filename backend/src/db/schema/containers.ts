// Returnable containers, such as cylinders and crates.
import { pgTable, text } from 'drizzle-orm/pg-core';
import { paise } from './columns.ts';
import { ownedBy, record } from './tenancy.ts';

export const containers = pgTable(
  'containers',
  { ...record(), name: text().notNull(), deposit: paise().notNull() },
  (table) => ownedBy(table, table.id),
);
