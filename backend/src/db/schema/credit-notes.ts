// Credit notes, in positive figures, against the lines of an invoice. A line with no quantity credits an amount.
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { documentColumns, documentLineColumns, invoices } from './invoices.ts';
import { ownedBy, refersTo } from './tenancy.ts';

export const creditNotes = pgTable(
  'credit_notes',
  {
    ...documentColumns(),
    invoiceId: uuid().notNull(),
    reason: text().notNull(),
    /** A financial credit note: it lowers what is owed and no tax, so it is in no GST return. Its `taxMode` is `none`. */
    withoutGst: boolean().notNull().default(false),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.invoiceId, invoices),
    uniqueIndex('credit_notes_by_number').on(table.businessId, table.number),
    index('credit_notes_by_sequence').on(table.businessId, table.sequence),
    index('credit_notes_newest').on(table.businessId, table.seq),
    index('credit_notes_by_day').on(table.businessId, table.issuedOn),
    index('credit_notes_by_invoice').on(table.businessId, table.invoiceId),
  ],
);

export const creditNoteLines = pgTable(
  'credit_note_lines',
  { ...documentLineColumns(), creditNoteId: uuid().notNull(), invoiceLineId: uuid().notNull() },
  (table) => [
    ...ownedBy(table, table.creditNoteId, table.position),
    refersTo(table, table.creditNoteId, creditNotes),
    index('credit_note_lines_by_product').on(table.businessId, table.productId),
    index('credit_note_lines_by_day').on(table.businessId, table.issuedOn),
  ],
);
