// A business with one customer, and short ways to bill them.
import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';

/** 1 × ₹100 at 18%. */
export const line = (fields = {}) => ({
  description: 'Sandal Soap',
  hsn: '3401',
  unit: 'pcs',
  qty: 1,
  unitPrice: 100_00,
  gstRate: 18,
  ...fields,
});

export async function openBilling(server, fields, customerFields) {
  const business = await server.openBusiness(fields);
  const { owner } = business;
  const customer = await business.addCustomer(customerFields);
  const customerId = customer.id;
  return {
    ...business,
    customer,
    bill: (lines = [line()], terms = {}) =>
      owner.call(invoiceApi.createInvoice, { customerId, lines, ...terms }),
    tryToBill: (lines, terms = {}) =>
      owner.attempt(invoiceApi.createInvoice, { customerId, lines, ...terms }),
    order: (lines, terms = {}) =>
      owner.call(orderApi.createOrder, { customerId, lines, confirm: true, ...terms }),
    pay: (amount, more = {}) =>
      owner.call(paymentApi.createPayment, { customerId, amount, method: 'cash', ...more }),
    /** Credits a quantity of the invoice's first line. */
    tryToCredit: ({ id, lines }, qty = 1) =>
      owner.attempt(creditNoteApi.createCreditNote, {
        invoiceId: id,
        reason: 'Goods returned',
        lines: [{ invoiceLineId: lines[0].id, qty }],
      }),
    reread: ({ id }) => owner.call(invoiceApi.getInvoice, { id }),
    balance: async () => (await owner.call(customerApi.getCustomer, { id: customerId })).balance,
    numbersIn: async (query) =>
      (await owner.call(invoiceApi.listInvoices, query)).items.map(({ number }) => number),
  };
}
