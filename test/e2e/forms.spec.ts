import { expect, test } from './support/test.ts';

async function typeProduct(app, sku) {
  await app.fill('Name', 'Filter Coffee');
  await app.fill('SKU', sku);
  await app.fill('HSN code', '0901');
  await app.fill('Price', '₹1,250.50');
  await app.choose('5%');
}

test("a form shows its own and the server's objections beside the field, and keeps what was typed", async ({
  app,
  server,
}) => {
  const business = await server.openBusiness();
  await business.addProduct({ sku: 'COFFEE' });
  await app.openAs(business.owner);
  await app.go('Products');
  await app.tap('New product');
  await app.tap('Save');
  await expect(app.text('This is required.').first()).toBeVisible();

  await typeProduct(app, 'coffee');
  await app.tap('Save');
  await expect(app.text('Another product already has the SKU coffee.')).toBeVisible();
  await expect(app.field('Price')).toHaveValue('₹1,250.50');

  await app.fill('SKU', 'COFFEE-2');
  await app.tap('Save');
  await expect(app.row('Filter Coffee')).toContainText('₹1,250.50');
});

test('leaving a form with typed text asks first', async ({ app, server }) => {
  const business = await server.openBusiness();
  await app.openAs(business.owner, '/product/new');
  await typeProduct(app, 'COFFEE');
  await app.go('More');
  await app.tap('Not now');
  await expect(app.field('Name')).toHaveValue('Filter Coffee');

  await app.go('More');
  await app.tap('Discard');
  await expect(app.heading('More')).toBeVisible();
});
