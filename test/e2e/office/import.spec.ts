import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import { workbook } from '../../support/workbook.ts';
import { chooseFile } from '../support/import.ts';
import { expect, test } from '../support/test.ts';

const stockList = (hsn) =>
  workbook({
    Items: [
      ['Asha Traders: stock summary'],
      [],
      ['Item Name', 'Item Code', 'HSN/SAC', 'UOM', 'Rate', 'GST %', 'Godown'],
      ['Toned Milk', 'MILK', hsn, 'Ltr', 54, 0, 'Main'],
    ],
  });

test('an Owner mends a workbook by its preview, imports it and exports all records', async ({
  app,
  server,
}) => {
  const { owner } = await server.openBusiness();
  await app.openAs(owner, '/products');
  await app.tap('Import from Excel');
  await chooseFile(app, 'Choose a file', stockList(4012000), 'stock.xlsx');
  await expect(app.text('Row 4')).toBeVisible();
  await expect(app.text('leading zero of 04012000')).toBeVisible();
  await expect(app.button('Import')).toHaveCount(0);

  await chooseFile(app, 'Choose again', stockList('04012000'), 'stock.xlsx');
  await expect(app.fact('Rate')).toContainText('Price');
  await expect(app.text('Godown')).toBeVisible();
  await app.tap('Import');
  await app.tap('See products');
  await expect(app.row('Toned Milk')).toContainText('₹54');

  await app.go('Import and export');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Export all records')]);
  const files = unzipSync(await readFile(await download.path()));
  expect(Buffer.from(files['products.csv']).toString()).toContain('Toned Milk,MILK,04012000,litre,54,0');
});
