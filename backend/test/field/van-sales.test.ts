import { randomUUID } from 'node:crypto';
import { cashApi } from '@pedhi/core/api/billing/cash';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { containerApi } from '@pedhi/core/api/field/containers';
import { syncApi } from '@pedhi/core/api/field/sync';
import { vanApi, vanDocumentApi } from '@pedhi/core/api/field/van-sales';
import { profitApi } from '@pedhi/core/api/office/profit';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { addDays, startOfDay } from '@pedhi/core/rules/calendar';
import { afterEach, describe, expect, test } from 'vitest';
import { brokenRules } from '../../../test/soak/rules.ts';
import { today } from '../../../test/support/deliveries.ts';
import { testServer } from '../support/server.ts';
import { codeOf, openVan } from '../support/vans.ts';

const server = testServer();

afterEach(async () => {
  server.clock.set(null);
  expect(await brokenRules(server.databaseUrl)).toEqual({});
});

describe('van sales', () => {
  test('a day: two challans, sales with their invoices, a return, and a settlement that is short', async () => {
    const firm = await openVan(server);
    const { owner, seller, productId } = firm;
    const crate = await owner.call(containerApi.createContainer, { name: 'Crate', deposit: 0 });
    await owner.call(profitApi.giveCosts, { lines: [{ productId, cost: 60_00 }] });
    const [first, second] = [await firm.load(30), await firm.load(10, { vehicleNumber: 'ka02 ab 4471' })];
    expect([first.number.slice(-4), second.number.slice(-4), second.tripId]).toEqual([
      '0001',
      '0002',
      first.tripId,
    ]);
    const { content } = await seller.call(vanDocumentApi.printVanChallan, second);
    for (const text of [second.number, 'KA02 AB 4471', '1,000.00', 'TRIPLICATE'])
      expect(content.split('<body>')[1]).toContain(text);

    const swaps = [{ containerId: crate.id, fulls: 2, empties: 3 }];
    const sale = await firm.sell(10, { swaps });
    await firm.sell(5, { collected: 0 });
    expect(await owner.call(orderApi.getOrder, sale)).toMatchObject({
      status: 'delivered',
      invoiceStatus: 'paid',
    });
    expect(await firm.balance()).toBe(590_00);

    const goodsBack = await firm.takeBack([[2, 'damaged']]);
    expect(await codeOf(firm.settle())).toBe('van_returns_wait');
    await firm.approve(goodsBack);
    const settled = await firm.settle(24, {
      cash: { expected: 1180_00, counted: 1100_00 },
      empties: [{ containerId: crate.id, counted: 2 }],
    });
    expect(settled).toMatchObject({
      status: 'settled',
      soldFor: 1770_00,
      goods: [
        { condition: 'saleable', loaded: 40, sold: 15, other: 0, expected: 25, counted: 24 },
        { condition: 'damaged', returned: 2, other: 0, expected: 2, counted: 2 },
      ],
      cash: { expected: 1180_00, counted: 1100_00 },
      empties: [{ expected: 3, counted: 2 }],
    });
    expect(await firm.levels()).toEqual(['Main godown damaged 2', 'Main godown saleable 84']);
    expect((await owner.call(cashApi.getCashHolder, seller.user)).held).toBe(80_00);
    expect((await owner.call(profitApi.getStockValue, { on: today() })).total).toBe(86 * 60_00);
    expect(await codeOf(firm.settle())).toBe('van_settled');
  });

  test('a sale stands as it was made, though price, scheme, stock, product and outlet have all changed', async () => {
    const firm = await openVan(server);
    const { owner, productId, customerId } = firm;
    await firm.load(8);
    await owner.call(productApi.updateProduct, { id: productId, price: 200_00, archived: true });
    await owner.call(customerApi.updateCustomer, { id: customerId, archived: true });
    const schemes = [{ productId, discount: 100_00, free: { productId, qty: 1, forQty: 10 } }];
    const sale = await firm.sell(10, { schemes, collected: 1062_00 });
    expect(sale).toMatchObject({ total: 1062_00, usualTotal: 2596_00, invoiceNumber: expect.any(String) });
    expect(await firm.balance()).toBe(0);
    expect((await firm.trip()).goods).toMatchObject([{ loaded: 8, sold: 11, other: 3, expected: 0 }]);
    expect(await firm.levels()).toEqual(['Main godown saleable 92']);
  });

  test('a sale is paid in parts, of which a cheque waits and only the cash is settled', async () => {
    const firm = await openVan(server);
    await firm.load(8);
    const parts = [
      { amount: 36_00, method: 'cash' },
      { amount: 80_00, method: 'upi' },
      { amount: 120_00, method: 'bank', cheque: true },
    ];
    expect(await firm.sell(2, { parts })).toMatchObject({ parts });
    expect([await firm.balance(), (await firm.trip()).cash.expected]).toEqual([120_00, 36_00]);
  });

  test('a sale that cannot be invoiced keeps its goods and its money', async () => {
    const firm = await openVan(server);
    await firm.load(8);
    await firm.owner.call(productApi.updateProduct, { id: firm.productId, price: 50_00, mrp: 60_00 });
    expect(await firm.sell(2)).toMatchObject({ total: 236_00, invoiceNumber: null });
    expect(await firm.balance()).toBe(-236_00);
    expect(await firm.levels()).toContain('Tempo saleable 6');
  });

  test("a sale is not billed above the MRP of the van's batch, though its product's is higher", async () => {
    const firm = await openVan(server);
    const { id: productId } = await firm.addProduct({ openingStock: 0, mrp: 125_00 });
    const batch = { number: 'OLD', mrp: 110_00, price: 90_00, expiresOn: addDays(today(), 40) };
    await firm.owner.call(stockApi.receiveGoods, { lines: [{ productId, qty: 5, batch }] });
    await firm.load(0, { lines: [{ productId, qty: 5 }] });
    const sellAt = (unitPrice) => firm.sell(1, { collected: 0, lines: [{ productId, qty: 1, unitPrice }] });
    const above = await sellAt(100_00);
    expect(above.invoiceNumber).toBeNull();
    expect(await codeOf(firm.owner.call(invoiceApi.createInvoice, { orderId: above.id }))).toBe('above_mrp');
    expect((await sellAt(90_00)).invoiceNumber).toEqual(expect.any(String));

    const newer = { number: 'NEW', expiresOn: addDays(today(), 80) };
    await firm.owner.call(stockApi.receiveGoods, { lines: [{ productId, qty: 5, batch: newer }] });
    await firm.load(0, { lines: [{ productId, qty: 5 }] });
    expect((await sellAt(100_00)).invoiceNumber).toEqual(expect.any(String));
  });

  test("the phone is told the van's batches, and a line at a batch's price takes that batch", async () => {
    const firm = await openVan(server);
    const { id: productId } = await firm.addProduct({ openingStock: 0, mrp: 125_00 });
    const batches = [
      { number: 'NEW', expiresOn: addDays(today(), 80) },
      { number: 'OLD', mrp: 110_00, price: 90_00, expiresOn: addDays(today(), 40) },
    ];
    await firm.owner.call(stockApi.receiveGoods, {
      lines: batches.map((batch) => ({ productId, qty: 5, batch })),
    });
    await firm.load(0, { lines: [{ productId, qty: 10 }] });
    const onBoard = async () => (await firm.seller.call(syncApi.syncWork, {})).vans[0].record.goods;
    const [old, fresh] = await onBoard();
    expect([old, fresh]).toMatchObject([
      { qty: 5, price: 90_00, mrp: 110_00 },
      { qty: 5, price: null, mrp: 125_00 },
    ]);

    const lines = [
      { productId, batchId: old.batchId, qty: 5, unitPrice: 90_00 },
      { productId, qty: 2, unitPrice: 100_00 },
    ];
    expect(await firm.sell(0, { lines })).toMatchObject({
      total: 767_00,
      usualTotal: 767_00,
      invoiceNumber: expect.any(String),
    });
    expect(await onBoard()).toEqual([{ ...fresh, qty: 3 }]);
  });

  test('a sale that is sent again takes its goods and its money once', async () => {
    const firm = await openVan(server);
    const { seller, customerId, productId } = firm;
    const { tripId } = await firm.load(8);
    const lines = [{ productId, qty: 2, unitPrice: 100_00 }];
    const sale = { id: randomUUID(), tripId, customerId, noteNumber: 'N-1', collected: 100_00, lines };
    const send = (key) => seller.attempt(vanApi.sellFromVan, sale, { 'idempotency-key': key });
    const first = await send('sale');
    expect(first.body).toMatchObject({ id: sale.id, total: 236_00 });
    expect(await send('sale')).toEqual(first);
    expect((await send('another key')).status).toBe(409);
    expect([await firm.balance(), (await firm.trip()).cash.expected]).toEqual([136_00, 100_00]);
    expect(await firm.levels()).toContain('Tempo saleable 6');
  });

  test("a sale that arrives after settling explains the shortage, and leaves the next trip's goods alone", async () => {
    const firm = await openVan(server);
    const { tripId } = await firm.load(20);
    await firm.settle(16);
    await firm.load(10);
    await firm.sell(3, { tripId });
    expect(await firm.levels()).toEqual(['Main godown saleable 86', 'Tempo saleable 10']);
    expect(await firm.trip(tripId)).toMatchObject({ goods: [{ sold: 3, expected: 17, counted: 16 }] });
    expect(await firm.sell(3, { tripId })).toMatchObject({ late: true });
    expect(await firm.levels()).toEqual(['Main godown saleable 84', 'Tempo saleable 10']);
  });

  test('goods sold on their last day leave the van, though the sale arrives after they expired', async () => {
    const firm = await openVan(server);
    const { id: productId } = await firm.addProduct({ openingStock: 0 });
    const [day, at] = [today(), new Date().toISOString()];
    await firm.owner.call(stockApi.receiveGoods, {
      lines: [{ productId, qty: 5, batch: { number: 'B1', expiresOn: day } }],
    });
    await firm.load(0, { lines: [{ productId, qty: 5 }] });
    server.clock.set(startOfDay(addDays(day, 1)));
    const sale = await firm.sell(2, { at, lines: [{ productId, qty: 2, unitPrice: 100_00 }] });
    expect(sale.invoiceNumber).not.toBeNull();
    expect(await firm.levels(productId)).toEqual(['Tempo expired 3']);
  });

  test('a count made before a sale arrived is refused, and goods kept in the van go on its next challan', async () => {
    const firm = await openVan(server);
    await firm.load(20);
    const goods = (await firm.trip()).goods.map((row) => ({ ...row, counted: 18 }));
    await firm.sell(2);
    const stale = firm.owner.call(vanApi.settleVan, { id: firm.tripId, goods });
    expect(await codeOf(stale)).toBe('moved_since_counted');
    await firm.settle(18, { keepLoaded: true });
    await firm.load(0);
    expect((await firm.trip()).goods).toMatchObject([{ loaded: 18, sold: 0, other: 0, expected: 18 }]);
  });

  test('of two loads at once for different people, and of two settlements, one goes through', async () => {
    const firm = await openVan(server);
    const other = await firm.join('salesperson', 'Farid Khan');
    const loads = [firm.load(5), firm.load(5, { salespersonId: other.user.id })];
    expect((await Promise.all(loads.map(codeOf))).sort()).toEqual(['accepted', 'van_is_out']);
    const settlements = await Promise.all([firm.settle(4), firm.settle(4)].map(codeOf));
    expect(settlements.sort()).toEqual(['accepted', 'van_settled']);
    expect(await firm.levels()).toEqual(['Main godown saleable 99']);
    expect(await codeOf(firm.load(0))).toBe('nothing_to_load');
    expect(await codeOf(firm.load(100))).toBe('short_stock');
  });
});

test('a load of taxed goods above ₹50,000 with their tax needs an e-way bill', async () => {
  const firm = await openVan(server);
  const { owner } = firm;
  await owner.call(productApi.updateProduct, { id: firm.productId, price: 1000_00 });
  const [, large] = [await firm.load(42), await firm.load(43)];
  const { challans } = await owner.call(vanApi.getVanTrip, { id: firm.tripId });
  expect(challans.map(({ needsEWayBill }) => needsEWayBill)).toEqual([false, true]);
  expect((await owner.call(vanDocumentApi.printVanChallan, large)).content).toContain('E-way bill');
});
