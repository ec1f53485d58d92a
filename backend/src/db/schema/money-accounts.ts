// The cash box and the bank accounts, and money moved between them. Their books are read from the other records.
import { sql } from 'drizzle-orm';
import { boolean, check, date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { arrival, moment, paise } from './columns.ts';
import { ownedBy, record, refersTo } from './tenancy.ts';

/** The cash box and the main bank account have fixed ids, and get their rows when they first need them. */
export const moneyAccounts = pgTable(
  'money_accounts',
  {
    ...record(),
    seq: arrival(),
    name: text(),
    /** The balance at the start of `openedOn`, which takes the place of everything before that day. */
    opening: paise().notNull().default(0),
    openedOn: date(),
    archived: boolean().notNull().default(false),
  },
  (table) => [
    ...ownedBy(table, table.id),
    uniqueIndex('money_accounts_by_name').on(table.businessId, sql`lower(name)`),
  ],
);

export const moneyTransfers = pgTable(
  'money_transfers',
  {
    ...record(),
    seq: arrival(),
    /** A side is null for money from or to outside the business's trade: the Owner's own, a loan, or tax. */
    fromId: uuid(),
    toId: uuid(),
    amount: paise().notNull(),
    date: date().notNull(),
    note: text(),
    createdBy: uuid(),
    createdAt: moment().notNull(),
    cancelledAt: moment(),
    cancelReason: text(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.fromId, moneyAccounts),
    refersTo(table, table.toId, moneyAccounts),
    index('money_transfers_by_day').on(table.businessId, table.date),
    check('money_transfers_sides', sql`amount > 0 and from_id is distinct from to_id`),
  ],
);
