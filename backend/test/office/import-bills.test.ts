import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { ledgerApi } from '@pedhi/core/api/billing/ledger';
import { purchaseBillApi } from '@pedhi/core/api/buying/purchase-bills';
import { supplierPaymentApi } from '@pedhi/core/api/buying/supplier-payments';
import { supplierApi } from '@pedhi/core/api/buying/suppliers';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { importApi } from '@pedhi/core/api/office/imports';
import { tallyApi } from '@pedhi/core/api/office/tally';
import { addDays, dayOf } from '@pedhi/core/rules/calendar';
import { expect, test } from 'vitest';
import { readDay, readWeekdays } from '../../src/features/office/imports/day-cells.ts';
import { line } from '../support/billing.ts';
import { importFile, importTwice } from '../support/imports.ts';
import { refused, testServer } from '../support/server.ts';

const server = testServer();
const { importCustomers, importSuppliers, importCustomerBills, importSupplierBills } = importApi;

const ago = (days) => addDays(dayOf(new Date()), -days);
const balances = async (owner, list) =>
  Object.fromEntries((await owner.call(list, {})).items.map(({ name, balance }) => [name, balance / 100]));

/** Tally's Bills Receivable or Payable, whose headings take two rows. */
const tally = (side) => `Asha Traders
Bills outstanding
Date,Ref. No.,Party's Name,Pending,Due on,Overdue
,,,Amount,,by days
${ago(100)},A/1,Om Stores,"3,000.00 ${side}",${ago(100)},100
${ago(40)},A/2,om  stores,"2,000.00 ${side}",${ago(10)},10
${ago(5)},A/3,Devi Bakery,700 ${side},,
${ago(4)},On Account,Devi Bakery,200 ${side === 'Dr' ? 'Cr' : 'Dr'},,
,,,"5,500.00 ${side}",,
`;

const SIDES = [
  ['customers', importCustomers, importCustomerBills, customerApi.listCustomers, 'Dr'],
  ['suppliers', importSuppliers, importSupplierBills, supplierApi.listSuppliers, 'Cr'],
];

test.each(SIDES)(
  'bills and balances of %s come to the same in either order',
  async (_, parties, bills, list, side) => {
    const closing = `Particulars,Closing Balance\nOm Stores,"6,000 ${side}"\nDevi Bakery,500 ${side}\n`;
    const files = [
      [parties, closing],
      [bills, tally(side)],
    ];
    for (const order of [files, files.toReversed()]) {
      const { owner } = await server.openBusiness();
      for (const [endpoint, file] of [...order, ...order]) await importTwice(owner, endpoint, file);
      await importTwice(owner, parties, 'Name,Opening Balance\nOm Stores,0\n');
      expect(await balances(owner, list)).toEqual({ 'Om Stores': 6000, 'Devi Bakery': 500 });
      const { ageing } = await owner.call(
        side === 'Dr' ? ledgerApi.getLedgerSummary : supplierApi.getSupplierDues,
        {},
      );
      expect(ageing).toMatchObject({
        over90: 3000_00,
        undated: 1000_00,
        upTo30: expect.toBeOneOf([2000_00, 2500_00]),
      });
    }
  },
);

test.each(SIDES)(
  'bills of %s that could double a balance are questioned',
  async (_, parties, bills, list) => {
    const { owner } = await server.openBusiness();
    await importFile(owner, parties, 'Name,Balance\nOm Stores,1000\nDevi Bakery,1000\n');
    const top = 'Party,Bill No,Date,Balance\n';
    expect((await importFile(owner, bills, `${top}Om Store,1,${ago(9)},1000`)).errors[0].message).toContain(
      'No one has this name',
    );
    for (const [name, answer] of [
      ['Om Stores', 'Paid on account'],
      ['Devi Bakery', 'Owed too'],
    ]) {
      const file = `${top}${name},1,${ago(9)},1500`;
      expect((await importFile(owner, bills, file)).errors.at(-1).message).toContain('come to ₹1,500');
      await importTwice(owner, bills, file, { values: { 'Bills above the dues': answer } });
      expect(await importFile(owner, bills, file)).toMatchObject({ errors: [], unchanged: 1 });
    }
    expect(await balances(owner, list)).toEqual({ 'Om Stores': 1000, 'Devi Bakery': 1500 });
  },
);

test("Zoho's row for each item, and a report that names each party once, give each unpaid bill once", async () => {
  const { owner } = await server.openBusiness();
  const zoho = `Invoice Date,Invoice ID,Invoice Number,Invoice Status,Customer Name,Due Date,Item Name,Total,Balance
${ago(50)},91,INV-1,Overdue,Om Stores,${ago(20)},Soap,900,400
${ago(50)},91,INV-1,Overdue,Om Stores,${ago(20)},Tea,900,400
${ago(9)},92,INV-2,Closed,Om Stores,${ago(9)},Tea,100,0
${ago(8)},93,INV-3,Draft,Om Stores,${ago(8)},Tea,70,70
`;
  expect(await importTwice(owner, importCustomerBills, zoho)).toMatchObject({
    created: 1,
    leftOut: 3,
    openingDues: 400_00,
  });
  const byParty = `Party,Bill No.,Bill Date,Bill Amt.,Received\nOm Stores,,,,\n,S-7,${ago(3)},300,50\n,,${ago(3)},20,\n,,${ago(3)},20,\n`;
  await importTwice(owner, importCustomerBills, byParty);
  const monthFirst = 'Party,Bill No,Date,Balance\nOm Stores,7,04/05/2020,10\nOm Stores,8,04/25/2020,10';
  expect((await importFile(owner, importCustomerBills, monthFirst)).errors).toMatchObject([
    { row: 2 },
    { row: 3 },
  ]);
  expect(await balances(owner, customerApi.listCustomers)).toEqual({ 'Om Stores': 690 });
});

test("a supplier's old bill is paid and cancelled like any other, and is no purchase", async () => {
  const { owner, addProduct } = await server.openBusiness();
  await importTwice(owner, importSupplierBills, tally('Cr'));
  const bills = (await owner.call(purchaseBillApi.listPurchaseBills, { show: 'unpaid' })).items;
  const [first, second] = ['A/1', 'A/2'].map((number) => bills.find((bill) => bill.number === number));
  const { supplierId } = first;
  const lines = [{ productId: (await addProduct()).id, qty: 1, unitPrice: 100_00, gstRate: 0 }];
  const bill = { supplierId, number: 'A/2', date: second.date, lines };
  expect(await owner.attempt(purchaseBillApi.createPurchaseBill, bill)).toMatchObject(
    refused(409, 'duplicate_number'),
  );
  expect(await owner.attempt(purchaseBillApi.correctPurchaseBill, { ...bill, id: second.id })).toMatchObject(
    refused(409, 'opening_bill_has_no_lines'),
  );
  await owner.call(purchaseBillApi.createPurchaseBill, { ...bill, number: 'NEW-9' });
  const again = await importTwice(
    owner,
    importSupplierBills,
    `${tally('Cr').replace(/,,,"5.*\n/, '')}${second.date},NEW-9,Om Stores,100,,`,
  );
  expect(again.said).toContain('entered in Pedhi itself');

  await owner.call(supplierPaymentApi.createSupplierPayment, {
    supplierId,
    amount: 500_00,
    method: 'cash',
    billIds: [second.id],
  });
  await owner.call(purchaseBillApi.cancelPurchaseBill, { id: first.id, reason: 'Was paid' });
  expect(await owner.call(purchaseBillApi.getPurchaseBill, second)).toMatchObject({
    opening: true,
    due: 1500_00,
  });
  expect(await owner.call(supplierApi.getSupplier, { id: supplierId })).toMatchObject({
    openingDues: 2000_00,
    balance: 1600_00,
  });
  expect(await owner.call(supplierApi.getSupplierStatement, { id: supplierId })).toMatchObject({
    opening: 0,
    closing: 1600_00,
  });
  const { content, encoding } = await owner.call(tallyApi.getTallyVouchers, { from: ago(120), to: ago(0) });
  expect(
    Buffer.from(content, encoding)
      .toString()
      .replaceAll('\0', '')
      .match(/VCHTYPE="Purchase"/g),
  ).toHaveLength(1);
});

test("Vyapar's list of all parties gives only its suppliers, whose export changes nothing", async () => {
  const { owner } = await server.openBusiness();
  const all = `Party Name,Phone No.,GSTIN,Receivable Balance,Payable Balance,Credit Days
Om Stores,9000000001,,1200,,
Amrit Foods,9000000002,27ABCDE1234F1Z5,,"8,000",21
Hill Leaf,9000000003,,0,50,
`;
  expect(await importTwice(owner, importSuppliers, all)).toMatchObject({
    created: 2,
    leftOut: 1,
    openingDues: 8050_00,
  });
  expect((await owner.call(supplierApi.listSuppliers, {})).items[0]).toMatchObject({
    stateCode: '27',
    creditDays: 21,
    balance: 8000_00,
  });
  const { content } = await owner.call(importApi.exportList, { kind: 'suppliers', format: 'xlsx' });
  expect(await importFile(owner, importSuppliers, Buffer.from(content, 'base64'))).toMatchObject({
    errors: [],
    unchanged: 2,
  });
});

test('dates and weekdays are read as people write them, and what is unclear is refused', () => {
  for (const text of [
    '5-Apr-26',
    '05/04/2026',
    '5.4.26',
    '2026-04-05T10:00:00',
    'April 5, 2026',
    '5th Apr 2026',
    '20260405',
    '46117',
    '05Apr2026',
  ])
    expect(readDay(text), text).toBe('2026-04-05');
  for (const text of ['04/25/2026', 'Apr 2026', '31-02-2026', 'soon'])
    expect(() => readDay(text), text).toThrow();
  expect(['Mon-Wed', 'Mon-Wed-Fri', 'Sat to Mon', 'सोमवार, गुरुवार'].map(readWeekdays)).toEqual([
    [1, 2, 3],
    [1, 3, 5],
    [0, 1, 6],
    [1, 4],
  ]);
  expect(() => readWeekdays('2')).toThrow();
});

/** Om Stores, with opening dues of ₹5,000 and a bill of ₹1,000 since. */
async function tradedWith(kind, parties, list) {
  const { owner, addProduct } = await server.openBusiness();
  await importTwice(owner, parties, 'Name,Closing Balance\nOm Stores,5000');
  const [{ id }] = (await owner.call(list, {})).items;
  const lines = [line({ productId: (await addProduct()).id, unitPrice: 1000_00, gstRate: 0 })];
  const bill = await (kind === 'customers'
    ? owner.call(invoiceApi.createInvoice, { customerId: id, lines })
    : owner.call(purchaseBillApi.createPurchaseBill, { supplierId: id, number: 'P1', date: ago(0), lines }));
  return { owner, bill, balance: async () => (await balances(owner, list))['Om Stores'] };
}
const meaning = (answer) => ({ values: { 'Figures stand for': answer } });

test.each(SIDES)('a later list of %s does not count Pedhi’s bills twice', async (kind, parties, _, list) => {
  const { owner, balance } = await tradedWith(kind, parties, list);
  await importTwice(owner, parties, 'Name,Closing Balance\nOm Stores,5000');
  const later = 'Name,Closing Balance\nOm Stores,6000';
  const { errors } = await importFile(owner, parties, later);
  expect(errors.at(-1).message).toContain('from opening dues of ₹5,000 to ₹6,000');
  const { preview } = await importFile(owner, parties, later, { dryRun: true, withRows: true });
  expect(preview.fields.find(({ lacking }) => lacking).heading).toBe('Figures stand for');

  const after = (file, choices) => importTwice(owner, parties, file, choices).then(balance);
  expect(await after(later, meaning("Today's balance"))).toBe(6000);
  expect(await after(later.replace('6000', '6500'), meaning("Today's balance"))).toBe(6500);
  expect(await after(later, meaning('Leave the dues'))).toBe(6500);
  expect(await after(later, meaning('Before Pedhi'))).toBe(7000);
  const { content } = await owner.call(importApi.exportList, { kind });
  expect(await after(content.replace(',6000,', ',4000,'))).toBe(5000);
});

test.each(SIDES)('later bills of %s do not count Pedhi’s own twice', async (kind, parties, bills, list) => {
  const { owner, bill, balance } = await tradedWith(kind, parties, list);
  const file = `Party,Bill no,Date,Pending\nOm Stores,A/1,${ago(40)},5000\nOm Stores,${bill.number},${ago(0)},1000`;
  expect((await importTwice(owner, bills, file)).said).toContain('entered in Pedhi itself');
  expect(await balance()).toBe(6000);

  const renumbered = file.replace(bill.number, 'A/2');
  const owed = { values: { 'Bills above the dues': 'Owed too' } };
  for (const choices of [undefined, owed])
    expect((await importFile(owner, bills, renumbered, { choices })).errors.at(-1).message).toContain(
      'twice',
    );
  await importTwice(owner, bills, renumbered, meaning('Leave the dues'));
  expect(await balance()).toBe(6000);
  await importTwice(owner, bills, renumbered, meaning('Before Pedhi'));
  expect(await balance()).toBe(7000);
});

test.each(SIDES)(
  'a balance of today that leaves %s less than their bills says so',
  async (kind, parties, bills, list) => {
    const { owner, balance } = await tradedWith(kind, parties, list);
    await importTwice(owner, bills, `Party,Bill no,Date,Pending\nOm Stores,A/1,${ago(40)},5000`);
    const { said } = await importTwice(
      owner,
      parties,
      'Name,Balance\nOm Stores,5500',
      meaning("Today's balance"),
    );
    expect(said).toContain('imported bills come to ₹5,000');
    expect(await balance()).toBe(5500);
  },
);

test('an invoice that was cancelled in Pedhi does not come back as an unpaid bill', async () => {
  const { owner, bill, balance } = await tradedWith('customers', importCustomers, customerApi.listCustomers);
  await owner.call(invoiceApi.cancelInvoice, { id: bill.id, reason: 'Mistake' });
  const file = `Party,Bill no,Date,Pending\nOm Stores,${bill.number},${ago(0)},1000`;
  expect((await importTwice(owner, importCustomerBills, file)).said).toContain('entered in Pedhi itself');
  expect(await balance()).toBe(5000);
});
