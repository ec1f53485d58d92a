// One customer's bills and payments, through the API.
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';

export async function openBooks(server, fields = {}, customerFields = {}) {
  const business = await server.openBusiness(fields);
  const { owner } = business;
  const customer = await business.addCustomer(customerFields);
  const customerId = customer.id;
  return {
    ...business,
    customer,
    customerId,
    /** An invoice that comes to `total` with its 18% tax. */
    bill: (total, more = {}) =>
      owner.call(invoiceApi.createInvoice, {
        customerId,
        lines: [
          {
            description: 'Soap',
            hsn: '3401',
            unit: 'pcs',
            qty: 1,
            unitPrice: total,
            gstRate: 18,
            priceIncludesTax: true,
          },
        ],
        ...more,
      }),
    /** A confirmed order of ₹236. */
    async order(source = 'manual') {
      const lines = [{ productId: (await business.addProduct()).id, qty: 2 }];
      const order = await owner.call(orderApi.createOrder, { customerId, lines, confirm: true });
      await server.sql('update orders set source = $2 where id = $1', [order.id, source]);
      return order;
    },
    pay: (amount, more = {}) =>
      owner.call(paymentApi.createPayment, { customerId, amount, method: 'cash', ...more }),
    invoice: ({ id }) => owner.call(invoiceApi.getInvoice, { id }),
    payment: ({ id }) => owner.call(paymentApi.getPayment, { id }),
    balance: async () => (await owner.call(customerApi.getCustomer, { id: customerId })).balance,
    visitingSalesperson: () => business.salespersonFor(customer),
  };
}
