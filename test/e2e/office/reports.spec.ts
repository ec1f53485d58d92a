import { readFile } from 'node:fs/promises';
import { addDays, dayOf } from '@pedhi/core/rules/calendar';
import { readSheet } from 'read-excel-file/node';
import { line, openBilling } from '../../../backend/test/support/billing.ts';
import { expect, TABLET, test } from '../support/test.ts';

test.use({ viewport: TABLET });

test('the accountant goes from a figure to its bill, exports, and reads the debtors of an earlier day', async ({
  app,
  server,
}) => {
  const { bill, pay, join } = await openBilling(server);
  const { number } = await bill([
    line({ description: 'Cartage' }),
    line({ description: 'Oil', unitPrice: 300_00 }),
  ]);
  await pay(100_00);
  const rowOf = (text) => app.page.getByRole('row').filter({ hasText: text, visible: true });

  await app.openAs(await join('accountant'), '/reports');
  await app.row('By day, product').click();
  await expect(app.fact('Sales before GST')).toContainText('₹400');
  await app.tap('See all products');
  await expect(rowOf('Total')).toContainText('₹400');
  await app.page.reload();
  await rowOf('Oil').click();
  await expect(rowOf(number)).toContainText('₹300');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Export to Excel')]);
  expect((await readSheet(await readFile(await download.path())))[1]).toEqual(
    expect.arrayContaining([number, 300, 27]),
  );
  await rowOf(number).click();
  await expect(app.text('Cartage')).toBeVisible();

  await app.go('Reports');
  await app.row('Debtors').click();
  await rowOf('₹372').first().click();
  await expect(app.text(number)).toBeVisible();
  await app.tap('Back');
  await app.tap('Previous');
  await expect(app.text('Nothing on this day')).toBeVisible();
  expect(app.page.url()).toContain(`to=${addDays(dayOf(new Date()), -1)}`);
});
