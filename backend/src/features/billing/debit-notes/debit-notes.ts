// Issues a debit note. It is stored as an invoice, so it falls due, ages and takes payments as one does.
import { type NewDebitNote, refuseDebitNote } from '@pedhi/core/api/billing/debit-notes';
import { priceDebit } from '@pedhi/core/rules/note-amounts';
import { randomUUID } from 'node:crypto';
import { found } from '../../../db/prepared.ts';
import type { Scope } from '../../../db/scope.ts';
import { audit } from '../../team/audit/audit.ts';
import { issueDraft, lockLiveInvoice } from '../invoices/invoices.ts';
import type { Issued } from '../invoices/numbers.ts';
import { applyCredit } from '../payments/advances.ts';

/** A line that is named twice counts together. */
export async function issueDebitNote(scope: Scope, wanted: NewDebitNote): Promise<Issued> {
  const { invoiceId, reason } = wanted;
  const invoice = await lockLiveInvoice(scope, invoiceId);
  if (invoice.debitedInvoiceId) throw refuseDebitNote.is_a_debit_note({ number: invoice.number });
  const amounts = new Map(invoice.lines.map(({ id }) => [id, 0]));
  for (const { invoiceLineId, amount } of wanted.lines)
    amounts.set(invoiceLineId, found([amounts.get(invoiceLineId)]) + amount);

  const { lines, ...totals } = priceDebit(invoice, amounts);
  const { customerId, seller, buyer, placeOfSupply, taxMode, shipTo } = invoice;
  const note = await issueDraft(
    scope,
    {
      ...{ ...totals, customerId, seller, buyer, placeOfSupply, taxMode, shipTo },
      ...{ debitedInvoiceId: invoiceId, billDiscount: 0, shipping: 0, orders: [] },
      // A line keeps its order, so that the amount counts in the same salesperson's sales.
      lines: lines.map((line) => ({ ...line, id: randomUUID(), mrp: null, batches: [], earnedBy: null })),
    },
    { note: reason },
  );
  await applyCredit(scope, note, []);
  await audit(scope, {
    action: 'debit_note_issued',
    recordId: note.id,
    subject: note.number,
    after: totals.total,
    reason,
  });
  return note;
}
