// The two sources of every report: the lines of live invoices, and the lines of credit notes.
import { daysOfMonth, type Month } from '@pedhi/core/rules/calendar';
import type { TaxAmounts } from '@pedhi/core/rules/pricing';
import { and, between, ne, not, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { creditNoteLines, creditNotes } from '../../db/schema/credit-notes.ts';
import { invoiceLines, invoices } from '../../db/schema/invoices.ts';

export interface Source {
  documents: typeof invoices | typeof creditNotes;
  lines: typeof invoiceLines | typeof creditNoteLines;
  /** The column of a line that names its document. */
  documentId: typeof invoiceLines.invoiceId | typeof creditNoteLines.creditNoteId;
  liveDocument?: SQL;
  liveLine?: SQL;
}

export const INVOICED: Source = {
  documents: invoices,
  lines: invoiceLines,
  documentId: invoiceLines.invoiceId,
  liveDocument: ne(invoices.status, 'cancelled'),
  liveLine: not(invoiceLines.cancelled),
};
export const CREDITED: Source = {
  documents: creditNotes,
  lines: creditNoteLines,
  documentId: creditNoteLines.creditNoteId,
};

export function inMonth(day: PgColumn, month: Month): SQL {
  const { first, last } = daysOfMonth(month);
  return between(day, first, last);
}

export function linesOfMonth({ lines, liveLine }: Source, month: Month): SQL | undefined {
  return and(inMonth(lines.issuedOn, month), liveLine);
}

export const total = (column: SQLWrapper): SQL<number> => sql`sum(${column})`;

export function summedAmounts({ lines }: Source): Record<keyof TaxAmounts, SQL<number>> {
  return {
    taxable: total(lines.taxable),
    cgst: total(lines.cgst),
    sgst: total(lines.sgst),
    igst: total(lines.igst),
  };
}
