import { chequeApi } from '@pedhi/core/api/billing/cheques';
import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { expenseApi } from '@pedhi/core/api/buying/expenses';
import { goodsReceiptApi } from '@pedhi/core/api/buying/goods-receipts';
import { purchaseBillApi } from '@pedhi/core/api/buying/purchase-bills';
import { supplierNoteApi } from '@pedhi/core/api/buying/supplier-notes';
import { supplierApi } from '@pedhi/core/api/buying/suppliers';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { profitApi } from '@pedhi/core/api/office/profit';
import { salesSummaryApi } from '@pedhi/core/api/office/sales-summaries';
import { reportApi } from '@pedhi/core/api/office/reports';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { schemeApi } from '@pedhi/core/api/selling/schemes';
import { returnApi } from '@pedhi/core/api/store/returns';
import { describe, expect, test } from 'vitest';
import { today } from '../../../test/support/deliveries.ts';
import { openSeller } from '../../../test/support/selling.ts';
import { openStore } from '../../../test/support/store.ts';
import { keepCostsFresh } from '../../src/features/office/profit/jobs.ts';
import { cellsOf } from '../support/reports.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();

const june = (day) => `2026-06-${String(day).padStart(2, '0')}`;
const goTo = (day) => server.clock.set(`${june(day)}T06:00:00Z`);

function reportsOf({ owner }) {
  return {
    profit: (from = 1, to = 30) => owner.call(profitApi.getProfit, { from: june(from), to: june(to) }),
    worth: (day) => owner.call(profitApi.getStockValue, { on: day && june(day) }),
    lacking: async (query) => (await owner.call(profitApi.listCosts, { ...query })).items,
    give: ({ id }, cost, through) =>
      owner.call(profitApi.giveCosts, { lines: [{ productId: id, cost, through }] }),
  };
}

/** Soap sells at ₹100. */
async function openTrade({ inJune = true, ...product } = {}) {
  if (inJune) goTo(1);
  const seller = await openSeller(server, product);
  const { owner, orderOf } = seller;
  const order = (qty, line) => owner.call(orderApi.createOrder, { ...orderOf(qty, line), confirm: true });
  const invoice = ({ id }) => owner.call(invoiceApi.createInvoice, { orderId: id });
  const credit = ({ id, lines }, qty) =>
    owner.call(creditNoteApi.createCreditNote, {
      invoiceId: id,
      reason: 'Agreed',
      restock: 'none',
      lines: [{ invoiceLineId: lines[0].id, qty }],
    });
  const sell = async (qty, line) => invoice(await order(qty, line));
  return { ...seller, ...reportsOf(seller), order, invoice, sell, credit };
}

test('stock with no cost is named until it is given one, which reaches only the goods that had come', async () => {
  const { owner, soap, sell, profit, worth, lacking, give } = await openTrade();
  goTo(2);
  await sell(10);
  expect(await profit()).toMatchObject({ sales: 1000_00, costOfGoods: 0, uncostedProducts: 1 });
  expect(await worth()).toMatchObject({
    uncostedProducts: 1,
    rows: [{ qty: 90, value: null, uncostedQty: 90 }],
  });

  const [listed] = await lacking();
  expect(listed).toMatchObject({ productId: soap.id, qty: 100, cost: null });
  goTo(3);
  await owner.call(stockApi.receiveGoods, { lines: [{ productId: soap.id, qty: 10 }] });
  await times(2, () => give(soap, 60_00, listed.through));
  expect(await profit()).toMatchObject({ costOfGoods: 600_00, profit: 400_00, uncostedProducts: 0 });
  expect(await worth()).toMatchObject({ total: 5400_00, rows: [{ qty: 100, uncostedQty: 10 }] });
  expect(await worth(1)).toMatchObject({ total: 6000_00, uncostedProducts: 0 });
  expect(await lacking()).toMatchObject([{ qty: 10 }]);

  await give(soap, 80_00);
  await give(soap, 50_00, listed.through);
  expect(await lacking()).toEqual([]);
  expect(await lacking({ given: true })).toMatchObject([{ cost: 50_00 }, { cost: 80_00 }]);
  expect((await worth()).total).toBe(90 * 50_00 + 10 * 80_00);
});

test('a bounce charge adds to the profit of its day, and waiving it lowers the profit of that day', async () => {
  const { owner, customer, profit } = await openTrade();
  const { id } = await owner.call(paymentApi.createPayment, {
    customerId: customer.id,
    amount: 500_00,
    method: 'bank',
    cheque: true,
  });
  goTo(2);
  await owner.call(chequeApi.bounceCheque, { id, reason: 'No funds', charge: 30_00 });
  goTo(4);
  await owner.call(chequeApi.waiveBounceCharge, { id });
  expect([await profit(1, 3), await profit(4, 4), await profit()]).toMatchObject([
    { sales: 0, profit: 30_00, parts: { bounceCharges: 30_00 } },
    { profit: -30_00 },
    { profit: 0 },
  ]);
});

test("a scheme's free goods cost once, and add quantity but no value to GSTR-1", async () => {
  const { owner, soap, sell, give, profit, worth } = await openTrade();
  await give(soap, 60_00);
  await owner.call(schemeApi.createScheme, {
    name: 'Offer',
    from: june(1),
    to: june(30),
    productId: soap.id,
    buy: 10,
    free: 1,
  });
  await sell(20);
  expect(await profit()).toMatchObject({
    sales: 2000_00,
    costOfGoods: 22 * 60_00,
    expenses: 0,
    profit: 680_00,
  });
  expect((await worth()).total).toBe(78 * 60_00);
  const gstr1 = await owner.call(reportApi.getGstr1, { month: '2026-06' });
  expect(gstr1.b2cs).toMatchObject([{ rt: 18, txval: 2000, camt: 180, samt: 180 }]);
  expect(gstr1.hsn.hsn_b2c).toMatchObject([{ qty: 22, txval: 2000, camt: 180, samt: 180 }]);
});

test("a sale's cost falls on its invoice's day, and goes with a cancelled invoice", async () => {
  const { owner, soap, order, invoice, sell, profit, worth, give } = await openTrade();
  await give(soap, 60_00);
  const waiting = await order(10);
  await sell(1, { unitPrice: 0 });
  goTo(3);
  const billed = await invoice(waiting);
  expect(await profit(1, 2)).toMatchObject({ sales: 0, costOfGoods: 60_00 });
  expect(await profit(3, 3)).toMatchObject({ sales: 1000_00, costOfGoods: 600_00 });
  expect(await owner.call(profitApi.getProfitSoFar, {})).toMatchObject({
    today: { profit: 400_00 },
    month: { profit: 340_00 },
  });
  goTo(4);
  await owner.call(invoiceApi.cancelInvoice, { id: billed.id, reason: 'Wrong party' });
  expect(await profit(3, 30)).toMatchObject({ sales: 0, costOfGoods: 0 });
  expect((await worth()).total).toBe(99 * 60_00);
});

test('a credit note gives cost back only once its goods are back', async () => {
  const { owner, soap, sell, credit, profit, give } = await openTrade();
  await give(soap, 60_00);
  const billed = await sell(10);
  goTo(2);
  await credit(billed, 10);
  expect(await profit(2, 2)).toMatchObject({ sales: -1000_00, costOfGoods: 0, parts: { credited: 1000_00 } });
  goTo(3);
  await owner.call(orderApi.cancelOrder, { id: billed.orderId, reason: 'Not wanted' });
  expect(await profit(3, 3)).toMatchObject({ sales: 0, costOfGoods: -600_00 });
  expect(await profit()).toMatchObject({ sales: 0, profit: 0 });
});

test('an exchange costs nothing until the damaged piece is written off, and unbilled goods stay in the value', async () => {
  goTo(1);
  const store = await openStore(server);
  const { owner } = store;
  const { profit, worth, give } = reportsOf(store);
  const soap = await store.list();
  await give(soap, 60_00);
  const order = await store.sell([[soap, 3]]);
  const pages = [await order.page(), (await order.shopper.open(store.url)).html];
  for (const page of pages) expect(page).not.toMatch(/₹60\b|\b6000\b/);
  await store.deliver(order);
  expect(await worth()).toMatchObject({ total: 6000_00, unbilled: 180_00 });
  await store.invoice(order);

  const sendBack = async (type) => {
    const wanted = { orderId: order.id, type, reason: 'Cracked', lines: [{ position: 0, qty: 1 }] };
    const { id } = await owner.call(returnApi.requestReturn, wanted);
    await owner.call(returnApi.approveReturn, { id });
  };
  goTo(2);
  await sendBack('exchange');
  expect(await profit(2, 2)).toMatchObject({ sales: 0, costOfGoods: 0 });
  await sendBack('return');
  await owner.call(stockApi.writeOffStock, { id: soap.id, qty: 1, reason: 'Cracked' });
  expect(await profit(2, 2)).toMatchObject({ sales: -100_00, costOfGoods: -60_00, expenses: 60_00 });
  expect(await worth()).toMatchObject({ total: 97 * 60_00, unbilled: 0 });
});

test('margins add up to the sales, and say where a cost is lacking', async () => {
  const { owner, soap, customer, sell, invoice, orderOf, give, salesperson } = await openTrade({
    inJune: false,
  });
  const days = { from: today(), to: today() };
  await owner.call(productApi.updateProduct, { id: soap.id, company: 'Mysore' });
  await give(soap, 60_00);
  await sell(1);
  await invoice(await (await salesperson()).call(orderApi.createOrder, orderOf(5)));
  await owner.call(invoiceApi.createInvoice, {
    customerId: customer.id,
    lines: [{ description: 'Cartage', hsn: '9965', unit: 'pcs', qty: 1, unitPrice: 50_00, gstRate: 18 }],
  });
  const by = async (group) =>
    (await cellsOf(owner, { name: 'sales', ...days, by: group })).map(
      ({ name, sales, margin, marginPercent }) => [name, sales, margin, marginPercent === null],
    );
  await owner.call(supplierApi.createSupplier, { name: 'Mills', stateCode: '29' });
  expect(await by('company')).toEqual([
    ['Mysore', 600_00, 240_00, false],
    ['No company', 50_00, 50_00, true],
  ]);
  expect((await by('product'))[0]).toEqual(['Sandal Soap', 600_00, 240_00, false]);
  expect(await by('outlet')).toEqual([['Lakshmi Stores', 650_00, 290_00, true]]);
  expect(await by('salesperson')).toEqual([
    ['Suresh Patil', 500_00, 200_00, false],
    ['Office', 150_00, 90_00, true],
  ]);
  const margins = async (group) =>
    (await owner.call(salesSummaryApi.getMargins, { ...days, by: group })).rows;
  for (const [group, name] of Object.entries({ company: 'Mysore', product: 'Sandal Soap' }))
    expect(await margins(group)).toMatchObject([
      { name, sales: 600_00, cost: 360_00, margin: 240_00, lacksCost: false },
      { name: null, sales: 50_00, margin: 50_00, lacksCost: true },
    ]);
  expect(await margins('salesperson')).toMatchObject([
    { name: 'Suresh Patil', channel: 'field', margin: 200_00 },
    { name: null, channel: 'office', margin: 90_00 },
  ]);
  const file = await owner.call(salesSummaryApi.getMarginsFile, { ...days, by: 'product' });
  expect(file.content).toContain('Sandal Soap,600,360,240,\r\nTyped lines,50,0,50,Some sales have no cost');
  expect((await owner.call(profitApi.getStockValueFile, {})).content).toMatch(
    /^.Product,SKU,.*\r\nSandal Soap,/,
  );
  expect(await owner.call(profitApi.getProfit, days)).toMatchObject({ sales: 650_00, unstockedSales: 50_00 });
  expect(await owner.attempt(profitApi.getProfit, { from: june(2), to: june(1) })).toMatchObject({
    status: 400,
  });
});

test('sales and reports at once, and the job, all come to the same figures', async () => {
  const { id, soap, sell, profit, give, join } = await openTrade();
  await give(soap, 33_33);
  await times(8, (n) => (n % 2 ? sell(3) : profit()));
  await keepCostsFresh.run(server.services);
  expect(await server.sql('select from stale_costs where business_id = $1', [id])).toEqual([]);
  expect(await profit()).toMatchObject({ sales: 1200_00, costOfGoods: 12 * 33_33 });
  expect(await (await join('store_manager')).attempt(profitApi.getStockValue, {})).toMatchObject(
    refused(403, 'role_forbids'),
  );
});

test('Home does not wait for the costs of many products to be worked out afresh', async () => {
  const { id, owner, soap, sell, give } = await openTrade();
  await give(soap, 60_00);
  await sell(10);
  await server.sql(
    `insert into stale_costs (business_id, product_id, since)
    select $1, gen_random_uuid(), '2000-01-01' from generate_series(1, 150)`,
    [id],
  );
  expect(await owner.call(profitApi.getProfitSoFar, {})).toEqual({ today: null, month: null });
  await keepCostsFresh.run(server.services);
  expect(await owner.call(profitApi.getProfitSoFar, {})).toMatchObject({ today: { profit: 400_00 } });
});

describe('with purchase bills', () => {
  async function openBuying() {
    const trade = await openTrade({ openingStock: 0 });
    const { owner, soap } = trade;
    const mill = { name: 'Mysore Mills', gstin: '29AABCR1718E1ZL', stateCode: '29' };
    const { id: supplierId } = await owner.call(supplierApi.createSupplier, mill);
    const billOf = (day, qty, unitPrice, line) => ({
      supplierId,
      number: `M-${day}-${unitPrice}`,
      date: june(day),
      lines: [{ productId: soap.id, qty, unitPrice, gstRate: 18, ...line }],
    });
    const buy = (...terms) => owner.call(purchaseBillApi.createPurchaseBill, billOf(...terms));
    return { ...trade, supplierId, billOf, buy };
  }

  test('a late, corrected or cancelled bill recosts what was already sold', async () => {
    const { owner, buy, billOf, sell, profit, worth } = await openBuying();
    await buy(1, 8, 50_00, { freeQty: 2 });
    goTo(3);
    await sell(5);
    const figures = async () => [(await profit(3, 3)).costOfGoods, (await worth()).total];
    expect(await figures()).toEqual([200_00, 200_00]);

    goTo(9);
    const { id } = await buy(2, 10, 80_00);
    expect(await figures()).toEqual([300_00, 900_00]);
    await owner.call(purchaseBillApi.correctPurchaseBill, { ...billOf(2, 10, 60_00), id });
    expect(await figures()).toEqual([250_00, 750_00]);
    await owner.call(purchaseBillApi.correctPurchaseBill, {
      ...billOf(5, 10, 60_00),
      receivedOn: june(5),
      id,
    });
    expect(await figures()).toEqual([200_00, 800_00]);
    await owner.call(purchaseBillApi.cancelPurchaseBill, { id, reason: 'Not ours' });
    expect(await figures()).toEqual([200_00, 200_00]);
  });

  test('goods that came before their bill lack a cost, or have the one given, until the bill comes', async () => {
    const { owner, soap, supplierId, billOf, sell, profit, lacking, give } = await openBuying();
    const lines = [{ productId: soap.id, qty: 10 }];
    const receipt = await owner.call(goodsReceiptApi.createGoodsReceipt, { supplierId, lines });
    goTo(2);
    await sell(4);
    expect(await profit()).toMatchObject({ costOfGoods: 0, uncostedProducts: 1 });
    await give(soap, 70_00);
    expect(await profit()).toMatchObject({ costOfGoods: 280_00, uncostedProducts: 0 });

    goTo(6);
    await owner.call(purchaseBillApi.createPurchaseBill, {
      ...billOf(5, 10, 65_00),
      receiptIds: [receipt.id],
    });
    expect(await profit(1, 2)).toMatchObject({ costOfGoods: 260_00, parts: { purchases: 650_00 } });
    const mistaken = await owner.call(goodsReceiptApi.createGoodsReceipt, { supplierId, lines });
    expect(await lacking()).toMatchObject([{ qty: 10, lastBought: 65_00 }]);
    goTo(7);
    await owner.call(goodsReceiptApi.cancelGoodsReceipt, { id: mistaken.id, reason: 'Entered twice' });
    expect(await lacking()).toEqual([]);
  });

  test("sending back the last goods leaves no value, and a supplier's credit note adds to the profit", async () => {
    const { owner, soap, supplierId, buy, sell, profit, worth } = await openBuying();
    await buy(1, 10, 40_00);
    const dear = await buy(1, 10, 80_00);
    goTo(2);
    await sell(15);
    goTo(3);
    const sent = await owner.call(supplierNoteApi.createPurchaseReturn, {
      purchaseBillId: dear.id,
      lines: [{ productId: soap.id, qty: 5 }],
    });
    const rebate = { supplierId, number: 'CN-1', date: june(3), amount: 30_00, gstRate: 0 };
    await owner.call(supplierNoteApi.createSupplierCreditNote, rebate);
    const fuel = { date: june(3), category: 'fuel', amount: 100_00, method: 'cash' };
    await owner.call(expenseApi.createExpense, fuel);
    expect(await worth()).toMatchObject({ total: 0, rows: [] });
    expect(await profit()).toMatchObject({
      costOfGoods: 770_00,
      expenses: 100_00,
      profit: 630_00,
      parts: { purchases: 1200_00, returns: 400_00, costOfSales: 900_00, lossOnReturns: -100_00 },
    });
    await owner.call(supplierNoteApi.cancelSupplierNote, { id: sent.id, reason: 'Kept after all' });
    expect((await worth()).total).toBe(300_00);
  });
});
