// What a credit note comes to. Every amount is the running share of what the invoice charged, less the share already
// given, so parts never add up to more than the invoice and crediting every unit gives back exactly its total.
import { scale, sumBy } from './exact.ts';
import { cgstLeadOf, levelHalves, type TaxAmounts, type Totals, totalsOf } from './pricing.ts';
import { addQuantities, toThousandths } from './quantity.ts';

interface CreditableLine extends TaxAmounts {
  id: string;
  qty: number;
  creditedQty: number;
  discount: number;
}

interface CreditableInvoice<Line> extends Totals {
  lines: readonly Line[];
  creditNotes: readonly Totals[];
}

export function leftToCredit({ qty, creditedQty }: Pick<CreditableLine, 'qty' | 'creditedQty'>): number {
  return addQuantities(qty, -creditedQty);
}

/** Takes a quantity of one item from the lines that billed it, the latest first. */
export function takeFromLines(
  lines: readonly CreditableLine[],
  qty: number,
): [lineId: string, qty: number][] {
  let wanted = qty;
  return [...lines].reverse().flatMap((line): [string, number][] => {
    const taken = Math.min(wanted, leftToCredit(line));
    wanted = addQuantities(wanted, -taken);
    return taken > 0 ? [[line.id, taken]] : [];
  });
}

function partOf<Line extends CreditableLine>(line: Line, qty: number): Line {
  const before = toThousandths(line.creditedQty);
  const whole = toThousandths(line.qty);
  const share = (amount: number): number =>
    scale(amount, before + toThousandths(qty), whole) - scale(amount, before, whole);
  return {
    ...line,
    qty,
    discount: share(line.discount),
    taxable: share(line.taxable),
    cgst: share(line.cgst),
    sgst: share(line.sgst),
    igst: share(line.igst),
  };
}

/** `quantities` is by line id, and none may be more than is left of its line. */
export function priceCredit<Line extends CreditableLine>(
  invoice: CreditableInvoice<Line>,
  quantities: ReadonlyMap<string, number>,
): Totals & { lines: Line[] } {
  const { creditNotes } = invoice;
  const parts = invoice.lines.flatMap((line) => {
    const qty = quantities.get(line.id);
    return qty ? [partOf(line, qty)] : [];
  });
  // Each line gives back the CGST and SGST that it was charged, unless the two would then differ by over a paisa, on this
  // note or on what remains.
  const leadLeft = cgstLeadOf(invoice) - sumBy(creditNotes, cgstLeadOf);
  const lead = sumBy(parts, cgstLeadOf);
  const level = Math.abs(lead) <= 1 && Math.abs(leadLeft - lead) <= 1;
  const lines = level ? parts : levelHalves(parts, leadLeft < 0);

  const totals = totalsOf(lines);
  const exact = totals.subtotal + totals.taxTotal;
  const exactSoFar = exact + sumBy(creditNotes, (note) => note.subtotal + note.taxTotal);
  const total = scale(exactSoFar, 1, 100) * 100 - sumBy(creditNotes, (note) => note.total);
  return { ...totals, total, roundOff: total - exact, lines };
}
