import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { leftWorkApi } from '@pedhi/core/api/field/left-work';
import { memberApi } from '@pedhi/core/api/team/members';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { routeApi } from '@pedhi/core/api/field/routes';
import { standingOrderApi } from '@pedhi/core/api/field/standing-orders';
import { syncApi } from '@pedhi/core/api/field/sync';
import { beforeEach, expect, test } from 'vitest';
import { openBeat } from '../../../test/support/field.ts';
import { planRoutes } from '../../src/features/field/routes/jobs.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();
const MONDAY = '2027-02-01';

beforeEach(() => server.clock.set(`${MONDAY}T09:00+05:30`));

/** A route on Mondays and Thursdays. */
async function repeatingBeat() {
  const beat = await openBeat(server, { date: MONDAY });
  await beat.owner.call(routeApi.updateRoute, { id: beat.route.id, weekdays: [4, 1] });
  const routes = async () => (await beat.owner.call(routeApi.listRoutes, {})).items;
  return {
    ...beat,
    on: async (day) => (await routes()).find(({ date }) => date === `2027-${day}`),
    days: async (name) =>
      (await routes()).filter((route) => !name || route.name === name).map(({ date }) => date.slice(5)),
  };
}

test('a route keeps its outlets in the order given, each once', async () => {
  const { outlet, otherOutlet, planRoute } = await openBeat(server, { date: MONDAY });
  expect(await planRoute({ customerIds: [otherOutlet.id, outlet.id, otherOutlet.id] })).toMatchObject({
    customerIds: [otherOutlet.id, outlet.id],
    stops: [{ name: 'Ganesh Bakery' }, { name: 'Lakshmi Stores' }],
    assigneeName: 'Suresh Patil',
    date: MONDAY,
  });
});

test("a route takes only this business's outlets, and someone who sells", async () => {
  const [{ owner, route, join }, other] = await Promise.all([openBeat(server), openBeat(server)]);
  const change = (changes) => owner.attempt(routeApi.updateRoute, { id: route.id, ...changes });
  expect(await change({ customerIds: [other.outlet.id] })).toMatchObject(refused(404, 'not_found'));
  expect(await change({ assignedTo: other.seller.user.id })).toMatchObject(refused(404, 'not_found'));
  expect(await change({ assignedTo: (await join('delivery')).user.id })).toMatchObject(
    refused(400, 'wrong_assignee'),
  );
});

test("a salesperson reads their own routes and no one else's", async () => {
  const { seller, route, join } = await openBeat(server, { date: MONDAY });
  const colleague = await join('salesperson');
  expect((await seller.call(routeApi.listRoutes, { q: 'suresh' })).items).toHaveLength(1);
  expect((await colleague.call(routeApi.listRoutes, {})).items).toEqual([]);
  expect(await colleague.attempt(routeApi.getRoute, { id: route.id })).toMatchObject(
    refused(404, 'not_found'),
  );
});

test('a repeating route exists four weeks ahead, and the nightly job adds each new day once', async () => {
  const { owner, days } = await repeatingBeat();
  expect(await days()).toEqual([
    '02-01',
    '02-04',
    '02-08',
    '02-11',
    '02-15',
    '02-18',
    '02-22',
    '02-25',
    '03-01',
  ]);
  server.clock.set('2027-02-08T00:10+05:30');
  await times(3, () => planRoutes.run(server.services, {}));
  expect((await days()).slice(8)).toEqual(['03-01', '03-04', '03-08']);

  const { nextCursor: cursor } = await owner.call(routeApi.listRoutes, { limit: 2 });
  expect((await owner.call(routeApi.listRoutes, { limit: 1, cursor })).items).toMatchObject([
    { date: '2027-02-08', weekdays: [1, 4] },
  ]);
});

test('changing or removing one day leaves the others, and outlasts a change to them', async () => {
  const { owner, route, on, days } = await repeatingBeat();
  await owner.call(routeApi.updateRoute, { id: (await on('02-08')).id, name: 'Festival' });
  await owner.call(routeApi.deleteRoute, { id: (await on('02-15')).id });
  expect(await days('Jayanagar beat')).toHaveLength(7);

  await owner.call(routeApi.updateRoute, { id: route.id, name: 'Mondays', weekdays: [1] });
  expect(await days()).toEqual(['02-01', '02-08', '02-22', '03-01']);
  expect(await days('Festival')).toEqual(['02-08']);
});

test('a change from an earlier day onward leaves the days gone by, and removing the later days ends the route', async () => {
  const { owner, route, on, days } = await repeatingBeat();
  server.clock.set('2027-02-11T09:00+05:30');
  await owner.call(routeApi.updateRoute, { id: route.id, name: 'Renamed', weekdays: [1, 4] });
  expect(await days('Jayanagar beat')).toEqual(['02-04', '02-08']);

  await owner.call(routeApi.deleteRoute, { id: (await on('02-15')).id, later: true });
  server.clock.set('2027-02-20T00:10+05:30');
  await planRoutes.run(server.services, {});
  expect(await days()).toEqual(['02-01', '02-04', '02-08', '02-11']);
});

test("an outlet that a salesperson adds joins today's route alone, or starts one", async () => {
  const { seller, on } = await repeatingBeat();
  const add = () => seller.call(customerApi.createCustomer, { name: 'Corner Shop', stateCode: '29' });
  const added = await add();
  expect((await on('02-01')).customerIds.at(-1)).toBe(added.id);
  expect((await on('02-04')).customerIds).toHaveLength(2);

  server.clock.set('2027-02-02T09:00+05:30');
  const customerIds = [(await add()).id];
  expect(await on('02-02')).toMatchObject({ name: 'New outlets', customerIds });
});

test('after a route is stopped, saving one of its earlier days changes that day alone', async () => {
  const { owner, join, on, days } = await repeatingBeat();
  await owner.call(routeApi.deleteRoute, { id: (await on('02-22')).id, later: true });
  const before = await days();
  const assignedTo = (await join('salesperson', 'Farid Khan')).user.id;
  await owner.call(routeApi.updateRoute, { ...(await on('02-04')), assignedTo });
  expect(await days()).toEqual(before);
  expect([await on('02-04'), await on('02-08')]).toMatchObject([
    { assigneeName: 'Farid Khan' },
    { assigneeName: 'Suresh Patil' },
  ]);
});

const visitsOnPhone = async (person) =>
  (await person.call(syncApi.syncWork, { routes: [], visits: [], deliveries: [] })).visits.map(
    ({ record }) => record,
  );

test.each(['02-04', '02-01'])(
  'a half-worked route keeps its visits when reassigned from %s on',
  async (from) => {
    const { owner, seller, join, outlet, product, on } = await repeatingBeat();
    server.clock.set('2027-02-04T09:00+05:30');
    await seller.call(orderApi.createOrder, {
      customerId: outlet.id,
      lines: [{ productId: product.id, qty: 1 }],
    });
    const next = await join('salesperson', 'Farid Khan');
    await owner.call(routeApi.updateRoute, { ...(await on(from)), assignedTo: next.user.id });

    const route = await on('02-04');
    expect((await owner.call(routeApi.getRoute, route)).visits).toMatchObject([
      { kind: 'order', amount: 118_00 },
    ]);
    const told = [{ kind: 'colleague', customerId: outlet.id, amount: 0 }];
    expect((await next.call(routeApi.getRoute, route)).visits).toMatchObject(told);
    expect(await visitsOnPhone(next)).toMatchObject(told);
  },
);

test('a field order that stays a draft shows as held', async () => {
  const { seller, outlet, product } = await repeatingBeat();
  const order = (qty) =>
    seller.call(orderApi.createOrder, { customerId: outlet.id, lines: [{ productId: product.id, qty }] });
  const [placed, short] = [await order(1), await order(500)];
  const held = Object.fromEntries((await visitsOnPhone(seller)).map((visit) => [visit.id, visit.held]));
  expect(held).toEqual({ [placed.id]: false, [short.id]: true });
});

test('the work of people who left or changed role is listed, and handed on with the days yet to be planned', async () => {
  const { owner, seller, join, outlet, product, on } = await repeatingBeat();
  const [driver, next] = [await join('delivery'), await join('store_manager')];
  const lines = [{ productId: product.id, qty: 1, weekdays: [0] }];
  const wanted = { customerId: outlet.id, lines, assignedTo: driver.user.id };
  await owner.call(standingOrderApi.createStandingOrder, wanted);
  const [, started, done] = await times(3, async () => {
    const { id } = await owner.call(orderApi.createOrder, { ...wanted, confirm: true });
    return owner.call(deliveryApi.createDelivery, { ...wanted, orderId: id, scheduledFor: MONDAY });
  });
  await driver.call(deliveryApi.startDelivery, started);
  await driver.call(deliveryApi.deliver, { id: done.id, collected: 0 });
  const left = async () => (await next.call(leftWorkApi.listLeftWork, {})).items;
  expect(await left()).toEqual([]);

  server.clock.set('2027-02-02T09:00+05:30');
  const { items } = await owner.call(memberApi.listMembers, {});
  const memberOf = ({ user }) => items.find(({ userId }) => userId === user.id);
  await owner.call(memberApi.removeMember, memberOf(seller));
  await owner.call(memberApi.changeRole, { ...memberOf(driver), role: 'accountant' });
  expect(await left()).toMatchObject([
    { name: 'Dinesh Yadav', routes: 0, deliveries: 2, standingOrders: 1 },
    { name: 'Suresh Patil', routes: 8, deliveries: 0 },
  ]);

  const handOn = ({ user }, to) => next.attempt(leftWorkApi.handOnWork, { id: user.id, ...to });
  expect(await handOn(seller, { routesTo: driver.user.id })).toMatchObject(refused(400, 'wrong_assignee'));
  await handOn(driver, { deliveriesTo: next.user.id });
  await handOn(seller, { routesTo: owner.user.id });
  expect(await left()).toEqual([]);
  expect((await owner.call(deliveryApi.getDelivery, started)).assignedTo).toBe(next.user.id);
  expect((await owner.call(deliveryApi.getDelivery, done)).assignedTo).toBe(driver.user.id);
  server.clock.set('2027-02-08T00:10+05:30');
  await planRoutes.run(server.services, {});
  expect([await on('02-01'), await on('03-08')]).toMatchObject([
    { assignedTo: seller.user.id },
    { assignedTo: owner.user.id },
  ]);
});
