import { expect, test } from 'vitest';
import { assetRoutes } from '../../src/storefront/routes/assets.ts';
import { cartRoutes } from '../../src/storefront/routes/cart.tsx';
import { catalogueRoutes } from '../../src/storefront/routes/catalogue.tsx';
import { orderRoutes } from '../../src/storefront/routes/orders.tsx';
import { longText, ODD_TEXT } from '../support/bad-input.ts';
import { api } from '../support/sample-business.ts';
import { NEW_ID } from '../support/sample-values.ts';
import { sampleServer } from '../support/sample-server.ts';

const server = sampleServer();

const BAD_ESCAPES = ['%', '%E0%A4', '%ED%A0%80', '%00', 'x'.repeat(5000), encodeURIComponent(ODD_TEXT)];
const BAD_VALUES = ['a\u0000b', 'x'.repeat(3000)];
const BAD_NUMBERS = ['-1', '1e308', 'NaN', 'Infinity', '0.0001', '1.5', 'two'];
const ODD_VALUES = ['', ' ', ODD_TEXT, longText(80), '9'.repeat(25), '__proto__', 'a\r\nb'];

const routesOf = (...routers) =>
  routers
    .flatMap(({ stack }) => stack)
    .map(({ route }) => ({ path: route.path, isForm: !!route.methods.post }));
const PAGES = routesOf(catalogueRoutes(), cartRoutes(), orderRoutes());

function expectPage({ status, headers, html }, label, mustBeRefused) {
  expect.soft([400, 404, 409, ...(mustBeRefused ? [] : [200])], label.slice(0, 120)).toContain(status);
  expect.soft(headers.get('content-type')).toContain('text/html');
  expect.soft(html).not.toContain('<script');
}

/** A shopper with a delivered and invoiced order, and something in their cart. */
async function regularShopper() {
  const { product, sell, deliver, owner, url } = server.ours;
  const order = await sell([[product, 50]]);
  await deliver(order);
  await owner.call(api.createInvoice, { orderId: order.id });
  await order.shopper.add(product);
  return { shopper: order.shopper, orderPath: order.link.replace(url, '') };
}

test('every page, form and asset refuses a spoiled address with a page, and changes nothing', async () => {
  const { shopper, orderPath } = await regularShopper();
  const before = await server.state.changes();
  const assets = routesOf(assetRoutes(server.services)).map(({ path }) => ({
    path,
    root: `${server.url}/store/_`,
  }));
  for (const spoiled of BAD_ESCAPES) {
    expectPage(await shopper.open(`${server.url}/store/${spoiled}`), spoiled, true);
    for (const { path, isForm, root = '' } of [...PAGES, ...assets].filter((each) => each.path.includes(':')))
      for (const pattern of new Set([path, path.replace(/^\/order\/:token(?=.*:)/, orderPath)])) {
        const address = root + pattern.replace(/:\w+/g, () => spoiled);
        const page = await shopper.open(address, isForm ? {} : undefined);
        // The way back from the gateway leads to the shopper's own list when it names an order that is not on it.
        expectPage(page, address, page.url !== `${server.ours.url}/orders`);
      }
  }
  expect(await server.state.changes()).toEqual(before);
});

test('every page copes with a spoiled query or cookie', async () => {
  const { shopper, orderPath } = await regularShopper();
  const before = await server.state.changes();
  const keys = ['q', 'category', 'after', 'before', 'lang', 'pin'];
  const queries = [...BAD_ESCAPES.map((value) => value.slice(0, 300)), NEW_ID].map((value) =>
    keys.map((key) => `${key}=${value}`),
  );
  const cookies = ['%', 's:a.b', 'j:{"a":1}', 's:j:[.x'].map(
    (value) => `cart=${value}; orders=${value}; lang=${value}`,
  );
  for (const { path } of PAGES.filter(({ isForm }) => !isForm)) {
    const address = path.replace('/order/:token', orderPath).replace(':id', server.ours.product.id);
    const whole = [...queries.map((pairs) => pairs.join('&')), 'q=a&q=b&lang=hi&lang=en&category[x]=1'];
    for (const query of path === '/' ? [...whole, ...queries.flat()] : whole)
      expectPage(await shopper.open(`${address}?${query}`), `${path}?${query}`, false);
    for (const cookie of cookies)
      expectPage(await server.ours.shopper({ cookie }).open(address), `${path} ${cookie}`, false);
  }
  expect(await server.state.changes()).toEqual(before);
});

/** For each form, its fields as a browser would send them. */
const FORMS = {
  '/cart': () => ({ productId: server.ours.product.id, qty: '2', back: '' }),
  '/coupon': () => ({ code: 'WELCOME' }),
  '/checkout': async (shopper) => {
    await shopper.add(server.ours.product);
    return shopper.fillCheckout({ email: 'priya@example.test' });
  },
  '/order/:token/return': () => ({ id: crypto.randomUUID(), type: 'return', reason: 'Torn', 'qty-0': '1' }),
  '/order/:token/pay': () => ({}),
  '/order/:token/cancel': () => ({}),
};

test.each(PAGES.filter(({ isForm }) => isForm))(
  'the form at $path refuses bad values and changes nothing',
  async ({ path }) => {
    const { shopper, orderPath } = await regularShopper();
    const { owner, orders } = server.ours;
    const address = path.replace('/order/:token', orderPath);
    let form = await FORMS[path](shopper);
    let before = await server.state.changes();
    for (const field of Object.keys(form)) {
      const bad = /^(qty|total|phone|pinCode)/.test(field) ? [...BAD_VALUES, ...BAD_NUMBERS] : BAD_VALUES;
      for (const value of [...bad, ...ODD_VALUES]) {
        const page = await shopper.open(address, { ...form, [field]: value });
        // A way back that is not one of the store's pages is ignored.
        expectPage(page, `${field} = ${JSON.stringify(value)}`, bad.includes(value) && field !== 'back');
        if (page.status >= 400) {
          expect.soft(await server.state.changes(), field).toEqual(before);
          continue;
        }
        // Orders that wait unpaid would soon meet the store's caps.
        if (path === '/checkout') await owner.call(api.cancelOrder, (await orders())[0]);
        form = await FORMS[path](shopper);
        before = await server.state.changes();
      }
      await server.sql('delete from accounts.rate_limits');
    }
  },
);

test('a form with repeated, nested or far too many fields is refused', async () => {
  const { shopper, orderPath } = await regularShopper();
  const before = await server.state.changes();
  for (const path of ['/cart', '/checkout', '/order/:token/return']) {
    const fields = Object.entries(await FORMS[path](shopper));
    for (const spoiled of [
      [...fields, ...fields],
      fields.map(([name, value]) => [name + '[a]'.repeat(100), value]),
      [...fields, ...Array(2000).fill(['a', '1'])],
      [...fields, ['padding', 'x'.repeat(33 * 1024)]],
    ])
      expectPage(await shopper.open(path.replace('/order/:token', orderPath), spoiled), path, true);
  }
  for (const position of ['-1', '1e308', 'x', '7', '0.5']) {
    const form = { ...FORMS['/order/:token/return'](), [`qty-${position}`]: '1' };
    expectPage(await shopper.open(`${orderPath}/return`, form), position, true);
  }
  expect(await server.state.changes()).toEqual(before);
});

test('the largest price, quantity and shipping charge together are refused at checkout', async () => {
  const { owner, list, shopperWith } = server.ours;
  await owner.call(api.updateStoreSettings, { maxQtyPerItem: 10_000, shippingCharge: 1e12 });
  const shopper = await shopperWith([await list({ price: 1e12, gstRate: 40, openingStock: 1e9 }), 10_000]);
  const before = await server.state.changes();
  expect(await shopper.checkOut()).toMatchObject({
    status: 400,
    html: expect.stringContaining('1,000 crore'),
  });
  expect(await server.state.changes()).toEqual(before);
});
