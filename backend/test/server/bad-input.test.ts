import { API_ROOT, takesJson, toRequest } from '@pedhi/core/api/endpoint';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { EFFORT } from '../../../test/support/effort.ts';
import { badRequests, ODD_TEXT, oddRequests, passesCheck, stretchAll } from '../support/bad-input.ts';
import { api } from '../support/sample-business.ts';
import { NEW_ID } from '../support/sample-values.ts';
import { sampleRequests } from '../support/sample-requests.ts';
import { mayWrite, partsOf, sampleServer, withPart } from '../support/sample-server.ts';

const server = sampleServer();

/** Of the cases that differ in one field, this many are drawn for each sample, by SEED. A release draws more. */
const DRAWN = 2 * EFFORT;
const ENDPOINTS = Object.values(api);

function drawFrom(cases, count = DRAWN) {
  const size = Math.min(count, cases.length);
  return fc.sample(fc.subarray(cases, { minLength: size, maxLength: size }), 1)[0];
}

/** One reader takes every endpoint's body and address, so some of the endpoints show that it refuses a malformed one. */
const someOf = (endpoints) => drawFrom(endpoints, DRAWN * 15);

let samples;
beforeAll(() => void (samples = sampleRequests(server.ours)));

const sampleOf = (endpoint) => toRequest(endpoint, samples[endpoint.name].at(-1));

async function sendRaw({ method, url, body }, headers) {
  const response = await fetch(server.url + API_ROOT + url, {
    method,
    headers: { ...server.ours.owner.headers, ...headers },
    body: typeof body === 'string' || body instanceof Uint8Array ? body : JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

function expectAnswered({ status, body }, label, mustBeRefused = true) {
  const allowed = [400, 401, 403, 404, 409, 413, ...(mustBeRefused ? [] : [200, 201])];
  expect.soft(allowed, label).toContain(status);
  if (status >= 400)
    expect
      .soft(body, label)
      .toMatchObject({ code: expect.any(String), message: expect.stringMatching(/\S \S/) });
}

async function expectNoChange() {
  expect(await server.state.changes()).toEqual([]);
}

describe('bad and extreme values', () => {
  test.each(ENDPOINTS)('$name', async (endpoint) => {
    for (const sample of samples[endpoint.name]) {
      const paths = partsOf(sample).map(({ path }) => path);
      const bad = badRequests(endpoint, sample);
      const { together, singly } = oddRequests(endpoint, sample);
      const random =
        takesJson(endpoint) && paths.length > 0
          ? fc.sample(
              fc.tuple(fc.constantFrom(...paths), fc.jsonValue({ stringUnit: 'binary' })),
              Math.min(DRAWN, 20),
            )
          : [];
      const cases = [
        // Every bad value is put to the endpoint's check, and any that it lets by is sure to be sent.
        ...bad.filter(({ input }) => passesCheck(endpoint, input)),
        ...drawFrom(bad),
        ...together,
        ...drawFrom(singly),
        ...random.map(([path, value]) => ({
          label: JSON.stringify([path, value]),
          input: withPart(sample, path, value),
        })),
      ];
      for (const { label, input, bad: mustBeRefused = false } of cases) {
        const reply = await server.ours.owner.attempt(endpoint, input);
        expectAnswered(reply, `${endpoint.name} ${label}`, mustBeRefused);
        if (!mayWrite(endpoint)) continue;
        if (reply.status >= 400) await expectNoChange();
        if (reply.body.code !== 'bad_input') await server.state.restore();
      }
      await expectNoChange();
    }
  });

  test.each([
    ['the longest text', 'largest', ({ value }) => typeof value === 'string' && !/^20\d\d-/.test(value)],
    [
      'the largest amounts',
      'largest',
      ({ path }) => /^(amount|price|collected|counted|deposit|openingDues|creditLimit|stock)$/.test(path[0]),
    ],
    ['odd text', 'odd', ({ value }) => typeof value === 'string'],
  ])('everything can still be read after saving %s', async (_, way, chosen) => {
    const { owner } = server.ours;
    const writes = ENDPOINTS.filter(
      ({ method, name }) => method.startsWith('P') && !['deleteAccount', 'closeBusiness'].includes(name),
    );
    for (const endpoint of writes)
      for (const sample of samples[endpoint.name])
        expectAnswered(
          await owner.attempt(endpoint, stretchAll(endpoint, sample, way, chosen)),
          endpoint.name,
          false,
        );
    for (const endpoint of ENDPOINTS.filter(({ method }) => method === 'GET'))
      expectAnswered(await owner.attempt(endpoint, samples[endpoint.name][0]), endpoint.name, false);
    const shopper = await server.ours.shopperWith([server.ours.product, 2]);
    for (const path of ['', `/product/${server.ours.product.id}`, '/policies', '/cart', '/checkout'])
      expect
        .soft(await shopper.open(path), path)
        .toMatchObject({ status: 200, html: expect.not.stringContaining('<script') });
  });
});

describe('a request that is malformed as a whole is refused and changes nothing', () => {
  const takes = (field) => ENDPOINTS.filter(({ input }) => field in input.shape);

  test.each([
    ['cut short', '{"name": "Ash'],
    ['a list', '[{}]'],
    ['null', 'null'],
    ['a form', 'name=Asha&qty=2'],
    ['not UTF-8', Buffer.from('{"name": "Caf\xe9"}', 'latin1')],
    ['nested 20,000 deep', `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`],
    ['said to be gzip', '{}', { 'content-encoding': 'gzip' }],
    ['in an unknown charset', '{}', { 'content-type': 'application/json; charset=iscii' }],
  ])('a body that is %s', async (_, body, headers) => {
    for (const endpoint of someOf(ENDPOINTS.filter(takesJson)))
      expectAnswered(await sendRaw({ ...sampleOf(endpoint), body }, headers), endpoint.name);
    await expectNoChange();
  });

  test('a query key given twice', async () => {
    for (const request of someOf(ENDPOINTS).map(sampleOf))
      for (const pair of request.url.split(/[?&]/).slice(1))
        expectAnswered(
          await sendRaw({ ...request, url: `${request.url}&${pair}` }),
          `${request.url}&${pair}`,
        );
    await expectNoChange();
  });

  test.each(['%', '%E0%A4', '%ED%A0%80', '%00'])('%s in a path or a query', async (broken) => {
    for (const endpoint of someOf(ENDPOINTS.filter(({ path }) => path.includes(':'))))
      expectAnswered(
        await sendRaw({ ...sampleOf(endpoint), url: endpoint.path.replace(/:\w+/g, broken) }),
        endpoint.name,
      );
    for (const { url } of someOf(takes('limit')).map(sampleOf)) {
      expectAnswered(await sendRaw({ url: url.replace('limit=', `limit=${broken}`) }), url);
      // A search for "5%" that was sent without encoding is still a search.
      expectAnswered(await sendRaw({ url: url.replace('q=', `q=5${broken}`) }), url, broken === '%00');
    }
    await expectNoChange();
  });

  test('a cursor that the server did not give', async () => {
    const encode = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');
    const malformed = [
      null,
      {},
      [],
      [1e308],
      [1.5],
      ['\u0000', NEW_ID],
      ['\ud800', NEW_ID],
      ['a', 'b'],
      ['2026-02-30', 1],
    ];
    const exports = [['a', 'b'], ['\u0000', NEW_ID], []].map((after) => ({ table: 'orders', after }));
    const possible = [[2 ** 53 - 1], [ODD_TEXT, NEW_ID], [1 - 2 ** 53, NEW_ID], ['2099-12-31', 2 ** 53 - 1]];
    for (const endpoint of takes('cursor')) {
      const [sample] = samples[endpoint.name];
      for (const position of [...malformed, ...exports, ...possible]) {
        const reply = await server.ours.owner.attempt(endpoint, { ...sample, cursor: encode(position) });
        // A phone whose cursor is no good is sent everything afresh.
        const mustBeRefused = !possible.includes(position) && !endpoint.path.startsWith('/sync/');
        expectAnswered(reply, `${endpoint.name} ${JSON.stringify(position)}`, mustBeRefused);
      }
    }
    await expectNoChange();
  });

  test('an upload that is empty, cut short or noise', async () => {
    const noise = fc.sample(fc.uint8Array({ minLength: 200, maxLength: 400 }), 3);
    for (const endpoint of takes('file')) {
      const [sample] = samples[endpoint.name];
      const start = sample.file.subarray(0, 20);
      for (const file of [Buffer.alloc(0), start, ...noise, Buffer.concat([start, noise[0]])]) {
        const reply = await server.ours.owner.attempt(endpoint, { ...sample, file });
        // An import answers a file that it can read with the rows that are wrong.
        expectAnswered(reply, endpoint.name, !reply.body.errorCount);
      }
    }
    await expectNoChange();
  });
});
