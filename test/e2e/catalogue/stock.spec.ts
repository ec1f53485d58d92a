import { businessApi } from '@pedhi/core/api/team/businesses';
import { addDays, dayOf } from '@pedhi/core/rules/calendar';
import { expect, test } from '../support/test.ts';

test('an Owner receives a batch, loads a van, counts the godown and sells from the van', async ({
  app,
  server,
}) => {
  const { owner, addProduct, addCustomer } = await server.openBusiness();
  await owner.call(businessApi.updateBusiness, { tradeFeatures: ['godowns', 'batches'] });
  await Promise.all([addProduct({ name: 'Mango Drink', openingStock: 10 }), addCustomer()]);
  await app.openAs(owner, '/products');

  await app.row('Mango Drink').click();
  await app.tap('Add stock');
  await app.fill('Quantity received', '24');
  await app.tap('Add batch and expiry');
  await app.fill('Batch number', 'rm118');
  await app.fill('Expiry', '13/27');
  await app.fill('MRP', '120');
  await app.tap('Add to stock');
  await expect(app.text('Type it as 08/27')).toBeVisible();
  await app.fill('Expiry', addDays(dayOf(new Date()), 12).split('-').reverse().join('/'));
  await app.tap('Add to stock');
  await expect(app.row('Batch RM118')).toContainText('12 days left');
  await app.tap('Back');

  await app.tap('Stock');
  await app.tap('Godowns and vans');
  await app.tap('New godown or van');
  await app.fill('Name', 'Tempo');
  await app.choose('Van');
  await app.tap('Save');
  await app.row('Tempo').waitFor();
  await app.tap('Back');
  await app.tap('Transfer');
  await app.page
    .getByRole('radiogroup', { name: 'To', exact: true })
    .getByRole('radio', { name: 'Tempo' })
    .click();
  await app.fill('Batch RM118', '6');
  await app.tap('Transfer');

  await app.tap('Count sheet');
  await app.fill('Batch RM118', '17');
  await expect(app.text('1 pc less than recorded')).toBeVisible();
  await app.tap('Save count');
  await expect(app.row('Mango Drink')).toContainText('33 pcs');

  await app.openAs(owner, '/invoice/new');
  await app.pick('Customer', 'Lakshmi');
  await app.tap('Add product');
  await app.row('Mango Drink').click();
  await app.fill('Quantity', '2');
  await app.choose('Tempo');
  await app.tap('Issue invoice');
  await app.heading('Invoice').waitFor();
  await expect(app.text(/Batch RM118/)).toBeVisible();
  await app.go('Home');
  await app.row('Batches expired or expiring soon').click();
  await expect(app.row('Mango Drink')).toContainText('21 pcs');
});
