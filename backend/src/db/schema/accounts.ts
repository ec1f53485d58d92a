// People and their sign-ins. These sit in a schema that a business's transaction cannot reach.
import { LANGUAGES } from '@pedhi/core/rules/language';
import { bigint, index, integer, pgSchema, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { arrival, bytes, moment } from './columns.ts';

export const accounts = pgSchema('accounts');

export const users = accounts.table('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  name: text().notNull(),
  /** Only ever a verified number. */
  phone: text(),
  language: text({ enum: LANGUAGES }).notNull().default('en'),
  createdAt: moment().notNull(),
});

const ownUser = () => uuid().references(() => users.id, { onDelete: 'cascade' });

export const codes = accounts.table('codes', {
  /** What the code proves: an email, or a user's hold on a phone number. */
  claim: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: moment().notNull(),
});

export const sessions = accounts.table(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: arrival(),
    userId: ownUser().notNull(),
    deviceName: text(),
    tokenHash: text().notNull().unique('sessions_token_hash'),
    createdAt: moment().notNull(),
    lastUsedAt: moment().notNull(),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);

export const passkeys = accounts.table(
  'passkeys',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: arrival(),
    userId: ownUser().notNull(),
    credentialId: text().notNull().unique('passkeys_credential_id'),
    publicKey: bytes().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    /** The device on which the passkey was made. */
    deviceName: text(),
    createdAt: moment().notNull(),
    lastUsedAt: moment(),
  },
  (table) => [index('passkeys_by_user').on(table.userId)],
);

export const passkeyChallenges = accounts.table('passkey_challenges', {
  challenge: text().primaryKey(),
  userId: ownUser(),
  expiresAt: moment().notNull(),
});

/** In the shape that rate-limiter-flexible reads and writes. */
export const rateLimits = accounts.table('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
