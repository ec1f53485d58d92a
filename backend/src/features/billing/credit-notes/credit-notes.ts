// Prices a credit note against its invoice, and issues it under the next number of its own series.
import { randomUUID } from 'node:crypto';
import { refuseCreditNote, type WantedCredit } from '@pedhi/core/api/billing/credit-notes';
import type { Invoice } from '@pedhi/core/api/billing/invoices';
import { refuse } from '@pedhi/core/api/refusals';
import { amountLeft, leftToCredit, priceCredit } from '@pedhi/core/rules/credit';
import { CREDIT_NOTE_PREFIX, FINANCIAL_NOTE_PREFIX } from '@pedhi/core/rules/numbering';
import type { Totals } from '@pedhi/core/rules/pricing';
import { addQuantities, fitsUnit } from '@pedhi/core/rules/quantity';
import { found } from '../../../db/prepared.ts';
import { insertRows } from '../../../db/rows.ts';
import { creditNoteLines, creditNotes } from '../../../db/schema/credit-notes.ts';
import type { Scope } from '../../../db/scope.ts';
import { audit } from '../../team/audit/audit.ts';
import { postEntry } from '../../catalogue/balances/balances.ts';
import { nextNumber } from '../../team/businesses/counters.ts';
import { type Issued, seriesOf, stamp } from '../invoices/numbers.ts';
import { countOddPaisa } from '../invoices/odd-paisa.ts';
import { addCredited } from '../invoices/settlement.ts';

type CreditDraft = Totals & Pick<Invoice, 'lines'> & { withoutGst: boolean };

const insertNotes = insertRows(creditNotes);
const insertLines = insertRows(creditNoteLines);

/** A line that is named twice counts together. */
export function draftCredit(invoice: Invoice, wanted: WantedCredit[], withoutGst = false): CreditDraft {
  const billed = new Map(invoice.lines.map((line) => [line.id, line]));
  const quantities = new Map<string, number>();
  const amounts = new Map<string, number>();
  for (const { invoiceLineId, qty, amount = 0 } of wanted) {
    const line = found([billed.get(invoiceLineId)]);
    const { description } = line;
    if (qty === undefined) {
      const together = (amounts.get(invoiceLineId) ?? 0) + amount;
      const left = amountLeft(line, withoutGst);
      if (together > left) throw refuseCreditNote.amount_more_than_left({ description, left });
      amounts.set(invoiceLineId, together);
      continue;
    }
    if (withoutGst) throw refuseCreditNote.goods_need_gst();
    const together = addQuantities(quantities.get(invoiceLineId) ?? 0, qty);
    const left = leftToCredit(line);
    if (!fitsUnit(qty, line.unit)) throw refuse.whole_quantity_needed({ name: description });
    if (together > left) throw refuseCreditNote.more_than_left({ description, left });
    quantities.set(invoiceLineId, together);
  }
  return { ...priceCredit(invoice, quantities, { amounts, withoutGst }), withoutGst };
}

export async function issueCredit(
  scope: Scope,
  { id: invoiceId, customerId, seller, buyer, placeOfSupply, ...invoice }: Invoice,
  { lines, withoutGst, ...totals }: CreditDraft,
  reason: string,
): Promise<Issued> {
  const { db } = scope;
  const id = randomUUID();
  const sequence = await nextNumber(scope, seriesOf(scope, withoutGst ? 'financial_note' : 'credit_note'));
  const stamped = stamp(scope, withoutGst ? FINANCIAL_NOTE_PREFIX : CREDIT_NOTE_PREFIX, sequence);
  const taxMode = withoutGst ? 'none' : invoice.taxMode;
  const { number, issuedOn, issuedAt } = stamped;
  await insertNotes(db, [
    {
      ...stamped,
      ...totals,
      id,
      invoiceId,
      customerId,
      seller,
      buyer,
      placeOfSupply,
      taxMode,
      withoutGst,
      reason,
    },
  ]);
  await insertLines(
    db,
    lines.map(({ id: invoiceLineId, ...line }, position) => ({
      ...line,
      position,
      invoiceLineId,
      creditNoteId: id,
      issuedOn,
    })),
  );
  await countOddPaisa(scope, 'credit_note', totals);
  await addCredited(scope, invoiceId, totals.total);
  await postEntry(scope, {
    customerId,
    kind: 'credit_note',
    amount: -totals.total,
    recordId: id,
    reference: number,
    at: issuedAt,
  });
  await audit(scope, {
    action: 'credit_note_issued',
    recordId: id,
    subject: number,
    after: totals.total,
    reason,
  });
  return { id, number };
}
