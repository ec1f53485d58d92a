import { gzipSync } from 'node:zlib';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../../../dev/server/client.ts';
import { startDevServer } from '../../../dev/server/dev-server.ts';
import { devSettings } from '../../../dev/server/dev-settings.ts';
import { newEmail } from '../../../test/support/business.ts';
import { openStore } from '../../../test/support/store.ts';
import { readSettings } from '../../src/settings.ts';
import { line, openBilling } from '../support/billing.ts';
import { api } from '../support/sample-business.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();

async function anotherServer(settings) {
  const { url, close } = await startDevServer({ databaseUrl: server.databaseUrl, settings });
  onTestFinished(close);
  return url;
}

describe('each limit lets through what is at it, and refuses what is just past it', () => {
  let business;
  beforeAll(async () => void (business = await openBilling(server)));

  const customerWith = (extra) => `{"name":"Balaji Mart","stateCode":"29","extra":${extra}}`;
  async function post(body, headers) {
    const response = await fetch(`${server.url}/api/v1/customers`, {
      method: 'POST',
      headers: { ...business.owner.headers, ...headers },
      body,
    });
    return { status: response.status, body: await response.json() };
  }

  test('a body of 1 MB, counted after it is unzipped', async () => {
    const ofSize = (bytes) => customerWith(1).padEnd(bytes);
    expect((await post(ofSize(2 ** 20))).status).toBe(201);
    expect(await post(ofSize(2 ** 20 + 1))).toMatchObject(refused(413, 'too_large'));
    expect(await post(gzipSync(ofSize(2 ** 22)), { 'content-encoding': 'gzip' })).toMatchObject(
      refused(413, 'too_large'),
    );
  });

  test.each(['importProducts', 'importCustomers', 'setStoreLogo', 'addPhoto'])(
    'a file of 10 MB, for %s',
    async (name) => {
      const upload = (bytes) =>
        business.owner.attempt(api[name], { id: business.id, file: Buffer.alloc(bytes, 0xff) });
      expect((await upload(10 * 2 ** 20)).status).toBe(400);
      expect(await upload(10 * 2 ** 20 + 1)).toMatchObject(refused(413, 'too_large'));
    },
  );

  test('16 levels of nesting, not counting brackets in text', async () => {
    const levels = (count) => customerWith('['.repeat(count - 1) + ']'.repeat(count - 1));
    expect((await post(levels(16))).status).toBe(201);
    expect((await post(customerWith(JSON.stringify('\\"[{'.repeat(99))))).status).toBe(201);
    expect(await post(levels(17))).toMatchObject(refused(413, 'nested_too_deeply'));
    // This is not even JSON, so it was refused before it was parsed.
    expect(await post('['.repeat(2 ** 20))).toMatchObject(refused(413, 'nested_too_deeply'));
  });

  test('40,000 values in a body, which is more than any endpoint takes', async () => {
    const values = (count) => customerWith(JSON.stringify(Array(count - 3).fill(0)));
    expect((await post(values(40_000))).status).toBe(201);
    expect(await post(values(40_001))).toMatchObject(refused(413, 'too_many_values'));

    const mostIn = ({ properties = {}, items, maxItems = Infinity, anyOf = [] }) =>
      Math.max(
        items ? maxItems * (1 + mostIn(items)) : 0,
        Object.values(properties).reduce((sum, inner) => sum + 1 + mostIn(inner), 0),
        ...anyOf.map(mostIn),
      );
    for (const { name, input } of Object.values(api))
      expect
        .soft(mostIn(input.toJSONSchema({ io: 'input', unrepresentable: 'any' })), name)
        .toBeLessThan(40_000);
  });

  test('500 lines on an order or an invoice', async () => {
    const { id: productId } = await business.addProduct({ openingStock: 500 });
    const tryToOrder = (lines) =>
      business.owner.attempt(api.createOrder, { customerId: business.customer.id, lines });
    for (const send of [tryToOrder, business.tryToBill]) {
      expect((await send(Array(500).fill(line({ productId })))).body.lines).toHaveLength(500);
      expect((await send(Array(501).fill(line({ productId })))).body.message).toBe(
        'lines: At most 500 are allowed.',
      );
    }
  });

  test('₹1,000 crore on one payment or document', async () => {
    const most = 1000 * 1e7 * 100;
    const pay = (amount) =>
      business.owner.attempt(api.createPayment, { customerId: business.customer.id, amount, method: 'bank' });
    expect((await pay(most)).body.amount).toBe(most);
    expect(await pay(most + 1)).toMatchObject(refused(400, 'bad_input'));
    const untaxed = line({ unitPrice: most, gstRate: 0 });
    expect((await business.bill([untaxed])).total).toBe(most);
    for (const lines of [
      [untaxed, line()],
      [line({ unitPrice: most })],
      Array(500).fill({ ...untaxed, qty: 1e9 }),
    ])
      expect(await business.tryToBill(lines)).toMatchObject(refused(400, 'total_too_large'));
  });

  test('500 records on a page, and 50 unless asked', async () => {
    const { owner } = await server.openBusiness();
    const rows = Array.from({ length: 501 }, (_, index) => `Outlet ${index},29`);
    await owner.call(api.importCustomers, { file: Buffer.from(['Name,State', ...rows].join('\n')) });
    expect((await owner.call(api.listCustomers, {})).items).toHaveLength(50);
    expect((await owner.call(api.listCustomers, { limit: 500 })).items).toHaveLength(500);
    for (const limit of [0, 501])
      expect(await owner.attempt(api.listCustomers, { limit })).toMatchObject(refused(400, 'bad_input'));
  });

  test('200 characters in a replay key', async () => {
    const withKey = (length) => post(customerWith(1), { 'idempotency-key': 'k'.repeat(length) });
    expect((await withKey(200)).status).toBe(201);
    expect(await withKey(201)).toMatchObject(refused(400, 'bad_replay_key'));
  });
});

test("one user's requests a minute are limited across two servers, with Retry-After", async () => {
  const urls = await times(2, () => anotherServer({ RATE_LIMIT_PER_MINUTE: '60' }));
  const business = await server.openBusiness();
  const colleague = await business.join('accountant');
  async function ask({ headers }, turn) {
    const response = await fetch(`${urls[turn % 2]}/api/v1/account`, { headers });
    return {
      status: response.status,
      wait: Number(response.headers.get('retry-after')),
      body: await response.json(),
    };
  }
  const replies = [];
  for (let turn = 0; turn < 80; turn++) replies.push(await ask(business.owner, turn));

  // Each server may let a twentieth of the limit through before it learns of the other's count.
  expect(replies.slice(0, 60).filter(({ status }) => status !== 200)).toEqual([]);
  for (const reply of replies.slice(66)) {
    expect(reply).toMatchObject({ ...refused(429, 'too_many_requests'), wait: reply.body.details?.seconds });
    expect(reply.wait).toSatisfy((seconds) => seconds >= 1 && seconds <= 60);
  }
  expect((await ask(colleague, 0)).status).toBe(200);
});

test("a store's forms are limited by network, with Retry-After", async () => {
  const store = await openStore(server);
  const { shopper, link } = await store.sell([[await store.list(), 1]]);
  await times(119, () => shopper.open('/checkout', {}));
  for (const address of ['/checkout', `${link}/cancel`]) {
    const { status, headers } = await shopper.open(address, {});
    expect(status).toBe(429);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
  }
});

describe('TRUSTED_PROXIES', () => {
  /** One network may ask for five codes for an email, so the sixth shows whether these count as one. */
  async function countAsOne(url, forwardedFor) {
    const email = newEmail();
    const ask = (index) =>
      apiClient(url, { 'x-forwarded-for': forwardedFor(index + 1) }).attempt(api.requestCode, { email });
    await times(5, ask);
    return (await ask(5)).status === 429;
  }

  test('when unset, believes a proxy on the same machine, and not what a caller told it', async () => {
    expect(await countAsOne(server.url, (index) => `192.0.2.${index}`)).toBe(false);
    expect(await countAsOne(server.url, (index) => `192.0.2.${index}, 203.0.113.9`)).toBe(true);
  });

  test('when naming another proxy, leaves X-Forwarded-For unread', async () => {
    const url = await anotherServer({ TRUSTED_PROXIES: '198.51.100.0/24' });
    expect(await countAsOne(url, (index) => `192.0.2.${index}`)).toBe(true);
  });

  test('believes what its proxies report, and not what a caller told them', async () => {
    const url = await anotherServer({ TRUSTED_PROXIES: ' loopback , 198.51.100.7' });
    expect(await countAsOne(url, (index) => `192.0.2.${index}, 198.51.100.7`)).toBe(false);
    expect(await countAsOne(url, (index) => `192.0.2.${index}, 203.0.113.9`)).toBe(true);
    expect(await countAsOne(url, (index) => `2001:db8::${index}`)).toBe(true);
    expect(await countAsOne(url, (index) => `2001:db8:${index}::1`)).toBe(false);
  });

  test.each(['true', '1', 'proxy.example.test', '10.0.0.0/99'])(
    'is named at start when it is %s',
    (TRUSTED_PROXIES) => {
      const others = { ...devSettings(server.databaseUrl, 'smtp://localhost'), PUBLIC_URL: server.url };
      expect(() => readSettings({ ...others, TRUSTED_PROXIES })).toThrow(
        /^The setting TRUSTED_PROXIES is wrong/,
      );
    },
  );
});
