import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { addDays, addMinutes, startOfDay } from '@pedhi/core/rules/calendar';
import { expect, test } from 'vitest';
import { openDepot, today } from '../../../test/support/deliveries.ts';
import { refused, testServer, times } from '../support/server.ts';

const server = testServer();

const idsOf = async (person, query) =>
  (await person.call(deliveryApi.listDeliveries, query)).items.map(({ id }) => id);

test('a delivery takes its order from scheduled to delivered, and the money makes one payment', async () => {
  const { owner, driver, schedule, orderOf, payments } = await openDepot(server);
  const delivery = await schedule();
  const { id, orderId } = delivery;
  expect(delivery).toMatchObject({
    status: 'scheduled',
    collected: 0,
    amountDue: 236_00,
    assigneeName: 'Dinesh Yadav',
    place: { name: 'Lakshmi Stores', phone: '9876543210', address: '4th Cross, Jayanagar', lat: null },
    lines: [{ name: 'Sandal Soap', qty: 2 }],
  });
  expect((await orderOf(delivery)).status).toBe('scheduled');

  await driver.call(deliveryApi.startDelivery, { id });
  expect((await orderOf(delivery)).status).toBe('out_for_delivery');
  expect(await owner.attempt(deliveryApi.approveDelivery, { id })).toMatchObject(
    refused(409, 'wrong_delivery_state'),
  );

  const report = { collected: 200_00, method: 'upi', proofNote: 'Given to Ravi' };
  expect(await driver.call(deliveryApi.deliver, { id, ...report })).toMatchObject({
    ...report,
    status: 'delivered',
    amountDue: 36_00,
  });
  expect((await orderOf(delivery)).status).toBe('delivered');
  expect(await payments()).toMatchObject([{ amount: 200_00, method: 'upi', orderId, status: 'captured' }]);

  expect(await driver.attempt(deliveryApi.approveDelivery, { id })).toMatchObject(
    refused(403, 'role_forbids'),
  );
  expect((await owner.call(deliveryApi.approveDelivery, { id })).status).toBe('approved');
});

test('delivered on credit, without starting, makes no payment', async () => {
  const { driver, schedule, orderOf, payments } = await openDepot(server);
  const { id } = await schedule();
  const delivered = await driver.call(deliveryApi.deliver, { id, collected: 0 });
  expect(delivered).toMatchObject({
    collected: 0,
    method: null,
    amountDue: 236_00,
    startedAt: delivered.finishedAt,
  });
  expect((await orderOf(delivered)).status).toBe('delivered');
  expect(await payments()).toEqual([]);
});

test('ten reports of one delivery at once take the money once', async () => {
  const { driver, schedule, payments } = await openDepot(server);
  const { id } = await schedule();
  const replies = await times(10, () => driver.attempt(deliveryApi.deliver, { id, collected: 236_00 }));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(409)]);
  expect(await payments()).toHaveLength(1);
});

test('a failed delivery returns the order to confirmed with its stock held, and its reason outlives the next try', async () => {
  const { owner, driver, stock, schedule, orderOf } = await openDepot(server);
  const first = await schedule();
  await driver.call(deliveryApi.startTrip, { ids: [first.id] });
  await driver.call(deliveryApi.failDelivery, { id: first.id, reason: 'Shop closed' });
  expect((await orderOf(first)).status).toBe('confirmed');
  expect(await stock()).toBe(98);

  const { orderId, assignedTo, scheduledFor } = first;
  await owner.call(deliveryApi.createDelivery, { orderId, assignedTo, scheduledFor });
  expect((await owner.call(deliveryApi.listDeliveries, {})).items).toMatchObject([
    { status: 'scheduled', failReason: null },
    { status: 'failed', failReason: 'Shop closed' },
  ]);
});

test('an order is scheduled once, only when confirmed, and only to someone who delivers', async () => {
  const { owner, driver, join, takeOrder } = await openDepot(server);
  const book = (order, person) =>
    owner.attempt(deliveryApi.createDelivery, {
      orderId: order.id,
      assignedTo: person.user.id,
      scheduledFor: today(),
    });
  expect(await book(await takeOrder({ confirm: false }), driver)).toMatchObject(
    refused(409, 'wrong_order_state'),
  );

  const order = await takeOrder();
  expect(await book(order, await join('accountant'))).toMatchObject(refused(400, 'wrong_assignee'));
  const replies = await times(5, () => book(order, owner));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409]);
});

test("a driver neither sees nor touches another's delivery", async () => {
  const { driver, join, schedule } = await openDepot(server);
  const other = await join('delivery', 'Imran Khan');
  const { id } = await schedule();
  expect(await idsOf(driver, {})).toEqual([id]);
  expect(await idsOf(other, { assignedTo: driver.user.id })).toEqual([]);
  for (const name of ['getDelivery', 'startDelivery', 'startTrip', 'deliver', 'failDelivery']) {
    const reply = await other.attempt(deliveryApi[name], { id, ids: [id], collected: 1, reason: 'No' });
    expect(reply, name).toMatchObject(refused(404, 'not_found'));
  }
});

test('a delivery moves to another person or day until it starts', async () => {
  const { owner, driver, join, schedule } = await openDepot(server);
  const other = await join('delivery', 'Imran Khan');
  const { id } = await schedule();
  const wanted = { assignedTo: other.user.id, scheduledFor: addDays(today(), 1) };
  expect(await owner.call(deliveryApi.moveDelivery, { id, ...wanted })).toMatchObject(wanted);
  expect(await driver.attempt(deliveryApi.getDelivery, { id })).toMatchObject(refused(404, 'not_found'));

  await other.call(deliveryApi.startDelivery, { id });
  expect(await owner.attempt(deliveryApi.moveDelivery, { id, scheduledFor: today() })).toMatchObject(
    refused(409, 'wrong_delivery_state'),
  );
});

test('cancelling an order withdraws its delivery, and a trip goes on without it', async () => {
  const { owner, driver, schedule } = await openDepot(server);
  const [kept, dropped] = [await schedule(), await schedule()];
  await owner.call(orderApi.cancelOrder, { id: dropped.orderId });
  expect(await idsOf(owner, { status: 'scheduled' })).toEqual([kept.id]);
  expect(await idsOf(owner, {})).toEqual([dropped.id, kept.id]);
  expect(await driver.call(deliveryApi.startTrip, { ids: [kept.id, dropped.id] })).toMatchObject({
    done: [kept.id],
    refused: [{ id: dropped.id, name: 'Lakshmi Stores', message: expect.stringContaining('cancelled') }],
  });
});

test("today's schedule keeps what is overdue, until the day it is finished has passed", async () => {
  const { owner, driver, schedule } = await openDepot(server);
  const date = today();
  const noonOf = (day) => addMinutes(startOfDay(day), 12 * 60);
  server.clock.set(noonOf(date));
  const [due, overdue, later] = [
    await schedule({ scheduledFor: date }),
    await schedule({ scheduledFor: addDays(date, -3) }),
    await schedule({ scheduledFor: addDays(date, 1) }),
  ];
  expect(await idsOf(driver, { date })).toEqual([overdue.id, due.id]);
  expect(await idsOf(owner, { date: later.scheduledFor })).toEqual([later.id]);

  await driver.call(deliveryApi.deliver, { id: overdue.id, collected: 0 });
  const firstPage = await owner.call(deliveryApi.listDeliveries, { date, limit: 1 });
  expect(firstPage.items).toMatchObject([{ id: overdue.id }]);
  expect(await idsOf(owner, { date, cursor: firstPage.nextCursor })).toEqual([due.id]);

  server.clock.set(noonOf(later.scheduledFor));
  expect(await idsOf(owner, { date: later.scheduledFor })).toEqual([due.id, later.id]);
});

test('deliveries are found by customer and by order number', async () => {
  const { owner, addCustomer, schedule } = await openDepot(server);
  const first = await schedule();
  const second = await schedule({ customerId: (await addCustomer({ name: 'Hotel Udupi' })).id });
  expect(await idsOf(owner, { q: 'UDUPI' })).toEqual([second.id]);
  expect(await idsOf(owner, { q: first.orderNumber, status: 'scheduled' })).toEqual([first.id]);
  expect(await idsOf(owner, { q: '%' })).toEqual([]);
});

test('scheduling 40 orders, one just cancelled, makes 39 deliveries and one named refusal', async () => {
  const { owner, driver, takeOrder } = await openDepot(server);
  const orders = await times(40, () => takeOrder());
  const cancelled = await owner.call(orderApi.cancelOrder, { id: orders[3].id });
  const { done, refused: left } = await owner.call(deliveryApi.scheduleMany, {
    orderIds: [...orders, orders[0]].map(({ id }) => id),
    assignedTo: driver.user.id,
    scheduledFor: today(),
  });
  expect(done).toHaveLength(39);
  expect(await idsOf(driver, { status: 'scheduled' })).toEqual(done);
  expect(left).toEqual([
    { id: cancelled.id, name: 'Lakshmi Stores', message: expect.stringContaining(cancelled.number) },
  ]);
});

test('approving many takes those delivered and names the rest', async () => {
  const { owner, driver, schedule } = await openDepot(server);
  const ids = [(await schedule()).id, (await schedule()).id, (await schedule()).id];
  for (const id of ids.slice(1)) await driver.call(deliveryApi.deliver, { id, collected: 0 });
  expect(await owner.call(deliveryApi.approveMany, { ids })).toMatchObject({
    done: ids.slice(1),
    refused: [{ id: ids[0] }],
  });
  expect(await idsOf(owner, { status: 'approved' })).toHaveLength(2);
});

test('the load sheet adds up, by product, what one person has still to deliver', async () => {
  const { owner, driver, product, addProduct, schedule } = await openDepot(server);
  const dal = await addProduct({ name: 'Moong Dal', unit: 'kg' });
  await schedule({
    lines: [
      { productId: product.id, qty: 3 },
      { productId: dal.id, qty: 0.1 },
    ],
  });
  await schedule({ lines: [{ productId: dal.id, qty: 0.2 }], scheduledFor: addDays(today(), -1) });
  await schedule({ scheduledFor: addDays(today(), 2) });
  await schedule({ assignedTo: owner.user.id });
  await driver.call(deliveryApi.deliver, { id: (await schedule()).id, collected: 0 });

  const own = await driver.call(deliveryApi.getLoadSheet, { date: today() });
  expect(own).toMatchObject({
    stops: 2,
    lines: [
      { name: 'Moong Dal', qty: 0.3 },
      { name: 'Sandal Soap', qty: 3 },
    ],
  });
  expect(await owner.call(deliveryApi.getLoadSheet, { date: today(), assignedTo: driver.user.id })).toEqual(
    own,
  );
  expect(await owner.call(deliveryApi.getLoadSheet, { date: today() })).toMatchObject({
    stops: 3,
    lines: [{}, { qty: 5 }],
  });
});
