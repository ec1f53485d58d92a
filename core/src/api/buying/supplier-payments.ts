// Money paid to suppliers, and money that they hand back.
import { z } from 'zod';
import { ANY_APP } from '../../rules/apps.ts';
import { formatRupees } from '../../rules/money.ts';
import { DIRECT_METHODS } from '../../rules/payment-states.ts';
import { bankAccountId } from '../billing/payments.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { datedTableQuery, tablePageOf } from '../paging.ts';
import { refusals } from '../refusals.ts';
import { supplierDocument, withReason } from './suppliers.ts';

const listedPayment = supplierDocument.extend({
  /** Negative when the supplier handed money back. */
  amount: z.number(),
  method: z.enum(DIRECT_METHODS),
  reference: z.string().nullable(),
});
export type ListedSupplierPayment = z.infer<typeof listedPayment>;

const supplierPayment = listedPayment.extend({
  bills: z.array(z.object({ billId: z.string(), number: z.string(), amount: z.number() })),
});
export type SupplierPayment = z.infer<typeof supplierPayment>;

export const supplierPaymentApi = endpoints({
  listSupplierPayments: {
    method: 'GET',
    path: '/supplier-payments',
    summary: 'List payments to suppliers, the last entered first',
    access: 'costs.read',
    apps: ANY_APP,
    input: datedTableQuery('supplier', 'amount').safeExtend({ supplierId: field.id.optional() }),
    output: tablePageOf(listedPayment),
  },
  createSupplierPayment: {
    method: 'POST',
    path: '/supplier-payments',
    summary: 'Pay a supplier. What names no bill goes to the oldest dues',
    access: 'purchases.manage',
    apps: ANY_APP,
    input: z.object({
      supplierId: field.id,
      amount: field.positivePaise,
      method: z.enum(DIRECT_METHODS),
      bankAccountId,
      date: field.day.optional(),
      reference: field.optional(field.text(100)),
      note: field.note,
      /** The bills that it pays, each in turn as far as the amount goes. */
      billIds: z.array(field.id).max(field.MAX_LINES).default([]),
      /** The supplier is handing an advance back. */
      refund: z.boolean().default(false),
    }),
    output: supplierPayment,
    creates: true,
  },
  getSupplierPayment: {
    method: 'GET',
    path: '/supplier-payments/:id',
    summary: 'Read a payment to a supplier',
    access: 'costs.read',
    apps: ANY_APP,
    input: field.byId,
    output: supplierPayment,
  },
  reverseSupplierPayment: {
    method: 'POST',
    path: '/supplier-payments/:id/reverse',
    summary: 'Reverse a payment that was a mistake, or a cheque that bounced',
    access: 'purchases.manage',
    apps: ANY_APP,
    input: withReason,
    output: supplierPayment,
  },
});

export const refuseSupplierPayment = refusals({
  bill_already_paid: ({ number }: { number: string }) => ({
    status: 409,
    en: `Nothing is left to pay on bill ${number}. Check whether it has just been paid.`,
    hi: `बिल ${number} पर कुछ बाकी नहीं है। देख लें कि उसका भुगतान अभी-अभी तो नहीं हुआ।`,
  }),
  more_than_advance: ({ advance }: { advance: number }) => ({
    status: 409,
    field: 'amount',
    en: `The supplier holds only ${formatRupees(advance)} of yours.`,
    hi: `सप्लायर के पास आपके सिर्फ़ ${formatRupees(advance)} हैं।`,
  }),
});
