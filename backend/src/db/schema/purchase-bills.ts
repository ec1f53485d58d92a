// Suppliers' bills, the returns and credit notes that lower them, and the payments that name them.
import type { BatchDetails } from '@pedhi/core/api/catalogue/stock';
import { TAX_MODES, UNTAXED_KINDS } from '@pedhi/core/rules/pricing';
import { INPUT_CREDITS } from '@pedhi/core/rules/purchases';
import { UNITS } from '@pedhi/core/rules/quantity';
import { CONDITIONS } from '@pedhi/core/rules/stock-lots';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { claims } from './claims.ts';
import { paise, percent, quantity } from './columns.ts';
import { products } from './products.ts';
import { pricedLineColumns, totalColumns } from './sale-columns.ts';
import { supplierDocumentColumns, supplierPayments, suppliers } from './suppliers.ts';
import { owned, ownedBy, refersTo } from './tenancy.ts';

const taxDocumentColumns = () => ({
  ...supplierDocumentColumns(),
  /** As it was when the document was entered. */
  supplierGstin: text(),
  taxMode: text({ enum: TAX_MODES }).notNull(),
  /** The month whose GSTR-3B takes the document. Once that is filed, the document cannot change. */
  claimMonth: text().notNull(),
  ...totalColumns(),
});

export const purchaseBills = pgTable(
  'purchase_bills',
  {
    ...taxDocumentColumns(),
    /** The supplier's own. `numberKey` is the same however it is spelt. */
    number: text().notNull(),
    numberKey: text().notNull(),
    /** Of the bill's date, April to March, as GST counts it. */
    financialYear: text().notNull(),
    placeOfSupply: text().notNull(),
    /** When the goods came: the day of its first goods receipt, if it has any. */
    receivedOn: date().notNull(),
    placeId: uuid(),
    dueOn: date().notNull(),
    billDiscount: paise().notNull(),
    freight: paise().notNull(),
    /** From before Pedhi. It has no lines and is no purchase: its total is a part of the supplier's `openingDues`. */
    opening: boolean().notNull().default(false),
    /** What is still to pay. Only `settleSupplier` writes it. */
    due: paise().notNull().default(0),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.supplierId, suppliers),
    uniqueIndex('purchase_bills_by_number')
      .on(table.businessId, table.supplierId, table.financialYear, table.numberKey)
      .where(sql`cancelled_at is null`),
    index('purchase_bills_newest').on(table.businessId, table.seq),
    index('purchase_bills_by_supplier').on(table.businessId, table.supplierId, table.seq),
    index('purchase_bills_by_month').on(table.businessId, table.claimMonth),
    index('purchase_bills_by_day').on(table.businessId, table.date),
    index('purchase_bills_unpaid')
      .on(table.businessId, table.seq)
      .where(sql`due > 0`),
  ],
);

/** A live bill's lines are all that it bought, whether the bill or a goods receipt put them in stock. */
export const purchaseBillLines = pgTable(
  'purchase_bill_lines',
  {
    ...owned(),
    billId: uuid().notNull(),
    productId: uuid().notNull(),
    description: text().notNull(),
    hsn: text().notNull(),
    unit: text({ enum: UNITS }).notNull(),
    untaxedKind: text({ enum: UNTAXED_KINDS }).notNull(),
    ...pricedLineColumns(),
    /** How many units `unitPrice` is for: 1, or those in a case. */
    pricedPer: integer().notNull().default(1),
    /** Came on top of `qty`, at no charge. */
    freeQty: quantity().notNull(),
    batch: jsonb().$type<BatchDetails>(),
    inputCredit: text({ enum: INPUT_CREDITS }).notNull(),
    /** Landed cost of `qty` and `freeQty` together: after discounts, with freight, and with tax that gives no credit. */
    cost: paise().notNull(),
  },
  (table) => [
    ...ownedBy(table, table.billId, table.position),
    refersTo(table, table.billId, purchaseBills),
    refersTo(table, table.productId, products),
    index('purchase_bill_lines_by_product').on(table.businessId, table.productId),
  ],
);

/** What lowers a supplier's dues without money: goods sent back, or their credit note for anything else. */
export const supplierNotes = pgTable(
  'supplier_notes',
  {
    ...taxDocumentColumns(),
    kind: text({ enum: ['return', 'credit_note'] }).notNull(),
    /** A return always has one. */
    billId: uuid(),
    /** The claim that a credit note settles. */
    claimId: uuid(),
    /** Our own number, which only a return has. */
    number: text(),
    /** The number on the supplier's credit note, as GSTR-2B shows it. A return gets it when that note comes. */
    supplierNumber: text(),
    /** A credit note's rate, 0 when it has no GST. A return's rates are on its lines. */
    gstRate: percent(),
    /** The parts of its tax that lower input credit. The rest of its tax was never claimed. */
    creditCgst: paise().notNull(),
    creditSgst: paise().notNull(),
    creditIgst: paise().notNull(),
    /** What it takes off costs: its value before tax, and the tax that was never claimed. */
    cost: paise().notNull(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.supplierId, suppliers),
    refersTo(table, table.billId, purchaseBills),
    refersTo(table, table.claimId, claims),
    index('supplier_notes_by_claim').on(table.businessId, table.claimId),
    index('supplier_notes_newest').on(table.businessId, table.seq),
    index('supplier_notes_by_supplier').on(table.businessId, table.supplierId, table.seq),
    index('supplier_notes_by_bill').on(table.businessId, table.billId),
    index('supplier_notes_by_month').on(table.businessId, table.claimMonth),
  ],
);

/** Each is a share of one line of the bill, at that line's own cost and tax. The goods left on the return's date. */
export const purchaseReturnLines = pgTable(
  'purchase_return_lines',
  {
    ...owned(),
    noteId: uuid().notNull(),
    position: integer().notNull(),
    billPosition: integer().notNull(),
    productId: uuid().notNull(),
    description: text().notNull(),
    hsn: text().notNull(),
    unit: text({ enum: UNITS }).notNull(),
    batch: jsonb().$type<BatchDetails>(),
    /** Whether the goods were taken from the damaged or expired ones. */
    condition: text({ enum: CONDITIONS }).notNull(),
    qty: quantity().notNull(),
    gstRate: percent().notNull(),
    taxable: paise().notNull(),
    cgst: paise().notNull(),
    sgst: paise().notNull(),
    igst: paise().notNull(),
    inputCredit: text({ enum: INPUT_CREDITS }).notNull(),
    cost: paise().notNull(),
  },
  (table) => [
    ...ownedBy(table, table.noteId, table.position),
    refersTo(table, table.noteId, supplierNotes),
    index('purchase_return_lines_by_product').on(table.businessId, table.productId),
    refersTo(table, table.productId, products),
  ],
);

/** The bills that a payment was made for. What it does not name is on account. */
export const supplierPaymentBills = pgTable(
  'supplier_payment_bills',
  { ...owned(), paymentId: uuid().notNull(), billId: uuid().notNull(), amount: paise().notNull() },
  (table) => [
    ...ownedBy(table, table.paymentId, table.billId),
    refersTo(table, table.paymentId, supplierPayments),
    refersTo(table, table.billId, purchaseBills),
    index('supplier_payment_bills_by_bill').on(table.businessId, table.billId),
  ],
);
