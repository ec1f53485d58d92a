import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { refuse } from '@pedhi/core/api/refusals';
import { routeApi } from '@pedhi/core/api/field/routes';
import { expect, onTestFinished, test, vi } from 'vitest';
import { countUnsent } from '@/src/sync/entries';
import { testServer } from '../backend/test/support/server.ts';
import { answerWith, FAULTS, openPhone } from './support/field-phone.ts';
import { openBeat } from './support/field.ts';

const server = testServer();

async function offlineSeller() {
  const beat = await openBeat(server);
  const phone = await openPhone(server, beat.seller);
  phone.offline = true;
  return {
    ...beat,
    phone,
    states: () => phone.entries().map(({ title, state }) => `${title} ${state}`),
    orders: async () => (await beat.owner.call(orderApi.listOrders, {})).items,
    payments: async () => (await beat.owner.call(paymentApi.listPayments, {})).items,
  };
}

test('a sale whose reply is lost, and whose retries overlap, posts once', async () => {
  const { phone, owner, outlet, product, orders, payments } = await offlineSeller();
  await phone.order(outlet.id, product.id, 2);
  await phone.collect(outlet.id, 500_00);

  const tries = new Map();
  phone.faultFor = (_endpoint, { id }) => {
    tries.set(id, (tries.get(id) ?? 0) + 1);
    return [FAULTS.lostReply, FAULTS.timeout, FAULTS.timeout][tries.get(id) - 1];
  };
  await expect.poll(phone.reconnect, { interval: 1 }).toBe(true);

  expect(await orders()).toMatchObject([{ status: 'confirmed' }]);
  expect(await payments()).toMatchObject([{ amount: 500_00 }]);
  expect(await owner.call(productApi.getProduct, product)).toMatchObject({ stock: 98 });
  expect(phone.entries()).toEqual([]);
});

test('the queue sends nothing until the wait that the server named has passed', async () => {
  const { phone, outlet, product, states, orders } = await offlineSeller();
  await phone.order(outlet.id, product.id);
  phone.faultFor = () => answerWith(refuse.too_many_requests({ seconds: 600 }));
  await phone.reconnect();
  phone.faultFor = () => undefined;
  expect(await phone.sync.run()).toBe(false);
  expect([states(), await orders()]).toEqual([['Order waiting'], []]);

  const later = vi.spyOn(performance, 'now').mockReturnValue(performance.now() + 600_000);
  onTestFinished(() => later.mockRestore());
  expect(await phone.sync.run()).toBe(true);
  expect(await orders()).toHaveLength(1);
});

test('a call that finds the server busy waits as told and goes again, unless that would take too long', async () => {
  const { phone, outlet, product, orders } = await offlineSeller();
  phone.offline = false;
  const arrivals = [];
  const place = (seconds) => {
    const busy = answerWith(refuse.busy({ seconds }));
    arrivals.length = 0;
    phone.faultFor = () => (request, response, next) =>
      arrivals.push(performance.now()) === 1 ? busy(request, response) : next();
    const order = { customerId: outlet.id, lines: [{ productId: product.id, qty: 1 }] };
    return phone.api.call(orderApi.createOrder, order, { replayKey: `order ${seconds}` });
  };
  await expect(place(60)).rejects.toMatchObject({ code: 'busy' });
  await place(0.2);
  expect(arrivals[1] - arrivals[0]).toBeGreaterThan(190);
  expect(await orders()).toHaveLength(1);
});

test("a refused outlet holds back its own order, not another shop's payment, and both land once it is mended", async () => {
  const { phone, outlet, product, states, orders, payments } = await offlineSeller();
  const id = await phone.addOutlet({ gstin: '27ABCDE1234F1Z5' });
  await phone.order(id, product.id);
  await phone.collect(outlet.id, 300_00);

  await phone.reconnect();
  await phone.restart();
  await phone.sync.run();
  expect(states()).toEqual(['Outlet attention', 'Order attention']);
  expect(phone.entries()[0].problem.message).toContain('must match the state');
  expect(await payments()).toHaveLength(1);

  const replaces = phone.entries()[0].id;
  await expect(phone.addOutlet({ id, replaces, phone: '12' })).rejects.toThrow('10-digit');
  expect(states()).toEqual(['Outlet attention', 'Order attention']);
  await phone.addOutlet({ id, replaces });
  await phone.sync.run();
  expect(await orders()).toMatchObject([{ customerName: 'New Corner Shop' }]);
  expect(states()).toEqual([]);
});

test('a queued order that overdraws stock lands as a draft with its notice', async () => {
  const { phone, outlet, product, orders } = await offlineSeller();
  await phone.order(outlet.id, product.id, 101);
  await phone.reconnect();
  expect(await orders()).toMatchObject([{ status: 'draft', notices: [{ kind: 'short_stock' }] }]);
});

test('a refusal that comes at once goes to the form, and nothing stays queued', async () => {
  const { phone } = await offlineSeller();
  await phone.reconnect();
  await expect(phone.addOutlet({ stateCode: '00' })).rejects.toMatchObject({ status: 400 });
  expect(phone.entries()).toEqual([]);
});

test('a write that the disk will not take is not shown as saved', async () => {
  const { phone, outlet } = await offlineSeller();
  phone.device.storage.put = () => Promise.reject(new Error('The disk is full.'));
  await expect(phone.collect(outlet.id, 100)).rejects.toThrow('full');
  expect(phone.entries()).toEqual([]);
});

test('a 500 that keeps coming for one entry sets it aside, and it can be tried again', async () => {
  const { phone, outlet, product, states, orders, payments } = await offlineSeller();
  const poisoned = await phone.order(outlet.id, product.id);
  await phone.collect(outlet.id, 100_00);
  phone.faultFor = (_endpoint, { id }) => id === poisoned && FAULTS.serverFault;
  await phone.reconnect();
  expect(states()).toEqual(['Order waiting', 'Payment waiting']);

  await expect.poll(phone.reconnect, { interval: 1 }).toBe(true);
  expect(states()).toEqual(['Order attention']);
  expect(await payments()).toHaveLength(1);

  phone.faultFor = () => undefined;
  await phone.sync.queue.retry(phone.entries()[0].id);
  await phone.sync.run();
  expect(await orders()).toHaveLength(1);
});

test('giving up drops an order, but hands money in as a pending payment', async () => {
  const { phone, owner, route, outlet, product, orders, payments } = await offlineSeller();
  await phone.order(outlet.id, product.id);
  await phone.collect(outlet.id, 700_00);
  await phone.collect(await phone.addOutlet({ stateCode: '00' }), 50_00);
  await owner.call(routeApi.deleteRoute, { id: route.id });

  await phone.reconnect();
  for (const { id } of phone.entries()) await phone.sync.queue.giveUp(id).then(phone.sync.run);

  expect(phone.entries()).toEqual([]);
  expect(await orders()).toEqual([]);
  expect(await payments()).toMatchObject([
    { amount: 50_00, status: 'pending', customerId: null },
    { amount: 700_00, status: 'pending', customerId: outlet.id },
  ]);
});

test('a payment that landed unseen is not doubled by handing it in', async () => {
  const { phone, seller, outlet, states, payments } = await offlineSeller();
  await phone.collect(outlet.id, 700_00);
  phone.faultFor = () => FAULTS.lostReply;
  await phone.reconnect();
  await server.sql(`update memberships set role = 'delivery' where user_id = $1`, [seller.user.id]);

  phone.faultFor = () => undefined;
  await phone.sync.run();
  // The reply that names the new role ends this sync, and the app starts another.
  expect(states()).toEqual(['Payment waiting']);
  await phone.restart();
  await phone.sync.run();
  expect(states()).toEqual(['Payment attention']);
  await phone.sync.queue.giveUp(phone.entries()[0].id);
  await phone.sync.queue.send();
  expect(await countUnsent(phone.device.storage, seller.user.id)).toBe(0);
  expect(await payments()).toMatchObject([{ amount: 700_00, status: 'captured' }]);
});

test("unsent writes outlive a sign-out, and never go under the next person's name", async () => {
  const { phone, owner, seller, outlet, payments } = await offlineSeller();
  await phone.collect(outlet.id, 100_00);
  await phone.session.getState().signOut();
  await phone.signIn(owner);
  await phone.reconnect();
  expect(await payments()).toEqual([]);
  expect(await countUnsent(phone.device.storage, seller.user.id)).toBe(1);

  await phone.signIn(seller);
  await phone.sync.run();
  expect(await payments()).toMatchObject([{ collectedBy: seller.user.id }]);
});

test('an entry that has landed stays in sight, through a restart, until the copy has it', async () => {
  const { phone, outlet, states } = await offlineSeller();
  await phone.collect(outlet.id, 100_00);
  await phone.sync.run();
  phone.offline = false;
  await phone.sync.queue.send();
  phone.offline = true;
  await phone.restart();
  await phone.sync.run();
  expect(states()).toEqual(['Payment landed']);

  await phone.reconnect();
  expect(states()).toEqual([]);
  expect(phone.sync.work.mirror.getState().data.visits).toMatchObject([{ kind: 'payment', amount: 100_00 }]);
});

test('an entry stored by the first release is still sent, and one from a later release is left alone', async () => {
  const { id, phone, seller, outlet, payments } = await offlineSeller();
  const shelf = `queue/${seller.user.id}`;
  const stored = (format, key) => ({
    key,
    value: `{"format":${format},"id":"${key}","position":1,"businessId":"${id}","title":"Cash","state":"waiting",
      "queuedAt":"2027-01-07T05:00:00.000Z","endpoint":{"method":"POST","path":"/payments"},
      "input":{"customerId":"${outlet.id}","amount":12300,"method":"cash"}}`,
  });
  await phone.device.storage.put(shelf, [stored(1, 'first'), stored(1000, 'later')]);
  await phone.reconnect();
  expect(await payments()).toMatchObject([{ amount: 123_00 }]);
  expect(await phone.device.storage.list(shelf)).toMatchObject([{ key: 'later' }]);
});
