import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { expect, test } from 'vitest';
import { openBooks } from '../../../test/support/books.ts';
import { payForOrder } from '../support/money.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();

test('an invoice follows its payments, and an excess on a named invoice is an advance', async () => {
  const { bill, pay, invoice, balance } = await openBooks(server);
  const older = await bill(100_00);
  const named = await bill(500_00);
  await pay(200_00, { invoiceId: named.id, method: 'upi' });
  expect(await invoice(named)).toMatchObject({ status: 'partly_paid', paid: 200_00 });
  expect(await pay(350_00, { invoiceId: named.id })).toMatchObject({
    status: 'captured',
    unallocated: 50_00,
  });
  expect(await invoice(named)).toMatchObject({ status: 'paid', paid: 500_00 });
  expect(await invoice(older)).toMatchObject({ status: 'issued', paid: 0 });
  expect(await balance()).toBe(50_00);
});

test('a payment that names nothing goes to the oldest invoices, however many', async () => {
  const { bill, pay, payment } = await openBooks(server);
  const numbers = [];
  for (let count = 0; count < 30; count += 1) numbers.push((await bill(10_00)).number);
  const { allocations, unallocated } = await payment(await pay(275_00));
  expect(allocations.map(({ invoiceNumber }) => invoiceNumber)).toEqual(numbers.slice(0, 28));
  expect(allocations.at(-1).amount).toBe(5_00);
  expect(unallocated).toBe(0);
});

test('payments racing for one invoice never overpay it', async () => {
  const { bill, pay, invoice, balance } = await openBooks(server);
  const issued = await bill(500_00);
  const paid = await times(20, (index) => pay(60_00, index % 2 ? { invoiceId: issued.id } : {}));
  expect(paid.reduce((sum, { unallocated }) => sum + unallocated, 0)).toBe(700_00);
  expect(await invoice(issued)).toMatchObject({ status: 'paid', paid: 500_00 });
  expect(await balance()).toBe(-700_00);
});

test("a cancelled invoice's payments go to the next invoice, and it takes no more", async () => {
  const { owner, customerId, bill, pay, payment, balance } = await openBooks(server);
  const first = await bill(500_00);
  const paid = await pay(300_00);
  await owner.call(invoiceApi.cancelInvoice, { id: first.id, reason: 'Wrong rate' });
  expect(await payment(paid)).toMatchObject({ unallocated: 300_00, allocations: [] });
  expect(
    await owner.attempt(paymentApi.createPayment, {
      customerId,
      invoiceId: first.id,
      amount: 1,
      method: 'cash',
    }),
  ).toMatchObject(refused(409, 'invoice_takes_no_payment'));
  expect(await bill(200_00)).toMatchObject({ status: 'paid' });
  expect(await balance()).toBe(-100_00);
});

test("money taken for an order waits for that order's invoice", async () => {
  const books = await openBooks(server);
  const order = await books.order();
  const paid = await payForOrder(server, books, order, 250_00);
  expect(await books.bill(100_00)).toMatchObject({ paid: 0 });
  expect(await books.owner.call(invoiceApi.createInvoice, { orderId: order.id })).toMatchObject({
    status: 'paid',
  });
  expect(await books.payment(paid)).toMatchObject({ held: false, unallocated: 14_00, refundDue: false });
});

test("an invoice takes its order's part payment once, and then the advance", async () => {
  const books = await openBooks(server);
  const order = await books.order();
  await books.pay(20_00);
  await payForOrder(server, books, order, 100_00);
  expect(await books.owner.call(invoiceApi.createInvoice, { orderId: order.id })).toMatchObject({
    status: 'partly_paid',
    paid: 120_00,
  });
});

test('money taken for an order that has its invoice goes straight to it', async () => {
  const books = await openBooks(server);
  await books.bill(100_00);
  const order = await books.order();
  const issued = await books.owner.call(invoiceApi.createInvoice, { orderId: order.id });
  await payForOrder(server, books, order, 236_00);
  expect(await books.invoice(issued)).toMatchObject({ status: 'paid' });
});

test('cancelling an order frees its money', async () => {
  const books = await openBooks(server);
  const order = await books.order();
  await payForOrder(server, books, order, 236_00);
  await books.owner.call(orderApi.cancelOrder, { id: order.id });
  expect(await books.bill(100_00)).toMatchObject({ status: 'paid' });
});

test("nothing, another customer's invoice and another business's customer are refused", async () => {
  const { owner, customerId, addCustomer, bill, balance } = await openBooks(server);
  const theirs = await bill(100_00, { customerId: (await addCustomer({ name: 'Other' })).id });
  const attempt = (more) =>
    owner.attempt(paymentApi.createPayment, { customerId, amount: 100, method: 'cash', ...more });
  expect(await attempt({ amount: 0 })).toMatchObject(refused(400, 'bad_input'));
  expect(await attempt({ invoiceId: theirs.id })).toMatchObject(refused(400, 'invoice_of_another_customer'));
  expect(await attempt({ customerId: (await openBooks(server)).customerId })).toMatchObject(
    refused(404, 'not_found'),
  );
  expect(await balance()).toBe(0);
});

test('a payment keeps the time it was taken, but never a future one', async () => {
  const { pay } = await openBooks(server);
  const now = new Date().toISOString();
  server.clock.set(now);
  expect(await pay(100, { at: '2020-01-05T10:00:00+05:30' })).toMatchObject({
    at: '2020-01-05T04:30:00.000Z',
  });
  expect(await pay(100, { at: '2099-01-01T00:00:00Z' })).toMatchObject({ at: now });
});

test('a salesperson collects only from own outlets, and reads only own payments', async () => {
  const { customerId, addCustomer, pay, visitingSalesperson } = await openBooks(server);
  const salesperson = await visitingSalesperson();
  const atOffice = await pay(100_00);
  const collect = (from) =>
    salesperson.attempt(paymentApi.createPayment, { customerId: from, amount: 50_00, method: 'cash' });
  expect(await collect((await addCustomer()).id)).toMatchObject(refused(404, 'not_found'));
  const { body: own } = await collect(customerId);
  expect((await salesperson.call(paymentApi.listPayments, {})).items).toMatchObject([
    { id: own.id, collectedByName: 'Suresh Patil' },
  ]);
  expect(await salesperson.attempt(paymentApi.getPayment, { id: atOffice.id })).toMatchObject(
    refused(404, 'not_found'),
  );
});

test('payments are found by customer, reference and invoice', async () => {
  const { owner, addCustomer, bill, pay } = await openBooks(server);
  const issued = await bill(100_00);
  const cash = await pay(100_00);
  const other = await addCustomer({ name: 'Hotel Annapurna', phone: '9000000001' });
  const upi = await pay(40_00, { customerId: other.id, method: 'upi', reference: 'utr55' });
  const find = async (query) => (await owner.call(paymentApi.listPayments, query)).items.map(({ id }) => id);
  expect(await find({})).toEqual([upi.id, cash.id]);
  expect(await find({ q: 'LAKSH' })).toEqual([cash.id]);
  expect(await find({ q: 'Utr55' })).toEqual([upi.id]);
  expect(await find({ q: '%' })).toEqual([]);
  expect(await find({ customerId: other.id })).toEqual([upi.id]);
  expect(await find({ invoiceId: issued.id })).toEqual([cash.id]);
});
