// Who holds each cash payment taken in the field, and the hand-over at which it reached the office.
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { arrival, moment, paise } from './columns.ts';
import { payments } from './payments.ts';
import { owned, ownedBy, record, refersTo } from './tenancy.ts';

export const cashHandovers = pgTable(
  'cash_handovers',
  {
    ...record(),
    seq: arrival(),
    holderId: uuid().notNull(),
    expected: paise().notNull(),
    counted: paise().notNull(),
    /** What stays with the holder until the next hand-over: the difference, or nothing if it was settled. */
    carried: paise().notNull(),
    note: text(),
    receivedBy: uuid().notNull(),
    at: moment().notNull(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    index('cash_handovers_by_holder').on(table.businessId, table.holderId, table.seq),
  ],
);

export const cashCollections = pgTable(
  'cash_collections',
  { ...owned(), paymentId: uuid().notNull(), seq: arrival(), holderId: uuid().notNull(), handoverId: uuid() },
  (table) => [
    ...ownedBy(table, table.paymentId),
    refersTo(table, table.paymentId, payments),
    refersTo(table, table.handoverId, cashHandovers),
    index('cash_collections_in_hand')
      .on(table.businessId, table.holderId, table.seq)
      .where(sql`handover_id is null`),
  ],
);
