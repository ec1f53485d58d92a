import { readFile } from 'node:fs/promises';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { unzipSync } from 'fflate';
import { workbook } from '../../support/workbook.ts';
import { chooseFile } from '../support/import.ts';
import { expect, test } from '../support/test.ts';

const STOCK_LIST = workbook({
  Items: [
    ['Asha Traders: stock summary'],
    [],
    ['Item Name', 'Item Code', 'HSN/SAC', 'UOM', 'Our price'],
    ['Toned Milk', 'MILK', 4012000, 'Ltr', 54],
    ['Old crates', 'OLD', 'ask', 'Nos', 1],
  ],
});

test('an Owner names a column, mends a row and gives a missing value in the preview, imports and exports all records', async ({
  app,
  server,
}) => {
  const { owner } = await server.openBusiness();
  await app.openAs(owner, '/products');
  await app.tap('Import from Excel');
  await chooseFile(app, 'Choose a file', STOCK_LIST, 'stock.xlsx');
  await expect(app.text('leading zero of 04012000')).toBeVisible();
  await expect(app.button('Import')).toHaveCount(0);

  await app.tap('Change columns');
  await app.row('Our price').last().click();
  await app.tap('Price');
  await app.tap('See the rows');
  await app.row('Toned Milk').click();
  await app.fill('HSN', '04012000');
  await app.tap('Keep this row');
  await app.tap('Give one value: GST %');
  await app.choose('0');
  await app.tap('Use this value');
  await app.tap('Leave out this row');
  await expect(app.fact('New')).toContainText('1 left out');
  await app.tap('Import');
  await app.tap('See products');
  await expect(app.row('Toned Milk')).toContainText('₹54');

  await app.go('Import and export');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Export all records')]);
  const files = unzipSync(await readFile(await download.path()));
  expect(Buffer.from(files['products.csv']).toString()).toContain('Toned Milk,MILK,04012000,litre,54,0');
});

test('a person says that a row is a shop that they have, and a change meanwhile is previewed again', async ({
  app,
  server,
}) => {
  const { owner, addCustomer } = await server.openBusiness();
  const { id } = await addCustomer({
    name: 'Ganesh Stores',
    phone: null,
    address: 'Hebbal',
    openingDues: 5000_00,
  });
  await app.openAs(owner, '/import-file/customers');
  await chooseFile(app, 'Choose a file', 'Name,Phone,Balance\nGanesh Stores,9000000009,1200');
  await app.row('You already have Ganesh Stores').click();
  await app.row('Same as Ganesh Stores').click();
  await app.tap('Keep this row');
  await expect(app.text('Opening dues: ₹5,000 → ₹1,200')).toBeVisible();

  await owner.call(customerApi.updateCustomer, { id, openingDues: 4000_00 });
  await app.tap('Import');
  await expect(app.text('changed since the preview')).toBeVisible();
  await expect(app.text('Opening dues: ₹4,000 → ₹1,200')).toBeVisible();
  await app.tap('Import');
  await app.tap('See customers');
  await expect(app.row('Ganesh Stores')).toContainText('₹1,200');
});
