import { cashApi } from '@pedhi/core/api/billing/cash';
import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { expect, test } from 'vitest';
import { openDepot } from '../../../test/support/deliveries.ts';
import { refused, testServer } from '../support/server.ts';

const server = testServer();

const report = (driver, { id }, collected = 236_00) => driver.attempt(deliveryApi.deliver, { id, collected });
const decide = (manager, { body }, decision) =>
  manager.attempt(deliveryApi.decideLateReport, { id: body.id, reportId: body.lateReports[0].id, decision });
const toDecide = async (manager) =>
  (await manager.call(deliveryApi.listDeliveries, { status: 'late' })).items;

test('a report after a cancel keeps the cash and moves nothing, until the manager accepts it', async () => {
  const { owner, driver, schedule, orderOf, stock, balance, payments } = await openDepot(server);
  const delivery = await schedule();
  await owner.call(orderApi.cancelOrder, { id: delivery.orderId });

  const late = await report(driver, delivery);
  expect(late.body).toMatchObject({
    status: 'scheduled',
    reportedLate: true,
    lateReports: [{ reporterName: 'Dinesh Yadav', collected: 236_00, decision: null }],
  });
  expect(await report(driver, delivery)).toMatchObject(refused(409, 'wrong_delivery_state'));
  expect([(await orderOf(delivery)).status, await stock(), await balance()]).toEqual([
    'cancelled',
    100,
    -236_00,
  ]);
  expect(await toDecide(owner)).toHaveLength(1);

  expect((await decide(owner, late, 'accepted')).body).toMatchObject({
    status: 'delivered',
    collected: 236_00,
    amountDue: 0,
    withdrawnAt: null,
  });
  expect([(await orderOf(delivery)).status, await stock()]).toEqual(['delivered', 98]);
  expect(await payments()).toHaveLength(1);
  expect(await toDecide(owner)).toEqual([]);
  expect(await decide(owner, late, 'dismissed')).toMatchObject(refused(409, 'late_report_decided'));
});

test('a cancelled order whose stock has been sold since cannot be accepted, and dismissing keeps the cash', async () => {
  const { owner, driver, product, schedule, takeOrder, orderOf, balance } = await openDepot(server);
  const delivery = await schedule();
  await owner.call(orderApi.cancelOrder, { id: delivery.orderId });
  await takeOrder({ lines: [{ productId: product.id, qty: 99 }] });
  const late = await report(driver, delivery);

  expect(await decide(owner, late, 'accepted')).toMatchObject(refused(409, 'short_stock'));
  expect((await decide(owner, late, 'dismissed')).body.reportedLate).toBe(false);
  expect([(await orderOf(delivery)).status, await balance()]).toEqual(['cancelled', -236_00]);
});

test("a former driver's trip goes on without the delivery, and their report of it is kept", async () => {
  const { owner, driver, join, schedule, orderOf } = await openDepot(server);
  const other = await join('delivery', 'Imran Khan');
  const [kept, moved] = [await schedule(), await schedule()];
  await owner.call(deliveryApi.moveDelivery, { id: moved.id, assignedTo: other.user.id });

  expect(await driver.call(deliveryApi.startTrip, { ids: [kept.id, moved.id] })).toMatchObject({
    done: [kept.id],
    refused: [{ id: moved.id }],
  });
  expect(await driver.attempt(deliveryApi.failDelivery, { id: moved.id, reason: 'Shut' })).toMatchObject(
    refused(404, 'delivery_reassigned'),
  );
  const late = await report(driver, moved);
  expect((await orderOf(moved)).status).toBe('scheduled');
  expect(await other.call(deliveryApi.getDelivery, { id: moved.id })).toMatchObject({
    reportedLate: true,
    amountDue: 0,
  });
  expect((await driver.call(cashApi.getCashHolder, { id: driver.user.id })).held).toBe(236_00);

  expect((await decide(owner, late, 'accepted')).body).toMatchObject({
    status: 'delivered',
    assignedTo: driver.user.id,
    orderStatus: 'delivered',
  });
});

test('a report of a delivery that a manager failed meanwhile is accepted as a new try', async () => {
  const { owner, driver, schedule, orderOf } = await openDepot(server);
  const delivery = await schedule();
  await owner.call(deliveryApi.failDelivery, { id: delivery.id, reason: 'No word from the driver' });
  await decide(owner, await report(driver, delivery), 'accepted');
  expect(await orderOf(delivery)).toMatchObject({
    status: 'delivered',
    deliveries: [
      { failReason: 'No word from the driver' },
      { status: 'delivered', assigneeName: 'Dinesh Yadav' },
    ],
  });
});

test("where a manager entered the delivery, the driver's report adds only money that was left out", async () => {
  const { owner, driver, schedule, payments } = await openDepot(server);
  const [paid, onCredit] = [await schedule(), await schedule()];
  await report(owner, paid);
  await report(owner, onCredit, 0);

  expect((await report(driver, paid)).body).toMatchObject({ collected: 236_00, lateReports: [] });
  const late = await report(driver, onCredit, 100_00);
  expect((await payments()).map(({ amount }) => amount)).toEqual([100_00, 236_00]);
  expect(await decide(owner, late, 'accepted')).toMatchObject(refused(409, 'wrong_order_state'));
});

test("accepting a report after a cancel holds its cash for the order's invoice again", async () => {
  const { owner, driver, schedule, payments } = await openDepot(server);
  const delivery = await schedule();
  await owner.call(orderApi.cancelOrder, { id: delivery.orderId });
  await decide(owner, await report(driver, delivery), 'accepted');
  expect(await payments()).toMatchObject([{ held: true, unallocated: 236_00 }]);
});

test('accepting a report after a cancel pays the invoice that the order already had', async () => {
  const { owner, driver, schedule } = await openDepot(server);
  const delivery = await schedule();
  const { id } = await owner.call(invoiceApi.createInvoice, { orderId: delivery.orderId });
  await owner.call(orderApi.cancelOrder, { id: delivery.orderId });
  await decide(owner, await report(driver, delivery), 'accepted');
  expect(await owner.call(invoiceApi.getInvoice, { id })).toMatchObject({ status: 'paid', paid: 236_00 });
});

test('goods delivered after their cancelled order was credited can be invoiced afresh', async () => {
  const { owner, driver, schedule, balance } = await openDepot(server);
  const delivery = await schedule();
  const { orderId } = delivery;
  const { id: invoiceId, lines } = await owner.call(invoiceApi.createInvoice, { orderId });
  await owner.call(orderApi.cancelOrder, { id: orderId });
  await owner.call(creditNoteApi.createCreditNote, {
    invoiceId,
    reason: 'Cancelled',
    lines: [{ invoiceLineId: lines[0].id, qty: 2 }],
  });
  await decide(owner, await report(driver, delivery), 'accepted');
  expect(await owner.call(invoiceApi.createInvoice, { orderId })).toMatchObject({
    status: 'paid',
    total: 236_00,
  });
  expect(await balance()).toBe(0);
});

test('a stop that the driver and a manager both enter counts its money once, whoever is first', async () => {
  const { owner, driver, schedule } = await openDepot(server);
  const held = async () => (await driver.call(cashApi.getCashHolder, { id: driver.user.id })).held;
  const [first, second, short] = [await schedule(), await schedule(), await schedule()];
  const queued = (by, { id }, more) =>
    by.call(deliveryApi.deliver, { id, collected: 236_00, at: server.clock.now(), ...more });
  await report(owner, first);
  await queued(driver, first);
  await report(driver, second);
  await queued(owner, second);
  expect([await held(), await toDecide(owner)]).toEqual([472_00, []]);

  await report(owner, short, 100_00);
  const refused = [{ position: 0, qty: 1 }];
  expect((await queued(driver, short, { collected: 118_00, refused })).lateReports).toMatchObject([
    { collected: 118_00, enteredBefore: 100_00, refused },
  ]);
  expect(await held()).toBe(590_00);
});

test.each([
  [200_00, 236_00],
  [300_00, 300_00],
])(
  "a manager's %i that waited on a phone is kept beside the driver's 23600, and the larger counts once",
  async (collected, held) => {
    const { owner, driver, join, schedule, balance } = await openDepot(server);
    const { id } = await schedule();
    await report(driver, { id });
    for (const manager of [await join('store_manager'), owner])
      await manager.call(deliveryApi.deliver, { id, collected, at: server.clock.now() });

    expect((await driver.call(cashApi.getCashHolder, { id: driver.user.id })).held).toBe(held);
    expect(await balance()).toBe(-held);
    expect(await toDecide(owner)).toHaveLength(1);
  },
);
