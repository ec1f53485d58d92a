// Rows as release 1.0 leaves them on a phone. They are spelt out, so that no change to the app can change them.
import { randomUUID } from 'node:crypto';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { trackingApi } from '@pedhi/core/api/field/tracking';
import { expect, test } from 'vitest';
import { testServer } from '../backend/test/support/server.ts';
import { openDepot } from './support/deliveries.ts';
import { openPhone } from './support/field-phone.ts';
import { openBeat } from './support/field.ts';

const server = testServer();

async function sendStored(businessId, person, entries, pings = []) {
  const phone = await openPhone(server, person);
  const { storage } = phone.device;
  const [queueShelf, pingShelf] = [`queue/${person.user.id}`, `pings/${businessId}/${person.user.id}`];
  const rows = entries.map((entry, index) => {
    const [id, queuedAt] = [randomUUID(), new Date().toISOString()];
    const whole = { format: 1, id, position: index + 1, businessId, queuedAt, state: 'waiting', ...entry };
    return { key: id, value: JSON.stringify(whole) };
  });
  await storage.put(queueShelf, rows);
  await storage.put(
    pingShelf,
    pings.map((ping) => ({ key: ping.at, value: JSON.stringify(ping) })),
  );
  await phone.restart();
  expect(await phone.reconnect()).toBe(true);
  expect([await storage.list(queueShelf), await storage.list(pingShelf)]).toEqual([[], []]);
}

test("a salesperson's stored day is sent whole after an update", async () => {
  const { id, owner, seller, product, outlet, otherOutlet } = await openBeat(server);
  const [dutyId, shopId, orderId] = [randomUUID(), randomUUID(), randomUUID()];
  const at = new Date().toISOString();
  const cash = { customerId: shopId, method: 'cash' };
  const handedIn = { customerId: outlet.id, method: 'upi' };
  await sendStored(
    id,
    seller,
    [
      {
        title: 'Start duty',
        creates: dutyId,
        endpoint: { method: 'POST', path: '/duties' },
        input: { id: dutyId, locationOn: true, at },
      },
      {
        title: 'New outlet',
        creates: shopId,
        mendHref: '/customer/new',
        endpoint: { method: 'POST', path: '/customers' },
        input: {
          id: shopId,
          name: 'Noor Mart',
          phone: '9845000000',
          address: '',
          gstin: null,
          stateCode: '29',
        },
      },
      {
        title: 'Order',
        amount: 236_00,
        details: '2 pcs × Sandal Soap',
        creates: orderId,
        dependsOn: [shopId],
        mendHref: '/order/new',
        endpoint: { method: 'POST', path: '/orders' },
        input: {
          id: orderId,
          at,
          customerId: shopId,
          lines: [{ productId: product.id, qty: 2 }],
          note: null,
        },
      },
      {
        title: 'Payment · Cash',
        amount: 100_00,
        money: cash,
        dependsOn: [shopId],
        endpoint: { method: 'POST', path: '/payments' },
        input: { ...cash, id: randomUUID(), amount: 100_00, at },
      },
      {
        title: 'Payment · UPI',
        amount: 50_00,
        money: handedIn,
        endpoint: { method: 'POST', path: '/payments/hand-in' },
        input: { ...handedIn, id: randomUUID(), amount: 50_00, at, note: 'Payment · Lakshmi Stores' },
      },
      {
        title: 'Location pin',
        dependsOn: [otherOutlet.id],
        endpoint: { method: 'PUT', path: '/customers/:id/pin' },
        input: { id: otherOutlet.id, lat: 12.93, lng: 77.58 },
      },
      {
        title: 'No order',
        dependsOn: [otherOutlet.id],
        endpoint: { method: 'POST', path: '/visits' },
        input: { id: randomUUID(), customerId: otherOutlet.id, reason: 'Shop closed', at },
      },
      {
        title: 'End duty',
        dependsOn: [dutyId],
        endpoint: { method: 'POST', path: '/duties/:id/end' },
        input: { id: dutyId, at },
      },
    ],
    [{ lat: 12.925, lng: 77.5938, accuracyM: 9, at, dutyId }],
  );

  expect(await owner.call(orderApi.getOrder, { id: orderId })).toMatchObject({
    customerName: 'Noor Mart',
    status: 'confirmed',
    total: 236_00,
  });
  const { items: payments } = await owner.call(paymentApi.listPayments, {});
  expect(payments.map(({ status, amount }) => `${status} ${amount}`).sort()).toEqual([
    'captured 10000',
    'pending 5000',
  ]);
  expect(await owner.call(customerApi.getCustomer, otherOutlet)).toMatchObject({ lat: 12.93, lng: 77.58 });
  expect(await owner.call(trackingApi.getTrail, { id: seller.user.id })).toMatchObject({
    duties: [{ id: dutyId, endedAt: at }],
    points: [{ lat: 12.925 }],
    visits: expect.arrayContaining([expect.objectContaining({ reason: 'Shop closed' })]),
  });
});

test("a driver's stored trip is sent whole after an update", async () => {
  const { id, owner, driver, customer, schedule, payments } = await openDepot(server);
  const [made, missed] = [await schedule(), await schedule()];
  const at = new Date().toISOString();
  await sendStored(id, driver, [
    {
      title: 'Trip started',
      endpoint: { method: 'POST', path: '/deliveries/start' },
      input: { ids: [made.id, missed.id], at },
    },
    {
      title: 'Delivered',
      amount: 118_00,
      money: { customerId: customer.id, method: 'cash' },
      endpoint: { method: 'POST', path: '/deliveries/:id/deliver' },
      input: {
        id: made.id,
        collected: 118_00,
        method: 'cash',
        proofNote: null,
        refused: [{ position: 0, qty: 1 }],
        swaps: [],
        at,
      },
    },
    {
      title: 'Marked failed',
      endpoint: { method: 'POST', path: '/deliveries/:id/fail' },
      input: { id: missed.id, reason: 'Shop closed', at },
    },
  ]);

  const stored = ({ id }) => owner.call(deliveryApi.getDelivery, { id });
  expect(await stored(made)).toMatchObject({ status: 'delivered', lines: [{ refusedQty: 1 }] });
  expect(await stored(missed)).toMatchObject({ status: 'failed', failReason: 'Shop closed' });
  expect(await payments()).toMatchObject([{ amount: 118_00, status: 'captured' }]);
});
