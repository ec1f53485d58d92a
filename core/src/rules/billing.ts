// Puts lines that are already priced onto one document, and sums them up for reading.
import type { Day } from './calendar.ts';
import { sumBy } from './exact.ts';
import type { SaleLine, Seller, TaxAmounts } from './pricing.ts';
import { addQuantities, type Unit } from './quantity.ts';

interface BilledLine extends Required<SaleLine>, TaxAmounts {
  productId: string | null;
  description: string;
  hsn: string;
  unit: Unit;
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

/** Splits each line's tax again, giving an odd paisa to the half that is behind on this document. */
export function levelHalves<Line extends TaxAmounts>(lines: readonly Line[], cgstAhead = false): Line[] {
  let ahead = cgstAhead;
  return lines.map((line) => {
    const tax = line.cgst + line.sgst;
    const sgst = ahead ? Math.ceil(tax / 2) : Math.floor(tax / 2);
    if (tax % 2 === 1) ahead = !ahead;
    return { ...line, cgst: tax - sgst, sgst };
  });
}

/** In the order in which each group first appears. */
export function groupsOf<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => unknown[],
): [Item, ...Item[]][] {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = JSON.stringify(keyOf(item));
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

/** Lines that sell the same thing on the same terms. */
export function likeLines<Line extends BilledLine>(lines: readonly Line[]): [Line, ...Line[]][] {
  return groupsOf(lines, (line) => [
    line.productId ?? [line.description, line.hsn, line.unit],
    line.unitPrice,
    line.gstRate,
    line.priceIncludesTax,
  ]);
}

/** One row for each item, however many days it was supplied on. Stored amounts are added, never worked out again. */
export function mergeLines<Line extends BilledLine>(lines: readonly Line[]): Line[] {
  return likeLines(lines).map((like) => ({
    ...like[0],
    qty: addQuantities(...like.map((line) => line.qty)),
    discount: sumBy(like, (line) => line.discount),
    taxable: sumBy(like, (line) => line.taxable),
    cgst: sumBy(like, (line) => line.cgst),
    sgst: sumBy(like, (line) => line.sgst),
    igst: sumBy(like, (line) => line.igst),
  }));
}

export function dayByDay<Line extends BilledLine & { orderId: string | null }>(invoice: {
  orders: readonly { id: string; number: string; day: Day }[];
  lines: readonly Line[];
}): BilledDay<Line>[] {
  return groupsOf(invoice.orders, ({ day }) => [day]).map((orders) => {
    const lines = invoice.lines.filter(({ orderId }) => orders.some(({ id }) => id === orderId));
    return {
      day: orders[0].day,
      orderNumbers: orders.map(({ number }) => number),
      lines: mergeLines(lines),
      amount: sumBy(lines, withTax),
    };
  });
}

/** What the law calls the document. The last is Rule 46A's, for taxed and untaxed goods sold to a consumer. */
export function invoiceTitle(invoice: {
  seller: Seller;
  buyer: { gstin: string | null };
  lines: readonly { gstRate: number }[];
}): string {
  const { seller, buyer, lines } = invoice;
  const untaxed = lines.filter(({ gstRate }) => gstRate === 0).length;
  if (!seller.gstin) return 'Invoice';
  if (seller.composition || untaxed === lines.length) return 'Bill of Supply';
  return buyer.gstin || untaxed === 0 ? 'Tax Invoice' : 'Invoice-cum-Bill of Supply';
}
