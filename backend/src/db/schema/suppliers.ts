// Those a business buys from, what it has paid them, and the empties it has sent back.
import { DIRECT_METHODS } from '@pedhi/core/rules/payment-states';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { arrival, moment, paise } from './columns.ts';
import { containers } from './containers.ts';
import { moneyAccounts } from './money-accounts.ts';
import { owned, ownedBy, record, refersTo } from './tenancy.ts';

export const suppliers = pgTable(
  'suppliers',
  {
    ...record(),
    name: text().notNull(),
    gstin: text(),
    stateCode: text().notNull(),
    composition: boolean().notNull().default(false),
    phone: text(),
    address: text().notNull().default(''),
    creditDays: integer().notNull().default(0),
    /** Owed from before Pedhi; negative is an advance. */
    openingDues: paise().notNull().default(0),
    /** What the business owes, and the part of it that is opening dues. Only `settleSupplier` writes them. */
    balance: paise().notNull().default(0),
    openingLeft: paise().notNull().default(0),
    archived: boolean().notNull().default(false),
    /** Lists are both sorted and searched by this. */
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`lower(name || '  ' || coalesce(phone, '') || '  ' || coalesce(gstin, ''))`),
  },
  (table) => [
    ...ownedBy(table, table.id),
    index('suppliers_by_name').on(table.businessId, table.archived, table.searchText, table.id),
  ],
);

/** What every document made with a supplier has. One that is cancelled counts nowhere. */
export const supplierDocumentColumns = () => ({
  ...record(),
  seq: arrival(),
  supplierId: uuid().notNull(),
  date: date().notNull(),
  note: text(),
  createdBy: uuid(),
  createdAt: moment().notNull(),
  cancelledAt: moment(),
  cancelReason: text(),
});

/** A reversed payment is a cancelled one. */
export const supplierPayments = pgTable(
  'supplier_payments',
  {
    ...supplierDocumentColumns(),
    /** Negative when the supplier handed money back. */
    amount: paise().notNull(),
    method: text({ enum: DIRECT_METHODS }).notNull(),
    /** Null for cash, and for the main bank account. */
    bankAccountId: uuid(),
    /** A UPI or bank reference, or a cheque's number. */
    reference: text(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.supplierId, suppliers),
    refersTo(table, table.bankAccountId, moneyAccounts),
    index('supplier_payments_newest').on(table.businessId, table.seq),
    index('supplier_payments_by_day').on(table.businessId, table.date),
    index('supplier_payments_by_supplier').on(table.businessId, table.supplierId, table.seq),
  ],
);

/** Empties held of a supplier's are the fulls received, less the sum of these. */
export const supplierEmpties = pgTable(
  'supplier_empties',
  {
    ...owned(),
    seq: arrival(),
    supplierId: uuid().notNull(),
    containerId: uuid().notNull(),
    /** `count` puts the figure right, so its `empties` may be negative. */
    kind: text({ enum: ['sent', 'count'] }).notNull(),
    empties: integer().notNull(),
    createdBy: uuid(),
    at: moment().notNull(),
  },
  (table) => [
    ...ownedBy(table, table.supplierId, table.seq),
    refersTo(table, table.supplierId, suppliers),
    refersTo(table, table.containerId, containers),
  ],
);
