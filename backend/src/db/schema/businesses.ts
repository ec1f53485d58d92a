// The business itself, and the policy that keeps every business inside its own space.
import type { TradeFeature } from '@pedhi/core/api/team/businesses';
import { type SQL, sql } from 'drizzle-orm';
import { boolean, integer, jsonb, type PgPolicy, pgPolicy, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';

/** The role that a business's transaction takes. Unlike the tables' owner, it cannot see past a policy. */
export const BUSINESS_ROLE = 'pedhi_business';

// Once a transaction that set `pedhi.business_id` has ended, PostgreSQL gives '' for it instead of null.
export const currentBusinessId: SQL = sql`nullif(current_setting('pedhi.business_id', true), '')::uuid`;

export function ownBusinessOnly(column: string): PgPolicy {
  return pgPolicy('own_business', {
    to: BUSINESS_ROLE,
    using: sql`${sql.raw(column)} = (select ${currentBusinessId})`,
  });
}

export const businesses = pgTable(
  'businesses',
  {
    id: uuid().primaryKey().defaultRandom(),
    legalName: text().notNull(),
    gstin: text(),
    stateCode: text().notNull(),
    address: text().notNull(),
    town: text(),
    pincode: text(),
    phone: text(),
    fssai: text(),
    fyStartMonth: integer().notNull(),
    composition: boolean().notNull().default(false),
    equalHalves: boolean().notNull().default(false),
    gstRates: jsonb().$type<number[]>().notNull(),
    tradeFeatures: jsonb().$type<TradeFeature[]>().notNull().default([]),
    createdAt: moment().notNull(),
    closedAt: moment(),
  },
  () => [ownBusinessOnly('id')],
);
