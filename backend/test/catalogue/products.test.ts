import { businessApi } from '@pedhi/core/api/team/businesses';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { standingOrderApi } from '@pedhi/core/api/field/standing-orders';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { expect, test } from 'vitest';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();

const namesOf = async (person, query) =>
  (await person.call(productApi.listProducts, query)).items.map(({ name }) => name);
const auditOf = (id) =>
  server.sql('select action, before, after, reason from audit_entries where record_id = $1 order by seq', [
    id,
  ]);

test('a search matches its words in any order, as plain text', async () => {
  const { owner, addProduct } = await server.openBusiness();
  await addProduct({ name: 'Sandal Soap 100g', sku: 'SS_1' });
  await addProduct({ name: 'Neem Soap 75g', sku: 'NS-1' });
  await addProduct({ name: 'Juice 100% \\ Mango', sku: 'JM' });
  expect(await namesOf(owner, { q: '100G  soap' })).toEqual(['Sandal Soap 100g']);
  expect(await namesOf(owner, { q: 'ns-1 neem' })).toEqual(['Neem Soap 75g']);
  expect(await namesOf(owner, { q: '\\ %' })).toEqual(['Juice 100% \\ Mango']);
  expect(await namesOf(owner, { q: 's_1' })).toEqual(['Sandal Soap 100g']);
  expect(await namesOf(owner, { q: 'soap mango' })).toEqual([]);
});

test('a whole barcode finds its product, and a company narrows the list however it is spelt', async () => {
  const { owner, addProduct } = await server.openBusiness();
  await addProduct({ name: 'Glucose', company: 'Parle', mrp: 500_00, barcode: '8 901719 100017' });
  await addProduct({ name: 'Marie', company: ' Parle ' });
  await addProduct({ name: 'Toffee', company: 'PARLE', barcode: '919876543210' });
  await addProduct({ name: 'Soap 100g' });
  expect(await namesOf(owner, { q: '8901719100017' })).toEqual(['Glucose']);
  expect(await namesOf(owner, { q: '919876543210' })).toEqual(['Toffee']);
  expect(await namesOf(owner, { q: '100' })).toEqual(['Soap 100g']);
  expect(await namesOf(owner, { company: 'parle' })).toEqual(['Glucose', 'Marie', 'Toffee']);
  expect((await owner.call(productApi.listCompanies, {})).items).toEqual([{ name: 'Parle', products: 3 }]);
});

test('lists narrow to low, finished and archived products', async () => {
  const { owner, addProduct } = await server.openBusiness();
  await addProduct({ name: 'Plenty', openingStock: 11, lowStockAt: 10 });
  await addProduct({ name: 'Low', openingStock: 10, lowStockAt: 10 });
  await addProduct({ name: 'None', openingStock: 0 });
  const { id } = await addProduct({ name: 'Old', openingStock: 0 });
  await owner.call(productApi.updateProduct, { id, archived: true });
  expect(await namesOf(owner, {})).toEqual(['Low', 'None', 'Plenty']);
  expect(await namesOf(owner, { stock: 'low' })).toEqual(['Low', 'None']);
  expect(await namesOf(owner, { stock: 'out' })).toEqual(['None']);
  expect(await namesOf(owner, { archived: true })).toEqual(['Old']);
});

test('an edit changes only what it names, never stock, and a new price is audited', async () => {
  const { owner, addProduct } = await server.openBusiness();
  const product = await addProduct({ lowStockAt: 5, category: 'Bath' });
  const { id } = product;
  expect(await owner.call(productApi.updateProduct, { id })).toEqual(product);
  expect(
    await owner.call(productApi.updateProduct, { id, price: 110_00, stock: 1, openingStock: 1 }),
  ).toEqual({ ...product, price: 110_00, version: expect.any(Number) });
  expect(await auditOf(id)).toMatchObject([{ action: 'price_changed', before: '10000', after: '11000' }]);
});

test('a SKU is unique whatever its case', async () => {
  const { owner, addProduct } = await server.openBusiness();
  const first = await addProduct({ sku: 'SOAP' });
  const { id } = await addProduct();
  expect(await owner.attempt(productApi.createProduct, { ...first, sku: ' soap' })).toMatchObject(
    refused(409, 'sku_taken'),
  );
  expect(await owner.attempt(productApi.updateProduct, { id, sku: 'Soap' })).toMatchObject(
    refused(409, 'sku_taken'),
  );
});

test('a product keeps a rate that the business has dropped, and cannot be given one', async () => {
  const { owner, addProduct } = await server.openBusiness();
  const { id } = await addProduct({ gstRate: 12 });
  await owner.call(businessApi.updateBusiness, { gstRates: [5, 18] });
  await owner.call(productApi.updateProduct, { id, name: 'Renamed', gstRate: 12 });
  expect(await owner.attempt(productApi.updateProduct, { id, gstRate: 28 })).toMatchObject(
    refused(400, 'gst_rate_not_offered'),
  );
});

test('goods received, a count and a write-off are each a movement and an audit entry', async () => {
  const { join, addProduct } = await server.openBusiness();
  const manager = await join('store_manager');
  const { id } = await addProduct({ unit: 'kg', openingStock: 0.1 });
  await manager.call(stockApi.receiveGoods, {
    lines: [
      { productId: id, qty: 0.2 },
      { productId: id, qty: 10 },
    ],
    note: 'Bill 42',
  });
  await manager.call(stockApi.countStock, { id, stock: 9.75, reason: 'Routine count' });
  expect(await manager.call(stockApi.writeOffStock, { id, qty: 0.75, reason: 'Damp' })).toMatchObject({
    stock: 9,
  });

  const first = await manager.call(stockApi.listMovements, { id, limit: 3 });
  const rest = await manager.call(stockApi.listMovements, { id, cursor: first.nextCursor });
  expect([...first.items, ...rest.items]).toMatchObject([
    { kind: 'write_off', qty: -0.75, stockAfter: 9, reason: 'Damp', createdByName: 'Manoj Kumar' },
    { kind: 'count', qty: -0.55, stockAfter: 9.75 },
    { kind: 'received', qty: 10.2, stockAfter: 10.3 },
    { kind: 'opening', qty: 0.1, stockAfter: 0.1 },
  ]);
  expect((await manager.call(stockApi.listMovements, { id, q: 'bill' })).items).toHaveLength(1);
  expect(await auditOf(id)).toEqual([
    { action: 'stock_received', before: '0.1', after: '10.3', reason: 'Bill 42' },
    { action: 'stock_counted', before: '10.3', after: '9.75', reason: 'Routine count' },
    { action: 'stock_written_off', before: '9.75', after: '9', reason: 'Damp' },
  ]);
});

test('goods are received for every line or for none', async () => {
  const { owner, addProduct } = await server.openBusiness();
  const [soap, oil] = [await addProduct(), await addProduct()];
  const foreign = await (await server.openBusiness()).addProduct();
  const receiveWith = (line) =>
    owner.attempt(stockApi.receiveGoods, { lines: [{ productId: soap.id, qty: 5 }, line] });
  expect(await receiveWith({ productId: oil.id, qty: 1.5 })).toMatchObject(
    refused(400, 'whole_quantity_needed'),
  );
  expect(await receiveWith({ productId: foreign.id, qty: 1 })).toMatchObject(refused(404, 'not_found'));
  expect((await receiveWith({ productId: oil.id, qty: 1 })).body.products).toMatchObject([
    { stock: 105 },
    { stock: 101 },
  ]);
});

test('write-offs made at once never take stock below zero', async () => {
  const { owner, addProduct } = await server.openBusiness();
  const { id } = await addProduct({ openingStock: 3 });
  const replies = await times(8, () => owner.attempt(stockApi.writeOffStock, { id, qty: 1, reason: 'Lost' }));
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(3);
  expect(await owner.call(productApi.getProduct, { id })).toMatchObject({ stock: 0 });
});

test('a unit can change only while the product has no stock and is on no order', async () => {
  const { owner, addProduct, addCustomer } = await server.openBusiness();
  const { id } = await addProduct();
  const changeTo = (unit) => owner.attempt(productApi.updateProduct, { id, unit });
  expect(await changeTo('kg')).toMatchObject(refused(409, 'unit_fixed'));
  await owner.call(stockApi.countStock, { id, stock: 0, reason: 'Wrong unit' });
  expect((await changeTo('kg')).body.unit).toBe('kg');
  await owner.call(orderApi.createOrder, {
    customerId: (await addCustomer()).id,
    lines: [{ productId: id, qty: 1.5 }],
  });
  expect(await changeTo('pcs')).toMatchObject(refused(409, 'unit_fixed'));
});

test('a unit is fixed for as long as a standing order, or a change to one of its days, names the product', async () => {
  const { owner, addProduct, addCustomer } = await server.openBusiness();
  await owner.call(businessApi.updateBusiness, { tradeFeatures: ['standing_orders'] });
  const add = async (name) => (await addProduct({ name, openingStock: 0 })).id;
  const [milk, curd, ghee] = [await add('Milk'), await add('Curd'), await add('Ghee')];
  const isFixed = async (id) =>
    (await owner.attempt(productApi.updateProduct, { id, unit: 'kg' })).body.code === 'unit_fixed';
  const onDays = (productId, ...days) => days.map((day) => ({ productId, qty: day, weekdays: [day] }));

  const { id, startsOn } = await owner.call(standingOrderApi.createStandingOrder, {
    customerId: (await addCustomer()).id,
    lines: onDays(milk, 1, 2),
  });
  const { changes } = await owner.call(standingOrderApi.changeStandingDay, {
    id,
    day: startsOn,
    lines: [{ productId: curd, qty: 2 }],
  });
  expect([await isFixed(milk), await isFixed(curd)]).toEqual([true, true]);

  await owner.call(standingOrderApi.updateStandingOrder, { id, lines: onDays(ghee, 1) });
  await owner.call(standingOrderApi.removeStandingChange, { id, changeId: changes[0].id });
  expect([await isFixed(milk), await isFixed(curd), await isFixed(ghee)]).toEqual([false, false, true]);
});

test("a confirmed order shows as reserved and in the history, where a salesperson is not told of others' orders", async () => {
  const { owner, join, addProduct, addCustomer } = await server.openBusiness();
  const { id } = await addProduct();
  const order = await owner.call(orderApi.createOrder, {
    customerId: (await addCustomer()).id,
    lines: [{ productId: id, qty: 12 }],
  });
  expect(await owner.call(stockApi.getReservedStock, { id })).toEqual({ qty: 0 });
  await owner.call(orderApi.confirmOrder, { id: order.id });
  expect(await owner.call(stockApi.getReservedStock, { id })).toEqual({ qty: 12 });
  const newestFor = async (person) => (await person.call(stockApi.listMovements, { id })).items[0];
  expect(await newestFor(owner)).toMatchObject({ kind: 'reserved', qty: -12, orderNumber: order.number });
  expect(await newestFor(await join('salesperson'))).toMatchObject({
    qty: -12,
    orderId: null,
    orderNumber: null,
  });
});
