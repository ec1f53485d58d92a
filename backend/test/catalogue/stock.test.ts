import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { batchApi } from '@pedhi/core/api/catalogue/batches';
import { godownApi } from '@pedhi/core/api/catalogue/godowns';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { homeApi } from '@pedhi/core/api/office/home';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { businessApi } from '@pedhi/core/api/team/businesses';
import { startOfDay } from '@pedhi/core/rules/calendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EFFORT } from '../../../test/support/effort.ts';
import { brokenRules } from '../../../test/soak/rules.ts';
import { today } from '../../../test/support/deliveries.ts';
import { setAsideExpiredGoods } from '../../src/features/catalogue/stock/jobs.ts';
import { batch, inDays, openGodown } from '../support/godown.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();
const reason = 'Evening check';

test('goods are on hand until they leave, and each movement has its place, source and day', async () => {
  const {
    id: placeId,
    owner,
    productId,
    order,
    schedule,
    shelf,
    stock,
  } = await openGodown(server, { openingStock: 10 });
  const sale = await order(4);
  expect([await stock(), await shelf()]).toEqual([6, ['null saleable 10/4']]);
  const { id } = await schedule(sale);
  await owner.call(deliveryApi.startDelivery, { id });
  expect([await stock(), await shelf()]).toEqual([6, ['null saleable 6/0']]);
  expect((await owner.call(stockApi.listMovements, { id: productId })).items[0]).toMatchObject({
    ...{ kind: 'sent', qty: 0, stockAfter: 6, onHandChange: -4, reservedChange: -4 },
    ...{ placeId, sourceKind: 'order', sourceId: sale.id, sourceNumber: sale.number, day: today() },
  });
  await owner.call(deliveryApi.failDelivery, { id, reason: 'Shut' });
  expect([await stock(), await shelf()]).toEqual([6, ['null saleable 10/4']]);
  await owner.call(orderApi.cancelOrder, { id: sale.id });
  expect([await stock(), await shelf()]).toEqual([10, ['null saleable 10/0']]);
});

test('refused goods that a count finds on the shelf are not restocked again at approval', async () => {
  const { owner, order, schedule, count, stock } = await openGodown(server, { openingStock: 10 });
  const { id } = await schedule(await order(4));
  await owner.call(deliveryApi.deliver, { id, collected: 0, refused: [{ position: 0, qty: 3 }] });
  await count(9);
  expect(await stock()).toBe(6);
  await owner.call(deliveryApi.approveDelivery, { id });
  expect(await stock()).toBe(9);
});

test('a count gives orders other goods for those that are missing, and is refused if there are none or goods have moved', async () => {
  const { receive, order, count, levels, shelf } = await openGodown(server);
  await receive(5, batch('a', 60));
  await receive(3, batch('B', 90));
  await order(4);
  const [{ batchId }] = await levels();
  expect(await count(2, { batchId, expected: 9 })).toMatchObject(refused(409, 'moved_since_counted'));
  expect(await count(0, { batchId })).toMatchObject(refused(409, 'counted_below_held'));
  await count(2, { batchId, expected: 5 });
  expect(await shelf()).toEqual(['A saleable 2/2', 'B saleable 3/2']);
});

test("a van's goods are not for the godown's orders, and only an empty place closes", async () => {
  const { id: main, owner, productId, order, sell, stock } = await openGodown(server, { openingStock: 10 });
  const van = await owner.call(godownApi.createPlace, { name: 'Tempo', kind: 'van' });
  expect((await owner.call(businessApi.getBusiness, {})).tradeFeatures).toEqual(['godowns']);
  expect(await owner.attempt(godownApi.createPlace, { name: 'tempo', kind: 'van' })).toMatchObject(
    refused(409, 'place_name_taken'),
  );
  const load = (qty) =>
    owner.attempt(godownApi.transferStock, {
      fromPlaceId: main,
      toPlaceId: van.id,
      lines: [{ productId, qty }],
    });
  await order(2);
  expect(await load(9)).toMatchObject(refused(409, 'short_stock'));
  await load(5);
  expect([await stock(), (await order(4)).status]).toEqual([3, 'draft']);

  const close = () => owner.attempt(godownApi.updatePlace, { id: van.id, archived: true });
  expect(await close()).toMatchObject(refused(409, 'place_has_stock'));
  const { body: sold } = await sell(5, {}, { placeId: van.id });
  expect([await stock(), (await close()).status]).toEqual([3, 200]);
  expect(await load(1)).toMatchObject(refused(409, 'place_closed'));
  await owner.call(invoiceApi.cancelInvoice, { id: sold.id, reason });
  expect(await stock()).toBe(8);
});

test('the earliest expiry goes first unless a manager chooses, and the invoice keeps the batches that it billed', async () => {
  const { owner, receive, order, schedule, levels, shelf } = await openGodown(server);
  await receive(5, batch('LATE', 90, { mrp: 130_00 }));
  await receive(3, batch('SOON', 20, { mrp: 120_00 }));
  expect((await owner.call(homeApi.getHome, {})).figures.expiringBatches.count).toBe(1);
  expect((await owner.call(batchApi.listBatches, { expiring: true })).items).toMatchObject([
    { number: 'SOON', onHand: 3 },
  ]);
  const [soon, late] = await levels();
  const chosen = await order(1, { batchId: late.batchId });
  await schedule(chosen);
  const toPull = [{ placeName: 'Main godown', batchNumber: 'LATE', qty: 1 }];
  expect((await owner.call(godownApi.listGoodsToPick, { id: chosen.id })).items).toMatchObject(toPull);
  expect((await owner.call(deliveryApi.getLoadSheet, { date: today() })).lots).toMatchObject(toPull);
  const invoice = await owner.call(invoiceApi.createInvoice, { orderId: (await order(4)).id });
  expect(await shelf()).toEqual(['SOON saleable 3/3', 'LATE saleable 5/2']);
  await owner.call(batchApi.updateBatch, { id: soon.batchId, number: 'S-1', mrp: 125_00 });
  expect((await owner.call(invoiceApi.getInvoice, invoice)).lines[0].batches).toMatchObject([
    { number: 'SOON', mrp: 120_00, expiresOn: inDays(20), qty: 3 },
    { number: 'LATE', mrp: 130_00, qty: 1 },
  ]);
  await expect(receive(1, batch('late', 91))).rejects.toThrow(/another MRP or expiry/);
});

test('goods leave stock the night that they expire, and an order that held them waits for fresh ones', async () => {
  const { owner, receive, order, schedule, sell, levels, shelf, stock } = await openGodown(server);
  await receive(5, batch('A', 0));
  await receive(2, batch('GONE', -1));
  const sale = await order(2);
  const { id } = await schedule(sale);
  expect(await stock()).toBe(3);
  server.clock.set(startOfDay(inDays(1)));
  expect(await sell(1)).toMatchObject(refused(409, 'short_stock'));
  await setAsideExpiredGoods.run(server.services, {});
  expect([await stock(), await shelf()]).toEqual([
    0,
    ['GONE expired 2/0', 'A saleable 2/2', 'A expired 3/0'],
  ]);
  expect(await owner.attempt(deliveryApi.startDelivery, { id })).toMatchObject(
    refused(409, 'held_goods_expired'),
  );
  expect(await owner.attempt(invoiceApi.createInvoice, { orderId: sale.id })).toMatchObject(
    refused(409, 'held_goods_expired'),
  );

  await owner.call(batchApi.updateBatch, { id: (await levels())[0].batchId, expiresOn: inDays(300) });
  expect(await shelf()).toEqual(['A expired 5/0', 'GONE saleable 2/2']);
  await owner.call(deliveryApi.startDelivery, { id });
});

test('a typed invoice takes stock only when asked, and cancelling or crediting it puts that back once', async () => {
  const { owner, sell, shelf, stock } = await openGodown(server, { openingStock: 10 });
  const credit = ({ id, lines }, qty, restock) =>
    owner.call(creditNoteApi.createCreditNote, {
      invoiceId: id,
      reason,
      restock,
      lines: [{ invoiceLineId: lines[0].id, qty }],
    });
  await credit((await sell(3, {}, { fromStock: undefined })).body, 3);
  expect(await sell(1, { unit: 'kg' })).toMatchObject(refused(400, 'not_its_unit'));
  expect(await stock()).toBe(10);

  const sales = await times(3, () => sell(4));
  expect(sales.map(({ status }) => status).sort()).toEqual([201, 201, 409]);
  const [first, second] = sales.filter(({ status }) => status === 201).map(({ body }) => body);
  await times(2, () => owner.attempt(invoiceApi.cancelInvoice, { id: first.id, reason }));
  expect(await stock()).toBe(6);
  for (const restock of [undefined, 'damaged', 'none']) await credit(second, 1, restock);
  expect(await shelf()).toEqual(['null saleable 7/0', 'null damaged 1/0']);
});

test('whatever is done, levels equal their movements and orders hold what they should', async () => {
  const step = fc.tuple(fc.nat(14), fc.integer({ min: 1, max: 6 }), fc.nat(50));
  const done = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 70, maxLength: 70 }), async (steps) => {
      server.clock.set(null);
      const godown = await openGodown(server, { openingStock: 40 });
      const { owner, productId, levels, sell } = godown;
      const places = [godown.id];
      for (const kind of ['godown', 'van'])
        places.push((await owner.call(godownApi.createPlace, { name: kind, kind })).id);
      const [orders, stops, invoices] = [[], [], []];
      let days = 0;
      for (const [which, qty, choice] of steps) {
        const any = (list) => list[choice % list.length] ?? { id: productId, lines: [{ id: productId }] };
        const { placeId, batchId, condition } = any(await levels());
        const lot = { id: productId, productId, qty, placeId, batchId, condition, reason };
        const actions = [
          () =>
            owner.attempt(stockApi.receiveGoods, {
              placeId: any(places),
              lines: [{ productId, qty: qty * 2, batch: batch(`B${qty}`, qty - 2) }],
            }),
          () => godown.order(qty).then((order) => orders.push(order)),
          async () => {
            const order = await godown.order(qty + 1);
            if (order.status === 'confirmed') stops.push(await godown.schedule(order));
          },
          () => owner.attempt(orderApi.cancelOrder, { id: any(orders).id }),
          () => owner.attempt(deliveryApi.startDelivery, { id: any(stops).id }),
          () => owner.attempt(deliveryApi.failDelivery, { id: any(stops).id, reason }),
          () =>
            owner.attempt(deliveryApi.deliver, {
              id: any(stops).id,
              collected: 0,
              refused: [{ position: 0, qty: 1 }],
            }),
          () => owner.attempt(deliveryApi.approveDelivery, { id: any(stops).id }),
          () =>
            owner.attempt(godownApi.saveCount, { placeId, reason, lines: [{ ...lot, counted: qty * 2 }] }),
          () => owner.attempt(stockApi.countStock, { id: productId, stock: choice, reason }),
          () =>
            owner.attempt(godownApi.transferStock, {
              fromPlaceId: placeId,
              toPlaceId: places[qty % 3],
              lines: [lot],
            }),
          () =>
            owner.attempt(qty % 2 ? stockApi.writeOffStock : godownApi.setAsideStock, {
              ...lot,
              to: 'damaged',
            }),
          () => sell(qty).then(({ status, body }) => (status === 201 ? invoices.push(body) : { status })),
          () => owner.attempt(invoiceApi.cancelInvoice, { id: any(invoices).id, reason }),
          () => {
            server.clock.set(startOfDay(inDays(++days)));
            return setAsideExpiredGoods.run(server.services, {});
          },
        ];
        const { status = 200 } = (await actions[which]()) ?? {};
        expect(status).toBeLessThan(500);
        if (status < 300) done.add(which);
      }
      expect(await brokenRules(server.databaseUrl)).toEqual({});
    }),
    { numRuns: 2 * EFFORT, endOnFailure: true },
  );
  expect(done.size).toBeGreaterThan(11);
});

test("write-offs are found by their product's name or SKU, or by their reason", async () => {
  const { owner, addProduct } = await server.openBusiness();
  for (const [name, sku, reason] of [
    ['Neem Soap', 'N-1', 'Rats'],
    ['Green Tea', 'T-1', 'Damp'],
  ])
    await owner.call(stockApi.writeOffStock, { id: (await addProduct({ name, sku })).id, qty: 1, reason });
  const found = async (q) =>
    (await owner.call(stockApi.listStockEntries, { kind: 'write_off', q })).items.map(
      (item) => item.productName,
    );
  expect(await Promise.all(['neem', 't-1', 'RATS', 'rice'].map(found))).toEqual([
    ['Neem Soap'],
    ['Green Tea'],
    ['Neem Soap'],
    [],
  ]);
});

test("batches are found by their product's name or their own number", async () => {
  const { owner, addProduct } = await server.openBusiness();
  for (const [name, number] of [
    ['Neem Soap', 'K7'],
    ['Green Tea', 'M9'],
  ])
    await owner.call(stockApi.receiveGoods, {
      lines: [{ productId: (await addProduct({ name })).id, qty: 3, batch: { number } }],
    });
  const found = async (q) => (await owner.call(batchApi.listBatches, { q })).items;
  expect(await Promise.all(['neem', 'm9', 'rice'].map(found))).toMatchObject([
    [{ name: 'Neem Soap', unit: 'pcs', number: 'K7', onHand: 3 }],
    [{ name: 'Green Tea', number: 'M9' }],
    [],
  ]);
});
