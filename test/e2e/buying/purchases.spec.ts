import { businessApi } from '@pedhi/core/api/team/businesses';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { chooseFile } from '../support/import.ts';
import { expect, test } from '../support/test.ts';

test('goods come before their bill, which is then entered, partly returned and paid', async ({
  app,
  anotherPhone,
  server,
}) => {
  const { owner, join, addProduct } = await server.openBusiness();
  await owner.call(businessApi.updateBusiness, { tradeFeatures: ['buying'] });
  const { id } = await addProduct({ openingStock: 0 });
  const stock = async () => (await owner.call(productApi.getProduct, { id })).stock;

  const manager = await anotherPhone();
  await manager.openAs(await join('store_manager'), `/product/${id}`);
  await manager.tap('Add stock');
  await manager.tap(/^Supplier: /);
  await manager.tap('New supplier');
  await manager.fill('Name', 'Mysore Soap Works');
  await manager.fill(/^GSTIN/, '29AABCR1718E1ZL');
  await manager.tap('Add supplier');
  await manager.fill('Quantity', '10');
  await manager.tap('Add to stock');
  await expect(manager.text('Awaits its bill').first()).toBeVisible();

  await app.openAs(await join('accountant'), '/purchases');
  await app.tap('New purchase bill');
  await app.pick('Supplier', 'Mysore');
  await app.fill('Their bill number', 'MSW/42');
  await app.tap('From a spreadsheet');
  await chooseFile(app, 'Choose a file', 'Item,Qty,PTS\nSandal Soap,10,50');
  await app.tap('Change columns');
  await app.row('PTS').last().click();
  await app.tap('Rate');
  await app.tap('Done');
  await app.tap('Use 1 line');
  await app.tap('Save');
  await expect(app.text('came on GR-1')).toBeVisible();
  await app.row('GR-1').click();
  await expect(app.row('GR-1')).toBeChecked();
  await app.fill('CGST', '45.01');
  await app.tap('Save');
  await expect(app.fact('CGST')).toContainText('₹45.01');
  expect(await stock()).toBe(10);

  await app.tap('Return goods');
  await app.fill('Quantity', '2');
  await app.tap('Return goods');
  await expect(app.text('PR-1').first()).toBeVisible();
  await app.tap('Back');
  await app.tap('Pay ₹472');
  await app.tap('Save');
  await expect(app.text(/^Paid$/).first()).toBeVisible();
  expect(await stock()).toBe(8);
});
