import { chequeApi } from '@pedhi/core/api/billing/cheques';
import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { debitNoteApi } from '@pedhi/core/api/billing/debit-notes';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { ledgerApi } from '@pedhi/core/api/billing/ledger';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { reminderApi } from '@pedhi/core/api/billing/reminders';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { syncApi } from '@pedhi/core/api/field/sync';
import { documentApi } from '@pedhi/core/api/office/documents';
import { afterAll, expect, test } from 'vitest';
import { brokenRules } from '../../../test/soak/rules.ts';
import { openBooks } from '../../../test/support/books.ts';
import { openDepot } from '../../../test/support/deliveries.ts';
import { openBeat } from '../../../test/support/field.ts';
import { ago, CHEQUE, TODAY, unpaid } from '../support/collecting.ts';
import { refused, testServer } from '../support/server.ts';

const server = testServer();
const OLD_BILLS = [
  { number: 'A-1', date: ago(120), amount: 300_00 },
  { number: 'A-2', date: ago(50), amount: 200_00 },
];

afterAll(async () => expect(await brokenRules(server.databaseUrl)).toEqual({}));

test("an invoice falls due by its customer's credit days", async () => {
  const books = await openBooks(server, {}, { creditDays: 0 });
  expect((await books.bill(100_00)).dueOn).toBe(TODAY);
  await books.owner.call(customerApi.updateCustomer, { id: books.customerId, creditDays: null });
  expect((await books.bill(100_00)).dueOn).toBe(ago(-15));
});

test('opening bills age, take the money that chooses them, and keep it through a correction and a repeat', async () => {
  const books = await openBooks(server, {}, { openingDues: 600_00, creditDays: 10 });
  const { owner, customerId: id } = books;
  const set = await owner.call(ledgerApi.setOpeningBills, { id, bills: OLD_BILLS, undated: 100_00 });
  expect((await owner.call(ledgerApi.getStanding, { id })).ageing).toMatchObject({
    over90: 300_00,
    upTo60: 200_00,
    undated: 100_00,
  });
  expect((await owner.call(ledgerApi.listLedger, { view: 'over90' })).items).toMatchObject([
    { firstDueOn: ago(110) },
  ]);

  const chosen = await books.pay(350_00, { billIds: [set.bills[1].id] });
  expect(await unpaid(books)).toEqual([['A-1', 250_00]]);
  await owner.call(ledgerApi.setOpeningBills, { id, bills: OLD_BILLS, undated: 100_00 });
  const bills = [set.bills[0], { ...set.bills[1], number: 'A-22' }];
  await owner.call(ledgerApi.setOpeningBills, { id, bills, undated: 100_00, version: set.version });
  expect(await unpaid(books)).toEqual([['A-1', 250_00]]);

  await owner.call(paymentApi.reversePayment, { id: chosen.id, reason: 'Wrong shop' });
  expect(await unpaid(books)).toEqual([
    ['undated', 100_00],
    ['A-1', 300_00],
    ['A-22', 200_00],
  ]);
  const attempt = (more) => owner.attempt(ledgerApi.setOpeningBills, { id, ...more });
  expect(await attempt({ bills, version: set.version })).toMatchObject(refused(409, 'changed_meanwhile'));
  expect(await attempt({ bills: [OLD_BILLS[0], { ...OLD_BILLS[1], number: ' a-1' }] })).toMatchObject(
    refused(400, 'opening_bill_twice'),
  );
  expect(await attempt({ bills: [{ ...OLD_BILLS[0], date: ago(-1) }] })).toMatchObject(
    refused(400, 'opening_bill_in_future'),
  );
});

test('a split goes to the chosen bills, passes over one cancelled meanwhile, and its cheque follows when cleared', async () => {
  const books = await openBooks(server);
  const [first, second, third, gone] = [
    await books.bill(100_00),
    await books.bill(200_00),
    await books.bill(300_00),
    await books.bill(50_00),
  ];
  const seller = await books.visitingSalesperson();
  await books.owner.call(invoiceApi.cancelInvoice, { id: gone.id, reason: 'Twice' });
  const parts = [
    { method: 'cash', amount: 120_00 },
    { method: 'upi', amount: 30_00 },
    { ...CHEQUE, amount: 200_00 },
  ];
  const split = {
    customerId: books.customerId,
    amount: 350_00,
    method: 'cash',
    parts,
    billIds: [third.id, gone.id],
  };
  expect(await seller.attempt(paymentApi.createPayment, { ...split, amount: 351_00 })).toMatchObject({
    status: 400,
  });
  await seller.call(paymentApi.createPayment, split);
  const { items } = await seller.call(syncApi.syncOutlets, { customerIds: [books.customerId] });
  expect(items).toMatchObject([
    { chequesPending: 200_00, bills: [{ id: first.id }, { id: second.id }, { amount: 150_00 }] },
  ]);

  const { items: cheques } = await books.owner.call(chequeApi.listCheques, {});
  await books.owner.call(chequeApi.clearCheques, { ids: [cheques[0].id] });
  expect(await unpaid(books)).toEqual([
    [first.number, 50_00],
    [second.number, 200_00],
  ]);

  const other = await books.addCustomer({ name: 'Another Shop' });
  expect(
    await books.owner.attempt(paymentApi.createPayment, { ...split, customerId: other.id }),
  ).toMatchObject(refused(400, 'bill_of_another_customer'));
});

test("notes of every series reach the unpaid bills, and a debit note opens from the customer's link", async () => {
  const books = await openBooks(server);
  const { owner, customerId } = books;
  const { id, number, lines } = await books.bill(1180_00);
  const note = { invoiceId: id, reason: 'Rate', lines: [{ invoiceLineId: lines[0].id, amount: 100_00 }] };
  await owner.call(creditNoteApi.createCreditNote, note);
  await owner.call(creditNoteApi.createCreditNote, { ...note, withoutGst: true });
  const debit = await owner.call(debitNoteApi.createDebitNote, note);
  expect(await unpaid(books)).toEqual([
    [number, 962_00],
    [debit.number, 118_00],
  ]);

  await books.pay(118_00, { billIds: [debit.id] });
  expect(await unpaid(books)).toEqual([[number, 962_00]]);
  const { url } = await owner.call(reminderApi.makeCustomerLink, { id: customerId });
  const page = await fetch(url);
  expect(await page.text()).toContain(`/invoice/${debit.id}`);
});

test("at the door, a split is held for the order, and its cheque's surplus pays earlier dues once cleared", async () => {
  const depot = await openDepot(server);
  const { owner, driver, customer } = depot;
  await owner.call(customerApi.updateCustomer, { id: customer.id, openingDues: 100_00 });
  const { id } = await depot.schedule();
  const parts = [
    { method: 'cash', amount: 36_00 },
    { ...CHEQUE, amount: 300_00 },
  ];
  expect(await driver.call(deliveryApi.deliver, { id, collected: 336_00, parts })).toMatchObject({
    collected: 336_00,
    method: 'split',
    amountDue: 200_00,
  });
  const cheque = (await depot.payments()).find((payment) => payment.cheque);
  expect(await owner.call(paymentApi.settlePayment, cheque)).toMatchObject({
    held: true,
    unallocated: 200_00,
  });
  expect(await unpaid({ owner, customerId: customer.id })).toEqual([]);

  await owner.call(chequeApi.bounceCheque, { id: cheque.id, reason: 'No funds' });
  expect(await driver.call(deliveryApi.getDelivery, { id })).toMatchObject({
    collected: 36_00,
    reversed: 300_00,
    amountDue: 200_00,
    earlierDues: 100_00,
  });
});

test('a customer with only delivered, unbilled goods is in the ledger, among those with dues, and told so on paper', async () => {
  const depot = await openDepot(server);
  const { owner, customer } = depot;
  await depot.addCustomer({ name: 'Owes Nothing' });
  await depot.driver.call(deliveryApi.deliver, { id: (await depot.schedule()).id, collected: 0 });
  const listed = [{ id: customer.id, balance: 0, deliveredUnbilled: 236_00 }];
  expect((await owner.call(ledgerApi.listLedger, {})).items).toMatchObject(listed);
  expect((await owner.call(customerApi.listCustomers, { owing: true })).items).toMatchObject(listed);
  const { content } = await owner.call(documentApi.printStatement, { id: customer.id });
  expect(content).toMatch(/Delivered, not yet billed.{1,80}236\.00/);
});

test("a route's overdue amount is its outlet's own, with money held for an order and a bill not yet due", async () => {
  const { owner, outlet, otherOutlet, product, join } = await openBeat(server);
  const bills = [...OLD_BILLS, { number: 'B-1', date: TODAY, amount: 70_00 }];
  await owner.call(ledgerApi.setOpeningBills, { id: outlet.id, bills });
  const sale = { customerId: outlet.id, lines: [{ productId: product.id, qty: 1 }], confirm: true };
  const { id: orderId } = await owner.call(orderApi.createOrder, sale);
  const driver = await join('delivery');
  const stop = await owner.call(deliveryApi.createDelivery, {
    orderId,
    assignedTo: driver.user.id,
    scheduledFor: TODAY,
  });
  await driver.call(deliveryApi.deliver, { id: stop.id, collected: 30_00 });
  expect((await owner.call(reminderApi.listOverdue, {})).items).toMatchObject([{ overdue: 500_00 }]);
  await owner.call(ledgerApi.setOpeningBills, {
    id: otherOutlet.id,
    bills: [{ number: 'C-1', date: TODAY, amount: 1_00 }],
  });
  for (const totals of [undefined, true])
    expect((await owner.call(ledgerApi.listLedger, { view: 'overdue', totals })).items).toMatchObject([
      { id: outlet.id },
    ]);
  expect((await owner.call(ledgerApi.getLedgerByRoute, {})).routes).toMatchObject([
    { owed: 541_00, overdue: 500_00 },
  ]);
});

test('the ledger by route and salesperson counts an outlet once, and the sheet lists its bills', async () => {
  const { owner, seller, outlet, otherOutlet, route, planRoute, addCustomer } = await openBeat(server);
  await planRoute({ name: 'Market beat', customerIds: [outlet.id], date: ago(-1) });
  await addCustomer({ name: 'Off Route', openingDues: 900_00 });
  await owner.call(ledgerApi.setOpeningBills, { id: outlet.id, bills: OLD_BILLS });
  await owner.call(ledgerApi.setOpeningBills, {
    id: otherOutlet.id,
    bills: [{ number: 'B-1', date: TODAY, amount: 70_00 }],
  });
  expect(await owner.call(ledgerApi.getLedgerByRoute, {})).toMatchObject({
    routes: [
      { id: route.id, owed: 570_00, overdue: 500_00 },
      { name: 'Market beat', owed: 500_00 },
    ],
    salespeople: [{ id: seller.user.id, outlets: 2, owed: 570_00 }],
  });
  for (const part of [{ routeId: route.id }, { salespersonId: seller.user.id }]) {
    expect((await owner.call(ledgerApi.listLedger, part)).items).toMatchObject([
      { id: outlet.id },
      { id: otherOutlet.id },
    ]);
    const { content } = await owner.call(documentApi.printCollectionSheet, part);
    expect(content).toMatch(/A-1.*A-2.*Ganesh Bakery.*B-1.*570\.00/s);
    expect(content).not.toContain('Off Route');
  }
});
