// Puts lines that are already priced onto one document, and sums them up for reading.
import type { Day } from './calendar.ts';
import { sumBy } from './exact.ts';
import type { SaleLine, Seller, TaxAmounts } from './pricing.ts';
import { addQuantities, type Unit } from './quantity.ts';
import { groupsByKey, groupsOf, sumAmounts } from './tax-sums.ts';

interface BilledLine extends Required<SaleLine>, TaxAmounts {
  productId: string | null;
  description: string;
  hsn: string;
  unit: Unit;
  batches?: { batchId: string; qty: number }[];
}

export interface BilledDay<Line> {
  day: Day;
  orderNumbers: string[];
  lines: Line[];
  /** With tax, and not rounded: only the whole invoice is. */
  amount: number;
}

export function withTax({ taxable, cgst, sgst, igst }: TaxAmounts): number {
  return taxable + cgst + sgst + igst;
}

function mergeBatches<Batch extends { batchId: string; qty: number }>(batches: Batch[]): Batch[] {
  return groupsOf(batches, ({ batchId }) => batchId).map((same) => ({
    ...same[0],
    qty: addQuantities(...same.map(({ qty }) => qty)),
  }));
}

/** Lines that sell the same thing on the same terms. */
export function likeLines<Line extends BilledLine>(lines: readonly Line[]): [Line, ...Line[]][] {
  return groupsOf(lines, (line) =>
    JSON.stringify([
      line.productId ?? [line.description, line.hsn, line.unit],
      line.unitPrice,
      line.gstRate,
      line.priceIncludesTax,
      line.qty === 0,
    ]),
  );
}

/** One row for each item, however many days it was supplied on. Stored amounts are added, never worked out again. */
export function mergeLines<Line extends BilledLine>(lines: readonly Line[]): Line[] {
  return likeLines(lines).map((like) => ({
    ...like[0],
    qty: addQuantities(...like.map((line) => line.qty)),
    discount: sumBy(like, (line) => line.discount),
    ...(like[0].batches && { batches: mergeBatches(like.flatMap(({ batches = [] }) => batches)) }),
    ...sumAmounts(like),
  }));
}

export function dayByDay<Line extends BilledLine & { orderId: string | null }>(invoice: {
  orders: readonly { id: string; number: string; day: Day }[];
  lines: readonly Line[];
}): BilledDay<Line>[] {
  const byOrder = groupsByKey(invoice.lines, ({ orderId }) => orderId);
  return groupsOf(invoice.orders, ({ day }) => day).map((orders) => {
    const lines = orders.flatMap(({ id }): Line[] => byOrder.get(id) ?? []);
    return {
      day: orders[0].day,
      orderNumbers: orders.map(({ number }) => number),
      lines: mergeLines(lines),
      amount: sumBy(lines, withTax),
    };
  });
}

/** The document's legal title. "Invoice-cum-Bill of Supply" (Rule 46A) is for taxed and untaxed goods sold to a consumer. */
export function invoiceTitle(invoice: {
  seller: Seller;
  buyer: { gstin: string | null };
  lines: readonly { gstRate: number }[];
  debitedInvoiceId?: string | null;
}): string {
  if (invoice.debitedInvoiceId) return 'Debit Note';
  const { seller, buyer, lines } = invoice;
  const untaxed = lines.filter(({ gstRate }) => gstRate === 0).length;
  if (!seller.gstin) return 'Invoice';
  if (seller.composition || untaxed === lines.length) return 'Bill of Supply';
  return buyer.gstin || untaxed === 0 ? 'Tax Invoice' : 'Invoice-cum-Bill of Supply';
}
