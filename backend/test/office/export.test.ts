import { businessApi } from '@pedhi/core/api/team/businesses';
import { importApi } from '@pedhi/core/api/office/imports';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { refused, testServer } from '../support/server.ts';

const server = testServer();

const IMPORTS = { products: importApi.importProducts, customers: importApi.importCustomers };
const filesIn = ({ content }) => unzipSync(Buffer.from(content, 'base64'));
const rowsIn = (file = []) => parse(Buffer.from(file), { bom: true, columns: true });

test('an exported list changes nothing when imported again, and rebuilds itself in another business', async () => {
  const [ours, theirs] = [await server.openBusiness(), await server.openBusiness()];
  for (const { owner } of [ours, theirs])
    await owner.call(businessApi.updateBusiness, { tradeFeatures: ['packs', 'credit_limits'] });
  await ours.addProduct({
    name: '=Pipe 1/2", "best"',
    sku: '-007',
    priceIncludesTax: true,
    packSize: 24,
    description: 'One\nTwo; three',
  });
  const { id } = await ours.addProduct({
    name: 'दूध',
    sku: '1E5',
    hsn: '0401',
    unit: 'litre',
    gstRate: 0,
    untaxedKind: 'nil_rated',
    openingStock: 1.005,
  });
  await ours.owner.call(productApi.updateProduct, { id, archived: true });
  await ours.addCustomer({
    name: '@Home',
    gstin: '07ABCDE1234F1Z5',
    stateCode: '07',
    openingDues: -10_05,
    creditLimit: 0,
    lat: 28.6,
    lng: 77.2,
  });
  for (let twin = 0; twin < 2; twin++) await ours.addCustomer();

  for (const [kind, endpoint] of Object.entries(IMPORTS)) {
    const { content } = await ours.owner.call(importApi.exportList, { kind });
    const file = Buffer.from(content);
    expect(await ours.owner.call(endpoint, { file })).toMatchObject({
      errors: [],
      created: 0,
      unchanged: rowsIn(file).length,
    });
    await theirs.owner.call(endpoint, { file });
    expect((await theirs.owner.call(importApi.exportList, { kind })).content).toBe(content);
  }
});

test('a template filled in is read in full', async () => {
  const { owner } = await server.openBusiness({ apps: ['distribution'] });
  const rows = {
    products: 'Soap,S1,3401,pcs,40,18,No,10,2',
    customers: 'Om Traders,9876543210,,Goa,Panaji,100',
  };
  for (const [kind, endpoint] of Object.entries(IMPORTS)) {
    const { content } = await owner.call(importApi.getImportTemplate, { kind });
    const { created, columns } = await owner.call(endpoint, { file: Buffer.from(content + rows[kind]) });
    expect(created).toBe(1);
    expect(columns.filter(({ heading, readAs }) => heading !== readAs)).toEqual([]);
  }
});

test("the export holds every table of the business's own records, in rupees and Indian time, and no secret", async () => {
  const { owner, addProduct, addCustomer } = await server.openBusiness();
  await (await server.openBusiness()).addCustomer({ name: 'Not ours' });
  const order = await owner.call(orderApi.createOrder, {
    customerId: (await addCustomer()).id,
    lines: [{ productId: (await addProduct({ price: 10_10 })).id, qty: 1 }],
  });
  await server.sql("update orders set created_at = '2026-12-31T18:30:00Z' where id = $1", [order.id]);
  const files = filesIn(await owner.call(importApi.exportEverything, {}));

  expect(rowsIn(files['records/orders.csv'])).toMatchObject([
    { number: order.number, subtotal: '10.1', createdAt: '2027-01-01 00:00:00' },
  ]);
  expect(
    await server.sql(
      "select subject from audit_entries where business_id = $1 and action = 'records_exported'",
      [order.businessId],
    ),
  ).toEqual([{ subject: 'everything' }]);
  expect(rowsIn(files['records/businesses.csv'])).toHaveLength(1);
  expect(rowsIn(files['customers.csv'])).toMatchObject([{ Name: 'Lakshmi Stores' }]);
  const tables = await server.sql(
    "select table_name from information_schema.columns where table_schema = 'public' and column_name = 'business_id' order by 1",
  );
  expect(tables.map((row) => row.table_name).filter((name) => !files[`records/${name}.csv`])).toEqual([
    'billed_items',
    'cost_entries',
    'counters',
    'gateway_keys',
    'letterhead_pictures',
    'replays',
    'stale_costs',
    'store_pictures',
  ]);
  for (const file of Object.values(files))
    expect(Buffer.from(file).toString().split('\n')[0]).not.toMatch(/token|secret|hash|sealed|returnUrl/i);
});

test('a business too large for one file gets every row once, in parts', async () => {
  const { id, owner } = await server.openBusiness({ apps: [] });
  await server.sql(
    "insert into audit_entries (business_id, action, subject, at) select $1, 'stock_counted', 'row-' || n, now() from generate_series(1, 251000) n",
    [id],
  );
  const first = await owner.call(importApi.exportEverything, {});
  const second = await owner.call(importApi.exportEverything, { cursor: first.nextCursor });
  const subjects = [first, second].flatMap((part) =>
    Buffer.from(filesIn(part)['records/audit_entries.csv'])
      .toString()
      .match(/row-\d+/g),
  );
  expect([subjects.length, new Set(subjects).size, second.nextCursor]).toEqual([251_000, 251_000, null]);

  const cursor = Buffer.from(JSON.stringify({ table: 'orders', after: ['no', 'id'] })).toString('base64url');
  expect(await owner.attempt(importApi.exportEverything, { cursor })).toMatchObject(
    refused(400, 'bad_cursor'),
  );
});
