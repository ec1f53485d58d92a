import { productApi } from '@pedhi/core/api/catalogue/products';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { businessApi } from '@pedhi/core/api/team/businesses';
import { openBeat } from '../../support/field.ts';
import { expect, test } from '../support/test.ts';

test('a scheme is set up, and met with no signal and no extra tap on a form that shows seven products', async ({
  app,
  server,
}) => {
  const { page } = app;
  const { owner, seller, product, outlet, addProduct } = await openBeat(server);
  await owner.call(businessApi.updateBusiness, { tradeFeatures: ['packs', 'schemes'] });
  await owner.call(productApi.updateProduct, { id: product.id, mrp: 125_00, company: 'Neem Works' });
  for (let size = 1; size <= 8; size++)
    await addProduct({
      name: `Assam Tea ${size}00 g`,
      mrp: 130_00,
      company: 'Hill Tea',
      barcode: `890${size}`,
      packSize: size % 2 ? 12 : null,
    });
  await owner.call(orderApi.createOrder, {
    customerId: outlet.id,
    lines: [{ productId: product.id, qty: 6 }],
  });

  await app.openAs(owner, '/schemes');
  await app.tap('New scheme');
  await app.fill('Name', 'Soap offer');
  await app.pick('Product', 'Sandal Soap');
  await app.fill('Buy', '10');
  await app.fill('Get free', '1');
  await app.tap('Save');
  await expect(app.row('Soap offer')).toContainText('10 + 1');

  await page.setViewportSize({ width: 390, height: 844 });
  await app.openAs(seller, '/sync');
  await expect(app.fact('Products on this phone')).toContainText('9');
  await app.go('My day');
  await expect(app.row('Lakshmi Stores')).toBeVisible();
  await page.context().setOffline(true);
  await app.go('Orders');
  await app.tap('New order');
  await app.pick('Customer', 'Lakshmi');
  await expect(app.text('10 + 1 · Last 6 · 100 in stock')).toBeVisible();
  await expect(app.text('Assam Tea 600 g')).toBeInViewport({ ratio: 1 });
  await expect(app.field('Assam Tea 600 g')).toBeInViewport({ ratio: 1 });
  await app.fill('Sandal Soap', '8');
  await expect(app.text('2 more for 1 free')).toBeVisible();
  await app.fill('Sandal Soap', '20');

  await app.tap('Scan a barcode');
  await page.getByLabel('Barcode in view').fill('8907');
  await page.keyboard.press('Enter');
  await expect(app.field('Sandal Soap')).toBeHidden();
  await app.fill('Cases of Assam Tea 700 g', '1');
  await app.tap('Save order');
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await owner.call(productApi.getProduct, product)).stock, { timeout: 60_000 })
    .toBe(78);

  const [taken] = (await owner.call(orderApi.listOrders, {})).items;
  await app.openAs(owner, `/order/${taken.id}/edit`);
  await app.fill('Sandal Soap', '90');
  await expect(app.text(/9 free.* · 100 in stock/)).toBeVisible();
});
