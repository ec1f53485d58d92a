// Who holds the cash taken outside the office, and the hand-over at which it reached the office.
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { arrival, moment, paise } from './columns.ts';
import { customers } from './customers.ts';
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
  {
    ...owned(),
    seq: arrival(),
    holderId: uuid().notNull(),
    /** Negative for cash paid out. A payment that failed before it was counted has zero. */
    amount: paise().notNull(),
    /** Null for a container deposit, which names its customer instead. */
    paymentId: uuid(),
    customerId: uuid(),
    /** The hand-over that this row corrects, after a payment counted at that hand-over was reversed. */
    corrects: uuid(),
    handoverId: uuid(),
    at: moment().notNull(),
  },
  (table) => [
    ...ownedBy(table, table.seq),
    refersTo(table, table.customerId, customers),
    refersTo(table, table.corrects, cashHandovers),
    index('cash_collections_deposits')
      .on(table.businessId, table.at)
      .where(sql`payment_id is null`),
    index('cash_collections_by_payment').on(table.businessId, table.paymentId, table.corrects),
    index('cash_collections_corrections')
      .on(table.businessId, table.corrects)
      .where(sql`corrects is not null`),
    refersTo(table, table.paymentId, payments),
    refersTo(table, table.handoverId, cashHandovers),
    index('cash_collections_in_hand')
      .on(table.businessId, table.holderId, table.seq)
      .where(sql`handover_id is null`),
  ],
);
