import { counterSaleApi } from '@pedhi/core/api/billing/counter-sales';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { claimApi } from '@pedhi/core/api/buying/claims';
import { supplierApi } from '@pedhi/core/api/buying/suppliers';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { customerPriceApi } from '@pedhi/core/api/selling/customer-prices';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { schemeApi } from '@pedhi/core/api/selling/schemes';
import { businessApi, TRADE_FEATURES } from '@pedhi/core/api/team/businesses';
import { dayOf } from '@pedhi/core/rules/calendar';
import { expect, test } from 'vitest';
import { openSeller } from '../../../test/support/selling.ts';
import { refused, testServer } from '../support/server.ts';

const server = testServer();
const { quoteCounterSale, createCounterSale } = counterSaleApi;

test('a counter sale comes to what an order would, and its schemes can be claimed, also once it is reissued', async () => {
  const { owner, soap, customer, addProduct, stock, join } = await openSeller(server, { company: 'Neem' });
  await owner.call(businessApi.updateBusiness, { tradeFeatures: [...TRADE_FEATURES] });
  const days = { from: dayOf(new Date()), to: dayOf(new Date()) };
  const tea = await addProduct({ name: 'Tea', company: 'Neem', openingStock: 0 });
  const lots = [
    { productId: tea.id, qty: 2, batch: { number: 'OLD', expiresOn: '2098-01-01', price: 80_00 } },
    { productId: tea.id, qty: 9, batch: { number: 'NEW', expiresOn: '2099-01-01' } },
  ];
  await owner.call(stockApi.receiveGoods, { lines: lots });
  await owner.call(customerPriceApi.setCustomerPrice, { id: customer.id, productId: soap.id, price: 90_00 });
  await owner.call(schemeApi.createScheme, {
    name: 'Ten plus one',
    productId: soap.id,
    buy: 10,
    free: 1,
    ...days,
  });
  await owner.call(schemeApi.createScheme, {
    name: 'Tea offer',
    productId: tea.id,
    kind: 'quantity_slabs',
    slabs: [{ from: 5, percent: 10 }],
    ...days,
  });
  const sale = {
    customerId: customer.id,
    lines: [
      { productId: soap.id, qty: 20 },
      { productId: tea.id, qty: 5 },
    ],
  };

  const accountant = await join('accountant');
  const quote = await accountant.call(quoteCounterSale, sale);
  expect(quote.total).toBe((await owner.call(orderApi.createOrder, sale)).total);
  expect(quote.lines).toMatchObject([
    { askedAt: 0, qty: 20, unitPrice: 90_00 },
    { askedAt: 1, qty: 2, unitPrice: 80_00, discount: 16_00, batches: [{ number: 'OLD' }] },
    { askedAt: 1, qty: 3, unitPrice: 100_00, discount: 30_00, batches: [{ number: 'NEW' }] },
    { askedAt: 0, qty: 2, unitPrice: 0, free: true },
  ]);
  const { id } = await accountant.call(createCounterSale, { ...sale, quotedTotal: quote.total });
  expect([await stock(), await stock(tea)]).toEqual([78, 6]);
  const { id: supplierId } = await owner.call(supplierApi.createSupplier, { name: 'Neem', stateCode: '29' });
  const claimable = async () =>
    (await owner.call(claimApi.previewClaim, { supplierId, company: 'Neem', ...days })).lines;
  const given = await claimable();
  expect(given).toMatchObject([
    { kind: 'free_goods', qty: 2 },
    { kind: 'scheme_discount', amount: 46_00 },
  ]);

  await owner.call(invoiceApi.cancelInvoice, { id, reason: 'Wrong address' });
  expect([await stock(), await claimable()]).toEqual([100, []]);
  await owner.call(invoiceApi.createInvoice, {
    ...(await owner.call(invoiceApi.getCorrection, { id })),
    replacesInvoiceId: id,
  });
  expect(await claimable()).toEqual(given);
});

test('short goods and a price that changed since the quote are refused, and nothing moves', async () => {
  const { owner, soap, orderOf, stock } = await openSeller(server);
  expect(await owner.call(quoteCounterSale, orderOf(101))).toMatchObject({
    total: 11_918_00,
    objection: expect.stringContaining('Sandal Soap'),
  });
  expect(await owner.attempt(createCounterSale, orderOf(101))).toMatchObject(refused(409, 'short_stock'));
  await owner.call(productApi.updateProduct, { id: soap.id, price: 200_00 });
  expect(await owner.attempt(createCounterSale, { ...orderOf(1), quotedTotal: 118_00 })).toMatchObject(
    refused(409, 'total_changed'),
  );
  expect(await stock()).toBe(100);
});
