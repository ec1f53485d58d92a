// Codes that shoppers type for a discount.
import { z } from 'zod';
import { type Day, formatDay } from '../../rules/calendar.ts';
import { cleanCouponCode } from '../../rules/coupons.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';
import { fieldsOf, seenVersion, versioned } from '../versions.ts';
import { STORE_WORK } from './store.ts';

export const couponCode = z
  .string()
  .max(100)
  .overwrite(cleanCouponCode)
  .refine(
    (code) => /^[A-Z0-9]{4,24}$/.test(code),
    problem({
      en: 'Use 4 to 24 English letters or digits, such as DIWALI10.',
      hi: '4 से 24 अंग्रेज़ी अक्षर या अंक लिखें, जैसे DIWALI10।',
    }),
  );

const couponFields = z.object({
  code: couponCode,
  percent: field.percent.positive().nullish(),
  /** Paise with tax, as is `minimum`. */
  amount: field.positivePaise.nullish(),
  minimum: field.paise.optional(),
  from: field.day,
  to: field.day,
  maxUses: z.int().min(1).max(10_000_000).nullish(),
  oncePerPhone: z.boolean().optional(),
});

export const newCoupon = couponFields.superRefine(({ percent, amount, from, to }, context) => {
  const fault = (name: string, en: string, hi: string): void =>
    context.addIssue({ code: 'custom', ...problem({ en, hi }, name) });
  if (to < from)
    fault('to', 'The last day cannot be before the first.', 'आख़िरी दिन पहले दिन से पहले नहीं हो सकता।');
  for (const name of !percent === !amount ? ['percent', 'amount'] : [])
    fault(name, 'Give either a percentage or an amount.', 'प्रतिशत या रकम, इनमें से एक लिखें।');
});

export const coupon = versioned(
  z.object({
    id: z.string(),
    code: z.string(),
    percent: z.number().nullable(),
    amount: z.number().nullable(),
    minimum: z.number(),
    from: z.string(),
    to: z.string(),
    maxUses: z.number().nullable(),
    oncePerPhone: z.boolean(),
    /** The orders that have it and are not cancelled. */
    used: z.number(),
  }),
  fieldsOf(couponFields),
);
export type Coupon = z.infer<typeof coupon>;

export const couponApi = endpoints({
  listCoupons: {
    ...STORE_WORK,
    method: 'GET',
    path: '/coupons',
    summary: 'List coupons, newest first',
    input: pageQuery,
    output: pageOf(coupon),
  },
  getCoupon: {
    ...STORE_WORK,
    method: 'GET',
    path: '/coupons/:id',
    summary: 'Read a coupon',
    input: field.byId,
    output: coupon,
  },
  createCoupon: {
    ...STORE_WORK,
    method: 'POST',
    path: '/coupons',
    summary: 'Add a coupon',
    input: newCoupon,
    output: coupon,
    creates: true,
  },
  updateCoupon: {
    ...STORE_WORK,
    method: 'PATCH',
    path: '/coupons/:id',
    summary: 'Change a coupon; orders keep what it gave them',
    input: couponFields.partial().extend({ id: field.id, ...seenVersion }),
    output: coupon,
  },
  removeCoupon: {
    ...STORE_WORK,
    method: 'DELETE',
    path: '/coupons/:id',
    summary: 'Remove a coupon; orders keep what it gave them',
    input: field.byId,
    output: field.done,
  },
});

export const refuseCoupon = refusals({
  coupon_code_taken: ({ code }: { code: string }) => ({
    status: 409,
    field: 'code',
    en: `There is a coupon ${code} already.`,
    hi: `${code} नाम का कूपन पहले से है।`,
  }),
  unknown_coupon: () => ({
    status: 404,
    en: 'This store has no such coupon. Check the spelling.',
    hi: 'इस स्टोर में ऐसा कोई कूपन नहीं है। वर्तनी जाँचें।',
  }),
  coupon_ended: ({ code, to }: { code: string; to: Day }) => ({
    status: 409,
    en: `The coupon ${code} ended on ${formatDay(to)}.`,
    hi: `कूपन ${code} ${formatDay(to, 'medium', 'hi')} को खत्म हो गया।`,
  }),
  coupon_used_up: ({ code }: { code: string }) => ({
    status: 409,
    en: `The coupon ${code} has been used up.`,
    hi: `कूपन ${code} की सीमा पूरी हो चुकी है।`,
  }),
  coupon_used_by_phone: ({ code }: { code: string }) => ({
    status: 409,
    en: `Your order has not been placed, because the coupon ${code} has been used with this mobile number. Remove the coupon to go on.`,
    hi: `कूपन ${code} इस मोबाइल नंबर से इस्तेमाल हो चुका है, इसलिए ऑर्डर नहीं हुआ। आगे बढ़ने के लिए कूपन हटाएँ।`,
  }),
});
