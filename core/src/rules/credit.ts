// What a credit note comes to. It gives back a share of what the invoice charged, less what was given already, so parts
// never add up to more than the invoice and crediting every unit gives back exactly the rest of its total.
import { scale, sumBy } from './exact.ts';
import { type AmountLine, amountLine, splitTax, taxAt } from './note-amounts.ts';
import { cgstLeadOf, levelHalves, type TaxAmounts, type TaxMode, type Totals, totalsOf } from './pricing.ts';
import { addQuantities, toThousandths } from './quantity.ts';

export interface LineValue {
  taxable: number;
  tax: number;
}

interface CreditableLine extends AmountLine {
  id: string;
  creditedQty: number;
  /** Set once an amount has been credited, since the line's units are then worth less than they were billed for. */
  valueLeft?: LineValue | null;
}

interface CreditableInvoice<Line> extends Totals {
  taxMode: TaxMode;
  lines: readonly Line[];
  creditNotes: readonly Totals[];
}

export interface CreditedAmounts {
  /** Paise by line id: before tax, or in all on a note without GST. */
  amounts?: ReadonlyMap<string, number>;
  withoutGst?: boolean;
}

const taxOf = ({ cgst, sgst, igst }: TaxAmounts): number => cgst + sgst + igst;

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

/** What units are worth while no amount has been credited: the running share of the line, less the share already given. */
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

/**
 * What a line is still worth, given the sums of its credit notes. Money given back without GST counts against the price
 * and its tax together, so that what is left keeps the line's rate.
 */
export function valueAfter(
  line: TaxAmounts,
  credited: LineValue & { withoutGst: number },
  taxMode: TaxMode,
): LineValue {
  const billed = line.taxable + taxOf(line);
  const left = billed - credited.taxable - credited.tax - credited.withoutGst;
  const forgone = credited.withoutGst && scale(credited.withoutGst, taxOf(line), billed);
  const most = Math.min(Math.max(taxOf(line) - credited.tax - forgone, 0), left);
  const tax = taxMode === 'intra_equal' ? most - (most % 2) : most;
  return { taxable: left - tax, tax };
}

function valueLeftOf(line: CreditableLine): LineValue {
  if (line.valueLeft) return line.valueLeft;
  const rest = line.creditedQty > 0 ? partOf(line, leftToCredit(line)) : line;
  return { taxable: rest.taxable, tax: taxOf(rest) };
}

/** The most that can still be credited as an amount. */
export function amountLeft(line: CreditableLine, withoutGst = false): number {
  const { taxable, tax } = valueLeftOf(line);
  return withoutGst ? taxable + tax : taxable;
}

/** Units that have had an amount off share what is left. The difference shows as their discount. */
function partOfRest<Line extends CreditableLine>(
  line: Line,
  qty: number,
  left: LineValue,
  taxMode: TaxMode,
): Line {
  const share = (amount: number): number =>
    scale(amount, toThousandths(qty), toThousandths(leftToCredit(line)));
  const taxable = share(left.taxable);
  const tax = taxMode === 'intra_equal' ? 2 * share(left.tax / 2) : share(left.tax);
  const billed = partOf(line, qty);
  const off = billed.taxable - taxable + (line.priceIncludesTax ? taxOf(billed) - tax : 0);
  return { ...billed, discount: billed.discount + Math.max(off, 0), taxable, ...splitTax(tax, taxMode) };
}

/** Where a note names a line both ways, the amount comes off first. */
function partsOf<Line extends CreditableLine>(
  line: Line,
  qty: number,
  amount: number,
  taxMode: TaxMode,
): Line[] {
  if (amount === 0 && !line.valueLeft) return qty ? [partOf(line, qty)] : [];
  const left = valueLeftOf(line);
  const tax =
    amount && (amount === left.taxable ? left.tax : Math.min(taxAt(line, amount, taxMode), left.tax));
  const rest = { taxable: left.taxable - amount, tax: left.tax - tax };
  return [
    ...(amount ? [amountLine(line, amount, tax, taxMode)] : []),
    ...(qty ? [partOfRest(line, qty, rest, taxMode)] : []),
  ];
}

/** `quantities` is by line id. No quantity or amount may be more than is left, and a note without GST has only amounts. */
export function priceCredit<Line extends CreditableLine>(
  invoice: CreditableInvoice<Line>,
  quantities: ReadonlyMap<string, number>,
  { amounts, withoutGst }: CreditedAmounts = {},
): Totals & { lines: Line[] } {
  const { creditNotes, taxMode } = invoice;
  const parts = invoice.lines.flatMap((line) => {
    const amount = amounts?.get(line.id) ?? 0;
    if (withoutGst) return amount ? [amountLine({ ...line, gstRate: 0 }, amount, 0, 'none')] : [];
    return partsOf(line, quantities.get(line.id) ?? 0, amount, taxMode);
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
