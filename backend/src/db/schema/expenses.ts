// What a business spends other than on goods. One that is cancelled counts nowhere.
import { EXPENSE_CATEGORIES } from '@pedhi/core/rules/expenses';
import { DIRECT_METHODS } from '@pedhi/core/rules/payment-states';
import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { arrival, moment, paise, percent } from './columns.ts';
import { moneyAccounts } from './money-accounts.ts';
import { ownedBy, record, refersTo } from './tenancy.ts';

export const expenses = pgTable(
  'expenses',
  {
    ...record(),
    seq: arrival(),
    date: date().notNull(),
    category: text({ enum: EXPENSE_CATEGORIES }).notNull(),
    paidTo: text(),
    note: text(),
    /** What was paid, with its tax. */
    amount: paise().notNull(),
    method: text({ enum: DIRECT_METHODS }).notNull(),
    /** Null for cash, and for the main bank account. */
    bankAccountId: uuid(),
    supplierGstin: text(),
    billNumber: text(),
    gstRate: percent().notNull(),
    taxable: paise().notNull(),
    cgst: paise().notNull(),
    sgst: paise().notNull(),
    igst: paise().notNull(),
    inputCredit: text({ enum: ['eligible', 'blocked', 'none'] }).notNull(),
    /** What it takes off profit: the amount, less tax that comes back as credit. */
    cost: paise().notNull(),
    /** The month whose GSTR-3B takes it. Once that is filed, it cannot change. */
    claimMonth: text().notNull(),
    createdBy: uuid(),
    createdAt: moment().notNull(),
    cancelledAt: moment(),
    cancelReason: text(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.bankAccountId, moneyAccounts),
    index('expenses_by_day').on(table.businessId, table.date, table.seq),
    index('expenses_by_month').on(table.businessId, table.claimMonth),
  ],
);
