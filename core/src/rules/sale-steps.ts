// How a sale is set out so that a reader can check it: each line multiplies out, and named steps lead from their sum
// to the taxable value.
import { scale, sumBy } from './exact.ts';
import { isAmountOnly, shownAmount } from './note-amounts.ts';
import { priceSale, type SaleLine, type TaxMode } from './pricing.ts';

interface Charges {
  billDiscount: number;
  shipping: number;
}

export interface ShownSale extends Partial<Charges> {
  lines: readonly (SaleLine & { taxable?: number })[];
  subtotal: number;
  taxTotal: number;
}

export interface SaleStep {
  /** `lineRounding` is the paise by which many days' lines, each rounded, differ from the one row that shows them. */
  kind: 'items' | 'taxInPrices' | 'lineRounding' | 'billDiscount' | 'shipping';
  amount: number;
}

/** The steps add up to `subtotal`. There are none when the lines already do. */
export function stepsToSubtotal(sale: ShownSale): SaleStep[] {
  const { lines, subtotal, taxTotal, billDiscount = 0, shipping = 0 } = sale;
  const items = sumBy(lines, shownAmount);
  const inclusive = taxTotal > 0 && lines.some((line) => line.priceIncludesTax && line.gstRate > 0);
  const steps: SaleStep[] = [
    { kind: inclusive ? 'taxInPrices' : 'lineRounding', amount: subtotal + billDiscount - shipping - items },
    { kind: 'billDiscount', amount: -billDiscount },
    { kind: 'shipping', amount: shipping },
  ];
  const shown = steps.filter(({ amount }) => amount !== 0);
  return shown.length > 0 ? [{ kind: 'items', amount: items }, ...shown] : [];
}

/** How much of its invoice's bill discount and shipping lies inside a credit note's taxable value. */
export function chargesCredited(
  note: ShownSale & { taxMode: TaxMode },
  invoice: Charges & { subtotal: number },
): Charges {
  const subtotal = note.subtotal - sumBy(note.lines.filter(isAmountOnly), shownAmount);
  const net = subtotal - priceSale({ lines: note.lines, taxMode: note.taxMode }).subtotal;
  if (invoice.billDiscount === 0) return { billDiscount: 0, shipping: invoice.shipping && Math.max(net, 0) };
  const share = invoice.subtotal && scale(invoice.shipping, subtotal, invoice.subtotal);
  const shipping = invoice.shipping && Math.max(share, net);
  return { billDiscount: Math.max(shipping - net, 0), shipping };
}
