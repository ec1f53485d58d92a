import { readFile } from 'node:fs/promises';
import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { businessApi } from '@pedhi/core/api/team/businesses';
import { jsonFile, portalResults } from '../../../dev/demo/e-invoice-portal.ts';
import { expect, test } from '../support/test.ts';

test('the accountant gets a large bill its IRN and e-way bill', async ({ app, page, server }) => {
  const business = await server.openBusiness({ apps: ['gst_invoicing'] });
  const { owner } = business;
  await owner.call(businessApi.updateBusiness, { town: 'Bengaluru', pincode: '560002' });
  await owner.call(invoiceSettingsApi.updateInvoiceSettings, { eInvoicing: true });
  const customer = await business.addCustomer({ gstin: '29AABCR1718E1ZL' });
  const lines = [
    { description: 'Soap', hsn: '340111', unit: 'pcs', qty: 600, unitPrice: 100_00, gstRate: 18 },
  ];
  await owner.call(invoiceApi.createInvoice, { customerId: customer.id, lines });
  async function download(button) {
    const saving = page.waitForEvent('download');
    await button.click();
    return readFile(await (await saving).path(), 'utf8');
  }
  const named = (name) => page.getByRole('button', { name }).last();

  await app.openAs(await business.join('accountant'), '/invoices');
  await app.tap('Needs IRN');
  await expect(app.row('Held back')).toBeVisible();
  await app.tap('Edit the customer');
  await app.fill('Town', 'Mysuru');
  await app.fill('PIN code', '570001');
  await app.tap('Save');
  const buffer = jsonFile(portalResults(await download(named('Download file'))));
  const choosing = page.waitForEvent('filechooser');
  await app.tap('Upload result');
  expect(await (await choosing).element().getAttribute('accept')).toContain('.xlsx');
  await (await choosing).setFiles({ name: 'result.json', mimeType: 'application/json', buffer });
  await expect(page.getByText('IRNs recorded: 1')).toBeVisible();

  await app.tap('Back');
  await app.tap('E-way bills');
  await page.getByRole('checkbox').click();
  await app.tap(/^Make the file/);
  await app.fill('Vehicle number', 'ka 01 ab 1234');
  expect(await download(named('Download file'))).toContain('"vehicleNo":"KA01AB1234"');
  await app.tap(/^Enter number/);
  await app.fill('E-way bill number', '1812 3456 7890');
  await app.tap('Save');
  await app.tap('Back');
  await app.row('Lakshmi Stores').click();
  await expect(app.row('E-way bill 181234567890')).toContainText('KA01AB1234');
});
