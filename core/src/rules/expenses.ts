// What a business spends on, and the GST inside an amount that it paid.
import { scale } from './exact.ts';
import type { Wording } from './language.ts';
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

export const EXPENSE_CATEGORY_NAMES = {
  'category.wages': { en: 'Salaries and wages', hi: 'तनख्वाह और मज़दूरी' },
  'category.rent': { en: 'Rent', hi: 'किराया' },
  'category.fuel': { en: 'Fuel', hi: 'ईंधन' },
  'category.vehicle': { en: 'Vehicle upkeep', hi: 'गाड़ी का रखरखाव' },
  'category.freight': { en: 'Freight and courier', hi: 'भाड़ा और कूरियर' },
  'category.electricity': { en: 'Electricity and water', hi: 'बिजली और पानी' },
  'category.phone': { en: 'Phone and internet', hi: 'फ़ोन और इंटरनेट' },
  'category.packing': { en: 'Packing', hi: 'पैकिंग' },
  'category.repairs': { en: 'Repairs', hi: 'मरम्मत' },
  'category.office': { en: 'Office and stationery', hi: 'दफ़्तर और स्टेशनरी' },
  'category.food': { en: 'Tea and food', hi: 'चाय और खाना' },
  'category.advertising': { en: 'Advertising', hi: 'विज्ञापन' },
  'category.fees': { en: 'Fees and licences', hi: 'फ़ीस और लाइसेंस' },
  'category.bank_charges': { en: 'Bank charges and interest', hi: 'बैंक चार्ज और ब्याज' },
  'category.other': { en: 'Other', hi: 'अन्य' },
} satisfies Record<`category.${ExpenseCategory}`, Wording>;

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
