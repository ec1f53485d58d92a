// Money handed back to customers.
import { z } from 'zod';
import { ANY_APP } from '../../rules/apps.ts';
import { formatRupees } from '../../rules/money.ts';
import { DIRECT_METHODS } from '../../rules/payment-states.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { newPayment } from './payments.ts';
import { refusals } from '../refusals.ts';

const refund = z.object({
  id: z.string(),
  customerId: z.string(),
  amount: z.number(),
  method: z.enum(DIRECT_METHODS),
  reference: z.string().nullable(),
  note: z.string().nullable(),
  at: z.string(),
});

export const newRefund = newPayment
  .pick({ customerId: true, amount: true, bankAccountId: true, reference: true, note: true })
  .extend({ method: z.enum(DIRECT_METHODS) });
export type NewRefund = z.output<typeof newRefund>;

const REFUNDS = { path: '/refunds', access: 'payments.manage', apps: ANY_APP } as const;

export const refundApi = endpoints({
  listRefunds: {
    ...REFUNDS,
    method: 'GET',
    summary: 'List refunds, newest first',
    input: pageQuery.extend({ customerId: field.id.optional() }),
    output: pageOf(refund.extend({ customerName: z.string(), madeByName: z.string().nullable() })),
  },
  createRefund: {
    ...REFUNDS,
    method: 'POST',
    summary: "Record money handed back, up to the customer's credit",
    input: newRefund,
    output: refund,
    creates: true,
  },
});

export const refuseRefund = refusals({
  refund_above_credit: ({ credit }: { credit: number }) => ({
    status: 409,
    field: 'amount',
    en: `A refund cannot be more than the customer's credit, which is ${formatRupees(credit)}.`,
    hi: `रिफ़ंड ग्राहक की जमा रकम (${formatRupees(credit)}) से ज़्यादा नहीं हो सकता।`,
  }),
});
