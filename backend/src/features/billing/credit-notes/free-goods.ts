// A scheme's free goods go on a credit note in proportion to the goods that earned them.
import type { WantedCredit } from '@pedhi/core/api/billing/credit-notes';
import { freeGoodsBack } from '@pedhi/core/rules/free-goods';
import { addQuantities } from '@pedhi/core/rules/quantity';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import type { StoredInvoice } from '../invoices/read-invoice.ts';

/** The lines to add. Free goods that the note names itself are left as it says. */
export function freeGoodsToCredit({ lines }: StoredInvoice, wanted: readonly WantedCredit[]): WantedCredit[] {
  const asked = new Map<string, number>();
  for (const { invoiceLineId, qty } of wanted)
    if (qty) asked.set(invoiceLineId, addQuantities(asked.get(invoiceLineId) ?? 0, qty));
  return groupsOf(lines, ({ orderId }) => orderId ?? '').flatMap((ofOrder) => {
    const touched = new Set(ofOrder.filter(({ id }) => asked.has(id)).map(({ productId }) => productId));
    return [
      ...freeGoodsBack(ofOrder, ({ id, creditedQty }) => addQuantities(creditedQty, asked.get(id) ?? 0)),
    ]
      .filter(([{ id, earnedBy }]) => !asked.has(id) && touched.has(earnedBy?.productId ?? ''))
      .map(([{ id }, qty]) => ({ invoiceLineId: id, qty }));
  });
}
