// What the e-invoice and e-way bill portals gave for a document.
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from './columns.ts';
import { invoices } from './invoices.ts';
import { owned, ownedBy, refersTo } from './tenancy.ts';

export const eInvoices = pgTable(
  'e_invoices',
  {
    ...owned(),
    /** An invoice, a debit note or a credit note. */
    documentId: uuid().notNull(),
    irn: text().notNull(),
    ackNumber: text(),
    ackAt: moment().notNull(),
    /** The portal's token, all of which is printed as the QR code. */
    signedQr: text().notNull(),
  },
  (table) => ownedBy(table, table.documentId),
);

export const eWayBills = pgTable(
  'e_way_bills',
  { ...owned(), invoiceId: uuid().notNull(), vehicle: text(), number: text() },
  (table) => [...ownedBy(table, table.invoiceId), refersTo(table, table.invoiceId, invoices)],
);
