// The months that the accountant has marked as filed.
import type { FiledCredit } from '@pedhi/core/rules/input-credit';
import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';
import { owned, ownedBy } from './tenancy.ts';

export const filedMonths = pgTable(
  'filed_months',
  {
    ...owned(),
    month: text().notNull(),
    filedAt: moment().notNull(),
    /** Null when no input credit was on record. */
    credit: jsonb().$type<FiledCredit>(),
  },
  (table) => ownedBy(table, table.month),
);
