// The dated bills that make up a customer's opening dues. The dues themselves are on the customer.
import { boolean, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { paise } from './columns.ts';
import { customers } from './customers.ts';
import { ownedBy, record, refersTo } from './tenancy.ts';

export const openingBills = pgTable(
  'opening_bills',
  {
    ...record(),
    customerId: uuid().notNull(),
    number: text().notNull(),
    date: date().notNull(),
    dueOn: date().notNull(),
    amount: paise().notNull(),
    /** Only by payments that chose this bill. Other money for opening dues counts for the oldest. */
    paid: paise().notNull().default(0),
    /** It is kept, because a payment may name it. */
    removed: boolean().notNull().default(false),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.customerId, customers),
    index('opening_bills_by_customer').on(table.businessId, table.customerId),
  ],
);
