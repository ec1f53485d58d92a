import { once } from 'node:events';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { apiClient, newestCode } from '../../../dev/server/client.ts';
import { openStore } from '../../../test/support/store.ts';
import { createLog } from '../../src/adapters/log.ts';
import { createApp } from '../../src/app.ts';
import { api } from '../support/sample-business.ts';
import { refused, testServer } from '../support/server.ts';

const logged = [];
const server = testServer({
  adapters: { log: createLog('info', { write: (text) => logged.push(JSON.parse(text)) }) },
});

let store;
let listener;
beforeAll(async () => {
  store = await openStore(server, { slug: 'asha' });
  // The app alone, as it ships, with no dev pages in front of it.
  listener = createApp(server.services, 'no-web-app').listen(0, '127.0.0.1');
  await once(listener, 'listening');
});
afterAll(() => listener.close().closeAllConnections());

async function send(path, options) {
  const response = await fetch(`http://127.0.0.1:${listener.address().port}${path}`, {
    redirect: 'manual',
    ...options,
  });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    text: await response.text(),
  };
}

test.each([
  ['GET', '/api/v1/health', 200],
  ['HEAD', '/api/v1/health', 200],
  ['GET', '/api/v1/products', 401],
  ['POST', '/api/v1/auth/codes', 400],
  ['OPTIONS', '/api/v1/products', 404],
  ['PUT', '/api/v1/health', 404],
  ['GET', '/api/v1/products/%', 404],
  ['GET', '/api/v2/products', 404],
  ['GET', '/', 404],
  ['POST', '/nowhere', 404],
  ['GET', '/%', 404],
  ['GET', '/.well-known/assetlinks.json', 200],
  ['GET', '/.well-known/nothing', 404],
  ['GET', '/about/privacy', 200],
  ['GET', '/about/delete-account', 200],
  ['POST', '/about/delete-account', 400],
  ['GET', '/store', 404],
  ['GET', '/store/%', 404],
  ['GET', '/store/asha', 200],
  ['GET', '/store/ASHA', 307],
  ['GET', '/store/asha/nowhere', 404],
  ['GET', '/store/_/styles/0a7d55.css', 200],
])(
  '%s %s answers %i with security headers, and is logged under its request id',
  async (method, path, status) => {
    const reply = await send(path, {
      method,
      headers: { origin: 'https://elsewhere.test', 'x-request-id': 'mine' },
    });
    expect(reply.status).toBe(status);
    expect(reply.headers).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
      'referrer-policy': 'no-referrer',
      'x-request-id': expect.stringMatching(/^[0-9a-f-]{36}$/),
      ...(!/^\/(store|about)/.test(path) && {
        'cache-control': 'no-store',
        'content-type': expect.stringContaining('application/json'),
      }),
    });
    for (const header of ['x-powered-by', 'access-control-allow-origin'])
      expect(reply.headers).not.toHaveProperty(header);
    await expect
      .poll(() => logged.filter(({ requestId }) => requestId === reply.headers['x-request-id']))
      .toMatchObject([{ method, status }]);
  },
);

describe('the log', () => {
  const PHONE = '9845012345';
  /** The next customer with this phone number makes PostgreSQL fail, and quote the row. */
  async function breakSaving() {
    await server.sql(`alter table customers add constraint broken check (phone <> '${PHONE}') not valid`);
    onTestFinished(() => server.sql('alter table customers drop constraint broken'));
  }

  test("has a fault under the request's id, while the reply tells nothing of it", async () => {
    await breakSaving();
    const body = JSON.stringify({ name: 'Priya Nair', stateCode: '29', phone: PHONE });
    const { status, headers, text } = await send('/api/v1/customers', {
      method: 'POST',
      headers: store.owner.headers,
      body,
    });
    expect([status, JSON.parse(text)]).toEqual([
      500,
      { code: 'server_fault', message: expect.not.stringContaining('broken') },
    ]);
    expect(logged.find(({ requestId }) => requestId === headers['x-request-id'])).toMatchObject({
      fault: { code: '23514' },
    });
  });

  test('holds no token, code, email, phone number, name or private link, even when things fail', async () => {
    const person = await store.join('accountant');
    const { email } = person.user;
    await person.call(api.requestPhoneCode, { phone: PHONE });
    await person.call(api.listCustomers, { q: PHONE });
    await send(`/api/v1/${email}/${PHONE}?token=${person.token}`);
    const product = await store.list();
    const { link } = await store.sell([[product, 1]], { phone: PHONE, email });
    const codes = [await newestCode(server.url, email), await newestCode(server.url, `+91${PHONE}`)];

    await breakSaving();
    await expect(store.addCustomer({ name: 'Priya Nair', phone: PHONE })).rejects.toThrow('500');
    await expect(store.sell([[product, 1]], { phone: PHONE, email })).rejects.toThrow('500');
    onTestFinished(() => vi.restoreAllMocks());
    for (const sender of [server.services.mail, server.services.sms])
      vi.spyOn(sender, 'send').mockImplementation(async ({ to, text }) => {
        codes.push(...(/\b\d{6}\b/.exec(text) ?? []));
        throw new Error(`Refused for <${to}>: ${text} ${link}`);
      });
    expect(await apiClient(server.url).attempt(api.requestCode, { email })).toMatchObject(
      refused(503, 'code_not_sent'),
    );
    expect(await person.attempt(api.requestPhoneCode, { phone: PHONE })).toMatchObject(
      refused(503, 'code_not_sent'),
    );

    const text = JSON.stringify(logged.map(({ time, pid, hostname, requestId, ...entry }) => entry));
    const secrets = [
      person.token,
      store.owner.token,
      '@example.test',
      PHONE,
      'Priya',
      link.split('/').at(-1),
      ...codes,
    ];
    expect(text).toContain('sign-in code not sent');
    expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
  });
});
