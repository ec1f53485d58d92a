// Reads one invoice with its lines, and what has been credited against them.
import type { Invoice } from '@pedhi/core/api/billing/invoices';
import type { EarnedBy } from '@pedhi/core/rules/free-goods';
import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { creditNoteLines, creditNotes } from '../../../db/schema/credit-notes.ts';
import { filedMonths } from '../../../db/schema/filed-months.ts';
import { invoiceLines, invoices } from '../../../db/schema/invoices.ts';
import { orders } from '../../../db/schema/orders.ts';
import type { Scope } from '../../../db/scope.ts';

export interface StoredInvoice extends Invoice {
  lines: (Invoice['lines'][number] & { orderPosition: number | null; earnedBy: EarnedBy | null })[];
}

const notesAsJson = sql<
  Invoice['creditNotes']
>`(select coalesce(json_agg(credit order by credit.seq), '[]') from (
  select seq, id, number, issued_on as "issuedOn", subtotal, cgst, sgst, igst, tax_total as "taxTotal",
    round_off as "roundOff", total
  from ${creditNotes} where credit_notes.invoice_id = invoices.id) credit)`;

/** The invoice that was issued to correct this one, or else the one that now bills its order. */
async function replacementOf(
  { db }: Scope,
  { id, orders: [billed] }: Pick<Invoice, 'id' | 'orders'>,
): Promise<Invoice['reissuedAs']> {
  const named = { id: invoices.id, number: invoices.number };
  const [correction] = await db.select(named).from(invoices).where(eq(invoices.replacesInvoiceId, id));
  if (correction || !billed) return correction ?? null;
  const [current] = await db
    .select(named)
    .from(orders)
    .innerJoin(invoices, eq(invoices.id, orders.invoiceId))
    .where(eq(orders.id, billed.id));
  return current ?? null;
}

export async function getInvoice(scope: Scope, id: string): Promise<StoredInvoice> {
  const { db } = scope;
  const invoice = found(
    await db
      .select({
        ...getTableColumns(invoices),
        orderStatus: orders.status,
        creditNotes: notesAsJson,
        filed: sql<boolean>`to_char(${invoices.issuedOn}, 'YYYY-MM') in (select month from ${filedMonths})`,
      })
      .from(invoices)
      .leftJoin(orders, eq(orders.id, invoices.orderId))
      .where(eq(invoices.id, id)),
  );
  const lines = await db
    .select()
    .from(invoiceLines)
    .where(eq(invoiceLines.invoiceId, id))
    .orderBy(invoiceLines.position);
  const noteIds = invoice.creditNotes.map((note) => note.id);
  const credited =
    noteIds.length > 0
      ? await db
          .select({ lineId: creditNoteLines.invoiceLineId, qty: sql<number>`sum(${creditNoteLines.qty})` })
          .from(creditNoteLines)
          .where(inArray(creditNoteLines.creditNoteId, noteIds))
          .groupBy(creditNoteLines.invoiceLineId)
      : [];
  const byLine = new Map(credited.map(({ lineId, qty }) => [lineId, qty]));
  return {
    ...invoice,
    reissuedAs: invoice.status === 'cancelled' ? await replacementOf(scope, invoice) : null,
    lines: lines.map((line) => ({ ...line, creditedQty: byLine.get(line.id) ?? 0 })),
  };
}
