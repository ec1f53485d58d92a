import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { api } from '../support/sample-business.ts';
import { NEW_ID } from '../support/sample-values.ts';
import { sampleRequests } from '../support/sample-requests.ts';
import { mayWrite, partsOf, sampleServer, withPart } from '../support/sample-server.ts';

const server = sampleServer({ neighbour: true });

const ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/;
const isId = (value) => typeof value === 'string' && ID.test(value) && value !== NEW_ID;
const partAt = (input, path) => path.reduce((part, key) => part[key], input);

/** In a list, their id is also put behind an item of ours, and on an item whose figures are all zero. */
function waysToPlace(input, path, id) {
  const swapped = withPart(input, path, id);
  const depth = path.indexOf('0');
  if (depth < 0) return [swapped];
  const list = path.slice(0, depth);
  const [[ours], [theirs]] = [partAt(input, list), partAt(swapped, list)];
  const zeroed = JSON.parse(JSON.stringify(theirs), (_, value) => (typeof value === 'number' ? 0 : value));
  return [swapped, withPart(input, list, [ours, theirs]), withPart(input, list, [ours, zeroed])];
}

/** Our samples, each with one id replaced by that of their record of the same kind and state. */
function mixedRequests() {
  const theirs = sampleRequests(server.theirs);
  return Object.entries(sampleRequests(server.ours)).flatMap(([name, inputs]) =>
    inputs.flatMap((input, index) => {
      const ids = partsOf(input).filter(({ value }) => isId(value));
      const mixed = ids.flatMap(({ path }) =>
        waysToPlace(input, path, partAt(theirs[name][index], path)).map((each) => [path.join('.'), each]),
      );
      // A notice that is wholly theirs is signed by their gateway, and is theirs to send.
      if (ids.length > 1 && name !== 'takeCardNotice') mixed.push(['every id', theirs[name][index]]);
      return mixed.map(([field, each]) => ({ endpoint: api[name], field, input: each }));
    }),
  );
}

const isFilter = ({ method, path, name }) =>
  method === 'GET' && !path.includes(':') && /^(list|getLoadSheet)/.test(name);

test("another business's id is refused in any field, or as a filter matches nothing, and changes nothing", async () => {
  const requests = mixedRequests();
  expect(requests.length).toBeGreaterThan(200);
  for (const { endpoint, field, input } of requests) {
    const where = `${endpoint.name} ${field}`;
    const { status, body } = await server.ours.owner.attempt(endpoint, input);
    if (isFilter(endpoint)) expect.soft(body.items ?? body.lines, where).toEqual([]);
    else if (endpoint.path.startsWith('/workbooks/') && status === 200)
      expect.soft((await readSheet(Buffer.from(body.content, 'base64'))).slice(1), where).toEqual([]);
    else expect.soft([400, 401, 404], where).toContain(status);
    if (!mayWrite(endpoint)) continue;
    expect.soft(await server.state.changes(), where).toEqual([]);
    if (status < 400) await server.state.restore();
  }
});

test("no request of ours reads or changes another business's rows", async () => {
  const theirIds = partsOf(sampleRequests(server.theirs))
    .map(({ value }) => value)
    .filter(isId);
  for (const [name, inputs] of Object.entries(sampleRequests(server.ours)))
    for (const input of inputs) {
      const reply = await server.ours.owner.call(api[name], input);
      const written = mayWrite(api[name]) ? await server.state.changes() : [];
      const touched = JSON.stringify([reply, written]);
      expect
        .soft(
          theirIds.filter((id) => touched.includes(id)),
          name,
        )
        .toEqual([]);
      if (mayWrite(api[name])) await server.state.restore();
    }
});

// Refusing it would tell the sender that the id is in use somewhere.
test("a new record may be given an id that another business uses, and leaves that business's record alone", async () => {
  const { ours, theirs } = server;
  const samples = sampleRequests(ours);
  for (const [name, { id }] of [
    ['createCustomer', theirs.customer],
    ['createOrder', theirs.order],
    ['createPayment', theirs.payment],
    ['handInPayment', theirs.handedIn],
    ['startDuty', theirs.duty],
  ])
    expect(await ours.owner.call(api[name], { ...samples[name][0], id })).toMatchObject({ id });
  expect((await server.state.changes()).filter((row) => row.includes(theirs.id))).toEqual([]);
});

test('a businessId in the body does not move a record to that business', async () => {
  const { ours, theirs } = server;
  const samples = sampleRequests(ours);
  for (const name of [
    'createProduct',
    'updateProduct',
    'createCustomer',
    'inviteMember',
    'updateStoreSettings',
  ]) {
    const saved = await ours.owner.call(api[name], { ...samples[name][0], businessId: theirs.id });
    expect(saved.businessId).toBe(ours.id);
  }
});

test("a store shows and sells nothing of another store's", async () => {
  const { ours, theirs } = server;
  const { link } = await theirs.sell([[theirs.product, 1]]);
  const before = await server.state.changes();
  const theirOrder = link.replace(theirs.url, '');
  const shopper = ours.shopper();
  for (const page of [
    await shopper.open(`/product/${theirs.product.id}`),
    await shopper.add(theirs.product),
    await shopper.open(theirOrder),
    await shopper.open(`${theirOrder}/cancel`, {}),
    await shopper.open(`${server.url}/store/_/pictures/${ours.id}/${theirs.photo.id}.jpg`),
  ])
    expect.soft(page.status, page.url).toBe(404);
  expect(await server.state.changes()).toEqual(before);
});
