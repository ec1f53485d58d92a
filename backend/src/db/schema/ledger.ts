// Every change to what a customer owes. A customer's entries add up to their balance.
import { LEDGER_KINDS } from '@pedhi/core/api/billing/ledger';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { arrival, moment, paise } from './columns.ts';
import { customers } from './customers.ts';
import { owned, ownedBy, refersTo } from './tenancy.ts';

export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    ...owned(),
    seq: arrival(),
    customerId: uuid().notNull(),
    kind: text({ enum: LEDGER_KINDS }).notNull(),
    /** Positive when the customer came to owe more. */
    amount: paise().notNull(),
    /** The invoice, credit note, payment or refund behind the entry. */
    recordId: uuid(),
    /** That record's number, or a payment's or refund's method. */
    reference: text(),
    at: moment().notNull(),
  },
  (table) => [
    ...ownedBy(table, table.customerId, table.at, table.seq),
    refersTo(table, table.customerId, customers),
    index('ledger_entries_by_time').on(table.businessId, table.at),
  ],
);
