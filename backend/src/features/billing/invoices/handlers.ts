// The endpoints of invoices, their settings and filed months.
import { filedMonthApi } from '@pedhi/core/api/billing/filed-months';
import { invoiceRunApi } from '@pedhi/core/api/billing/invoice-runs';
import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { type BlankInvoice, invoiceApi } from '@pedhi/core/api/billing/invoices';
import { eq } from 'drizzle-orm';
import { orders } from '../../../db/schema/orders.ts';
import { cancelInvoice } from '../../../flows/cancel-invoice.ts';
import {
  invoiceEachCustomer,
  invoiceEachOrder,
  invoiceOrders,
  invoicePeriod,
  issueBlankInvoice,
} from '../../../flows/issue-invoice.ts';
import { fileMonth } from '../../../flows/file-month.ts';
import { implement } from '../../../http/route.ts';
import { pageOfBilledItems } from './billed-items.ts';
import { correctionOf } from './corrections.ts';
import { filingOf, reopenMonth } from './filed-months.ts';
import { listInvoices } from './list-invoices.ts';
import { withOddPaisa } from './odd-paisa.ts';
import { draftForOrders } from './order-drafts.ts';
import { draftForPeriod, listUnbilledCustomers } from './periods.ts';
import { getInvoice } from './read-invoice.ts';
import { changeSettings, describeSettings } from './settings.ts';
import { makeHalvesEqual } from '../../../flows/equal-halves.ts';

const billingHandlers = implement(invoiceApi, {
  listInvoices,

  getInvoice: (scope, { id }) => getInvoice(scope, id),

  async previewInvoice(scope, { orderId, placeOfSupply }) {
    const order = await scope.db.select().from(orders).where(eq(orders.id, orderId));
    return withOddPaisa(scope, await draftForOrders(scope, order, placeOfSupply));
  },

  async createInvoice(scope, { orderId, ...typed }) {
    // The input's schema has made sure that an invoice without an order has a customer and lines.
    const { id } = orderId
      ? await invoiceOrders(scope, [orderId], typed)
      : await issueBlankInvoice(scope, typed as BlankInvoice);
    return getInvoice(scope, id);
  },

  async cancelInvoice(scope, { id, reason }) {
    await cancelInvoice(scope, id, reason);
    return getInvoice(scope, id);
  },

  getCorrection: (scope, { id }) => correctionOf(scope, id),

  listBilledItems: ({ db }, query) => pageOfBilledItems(db, query),
});

const settingsHandlers = implement(invoiceSettingsApi, {
  getInvoiceSettings: describeSettings,

  async updateInvoiceSettings(scope, changes) {
    if (changes.eInvoicing) await makeHalvesEqual(scope);
    await changeSettings(scope, changes);
    return describeSettings(scope);
  },
});

const runHandlers = implement(invoiceRunApi, {
  invoiceEachOrder: (scope, { orderIds }) => invoiceEachOrder(scope, orderIds),

  listUnbilledCustomers,

  previewPeriodInvoice: async (scope, period) => withOddPaisa(scope, await draftForPeriod(scope, period)),

  createPeriodInvoice: async (scope, period) => getInvoice(scope, (await invoicePeriod(scope, period)).id),

  invoiceEachCustomer: (scope, { customerIds, ...period }) => invoiceEachCustomer(scope, customerIds, period),
});

const filingHandlers = implement(filedMonthApi, {
  getFiledMonth: (scope, { month }) => filingOf(scope, month),

  markMonthFiled: (scope, { month }) => fileMonth(scope, month),

  reopenMonth: (scope, { month }) => reopenMonth(scope, month),
});

export const invoiceHandlers = [...billingHandlers, ...settingsHandlers, ...runHandlers, ...filingHandlers];
