// Invoices, and debit notes, which fall due and are paid in the same way. Parties, lines and amounts are frozen at issue.
import type { BilledBatch, BilledOrder, Party } from '@pedhi/core/api/billing/invoices';
import type { ShipTo } from '@pedhi/core/api/selling/orders';
import type { EarnedBy } from '@pedhi/core/rules/free-goods';
import { INVOICE_STATUSES } from '@pedhi/core/rules/invoice-states';
import { TAX_MODES, UNTAXED_KINDS } from '@pedhi/core/rules/pricing';
import { UNITS } from '@pedhi/core/rules/quantity';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { arrival, moment, paise, percent } from './columns.ts';
import { customers } from './customers.ts';
import { orders } from './orders.ts';
import { pricedLineColumns, totalColumns } from './sale-columns.ts';
import { owned, ownedBy, record, refersTo } from './tenancy.ts';

/** What an invoice and a credit note both freeze. */
export const documentColumns = () => ({
  ...record(),
  seq: arrival(),
  number: text().notNull(),
  financialYear: text().notNull(),
  sequence: integer().notNull(),
  customerId: uuid().notNull(),
  seller: jsonb().$type<Party & { composition: boolean }>().notNull(),
  buyer: jsonb().$type<Party>().notNull(),
  placeOfSupply: text().notNull(),
  taxMode: text({ enum: TAX_MODES }).notNull(),
  ...totalColumns(),
  issuedOn: date().notNull(),
  issuedAt: moment().notNull(),
  createdBy: uuid(),
});

const itemColumns = () => ({
  description: text().notNull(),
  /** Empty only where the seller has no GSTIN. */
  hsn: text().notNull(),
  unit: text({ enum: UNITS }).notNull(),
  untaxedKind: text({ enum: UNTAXED_KINDS }).notNull(),
});

export const documentLineColumns = () => ({
  ...record(),
  productId: uuid(),
  ...itemColumns(),
  ...pricedLineColumns(),
  /** Copied from the document, so that a month's report reads its lines without a join. */
  issuedOn: date().notNull(),
});

export const invoices = pgTable(
  'invoices',
  {
    ...documentColumns(),
    /** Set when the invoice bills exactly one order. */
    orderId: uuid(),
    orders: jsonb().$type<BilledOrder[]>().notNull().default([]),
    fromStock: boolean().notNull().default(false),
    shipTo: jsonb().$type<ShipTo>(),
    note: text(),
    billDiscount: paise().notNull(),
    shipping: paise().notNull(),
    dueOn: date().notNull(),
    status: text({ enum: INVOICE_STATUSES }).notNull(),
    /** What is due is `total` less these two. */
    paid: paise().notNull().default(0),
    credited: paise().notNull().default(0),
    cancelledAt: moment(),
    cancelReason: text(),
    /** The cancelled invoice that this one corrects. */
    replacesInvoiceId: uuid(),
    /** Set on a debit note: the invoice that charged too little. Its lines have no quantity, and `note` is its reason. */
    debitedInvoiceId: uuid(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.customerId, customers),
    refersTo(table, table.orderId, orders),
    uniqueIndex('invoices_by_number').on(table.businessId, table.number),
    uniqueIndex('invoices_by_replaced')
      .on(table.businessId, table.replacesInvoiceId)
      .where(sql`replaces_invoice_id is not null`),
    index('invoices_by_debited')
      .on(table.businessId, table.debitedInvoiceId)
      .where(sql`debited_invoice_id is not null`),
    // With the day, an old month is found in the order of its numbers without reading the invoices since.
    index('invoices_newest').on(table.businessId, table.seq, table.issuedOn),
    // It serves the table's sort by amount, and holds all that its totals read.
    index('invoices_by_total').on(
      table.businessId,
      table.total,
      table.seq,
      table.status,
      table.issuedOn,
      table.paid,
      table.credited,
      table.customerId,
    ),
    // It and `orders_by_time` hold all that a month's targets read.
    index('invoices_by_day').on(
      table.businessId,
      table.issuedOn,
      table.orderId,
      table.status,
      table.subtotal,
    ),
    index('invoices_by_customer').on(table.businessId, table.customerId, table.seq),
    index('invoices_by_sequence').on(table.businessId, table.sequence),
    index('invoices_by_status').on(table.businessId, table.status, table.seq),
    // These two hold all that ageing needs, since unpaid invoices lie scattered among the paid.
    index('invoices_unpaid_newest')
      .on(table.businessId, table.seq, table.dueOn, table.total, table.paid, table.credited)
      .where(sql`status in ('issued', 'partly_paid')`),
    index('invoices_unpaid')
      .on(table.businessId, table.customerId, table.seq, table.dueOn, table.total, table.paid, table.credited)
      .where(sql`status in ('issued', 'partly_paid')`),
    check('invoices_not_overpaid', sql`paid >= 0 and credited >= 0 and paid + credited <= total`),
  ],
);

export const invoiceLines = pgTable(
  'invoice_lines',
  {
    ...documentLineColumns(),
    invoiceId: uuid().notNull(),
    /** The order line that this bills. */
    orderId: uuid(),
    orderPosition: integer(),
    /** The product's, at issue. */
    mrp: paise(),
    packSize: integer(),
    /** Set on a scheme's free goods. */
    earnedBy: jsonb().$type<EarnedBy>(),
    /** The part of `discount` that schemes gave. A line that bills an order goes by that order's. */
    schemeDiscount: paise(),
    batches: jsonb().$type<BilledBatch[]>().notNull().default([]),
    cancelled: boolean().notNull().default(false),
  },
  (table) => [
    ...ownedBy(table, table.invoiceId, table.position),
    refersTo(table, table.invoiceId, invoices),
    index('invoice_lines_by_day').on(table.businessId, table.issuedOn),
    index('invoice_lines_free')
      .on(table.businessId, table.issuedOn)
      .where(sql`earned_by is not null`),
    index('invoice_lines_by_product').on(table.businessId, table.productId, table.issuedOn),
  ],
);

/** Each description typed on a blank invoice, at its latest terms, to be suggested next time. */
export const billedItems = pgTable(
  'billed_items',
  {
    ...owned(),
    searchText: text().notNull(),
    ...itemColumns(),
    unitPrice: paise().notNull(),
    priceIncludesTax: boolean().notNull(),
    gstRate: percent().notNull(),
  },
  (table) => ownedBy(table, table.searchText),
);
