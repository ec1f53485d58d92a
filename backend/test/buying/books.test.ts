import { CASH_BOX, MAIN_BANK } from '@pedhi/core/rules/money-accounts';
import { zipSync } from 'fflate';
import { beforeEach, expect, test } from 'vitest';
import { gstr2bFile, reportedBill, SUPPLIER_GSTIN } from '../../../test/support/gstr2b.ts';
import { line } from '../support/billing.ts';
import { api } from '../support/sample-business.ts';
import { refused, testServer } from '../support/server.ts';

const server = testServer();
const goTo = (day) => server.clock.set(`${day}T06:00:00Z`);
beforeEach(() => goTo('2026-08-12'));

const halves = (each) => ({ igst: 0, cgst: each, sgst: each });
const RENT = {
  category: 'rent',
  amount: 1180_00,
  method: 'bank',
  gstRate: 18,
  supplierGstin: '29AAKFS4471M1Z2',
  billNumber: 'R-7',
};

async function openBooks() {
  const business = await server.openBusiness();
  const { owner } = business;
  const call = (name, input = {}) => owner.call(api[name], input);
  const customerId = (await business.addCustomer()).id;
  const productId = (await business.addProduct({ openingStock: 0 })).id;
  const supplierId = (
    await call('createSupplier', { name: 'Ravi Agencies', gstin: SUPPLIER_GSTIN, stateCode: '29' })
  ).id;
  return {
    ...{ ...business, call, customerId, productId, supplierId },
    attempt: (name, input) => owner.attempt(api[name], input),
    /** So many at ₹100 and 18%. */
    buy: (number, date, qty, more) =>
      call('createPurchaseBill', {
        supplierId,
        number,
        date,
        lines: [{ productId, qty, unitPrice: 100_00, gstRate: 18, ...more }],
      }),
    sell: (rupees, gstRate = 18) =>
      call('createInvoice', { customerId, lines: [line({ qty: 1, unitPrice: rupees * 100, gstRate })] }),
    book: async (id, more) =>
      (await call('listBookEntries', { id, ...more })).items.map(({ kind, amount, balance }) => [
        kind,
        amount / 100,
        balance / 100,
      ]),
  };
}

test('an expense is corrected or cancelled until its month is filed, and its bill goes in once', async () => {
  const { call, attempt } = await openBooks();
  const rent = await call('createExpense', RENT);
  expect(rent).toMatchObject({
    ...halves(90_00),
    inputCredit: 'eligible',
    cost: 1000_00,
    date: '2026-08-12',
  });
  expect(await attempt('createExpense', { ...RENT, billNumber: 'r 007' })).toMatchObject(
    refused(409, 'expense_entered'),
  );
  expect(await attempt('createExpense', { ...RENT, date: '2026-08-13' })).toMatchObject(
    refused(400, 'day_to_come'),
  );
  const edit = { ...RENT, id: rent.id, version: rent.version, blocked: true };
  expect(await call('correctExpense', edit)).toMatchObject({ inputCredit: 'blocked', cost: 1180_00 });
  expect(await attempt('correctExpense', edit)).toMatchObject(refused(409, 'changed_meanwhile'));
  const tea = await call('createExpense', { category: 'food', amount: 50_00, method: 'cash' });
  await call('cancelExpense', { id: tea.id, reason: 'Twice' });
  expect((await call('getExpenseTotals')).rows).toEqual([{ category: 'rent', amount: 1180_00 }]);
  expect((await call('listExpenses', { from: '2026-08-01', q: 'r-7' })).items).toMatchObject([
    { id: rent.id },
  ]);

  const older = await call('createExpense', { ...RENT, billNumber: 'R-6', date: '2026-07-05' });
  goTo('2026-09-02');
  await call('markMonthFiled', { month: '2026-08' });
  for (const { id } of [rent, older])
    expect(await attempt('cancelExpense', { id, reason: 'No' })).toMatchObject(refused(409, 'expense_filed'));
  for (const date of ['2026-08-20', '2026-07-20'])
    expect(await call('createExpense', { ...RENT, billNumber: date, date })).toMatchObject({
      date,
      claimMonth: '2026-09',
    });
});

test('the books follow every kind of record, and cash with staff stays apart until it is counted', async () => {
  const { call, book, customerId, supplierId, salespersonFor, owner } = await openBooks();
  let minute = 10;
  const step = (name, input, person = owner) => {
    server.clock.set(`2026-08-12T06:${minute++}:00Z`);
    return person.call(api[name], input);
  };
  const pay = (rupees, method, more, person) =>
    step('createPayment', { customerId, amount: rupees * 100, method, ...more }, person);
  await pay(999, 'cash', { at: '2026-08-11T18:29:00Z' });
  await call('updateMoneyAccount', { id: CASH_BOX, opening: 500_00, openedOn: '2026-08-12' });
  const seller = await salespersonFor({ id: customerId });
  await call('createRoute', {
    name: 'Beat',
    customerIds: [customerId],
    assignedTo: seller.user.id,
    date: '2026-08-12',
  });
  await pay(300, 'cash', {}, seller);
  const mistake = await pay(70, 'cash');
  await step('receiveCash', { id: seller.user.id, expected: 300_00, counted: 250_00 });
  await step('reversePayment', { id: mistake.id, reason: 'Wrong shop' });
  await step('createRefund', { customerId, amount: 20_00, method: 'cash' });
  await step('createExpense', { category: 'fuel', amount: 30_00, method: 'cash' });
  const deposit = await step('createTransfer', { fromId: CASH_BOX, toId: MAIN_BANK, amount: 400_00 });
  await step('createSupplierPayment', { supplierId, amount: 150_00, method: 'upi' });
  const cheque = await pay(1000, 'bank', { cheque: true });
  expect(await book(CASH_BOX)).toEqual([
    ['transfer', -400, 300],
    ['expense', -30, 700],
    ['refund', -20, 730],
    ['reversal', -70, 750],
    ['handover', 250, 820],
    ['payment', 70, 570],
  ]);
  const { nextCursor: cursor } = await call('listBookEntries', { id: CASH_BOX, limit: 5 });
  expect(await book(CASH_BOX, { cursor })).toEqual([['payment', 70, 570]]);
  expect(await book(MAIN_BANK, { q: 'ravi' })).toEqual([['supplier_payment', -150, 250]]);

  goTo('2026-08-14');
  await call('settlePayment', cheque);
  const second = await call('createBankAccount', { name: 'Savings' });
  await call('moveBookEntry', { kind: 'payment', recordId: cheque.id, bankAccountId: second.id });
  await call('createPayment', { customerId, amount: 5_00, method: 'upi', bankAccountId: second.id });
  await call('cancelTransfer', { id: deposit.id, reason: 'Bank was shut' });
  expect(await call('getMoneyBalances')).toEqual({
    accounts: [
      { id: CASH_BOX, balance: 700_00 },
      { id: MAIN_BANK, balance: -150_00 },
      { id: second.id, balance: 1005_00 },
    ],
    withStaff: 50_00,
  });
  goTo('2026-08-16');
  await call('reversePayment', { id: cheque.id, reason: 'Bounced' });
  expect(await call('getBookTotals', { id: second.id, to: '2026-08-13' })).toMatchObject({ closing: 0 });
  expect(await call('getBookTotals', { id: second.id, from: '2026-08-15' })).toEqual({
    ...{ opening: 1005_00, moneyIn: 0, moneyOut: 1000_00, closing: 5_00 },
  });
});

test('a book reads the same in pages of any size, across busy days and quiet weeks', async () => {
  const { call, book } = await openBooks();
  const days = [
    '06-01',
    '06-01',
    '06-02',
    '07-15',
    '07-16',
    '07-16',
    '07-19',
    '08-09',
    '08-11',
    '08-12',
    '08-12',
  ];
  for (const [place, day] of days.entries())
    await call('createTransfer', { toId: CASH_BOX, amount: (place + 1) * 1_00, date: `2026-${day}` });
  expect(await book(CASH_BOX)).toEqual(
    days.map((_, n) => ['transfer', n + 1, ((n + 1) * (n + 2)) / 2]).reverse(),
  );

  for (const period of [{}, { from: '2026-07-16' }, { from: '2026-06-02', to: '2026-07-17' }]) {
    const { items } = await call('listBookEntries', { id: CASH_BOX, ...period });
    for (const limit of [1, 2, 3]) {
      const paged = [];
      let cursor;
      do {
        const page = await call('listBookEntries', { id: CASH_BOX, ...period, limit, cursor });
        paged.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      expect(paged).toEqual(items);
    }
  }
});

test('GSTR-3B takes credit, reverses what the law takes back, and carries the rest', async () => {
  const { call, buy, sell, productId } = await openBooks();
  const month = '2026-08';
  await call('setOpeningCredit', { month, credit: { igst: 100_00, cgst: 0, sgst: 0 } });
  const bill = await buy('1', '2026-08-10', 100);
  await buy('2', '2026-08-09', 3, { gstRate: 0 });
  await call('createPurchaseReturn', { purchaseBillId: bill.id, lines: [{ productId, qty: 10 }] });
  await call('writeOffStock', { id: productId, qty: 5, reason: 'Rats' });
  await call('createExpense', RENT);
  await call('createExpense', { ...RENT, category: 'food', amount: 118_00, billNumber: 'F1' });
  await call('createExpense', { category: 'fuel', amount: 30_00, method: 'cash' });
  await sell(3000);
  await sell(1000, 0);
  // 900 on goods and 90 on rent, less 90 returned, 45 written off and a quarter of the rent's.
  expect(await call('getGstr3b', { month })).toMatchObject({
    credit: { available: halves(909_00), reversedForGood: halves(76_50), net: halves(832_50) },
    cashToPay: halves(0),
    creditLeft: halves(612_50),
  });
  const { itc_elg, inward_sup } = JSON.parse((await call('getGstr3bFile', { month })).content);
  expect(itc_elg.itc_avl[4]).toEqual({ ty: 'OTH', iamt: 0, camt: 909, samt: 909, csamt: 0 });
  expect(itc_elg).toMatchObject({
    itc_rev: [{ ty: 'RUL', camt: 76.5 }, { camt: 0 }],
    itc_net: { samt: 832.5 },
  });
  expect(inward_sup.isup_details).toEqual([
    { ty: 'GST', inter: 0, intra: 300 },
    { ty: 'NONGST', inter: 0, intra: 30 },
  ]);
  expect((await call('printGstr3b', { month })).content).toMatch(
    /Net credit available.*832\.50.*carried forward.*612\.50/s,
  );

  goTo('2026-10-05');
  await sell(10_000);
  for (const period of [{ month: '2026-10' }, { quarter: '2026-12' }])
    expect(await call('getGstr3b', period)).toMatchObject({
      broughtForward: halves(612_50),
      cashToPay: halves(287_50),
    });
});

test('credit on a bill unpaid for 180 days is held back and reclaimed, and a filed month never moves', async () => {
  const { call, attempt, buy, supplierId } = await openBooks();
  const pay = (rupees, date) =>
    call('createSupplierPayment', { supplierId, amount: rupees * 100, method: 'bank', date });
  await buy('1', '2026-08-10', 10);
  await pay(295, '2026-08-12');
  // A session that goes unused for months ends.
  for (const day of ['2026-10-01', '2026-11-20', '2027-01-10', '2027-03-05']) {
    goTo(day);
    await call('getBusiness');
  }
  expect((await call('getGstr3b', { month: '2027-01' })).credit.reversedForNow).toEqual(halves(0));
  const month = '2027-02';
  const { filedAt } = await call('markMonthFiled', { month });
  const filed = await call('getGstr3b', { month });
  expect(filed).toMatchObject({
    credit: { reversedForNow: halves(67_50) },
    creditLeft: halves(22_50),
    filedAt,
  });

  await pay(885, '2027-02-01');
  await buy('2', '2027-01-20', 1);
  expect(await attempt('setOpeningCredit', { month: '2026-08', credit: null })).toMatchObject(
    refused(409, 'credit_filed'),
  );
  expect(await call('getGstr3b', { month })).toEqual(filed);
  expect(await call('getGstr3b', { month: '2027-03' })).toMatchObject({
    credit: { reclaimed: halves(67_50), available: halves(76_50) },
    creditLeft: halves(99_00),
  });
});

test('GSTR-2B is matched in either layout, in parts, again, and in a later month', async () => {
  const { call, attempt, buy } = await openBooks();
  const upload = async (file) =>
    Object.fromEntries(
      (await call('importGstr2b', { file })).rows.map(({ number, status }) => [number, status]),
    );
  for (const [number, qty] of Object.entries({ A1: 1, 'a-02': 2, A3: 3, A4: 4 }))
    await buy(number, '2026-08-10', qty);
  const bill = (number, rupees, more) => reportedBill(number, '10-08-2026', rupees, more);
  const items = [60, 40].map((txval) => ({ rt: 18, txval, cgst: txval * 0.09, sgst: txval * 0.09 }));
  const first = gstr2bFile('082026', { b2b: [{ inum: 'A1', dt: '10-08-2026', items }, bill('A2', 200)] });
  const second = gstr2bFile('082026', { b2b: [bill('A3', 250), bill('Z9', 900)] });
  const whole = { A1: 'exact', A2: 'suggested', A3: 'mismatch', A4: 'not_in_2b', Z9: 'not_in_books' };
  await upload(first);
  expect(await upload(second)).toEqual(whole);
  expect(await upload(first)).toEqual(whole);
  const month = '2026-08';
  expect(await call('getGstr2b', { month })).toMatchObject({ atRisk: 9_00 + 72_00, unclaimed: 162_00 });

  const [near] = (await call('listGstr2bRows', { month, status: 'suggested' })).items;
  await call('decideGstr2bMatch', { reportedKey: near.reported.key, recordId: near.booked.id, same: true });
  expect(await upload(zipSync({ 'a.json': first, 'b.json': second }))).toEqual({ ...whole, A2: 'exact' });
  const amended = bill('A3', 300, { oinum: 'A3', oidt: '10-08-2026' });
  expect(await upload(gstr2bFile('092026', { b2b: [bill('A4', 400)], b2ba: [amended] }))).toEqual({
    A3: 'exact',
    A4: 'exact',
  });
  expect((await call('getGstr2b', { month })).atRisk).toBe(0);
  const regenerated = await upload(gstr2bFile('082026', { b2b: [bill('A1', 100)] }, { gendt: '18-09-2026' }));
  expect(regenerated).toEqual({ A1: 'exact', 'a-02': 'not_in_2b', A3: 'exact', A4: 'exact' });

  for (const [file, code] of [
    [first, 'gstr2b_outdated'],
    [Buffer.from('Number,Date'), 'not_gstr2b'],
    [zipSync({ 'xl/workbook.xml': first }), 'not_gstr2b'],
    [zipSync({ 'a.json': new Uint8Array(40 * 1024 * 1024) }), 'too_large'],
    [gstr2bFile('082026', {}, { gstin: SUPPLIER_GSTIN }), 'gstr2b_of_another'],
    [gstr2bFile('082026', { b2b: [bill('A1', 100, { dt: '31-02-2026' })] }), 'gstr2b_damaged'],
  ])
    expect((await attempt('importGstr2b', { file })).body.code).toBe(code);
  expect((await call('getGstr2b', { month })).counts).toMatchObject({ exact: 3, not_in_2b: 1 });
});
