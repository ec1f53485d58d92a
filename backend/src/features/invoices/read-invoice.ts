// Reads one invoice with its lines, and what has been credited against them.
import type { Invoice } from '@pedhi/core/api/invoices';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { found, prepared } from '../../db/prepared.ts';
import { creditNoteLines, creditNotes } from '../../db/schema/credit-notes.ts';
import { filedMonths } from '../../db/schema/filed-months.ts';
import { invoiceLines, invoices } from '../../db/schema/invoices.ts';
import { orders } from '../../db/schema/orders.ts';
import type { Scope } from '../../db/scope.ts';

export interface StoredInvoice extends Invoice {
  lines: (Invoice['lines'][number] & { orderPosition: number | null })[];
}

const notesAsJson = sql<
  Invoice['creditNotes']
>`(select coalesce(json_agg(credit order by credit.seq), '[]') from (
  select seq, id, number, issued_on as "issuedOn", subtotal, cgst, sgst, igst, tax_total as "taxTotal",
    round_off as "roundOff", total
  from ${creditNotes} where credit_notes.invoice_id = invoices.id) credit)`;

const findInvoice = prepared<{ id: string }>()((db, { id }) =>
  db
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

const findLines = prepared<{ id: string }>()((db, { id }) =>
  db.select().from(invoiceLines).where(eq(invoiceLines.invoiceId, id)).orderBy(invoiceLines.position),
);

const findCredited = prepared<{ noteIds: string[] }>()((db, { noteIds }) =>
  db
    .select({ lineId: creditNoteLines.invoiceLineId, qty: sql<number>`sum(${creditNoteLines.qty})` })
    .from(creditNoteLines)
    .where(sql`${creditNoteLines.creditNoteId} = any(${noteIds})`)
    .groupBy(creditNoteLines.invoiceLineId),
);

export async function getInvoice({ db }: Scope, id: string): Promise<StoredInvoice> {
  const invoice = found(await findInvoice(db, { id }));
  const lines = await findLines(db, { id });
  const noteIds = invoice.creditNotes.map((note) => note.id);
  const credited = noteIds.length > 0 ? await findCredited(db, { noteIds }) : [];
  const byLine = new Map(credited.map(({ lineId, qty }) => [lineId, qty]));
  return { ...invoice, lines: lines.map((line) => ({ ...line, creditedQty: byLine.get(line.id) ?? 0 })) };
}
