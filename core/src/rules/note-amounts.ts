// A line of a credit or debit note that is for an amount. It has no quantity or price, and takes its invoice line's rate.
import { scale } from './exact.ts';
import {
  levelHalves,
  lineAmount,
  type SaleLine,
  type TaxAmounts,
  type TaxMode,
  type Totals,
  totalsOf,
} from './pricing.ts';

export type AmountLine = Required<SaleLine> & TaxAmounts;

type ShownLine = Omit<SaleLine, 'gstRate'> & { taxable?: number };

export function isAmountOnly({ qty, taxable = 0 }: Pick<ShownLine, 'qty' | 'taxable'>): boolean {
  return qty === 0 && taxable > 0;
}

/** The figure to show beside a document's line. */
export function shownAmount(line: ShownLine): number {
  return isAmountOnly(line) ? (line.taxable ?? 0) : lineAmount(line);
}

export function taxAt({ gstRate }: { gstRate: number }, amount: number, taxMode: TaxMode): number {
  const parts = taxMode === 'intra_equal' ? 2 : 1;
  return parts * scale(amount, Math.round(gstRate * 100), parts * 100_00);
}

export function splitTax(tax: number, taxMode: TaxMode): Omit<TaxAmounts, 'taxable'> {
  if (taxMode === 'inter') return { cgst: 0, sgst: 0, igst: tax };
  return { cgst: Math.ceil(tax / 2), sgst: Math.floor(tax / 2), igst: 0 };
}

export function amountLine<Line extends AmountLine>(
  line: Line,
  taxable: number,
  tax: number,
  taxMode: TaxMode,
): Line {
  const noGoods = { qty: 0, unitPrice: 0, discount: 0, priceIncludesTax: false };
  return { ...line, ...noGoods, taxable, ...splitTax(tax, taxMode) };
}

/** `amounts` is paise before tax, by the id of the invoice line that charged too little. */
export function priceDebit<Line extends AmountLine & { id: string }>(
  { lines: billed, taxMode }: { lines: readonly Line[]; taxMode: TaxMode },
  amounts: ReadonlyMap<string, number>,
): Totals & { lines: Line[] } {
  const lines = levelHalves(
    billed.flatMap((line) => {
      const amount = amounts.get(line.id);
      return amount ? [amountLine(line, amount, taxAt(line, amount, taxMode), taxMode)] : [];
    }),
  );
  return { ...totalsOf(lines), lines };
}
