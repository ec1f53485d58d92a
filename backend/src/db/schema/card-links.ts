// Card links, and each business's key at the gateway.
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, moment, paise } from './columns.ts';
import { payments } from './payments.ts';
import { owned, ownedBy, refersTo } from './tenancy.ts';

export const cardLinks = pgTable(
  'card_links',
  {
    ...owned(),
    paymentId: uuid().notNull(),
    /** Null until the gateway has answered. */
    url: text(),
    /** Where the gateway sends a shopper afterwards. */
    returnUrl: text(),
    sentTo: text(),
    /** Set when the gateway says that another amount was paid than was asked for. */
    reportedAmount: paise(),
    expiresAt: moment().notNull(),
    /** When to ask the gateway about the link again. Null once the link is finished. */
    nextCheckAt: moment(),
  },
  (table) => [
    ...ownedBy(table, table.paymentId),
    refersTo(table, table.paymentId, payments),
    index('card_links_to_check')
      .on(table.nextCheckAt)
      .where(sql`next_check_at is not null`),
  ],
);

export const gatewayKeys = pgTable(
  'gateway_keys',
  { ...owned(), sealedKey: bytes().notNull(), savedAt: moment().notNull() },
  (table) => ownedBy(table),
);
