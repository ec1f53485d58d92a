import { businessApi } from '@pedhi/core/api/team/businesses';
import { importApi, MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@pedhi/core/api/office/imports';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { beforeAll, describe, expect, test } from 'vitest';
import { workbook } from '../../../test/support/workbook.ts';
import { lockRecord } from '../../../test/support/locks.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();

const HEADINGS = 'Name,SKU,HSN,Unit,Price,GST %,Opening stock';
const CLEAN = `${HEADINGS}
Café Soap,SOAP-1,3401,pcs,42.50,18,1200
"Toned Milk, loose",00123,04012000,litre,1250,0,80.5
`;
const PRODUCTS = [
  { name: 'Café Soap', sku: 'SOAP-1', hsn: '3401', unit: 'pcs', price: 42_50, gstRate: 18, stock: 1200 },
  {
    name: 'Toned Milk, loose',
    sku: '00123',
    hsn: '04012000',
    unit: 'litre',
    price: 1250_00,
    gstRate: 0,
    stock: 80.5,
  },
];

const send = (person, file, dryRun = false) =>
  person.attempt(importApi.importProducts, { file: Buffer.from(file), dryRun });
const productsOf = async (person) => (await person.call(productApi.listProducts, {})).items;

test('a preview saves nothing, and a file sent twice at once is saved once', async () => {
  const { owner } = await server.openBusiness();
  expect((await send(owner, CLEAN, true)).body).toMatchObject({ created: 2, updated: 0, errors: [] });
  expect(await productsOf(owner)).toEqual([]);

  const replies = await times(2, () => send(owner, CLEAN));
  expect(replies.map(({ body }) => [body.created, body.updated, body.unchanged]).sort()).toEqual([
    [0, 2, 2],
    [2, 0, 0],
  ]);
  const saved = await productsOf(owner);
  expect(saved).toMatchObject(PRODUCTS);
  expect((await owner.call(stockApi.listMovements, saved[0])).items).toMatchObject([
    { kind: 'opening', qty: 1200, stockAfter: 1200 },
  ]);
});

test('an import finds its products however they are spelled, and waits for no other', async () => {
  const { owner, addProduct } = await server.openBusiness();
  await addProduct({ name: 'Cafe\u0301 Soap', sku: 'cafe\u0301\u00a0 1' });
  await lockRecord(server, 'products', await addProduct());
  for (const file of ['SKU,Price\nCAFÉ 1,10', 'Name,Price\nCAFÉ  SOAP,20'])
    expect((await send(owner, file)).body).toMatchObject({ created: 0, updated: 1, unchanged: 0 });
});

test('a 7-digit HSN is reported with its row and the likely cause, and nothing is saved', async () => {
  const { owner } = await server.openBusiness();
  const { body } = await send(owner, `Price list\n\n${CLEAN}\nCurd,CURD,4012000,kg,60,0,5`);
  expect(body).toMatchObject({
    created: 0,
    errors: [{ row: 7, message: expect.stringContaining('leading zero of 04012000') }],
  });
  expect(await productsOf(owner)).toEqual([]);
});

test("today's stock is taken before the opening stock, and a SKU that lost its zeros is still matched", async () => {
  const { owner } = await server.openBusiness();
  const file = (sku, price) =>
    `Item Name,SKU,HSN,Unit,Rate,GST %,Opening Stock,Stock On Hand\nSoda,${sku},2202,pcs,${price},18,100,40`;
  await send(owner, file('00053', 20));
  expect((await send(owner, file('53', 25))).body).toMatchObject({ created: 0, updated: 1 });
  expect((await owner.call(productApi.listProducts, {})).items).toMatchObject([
    { sku: '00053', price: 25_00, stock: 40 },
  ]);
});

test('a later file changes only what it gives, never overwrites stock, and its prices are audited', async () => {
  const { id, owner, addProduct } = await server.openBusiness();
  const soap = await addProduct({ name: 'Soap', sku: 'SOAP', lowStockAt: 9 });
  const tea = await addProduct({ name: 'Tea', sku: 'TEA', openingStock: 0 });
  expect((await send(owner, 'Item Code,Rate,Qty\nSOAP,120,7\nTEA,,30')).body).toMatchObject({
    updated: 2,
    stockKept: 1,
  });
  expect(await owner.call(productApi.getProduct, { id: soap.id })).toEqual({
    ...soap,
    price: 120_00,
    version: expect.any(Number),
  });
  expect(await owner.call(productApi.getProduct, { id: tea.id })).toEqual({ ...tea, stock: 30 });
  expect(
    await server.sql(
      "select subject, after from audit_entries where business_id = $1 and action = 'price_changed'",
      [id],
    ),
  ).toEqual([{ subject: 'Soap', after: '12000' }]);
  expect((await send(owner, 'SKU,Unit\nsoap,kg')).body.errors).toEqual([
    { row: 2, message: expect.stringContaining('cannot change') },
  ]);
});

test('a list with no SKU column is matched by name, and an MRP includes tax', async () => {
  const { owner } = await server.openBusiness();
  await owner.call(businessApi.updateBusiness, { tradeFeatures: ['packs'] });
  const file =
    'Particulars,HSN,UOM,MRP,Tax Rate,Pcs per case\nGlucose Biscuit 50g,1905.31.00,PCS-PIECES,10,GST@5%,144';
  await send(owner, file);
  expect((await send(owner, file)).body).toMatchObject({ created: 0, unchanged: 1 });
  expect(await productsOf(owner)).toMatchObject([
    { sku: 'GLUCOSE-BISCUIT-50G', hsn: '19053100', priceIncludesTax: true, gstRate: 5, packSize: 144 },
  ]);
});

describe('files as people save them', () => {
  let owner;
  beforeAll(async () => ({ owner } = await server.openBusiness()));

  const soap = ['Café Soap', 'SOAP-1', 3401, 'Nos', 42.49999999999999, 0.18, 1200];
  const sheet = [
    ['Stock list'],
    [],
    HEADINGS.split(','),
    soap,
    [],
    ['Toned Milk, loose', '00123', '04012000', 'Ltr', 1250, 0, 80.5],
  ];

  test.each(
    Object.entries({
      'Windows line ends and a byte-order mark': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
      'accents as macOS stores them': CLEAN.normalize('NFD'),
      'a title, empty rows, repeated headings and a total': `Asha Traders,,\n\n${CLEAN.replace('\n"', `\n,,,,\n${HEADINGS}\n"`)}Total,,,,"1,292.50",,1280.5\n`,
      'semicolons, usual headings, extra columns and typed values': `sep=;
S.No;ITEM NAME;item code;HSN/SAC;UOM;Purchase Rate;Rate (₹);MRP;gst%;Closing Stock;
1; Café  Soap ;SOAP-1;3401;Nos.;30;Rs. 42.50;55;18%;1,200 Nos;
2;Toned Milk, loose;="00123";'04012000;LTR;1100;₹1,250.00;;Exempt;80.500;`,
      tabs: CLEAN.replace(/,(?! )/g, '\t'),
      'a workbook with a sheet of notes first and rates formatted as percentages': workbook({
        Notes: [['Read me']],
        Items: sheet,
      }),
    }),
  )("%s: the clean file's result", async (_name, file) => {
    expect((await send(owner, file, true)).body).toMatchObject({ errors: [], created: 2, sample: PRODUCTS });
  });

  test.each([
    ['a decimal comma', CLEAN.replace('42.50', '"42,50"'), 2, 'decimal point'],
    ['a comma outside quotes', CLEAN.replace('1250', '1,250'), 3, 'more cells'],
    ['a quote left open', CLEAN.replace('loose"', 'loose'), 3, 'quotation mark'],
    ['a shortened barcode', CLEAN.replace('SOAP-1', '8.90123E+12'), 2, 'lost its last digits'],
    ['an unknown unit', CLEAN.replace('pcs', 'Furlong'), 2, 'Unit "Furlong"'],
    ['stock in another unit', CLEAN.replace('1200', '50 cases'), 2, 'own unit'],
    ['half a piece', CLEAN.replace('1200', '1.5'), 2, 'whole number'],
    ['a rate that is not offered', CLEAN.replace(',18,', ',9,'), 2, 'not one of'],
    ['an empty price', CLEAN.replace('42.50', ''), 2, 'Price: This is required'],
    ['one SKU twice', CLEAN.replace('00123', 'soap-1'), 3, 'Row 2'],
    ['a missing column', CLEAN.replace('HSN', 'Chapter'), 1, 'no "HSN" column'],
    [
      'two columns for the price',
      CLEAN.replace('Price', 'Rate').replace('Opening stock', 'Sale Price'),
      1,
      'could both be',
    ],
    ['a group heading', CLEAN.replace('\n"', '\nDairy,,,,,,\n"'), 3, 'group heading'],
    ['a character that cannot be stored', CLEAN.replace('SOAP-1', 'SOAP\0-1'), 2, 'cannot be printed'],
    ['no headings', CLEAN.replace(HEADINGS, ''), 2, 'No row of headings'],
    ['no rows', HEADINGS, 1, 'no rows'],
    ['a failed formula', workbook({ Items: sheet.with(3, soap.with(6, { error: '#N/A' })) }), 4, '#N/A'],
    [
      'a formula with no saved result',
      workbook({ Items: sheet.with(3, soap.with(6, { formula: 'A1*2' })) }),
      4,
      'without its result',
    ],
    ['two sheets of products', workbook({ Soap: sheet, Milk: sheet }), 3, 'both hold'],
  ])('%s: a message with the row and the cause', async (_name, file, row, cause) => {
    expect((await send(owner, file)).body).toMatchObject({
      created: 0,
      errors: [{ row, message: expect.stringContaining(cause) }],
    });
  });

  test('a file that is not UTF-8, or a broken workbook, is refused with how to save it', async () => {
    for (const file of [
      Buffer.from(CLEAN, 'latin1'),
      Buffer.from(`\ufeff${CLEAN}`, 'utf16le'),
      workbook({ Items: sheet }).subarray(0, 300),
      workbook({ Items: '<row><c' }),
    ])
      expect(await send(owner, file)).toMatchObject(refused(400, 'unreadable_spreadsheet'));
  });

  test('a file past the size or row limit is refused', async () => {
    expect(await send(owner, Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'))).toMatchObject(
      refused(413, 'too_large'),
    );
    expect(await send(owner, `Name,SKU\n${'a,b\n'.repeat(MAX_IMPORT_ROWS + 1)}`)).toMatchObject(
      refused(413, 'too_many_rows'),
    );
  });

  test('a small workbook that opens into a huge one is refused, whatever its headers say', async () => {
    const honest = workbook({ Items: ' '.repeat(70_000_000) });
    const lying = Buffer.from(honest);
    lying.writeUInt32LE(100, lying.lastIndexOf('PK\x03\x04') + 22);
    lying.writeUInt32LE(100, lying.lastIndexOf('PK\x01\x02') + 24);
    const farCell = workbook({ Items: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' });
    for (const file of [honest, lying, farCell, workbook({ Items: '<row r="2000000000"></row>' })])
      expect(await send(owner, file)).toMatchObject(refused(413, 'spreadsheet_too_large'));
  });
});
