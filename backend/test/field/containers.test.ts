import { businessApi } from '@pedhi/core/api/team/businesses';
import { containerApi } from '@pedhi/core/api/field/containers';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { addDays } from '@pedhi/core/rules/calendar';
import { expect, test } from 'vitest';
import { openDepot, today } from '../../../test/support/deliveries.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();

async function openAgency() {
  const depot = await openDepot(server);
  const { owner, customer } = depot;
  await owner.call(businessApi.updateBusiness, { tradeFeatures: ['containers'] });
  const { id: containerId } = await owner.call(containerApi.createContainer, {
    name: '19 kg cylinder',
    deposit: 2400_00,
  });
  const gas = await depot.addProduct({ name: 'LPG 19 kg', unit: 'cylinder', containerId });
  return {
    ...depot,
    containerId,
    ofCustomer: { id: customer.id, containerId },
    send: (qty) => depot.schedule({ lines: [{ productId: gas.id, qty }] }),
    holdings: async () => (await owner.call(containerApi.getHolder, { id: customer.id })).holdings,
  };
}

test('a holding follows its opening count, fulls accepted, empties taken back and corrections', async () => {
  const { owner, driver, containerId, ofCustomer, send, holdings } = await openAgency();
  await owner.call(containerApi.setHolding, { ...ofCustomer, count: 4 });
  const { id, containers } = await send(6);
  expect(containers).toEqual([{ containerId, name: '19 kg cylinder', held: 4 }]);

  const stop = { id, collected: 0, refused: [{ position: 0, qty: 1 }], swaps: [{ containerId, empties: 3 }] };
  expect(await driver.call(deliveryApi.deliver, stop)).toMatchObject({
    swaps: [{ fulls: 5, empties: 3 }],
    containers: [{ held: 6 }],
  });
  await owner.call(containerApi.takeEmpties, { ...ofCustomer, count: 2 });
  await owner.call(containerApi.setHolding, { ...ofCustomer, count: 3, note: 'One was lost' });

  expect(await holdings()).toMatchObject([{ held: 3 }]);
  expect((await owner.call(containerApi.listContainerEntries, { id: ofCustomer.id })).items).toMatchObject([
    { kind: 'correction', fulls: 0, empties: 1, heldAfter: 3, note: 'One was lost', name: '19 kg cylinder' },
    { kind: 'returned', empties: 2, heldAfter: 4 },
    { kind: 'delivery', fulls: 5, empties: 3, heldAfter: 6, createdByName: 'Dinesh Yadav' },
    { kind: 'opening', fulls: 4, heldAfter: 4 },
  ]);
});

test('deliveries at once all count, a failed one does not, and more empties than are known are still taken', async () => {
  const { driver, containerId, send, holdings } = await openAgency();
  await driver.call(deliveryApi.failDelivery, { id: (await send(9)).id, reason: 'Shut' });
  await times(5, async () => driver.call(deliveryApi.deliver, { id: (await send(2)).id, collected: 0 }));
  expect(await holdings()).toMatchObject([{ held: 10 }]);
  await driver.call(deliveryApi.deliver, {
    id: (await send(2)).id,
    collected: 0,
    swaps: [{ containerId, fulls: 1, empties: 12 }],
  });
  expect(await holdings()).toMatchObject([{ held: -1 }]);
});

test('deposits have a ledger of their own, and no more is returned than was taken', async () => {
  const { owner, ofCustomer, holdings, balance, payments } = await openAgency();
  const deposit = (direction, amount) =>
    owner.attempt(containerApi.recordDeposit, { ...ofCustomer, direction, amount, method: 'cash' });
  await deposit('taken', 4800_00);
  const replies = await times(3, () => deposit('returned', 3000_00));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);

  expect(await holdings()).toMatchObject([{ held: 0, deposit: 1800_00 }]);
  expect((await owner.call(containerApi.listDeposits, { id: ofCustomer.id })).items).toMatchObject([
    { amount: -3000_00, depositAfter: 1800_00 },
    { amount: 4800_00, depositAfter: 4800_00 },
  ]);
  expect([await balance(), await payments()]).toEqual([0, []]);
});

test('the report lists who holds most first, totals each kind, and exports as CSV', async () => {
  const { owner, containerId, ofCustomer, addCustomer } = await openAgency();
  const [hotel, cleared] = [await addCustomer({ name: '=Hotel' }), await addCustomer()];
  await owner.call(containerApi.setHolding, { ...ofCustomer, count: 4 });
  await owner.call(containerApi.setHolding, { id: hotel.id, containerId, count: 11 });
  await owner.call(containerApi.setHolding, { id: cleared.id, containerId, count: 0 });

  const first = await owner.call(containerApi.listHolders, { limit: 1 });
  expect(first.items).toMatchObject([{ id: hotel.id, holdings: [{ held: 11 }] }]);
  expect(await owner.call(containerApi.listHolders, { containerId, cursor: first.nextCursor })).toMatchObject(
    { items: [{ name: 'Lakshmi Stores' }], nextCursor: null },
  );
  expect((await owner.call(containerApi.listContainers, {})).items).toMatchObject([
    { out: 15, deposit: 2400_00, depositsHeld: 0 },
  ]);
  expect((await owner.call(containerApi.exportHoldings, {})).content).toContain(
    "'=Hotel,19 kg cylinder,11,0",
  );
});

test('holders are ranked by all kinds together or by one, for as long as they hold any or have a deposit', async () => {
  const { owner, containerId, ofCustomer, addCustomer } = await openAgency();
  const crate = await owner.call(containerApi.createContainer, { name: 'Crate', deposit: 0 });
  const hotel = { id: (await addCustomer({ name: 'Hotel' })).id, containerId };
  const count = (holding, count) => owner.call(containerApi.setHolding, { ...holding, count });
  const deposit = (direction) =>
    owner.call(containerApi.recordDeposit, { ...hotel, direction, amount: 100, method: 'cash' });
  const ranking = async (query = {}) =>
    (await owner.call(containerApi.listHolders, query)).items.map(({ name }) => name);
  await count(hotel, 5);
  await Promise.all([count(ofCustomer, 4), count({ ...ofCustomer, containerId: crate.id }, 3)]);
  expect(await ranking()).toEqual(['Lakshmi Stores', 'Hotel']);
  expect(await ranking({ containerId })).toEqual(['Hotel', 'Lakshmi Stores']);
  expect(await ranking({ containerId: crate.id })).toEqual(['Lakshmi Stores']);
  expect(await ranking({ q: 'hotel' })).toEqual(['Hotel']);

  await deposit('taken');
  await count(hotel, 0);
  expect(await ranking()).toEqual(['Lakshmi Stores', 'Hotel']);
  await deposit('returned');
  expect(await ranking()).toEqual(['Lakshmi Stores']);
});

test("two containers cannot share a name, and another business's is not found", async () => {
  const [{ owner, driver, containerId, ofCustomer, send }, other] = await times(2, openAgency);
  const kind = { name: '19 KG Cylinder', deposit: 0 };
  expect(await owner.attempt(containerApi.createContainer, kind)).toMatchObject(
    refused(409, 'container_name_taken'),
  );
  expect(await owner.call(containerApi.updateContainer, { ...kind, id: containerId })).toMatchObject(kind);

  const foreign = { containerId: other.containerId, count: 1, empties: 1 };
  expect(await owner.attempt(containerApi.setHolding, { ...ofCustomer, ...foreign })).toMatchObject(
    refused(404, 'not_found'),
  );
  expect(
    await driver.attempt(deliveryApi.deliver, { id: (await send(1)).id, collected: 0, swaps: [foreign] }),
  ).toMatchObject(refused(404, 'not_found'));
});

test("the load sheet adds up the goods and empties that one person's van brings back that day", async () => {
  const { owner, driver, containerId, send, schedule } = await openAgency();
  for (const qty of [1, 2]) {
    const report = { collected: 0, refused: [{ position: 0, qty }], swaps: [{ containerId, empties: 4 }] };
    await driver.call(deliveryApi.deliver, { id: (await send(6)).id, ...report });
  }
  await driver.call(deliveryApi.failDelivery, { id: (await send(5)).id, reason: 'Closed' });
  await send(9);
  await owner.call(deliveryApi.failDelivery, {
    id: (await schedule({ assignedTo: owner.user.id })).id,
    reason: 'Closed',
  });
  const back = async (person, query) =>
    (await person.call(deliveryApi.getLoadSheet, { date: today(), ...query })).back;

  const own = await back(driver);
  expect(own).toMatchObject({
    notAccepted: [{ name: 'LPG 19 kg', qty: 3 }],
    undelivered: [{ name: 'LPG 19 kg', qty: 5 }],
    empties: [{ name: '19 kg cylinder', count: 8 }],
  });
  expect(await back(owner, { assignedTo: driver.user.id })).toEqual(own);
  expect((await back(owner)).undelivered).toHaveLength(2);
  const nothing = { notAccepted: [], undelivered: [], empties: [] };
  expect(await back(driver, { assignedTo: owner.user.id })).toEqual(nothing);
  expect(await back(driver, { date: addDays(today(), -1) })).toEqual(nothing);
});
