import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { purchaseBillApi } from '@pedhi/core/api/buying/purchase-bills';
import { supplierApi } from '@pedhi/core/api/buying/suppliers';
import { productMatchApi } from '@pedhi/core/api/catalogue/product-matches';
import { searchApi } from '@pedhi/core/api/office/search';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { dayOf } from '@pedhi/core/rules/calendar';
import { expect, test } from 'vitest';
import { openBilling } from '../support/billing.ts';
import { testServer } from '../support/server.ts';

const server = testServer();

test('each role finds what it may open, by name, code or number', async () => {
  const { owner, customer, join, salespersonFor, addProduct, addCustomer, order, pay, tryToCredit } =
    await openBilling(server);
  const { id: productId } = await addProduct({ name: 'Lakshmi Soap', sku: 'LS', barcode: '8901719100017' });
  await addCustomer({ name: 'Sri Lakshmi Mart', phone: '9000000000' });
  const lines = [{ productId, qty: 2 }];
  const invoice = await owner.call(invoiceApi.createInvoice, { orderId: (await order(lines)).id });
  await tryToCredit(invoice);
  const payment = await pay(50_00, { method: 'upi', reference: 'UTR778899' });
  const supplier = await owner.call(supplierApi.createSupplier, { name: 'Lakshmi Mills', stateCode: '29' });
  await owner.call(purchaseBillApi.createPurchaseBill, {
    ...{ supplierId: supplier.id, number: 'LM/0001', date: dayOf(new Date()) },
    lines: [{ productId, qty: 1, unitPrice: 80_00, gstRate: 0 }],
  });
  const [seller, manager] = [await salespersonFor(customer), await join('store_manager')];
  await seller.call(orderApi.createOrder, { customerId: customer.id, lines });
  const search = async (q, person = owner) => (await person.call(searchApi.searchEverything, { q })).items;
  const kinds = async (...asked) => (await search(...asked)).map(({ kind }) => kind).join(' ');

  expect(await kinds('lakshmi')).toBe('customer customer supplier product');
  expect(await kinds('#1')).toBe('invoice order credit_note purchase_bill');
  expect(await search('inv 1')).toMatchObject([
    { id: invoice.id, detail: 'Lakshmi Stores', amount: 236_00, day: invoice.issuedOn },
  ]);
  expect(await kinds('lm-1')).toBe('purchase_bill');
  expect(await kinds('8901719100017')).toBe('product');
  expect(await kinds('+91 98765 43210')).toBe('customer');
  const receipt = `RCT-${payment.id.slice(0, 8).toUpperCase()}`;
  expect([await kinds(receipt), await kinds('utr778899'), await kinds('%')]).toEqual([
    'payment',
    'payment',
    '',
  ]);

  expect(await kinds('#1', manager)).toBe('order');
  expect(await kinds('lakshmi', seller)).toBe('customer product');
  expect([await kinds('#1', seller), await kinds('#2', seller), await kinds(receipt, seller)]).toEqual([
    '',
    'order',
    '',
  ]);
});

test('a whole barcode or SKU comes before any name', async () => {
  const { owner, addProduct } = await server.openBusiness();
  await addProduct({ name: '501 Bar', sku: 'BAR' });
  await addProduct({ name: 'Tea', sku: '5010' });
  await addProduct({ name: 'Wheat', sku: '501', barcode: '012345678905' });
  const matches = async (q) =>
    (await owner.call(productMatchApi.listProductMatches, { q })).items.map(
      ({ name, match }) => `${name}: ${match}`,
    );
  expect(await matches('501')).toEqual(['Wheat: sku', '501 Bar: words', 'Tea: part']);
  expect(await matches('0012345678905')).toEqual(['Wheat: barcode']);
});
