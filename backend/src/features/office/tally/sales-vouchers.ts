// The vouchers of everything that moves a customer's balance.
import { LEDGER_KIND_NAMES, type LedgerKind } from '@pedhi/core/api/billing/ledger';
import type { ReportLink } from '@pedhi/core/api/office/report-tables';
import { dayOf } from '@pedhi/core/rules/calendar';
import {
  bounceChargeEntries,
  creditNoteEntries,
  invoiceEntries,
  receiptEntries,
} from '@pedhi/core/rules/entries';
import { isTooLateForTax } from '@pedhi/core/rules/tax-periods';
import { and, eq, gt, notInArray, type SQL, sql } from 'drizzle-orm';
import { isAmong } from '../../../db/rows.ts';
import { creditNoteLines, creditNotes } from '../../../db/schema/credit-notes.ts';
import { invoiceLines, invoices } from '../../../db/schema/invoices.ts';
import { ledgerEntries } from '../../../db/schema/ledger.ts';
import { allocations, payments, refunds } from '../../../db/schema/payments.ts';
import {
  type BookVoucher,
  byRecord,
  dated,
  datedOrCancelled,
  during,
  idsOf,
  mostRows,
  type Source,
  toRead,
  unlessCancelled,
} from './sources.ts';

type SaleTable = typeof invoices | typeof creditNotes;
type SaleColumns<Table extends SaleTable> = Pick<
  Table,
  'id' | 'number' | 'customerId' | 'placeOfSupply' | 'cgst' | 'sgst' | 'igst' | 'roundOff' | 'total'
> & { date: Table['issuedOn']; gstin: SQL<string | null> };

const saleColumns = <Table extends SaleTable>(table: Table): SaleColumns<Table> => {
  const { id, number, issuedOn, customerId, placeOfSupply, cgst, sgst, igst, roundOff, total } = table;
  const gstin = sql<string | null>`${table.buyer} ->> 'gstin'`;
  return { id, number, date: issuedOn, customerId, placeOfSupply, cgst, sgst, igst, roundOff, total, gstin };
};

export const invoiceVouchers: Source = async ({ db }, period) => {
  const { id, issuedOn, cancelledAt, debitedInvoiceId, note, seq } = invoices;
  const wanted = await db
    .select({ id })
    .from(invoices)
    .where(datedOrCancelled(issuedOn, cancelledAt, period))
    .orderBy(seq)
    .limit(mostRows(period));
  return toRead(wanted, async (batch) => {
    const { invoiceId, gstRate, taxable } = invoiceLines;
    const [heads, lines] = await Promise.all([
      db
        .select({ ...saleColumns(invoices), cancelledAt, debitedInvoiceId, note })
        .from(invoices)
        .where(isAmong(id, idsOf(batch)))
        .orderBy(seq),
      db
        .select({ of: invoiceId, gstRate, taxable: sql<number>`sum(${taxable})` })
        .from(invoiceLines)
        .where(isAmong(invoiceId, idsOf(batch)))
        .groupBy(invoiceId, gstRate)
        .orderBy(gstRate),
    ]);
    const linesOf = byRecord(lines);
    return heads.map((head) =>
      unlessCancelled(head, {
        type: head.debitedInvoiceId ? 'Debit Note' : 'Sales',
        opens: { kind: 'invoice', id: head.id },
        narration: head.note,
        entries: invoiceEntries({ lines: linesOf(head.id), ...head }),
        // The spread comes last because V8 is slow to add fields after one.
        ...head,
      }),
    );
  });
};

export const creditNoteVouchers: Source = async ({ db }, period) => {
  const { id, issuedOn, withoutGst, reason, seq } = creditNotes;
  const wanted = await db
    .select({ id })
    .from(creditNotes)
    .where(dated(issuedOn, period))
    .orderBy(seq)
    .limit(mostRows(period));
  return toRead(wanted, async (batch) => {
    const { creditNoteId, gstRate, taxable, position } = creditNoteLines;
    const [heads, lines] = await Promise.all([
      db
        .select({
          ...saleColumns(creditNotes),
          withoutGst,
          reason,
          invoiceNumber: invoices.number,
          invoiceIssuedOn: invoices.issuedOn,
        })
        .from(creditNotes)
        .innerJoin(invoices, eq(invoices.id, creditNotes.invoiceId))
        .where(isAmong(id, idsOf(batch)))
        .orderBy(seq),
      db
        .select({ of: creditNoteId, gstRate, taxable })
        .from(creditNoteLines)
        .where(isAmong(creditNoteId, idsOf(batch)))
        .orderBy(position),
    ]);
    const linesOf = byRecord(lines);
    return heads.map((head) => {
      const lowersGst = !head.withoutGst && !isTooLateForTax({ ...head, issuedOn: head.date });
      const entries = creditNoteEntries({ ...head, lowersGst, lines: linesOf(head.id) });
      return {
        ...head,
        type: 'Credit Note',
        opens: { kind: 'credit_note', id: head.id },
        reference: head.invoiceNumber,
        narration: head.reason,
        entries,
      };
    });
  });
};

/** Opening dues go with the masters, and the others are the documents above. */
export const NOT_MONEY: LedgerKind[] = [
  'opening',
  'invoice',
  'invoice_cancelled',
  'debit_note',
  'debit_note_cancelled',
  'credit_note',
];

export const CHARGES: LedgerKind[] = ['bounce_charge', 'bounce_charge_waived'];

/** A refund has no screen of its own. */
export function linkOfEntry(entry: {
  kind: LedgerKind;
  customerId: string;
  recordId: string | null;
}): ReportLink {
  return entry.kind === 'refund' || !entry.recordId
    ? { kind: 'customer_statement', id: entry.customerId }
    : { kind: 'payment', id: entry.recordId };
}

/** Read from the customers' ledger, so a payment and its reversal each fall on their own day, as on a statement. */
export const customerMoneyVouchers: Source = async ({ db }, period) => {
  const { seq, kind, customerId, amount, recordId, at } = ledgerEntries;
  const wanted = await db
    .select({ seq, kind, customerId, amount, recordId, at })
    .from(ledgerEntries)
    .where(and(during(at, period), notInArray(kind, NOT_MONEY)))
    .orderBy(seq)
    .limit(mostRows(period));
  return toRead(wanted, async (batch) => {
    const ids = batch.flatMap((entry) => entry.recordId ?? []);
    const allocated = sql<number>`sum(${allocations.amount})`;
    const [met, ...records] = await Promise.all([
      db
        .select({ of: allocations.paymentId, number: invoices.number, amount: allocated })
        .from(allocations)
        .innerJoin(invoices, eq(invoices.id, allocations.invoiceId))
        .where(isAmong(allocations.paymentId, ids))
        .groupBy(allocations.paymentId, invoices.number)
        .having(gt(allocated, 0))
        .orderBy(invoices.number),
      ...[payments, refunds].map((table) =>
        db
          .select({
            of: table.id,
            method: table.method,
            bankAccountId: table.bankAccountId,
            reference: table.reference,
            note: table.note,
          })
          .from(table)
          .where(isAmong(table.id, ids)),
      ),
    ]);
    const [billsOf, recordOf] = [byRecord(met), byRecord(records.flat())];
    return batch.map((entry): BookVoucher => {
      const [record] = recordOf(entry.recordId);
      const narration = [LEDGER_KIND_NAMES[`kind.${entry.kind}`].en, record?.reference, record?.note]
        .filter(Boolean)
        .join(', ');
      const head = {
        id: `${entry.recordId}-${entry.seq}`,
        date: dayOf(entry.at),
        narration,
        opens: linkOfEntry(entry),
      };
      if (CHARGES.includes(entry.kind))
        return { type: 'Journal', entries: bounceChargeEntries(entry), ...head };
      if (!record) throw new Error(`Ledger entry ${entry.seq} (${entry.kind}) has no payment or refund.`);
      const received = -entry.amount;
      const bills = entry.kind === 'payment' ? billsOf(entry.recordId) : [];
      const entries = receiptEntries({ customerId: entry.customerId, amount: received, bills, ...record });
      return { type: received > 0 ? 'Receipt' : 'Payment', entries, ...head };
    });
  });
};
