import { randomUUID } from 'node:crypto';
import { ledgerApi } from '@pedhi/core/api/billing/ledger';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { refundApi } from '@pedhi/core/api/billing/refunds';
import { expect, test } from 'vitest';
import { openBooks } from '../../../test/support/books.ts';
import { payForOrder } from '../support/money.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();

const reverse = (person, { id }) =>
  person.attempt(paymentApi.reversePayment, { id, reason: 'Entered twice' });
const settle = (person, { id }, customerId) => person.attempt(paymentApi.settlePayment, { id, customerId });
const refund = ({ owner, customerId }, amount) =>
  owner.attempt(refundApi.createRefund, { customerId, amount, method: 'upi' });
const statusesOf = (replies) => replies.map(({ status }) => status).sort();

test('a cheque credits nothing until it is settled, and then only once', async () => {
  const { owner, bill, pay, invoice, balance } = await openBooks(server);
  const issued = await bill(500_00);
  const cheque = await pay(500_00, { method: 'bank', cheque: true, invoiceId: issued.id });
  expect(cheque.status).toBe('pending');
  expect(await balance()).toBe(500_00);
  expect(await reverse(owner, cheque)).toMatchObject(refused(409, 'wrong_payment_state'));
  expect(statusesOf(await times(3, () => settle(owner, cheque)))).toEqual([200, 409, 409]);
  expect(await invoice(issued)).toMatchObject({ status: 'paid' });
  expect(await balance()).toBe(0);
});

test('a bounced cheque fails with its reason, and can be presented again', async () => {
  const { owner, addCustomer, pay, balance } = await openBooks(server);
  const cheque = await pay(500_00, { method: 'bank', cheque: true });
  expect(await owner.call(paymentApi.failPayment, { id: cheque.id, reason: 'Bounced' })).toMatchObject({
    status: 'failed',
    failReason: 'Bounced',
  });
  expect(await balance()).toBe(0);
  expect(await settle(owner, cheque, (await addCustomer()).id)).toMatchObject(refused(409, 'payer_fixed'));
  expect((await settle(owner, cheque)).body).toMatchObject({ status: 'captured', failure: null });
});

test('a reversal reopens what was paid, happens once, and is final', async () => {
  const { owner, bill, pay, invoice, balance } = await openBooks(server);
  const issued = await bill(300_00);
  const paid = await pay(500_00);
  expect(statusesOf(await times(3, () => reverse(owner, paid)))).toEqual([200, 409, 409]);
  expect(await settle(owner, paid)).toMatchObject(refused(409, 'wrong_payment_state'));
  expect(await invoice(issued)).toMatchObject({ status: 'issued', paid: 0 });
  expect(await balance()).toBe(300_00);
});

test('reversing either of a payment entered twice leaves the invoice paid', async () => {
  const { owner, bill, pay, invoice } = await openBooks(server);
  const issued = await bill(300_00);
  const first = await pay(300_00, { invoiceId: issued.id });
  await pay(300_00, { invoiceId: issued.id });
  await reverse(owner, first);
  expect(await invoice(issued)).toMatchObject({ status: 'paid' });
});

test("refunds never pass the customer's credit, even at once", async () => {
  const books = await openBooks(server);
  await books.bill(100_00);
  await books.pay(600_00, { invoiceId: (await books.bill(200_00)).id });
  await payForOrder(server, books, await books.order(), 236_00);
  expect(await refund(books, 300_01)).toMatchObject({ status: 409, body: { details: { credit: 300_00 } } });
  expect(statusesOf(await times(4, () => refund(books, 150_00)))).toEqual([201, 201, 409, 409]);
  expect(await books.balance()).toBe(-236_00);
  expect((await books.owner.call(refundApi.listRefunds, { q: 'laksh' })).items).toHaveLength(2);
});

test('what was refunded out of a reversed payment is owed, and the next payment meets it first', async () => {
  const books = await openBooks(server);
  const paid = await books.pay(1000_00);
  const issued = await books.bill(400_00);
  const { body: handedBack } = await refund(books, 300_00);
  await reverse(books.owner, paid);
  expect(await books.owner.call(ledgerApi.getStanding, { id: books.customerId })).toMatchObject({
    balance: 700_00,
    ageing: { notDue: 400_00, undated: 300_00 },
  });
  expect(await books.payment(await books.pay(700_00))).toMatchObject({
    unallocated: 0,
    allocations: [
      { refundId: handedBack.id, amount: 300_00 },
      { invoiceId: issued.id, amount: 400_00 },
    ],
  });
});

test('money for a cancelled store order is kept apart until it is refunded', async () => {
  const books = await openBooks(server);
  const { owner } = books;
  const order = await books.order('store');
  const promised = await payForOrder(server, books, order, 236_00, { method: 'upi', status: 'pending' });
  await owner.call(orderApi.cancelOrder, { id: order.id });
  await settle(owner, promised);
  const toRefund = async () => (await owner.call(paymentApi.listPayments, { status: 'refund_due' })).items;
  expect(await toRefund()).toMatchObject([{ id: promised.id, status: 'captured', unallocated: 236_00 }]);
  await books.pay(50_00);
  await books.bill(50_00);
  await refund(books, 236_00);
  expect(await toRefund()).toEqual([]);
  expect(await books.balance()).toBe(0);
});

test('delivery staff hand money in with no customer, and the accountant says whose it is', async () => {
  const { owner, join, customerId, bill, invoice } = await openBooks(server);
  const issued = await bill(120_00);
  const driver = await join('delivery');
  const input = { id: randomUUID(), amount: 120_00, method: 'cash', note: 'New shop by the temple' };
  expect(await driver.call(paymentApi.handInPayment, input)).toMatchObject({
    status: 'pending',
    handedIn: true,
    collectedBy: driver.user.id,
  });
  expect(await driver.attempt(paymentApi.handInPayment, input)).toMatchObject(refused(409, 'already_exists'));
  expect(await settle(owner, input)).toMatchObject(refused(400, 'payer_needed'));
  await settle(owner, input, customerId);
  expect(await invoice(issued)).toMatchObject({ status: 'paid' });
});

test("a salesperson hands in money from an outlet out of reach, but not another business's", async () => {
  const { join, customerId, balance } = await openBooks(server);
  const salesperson = await join('salesperson');
  const handIn = (from) =>
    salesperson.attempt(paymentApi.handInPayment, { customerId: from, amount: 100, method: 'cash' });
  expect(await handIn(customerId)).toMatchObject({ status: 201 });
  expect(await handIn((await openBooks(server)).customerId)).toMatchObject(refused(404, 'not_found'));
  expect(await balance()).toBe(0);
});
