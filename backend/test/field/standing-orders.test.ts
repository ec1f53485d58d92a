import { businessApi } from '@pedhi/core/api/team/businesses';
import { customerPriceApi } from '@pedhi/core/api/selling/customer-prices';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { memberApi } from '@pedhi/core/api/team/members';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { standingOrderApi as api } from '@pedhi/core/api/field/standing-orders';
import { stockApi } from '@pedhi/core/api/catalogue/stock';
import { addDays, dayOf, weekdayOf } from '@pedhi/core/rules/calendar';
import { beforeEach, describe, expect, test } from 'vitest';
import { makeStandingDrafts } from '../../src/features/field/standing-orders/jobs.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();
const TODAY = dayOf(new Date());
const day = addDays(TODAY, 1);
const DAILY = [0, 1, 2, 3, 4, 5, 6];

const setClock = (time, date = TODAY) => server.clock.set(`${date}T${time}:00+05:30`);
const runJob = () => makeStandingDrafts.run(server.services, {});
beforeEach(() => setClock('10:00'));

async function openDairy(openingStock = 0) {
  const business = await server.openBusiness();
  const { owner } = business;
  await owner.call(businessApi.updateBusiness, { tradeFeatures: ['standing_orders'] });
  const milk = await business.addProduct({
    name: 'Toned Milk',
    hsn: '04012000',
    unit: 'litre',
    price: 50_00,
    gstRate: 0,
    openingStock,
  });
  return {
    ...business,
    milk,
    async stand(name, qty, { weekdays = DAILY, productId = milk.id, ...plan } = {}) {
      const customerId = (await business.addCustomer({ name })).id;
      return owner.call(api.createStandingOrder, {
        customerId,
        lines: [{ productId, qty, weekdays }],
        ...plan,
      });
    },
    round: () => owner.call(api.getRound, { day }),
    orders: async (query) =>
      (await owner.call(orderApi.listOrders, { limit: 500, ...query })).items.reverse(),
  };
}

describe('the job', () => {
  test("makes tomorrow's drafts at the cut-off, once however often it runs", async () => {
    const { owner, stand, orders, round } = await openDairy(1);
    await stand('Daily', 2.5);
    await stand('Other days', 9, { weekdays: DAILY.filter((weekday) => weekday !== weekdayOf(day)) });
    await stand('Next week', 9, { startsOn: addDays(day, 6) });
    await owner.call(api.setCutOff, { cutOff: '20:30' });

    setClock('20:29');
    await runJob();
    expect(await round()).toMatchObject({
      toMake: 1,
      drafts: 0,
      goods: [{ qty: 2.5, stock: 1, toOrder: 1.5 }],
    });

    setClock('20:30');
    await Promise.all([times(4, runJob), owner.call(api.makeRound, { day })]);
    setClock('00:05', day);
    await runJob();
    expect(await orders()).toMatchObject([
      { customerName: 'Daily', status: 'draft', standingDay: day, total: 125_00 },
    ]);
    expect(await round()).toMatchObject({ toMake: 0, drafts: 1, goods: [{ qty: 2.5, toOrder: 1.5 }] });
  });

  test('catches up in the morning when it missed the evening', async () => {
    const { stand, orders } = await openDairy();
    await stand('Daily', 1);
    setClock('03:00', day);
    await runJob();
    expect(await orders()).toMatchObject([{ standingDay: day }]);
  });

  test('does not make again an order that a manager cancelled, nor any once the feature is off', async () => {
    const { owner, stand, orders } = await openDairy();
    await stand('Daily', 1);
    await owner.call(api.makeRound, { day });
    await owner.call(orderApi.cancelOrder, { id: (await orders())[0].id });
    expect(await owner.call(api.makeRound, { day })).toEqual({ made: 0, problems: 0 });
    await owner.call(businessApi.updateBusiness, { tradeFeatures: [] });
    setClock('19:00', day);
    await runJob();
    expect(await orders()).toHaveLength(1);
  });

  test('gives 299 drafts and one visible error when the 4th of 300 has an archived product, and a rerun adds one', async () => {
    const { owner, stand, addProduct, orders, round } = await openDairy();
    const curd = await addProduct({ name: 'Curd' });
    await times(3, (index) => stand(`Home ${index}`, 1));
    const fourth = await stand('Hotel Udupi', 1, { productId: curd.id });
    for (let block = 0; block < 37; block++) await times(8, (flat) => stand(`Flat ${block}-${flat}`, 1));
    await owner.call(productApi.updateProduct, { id: curd.id, archived: true });

    setClock('18:00');
    await runJob();
    expect(await round()).toMatchObject({
      drafts: 299,
      problems: [{ id: fourth.id, name: 'Hotel Udupi', message: 'Curd is archived and cannot be ordered.' }],
    });

    await owner.call(productApi.updateProduct, { id: curd.id, archived: false });
    expect(await round()).toMatchObject({ toMake: 1, problems: [] });
    await runJob();
    expect(await round()).toMatchObject({ drafts: 300, toMake: 0, problems: [] });
    expect(await orders()).toHaveLength(300);
  });
});

describe('a change after the drafts are made', () => {
  test('reaches the draft, cancels it for a pause, and lets it be made again on resuming', async () => {
    const { owner, milk, stand, orders } = await openDairy();
    const { id } = await stand('Daily', 1);
    await owner.call(api.makeRound, { day });

    const changed = await owner.call(api.changeStandingDay, {
      id,
      day,
      lines: [{ productId: milk.id, qty: 4 }],
    });
    expect(changed.days.slice(1, 3)).toMatchObject([
      { lines: [{ qty: 4 }], order: { status: 'draft' } },
      { lines: [{ qty: 1 }], order: null },
    ]);
    expect(await orders()).toMatchObject([{ total: 200_00 }]);

    const { changes } = await owner.call(api.pauseStandingOrder, { id, from: day });
    expect(await owner.call(api.makeRound, { day })).toMatchObject({ made: 0 });
    await owner.call(api.removeStandingChange, { id, changeId: changes[0].id });
    await owner.call(api.makeRound, { day });
    expect(await orders()).toMatchObject([{ status: 'cancelled' }, { status: 'draft', total: 200_00 }]);

    await owner.call(api.updateStandingOrder, { id, ended: true });
    expect(await orders({ status: 'open' })).toEqual([]);
    expect((await owner.call(api.listStandingOrders, { ended: true, q: 'dail' })).items).toMatchObject([
      { id },
    ]);
  });

  test('leaves a day that was cancelled by hand, until that day is asked for', async () => {
    const { owner, milk, stand, orders, round } = await openDairy();
    const { id } = await stand('Daily', 1);
    await owner.call(api.makeRound, { day });
    await owner.call(orderApi.cancelOrder, { id: (await orders())[0].id });
    const lines = [{ productId: milk.id, qty: 2, weekdays: DAILY }];
    const { days } = await owner.call(api.updateStandingOrder, { id, lines });
    expect(days.slice(1, 3)).toMatchObject([{ lines: [] }, { lines: [{ qty: 2 }] }]);
    expect(await round()).toMatchObject({ toMake: 0, goods: [] });

    await owner.call(api.changeStandingDay, { id, day, lines });
    expect(await orders()).toMatchObject([{ status: 'cancelled' }, { status: 'draft', total: 100_00 }]);
  });

  test("shows a draft's edits, and keeps them", async () => {
    const { owner, milk, stand, orders } = await openDairy();
    const { id } = await stand('Daily', 1);
    await owner.call(api.makeRound, { day });
    const [draft] = await orders();
    const litres = (qty, more) => [{ productId: milk.id, qty, ...more }];
    await owner.call(orderApi.updateOrder, { id: draft.id, lines: litres(3, { unitPrice: 40_00 }) });
    const { days } = await owner.call(api.updateStandingOrder, { id, lines: litres(2, { weekdays: DAILY }) });
    expect(days[1]).toMatchObject({ lines: [{ qty: 3 }], differs: true });

    await owner.call(api.changeStandingDay, { id, day, lines: litres(4) });
    expect(await orders()).toMatchObject([{ id: draft.id, total: 160_00 }]);
  });

  test('puts nothing on today when a pause is ended, unless today is then asked for', async () => {
    const { owner, stand, orders, round } = await openDairy();
    const { id } = await stand('Daily', 1, { startsOn: TODAY });
    const paused = await owner.call(api.pauseStandingOrder, { id, from: TODAY });
    const resumed = await owner.call(api.removeStandingChange, { id, changeId: paused.changes[0].id });
    await runJob();
    expect(await orders()).toEqual([]);
    expect(resumed.days.slice(0, 2)).toMatchObject([{ lines: [] }, { lines: [{ qty: 1 }] }]);
    expect(await round()).toMatchObject({ toMake: 1 });

    await owner.call(api.removeStandingChange, { id, changeId: resumed.changes[0].id });
    expect(await owner.call(api.getRound, { day: TODAY })).toMatchObject({ toMake: 1 });
  });

  test('is refused for a day that is confirmed or has passed', async () => {
    const { owner, stand } = await openDairy(5);
    const { id } = await stand('Daily', 1);
    await owner.call(api.makeRound, { day });
    await owner.call(api.confirmRound, { day });
    expect(await owner.attempt(api.pauseStandingOrder, { id, from: day })).toMatchObject(
      refused(409, 'day_already_confirmed'),
    );
    expect(await owner.attempt(api.pauseStandingOrder, { id, from: addDays(TODAY, -1) })).toMatchObject(
      refused(400, 'day_has_passed'),
    );
    expect((await owner.attempt(api.pauseStandingOrder, { id, from: addDays(day, 1) })).status).toBe(200);
  });
});

describe('confirming a round', () => {
  test('schedules each order with its driver, names the short, and finishes once the goods are in', async () => {
    const { owner, join, milk, stand, orders, round } = await openDairy(6);
    const assignedTo = (await join('delivery')).user.id;
    for (const [name, qty] of [
      ['First', 4],
      ['Hotel', 10],
      ['Third', 2],
    ])
      await stand(name, qty, { assignedTo });
    await owner.call(api.makeRound, { day });

    const results = await times(3, () => owner.call(api.confirmRound, { day }));
    expect(results.flatMap(({ done }) => done)).toHaveLength(2);
    expect(results[0].refused).toMatchObject([
      { name: 'Hotel', message: expect.stringContaining('Toned Milk (10 needed') },
    ]);
    const [first, hotel] = await orders();
    expect(hotel).toMatchObject({ status: 'draft', notices: [{ kind: 'short_stock' }] });
    expect((await owner.call(orderApi.getOrder, first)).deliveries).toMatchObject([
      { scheduledFor: day, assigneeName: 'Dinesh Yadav' },
    ]);
    expect(await round()).toMatchObject({
      drafts: 1,
      scheduled: 2,
      goods: [{ qty: 16, stock: 0, toOrder: 10 }],
    });

    await owner.call(stockApi.receiveGoods, { lines: [{ productId: milk.id, qty: 10 }] });
    expect(await owner.call(api.confirmRound, { day })).toEqual({ done: [hotel.id], refused: [] });
    expect(await round()).toMatchObject({ drafts: 0, scheduled: 3, goods: [{ stock: 0, toOrder: 0 }] });
  });

  test('holds back the drafts of an archived customer or product, and orders nothing for them', async () => {
    const { owner, stand, addProduct, orders, round } = await openDairy(5);
    const curd = await addProduct({ name: 'Curd' });
    const gone = await stand('Gone', 20);
    await stand('Hotel', 1, { productId: curd.id });
    await stand('Stays', 1);
    await owner.call(api.makeRound, { day });
    await owner.call(customerApi.updateCustomer, { id: gone.customerId, archived: true });
    await owner.call(productApi.updateProduct, { id: curd.id, archived: true });

    const held = [{ name: 'Gone' }, { name: 'Hotel' }];
    expect(await round()).toMatchObject({ drafts: 1, problems: held, goods: [{ qty: 1, toOrder: 0 }] });
    const [first, second, third] = await orders();
    const assignedTo = owner.user.id;
    expect(await owner.call(api.confirmRound, { day, assignedTo })).toMatchObject({
      done: [third.id],
      refused: held,
    });
    expect([
      await owner.attempt(orderApi.confirmOrder, { id: first.id }),
      await owner.attempt(orderApi.confirmOrder, { id: second.id }),
    ]).toMatchObject([refused(409, 'ordering_customer_archived'), refused(409, 'ordered_product_archived')]);
  });

  test.each([
    [false, [52_00, 45_00, 40_00, 52_00]],
    [true, [50_00, 45_00, 40_00, 52_00]],
  ])('after a price rise says so, and with keepPrices %s charges %j', async (keepPrices, totals) => {
    const { owner, milk, stand, orders, round } = await openDairy(5);
    await owner.call(businessApi.updateBusiness, { tradeFeatures: ['standing_orders', 'customer_prices'] });
    await stand('Early', 1);
    const { customerId } = await stand('Own price', 1);
    await owner.call(customerPriceApi.setCustomerPrice, { id: customerId, productId: milk.id, price: 45_00 });
    await stand('By hand', 1);
    await owner.call(api.makeRound, { day });
    const lines = [{ productId: milk.id, qty: 1, unitPrice: 40_00 }];
    await owner.call(orderApi.updateOrder, { id: (await orders())[2].id, lines });
    await owner.call(productApi.updateProduct, { id: milk.id, price: 52_00 });
    await stand('Late', 1);
    await owner.call(api.makeRound, { day });

    expect((await round()).priceChanges).toEqual([
      { name: 'Toned Milk', was: 50_00, now: 52_00, drafts: 1, confirmed: 0 },
    ]);
    await owner.call(api.confirmRound, { day, assignedTo: owner.user.id, keepPrices });
    expect(await orders()).toMatchObject(totals.map((total) => ({ total, status: 'scheduled' })));
  });

  test('holds back an order whose driver has left until another is named', async () => {
    const { owner, join, stand, round } = await openDairy(5);
    const { user } = await join('delivery');
    await stand('Daily', 1, { assignedTo: user.id });
    const { id } = (await owner.call(memberApi.listMembers, {})).items.find(
      ({ userId }) => userId === user.id,
    );
    await owner.call(memberApi.removeMember, { id });
    await owner.call(api.makeRound, { day });
    expect(await owner.call(api.confirmRound, { day })).toMatchObject({
      done: [],
      refused: [{ name: 'Daily' }],
    });
    expect(await round()).toMatchObject({ unscheduled: 1 });
    await owner.call(api.confirmRound, { day, assignedTo: owner.user.id });
    expect(await round()).toMatchObject({ unscheduled: 0, scheduled: 1, goods: [{ stock: 4 }] });
  });
});

test("another business's product, driver or standing order is not found", async () => {
  const [{ owner, milk, stand }, other] = [await openDairy(), await openDairy()];
  const { id, customerId, lines } = await stand('Daily', 1);
  const foreign = [{ productId: other.milk.id, qty: 1, weekdays: DAILY }];
  for (const reply of [
    await owner.attempt(api.createStandingOrder, { customerId, lines: foreign }),
    await owner.attempt(api.createStandingOrder, { customerId, lines, assignedTo: other.owner.user.id }),
    await owner.attempt(api.updateStandingOrder, { id, lines: foreign }),
    await owner.attempt(api.changeStandingDay, { id, day, lines: foreign }),
    await other.owner.attempt(api.changeStandingDay, { id, day, lines: [{ productId: milk.id, qty: 1 }] }),
  ])
    expect(reply).toMatchObject(refused(404, 'not_found'));
});

test("a page may end among one customer's standing orders", async () => {
  const { owner, stand } = await openDairy();
  await stand('Charu', 1);
  const { customerId, lines } = await stand('Bina', 1);
  await stand('Anil', 1);
  for (let more = 0; more < 2; more++) await owner.call(api.createStandingOrder, { customerId, lines });

  const first = await owner.call(api.listStandingOrders, { limit: 2 });
  const rest = await owner.call(api.listStandingOrders, { cursor: first.nextCursor });
  const plans = [...first.items, ...rest.items];
  expect(plans.map(({ customerName }) => customerName)).toEqual(['Anil', 'Bina', 'Bina', 'Bina', 'Charu']);
  expect(new Set(plans.map(({ id }) => id)).size).toBe(5);
});
