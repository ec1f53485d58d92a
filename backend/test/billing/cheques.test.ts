import { chequeApi } from '@pedhi/core/api/billing/cheques';
import { ledgerApi } from '@pedhi/core/api/billing/ledger';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { reminderApi } from '@pedhi/core/api/billing/reminders';
import { moneyAccountApi } from '@pedhi/core/api/buying/money-accounts';
import { documentApi } from '@pedhi/core/api/office/documents';
import { MAIN_BANK } from '@pedhi/core/rules/money-accounts';
import { afterAll, expect, test } from 'vitest';
import { brokenRules } from '../../../test/soak/rules.ts';
import { openBooks } from '../../../test/support/books.ts';
import { ago, CHEQUE, statement, unpaid } from '../support/collecting.ts';
import { refused, testServer } from '../support/server.ts';

const server = testServer();

afterAll(async () => expect(await brokenRules(server.databaseUrl)).toEqual({}));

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
