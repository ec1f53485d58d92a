// Lists credit notes and reads one.
import type { CreditNote } from '@pedhi/core/api/billing/credit-notes';
import { chargesCredited } from '@pedhi/core/rules/sale-steps';
import { eq, getTableColumns, or, sql } from 'drizzle-orm';
import { customerMatches } from '../../../db/customer-search.ts';
import { newestFirst, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { creditNoteLines, creditNotes } from '../../../db/schema/credit-notes.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import type { Scope } from '../../../db/scope.ts';
import { byAmount, byCustomer, byDate } from '../../../db/table-list.ts';

const columns = getTableColumns(creditNotes);

export const pageOfCreditNotes = pagedList()({
  select: (db, sortColumns) =>
    db
      .select({ ...columns, ...sortColumns })
      .from(creditNotes)
      .$dynamic(),
  search: (pattern) =>
    or(customerMatches(creditNotes.customerId, pattern), sql`${creditNotes.number} like upper(${pattern})`),
  sort: newestFirst(creditNotes.seq),
  table: {
    id: creditNotes.id,
    dated: creditNotes.issuedOn,
    sorts: {
      number: newestFirst(creditNotes.seq),
      date: byDate(creditNotes.issuedOn, creditNotes.seq),
      customer: byCustomer(creditNotes.customerId, creditNotes.seq),
      amount: byAmount(creditNotes.total, creditNotes.seq),
    },
    sums: { tax: creditNotes.taxTotal, amount: creditNotes.total },
  },
});

export async function getCreditNote({ db }: Scope, id: string): Promise<CreditNote> {
  const notes = await db
    .select({
      ...columns,
      invoiceNumber: invoices.number,
      invoiceIssuedOn: invoices.issuedOn,
      invoice: {
        subtotal: invoices.subtotal,
        billDiscount: invoices.billDiscount,
        shipping: invoices.shipping,
      },
    })
    .from(creditNotes)
    .innerJoin(invoices, eq(invoices.id, creditNotes.invoiceId))
    .where(eq(creditNotes.id, id));
  const lines = await db
    .select()
    .from(creditNoteLines)
    .where(eq(creditNoteLines.creditNoteId, id))
    .orderBy(creditNoteLines.position);
  const { invoice, ...note } = { ...found(notes), lines };
  return { ...note, ...chargesCredited(note, invoice) };
}
