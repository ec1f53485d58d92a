import { counterSaleApi } from '@pedhi/core/api/billing/counter-sales';
import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { claimApi } from '@pedhi/core/api/buying/claims';
import { supplierApi } from '@pedhi/core/api/buying/suppliers';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { profitApi } from '@pedhi/core/api/office/profit';
import { customerPriceApi } from '@pedhi/core/api/selling/customer-prices';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { schemeApi } from '@pedhi/core/api/selling/schemes';
import { businessApi, TRADE_FEATURES } from '@pedhi/core/api/team/businesses';
import { dayOf } from '@pedhi/core/rules/calendar';
import { expect, test } from 'vitest';
import { openSeller } from '../../../test/support/selling.ts';
import { line } from '../support/billing.ts';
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

/** Soap sells at ₹100 and cost ₹60. Every ten earn one free. */
async function openWithScheme() {
  const seller = await openSeller(server, { company: 'Neem' });
  const { owner, soap } = seller;
  const days = { from: dayOf(new Date()), to: dayOf(new Date()) };
  await owner.call(businessApi.updateBusiness, { tradeFeatures: [...TRADE_FEATURES] });
  await owner.call(schemeApi.createScheme, { name: '10+1', productId: soap.id, buy: 10, free: 1, ...days });
  await owner.call(profitApi.giveCosts, { lines: [{ productId: soap.id, cost: 60_00 }] });
  const { id: supplierId } = await owner.call(supplierApi.createSupplier, { name: 'Neem', stateCode: '29' });
  return {
    ...seller,
    profit: () => owner.call(profitApi.getProfit, days),
    claimable: async () =>
      (await owner.call(claimApi.previewClaim, { supplierId, company: 'Neem', ...days })).lines.map(
        ({ qty }) => qty,
      ),
  };
}

test('free goods cost what others do, and come back with the goods that earned them', async () => {
  const { owner, orderOf, stock, profit, claimable } = await openWithScheme();
  const { id, lines } = await owner.call(createCounterSale, orderOf(20));
  expect(await profit()).toMatchObject({ sales: 2000_00, parts: { costOfSales: 22 * 60_00 } });

  const note = await owner.call(creditNoteApi.createCreditNote, {
    ...{ invoiceId: id, reason: 'Goods returned' },
    lines: [{ invoiceLineId: lines[0].id, qty: 10 }],
  });
  expect(note).toMatchObject({ total: 1180_00, lines: [{ qty: 10 }, { qty: 1, unitPrice: 0 }] });
  expect([await stock(), await claimable()]).toEqual([89, [1]]);
  expect(await profit()).toMatchObject({ sales: 1000_00, parts: { costOfSales: 11 * 60_00 } });
});

test('free goods that are reissued without all the goods that earned them cannot be claimed', async () => {
  const { owner, orderOf, claimable } = await openWithScheme();
  const { id } = await owner.call(createCounterSale, orderOf(20));
  await owner.call(invoiceApi.cancelInvoice, { id, reason: 'Only five were taken' });
  const correction = await owner.call(invoiceApi.getCorrection, { id });
  correction.lines[0].qty = 5;
  await owner.call(invoiceApi.createInvoice, { ...correction, replacesInvoiceId: id });
  expect(await claimable()).toEqual([]);
});

test('it may have other items, leave stock alone, or go without schemes', async () => {
  const { owner, orderOf, stock } = await openWithScheme();
  const billed = async (sale) =>
    (await owner.call(createCounterSale, sale)).lines.map(({ qty, taxable }) => `${qty} ₹${taxable / 100}`);
  const otherLines = [line({ description: 'Crate', unitPrice: 50_00 })];
  expect(await billed({ ...orderOf(10), otherLines, fromStock: false })).toEqual([
    '10 ₹1000',
    '1 ₹0',
    '1 ₹50',
  ]);
  expect(await billed({ ...orderOf(10), lines: [], otherLines })).toEqual(['1 ₹50']);
  expect(await stock()).toBe(100);
  expect(await billed(orderOf(100, { noScheme: true, discount: 1_00 }))).toEqual(['100 ₹9999']);
  expect(await owner.attempt(createCounterSale, { ...orderOf(1), lines: [] })).toMatchObject({ status: 400 });
});
