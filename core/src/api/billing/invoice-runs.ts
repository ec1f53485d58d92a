// Invoicing many orders in one go: an invoice each, or one period invoice for each customer.
import { z } from 'zod';
import { GOODS_APPS } from '../../rules/apps.ts';
import { bulkResult, manyIds } from '../bulk.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { BILLING, invoice, invoicePreview, invoiceTerms } from './invoices.ts';
import { statementPeriod } from './ledger.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { refusals } from '../refusals.ts';

/** Each customer may have a month of orders, so a run takes fewer of them than of single orders. */
export const MAX_CUSTOMERS_AT_ONCE = 50;

/** `from` and `to` are both included. */
const period = statementPeriod.safeExtend({ from: field.day, to: field.day });
export type Period = z.infer<typeof period>;

const customerPeriod = period.safeExtend({
  customerId: field.id,
  placeOfSupply: invoiceTerms.shape.placeOfSupply,
});
export type CustomerPeriod = z.infer<typeof customerPeriod>;

const unbilledCustomer = z.object({
  id: z.string(),
  name: z.string(),
  orderCount: z.number(),
  ordered: z.number(),
});
export type UnbilledCustomer = z.infer<typeof unbilledCustomer>;

const BILLING_ORDERS = { ...BILLING, apps: GOODS_APPS };

export const invoiceRunApi = endpoints({
  invoiceEachOrder: {
    ...BILLING_ORDERS,
    method: 'POST',
    path: '/invoices/bulk',
    summary: 'Issue an invoice for each of many orders, and name those that cannot have one',
    input: z.object({ orderIds: manyIds }),
    output: bulkResult,
  },
  listUnbilledCustomers: {
    ...BILLING_ORDERS,
    method: 'GET',
    path: '/period-invoices/customers',
    summary: 'List the customers with orders delivered in a period and not yet invoiced',
    input: period.safeExtend(pageQuery.shape),
    output: pageOf(unbilledCustomer),
  },
  previewPeriodInvoice: {
    ...BILLING_ORDERS,
    method: 'GET',
    path: '/period-invoices/preview',
    summary: "See what a customer's period invoice would say",
    input: customerPeriod,
    output: invoicePreview,
  },
  createPeriodInvoice: {
    ...BILLING_ORDERS,
    method: 'POST',
    path: '/period-invoices',
    summary: "Issue one invoice for a customer's orders delivered in a period and not yet invoiced",
    input: customerPeriod.safeExtend(invoiceTerms.shape),
    output: invoice,
    creates: true,
  },
  invoiceEachCustomer: {
    ...BILLING_ORDERS,
    method: 'POST',
    path: '/period-invoices/bulk',
    summary: 'Issue a period invoice for each of many customers',
    input: period.safeExtend({
      customerIds: manyIds.max(MAX_CUSTOMERS_AT_ONCE),
      issuedOn: invoiceTerms.shape.issuedOn,
    }),
    output: bulkResult,
  },
});

export const refuseInvoiceRun = refusals({
  nothing_to_invoice: () => ({
    status: 409,
    en: 'Every order delivered to this customer in that period has been invoiced already, or there were none.',
    hi: 'इस अवधि में इस ग्राहक का ऐसा कोई डिलीवर हुआ ऑर्डर नहीं है जिसका इनवॉइस बाकी हो।',
  }),
});
