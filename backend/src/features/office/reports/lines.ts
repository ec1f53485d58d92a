// The two sources of every report: the lines of live invoices and debit notes, and the lines of credit notes.
import { daysOfMonth } from '@pedhi/core/rules/calendar';
import type { TaxAmounts } from '@pedhi/core/rules/pricing';
import { oldestSaleCreditableIn, type TaxPeriod } from '@pedhi/core/rules/tax-periods';
import { and, between, lt, ne, not, notInArray, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { creditNoteLines, creditNotes } from '../../../db/schema/credit-notes.ts';
import { invoiceLines, invoices } from '../../../db/schema/invoices.ts';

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

type Days = Pick<TaxPeriod, 'first' | 'last'>;

export function within(day: PgColumn, { first, last }: Days): SQL {
  return between(day, first, last);
}

export function linesWithin({ lines, liveLine }: Source, days: Days): SQL | undefined {
  return and(within(lines.issuedOn, days), liveLine);
}

/** The ids of a period's credit notes that came too late to lower tax. */
export function lateNotes({ months }: TaxPeriod): SQL {
  const late = months.map((month) =>
    and(
      within(creditNotes.issuedOn, daysOfMonth(month)),
      lt(invoices.issuedOn, oldestSaleCreditableIn(month)),
    ),
  );
  return sql`(select ${creditNotes.id} from ${creditNotes}
    join ${invoices} on ${invoices.id} = ${creditNotes.invoiceId} where ${or(...late)} and not ${creditNotes.withoutGst})`;
}

/** The lines that count towards a period's tax. */
export function taxLines(source: Source, period: TaxPeriod): SQL | undefined {
  if (source !== CREDITED) return linesWithin(source, period);
  const withoutGst = sql`(select ${creditNotes.id} from ${creditNotes}
    where ${and(within(creditNotes.issuedOn, period), creditNotes.withoutGst)})`;
  return and(
    linesWithin(source, period),
    notInArray(source.documentId, lateNotes(period)),
    notInArray(source.documentId, withoutGst),
  );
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

/** A column of the invoice that made the sale: the document itself, or the one that a note leads back to. */
export function ofFirstInvoice(source: Source, column: 'total' | 'issued_on'): SQL {
  const name = sql.identifier(column);
  const ofInvoice = sql`coalesce(
    (select sale.${name} from ${invoices} sale where sale.id = invoices.debited_invoice_id), invoices.${name})`;
  return source === INVOICED
    ? ofInvoice
    : sql`(select ${ofInvoice} from ${invoices} where invoices.id = credit_notes.invoice_id)`;
}

export const isDebit = (source: Source): SQL<boolean> =>
  source === INVOICED ? sql`invoices.debited_invoice_id is not null` : sql`false`;
