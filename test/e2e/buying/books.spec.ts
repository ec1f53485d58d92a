import { businessApi } from '@pedhi/core/api/team/businesses';
import { dayOf } from '@pedhi/core/rules/calendar';
import { gstr2bFile, reportedBill, SUPPLIER_GSTIN } from '../../support/gstr2b.ts';
import { expect, test } from '../support/test.ts';

test('an expense reaches the cash book and GSTR-3B, and is matched with GSTR-2B', async ({
  app,
  page,
  server,
}) => {
  const business = await server.openBusiness({ apps: ['gst_invoicing'] });
  await business.owner.call(businessApi.updateBusiness, { tradeFeatures: ['buying'] });
  await app.openAs(await business.join('accountant'));
  await app.go('Cash and bank');
  await app.tap('New expense');
  await app.pick('Spent on', 'Rent');
  await app.fill('Amount paid', '1,180');
  await app.toggle('It has a GST bill');
  await app.fill('Their GSTIN', SUPPLIER_GSTIN);
  await app.fill('Bill number', '7');
  await app.tap('Save');

  await app.row('Office cash').click();
  await app.tap('Edit');
  await app.fill('Opening balance', '5000');
  await app.tap('Save');
  await expect(app.row('Rent')).toContainText('₹3,820');
  await app.tap('Back');
  await app.tap('Transfer');
  await app.fill('Amount', '3000');
  await app.tap('Save');
  await expect(app.row('Office cash')).toContainText('₹820');

  await app.go('Reports');
  await app.row('GSTR-3B').click();
  await app.tap(/^Enter the portal/);
  await app.fill('IGST', '20');
  await app.tap('Save');
  await expect(app.fact('Credit carried forward').first()).toContainText('₹200');

  await app.tap('Match GSTR-2B');
  const [year, month, day] = dayOf(new Date()).split('-');
  const buffer = gstr2bFile(month + year, { b2b: [reportedBill('RA/007', `${day}-${month}-${year}`, 1000)] });
  const choosing = page.waitForEvent('filechooser');
  await app.tap('Upload GSTR-2B');
  await (await choosing).setFiles({ name: 'returns.json', mimeType: 'application/json', buffer });
  await app.row('To confirm').click();
  await app.tap('They are the same');
  await expect(app.row('RA/007')).toContainText('Confirmed');
});
