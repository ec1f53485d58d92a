import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { addMonths, monthOf, startOfDay } from '@pedhi/core/rules/calendar';
import { openBilling } from '../../../backend/test/support/billing.ts';
import { openDepot, today } from '../../support/deliveries.ts';
import { printedDocument } from '../support/documents.ts';
import { expect, test } from '../support/test.ts';

test('an accountant invoices many orders at once, then credits the one that is cancelled', async ({
  app,
  server,
}) => {
  const depot = await openDepot(server);
  const [first] = [await depot.takeOrder(), await depot.takeOrder(), await depot.takeOrder()];
  await app.openAs(await depot.join('accountant'), '/invoices');
  await app.tap('More billing');
  await app.row('Orders to invoice').click();
  await app.tap('Select all');
  await app.tap('Issue 3 invoices');
  await expect(app.heading('Invoice each selected order?')).toBeVisible();
  await app.tap('Issue 3 invoices');
  await expect(app.text('Every order has its invoice')).toBeVisible();

  await depot.owner.call(orderApi.cancelOrder, first);
  await app.tap('Back');
  await app.choose('Cancel or credit');
  await expect(app.row('Lakshmi Stores')).toHaveCount(1);
  await app.row('Lakshmi Stores').click();
  await expect(app.text('Its order was cancelled')).toBeVisible();
  await app.tap('Credit note');
  await app.tap('Issue credit note');
  await expect(app.fact('Credited')).toContainText('₹236');
  await app.tap('Back');
  await expect(app.text('Credited in full')).toBeVisible();
});

test("a period's deliveries become one invoice, of which a part is credited", async ({ app, server }) => {
  await server.setClock(startOfDay('2026-06-01'));
  const depot = await openDepot(server);
  for (const day of ['2026-06-01', '2026-06-02', '2026-06-03', '2026-06-04']) {
    await server.setClock(startOfDay(day));
    const { id } = await depot.schedule({ scheduledFor: day });
    await depot.driver.call(deliveryApi.deliver, { id, collected: 0 });
  }
  await app.openAs(await depot.join('accountant'), '/invoice/period');
  await app.pickDay('From', '2026-06-02');
  await app.pickDay('To', '2026-06-04');
  await app.row('3 deliveries').click();
  await app.tap('Issue invoice');
  await expect(app.heading('Invoice')).toBeVisible();
  await expect(app.text('6 pcs × ₹100')).toBeVisible();
  await expect(app.fact('3 Jun 2026')).toContainText('₹236');
  await expect(app.fact('1 Jun 2026')).toHaveCount(0);

  await app.tap('Credit note');
  await app.choose('Damaged or expired');
  await app.tap('Issue credit note');
  await expect(app.text(/at least one item/)).toBeVisible();
  await app.tap('Everything');
  await expect(app.text(/at least one item/)).toHaveCount(0);
  await app.fill('Sandal Soap', '7');
  await expect(app.text('Enter 6 or less.')).toBeVisible();
  await app.fill('Sandal Soap', '3');
  await app.tap('Issue credit note');
  await expect(app.fact('Credited')).toContainText('₹354');
  const { paper } = await printedDocument(app);
  await expect(paper.getByText('Rupees Three Hundred Fifty Four Only')).toBeVisible();
});

test('once its month is marked as filed, an invoice offers a credit note and no cancelling', async ({
  app,
  server,
}) => {
  await server.setClock(startOfDay(`${addMonths(monthOf(today()), -1)}-28`));
  const { bill, join } = await openBilling(server, { apps: ['gst_invoicing'] });
  const { number } = await bill();
  const accountant = await join('accountant');
  await server.setClock(startOfDay(`${monthOf(today())}-01`));

  await app.openAs(accountant, '/reports');
  await app.row('GST report').click();
  await expect(app.text('Nothing in these days')).toBeVisible();
  await app.choose('Last month');
  await expect(app.fact('GST')).toContainText('₹18');
  await app.tap('Back');
  await app.row('GSTR-1').click();
  await app.tap('Previous');
  await app.tap('Mark as filed');
  await expect(app.text(/Nothing is sent to the GST portal/)).toBeVisible();
  await app.tap('Mark as filed');
  await expect(app.button('Reopen')).toBeVisible();

  await app.go('Invoices');
  await app.row(number).click();
  await expect(app.button('Credit note')).toBeVisible();
  await expect(app.button('Cancel invoice')).toHaveCount(0);
});
