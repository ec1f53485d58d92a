// People and their sign-ins. These sit in a schema that a business's transaction cannot reach.
import { LANGUAGES } from '@pedhi/core/rules/language';
import { bigint, index, integer, pgSchema, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';

export const accounts = pgSchema('accounts');

export const users = accounts.table('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  name: text().notNull(),
  phone: text(),
  language: text({ enum: LANGUAGES }).notNull().default('en'),
  createdAt: moment().notNull(),
});

export const signInCodes = accounts.table('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: moment().notNull(),
});

export const sessions = accounts.table(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash'),
    createdAt: moment().notNull(),
    lastUsedAt: moment().notNull(),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);

/** In the shape that rate-limiter-flexible reads and writes. */
export const rateLimits = accounts.table('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
