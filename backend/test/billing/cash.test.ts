import { cashApi } from '@pedhi/core/api/billing/cash';
import { containerApi } from '@pedhi/core/api/field/containers';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { documentApi } from '@pedhi/core/api/office/documents';
import { syncApi } from '@pedhi/core/api/field/sync';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { expect, test } from 'vitest';
import { openDepot } from '../../../test/support/deliveries.ts';
import { refused, testServer, times } from '../support/server.ts';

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

test.each([
  ['the office', true],
  ['the office', false],
  ['the driver', true],
  ['the driver', false],
])(
  'a payment that is counted, reversed and entered again by %s leaves nothing to hand over (carried: %s)',
  async (who, carry) => {
    const { owner, driver, customer, collect, held, receive, payments } = await openTill();
    const atTheOffice = (amount) =>
      owner.call(paymentApi.createPayment, { customerId: customer.id, amount, method: 'cash' });
    await collect(2000_00);
    await receive({ expected: 2000_00, counted: 200_00, carry });
    await owner.call(paymentApi.reversePayment, {
      id: (await payments())[0].id,
      reason: 'One zero too many',
    });
    expect(await held()).toBe(-200_00);

    await (who === 'the office' ? atTheOffice : collect)(200_00);
    expect(await held()).toBe(0);
    await atTheOffice(200_00);
    await collect(50_00);
    expect((await driver.call(syncApi.syncWork, {})).cash.held).toBe(50_00);
    expect((await receive({ expected: 50_00, counted: 50_00 })).status).toBe(201);
    expect(await held()).toBe(0);
  },
);

test('counted cash that was reversed is not explained by an unrelated payment, but by one that names it', async () => {
  const { owner, customer, addCustomer, collect, held, receive, payments } = await openTill();
  const other = await addCustomer({ name: 'Ganesh Bakery' });
  const atTheOffice = ({ id }, amount, more) =>
    owner.call(paymentApi.createPayment, { customerId: id, amount, method: 'cash', ...more });
  await collect(200_00);
  await receive({ expected: 200_00, counted: 200_00 });
  const [{ id }] = await payments();
  await owner.call(paymentApi.reversePayment, { id, reason: 'Wrong shop' });

  await atTheOffice(other, 200_00);
  await atTheOffice(customer, 5000_00);
  await atTheOffice(customer, 50_00);
  expect(await held()).toBe(-200_00);
  await atTheOffice(other, 200_00, { reentryOf: id });
  expect(await held()).toBe(0);
  expect((await owner.call(cashApi.getOfficeCash, {})).total).toBe(5450_00);
});

test('a deposit in cash is with the manager who took it or in the office, and has a receipt', async () => {
  const { owner, customer, join, addCustomer, collect } = await openTill();
  const manager = await join('store_manager');
  const { id: containerId } = await owner.call(containerApi.createContainer, {
    name: 'Cylinder',
    deposit: 2200_00,
  });
  const deposit = (direction, amount, method) =>
    manager.call(containerApi.recordDeposit, { id: customer.id, containerId, direction, amount, method });
  await deposit('taken', 900_00, 'upi');
  await deposit('returned', 200_00, 'cash');
  await deposit('taken', 2200_00, 'cash');

  const { id } = manager.user;
  expect((await owner.call(cashApi.getCashHolder, { id })).held).toBe(2000_00);
  expect((await owner.call(cashApi.listCollections, { id })).items).toMatchObject([
    { customerName: 'Lakshmi Stores', deposit: true, amount: 2200_00 },
    { amount: -200_00 },
  ]);
  await owner.call(containerApi.recordDeposit, {
    id: (await addCustomer({ name: 'Ganesh Bakery' })).id,
    containerId,
    direction: 'taken',
    amount: 500_00,
    method: 'cash',
  });
  await owner.call(paymentApi.createPayment, { customerId: customer.id, amount: 70_00, method: 'cash' });
  await collect(236_00);
  await owner.call(cashApi.receiveCash, { id, expected: 2000_00, counted: 2000_00 });
  expect(await owner.call(cashApi.getOfficeCash, {})).toEqual({
    total: 2570_00,
    payments: 70_00,
    handedOver: 2000_00,
    deposits: 500_00,
    refunded: 0,
  });

  const [{ seq }] = (await manager.call(containerApi.listDeposits, { id: customer.id })).items;
  const { content } = await manager.call(documentApi.printDeposit, { id: customer.id, seq });
  for (const words of [/Deposit Receipt/i, /Cylinder/, /2,200/, /2,900/]) expect(content).toMatch(words);
});
