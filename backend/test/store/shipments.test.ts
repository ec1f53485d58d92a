import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { refundApi } from '@pedhi/core/api/billing/refunds';
import { returnApi } from '@pedhi/core/api/store/returns';
import { shipmentApi } from '@pedhi/core/api/store/shipments';
import { dayOf } from '@pedhi/core/rules/calendar';
import { expect, test } from 'vitest';
import { openStore } from '../../../test/support/store.ts';
import { refused, testServer } from '../support/server.ts';

const server = testServer();

const TRACKING = {
  carrier: 'Blue Dart',
  trackingNo: 'BD7700123456',
  trackingUrl: 'https://carrier.test/7700123456',
};

async function packedOrder() {
  const store = await openStore(server);
  const product = await store.list();
  const order = await store.sell([[product, 2]]);
  const manager = await store.join('store_manager');
  const step = (name, more) =>
    manager.attempt(shipmentApi[`${name}Shipment`], { orderId: order.id, ...more });
  const listed = async (query) =>
    (await manager.call(shipmentApi.listShipments, query)).items.map(({ id }) => id);
  expect(await listed({ status: 'to_pack' })).toEqual([order.id]);
  await step('pack');
  return { store, product, order, step, listed };
}

test('packed, shipped and delivered move the order, and the shopper sees the tracking number', async () => {
  const { store, order, step, listed } = await packedOrder();
  expect(await store.statusOf(order)).toBe('scheduled');
  expect(await listed({ status: 'to_pack' })).toEqual([]);
  expect(await step('deliver')).toMatchObject(refused(409, 'wrong_shipment_state'));

  expect(await step('ship', { ...TRACKING, trackingUrl: 'javascript:alert(1)' })).toMatchObject(
    refused(400, 'bad_input'),
  );
  await step('ship', { ...TRACKING, trackingNo: 'mistyped' });
  await step('ship', TRACKING);
  expect(await store.statusOf(order)).toBe('out_for_delivery');
  expect(await order.page()).toContain(`<b>${TRACKING.trackingNo}`);
  for (const q of [TRACKING.trackingNo, 'bd7700123', '7700123', 'BD 7700-123', order.number, 'priya'])
    expect(await listed({ status: 'shipped', q })).toEqual([order.id]);

  expect((await step('deliver')).body).toMatchObject({ ...TRACKING, orderId: order.id, status: 'delivered' });
  expect(await store.statusOf(order)).toBe('delivered');
});

test('a parcel that comes back returns the order to confirmed, with its stock still held and the reason kept', async () => {
  const { store, product, order, step } = await packedOrder();
  await step('ship', TRACKING);
  await step('takeBack', { reason: 'Address not found' });
  expect(await store.statusOf(order)).toBe('confirmed');
  expect(await store.stockOf(product)).toBe(98);
  expect(await order.page()).toContain('<h1>Could not be delivered');
  expect((await order.shopper.open('/orders')).html).toContain('Could not be delivered');

  await store.deliver(order);
  expect(await order.page()).toContain('<h1>Delivered');
  expect((await step('get')).body).toMatchObject({
    shipment: { carrier: 'India Post' },
    cameBack: [{ carrier: 'Blue Dart', reason: 'Address not found' }],
  });
});

test('cancelling a packed order withdraws its shipment', async () => {
  const { store, product, order, step, listed } = await packedOrder();
  await store.owner.call(orderApi.cancelOrder, { id: order.id });
  expect(await listed({})).toEqual([]);
  expect(await step('ship', TRACKING)).toMatchObject(refused(409, 'wrong_shipment_state'));
  expect(await store.stockOf(product)).toBe(100);
});

test("an order goes by a carrier or by the business's own staff, never both", async () => {
  const { store, order, step } = await packedOrder();
  const trip = {
    orderId: order.id,
    assignedTo: store.owner.user.id,
    scheduledFor: dayOf(server.clock.now()),
  };
  expect((await store.owner.attempt(deliveryApi.createDelivery, trip)).status).toBe(409);
  await step('unpack');
  await store.owner.call(deliveryApi.createDelivery, trip);
  expect((await step('pack')).status).toBe(409);
});

test("a shopper is told when the business's own staff set out, and when they fail", async () => {
  const store = await openStore(server);
  const { id: orderId } = await store.sell([[await store.list(), 1]], { email: 'priya@example.com' });
  const trip = { orderId, assignedTo: store.owner.user.id, scheduledFor: dayOf(server.clock.now()) };
  const { id } = await store.owner.call(deliveryApi.createDelivery, trip);
  await store.owner.call(deliveryApi.startDelivery, { id });
  await store.owner.call(deliveryApi.failDelivery, { id, reason: 'No one at home' });

  const inbox = () =>
    fetch(`${server.url}/dev/inbox/messages?to=priya@example.com`).then((got) => got.text());
  await expect.poll(inbox, { timeout: 10_000 }).toMatch('is on its way');
  await expect.poll(inbox, { timeout: 10_000 }).toMatch('could not be delivered');
});

test('shipping issues the invoice when the Owner has asked for that', async () => {
  const { store, order, step } = await packedOrder();
  await store.owner.call(invoiceSettingsApi.updateInvoiceSettings, { invoiceOnDispatch: true });
  await step('ship', TRACKING);
  expect((await order.shopper.open(`${order.link}/invoice`)).html).toMatch(/Tax Invoice/i);
});

/** Three soaps at ₹118 each, to be paid for in cash on delivery. */
async function cashOrder() {
  const store = await openStore(server);
  const { owner } = store;
  const order = await store.sell([[await store.list(), 3]], { payBy: 'cod' });
  const { id: orderId, customerId } = order;
  return {
    store,
    order,
    parcel: () => owner.call(shipmentApi.getShipment, { orderId }),
    pay: () => owner.call(paymentApi.createPayment, { customerId, amount: 354_00, method: 'bank' }),
    refund: (amount) => owner.call(refundApi.createRefund, { customerId, amount, method: 'upi' }),
    async sendBack(qty, type = 'return') {
      const lines = [{ position: 0, qty }];
      const { id } = await owner.call(returnApi.requestReturn, { orderId, type, reason: 'Cracked', lines });
      return owner.call(returnApi.approveReturn, { id });
    },
  };
}

test.each(['invoiced', 'not invoiced'])(
  'a carrier owes all the cash that it took for an order that is %s, whatever comes back',
  async (state) => {
    const { store, order, parcel, pay, refund, sendBack } = await cashOrder();
    if (state === 'invoiced') await store.invoice(order);
    expect(await parcel()).toMatchObject({ amountDue: 354_00, withCarrier: 0 });
    await store.deliver(order);

    expect(await sendBack(1)).toMatchObject({ withCarrier: 354_00, refundDue: 118_00 });
    expect(await order.page()).toContain('a refund of ₹118');
    await sendBack(2);
    expect(await parcel()).toMatchObject({ amountDue: 0, withCarrier: 354_00, owedBack: 354_00, paid: 0 });
    await pay();
    expect(await parcel()).toMatchObject({ unpaid: 0, owedBack: 354_00 });
    await refund(354_00);
    expect(await parcel()).toMatchObject({ unpaid: 0, owedBack: 0, refunded: 354_00 });
    expect(await order.page()).toContain('₹354 has been refunded');
  },
);

test('the shopper of a paid, invoiced order that is cancelled is told of the refund', async () => {
  const { store, order, pay } = await cashOrder();
  await store.invoice(order);
  await pay();
  await store.owner.call(orderApi.cancelOrder, { id: order.id });
  expect(await order.page()).toContain('a refund of ₹354');
});

test("a free replacement does not repeat the first order's refund", async () => {
  const { store, order, pay, sendBack } = await cashOrder();
  await store.invoice(order);
  await store.deliver(order);
  await pay();
  await sendBack(1);
  const { replacement } = await sendBack(1, 'exchange');
  const { orderUrl } = await store.owner.call(shipmentApi.getShipment, { orderId: replacement.id });
  const { html } = await order.shopper.open(orderUrl);
  expect(html).toContain(replacement.number);
  expect(html).not.toContain('a refund of');
});
