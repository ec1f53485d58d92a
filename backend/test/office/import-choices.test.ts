import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { importApi } from '@pedhi/core/api/office/imports';
import { beforeAll, expect, test } from 'vitest';
import { workbook } from '../../../test/support/workbook.ts';
import { refused, testServer } from '../support/server.ts';

const server = testServer();

function importer(person, endpoint, file) {
  const send = (choices, rest) =>
    person.attempt(endpoint, { file: Buffer.from(file), choices: JSON.stringify(choices), ...rest });
  return {
    check: async (choices = {}) => (await send(choices, { dryRun: true, withRows: true })).body,
    save: (choices = {}, previewed = undefined) => send(choices, { previewed }),
  };
}
const products = (person, file) => importer(person, importApi.importProducts, file);
const customers = (person, file) => importer(person, importApi.importCustomers, file);
const productsOf = async (person) => (await person.call(productApi.listProducts, {})).items;
const statusesIn = ({ preview }) => preview.rows.map(({ status }) => status);

let previewer;
beforeAll(async () => ({ owner: previewer } = await server.openBusiness()));

test('a list with no headings, or with unknown ones, is read once a person names its columns', async () => {
  const choices = { columns: { 0: 'Name', 1: 'Price' }, values: { HSN: '3401', Unit: 'pcs', 'GST %': '18' } };
  const bare = products(previewer, 'Soap;35\nTea;120');
  expect((await bare.check()).preview).toMatchObject({
    problems: [expect.stringContaining('No row of headings')],
    columns: [{ index: 0 }, { index: 1 }],
  });
  expect(await bare.check({ ...choices, headingRow: 0 })).toMatchObject({ errors: [], created: 2 });
  expect(await products(previewer, 'Maal,Daam\nSoap,35').check(choices)).toMatchObject({
    sample: [{ name: 'Soap', price: 35_00, hsn: '3401', gstRate: 18 }],
  });
});

test('a person settles which sheet and which of two columns, and a wrong choice is an error', async () => {
  const sheet = (name) => [
    ['Name', 'HSN', 'Unit', 'GST %', 'Rate', 'Sale Price'],
    [name, '3401', 'pcs', 18, 30, 35],
  ];
  const { check, save } = products(previewer, workbook({ Soap: sheet('Soap'), Tea: sheet('Tea') }));
  expect(await check({ sheet: 'Tea', columns: { 5: 'Price' } })).toMatchObject({
    sample: [{ name: 'Tea', price: 35_00 }],
    preview: { sheets: ['Soap', 'Tea'] },
  });
  expect((await check({ sheet: 'Milk', values: { Colour: 'red' } })).preview.problems).toEqual([
    expect.stringContaining('no sheet "Milk"'),
    expect.stringContaining('could both be'),
    expect.stringContaining('no column "Colour"'),
  ]);
  expect(await save({ leaveOut: 'all' })).toMatchObject(refused(400, 'bad_input'));
});

test('one value fills empty cells of new products, and overwrites nothing that a product has', async () => {
  const { owner, addProduct } = await server.openBusiness();
  await addProduct({ name: 'Ghee', sku: 'GHEE', hsn: '0405', unit: 'kg' });
  const { check, save } = products(
    owner,
    'Name,HSN,Unit,Price,GST %\nGhee,,,900,5\nSoap,,,35,18\nTea,0902,kg,99,5',
  );
  expect((await check()).preview.fields).toContainEqual(
    expect.objectContaining({ heading: 'HSN', lacking: 1 }),
  );
  await save({ values: { HSN: '3401', Category: 'Grocery' } });
  expect(await productsOf(owner)).toMatchObject([
    { hsn: '0405', unit: 'kg', price: 900_00, category: 'Grocery' },
    { hsn: '3401', unit: 'pcs', category: 'Grocery' },
    { hsn: '0902', unit: 'kg', category: 'Grocery' },
  ]);
});

test('rows are mended, kept or left out, and the preview accounts for every one', async () => {
  const { check } = customers(
    previewer,
    'Name,Phone,Balance,Dr/Cr\nAsha,12345,100,Dr\nBala,,200,Maybe\nChand\nDevi,,lots,\nEsha,,7,Dr\nTotal,,307,',
  );
  expect(statusesIn(await check())).toEqual(['error', 'error', 'error', 'error', 'new', 'left_out']);
  const mends = {
    cells: { 2: { Phone: '9876543210' }, 3: { 'Opening dues': '200 Cr' }, 4: {} },
    leaveOut: [6],
  };
  expect(await check(mends)).toMatchObject({ created: 0, errors: [{ row: 5 }] });
  const outcome = await check({ ...mends, leaveOutErrors: true });
  expect(outcome).toMatchObject({
    errors: [],
    created: 3,
    leftOut: 3,
    openingDues: 100_00,
    openingAdvances: 200_00,
  });
  expect(statusesIn(outcome)).toEqual(['new', 'new', 'new', 'left_out', 'left_out', 'left_out']);
});

test('what is saved is what was previewed, though a sale meanwhile is no obstacle', async () => {
  const { owner, addProduct } = await server.openBusiness();
  const soap = await addProduct({ name: 'Soap', sku: 'SOAP', price: 30_00 });
  const { check, save } = products(owner, 'SKU,Price,Stock\nSOAP,35,1');
  const { preview } = await check();
  expect(preview.rows).toMatchObject([
    { status: 'changed', matchId: soap.id, changes: [{ heading: 'Price', from: '₹30', to: '₹35' }] },
  ]);
  await owner.call(productApi.updateProduct, { id: soap.id, price: 32_00 });
  expect(await save({}, preview.fingerprint)).toMatchObject(refused(409, 'preview_outdated'));

  const { fingerprint } = (await check()).preview;
  await owner.call(stockApi.countStock, { id: soap.id, stock: 3, reason: 'Count' });
  expect((await save({}, fingerprint)).body).toMatchObject({ updated: 1 });
  expect(await productsOf(owner)).toMatchObject([{ price: 35_00, stock: 3 }]);
});

test('a namesake is a second shop unless a person says that it is the same, and the other way round', async () => {
  const { owner } = await server.openBusiness();
  await customers(owner, 'Name,Balance\nGanesh Stores,5000').save();
  const { check, save } = customers(owner, 'Name,Phone,Balance\nGanesh Stores,9000000009,1200');
  const [{ status, like }] = (await check()).preview.rows;
  expect([status, like]).toMatchObject(['new', [{ label: expect.stringContaining('₹5,000') }]]);
  await save({ same: { 2: like[0].id } });
  expect((await owner.call(customerApi.listCustomers, {})).items).toMatchObject([
    { id: like[0].id, phone: '9000000009', balance: 1200_00 },
  ]);
  expect(await check()).toMatchObject({ created: 0, unchanged: 1 });
  expect(await check({ same: { 2: null } })).toMatchObject({ created: 1, updated: 0 });

  const strangers = await customers(previewer, 'Name,Balance\nGanesh Stores,1').check({
    same: { 2: like[0].id },
  });
  expect(strangers.errors).toEqual([{ row: 2, message: expect.stringContaining('is not there') }]);
});

test('rows with no code are not doubled, even beside a namesake or once they are given one', async () => {
  const { owner } = await server.openBusiness();
  const file = (code) => `Name,Code,HSN,Unit,Price,GST %\nSoap,${code},3401,,35,18\nSoap,S2,3401,,50,18`;
  await products(owner, file('')).save();
  expect(await products(owner, file('')).check()).toMatchObject({ errors: [], created: 0, unchanged: 2 });
  await products(owner, file('S1')).save();
  expect((await productsOf(owner)).map(({ sku }) => sku).sort()).toEqual(['S1', 'S2']);
});

test('a SKU that may have lost its zeros is questioned where the name differs', async () => {
  const { owner, addProduct } = await server.openBusiness();
  const { id } = await addProduct({ name: 'Soda', sku: '00053' });
  const { check, save } = products(owner, 'Name,SKU,HSN,Unit,Price,GST %\nClub Soda,53,2202,pcs,20,18');
  expect((await check()).errors).toEqual([{ row: 2, message: expect.stringContaining('SKU 00053') }]);
  expect(await check({ same: { 2: null } })).toMatchObject({ created: 1 });
  await save({ same: { 2: id } });
  expect(await productsOf(owner)).toMatchObject([{ id, name: 'Club Soda', sku: '00053' }]);
});

test('a store manager imports a list that has dues by leaving that column unread', async () => {
  const manager = await (await server.openBusiness()).join('store_manager');
  const { save } = customers(manager, 'Name,Phone,Balance\nAsha Mart,9876543210,500');
  expect((await save()).body).toMatchObject({ created: 0, errors: [{ row: 2 }] });
  expect((await save({ columns: { 2: null } })).body).toMatchObject({ created: 1, openingDues: 0 });
});
