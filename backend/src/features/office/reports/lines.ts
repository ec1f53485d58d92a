// The two sources of every report: the lines of live invoices, and the lines of credit notes.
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
    join ${invoices} on ${invoices.id} = ${creditNotes.invoiceId} where ${or(...late)})`;
}

/** The lines that count towards a period's tax. */
export function taxLines(source: Source, period: TaxPeriod): SQL | undefined {
  const inTime = source === CREDITED ? notInArray(source.documentId, lateNotes(period)) : undefined;
  return and(linesWithin(source, period), inTime);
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
