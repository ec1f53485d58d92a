// The one function that prices an order form, a cart, an order and an invoice.
import { scale, spread, sumBy } from './exact.ts';
import { toThousandths } from './quantity.ts';

export const DEFAULT_GST_RATES = [0, 5, 12, 18, 28, 40];

/** What a 0% item is in a GST return. */
export const UNTAXED_KINDS = ['exempt', 'nil_rated', 'non_gst'] as const;
export type UntaxedKind = (typeof UNTAXED_KINDS)[number];

/**
 * `intra` rounds a line's tax once and splits it into CGST and SGST. `intra_equal` rounds each of the two by itself,
 * so that they are equal. `inter` charges IGST, and `none` charges nothing.
 */
export const TAX_MODES = ['intra', 'intra_equal', 'inter', 'none'] as const;
export type TaxMode = (typeof TAX_MODES)[number];

export interface Seller {
  gstin: string | null;
  stateCode: string;
  composition: boolean;
  equalHalves?: boolean;
}

export interface SaleLine {
  qty: number;
  unitPrice: number;
  gstRate: number;
  /** Paise off the line, in the same terms as its price. */
  discount?: number;
  priceIncludesTax?: boolean;
}

export interface Sale<Line extends SaleLine> {
  lines: readonly Line[];
  taxMode: TaxMode;
  /** Paise off the whole bill, before tax. */
  billDiscount?: number;
  /** Paise before tax. It is taxed at the rates of the goods it carries. */
  shipping?: number;
}

export interface TaxAmounts {
  taxable: number;
  cgst: number;
  sgst: number;
  igst: number;
}

export interface Totals {
  subtotal: number;
  cgst: number;
  sgst: number;
  igst: number;
  taxTotal: number;
  roundOff: number;
  total: number;
}

export interface PricedSale<Line extends SaleLine> extends Totals {
  /** Each line with its amounts; `gstRate` is the rate charged, so 0 when the seller charges none. */
  lines: (Line & TaxAmounts)[];
  /** A discount was larger than what it came off. The figures stop at zero, and the server refuses the sale. */
  overDiscounted: boolean;
}

const WHOLE_RATE = 100_00;

export function chargesGst(seller: Omit<Seller, 'stateCode'>): boolean {
  return seller.gstin !== null && !seller.composition;
}

export function taxModeFor(seller: Seller, placeOfSupply: string): TaxMode {
  if (!chargesGst(seller)) return 'none';
  if (seller.stateCode !== placeOfSupply) return 'inter';
  return seller.equalHalves ? 'intra_equal' : 'intra';
}

/** Quantity × price, less the line's own discount: the figure to show beside them. It has tax in it if the price has. */
export function lineAmount({ qty, unitPrice, discount = 0 }: Omit<SaleLine, 'gstRate'>): number {
  return Math.max(scale(unitPrice, toThousandths(qty), 1000) - discount, 0);
}

/** Splits each line's CGST and SGST afresh, giving an odd paisa to the half that is behind. */
export function levelHalves<Line extends TaxAmounts>(lines: readonly Line[], cgstAhead = false): Line[] {
  let ahead = cgstAhead;
  return lines.map((line) => {
    const tax = line.cgst + line.sgst;
    const sgst = ahead ? Math.ceil(tax / 2) : Math.floor(tax / 2);
    if (tax % 2 === 1) ahead = !ahead;
    return { ...line, cgst: tax - sgst, sgst };
  });
}

export function cgstLeadOf({ cgst, sgst }: Pick<Totals, 'cgst' | 'sgst'>): number {
  return cgst - sgst;
}

/** Adds up lines that are already priced, and rounds the total to the rupee. */
export function totalsOf(lines: readonly TaxAmounts[]): Totals {
  const subtotal = sumBy(lines, (line) => line.taxable);
  const cgst = sumBy(lines, (line) => line.cgst);
  const sgst = sumBy(lines, (line) => line.sgst);
  const igst = sumBy(lines, (line) => line.igst);
  const taxTotal = cgst + sgst + igst;
  const total = scale(subtotal + taxTotal, 1, 100) * 100;
  return { subtotal, cgst, sgst, igst, taxTotal, roundOff: total - subtotal - taxTotal, total };
}

/** A line's value before tax. `taxOn` works from the unrounded value, so that tax is rounded only once. */
function valueLine(
  line: SaleLine,
  gstRate: number,
  taxMode: TaxMode,
): { taxable: number; overDiscounted: boolean; taxOn: (share: number) => number } {
  const rate = BigInt(Math.round(gstRate * 100));
  const divisor = BigInt(WHOLE_RATE) + (line.priceIncludesTax ? rate : 0n);
  const gross = scale(line.unitPrice, toThousandths(line.qty), 1000);
  const discount = line.discount ?? 0;
  const thousandths =
    discount >= gross
      ? 0n
      : BigInt(line.unitPrice) * BigInt(toThousandths(line.qty)) - BigInt(discount) * 1000n;
  const taxOn = (share: number): number => {
    const value = thousandths * BigInt(WHOLE_RATE) + BigInt(share) * 1000n * divisor;
    const parts = taxMode === 'intra_equal' ? 2n : 1n;
    const whole = 1000n * divisor * BigInt(WHOLE_RATE) * parts;
    return value <= 0n ? 0 : Number(((2n * value * rate + whole) / (2n * whole)) * parts);
  };
  const net = lineAmount(line);
  return { taxable: line.priceIncludesTax ? net - taxOn(0) : net, overDiscounted: discount > gross, taxOn };
}

export function priceSale<Line extends SaleLine>(sale: Sale<Line>): PricedSale<Line> {
  const { taxMode, billDiscount = 0, shipping = 0 } = sale;
  const values = sale.lines.map((line) => {
    const gstRate = taxMode === 'none' ? 0 : line.gstRate;
    return { line, gstRate, ...valueLine(line, gstRate, taxMode) };
  });
  const weights = values.map((value) => value.taxable);
  const goods = sumBy(weights, (weight) => weight);
  const discounts = spread(Math.min(billDiscount, goods), weights);
  const charges = spread(shipping, weights);

  const lines = levelHalves(
    values.map(({ line, gstRate, taxable, taxOn }, index) => {
      const share = (charges[index] ?? 0) - (discounts[index] ?? 0);
      const tax = taxOn(share);
      const igst = taxMode === 'inter' ? tax : 0;
      // Not `{ ...line, taxable }`: V8 is slow to add fields to a spread, which took a quarter of pricing a long order.
      return Object.assign({}, line, { gstRate, taxable: taxable + share, cgst: tax - igst, sgst: 0, igst });
    }),
  );

  const overDiscounted = billDiscount > goods || values.some((value) => value.overDiscounted);
  return { ...totalsOf(lines), lines, overDiscounted };
}

/** In whole paise, with .5 going up. */
export function percentOf(amount: number, percent: number): number {
  return scale(amount, Math.round(percent * 100), WHOLE_RATE);
}

/** The discount on a whole bill in paise, whichever way it was given. A percentage is of the goods before tax. */
export function billDiscountOf(
  lines: readonly SaleLine[],
  taxMode: TaxMode,
  { billDiscount, billDiscountPercent }: { billDiscount: number; billDiscountPercent?: number | null },
): number {
  return billDiscountPercent
    ? percentOf(priceSale({ lines, taxMode }).subtotal, billDiscountPercent)
    : billDiscount;
}
