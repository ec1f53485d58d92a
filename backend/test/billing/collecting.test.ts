import { chequeApi } from '@pedhi/core/api/billing/cheques';
import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { debitNoteApi } from '@pedhi/core/api/billing/debit-notes';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { ledgerApi } from '@pedhi/core/api/billing/ledger';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { reminderApi } from '@pedhi/core/api/billing/reminders';
import { moneyAccountApi } from '@pedhi/core/api/buying/money-accounts';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { syncApi } from '@pedhi/core/api/field/sync';
import { documentApi } from '@pedhi/core/api/office/documents';
import { addDays, dayOf } from '@pedhi/core/rules/calendar';
import { MAIN_BANK } from '@pedhi/core/rules/money-accounts';
import { afterAll, expect, test } from 'vitest';
import { brokenRules } from '../../../test/soak/rules.ts';
import { openBooks } from '../../../test/support/books.ts';
import { openDepot } from '../../../test/support/deliveries.ts';
import { openBeat } from '../../../test/support/field.ts';
import { refused, testServer } from '../support/server.ts';

const server = testServer();
const TODAY = dayOf(new Date());
const ago = (days) => addDays(TODAY, -days);
const CHEQUE = {
  method: 'bank',
  cheque: true,
  reference: '004512',
  chequeBank: 'Canara Bank',
  chequeDate: TODAY,
};
const OLD_BILLS = [
  { number: 'A-1', date: ago(120), amount: 300_00 },
  { number: 'A-2', date: ago(50), amount: 200_00 },
];

afterAll(async () => expect(await brokenRules(server.databaseUrl)).toEqual({}));

async function unpaid({ owner, customerId }) {
  const { bills } = await owner.call(ledgerApi.getUnpaidBills, { id: customerId });
  return bills.map(({ number, kind, amount }) => [number ?? kind, amount]);
}

async function statement({ owner, customerId }) {
  const { lines } = await owner.call(ledgerApi.getStatement, { id: customerId });
  return lines.map(({ kind, amount }) => [kind, amount]);
}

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

test('cheques go on one slip, wait for their date, and clear once', async () => {
  const books = await openBooks(server, {}, { openingDues: 1000_00 });
  const { owner } = books;
  const [due, returned] = [await books.pay(100_00, CHEQUE), await books.pay(200_00, CHEQUE)];
  const later = await books.pay(400_00, { ...CHEQUE, chequeDate: ago(-5) });
  const listed = async (view) =>
    (await owner.call(chequeApi.listCheques, { view })).items.map(({ id }) => id);
  const deposit = (...cheques) =>
    owner.attempt(chequeApi.createDepositSlip, { ids: cheques.map(({ id }) => id) });
  expect([await listed('to_deposit'), await listed('post_dated')]).toEqual([
    [due.id, returned.id],
    [later.id],
  ]);
  expect(await deposit(due, later)).toMatchObject(refused(409, 'cheque_post_dated'));
  expect(await owner.attempt(paymentApi.settlePayment, later)).toMatchObject(
    refused(409, 'cheque_post_dated'),
  );

  await owner.call(chequeApi.cancelDepositSlip, (await deposit(due)).body);
  const tries = await Promise.all([deposit(due, returned), deposit(returned, due)]);
  expect(tries.map(({ status }) => status).sort()).toEqual([201, 409]);
  const slip = tries.find(({ status }) => status === 201).body;
  expect(slip).toMatchObject({ number: 'DEP-0002', count: 2, total: 300_00 });
  expect((await owner.call(documentApi.printDepositSlip, slip)).content).toContain('Canara Bank');

  await owner.call(chequeApi.bounceCheque, { id: returned.id, reason: 'No funds' });
  const ids = [due.id, returned.id, later.id];
  const results = await Promise.all([1, 2].map(() => owner.call(chequeApi.clearCheques, { ids })));
  expect(results.flatMap(({ done }) => done)).toEqual([due.id]);
  expect(await books.balance()).toBe(900_00);
  expect(await owner.attempt(chequeApi.cancelDepositSlip, slip)).toMatchObject(refused(409, 'slip_closed'));
  await owner.call(chequeApi.correctCheque, { ...CHEQUE, id: later.id });
  expect(await listed('to_deposit')).toEqual([later.id]);
});

test('a cheque that is out of date goes on no slip, and its money is asked for again', async () => {
  const books = await openBooks(server, {}, { openingDues: 1000_00 });
  const { owner, customerId } = books;
  const stale = await books.pay(100_00, { ...CHEQUE, chequeDate: ago(95) });
  const good = await books.pay(200_00, { ...CHEQUE, chequeDate: ago(85) });
  const listed = async (view) =>
    (await owner.call(chequeApi.listCheques, { view })).items.map(({ id }) => id);
  expect([await listed(), await listed('to_deposit')]).toEqual([[stale.id, good.id], [good.id]]);
  expect(await owner.attempt(chequeApi.createDepositSlip, { ids: [stale.id, good.id] })).toMatchObject(
    refused(409, 'cheque_out_of_date'),
  );
  expect((await owner.call(reminderApi.listOverdue, { reminded: false })).items).toMatchObject([
    { overdue: 800_00 },
  ]);
  expect((await owner.call(ledgerApi.getUnpaidBills, { id: customerId })).chequesPending).toBe(200_00);
  await owner.call(reminderApi.shareReminder, { id: customerId });
  const { url } = await owner.call(reminderApi.makeCustomerLink, { id: customerId });
  expect(await (await fetch(url)).text()).toMatch(/Cheques not yet cleared[^₹]*₹200/);
});

test('a cheque that is entered twice is credited and banked once', async () => {
  const books = await openBooks(server, {}, { openingDues: 1000_00 });
  const { owner, customerId } = books;
  const enter = (more) =>
    owner.attempt(paymentApi.createPayment, { customerId, amount: 300_00, ...CHEQUE, ...more });
  const tries = await Promise.all([enter(), enter({ reference: '45 12' })]);
  expect(tries.find(({ status }) => status !== 201)).toMatchObject(refused(409, 'cheque_repeated'));
  const first = tries.find(({ status }) => status === 201).body;

  await owner.call(chequeApi.bounceCheque, { id: first.id, reason: 'No funds' });
  const presentedAgain = (await enter()).body;
  const mistyped = (await enter({ reference: '004521' })).body;
  await owner.call(chequeApi.correctCheque, { ...CHEQUE, id: mistyped.id });
  expect(await owner.call(chequeApi.clearCheques, { ids: [presentedAgain.id, mistyped.id] })).toMatchObject({
    done: [presentedAgain.id],
    refused: [{ id: mistyped.id }],
  });
  expect(await owner.attempt(paymentApi.settlePayment, { id: first.id })).toMatchObject(
    refused(409, 'cheque_repeated'),
  );
  expect(await books.balance()).toBe(700_00);

  const banked = () => owner.call(moneyAccountApi.getBookTotals, { id: MAIN_BANK });
  expect(await banked()).toMatchObject({ moneyIn: 300_00, moneyOut: 0 });
  await owner.call(chequeApi.bounceCheque, { id: presentedAgain.id, reason: 'No funds', charge: 30_00 });
  expect(await banked()).toMatchObject({ moneyIn: 300_00, moneyOut: 300_00 });
});

test('one cheque can be entered in equal parts for two invoices', async () => {
  const books = await openBooks(server);
  const ids = [];
  for (const { id } of [await books.bill(100_00), await books.bill(100_00)])
    ids.push((await books.pay(100_00, { ...CHEQUE, invoiceId: id })).id);
  await books.owner.call(chequeApi.clearCheques, { ids });
  expect(await books.balance()).toBe(0);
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

test.each([
  ['pending', 'cheque_presented'],
  ['cleared', 'payment'],
])(
  'the bounce of a %s cheque shows on the statement, and its charge is paid first or waived',
  async (state, credit) => {
    const books = await openBooks(server);
    const { owner } = books;
    const { number } = await books.bill(500_00);
    const { id } = await books.pay(500_00, CHEQUE);
    if (state === 'cleared') await owner.call(paymentApi.settlePayment, { id });
    const bounce = { id, reason: 'No funds', charge: 30_00 };
    await owner.call(chequeApi.bounceCheque, bounce);
    expect(await owner.attempt(chequeApi.bounceCheque, bounce)).toMatchObject(
      refused(409, 'wrong_payment_state'),
    );
    expect(await statement(books)).toEqual([
      ['invoice', 500_00],
      [credit, -500_00],
      ['cheque_bounced', 500_00],
      ['bounce_charge', 30_00],
    ]);

    await books.pay(20_00);
    expect(await unpaid(books)).toEqual([
      ['charge', 10_00],
      [number, 500_00],
    ]);
    await owner.call(chequeApi.waiveBounceCharge, { id });
    expect(await owner.attempt(chequeApi.waiveBounceCharge, { id })).toMatchObject({ status: 409 });
    expect(await owner.call(ledgerApi.getStanding, { id: books.customerId })).toMatchObject({
      balance: 480_00,
      advance: 20_00,
    });
  },
);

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
