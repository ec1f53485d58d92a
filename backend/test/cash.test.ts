import { cashApi } from '@pedhi/core/api/cash';
import { deliveryApi } from '@pedhi/core/api/deliveries';
import { paymentApi } from '@pedhi/core/api/payments';
import { expect, test } from 'vitest';
import { openDepot } from '../../test/support/deliveries.ts';
import { refused, testServer, times } from './support/server.ts';

const server = testServer();

async function openTill() {
  const depot = await openDepot(server);
  const { owner, driver, schedule } = depot;
  const { id } = driver.user;
  return {
    ...depot,
    collect: async (collected, { by = driver, method, assignedTo } = {}) =>
      by.call(deliveryApi.deliver, { id: (await schedule({ assignedTo })).id, collected, method }),
    held: async () => (await driver.call(cashApi.getCashHolder, { id })).held,
    receive: (count) => owner.attempt(cashApi.receiveCash, { id, ...count }),
  };
}

test("a driver holds the cash of their deliveries, whoever enters them, but not UPI or the office's cash", async () => {
  const { owner, driver, customer, collect } = await openTill();
  await collect(200_00);
  await collect(30_00, { by: owner });
  await collect(236_00, { method: 'upi' });
  await owner.call(paymentApi.createPayment, { customerId: customer.id, amount: 900_00, method: 'cash' });

  expect((await owner.call(cashApi.listCashHolders, {})).items).toMatchObject([
    { name: 'Dinesh Yadav', held: 230_00, lastHandoverAt: null },
  ]);
  expect(
    (await driver.call(cashApi.listCollections, { id: driver.user.id, q: 'laksh' })).items,
  ).toMatchObject([
    { customerName: 'Lakshmi Stores', amount: 30_00, at: expect.stringMatching(/Z$/) },
    { amount: 200_00 },
  ]);
});

test('a shortfall stays with the driver until it is paid or settled', async () => {
  const { driver, collect, held, receive } = await openTill();
  await collect(236_00);
  await receive({ expected: 236_00, counted: 200_00 });
  await collect(100_00);
  expect(await held()).toBe(136_00);

  await receive({ expected: 136_00, counted: 130_00, carry: false, note: 'Toll' });
  expect(await held()).toBe(0);
  expect((await driver.call(cashApi.listHandovers, { id: driver.user.id })).items).toMatchObject([
    { expected: 136_00, counted: 130_00, carried: 0, note: 'Toll' },
    { expected: 236_00, counted: 200_00, carried: 36_00 },
  ]);
});

test('cash handed over before its payment has synced is not asked for again', async () => {
  const { collect, held, receive } = await openTill();
  await collect(100_00);
  await receive({ expected: 100_00, counted: 336_00 });
  await collect(236_00);
  expect(await held()).toBe(0);
});

test('a count against a figure that has changed is refused, so cash is received once', async () => {
  const { collect, held, receive } = await openTill();
  await collect(236_00);
  const replies = await times(5, () => receive({ expected: 236_00, counted: 236_00 }));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409]);
  expect(await held()).toBe(0);
});

test('a reversed payment is no longer expected', async () => {
  const { owner, collect, held, payments } = await openTill();
  await collect(236_00);
  await owner.call(paymentApi.reversePayment, { id: (await payments())[0].id, reason: 'Typed by mistake' });
  expect(await held()).toBe(0);
});

test('field staff see only their own cash, and a manager does not count their own', async () => {
  const { driver, join, collect } = await openTill();
  const manager = await join('store_manager');
  const { id } = manager.user;
  await collect(50_00, { by: manager, assignedTo: id });
  for (const endpoint of [cashApi.getCashHolder, cashApi.listCollections, cashApi.listHandovers])
    expect(await driver.attempt(endpoint, { id })).toMatchObject(refused(404, 'not_found'));

  const count = { id, expected: 50_00, counted: 50_00 };
  expect(await manager.attempt(cashApi.receiveCash, count)).toMatchObject(refused(403, 'own_cash'));
  expect((await (await join('accountant')).attempt(cashApi.receiveCash, count)).status).toBe(201);
});
