// Lists as tables, on a wide screen.
import { readSheet } from 'read-excel-file/node';
import { line, openBilling } from '../../backend/test/support/billing.ts';
import { axeFaults } from './support/audit.ts';
import { expect, TABLET, test } from './support/test.ts';

test.use({ viewport: TABLET });

test('invoices are sorted, totalled, ticked and exported, by mouse and by keyboard', async ({
  app,
  page,
  server,
}) => {
  const { bill, join } = await openBilling(server);
  const rupees = Array.from({ length: 60 }, (_, at) => ((at * 7) % 60) + 1);
  for (const amount of rupees) await bill([line({ unitPrice: amount * 100_00, gstRate: 0 })]);
  await app.openAs(await join('accountant'), '/invoices');
  const table = page.getByRole('table', { name: 'Invoices' });
  const rows = table.getByRole('rowgroup').getByRole('row');

  await expect(rows.nth(19)).toBeInViewport({ ratio: 1 });
  await expect(table.getByRole('row').last()).toContainText('₹1,83,000');
  expect(await axeFaults(page)).toEqual([]);

  await test.step('the narrowest table keeps its amounts in sight', async () => {
    await page.setViewportSize({ ...TABLET, width: 900 });
    await expect(table.getByRole('cell').last()).toBeInViewport({ ratio: 0.99 });
    await page.setViewportSize(TABLET);
    await expect(table.getByRole('columnheader', { name: 'Due on' })).toBeVisible();
  });

  await test.step('the sort, dates and filter are in the address', async () => {
    await app.tap('Sort by Amount');
    await app.tap('Period: All time');
    await app.choose('Today');
    await app.tap('Status: All');
    await app.choose('Unpaid');
    await expect(page).toHaveURL(/status=unpaid/);
    await page.reload();
    await expect(rows.first()).toContainText('₹6,000');
    await expect(table.getByRole('columnheader', { name: /Amount/ })).toHaveAttribute(
      'aria-sort',
      'descending',
    );
    for (const chip of ['Period: Today', 'Status: Unpaid']) await expect(app.button(chip)).toBeVisible();
  });

  await test.step('the keyboard ticks a row, opens it and comes back', async () => {
    await rows.first().getByRole('checkbox').focus();
    for (const key of ['ArrowDown', 'Space', 'Tab', 'Enter']) await page.keyboard.press(key);
    await expect(rows.nth(1).getByRole('checkbox')).toBeChecked();
    await expect(page.getByRole('complementary')).toContainText('₹5,900');
    await page.keyboard.press('Escape');
    await expect(page.getByRole('complementary')).toHaveCount(0);
    await expect(rows.nth(1).getByRole('button')).toBeFocused();
  });

  await test.step('ticking all reaches past the first page, and the workbook keeps the order', async () => {
    await app.tap('Untick');
    await table.getByRole('checkbox', { name: 'Tick all' }).click();
    await expect(app.button('Print 60 bills')).toBeVisible();
    await rows.first().getByRole('checkbox').click();
    const download = page.waitForEvent('download');
    await app.tap('Export the ticked');
    const [headings, ...sheet] = await readSheet(await (await download).path());
    expect(sheet.map((row) => row[headings.indexOf('Amount')])).toEqual(
      rupees
        .map((amount) => amount * 100)
        .sort((a, b) => b - a)
        .slice(1),
    );
  });
});

test('ticked orders are invoiced, and their bills offered for printing', async ({ app, page, server }) => {
  const { addProduct, order, owner } = await openBilling(server);
  const product = await addProduct();
  for (const qty of [1, 2, 3]) await order([{ productId: product.id, qty }]);
  await app.openAs(owner, '/orders?uninvoiced=true');
  await page.getByRole('checkbox', { name: /^Tick ORD-0001/ }).click();
  await page.getByRole('checkbox', { name: /^Tick ORD-0003/ }).click();
  await app.tap('Issue 2 invoices');
  await app.tap('Issue 2 invoices');
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Print 2 bills' })).toBeVisible();
  await app.tap('Close');
  await expect(page.getByRole('rowgroup').getByRole('row')).toHaveText([/ORD-0002/]);
});
