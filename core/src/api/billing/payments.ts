// Money received from customers.
import { z } from 'zod';
import { ANY_APP } from '../../rules/apps.ts';
import { CASH_BOX, MAIN_BANK } from '../../rules/money-accounts.ts';
import {
  DIRECT_METHODS,
  PAYMENT_FAILURES,
  PAYMENT_METHODS,
  PAYMENT_STATUSES,
} from '../../rules/payment-states.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { datedTableQuery, tablePageOf } from '../paging.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';
import { totalOf } from '../../rules/allocation.ts';
import { MAX_PARTS } from '../../rules/payment-parts.ts';
import { formatDay } from '../../rules/calendar.ts';

export const payment = z.object({
  id: z.string(),
  customerId: z.string().nullable(),
  invoiceId: z.string().nullable(),
  orderId: z.string().nullable(),
  amount: z.number(),
  /** Not used yet: an advance, unless it is `held` for its order's invoice. */
  unallocated: z.number(),
  held: z.boolean(),
  refundDue: z.boolean(),
  method: z.enum(PAYMENT_METHODS),
  status: z.enum(PAYMENT_STATUSES),
  cheque: z.boolean(),
  chequeBank: z.string().nullable(),
  chequeDate: z.string().nullable(),
  depositSlipId: z.string().nullable(),
  bouncedAt: z.string().nullable(),
  /** Taken in the field, refused by the server, and left for the accountant to settle. */
  handedIn: z.boolean(),
  failure: z.enum(PAYMENT_FAILURES).nullable(),
  failReason: z.string().nullable(),
  /** When it was last settled, failed or reversed. */
  decidedAt: z.string().nullable(),
  reference: z.string().nullable(),
  note: z.string().nullable(),
  gatewayRef: z.string().nullable(),
  collectedBy: z.string().nullable(),
  at: z.string(),
});
export type Payment = z.infer<typeof payment>;

export const listedPayment = payment.extend({
  customerName: z.string().nullable(),
  collectedByName: z.string().nullable(),
});
export type ListedPayment = z.infer<typeof listedPayment>;

const paymentDetail = listedPayment.extend({
  invoiceNumber: z.string().nullable(),
  orderNumber: z.string().nullable(),
  /** An allocation with no invoice, refund or charge went to opening dues. */
  allocations: z.array(
    z.object({
      invoiceId: z.string().nullable(),
      invoiceNumber: z.string().nullable(),
      refundId: z.string().nullable(),
      chargeId: z.string().nullable(),
      openingBillNumber: z.string().nullable(),
      amount: z.number(),
    }),
  ),
  /** What the customer was charged when this cheque bounced, unless that has been waived. */
  bounceCharge: z.number(),
  link: z
    .object({
      /** Null until the gateway has answered. */
      url: z.string().nullable(),
      sentTo: z.string().nullable(),
      expiresAt: z.string(),
      /** Set when the gateway says that another amount was paid. */
      reportedAmount: z.number().nullable(),
    })
    .nullable(),
});
export type PaymentDetail = z.infer<typeof paymentDetail>;

/** For money that is not cash. Left out, it is the main bank account. */
export const bankAccountId = field.id
  .refine((id) => id !== CASH_BOX, problem({ en: 'Choose a bank account.', hi: 'बैंक खाता चुनें।' }))
  .transform((id) => (id === MAIN_BANK ? null : id))
  .nullish();

export const MAX_BILLS_CHOSEN = 200;

/** `reference` is a UPI or bank reference, or a cheque's number. */
export const chequeFields = z.object({
  reference: field.optional(field.text(60).toUpperCase()),
  chequeBank: field.optional(field.text(60)),
  chequeDate: field.day.nullish(),
});

const chequeIsBank = z.refine<{ method: string; cheque?: boolean }>(
  ({ method, cheque }) => !cheque || method === 'bank',
  problem({ en: "A cheque's method is bank.", hi: 'चेक का तरीका बैंक होता है।' }, 'method'),
);

const paymentPart = chequeFields
  .extend({ amount: field.positivePaise, method: z.enum(DIRECT_METHODS), cheque: z.boolean().optional() })
  .check(chequeIsBank);
export type PaymentPart = z.output<typeof paymentPart>;

/** How the amount was split between methods. Given, they stand in for the request's own method and reference. */
export const paymentParts = z.array(paymentPart).min(1).max(MAX_PARTS).optional();

/** For `.check()` on an object that has `parts` and their total. */
export function partsAddUpTo<Total extends string>(
  total: Total,
): z.core.$ZodCheck<Record<Total, number> & { parts?: PaymentPart[] }> {
  return z.refine(
    (money) => !money.parts || totalOf(money.parts) === money[total],
    problem(
      { en: 'The parts must add up to the amount.', hi: 'हिस्सों का जोड़ रकम के बराबर होना चाहिए।' },
      total,
    ),
  );
}

export const newPayment = z.object({
  id: field.id.optional(),
  customerId: field.id,
  invoiceId: field.id.nullish(),
  /** The unpaid bills to meet first. What is left goes to the oldest of the others. */
  billIds: z.array(field.id).max(MAX_BILLS_CHOSEN).optional(),
  amount: field.positivePaise,
  method: z.enum(PAYMENT_METHODS),
  bankAccountId,
  /** Keeps a bank payment pending until it is settled. */
  cheque: z.boolean().optional(),
  ...chequeFields.shape,
  parts: paymentParts,
  note: field.note,
  at: field.moment.optional(),
  /** The reversed payment whose cash this enters again. */
  reentryOf: field.id.optional(),
});

const linkIsWhole = z.refine<z.output<typeof newPayment>>(
  ({ method, parts, billIds }) => method !== 'card_link' || !(parts ?? billIds?.length),
  problem(
    {
      en: 'A card link cannot be split, and is for one invoice or the whole account.',
      hi: 'कार्ड लिंक बाँटा नहीं जा सकता, और वह एक इनवॉइस या पूरे खाते के लिए होता है।',
    },
    'method',
  ),
);

const invoiceOrBills = z.refine<z.output<typeof newPayment>>(
  ({ invoiceId, billIds }) => !invoiceId || !billIds?.length,
  problem({ en: 'Give an invoice or bills, not both.', hi: 'इनवॉइस या बिल में से एक ही दें।' }, 'billIds'),
);

const handIn = newPayment
  .omit({ invoiceId: true, billIds: true, reentryOf: true })
  .extend({ customerId: field.id.nullish(), method: z.enum(DIRECT_METHODS) })
  .check(chequeIsBank, partsAddUpTo('amount'));
export type HandIn = z.output<typeof handIn>;

export const PAYMENT_FILTERS = [...PAYMENT_STATUSES, 'refund_due'] as const;

const COLLECTING = { access: 'payments.collect', apps: ANY_APP } as const;
const DECIDING = { method: 'POST', access: 'payments.manage', apps: ANY_APP, output: payment } as const;

export const paymentApi = endpoints({
  listPayments: {
    ...COLLECTING,
    method: 'GET',
    path: '/payments',
    summary: 'List payments, newest first',
    input: datedTableQuery('amount').safeExtend({
      status: z.enum(PAYMENT_FILTERS).optional(),
      customerId: field.id.optional(),
      invoiceId: field.id.optional(),
    }),
    output: tablePageOf(listedPayment),
  },
  getPayment: {
    ...COLLECTING,
    method: 'GET',
    path: '/payments/:id',
    summary: 'Read a payment and what it was set against',
    input: field.byId,
    output: paymentDetail,
  },
  createPayment: {
    ...COLLECTING,
    method: 'POST',
    path: '/payments',
    summary:
      'Record a payment, or one for each part, or send a card link. What is above the amount due becomes an advance',
    input: newPayment.check(chequeIsBank, partsAddUpTo('amount'), linkIsWhole, invoiceOrBills),
    output: payment,
    creates: true,
  },
  handInPayment: {
    method: 'POST',
    path: '/payments/hand-in',
    summary: 'Hand in money that was taken and could not be recorded, as a pending payment',
    access: 'member',
    apps: ANY_APP,
    input: handIn,
    output: payment,
    creates: true,
  },
  settlePayment: {
    ...DECIDING,
    path: '/payments/:id/settle',
    summary: 'Capture a pending payment. One that was handed in can be given its customer',
    input: field.byId.extend({ customerId: field.id.optional() }),
  },
  failPayment: {
    ...DECIDING,
    path: '/payments/:id/fail',
    summary: 'Say that a pending payment did not arrive',
    input: field.byId.extend({ reason: field.reason }),
  },
  reversePayment: {
    ...DECIDING,
    path: '/payments/:id/reverse',
    summary: 'Undo a captured payment; it stays on record as failed',
    input: field.byId.extend({ reason: field.reason }),
  },
});

export const refusePayment = refusals({
  invoice_of_another_customer: () => ({
    status: 400,
    field: 'invoiceId',
    en: 'That invoice belongs to another customer.',
    hi: 'यह इनवॉइस किसी और ग्राहक का है।',
  }),
  invoice_takes_no_payment: () => ({
    status: 409,
    field: 'invoiceId',
    en: 'That invoice is cancelled, so it takes no payment.',
    hi: 'यह इनवॉइस रद्द हो चुका है, इसलिए इस पर भुगतान नहीं लिया जा सकता।',
  }),
  bill_of_another_customer: () => ({
    status: 400,
    field: 'billIds',
    en: 'One of those bills belongs to another customer.',
    hi: 'इनमें से एक बिल किसी और ग्राहक का है।',
  }),
  cheque_post_dated: ({ day }: { day: string }) => ({
    status: 409,
    en: `This cheque is dated ${formatDay(day)}, and cannot be banked before then.`,
    hi: `इस चेक की तारीख ${formatDay(day, undefined, 'hi')} है, उससे पहले यह बैंक में नहीं लग सकता।`,
  }),
  cheque_repeated: ({ number }: { number: string }) => ({
    status: 409,
    en: `Cheque ${number} is already recorded for this customer, for the same amount.`,
    hi: `इस ग्राहक का चेक ${number} इसी रकम के साथ पहले से दर्ज है।`,
  }),
  wrong_payment_state: () => ({
    status: 409,
    en: 'This cannot be done to the payment as it now stands.',
    hi: 'भुगतान की मौजूदा स्थिति में यह नहीं किया जा सकता।',
  }),
  payer_needed: () => ({
    status: 400,
    field: 'customerId',
    en: 'Choose the customer whose money this is.',
    hi: 'चुनें कि यह पैसा किस ग्राहक का है।',
  }),
  payer_fixed: () => ({
    status: 409,
    field: 'customerId',
    en: 'Only a payment that was handed in can be moved to another customer.',
    hi: 'सिर्फ़ फ़ील्ड से जमा किया गया भुगतान ही दूसरे ग्राहक के नाम किया जा सकता है।',
  }),
});
