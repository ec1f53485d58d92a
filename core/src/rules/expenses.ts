// What a business spends on, and the GST inside an amount that it paid.
import { scale } from './exact.ts';
import type { TaxAmounts } from './pricing.ts';

export const EXPENSE_CATEGORIES = [
  'wages',
  'rent',
  'fuel',
  'vehicle',
  'freight',
  'electricity',
  'phone',
  'packing',
  'repairs',
  'office',
  'food',
  'advertising',
  'fees',
  'bank_charges',
  'other',
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

/** Section 17(5) gives no credit on food and drink, whatever the bill says. */
export const isAlwaysBlocked = (category: ExpenseCategory): boolean => category === 'food';

interface PaidWithTax {
  amount: number;
  gstRate: number;
  /** The tax as printed, where it is not simply the rate's share of the amount. */
  tax?: number | null;
  interState: boolean;
}

export function taxInside({ amount, gstRate, tax, interState }: PaidWithTax): TaxAmounts {
  const hundredths = Math.round(gstRate * 100);
  const whole = gstRate === 0 ? 0 : (tax ?? amount - scale(amount, 10_000, 10_000 + hundredths));
  const sgst = interState ? 0 : Math.floor(whole / 2);
  return { taxable: amount - whole, igst: interState ? whole : 0, cgst: interState ? 0 : whole - sgst, sgst };
}
