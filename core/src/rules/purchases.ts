// What a supplier's bill comes to, what its goods cost, and what a return takes back of both.
import { scale, spread, sumBy } from './exact.ts';
import { priceSale, type TaxAmounts, type TaxMode, type Totals, totalsOf } from './pricing.ts';
import { addQuantities, toThousandths } from './quantity.ts';

/** `none` is for a business that can take no credit at all. The tax on a `blocked` or `none` line is part of its cost. */
export const INPUT_CREDITS = ['eligible', 'blocked', 'none'] as const;
export type InputCredit = (typeof INPUT_CREDITS)[number];

export const TAXES = ['cgst', 'sgst', 'igst'] as const;

export interface BoughtLine {
  qty: number;
  unitPrice: number;
  /** How many units the price is for: 1, or those in a case. */
  pricedPer?: number;
  priceIncludesTax?: boolean;
  /** Comes off first, and then the paise of `discount`. */
  discountPercent?: number;
  discount?: number;
  gstRate: number;
}

export type Printed = Partial<Record<(typeof TAXES)[number] | 'total', number | null>>;

export interface Purchase<Line extends BoughtLine> {
  lines: readonly Line[];
  taxMode: TaxMode;
  billDiscount?: number;
  freight?: number;
  /** The supplier's own figures, where their rounding differs from ours. */
  printed?: Printed;
}

export interface PricedPurchase<Line extends BoughtLine> extends Totals {
  /** `discount` now holds the percentage too. */
  lines: (Line & TaxAmounts & { discount: number })[];
  overDiscounted: boolean;
  /** A printed figure that rounding cannot explain, with what the lines come to. It has been left out. */
  misprint?: { figure: keyof Printed; worked: number };
}

const RUPEE = 100;

export function grossOf({ qty, unitPrice, pricedPer = 1 }: Omit<BoughtLine, 'gstRate'>): number {
  return scale(unitPrice, toThousandths(qty), 1000 * pricedPer);
}

export function discountOf(line: Omit<BoughtLine, 'gstRate'>): number {
  return scale(grossOf(line), Math.round((line.discountPercent ?? 0) * 100), 100_00) + (line.discount ?? 0);
}

export function pricePurchase<Line extends BoughtLine>(purchase: Purchase<Line>): PricedPurchase<Line> {
  const { taxMode, billDiscount, freight, printed = {} } = purchase;
  const sale = priceSale({
    taxMode,
    billDiscount,
    shipping: freight,
    lines: purchase.lines.map((line) => ({
      ...line,
      ...((line.pricedPer ?? 1) > 1 && { qty: 1, unitPrice: grossOf(line) }),
      discount: discountOf(line),
      bought: line,
    })),
  });
  let lines = sale.lines.map(({ bought, discount, gstRate, taxable, cgst, sgst, igst }) => ({
    ...bought,
    ...{ discount, gstRate, taxable, cgst, sgst, igst },
  }));

  let misprint: PricedPurchase<Line>['misprint'];
  for (const tax of TAXES) {
    const [given, worked] = [printed[tax] ?? sale[tax], sale[tax]];
    // Some software rounds each line's tax to the rupee.
    const taxedLines = lines.filter((line) => line[tax] > 0).length;
    if (Math.abs(given - worked) > taxedLines * RUPEE) misprint ??= { figure: tax, worked };
    else if (given !== worked) {
      const shares = spread(
        given,
        lines.map((line) => line[tax]),
      );
      lines = lines.map((line, index) => ({ ...line, [tax]: shares[index] }));
    }
  }

  const totals = totalsOf(lines);
  const exact = totals.subtotal + totals.taxTotal;
  let total = printed.total ?? totals.total;
  if (Math.abs(total - exact) > RUPEE) {
    misprint ??= { figure: 'total', worked: totals.total };
    total = totals.total;
  }
  return { ...totals, total, roundOff: total - exact, lines, overDiscounted: sale.overDiscounted, misprint };
}

export function landedCost(line: TaxAmounts, inputCredit: InputCredit): number {
  return line.taxable + (inputCredit === 'eligible' ? 0 : line.cgst + line.sgst + line.igst);
}

export interface Units extends TaxAmounts {
  /** Free ones too, since they share the line's value. */
  qty: number;
}

/** What is left of a bill's line after some returns. */
export function leftAfter(line: Units, returned: readonly Units[]): Units {
  const left = (part: keyof TaxAmounts): number => line[part] - sumBy(returned, (each) => each[part]);
  return {
    qty: addQuantities(line.qty, ...returned.map(({ qty }) => -qty)),
    ...{ taxable: left('taxable'), cgst: left('cgst'), sgst: left('sgst'), igst: left('igst') },
  };
}

/** The share of what is left that `qty` takes back. The last unit takes the rest. */
export function shareOf(left: Units, qty: number): Units {
  const share = (part: keyof TaxAmounts): number =>
    scale(left[part], toThousandths(qty), toThousandths(left.qty));
  return { qty, taxable: share('taxable'), cgst: share('cgst'), sgst: share('sgst'), igst: share('igst') };
}

/** A return is rounded to the rupee. Returns never pass their bill's total, and the one that empties it makes it up. */
export function returnTotals(lines: readonly TaxAmounts[], billLeft: number, emptiesBill: boolean): Totals {
  const totals = totalsOf(lines);
  const total = emptiesBill ? billLeft : Math.min(totals.total, billLeft);
  return { ...totals, total, roundOff: total - totals.subtotal - totals.taxTotal };
}
