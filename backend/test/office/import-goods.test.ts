import { productApi } from '@pedhi/core/api/catalogue/products';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { importApi } from '@pedhi/core/api/office/imports';
import { profitApi } from '@pedhi/core/api/office/profit';
import { priceListApi } from '@pedhi/core/api/selling/price-lists';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { importFile, importTwice } from '../support/imports.ts';
import { testServer } from '../support/server.ts';

const server = testServer();
const { importProducts } = importApi;

const BATCHWISE = `Code,Product Name,HSN,Unit,GST %,Company,M.R.P.,Cost Price,Sales Price,Barcode,Batch,EXP,Godown,Current Stock,Wholesale Price
00053,Glucose Biscuit,1905,pcs,5,Amrit Foods,10,7.004,9,8901234567890,b1,Dec-35,Main Location,100,8.5
00053,Glucose Biscuit,1905,pcs,5,Amrit Foods,12,10,10.5,8901234567890,B2,15/03/2036,Cold Room,50,8.5
,,,,,,,,,,OLD,01-2020,,5,
00054,Loose Tea,0902,kg,5,Hill Leaf,400,300,380,"8,901,234,567,891",,,,2.5,0
`;

const productsOf = async (person) => (await person.call(productApi.listProducts, {})).items;
const worth = async (owner) => (await owner.call(profitApi.getStockValue, {})).total;
const featuresOf = async ({ id }) =>
  (await server.sql('select trade_features from businesses where id = $1', [id]))[0].trade_features;
const lotsOf = ({ id }) =>
  server.sql(
    `select number, batches.mrp::int, batches.price::int, expires_on::text, places.name, condition, on_hand::float
    from stock_levels level join places on places.id = place_id left join batches on batches.id = batch_id
    where level.product_id = $1 order by number`,
    [id],
  );

test("a product's rows are its batches and godowns, and what they need is switched on", async () => {
  const business = await server.openBusiness();
  const { owner } = business;
  const result = await importTwice(owner, importProducts, BATCHWISE);
  expect(result).toMatchObject({ created: 2, leftOut: 0 });
  expect(result.preview.rows.map(({ status }) => status)).toEqual(['new', 'new', 'new', 'new']);
  for (const words of ['switches on batches', '"Cold Room" is added', '"Wholesale" is added', 'have expired'])
    expect(result.said).toContain(words);
  expect(await featuresOf(business)).toEqual(['schemes', 'godowns', 'batches']);

  const [biscuit, tea] = await productsOf(owner);
  expect(biscuit).toMatchObject({
    sku: '00053',
    company: 'Amrit Foods',
    mrp: 10_00,
    barcode: '8901234567890',
    price: 9_00,
    stock: 150,
  });
  expect(tea).toMatchObject({ barcode: '8901234567891', stock: 2.5 });
  expect((await lotsOf(biscuit)).map(Object.values)).toEqual([
    ['B1', 10_00, null, '2035-12-31', 'Main godown', 'saleable', 100],
    ['B2', 12_00, 10_50, '2036-03-15', 'Cold Room', 'saleable', 50],
    ['OLD', null, null, '2020-01-31', 'Main godown', 'expired', 5],
  ]);
  expect(await worth(owner)).toBe(155 * 7_97 + 750_00);
  const [list] = (await owner.call(priceListApi.listPriceLists, {})).items;
  expect((await owner.call(priceListApi.listListPrices, list)).items).toMatchObject([
    { sku: '00053', listPrice: 8_50 },
  ]);
});

test('the exported workbook changes nothing here, and makes the same products, lots and prices elsewhere', async () => {
  const [ours, theirs] = [await server.openBusiness(), await server.openBusiness()];
  await importFile(ours.owner, importProducts, BATCHWISE);
  await importFile(ours.owner, importProducts, 'SKU,Price list: A+,Price list: A-\n00053,9 incl. GST,0\n');
  const exported = async ({ owner }) =>
    Buffer.from(
      (await owner.call(importApi.exportList, { kind: 'products', format: 'xlsx' })).content,
      'base64',
    );
  const file = await exported(ours);
  expect(await importFile(ours.owner, importProducts, file)).toMatchObject({
    errors: [],
    created: 0,
    unchanged: 2,
    stockKept: 0,
    notes: [],
  });
  await importTwice(theirs.owner, importProducts, file);
  const rows = await readSheet(file);
  expect(rows[1]).toEqual(expect.arrayContaining(['00053', '8901234567890', 7.97, 'B1', '9 incl. GST', 0]));
  const again = await readSheet(await exported(theirs));
  const withoutBatchMrp = (sheet) => sheet.map((row) => row.filter((_, at) => sheet[0][at] !== 'Batch MRP'));
  expect(withoutBatchMrp(again)).toEqual(withoutBatchMrp(rows));
});

test('a store manager neither gives nor sees costs, and the Owner adds them from the same file', async () => {
  const { owner, join } = await server.openBusiness();
  const manager = await join('store_manager');
  const file = 'Name,HSN,Unit,GST %,Price,Purchase price incl. GST,Stock\nSoap,3401,pcs,18,150,118,10\n';
  expect((await importTwice(manager, importProducts, file)).said).toContain('only the Owner');
  expect(await worth(owner)).toBe(0);
  await importTwice(owner, importProducts, file);
  expect(await worth(owner)).toBe(1000_00);
  const { preview } = await importFile(manager, importProducts, 'Name,Cost\nSoap,1', {
    dryRun: true,
    withRows: true,
  });
  expect(preview.rows).toMatchObject([{ status: 'same', values: ['Soap', expect.any(String), '1'] }]);
});

test('a cost waits for the stock, is corrected until the goods move, and then stays', async () => {
  const { owner } = await server.openBusiness();
  await importTwice(
    owner,
    importProducts,
    'Name,HSN,Unit,GST %,Price,Purchase Rate\nSoap,3401,pcs,18,150,90\n',
  );
  await importTwice(owner, importProducts, 'Name,Closing Stock\nSoap,10\n');
  expect(await worth(owner)).toBe(900_00);
  await importTwice(owner, importProducts, 'Name,Cost\nSoap,80\n');
  const [soap] = await productsOf(owner);
  await owner.call(stockApi.writeOffStock, { id: soap.id, productId: soap.id, qty: 1, reason: 'Broken' });
  expect((await importTwice(owner, importProducts, 'Name,Cost\nSoap,120\n')).said).toContain(
    'cost given earlier stays',
  );
  expect(await worth(owner)).toBe(720_00);
});

test("a row's price list or MRP leaves the product's own price alone", async () => {
  const { owner, addProduct } = await server.openBusiness();
  await addProduct({ sku: 'S' });
  await importTwice(owner, importProducts, 'SKU,Price level,Rate\nS,Dealers,90\nS,Hotels,95\n');
  await importTwice(owner, importProducts, 'SKU,MRP\nS,130\n');
  expect(await productsOf(owner)).toMatchObject([{ price: 100_00, priceIncludesTax: false, mrp: 130_00 }]);
  const lists = (await owner.call(priceListApi.listPriceLists, {})).items;
  const prices = await Promise.all(lists.map((list) => owner.call(priceListApi.listListPrices, list)));
  expect(prices.map(({ items }) => items[0].listPrice)).toEqual([90_00, 95_00]);
});

test('rows of a batch that repeat or contradict each other are errors, and a total above its batches is not counted twice', async () => {
  const { owner } = await server.openBusiness();
  const top = 'Name,HSN,Unit,GST %,Price,Batch,Expiry,Qty\nSoap,3401,pcs,18,40,';
  const { errors } = await importFile(
    owner,
    importProducts,
    `${top}A,12/35,5\nSoap,,,,,A,12/35,5\nSoap,,,,,A,11/35,6\nSoap,,,,,B,,1.5`,
  );
  expect(errors.map(({ row }) => row)).toEqual([3, 4, 5]);
  await importTwice(owner, importProducts, `${top},,12\n,,,,,A,12/35,5\n,,,,,B,12/36,7`);
  expect(await productsOf(owner)).toMatchObject([{ stock: 12 }]);
});

test('goods sell at their MRP only in a file that has no prices', async () => {
  const { owner } = await server.openBusiness();
  const top = 'Name,HSN,Unit,GST %,Price,MRP\nSoap,3401,pcs,18,,';
  expect((await importFile(owner, importProducts, `${top}50\nTea,0902,kg,5,90,100`)).errors).toMatchObject([
    { row: 2 },
  ]);
  for (const mrp of [50, 55]) await importTwice(owner, importProducts, top + mrp);
  expect(await productsOf(owner)).toMatchObject([{ price: 55_00, mrp: 55_00, priceIncludesTax: true }]);
});
