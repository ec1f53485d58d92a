// The last number given out in each of a business's series.
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { owned, ownedBy } from './tenancy.ts';

export const counters = pgTable(
  'counters',
  {
    ...owned(),
    series: text().notNull(),
    last: integer().notNull(),
    /** The paise by which the series' documents have put CGST ahead of SGST. */
    cgstLead: integer().notNull().default(0),
  },
  (table) => ownedBy(table, table.series),
);
