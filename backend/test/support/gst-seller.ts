// A business that bills a new customer each time, and reads one month's reports.
import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { reportApi } from '@pedhi/core/api/office/reports';
import { salesSummaryApi } from '@pedhi/core/api/office/sales-summaries';

export const month = '2027-01';

export const item = (qty, rupees, gstRate, more) => ({
  description: 'LPG',
  hsn: '27111910',
  unit: 'cylinder',
  qty,
  unitPrice: rupees * 100,
  gstRate,
  ...more,
});

export async function openSeller(server, fields) {
  const business = await server.openBusiness(fields);
  const { owner, addCustomer } = business;
  return {
    ...business,
    sell: async (buyer, ...lines) =>
      owner.call(invoiceApi.createInvoice, { customerId: (await addCustomer(buyer)).id, lines }),
    creditOne: ({ id, lines }) =>
      owner.call(creditNoteApi.createCreditNote, {
        invoiceId: id,
        reason: 'Returned',
        lines: [{ invoiceLineId: lines[0].id, qty: 1 }],
      }),
    read: (report, more) => owner.call({ ...reportApi, ...salesSummaryApi }[report], { month, ...more }),
  };
}
