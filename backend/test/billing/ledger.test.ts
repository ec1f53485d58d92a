import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { ledgerApi } from '@pedhi/core/api/billing/ledger';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { refundApi } from '@pedhi/core/api/billing/refunds';
import { addDays, addMinutes, dayOf, startOfDay } from '@pedhi/core/rules/calendar';
import { expect, test } from 'vitest';
import { openBooks } from '../../../test/support/books.ts';
import { openWith } from '../support/money.ts';
import { refused, testServer } from '../support/server.ts';

const server = testServer();
const TODAY = dayOf(new Date());
const ago = (days) => addDays(TODAY, -days);
const goBack = (days, minutes = 600) => server.clock.set(addMinutes(startOfDay(ago(days)), minutes));

test('opening dues are paid before invoices, and setting them again changes nothing', async () => {
  const books = await openBooks(server);
  const issued = await books.bill(100_00);
  await openWith(server, books, books.customerId, 400_00);
  await openWith(server, books, books.customerId, 400_00);
  expect((await books.payment(await books.pay(450_00))).allocations).toMatchObject([
    { invoiceId: null, amount: 400_00 },
    { invoiceId: issued.id, amount: 50_00 },
  ]);
  expect(await books.balance()).toBe(50_00);
});

test('an opening advance goes to the next invoice, and comes back if that is cancelled', async () => {
  const books = await openBooks(server);
  await openWith(server, books, books.customerId, -150_00);
  const issued = await books.bill(100_00);
  expect(issued.status).toBe('paid');
  await books.owner.call(invoiceApi.cancelInvoice, { id: issued.id, reason: 'Mistake' });
  expect(await books.bill(200_00)).toMatchObject({ paid: 150_00 });
});

test('an advance can be set against older invoices', async () => {
  const { owner, customerId, bill, pay, invoice } = await openBooks(server);
  const older = await bill(100_00);
  await pay(350_00, { invoiceId: (await bill(200_00)).id });
  expect(await owner.call(ledgerApi.applyAdvance, { id: customerId })).toMatchObject({
    balance: -50_00,
    advance: 50_00,
    refundable: 50_00,
  });
  expect(await invoice(older)).toMatchObject({ status: 'paid' });
});

test('the ledger lists who owes most, and ages dues from their due dates', async () => {
  const { owner, addCustomer, bill, pay } = await openBooks(server);
  for (const [late, total] of [
    [91, 1_00],
    [90, 2_00],
    [31, 4_00],
    [30, 8_00],
    [1, 16_00],
    [0, 32_00],
  ]) {
    goBack(late);
    await bill(total, { dueOn: ago(late) });
  }
  await bill(900_00, { customerId: (await addCustomer({ name: 'Hotel Annapurna' })).id });
  await pay(70_00, { customerId: (await addCustomer({ name: 'Meena Dairy' })).id });
  await addCustomer({ name: 'Settled Stores' });

  expect(await owner.call(ledgerApi.getLedgerSummary, {})).toEqual({
    owed: 963_00,
    owedBy: 2,
    advances: 70_00,
    advancesOf: 1,
    ageing: { notDue: 932_00, upTo30: 24_00, upTo60: 4_00, upTo90: 2_00, over90: 1_00, undated: 0 },
  });
  const names = async (query) =>
    (await owner.call(ledgerApi.listLedger, query)).items.map(({ name }) => name);
  const first = await owner.call(ledgerApi.listLedger, { limit: 2 });
  expect(first.items).toMatchObject([
    { name: 'Hotel Annapurna' },
    { name: 'Lakshmi Stores', firstDueOn: ago(91) },
  ]);
  expect(await names({ cursor: first.nextCursor })).toEqual(['Meena Dairy']);
  expect(await names({ view: 'over90' })).toEqual(['Lakshmi Stores']);
  expect(await names({ view: 'advance' })).toEqual(['Meena Dairy']);
  expect(await names({ q: 'settled' })).toEqual(['Settled Stores']);
});

test("a statement's period runs by Indian days, and a payment stands on the day it was taken", async () => {
  const { owner, customerId: id, bill, pay } = await openBooks(server);
  goBack(10, -1);
  await bill(100_00);
  goBack(10, 0);
  const inside = await bill(200_00);
  goBack(4, 0);
  await bill(400_00);
  await pay(50_00, { method: 'upi', at: startOfDay(ago(6)) });
  expect(await owner.call(ledgerApi.getStatement, { id, from: ago(10), to: ago(5) })).toMatchObject({
    opening: 100_00,
    debits: 200_00,
    credits: 50_00,
    closing: 250_00,
    lines: [
      { kind: 'invoice', reference: inside.number, balance: 300_00 },
      { kind: 'payment', reference: 'upi', balance: 250_00 },
    ],
  });
  expect(await owner.call(ledgerApi.getStatement, { id })).toMatchObject({
    from: ago(11),
    opening: 0,
    closing: 650_00,
  });
  expect(await owner.attempt(ledgerApi.getStatement, { id, from: ago(1), to: ago(2) })).toMatchObject(
    refused(400, 'bad_input'),
  );
});

test('goods that are delivered and not billed show beside the balance, less what was refused, until they are billed', async () => {
  const { owner, customerId, order, pay } = await openBooks(server);
  const [kept, halfRefused] = [await order(), await order(), await order()];
  for (const [{ id: orderId }, report] of [
    [kept, {}],
    [halfRefused, { refused: [{ position: 0, qty: 1 }] }],
  ]) {
    const stop = await owner.call(deliveryApi.createDelivery, {
      orderId,
      assignedTo: owner.user.id,
      scheduledFor: dayOf(server.clock.now()),
    });
    await owner.call(deliveryApi.deliver, { id: stop.id, collected: 0, ...report });
  }
  await pay(54_00);
  const everywhere = async () => [
    await owner.call(customerApi.getCustomer, { id: customerId }),
    (await owner.call(customerApi.listCustomers, {})).items[0],
    await owner.call(ledgerApi.getStanding, { id: customerId }),
    (await owner.call(ledgerApi.listLedger, {})).items[0],
  ];
  expect(await everywhere()).toMatchObject(Array(4).fill({ balance: -54_00, deliveredUnbilled: 354_00 }));
  const refund = { customerId, amount: 54_00, method: 'cash' };
  expect(await owner.attempt(refundApi.createRefund, refund)).toMatchObject(
    refused(409, 'refund_above_credit'),
  );
  const link = await pay(300_00, { method: 'card_link' });
  await owner.call(invoiceApi.createInvoice, { orderId: kept.id });
  expect(await everywhere()).toMatchObject(Array(4).fill({ balance: 182_00, deliveredUnbilled: 118_00 }));
  expect(await owner.call(paymentApi.getPayment, { id: link.id })).toMatchObject({ status: 'pending' });
});
