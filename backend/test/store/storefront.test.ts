import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { openStore } from '../../../test/support/store.ts';
import { asBusiness } from '../../src/features/team/businesses/businesses.ts';
import { categoriesOnSale, shelfOf } from '../../src/features/store/store/shelves.ts';
import { networkOf } from '../../src/http/network.ts';
import { testServer } from '../support/server.ts';

const server = testServer();

const namesOn = ({ html }) => [...html.matchAll(/<h3>(.*?)<\/h3>/g)].map(([, name]) => name);
const linkOn = ({ html }, rel) =>
  new RegExp(`rel="${rel}" href="[^?]*([^"]+)`).exec(html)?.[1].replaceAll('&amp;', '&');

const fillShelves = (store, count) =>
  server.sql(
    `insert into products (business_id, name, sku, hsn, unit, price, gst_rate, stock, listed_in_store, category)
     select $1, 'Item ' || lpad(n::text, 5, '0') || ' ' || md5(n::text), n, '3401', 'pcs', 9900 + n, 18, 50, true, 'Shelf ' || n % 12
     from generate_series(1, $2::int) n`,
    [store.id, count],
  );

test('the shelves show listed products at their price with tax, by category and by search', async () => {
  const store = await openStore(server);
  await store.list({ name: 'Sandal Soap', category: 'Bath' });
  await store.list({ name: 'Neem Soap 100%', category: 'Bath', openingStock: 0 });
  await store.list({
    name: 'Filter Coffee',
    category: 'Tea & Coffee',
    price: 420_00,
    priceIncludesTax: true,
  });
  await store.addProduct({ name: 'Trade Soap', category: 'Wholesale' });
  const { open } = store.shopper();

  const front = await open('');
  expect(namesOn(front)).toEqual(['Filter Coffee', 'Neem Soap 100%', 'Sandal Soap']);
  for (const text of ['₹118', '₹420', 'Sold out', 'GSTIN 29ABCDE1234F1Z5'])
    expect(front.html).toContain(text);
  expect(front.html).not.toContain('Wholesale');
  expect(namesOn(await open('?category=Tea+%26+Coffee'))).toEqual(['Filter Coffee']);
  expect(namesOn(await open('?q=SOAP+sandal'))).toEqual(['Sandal Soap']);
  expect(namesOn(await open('?q=tea'))).toEqual(['Filter Coffee']);
  expect(namesOn(await open('?q=%25'))).toEqual(['Neem Soap 100%']);
  expect((await open('?q=kerosene')).html).toContain('Nothing matches');
});

test('pages lead forward and back through every product once', async () => {
  const store = await openStore(server);
  await fillShelves(store, 60);
  const { open } = store.shopper();
  const first = await open('');
  const second = await open(linkOn(first, 'next'));
  const third = await open(linkOn(second, 'next'));
  expect(new Set([first, second, third].flatMap(namesOn)).size).toBe(60);
  expect(linkOn(third, 'next')).toBeUndefined();
  expect(namesOn(await open(linkOn(third, 'prev')))).toEqual(namesOn(second));
  expect(linkOn(await open(linkOn(second, 'prev')), 'prev')).toBeUndefined();
});

test('among 20,000 products a page is under 30 KB compressed, and reads only the rows it shows', async () => {
  const store = await openStore(server);
  await fillShelves(store, 20_000);
  await server.sql('analyze products');
  const { html, headers } = await store.shopper().open('');
  const styles = await (await fetch(server.url + /stylesheet" href="([^"]+)/.exec(html)[1])).text();
  expect(headers.get('content-encoding')).toBeTruthy();
  expect(gzipSync(html + styles).length).toBeLessThan(30_000);

  await asBusiness(server.services, store.id, async (scope) => {
    const counted = sql`select seq_tup_read + idx_tup_fetch as count from pg_stat_xact_user_tables where relname = 'products'`;
    const rowsRead = async () => (await scope.db.execute(counted)).rows[0].count;
    const before = await rowsRead();
    expect(await categoriesOnSale(scope)).toHaveLength(12);
    const { items } = await shelfOf(scope, { category: 'Shelf 7' });
    await shelfOf(scope, { after: items.at(-1).id });
    await shelfOf(scope, { before: items.at(-1).id });
    expect((await rowsRead()) - before).toBeLessThan(500);
  });
});

test("the merchant's and the shopper's text stays text, under a policy that runs no script", async () => {
  const markup = '"><script>alert(1)</script><b>x</b>';
  const store = await openStore(server, { storeName: markup, tagline: markup, returnPolicy: markup });
  const product = await store.list({ name: markup, category: markup, description: markup });
  const { shopper, link, ...order } = await store.sell([[product]], { name: markup, address: markup });
  await store.invoice(order);
  await shopper.add(product);

  const paths = [
    '',
    `?q=${encodeURIComponent(markup)}`,
    `/product/${product.id}`,
    '/cart',
    '/policies',
    link,
    `${link}/invoice`,
  ];
  const pages = [
    await shopper.checkOut({ address: markup, phone: markup }),
    ...(await Promise.all(paths.map((path) => shopper.open(path)))),
  ];
  for (const { html, headers } of pages) {
    expect(html).toContain('&lt;script');
    expect(html).not.toMatch(/<script|<b>x/);
    expect(headers.get('content-security-policy')).toContain("default-src 'none'");
    expect(headers.get('content-security-policy')).not.toContain('script-src');
  }
});

test('a shopper who chooses Hindi keeps it', async () => {
  const { open } = (await openStore(server)).shopper();
  await open('?lang=hi');
  expect((await open('/cart')).html).toContain('आपका कार्ट खाली है');
});

test('mangled links and forms get a page, never a fault', async () => {
  const store = await openStore(server);
  const product = await store.list();
  const { open } = store.shopper();
  expect((await open('?q=%00&after=x&category=a&category=b&lang=xx')).status).toBe(200);
  const lost = [
    '/product/x',
    `/product/${randomUUID()}`,
    '/product/%E0',
    `/order/${'a'.repeat(40)}`,
    '/nowhere',
  ];
  for (const path of [
    ...lost,
    ...['no-such-store', '%00', '_/fonts/x', '_/styles/red.css', '_/pictures/a/b.jpg'].map(
      (end) => `${server.url}/store/${end}`,
    ),
  ])
    expect(await open(path)).toMatchObject({ status: 404, html: expect.stringContaining('could not find') });
  for (const qty of ['', '-1', '1.5', 'NaN', 'x'.repeat(40_000)])
    expect((await open('/cart', { productId: product.id, qty })).status).toBe(400);
  expect((await open('/checkout', {})).status).toBe(400);
  expect(
    (await open('/cart', { productId: product.id, qty: '1', back: `${server.url}/elsewhere` })).url,
  ).toBe(`${store.url}/cart`);
  expect((await store.shopper({ 'sec-fetch-site': 'cross-site' }).add(product)).status).toBe(400);
});

test("an IPv6 subscriber's addresses count as one network", () => {
  expect(networkOf({ ip: '2001:db8::1' })).toBe(networkOf({ ip: '2001:0db8:0:0:a:b:c:d' }));
  expect(networkOf({ ip: '2001:db8::1' })).not.toBe(networkOf({ ip: '2001:db8:0:1::1' }));
  expect(networkOf({ ip: '::ffff:192.0.2.1' })).toBe('192.0.2.1');
});
