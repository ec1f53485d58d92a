// A coupon is a scheme by bill value that a shopper has to ask for. It comes off what the other schemes have left.
import type { Day } from './calendar.ts';
import { scale, sumBy } from './exact.ts';
import { lineAmount, type SaleLine } from './pricing.ts';
import { applySchemes, schemeBook, type SchemeTerms } from './schemes.ts';
import { type Bill, billOf } from './store.ts';
import { latinDigits } from './typed-number.ts';

export interface CouponTerms {
  id: string;
  code: string;
  /** One of these two. `amount` and `minimum` are paise with tax, as a shopper reads them. */
  percent: number | null;
  amount: number | null;
  minimum: number;
  from: Day;
  to: Day;
  maxUses: number | null;
  used: number;
}

export type CouponState = 'live' | 'coming' | 'ended' | 'used_up';

export function couponState({ from, to, maxUses, used }: CouponTerms, day: Day): CouponState {
  if (day < from) return 'coming';
  if (day > to) return 'ended';
  return maxUses !== null && used >= maxUses ? 'used_up' : 'live';
}

/** "diwali 10" and "Diwali-10" are both DIWALI10. */
export function cleanCouponCode(typed: string): string {
  return latinDigits(typed.normalize('NFKC'))
    .replace(/[\s\p{P}\p{Cf}]/gu, '')
    .toUpperCase();
}

function asScheme({ id, code, percent, amount, minimum, from, to }: CouponTerms): SchemeTerms {
  return {
    ...{ id, name: code, kind: 'bill_value', from, to },
    ...{ productId: null, company: null, groupId: null, buy: null, free: null, gift: null },
    slabs: [{ from: minimum, percent: percent ?? undefined, amount: amount ?? undefined }],
  };
}

/** `off` is what the shopper saves, with tax. `discounts` is each line's part, in the terms of its price. */
export function applyCoupon(
  coupon: CouponTerms,
  lines: readonly SaleLine[],
  taxed: boolean,
  day: Day,
): { off: number; discounts: number[] } {
  const withTax = billOf(lines, taxed).lineAmounts.map((unitPrice, index) => ({
    ...{ productId: String(index), company: null },
    ...{ unit: 'pcs' as const, qty: 1, unitPrice },
  }));
  const shares = applySchemes(withTax, schemeBook([asScheme(coupon)], day)).map(({ discount }) => discount);
  const discounts = lines.map((line, index) => {
    const share = shares[index] ?? 0;
    const taxOnTop = taxed && !line.priceIncludesTax ? Math.round(line.gstRate * 100) : 0;
    return Math.min(scale(share, 100_00, 100_00 + taxOnTop), lineAmount(line));
  });
  return { off: sumBy(shares, (share) => share), discounts };
}

/** The bill that is charged, told as the goods before the coupon and then the coupon. A stray paisa joins the round-off. */
export function showingCoupon(charged: Bill, before: Bill, coupon: NonNullable<Bill['coupon']>): Bill {
  const { goods, lineAmounts } = before;
  const roundOff = charged.total - (goods - coupon.off + charged.shipping);
  return { ...charged, goods, lineAmounts, coupon, roundOff };
}
