// The saved reply to each write that came with an Idempotency-Key.
import { json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';
import { owned, ownedBy } from './tenancy.ts';

export const replays = pgTable(
  'replays',
  {
    ...owned(),
    userId: uuid().notNull(),
    key: text().notNull(),
    fingerprint: text().notNull(),
    reply: json(),
    createdAt: moment().notNull(),
  },
  (table) => ownedBy(table, table.userId, table.key),
);
