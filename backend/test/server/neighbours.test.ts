import { setTimeout } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { holdLock, lockWaiters } from '../../../test/support/locks.ts';
import { createQueue, createTurns } from '../../src/turns.ts';
import { line, openBilling } from '../support/billing.ts';
import { api } from '../support/sample-business.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();

async function openTrader() {
  const business = await server.openBusiness({ apps: ['distribution'] });
  const add = (sku) =>
    business.owner.call(api.createProduct, {
      name: `Soap ${sku}`,
      sku,
      hsn: '3401',
      unit: 'pcs',
      price: 1000,
      gstRate: 18,
      openingStock: 100,
    });
  return { ...business, add };
}

const holdProduct = ({ id }) =>
  holdLock(server.databaseUrl, 'select from products where id = $1 for no key update', [id]);
const untilWaiting = (count) =>
  expect.poll(() => lockWaiters(server.databaseUrl), { timeout: 10_000 }).toHaveLength(count);

describe('a queue', () => {
  const limits = { running: { each: 1, all: 1 }, places: { each: 3, all: 4 }, retryAfterSeconds: 1 };

  test("takes another business before one business's backlog, and refuses past its places", async () => {
    const queue = createQueue({ ...limits, longestWaitMs: 60_000 });
    const ran = [];
    const run = (name) =>
      queue(name[0], (takeTurn) => takeTurn(() => setTimeout(1).then(() => ran.push(name)))).then(
        () => 'done',
        ({ code }) => code,
      );
    const outcomes = await Promise.all(['a1', 'a2', 'a3', 'a4', 'b1', 'c1'].map(run));
    expect(outcomes).toEqual(['done', 'done', 'done', 'busy', 'done', 'busy']);
    expect(ran).toEqual(['a1', 'b1', 'a2', 'a3']);
    expect(await run('c2')).toBe('done');
  });

  test('leaves connections for others while three businesses are stuck', async () => {
    const { connection } = createTurns(10);
    let release;
    const stuck = new Promise((resolve) => (release = resolve));
    let held = 0;
    const use = (id, work) => connection(id, (takeTurn) => takeTurn(work));
    const blocked = times(30, (index) => use('abc'[index % 3], () => (held++, stuck)));
    expect(await times(3, (index) => use('d', async () => index))).toEqual([0, 1, 2]);
    await expect.poll(() => held).toBe(8);
    release();
    await blocked;
    expect(held).toBe(30);
  });

  test('never runs what it refused for waiting too long, and lets running work finish', async () => {
    const queue = createQueue({ ...limits, longestWaitMs: 5 });
    const ran = [];
    let finish;
    const first = queue('a', (takeTurn) => takeTurn(() => new Promise((resolve) => (finish = resolve))));
    await expect(queue('b', (takeTurn) => takeTurn(async () => ran.push('late')))).rejects.toMatchObject({
      code: 'busy',
    });
    finish('done');
    expect(await first).toBe('done');
    await queue('b', (takeTurn) => takeTurn(async () => ran.push('next')));
    expect(ran).toEqual(['next']);
  });
});

test('writes that wait for a lock leave connections for other businesses, and are told to try again', async () => {
  const [{ owner, add }, neighbour] = await Promise.all([openTrader(), openTrader()]);
  const product = await add('A');
  const { release } = await holdProduct(product);
  const receive = (index) =>
    owner.attempt(
      api.receiveGoods,
      { lines: [{ productId: product.id, qty: 1 }] },
      { 'idempotency-key': `${index}` },
    );
  const replies = Array.from({ length: 12 }, (_, index) => receive(index));
  await untilWaiting(5);
  await neighbour.owner.call(api.listProducts, {});
  expect((await lockWaiters(server.databaseUrl)).length).toBeLessThanOrEqual(5);

  expect(await Promise.race(replies)).toMatchObject(refused(429, 'busy'));
  await release();
  await Promise.all(replies);
  await times(12, receive);
  expect(await owner.call(api.getProduct, { id: product.id })).toMatchObject({ stock: 112 });
});

test('confirming a draft whose product stays locked is told to try again', async () => {
  const { owner, add, addCustomer } = await openTrader();
  const product = await add('A');
  const lines = [{ productId: product.id, qty: 1 }];
  const { id } = await owner.call(api.createOrder, { customerId: (await addCustomer()).id, lines });
  await holdProduct(product);
  expect(await owner.attempt(api.confirmOrder, { id })).toMatchObject(refused(429, 'busy'));
});

test('heavy work waits without a connection, shows its progress, and past its queue is refused at once', async () => {
  const [{ owner, add }, neighbour] = await Promise.all([openTrader(), openTrader()]);
  const { release } = await holdProduct(await add('A'));
  const imported = owner.call(api.importProducts, { file: Buffer.from('SKU,Price\nA,12') });
  await untilWaiting(1);
  const exports = Array.from({ length: 8 }, () =>
    fetch(`${server.url}/api/v1/exports/products`, { headers: owner.headers }),
  );
  const refusal = await Promise.race(exports);
  expect([refusal.status, refusal.headers.get('retry-after')]).toEqual([429, '5']);
  const [progress, others] = await Promise.all([
    owner.call(api.getProgress, {}),
    neighbour.owner.call(api.getProgress, {}),
  ]);
  await neighbour.owner.call(api.exportList, { kind: 'products' });
  expect([progress.state, others.state]).toEqual(['working', 'none']);
  await release();
  expect(await imported).toMatchObject({ updated: 1 });
  expect((await Promise.all(exports)).map(({ status }) => status).sort()).toEqual([
    ...Array(7).fill(200),
    429,
  ]);
  expect(await owner.call(api.getProgress, {})).toEqual({ state: 'none', done: null });
});

test('a long invoice prints in the queue for heavy work, and a short one does not wait for it', async () => {
  const { id, owner, bill } = await openBilling(server);
  const [short, long] = [await bill(), await bill(Array.from({ length: 201 }, () => line()))];
  let finish;
  const ahead = server.services.turns.heavy(id, (takeTurn) =>
    takeTurn(() => new Promise((resolve) => (finish = resolve))),
  );
  const printed = owner.call(api.printInvoice, { id: long.id });
  await expect.poll(() => owner.call(api.getProgress, {})).toMatchObject({ state: 'waiting' });
  expect((await owner.call(api.printInvoice, { id: short.id })).content).toContain(short.number);
  finish();
  await ahead;
  expect((await printed).content).toContain(long.number);
});

test('heavy work whose caller has gone is not done, and gives up its place', async () => {
  const { id, owner } = await openTrader();
  const { heavy, heavyWork } = server.services.turns;
  let finish;
  const ahead = heavy(id, (takeTurn) => takeTurn(() => new Promise((resolve) => (finish = resolve))));
  const caller = new AbortController();
  const abandoned = times(7, () =>
    fetch(`${server.url}/api/v1/exports`, { headers: owner.headers, signal: caller.signal }).catch(() => {}),
  );
  await expect.poll(() => heavyWork.size, { timeout: 10_000 }).toBe(7);
  caller.abort();
  await abandoned;
  await owner.call(api.getBusiness, {});
  finish();
  await ahead;
  await expect.poll(() => heavyWork.size).toBe(0);
  const exported = "select from audit_entries where business_id = $1 and action = 'records_exported'";
  expect(await server.sql(exported, [id])).toEqual([]);
  await times(8, () => owner.call(api.exportList, { kind: 'products' }));
});

describe('while an import is at work', () => {
  /** Two products in order of id, and an import of new prices that has planned and is waiting to lock the first. */
  async function importUnderWay() {
    const business = await openTrader();
    const [first, second] = (await Promise.all(['A', 'B'].map(business.add))).sort((a, b) =>
      a.id < b.id ? -1 : 1,
    );
    const { release } = await holdProduct(first);
    const file = Buffer.from('SKU,Price\nA,12\nB,12');
    const reply = business.owner.attempt(api.importProducts, { file });
    await untilWaiting(1);
    const finish = () => release().then(() => reply);
    return {
      ...business,
      second,
      finish,
      read: () => business.owner.call(api.getProduct, { id: second.id }),
    };
  }

  test('stock can move, and is not overwritten', async () => {
    const { owner, second, finish, read } = await importUnderWay();
    await owner.call(api.receiveGoods, { lines: [{ productId: second.id, qty: 5 }] });
    expect(await finish()).toMatchObject({ status: 200, body: { updated: 2 } });
    expect(await read()).toMatchObject({ price: 1200, stock: 105 });
  });

  test('a product that gets another SKU is left alone, and nothing is saved', async () => {
    const { second, finish, read } = await importUnderWay();
    await server.sql("update products set sku = 'C' where id = $1", [second.id]);
    expect(await finish()).toMatchObject(refused(429, 'busy'));
    expect(await read()).toMatchObject({ price: 1000, sku: 'C' });
  });
});
