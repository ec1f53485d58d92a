// Returnable containers, such as cylinders and crates: who holds them, and the deposits against them.
import { CONTAINER_ENTRY_KINDS, DEPOSIT_METHODS } from '@pedhi/core/api/field/containers';
import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  bigint,
  check,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { arrival, moment, paise } from './columns.ts';
import { customers } from './customers.ts';
import { owned, ownedBy, record, refersTo } from './tenancy.ts';

export const containers = pgTable(
  'containers',
  { ...record(), name: text().notNull(), deposit: paise().notNull() },
  (table) => [
    ...ownedBy(table, table.id),
    uniqueIndex('containers_by_name').on(table.businessId, sql`lower(name)`),
  ],
);

const count = () => bigint({ mode: 'number' }).notNull();
const holdingKey = () => ({ ...owned(), customerId: uuid().notNull(), containerId: uuid().notNull() });
const entryColumns = () => ({
  ...holdingKey(),
  seq: arrival(),
  note: text(),
  createdBy: uuid(),
  at: moment().notNull(),
});
const holdingReferences = (table: Record<'businessId' | 'customerId' | 'containerId', AnyPgColumn>) => [
  refersTo(table, table.customerId, customers),
  refersTo(table, table.containerId, containers),
];

export const isOutstanding = sql`(holdings.held <> 0 or holdings.deposit > 0)`;

/** The sums of the two ledgers below. */
export const holdings = pgTable(
  'holdings',
  { ...holdingKey(), held: count(), deposit: paise().notNull() },
  (table) => [
    ...ownedBy(table, table.customerId, table.containerId),
    ...holdingReferences(table),
    index('holdings_by_count')
      .on(table.businessId, table.containerId, table.held, table.customerId)
      .where(isOutstanding),
    check('holdings_deposit_not_negative', sql`deposit >= 0`),
  ],
);

export const containerEntries = pgTable(
  'container_entries',
  {
    ...entryColumns(),
    kind: text({ enum: CONTAINER_ENTRY_KINDS }).notNull(),
    /** The holding rose by `fulls` and fell by `empties`, at a count too. */
    fulls: count(),
    empties: count(),
    heldAfter: count(),
  },
  (table) => [...ownedBy(table, table.customerId, table.seq), ...holdingReferences(table)],
);

export const depositEntries = pgTable(
  'deposit_entries',
  {
    ...entryColumns(),
    /** Negative when money was handed back. */
    amount: paise().notNull(),
    method: text({ enum: DEPOSIT_METHODS }).notNull(),
    depositAfter: paise().notNull(),
  },
  (table) => [...ownedBy(table, table.customerId, table.seq), ...holdingReferences(table)],
);
