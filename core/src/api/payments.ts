// Money received from customers.
import { z } from 'zod';
import { ANY_APP } from '../rules/apps.ts';
import { PAYMENT_METHODS, PAYMENT_STATUSES } from '../rules/payment-states.ts';
import { endpoints } from './endpoint.ts';
import * as field from './fields.ts';
import { pageOf, pageQuery } from './paging.ts';
import { refusals } from './refusals.ts';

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
  reference: z.string().nullable(),
  note: z.string().nullable(),
  gatewayRef: z.string().nullable(),
  collectedBy: z.string().nullable(),
  at: z.string(),
});
export type Payment = z.infer<typeof payment>;

const listedPayment = payment.extend({ customerName: z.string(), collectedByName: z.string().nullable() });
export type ListedPayment = z.infer<typeof listedPayment>;

const paymentDetail = listedPayment.extend({
  invoiceNumber: z.string().nullable(),
  orderNumber: z.string().nullable(),
  /** One that names no invoice went to opening dues. */
  allocations: z.array(
    z.object({ invoiceId: z.string().nullable(), invoiceNumber: z.string().nullable(), amount: z.number() }),
  ),
});
export type PaymentDetail = z.infer<typeof paymentDetail>;

export const newPayment = z.object({
  id: field.id.optional(),
  customerId: field.id,
  invoiceId: field.id.nullish(),
  amount: field.positivePaise,
  method: z.enum(PAYMENT_METHODS),
  reference: field.optional(field.text(60).toUpperCase()),
  note: field.note,
  at: field.moment.optional(),
});

export const paymentApi = endpoints({
  listPayments: {
    method: 'GET',
    path: '/payments',
    summary: 'List payments, newest first',
    access: 'payments.collect',
    apps: ANY_APP,
    input: pageQuery.extend({
      status: z.enum(PAYMENT_STATUSES).optional(),
      customerId: field.id.optional(),
      invoiceId: field.id.optional(),
    }),
    output: pageOf(listedPayment),
  },
  getPayment: {
    method: 'GET',
    path: '/payments/:id',
    summary: 'Read a payment and what it was set against',
    access: 'payments.collect',
    apps: ANY_APP,
    input: field.byId,
    output: paymentDetail,
  },
  createPayment: {
    method: 'POST',
    path: '/payments',
    summary: 'Record a payment. What is above the amount due becomes an advance',
    access: 'payments.collect',
    apps: ANY_APP,
    input: newPayment,
    output: payment,
    creates: true,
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
  no_card_gateway: () => ({
    status: 409,
    en: 'No card gateway is set up for this business, so a card link cannot be sent.',
    hi: 'इस व्यापार के लिए कार्ड गेटवे सेट नहीं है, इसलिए कार्ड लिंक नहीं भेजा जा सकता।',
  }),
});
