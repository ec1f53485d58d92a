// Reads invoices with their lines, and what has been credited against them.
import type { Invoice } from '@pedhi/core/api/billing/invoices';
import type { EarnedBy } from '@pedhi/core/rules/free-goods';
import { valueAfter } from '@pedhi/core/rules/credit';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { isAmong } from '../../../db/rows.ts';
import { creditNoteLines, creditNotes } from '../../../db/schema/credit-notes.ts';
import { filedMonths } from '../../../db/schema/filed-months.ts';
import { invoiceLines, invoices } from '../../../db/schema/invoices.ts';
import { orders } from '../../../db/schema/orders.ts';
import type { Scope } from '../../../db/scope.ts';

export interface StoredInvoice extends Invoice {
  replacesInvoiceId: string | null;
  lines: (Invoice['lines'][number] & {
    orderPosition: number | null;
    earnedBy: EarnedBy | null;
    schemeDiscount: number | null;
  })[];
}

const notesAsJson = sql<
  Invoice['creditNotes']
>`(select coalesce(json_agg(credit order by credit.seq), '[]') from (
  select seq, id, number, issued_on as "issuedOn", subtotal, cgst, sgst, igst, tax_total as "taxTotal",
    round_off as "roundOff", total
  from ${creditNotes} where credit_notes.invoice_id = invoices.id) credit)`;

const RELATED = sql`json_build_object('id', other.id, 'number', other.number, 'issuedOn', other.issued_on, 'total', other.total)`;
const debitedAsJson = sql<Invoice['debitedInvoice']>`(
  select ${RELATED} from ${invoices} other where other.id = invoices.debited_invoice_id)`;
const debitsAsJson = sql<
  Invoice['debitNotes']
>`(select coalesce(json_agg(${RELATED} order by other.seq), '[]')
  from ${invoices} other where other.debited_invoice_id = invoices.id and other.status <> 'cancelled')`;

type Credited = Parameters<typeof valueAfter>[1] & { lineId: string; qty: number; byAmount: boolean };

function creditedOn({ db }: Scope, invoiceId: string): Promise<Credited[]> {
  const { invoiceLineId, qty, taxable, cgst, sgst, igst } = creditNoteLines;
  return db
    .select({
      lineId: invoiceLineId,
      qty: sql<number>`sum(${qty})`,
      taxable: sql<number>`coalesce(sum(${taxable}) filter (where not ${creditNotes.withoutGst}), 0)`,
      tax: sql<number>`sum(${cgst} + ${sgst} + ${igst})`,
      withoutGst: sql<number>`coalesce(sum(${taxable}) filter (where ${creditNotes.withoutGst}), 0)`,
      byAmount: sql<boolean>`bool_or(${qty} = 0)`,
    })
    .from(creditNotes)
    .innerJoin(creditNoteLines, eq(creditNoteLines.creditNoteId, creditNotes.id))
    .where(eq(creditNotes.invoiceId, invoiceId))
    .groupBy(invoiceLineId);
}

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

/** In the order of `ids`. */
export async function getInvoices(scope: Scope, ids: string[]): Promise<StoredInvoice[]> {
  const { db } = scope;
  const [heads, lines] = await Promise.all([
    db
      .select({
        ...getTableColumns(invoices),
        orderStatus: orders.status,
        creditNotes: notesAsJson,
        debitedInvoice: debitedAsJson,
        debitNotes: debitsAsJson,
        filed: sql<boolean>`to_char(${invoices.issuedOn}, 'YYYY-MM') in (select month from ${filedMonths})`,
      })
      .from(invoices)
      .leftJoin(orders, eq(orders.id, invoices.orderId))
      .where(isAmong(invoices.id, ids)),
    db.select().from(invoiceLines).where(isAmong(invoiceLines.invoiceId, ids)).orderBy(invoiceLines.position),
  ]);
  const read: StoredInvoice[] = [];
  for (const id of ids) {
    const invoice = found(heads.filter((head) => head.id === id));
    const credits = invoice.creditNotes.length > 0 ? await creditedOn(scope, id) : [];
    const byLine = new Map(credits.map((credited) => [credited.lineId, credited]));
    read.push({
      ...invoice,
      reissuedAs: invoice.status === 'cancelled' ? await replacementOf(scope, invoice) : null,
      lines: lines
        .filter(({ invoiceId }) => invoiceId === id)
        .map((line) => {
          const credited = byLine.get(line.id);
          const valueLeft = credited?.byAmount ? valueAfter(line, credited, invoice.taxMode) : null;
          return { ...line, creditedQty: credited?.qty ?? 0, valueLeft };
        }),
    });
  }
  return read;
}

export async function getInvoice(scope: Scope, id: string): Promise<StoredInvoice> {
  return found(await getInvoices(scope, [id]));
}
