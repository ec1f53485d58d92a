import { expect, test } from './support/test.ts';

const GAP = 8;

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

/** The rows in sight are numbered in a run, evenly spaced, from the top of the list to its foot. */
async function expectFilled(app, first) {
  await expect(async () => {
    const { frame, rows } = await app.row('Soap').evaluateAll((all) => {
      const boxOf = (element) => element.getBoundingClientRect().toJSON();
      return {
        frame: boxOf(all[0].parentElement.closest('[tabindex]')),
        rows: all.map((row) => ({ ...boxOf(row), number: Number(/Soap (\d{3})/.exec(row.textContent)[1]) })),
      };
    });
    const seen = rows
      .filter((row) => row.bottom > frame.top && row.top < frame.bottom)
      .sort((a, b) => a.top - b.top);
    expect(seen[0].top).toBeLessThanOrEqual(frame.top + GAP);
    expect(seen.at(-1).bottom).toBeGreaterThanOrEqual(frame.bottom - GAP);
    expect(seen.map(({ number }) => number)).toEqual(
      seen.map((_, place) => (first ?? seen[0].number) + place),
    );
    expect(new Set(seen.slice(1).map(({ top }, above) => top - seen[above].bottom))).toEqual(new Set([GAP]));
  }).toPass({ timeout: 20_000 });
}

test('a list has no gap as it is searched, the window grows and it is scrolled', async ({ app, server }) => {
  const business = await withProducts(server, 70);
  await app.openAs(await business.join('salesperson'), '/products');
  await expectFilled(app, 1);

  await app.fill('Search', 'soapx');
  await expect(app.text('No match')).toBeVisible();
  await expect(app.row('Soap')).toHaveCount(0);
  await app.page.keyboard.press('Backspace');
  await expectFilled(app, 1);
  await app.tap('Clear search');
  await expect(app.field('Search')).toHaveValue('');
  await app.page.setViewportSize({ width: 390, height: 1200 });
  await expectFilled(app, 1);

  await app.row('Soap 001').hover();
  for (const distance of [10, 90, 300, 900, -900, -400]) {
    await app.page.mouse.wheel(0, distance);
    await expectFilled(app);
  }
  await app.fill('Search', 'soap 042');
  await app.row('Soap 042').click();
  await expect(app.heading('Product')).toBeVisible();
  await expect(app.text('Soap 042')).toBeVisible();
});

test('a short picker also starts a search from the top', async ({ app, server }) => {
  await app.openAs((await server.openBusiness()).owner, '/customer/new');
  await app.tap(/^State: /);
  await app.row('Andhra Pradesh').hover();
  await app.page.mouse.wheel(0, 900);
  await expect(app.row('Andhra Pradesh')).not.toBeInViewport();
  await app.fill('Search', 'a');
  await expect(app.row('Andhra Pradesh')).toBeInViewport();
});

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
