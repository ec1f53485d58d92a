import { readFile } from 'node:fs/promises';
import { addDays, dayOf } from '@pedhi/core/rules/calendar';
import { chooseFile } from '../support/import.ts';
import { expect, test } from '../support/test.ts';

test("an Owner brings in suppliers and their unpaid bills, and the suppliers' workbook imports unchanged", async ({
  app,
  server,
}) => {
  const { owner } = await server.openBusiness();
  await app.openAs(owner, '/import');
  await app.row('Import suppliers').click();
  await chooseFile(app, 'Choose a file', 'Particulars,Closing Balance\nAmrit Foods,"8,000 Cr"');
  await app.tap('Import');
  await app.tap('See suppliers');

  await app.go('Import and export');
  await app.row('Import bills to pay').click();
  const date = addDays(dayOf(new Date()), -100);
  await chooseFile(
    app,
    'Choose a file',
    `Date,Ref. No.,Party's Name,Pending Amount\n${date},AF/12,Amrit Foods,9000`,
  );
  await expect(app.text('come to ₹9,000')).toBeVisible();
  await app.tap('Give one value: Bills above the dues');
  await app.choose('Paid on account');
  await app.tap('Use this value');
  await app.tap('Import');
  await app.tap('See what you owe');
  await expect(app.row('Amrit Foods')).toContainText('₹8,000');

  await app.go('Import and export');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Export suppliers')]);
  await app.row('Import suppliers').click();
  await chooseFile(app, 'Choose a file', await readFile(await download.path()), download.suggestedFilename());
  await expect(app.text('Pedhi already has everything in this file.')).toBeVisible();
});
