import { expect, test } from './support/test.ts';

async function withProducts(server, count) {
  const business = await server.openBusiness();
  const names = Array.from({ length: count }, (_, place) => `Soap ${String(place + 1).padStart(3, '0')}`);
  await Promise.all(names.map((name) => business.addProduct({ name })));
  return business;
}

for (const role of ['store_manager', 'salesperson']) {
  test(`a ${role}'s list scrolls through its pages, and a search starts again from the top`, async ({
    app,
    server,
  }) => {
    const business = await withProducts(server, 70);
    await app.openAs(await business.join(role), '/products');
    await app.row('Soap 001').hover();
    await expect(async () => {
      await app.page.mouse.wheel(0, 1500);
      await expect(app.row('Soap 070')).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0] });

    await app.fill('Search', 'soap');
    await expect(app.row('Soap 001')).toBeInViewport();
  });
}

test('a covered list asks for nothing, and catches up when it is uncovered', async ({ app, server }) => {
  const business = await withProducts(server, 1);
  await app.openAs(business.owner, '/products');
  await app.row('Soap 001').click();
  const asked = [];
  app.page.on('request', (request) => asked.push(new URL(request.url()).pathname));

  await app.tap(/^Edit/);
  await app.fill('Name', 'Neem Soap');
  await app.tap('Save');
  await expect(app.text('Neem Soap')).toBeVisible();
  expect(asked).not.toContain('/api/v1/products');

  await business.addProduct({ name: 'Rose Soap' });
  await app.tap('Back');
  await expect(app.row('Neem Soap')).toBeVisible();
  await expect(app.row('Rose Soap')).toBeVisible();
  expect(asked).toContain('/api/v1/products');
});

test('a filter that a link chose is in sight', async ({ app, server }) => {
  await app.openAs((await server.openBusiness()).owner, '/orders?status=cancelled');
  await expect(app.page.getByRole('radio', { name: 'Cancelled', checked: true })).toBeInViewport({
    ratio: 1,
  });
});
