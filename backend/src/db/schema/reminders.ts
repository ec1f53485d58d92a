// Each customer's private link, the reminders sent with it, and who has the day's summary mailed.
import { REMINDER_CHANNELS } from '@pedhi/core/api/billing/reminders';
import { LANGUAGES } from '@pedhi/core/rules/language';
import { date, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { arrival, moment, paise } from './columns.ts';
import { customers } from './customers.ts';
import { owned, ownedBy, record, refersTo } from './tenancy.ts';

/** The order that a customer is putting together. `id` becomes the order's, so that it is placed once. */
export interface Basket {
  id: string;
  /** `shownPrice` is the unit price that they last saw beside the product. */
  lines: { productId: string; qty: number; shownPrice: number }[];
}

/** Withdrawing a link deletes its row. */
export const customerLinks = pgTable(
  'customer_links',
  {
    ...owned(),
    customerId: uuid().notNull(),
    /** The first part of the address. The rest is a signature, so a copy of the database opens no page. */
    key: text().notNull(),
    createdAt: moment().notNull(),
    /** When the server last sent it by itself, not in a reminder. */
    sentAt: moment(),
    basket: jsonb().$type<Basket>(),
  },
  (table) => [
    ...ownedBy(table, table.customerId),
    refersTo(table, table.customerId, customers),
    uniqueIndex('customer_links_by_key').on(table.key),
  ],
);

export const reminders = pgTable(
  'reminders',
  {
    ...record(),
    seq: arrival(),
    customerId: uuid().notNull(),
    channel: text({ enum: REMINDER_CHANNELS }).notNull(),
    /** What was overdue then. */
    amount: paise().notNull(),
    sentBy: uuid().notNull(),
    at: moment().notNull(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.customerId, customers),
    index('reminders_by_customer').on(table.businessId, table.customerId, table.seq),
  ],
);

export const summaryReaders = pgTable(
  'summary_readers',
  {
    ...owned(),
    userId: uuid().notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    /** The last day that needs no more mail. */
    sentThrough: date().notNull(),
  },
  (table) => ownedBy(table, table.userId),
);
