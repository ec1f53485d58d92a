// Small months whose figures were worked out by hand.
import { expect, test } from 'vitest';
import { gstinOf } from '../../../dev/demo/stage.ts';
import { openStore } from '../../../test/support/store.ts';
import { line, openBilling } from '../support/billing.ts';
import { cellsOf, readReport } from '../support/reports.ts';
import { api, NOW, TODAY } from '../support/sample-business.ts';
import { testServer } from '../support/server.ts';

const server = testServer();

async function importBills(owner, party, rows) {
  const file = ['Party,Bill No,Date,Amount', ...rows].join('\n');
  const response = await fetch(`${server.url}/api/v1/imports/${party}-bills`, {
    method: 'POST',
    headers: { ...owner.headers, 'Content-Type': 'text/csv' },
    body: file,
  });
  expect(await response.json()).toMatchObject({ errors: [] });
}

test('bills from before Pedhi are owed from their own dates, and are no sales or purchases', async () => {
  server.clock.set(NOW);
  const { owner, customer, bill, pay } = await openBilling(server, {}, { openingDues: 1000_00 });
  const supplier = await owner.call(api.createSupplier, {
    name: 'Mills',
    stateCode: '29',
    openingDues: 900_00,
  });
  await owner.call(api.setOpeningBills, {
    id: customer.id,
    bills: [
      { number: 'A-1', date: '2026-04-20', dueOn: '2026-04-30', amount: 300_00 },
      { number: 'A-2', date: '2026-07-10', dueOn: '2026-07-20', amount: 600_00 },
    ],
    undated: 100_00,
  });
  await importBills(owner, 'supplier', ['Mills,M-1,15-06-2026,200', 'Mills,M-2,20-07-2026,650']);
  await bill([line()], { issuedOn: '2026-08-03', dueOn: '2026-08-31' });
  await pay(150_00);

  for (const [to, debt, credit] of [
    ['2026-04-19', 0, 50_00],
    ['2026-04-20', 300_00, 50_00],
    ['2026-07-10', 900_00, 250_00],
    ['2026-08-03', 1018_00, 900_00],
    [TODAY, 968_00, 900_00],
  ]) {
    const owed = async (name) => (await readReport(owner, { name, to })).totals.owed;
    expect([await owed('debtors'), await owed('creditors')], to).toEqual([debt, credit]);
    expect((await owner.call(api.getStatement, { id: customer.id, to })).closing).toBe(debt);
    expect((await owner.call(api.getSupplierStatement, { id: supplier.id, to })).closing).toBe(credit);
  }
  expect(await owner.call(api.getStatement, { id: customer.id, from: '2026-07-01' })).toMatchObject({
    opening: 300_00,
    lines: [
      { kind: 'opening', reference: 'A-2', amount: 600_00, at: '2026-07-09T18:30:00.000Z' },
      { kind: 'invoice', amount: 118_00 },
      { kind: 'opening', reference: null, amount: 100_00, at: NOW },
      { kind: 'payment', balance: 968_00 },
    ],
  });

  // The ₹150 met the undated ₹100, and then the oldest bill.
  const ages = { notDue: 118_00, upTo30: 600_00, over90: 250_00 };
  expect(await cellsOf(owner, { name: 'debtors' })).toMatchObject([{ owed: 968_00, ...ages }]);
  expect((await owner.call(api.getLedgerSummary, {})).ageing).toMatchObject(ages);
  expect(await cellsOf(owner, { name: 'creditors' })).toMatchObject([
    { owed: 900_00, upTo30: 650_00, upTo60: 200_00, undated: 50_00 },
  ]);

  const year = { from: '2026-04-01', to: TODAY };
  expect(await cellsOf(owner, { name: 'purchase-register', ...year })).toEqual([]);
  expect(await cellsOf(owner, { name: 'purchase-register', ...year, claimed: true })).toEqual([]);
  expect(await cellsOf(owner, { name: 'day-book', ...year })).toMatchObject([
    { date: '2026-08-03', type: 'Sales', amount: 118_00 },
    { date: TODAY, type: 'Receipt', moneyIn: 150_00 },
  ]);
});

test('free goods and a back-dated bill count on its date, and an outlet that moves leaves its sales behind', async () => {
  server.clock.set('2026-08-01T05:30:00Z');
  const { owner, customer, addProduct, join } = await openBilling(server);
  const { id: productId } = await addProduct({ price: 100_00, openingStock: 0 });
  const { id: supplierId } = await owner.call(api.createSupplier, { name: 'Mills', stateCode: '29' });
  await owner.call(api.createPurchaseBill, {
    ...{ supplierId, number: 'M-1', date: '2026-08-01' },
    lines: [{ productId, qty: 50, unitPrice: 60_00, gstRate: 0 }],
  });
  await owner.call(api.createScheme, {
    name: '10 + 1',
    productId,
    buy: 10,
    free: 1,
    from: '2026-08-01',
    to: '2026-08-31',
  });
  const [ravi, suresh] = [await join('salesperson'), await join('salesperson')];
  const walk = (name, { user }, date) =>
    owner.call(api.createRoute, { name, assignedTo: user.id, customerIds: [customer.id], date });
  await walk('North', ravi, '2026-08-01');
  await walk('South', suresh, '2026-08-10');
  await walk('East', ravi, TODAY);
  await walk('South', suresh, '2026-08-17');

  server.clock.set(NOW);
  const sell = (qty, issuedOn) =>
    owner.call(api.createCounterSale, { customerId: customer.id, lines: [{ productId, qty }], issuedOn });
  await sell(10, '2026-08-05');
  await sell(2, '2026-08-11');
  const order = await suresh.call(api.createOrder, {
    customerId: customer.id,
    lines: [{ productId, qty: 3 }],
  });
  await owner.call(api.createInvoice, { orderId: order.id });
  await sell(1, TODAY);

  const routes = await readReport(owner, { name: 'sales', by: 'route' });
  expect(routes.rows.map(({ cells }) => cells)).toMatchObject([
    { name: 'North', sales: 1000_00, cost: 660_00 },
    { name: 'South', sales: 500_00, cost: 300_00 },
    { name: 'East', sales: 100_00, cost: 60_00 },
  ]);
  for (const { cells, opens } of routes.rows)
    expect((await readReport(owner, { name: opens.id, ...opens.query })).totals.taxable).toBe(cells.sales);
  expect(
    await cellsOf(owner, { name: 'sales', by: 'route', from: '2026-08-05', to: '2026-08-05' }),
  ).toMatchObject([{ name: 'North', sales: 1000_00 }]);
  expect(await cellsOf(owner, { name: 'sales', by: 'product' })).toMatchObject([
    { qty: 17, sales: 1600_00, margin: 580_00 },
  ]);
  expect(await cellsOf(owner, { name: 'stock', to: '2026-08-05' })).toMatchObject([
    { qty: 39, value: 2340_00 },
  ]);
});

test("a firm's store order with a coupon and a change of size leaves each size its own sales and stock", async () => {
  server.clock.set(NOW);
  const store = await openStore(server);
  const { owner } = store;
  const { id } = await store.list({ name: 'Kurta', sku: 'K', price: 1000_00, gstRate: 5, openingStock: 5 });
  const { choices } = await owner.call(api.setChoices, {
    ...{ id, name: 'Kurta' },
    choices: [
      { productId: id, size: 'S', sku: 'K', price: 1000_00 },
      { size: 'M', sku: 'K-M', price: 1000_00, openingStock: 5 },
    ],
  });
  const medium = choices[1].productId;
  await owner.call(api.giveCosts, {
    lines: [
      { productId: id, cost: 500_00 },
      { productId: medium, cost: 550_00 },
    ],
  });
  await owner.call(api.createSupplier, { name: 'Mills', stateCode: '29' });
  await owner.call(api.createCoupon, { code: 'SALE10', percent: 10, from: TODAY, to: TODAY });
  const firm = { gstin: gstinOf('29', 'AAACP1234K'), businessName: 'Mysore Looms' };
  const order = await store.sell([[{ id }, 3]], firm, 'SALE10');
  await store.deliver(order);
  await store.invoice(order);
  await owner.call(api.createPayment, { customerId: order.customerId, amount: 2835_00, method: 'bank' });
  const lines = [{ position: 0, qty: 1, forProductId: medium }];
  const asked = await owner.call(api.requestReturn, {
    orderId: order.id,
    type: 'exchange',
    reason: 'Tight',
    lines,
  });
  await owner.call(api.approveReturn, asked);

  expect(await cellsOf(owner, { name: 'sales', by: 'product' })).toMatchObject([
    { name: 'Kurta - S', qty: 2, sales: 1800_00, cost: 1000_00 },
    { name: 'Kurta - M', qty: 1, sales: 900_00, cost: 550_00 },
  ]);
  expect(await cellsOf(owner, { name: 'sales', by: 'salesperson' })).toMatchObject([
    { name: 'Online store', sales: 2700_00, margin: 1150_00 },
  ]);
  expect(await cellsOf(owner, { name: 'stock' })).toMatchObject([
    { name: 'Kurta - M', qty: 4, value: 2200_00 },
    { name: 'Kurta - S', qty: 3, value: 1500_00 },
  ]);
  expect(await cellsOf(owner, { name: 'gst-documents', part: 'b2b' })).toMatchObject([
    { name: 'Mysore Looms', taxable: 2700_00 },
    { name: 'Mysore Looms', taxable: 900_00 },
  ]);
  expect((await readReport(owner, { name: 'gst' })).totals).toMatchObject({ taxable: 2700_00, tax: 135_00 });
  expect(await cellsOf(owner, { name: 'debtors' })).toEqual([]);
});
