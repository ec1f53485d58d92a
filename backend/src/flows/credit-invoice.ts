// A credit note lowers what is due, so what had been paid beyond that becomes the customer's advance.
import type { WantedCredit } from '@pedhi/core/api/credit-notes';
import type { Invoice } from '@pedhi/core/api/invoices';
import { leftToCredit } from '@pedhi/core/rules/credit';
import { keptQty } from '@pedhi/core/rules/kept-goods';
import { addQuantities } from '@pedhi/core/rules/quantity';
import type { Scope } from '../db/scope.ts';
import { voidCardLinks } from '../features/card-links/card-links.ts';
import { draftCredit, issueCredit } from '../features/credit-notes/credit-notes.ts';
import type { Issued } from '../features/invoices/numbers.ts';
import { getInvoice } from '../features/invoices/read-invoice.ts';
import { linesOfOrders, lockOrder } from '../features/orders/orders.ts';
import { releaseAllocations } from '../features/payments/allocations.ts';

/** The invoice was read under its customer's lock. */
export async function creditInvoice(
  scope: Scope,
  invoice: Invoice,
  wanted: WantedCredit[],
  reason: string,
): Promise<Issued> {
  const draft = draftCredit(invoice, wanted);
  // An open link still asks for the old amount.
  await voidCardLinks(scope, { invoiceId: invoice.id });
  await releaseAllocations(scope, invoice.id, invoice.total - invoice.credited - draft.total);
  return issueCredit(scope, invoice, draft, reason);
}

/** Credits what the order's invoice still bills beyond what the customer has kept, so a repeat credits nothing. */
export async function creditUnkeptGoods(
  scope: Scope,
  orderId: string,
  reason: string,
): Promise<Issued | null> {
  const { invoiceId } = await lockOrder(scope, orderId);
  if (!invoiceId) return null;
  const invoice = await getInvoice(scope, invoiceId);
  const billed = invoice.lines.filter((line) => line.orderId === orderId);
  const unkept = (await linesOfOrders(scope, [orderId])).flatMap((ordered) => {
    const line = billed.find(({ orderPosition }) => orderPosition === ordered.position);
    const qty = line ? addQuantities(leftToCredit(line), -keptQty(ordered)) : 0;
    return line && qty > 0 ? [{ invoiceLineId: line.id, qty }] : [];
  });
  return unkept.length > 0 ? creditInvoice(scope, invoice, unkept, reason) : null;
}
