import { describe, expect, test } from 'vitest';
import { api } from '../support/sample-business.ts';
import { openBuying, TODAY } from '../support/buying.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();
const reason = 'Mistake';

describe('a bill', () => {
  test('stocks its free goods too, lands its freight in the cost, and is owed', async () => {
    const { buy, stock, owed, owner, supplierId } = await openBuying(
      server,
      {},
      { openingDues: 100_00, creditDays: 15 },
    );
    const batch = { number: 'b1', mrp: 150_00, expiresOn: '2027-01-31' };
    const bill = await buy(
      [
        { qty: 24, freeQty: 2, unitPrice: 500_00, pricedPer: 12, discountPercent: 10, batch },
        { qty: 2, creditBlocked: true },
      ],
      { freight: 100_00, printed: { cgst: 99_02, sgst: 99_02, total: 1298_04 } },
    );
    expect(bill).toMatchObject({
      subtotal: 1100_00,
      cgst: 99_02,
      total: 1298_04,
      roundOff: 0,
      due: 1298_04,
      dueOn: '2026-08-27',
    });
    expect(bill.lines.map(({ cost }) => cost)).toEqual([990_00, 129_80]);
    expect([await stock(), await owed()]).toEqual([28, 1398_04]);
    expect((await owner.call(api.getHome, {})).figures.toPay).toMatchObject({ amount: 1398_04, count: 1 });
    expect((await owner.call(api.listLastCosts, { id: supplierId })).items).toHaveLength(1);
  });

  test.each([
    [
      'from another state has IGST',
      {},
      { gstin: '27AAPFU0939F1ZV', stateCode: '27' },
      { igst: 90_00, total: 590_00 },
      500_00,
    ],
    ['from an unregistered supplier has no tax', {}, { gstin: null }, { taxTotal: 0, total: 500_00 }, 500_00],
    [
      'costs its tax too for a buyer with no GSTIN',
      { gstin: null },
      {},
      { cgst: 45_00, total: 590_00 },
      590_00,
    ],
  ])('%s', async (_name, buyer, supplier, totals, cost) => {
    expect(await (await openBuying(server, buyer, supplier)).buy()).toMatchObject({
      ...totals,
      lines: [{ cost }],
    });
  });

  test('is entered once, even by two people at once, and its number is free again when cancelled', async () => {
    const { owner, billOf, buy, stock } = await openBuying(server);
    const numbers = ['MSW/26-27/0042', 'msw 42', 'MSW-042'];
    const replies = await times(3, (at) =>
      owner.attempt(api.createPurchaseBill, billOf({}, { number: numbers[at] })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
    expect(await stock()).toBe(10);
    await buy({}, { number: 'MSW 42', date: '2026-03-31' });
    await owner.call(api.cancelPurchaseBill, {
      id: replies.find(({ status }) => status === 201).body.id,
      reason,
    });
    await buy({}, { number: 'MSW 42' });
    expect(await stock()).toBe(20);
  });

  test('is corrected by the difference, and never takes out goods that are sold', async () => {
    const { owner, billOf, buy, sell, stock, owed } = await openBuying(server);
    const { id, version } = await buy();
    await sell(7);
    const correct = (line, more) => owner.attempt(api.correctPurchaseBill, { ...billOf(line), id, ...more });
    expect(await correct({ qty: 8, unitPrice: 100_00 }, { version })).toMatchObject({
      body: { total: 944_00 },
    });
    expect([await stock(), await owed()]).toEqual([1, 944_00]);
    expect(await correct({}, { version })).toMatchObject(refused(409, 'changed_meanwhile'));
    expect(await correct({ qty: 6 })).toMatchObject(refused(409, 'goods_already_gone'));
    expect(await owner.attempt(api.cancelPurchaseBill, { id, reason })).toMatchObject(
      refused(409, 'goods_already_gone'),
    );
    expect(await correct({}, { printed: { total: 600_00 } })).toMatchObject(
      refused(400, 'printed_figure_differs'),
    );
    const { items } = await owner.call(api.listAuditEntries, { topic: 'purchases' });
    expect(items).toMatchObject([{ action: 'purchase_bill_corrected', before: '59000', after: '94400' }]);
  });

  test('is locked with its month, and one that comes late is claimed in the next open month', async () => {
    const { owner, buy, billOf } = await openBuying(server);
    const { id } = await buy({}, { date: '2026-07-10' });
    await owner.call(api.markMonthFiled, { month: '2026-07' });
    expect(await owner.attempt(api.cancelPurchaseBill, { id, reason })).toMatchObject(
      refused(409, 'claim_month_filed'),
    );
    expect(await owner.attempt(api.correctPurchaseBill, { ...billOf(), id })).toMatchObject(
      refused(409, 'claim_month_filed'),
    );
    expect(await buy({}, { date: '2026-07-20' })).toMatchObject({
      claimMonth: '2026-08',
      receivedOn: '2026-08-01',
    });
  });
});

test('goods received before their bill are stocked once, and their manager sees no money', async () => {
  const { owner, join, supplierId, productId, billOf, buy, stock } = await openBuying(
    server,
    {},
    { openingDues: 100_00 },
  );
  const manager = await join('store_manager');
  const lines = [{ productId, qty: 10, batch: { number: 'B1' } }];
  const { id } = await manager.call(api.createGoodsReceipt, { supplierId, lines });
  const seen = [
    await manager.call(api.getSupplier, { id: supplierId }),
    await manager.call(api.listSuppliers, {}),
    await manager.call(api.getHome, {}),
  ];
  expect(JSON.stringify(seen)).not.toMatch(/balance|opening|toPay/);

  const receiptIds = [id];
  const send = (line, more) => owner.attempt(api.createPurchaseBill, billOf(line, more));
  expect(await send()).toMatchObject(refused(409, 'receipts_waiting'));
  expect(await send({ qty: 9 }, { receiptIds })).toMatchObject(refused(409, 'received_not_billed'));
  const bill = await buy({ freeQty: 1 }, { receiptIds });
  expect(await stock()).toBe(11);
  expect(await send({}, { receiptIds })).toMatchObject(refused(409, 'receipt_not_open'));
  expect(await manager.attempt(api.cancelGoodsReceipt, { id, reason })).toMatchObject(
    refused(409, 'receipt_not_open'),
  );

  await owner.call(api.cancelPurchaseBill, { id: bill.id, reason });
  expect(await stock()).toBe(10);
  await manager.call(api.correctGoodsReceipt, {
    id,
    lines: [{ productId, qty: 4, batch: { number: 'B2' } }],
  });
  expect(await stock()).toBe(4);
  await manager.call(api.cancelGoodsReceipt, { id, reason });
  expect(await stock()).toBe(0);
});

test.each([
  ['no batch take the one on their bill', undefined, { number: 'B1', expiresOn: '2027-01-31' }, 'B1'],
  ['a batch keep it when their bill prints another', { number: 'B-1' }, { number: 'B1' }, 'B-1'],
  ['a batch keep it when their bill prints none', { number: 'B1' }, undefined, 'B1'],
])('goods received with %s, and are returned from it', async (_, received, printed, kept) => {
  const { owner, supplierId, productId, buy, billOf } = await openBuying(server);
  await buy({ qty: 5, batch: { number: 'OLD', expiresOn: '2026-12-31' } });
  const lines = [{ productId, qty: 10, batch: received }];
  const { id } = await owner.call(api.createGoodsReceipt, { supplierId, lines });
  const bill = await buy({ batch: printed }, { receiptIds: [id] });
  await owner.call(api.correctPurchaseBill, { ...billOf({ batch: printed, unitPrice: 60_00 }), id: bill.id });
  await owner.call(api.createPurchaseReturn, { purchaseBillId: bill.id, lines: [{ productId, qty: 2 }] });
  expect((await owner.call(api.getProductStock, { id: productId })).levels).toMatchObject([
    { batchNumber: 'OLD', onHand: 5 },
    { batchNumber: kept, onHand: 8 },
  ]);
});

test.each([
  ['2026-10', 'eligible', 500_00],
  ['2026-11', 'blocked', 590_00],
])("with months filed to %s, the credit on last March's bill is %s", async (month, inputCredit, cost) => {
  const { owner, buy } = await openBuying(server, {}, {}, '2026-12-05');
  await owner.call(api.markMonthFiled, { month });
  const date = '2026-03-31';
  expect((await buy({}, { date })).lines).toMatchObject([{ inputCredit, cost }]);
  const rent = { category: 'rent', amount: 590_00, method: 'bank', gstRate: 18, billNumber: 'R-7', date };
  expect(await owner.call(api.createExpense, { ...rent, supplierGstin: '29AAKFS4471M1Z2' })).toMatchObject({
    inputCredit,
    cost,
  });
});

test('a mistyped expiry is mended by correcting its bill, or by entering the bill again', async () => {
  const { owner, productId, buy, billOf } = await openBuying(server);
  const batch = (expiresOn) => ({ batch: { number: 'B1', expiresOn } });
  const levels = async () => (await owner.call(api.getProductStock, { id: productId })).levels;
  const { id } = await buy(batch('2026-01-31'));
  await owner.call(api.correctPurchaseBill, { ...billOf(batch('2027-01-31')), id });
  const [level] = await levels();
  expect(level).toMatchObject({ expiresOn: '2027-01-31', condition: 'saleable', onHand: 10 });

  await owner.call(api.updateBatch, { id: level.batchId, expiresOn: '2027-02-28' });
  await owner.call(api.correctPurchaseBill, { ...billOf({ ...batch('2027-01-31'), qty: 12 }), id });
  expect(await levels()).toMatchObject([{ expiresOn: '2027-02-28', onHand: 12 }]);
  const other = billOf(batch('2027-03-31'));
  expect(await owner.attempt(api.createPurchaseBill, other)).toMatchObject(refused(409, 'batch_differs'));

  await owner.call(api.cancelPurchaseBill, { id, reason });
  await owner.call(api.createPurchaseBill, other);
  expect(await levels()).toMatchObject([{ expiresOn: '2027-03-31', onHand: 10 }]);
});

test("one bill for several days' receipts values each from its own day, and is claimed after the last", async () => {
  const { owner, supplierId, productId, buy } = await openBuying(server, {}, {}, '2026-07-30');
  const receive = async (qty) =>
    (await owner.call(api.createGoodsReceipt, { supplierId, lines: [{ productId, qty }] })).id;
  const worth = async (on) => (await owner.call(api.getStockValue, { on })).total;
  const first = await receive(4);
  server.clock.set('2026-08-02T05:30:00.000Z');
  const bill = await buy({}, { date: '2026-07-30', receiptIds: [first, await receive(6)] });
  expect([bill.claimMonth, await worth('2026-07-31'), await worth()]).toEqual(['2026-08', 200_00, 500_00]);
  await owner.call(api.writeOffStock, { id: productId, qty: 1, reason });
  expect(await worth()).toBe(450_00);
});

test('returns take back exactly their bill, and a cancelled one puts its goods back', async () => {
  const { owner, productId, supplierId, buy, stock, owed } = await openBuying(server);
  const bill = await buy({ qty: 6, freeQty: 1, unitPrice: 33_33, batch: { number: 'B1' } });
  const give = (qty) =>
    owner.attempt(api.createPurchaseReturn, { purchaseBillId: bill.id, lines: [{ productId, qty }] });
  const { body: first } = await give(3);
  expect(first).toMatchObject({ number: 'PR-1', subtotal: 85_71, total: 101_00 });
  expect(await give(5)).toMatchObject(refused(409, 'more_than_bought'));
  expect(await owner.attempt(api.cancelPurchaseBill, { id: bill.id, reason })).toMatchObject(
    refused(409, 'bill_has_returns'),
  );
  await owner.call(api.numberPurchaseReturn, { id: first.id, number: 'CN/9' });
  const again = { supplierId, number: 'cn 09', date: TODAY, amount: 85_71 };
  expect(await owner.attempt(api.createSupplierCreditNote, again)).toMatchObject(
    refused(409, 'duplicate_number'),
  );
  await give(4);
  expect([await stock(), await owed()]).toEqual([0, 0]);
  await owner.call(api.cancelSupplierNote, { id: first.id, reason });
  expect([await stock(), await owed()]).toEqual([3, 101_00]);
});

test('payments and credit notes go to the bill named, else to the oldest, and the statement agrees', async () => {
  const { owner, supplierId, buy, pay, owed, dueOn } = await openBuying(server, {}, { openingDues: 100_00 });
  const [older, newer] = [await buy({}, { date: '2026-06-20' }), await buy()];
  const dues = async () => [await dueOn(older), await dueOn(newer), await owed()];
  const payment = await pay(800_00, { billIds: [newer.id] });
  expect(await dues()).toEqual([480_00, 0, 480_00]);
  const twice = { supplierId, amount: 590_00, method: 'cash', billIds: [newer.id] };
  expect(await owner.attempt(api.createSupplierPayment, twice)).toMatchObject(
    refused(409, 'bill_already_paid'),
  );

  const note = (number, gstRate) =>
    owner.call(api.createSupplierCreditNote, { supplierId, number, date: TODAY, amount: 100_50, gstRate });
  expect(await note('C1', 0)).toMatchObject({ total: 100_50, taxTotal: 0 });
  expect(await note('C2', 18)).toMatchObject({ total: 118_60, cgst: 9_05 });
  await owner.call(api.reverseSupplierPayment, { id: payment.id, reason });
  expect(await dues()).toEqual([470_90, 590_00, 1060_90]);
  expect((await owner.call(api.getSupplierDues, {})).ageing).toMatchObject({
    notDue: 590_00,
    upTo60: 470_90,
    undated: 0,
  });
  const statement = await owner.call(api.getSupplierStatement, { id: supplierId, from: '2026-08-01' });
  expect(statement).toMatchObject({ opening: 690_00, closing: 1060_90, lines: { length: 3 } });

  await pay(1100_00);
  const refund = { supplierId, method: 'cash', refund: true };
  expect(await owner.attempt(api.createSupplierPayment, { ...refund, amount: 39_11 })).toMatchObject(
    refused(409, 'more_than_advance'),
  );
  await pay(39_10, refund);
  expect(await dues()).toEqual([0, 0, 0]);
});

test("tomorrow's standing orders are suggested in cases, less what is on order, and crates are counted", async () => {
  const { owner, supplierId, productId, addCustomer, buy } = await openBuying(server);
  const { id: containerId } = await owner.call(api.createContainer, { name: 'Crate', deposit: 0 });
  await owner.call(api.updateProduct, { id: productId, containerId });
  await buy({ qty: 24 });
  const lines = [{ productId, qty: 50, weekdays: [0, 1, 2, 3, 4, 5, 6] }];
  await owner.call(api.createStandingOrder, { customerId: (await addCustomer()).id, lines, startsOn: TODAY });
  const suggested = async () =>
    (await owner.call(api.getWhatToOrder, { id: supplierId, days: 1 })).items[0].qty;
  expect(await suggested()).toBe(36);
  await owner.call(api.createPurchaseOrder, { supplierId, lines: [{ productId, qty: 36 }] });
  expect(await suggested()).toBe(0);
  await owner.call(api.createGoodsReceipt, { supplierId, lines: [{ productId, qty: 24 }] });
  expect(await suggested()).toBe(12);
  const empties = await owner.call(api.recordSupplierEmpties, {
    id: supplierId,
    containerId,
    kind: 'sent',
    count: 3,
  });
  expect(empties.items).toMatchObject([{ held: 1 }]);
});

test('a purchase order is on its way again once no standing receipt or bill has brought its goods', async () => {
  const { owner, supplierId, productId, buy } = await openBuying(server);
  const goods = { supplierId, lines: [{ productId, qty: 12 }] };
  const order = await owner.call(api.createPurchaseOrder, goods);
  const receive = () => owner.call(api.createGoodsReceipt, goods);
  async function arrivalAfter(endpoint, { id }) {
    await owner.call(endpoint, { id, reason: 'Entered by mistake' });
    return (await owner.call(api.getPurchaseOrder, order)).arrivedAt;
  }
  expect(await arrivalAfter(api.cancelGoodsReceipt, await receive())).toBeNull();
  const [mistaken, billed] = [await receive(), await buy({ qty: 12 }, { receiptIds: [] })];
  expect(await arrivalAfter(api.cancelGoodsReceipt, mistaken)).toEqual(expect.any(String));
  expect(await arrivalAfter(api.cancelPurchaseBill, billed)).toBeNull();
});

describe("a bill's spreadsheet", () => {
  const read = (owner, text) => owner.call(api.readPurchaseLines, { file: Buffer.from(text) });

  test('is read as suppliers write it', async () => {
    const { owner, product } = await openBuying(server);
    const { lines, errors } = await read(
      owner,
      `Tax invoice\n\nSl,Item Code,Description,Cases,Qty,Rate/Case,Disc %,GST%,Batch No,Exp,Amount
1,X9,sandal  soap,2,3+1,"1,200.00",2.5,18%,b1,02/28,2632.5
2,${product.sku},,1,12,600,,,B2,5-Mar-2027,600\n,,Total,,,,,,,,3232.5`,
    );
    expect(errors).toEqual([]);
    expect(lines).toMatchObject([
      {
        qty: 27,
        freeQty: 1,
        unitPrice: 1200_00,
        pricedPer: 12,
        discountPercent: 2.5,
        batch: { number: 'B1', expiresOn: '2028-02-29' },
      },
      { qty: 12, gstRate: 18, batch: { expiresOn: '2027-03-05' } },
    ]);
  });

  test.each([
    ['Product,Qty,Rate\nNeem Soap,1,5', /No product has/],
    ['Product,Cases,Rate\nSandal Soap,1,5', /Rate per case/],
    ['Product,Qty,Rate\nSandal Soap,1.5,5', /whole/],
    ['Product,Qty,Rate\nSandal Soap,1,', /Rate: This is required/],
    ['Product,Qty,Rate,Batch,Expiry\nSandal Soap,1,5,B,12/31/2027', /day first/],
    ['Product,Qty,MRP\nSandal Soap,1,5', /Rate/],
  ])('names the row and the cause in %j', async (text, cause) => {
    expect(await read((await openBuying(server)).owner, text)).toMatchObject({
      lines: [],
      errors: [{ row: 2, message: expect.stringMatching(cause) }],
    });
  });
});
