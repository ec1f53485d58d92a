import { memberApi } from '@pedhi/core/api/team/members';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { routeApi } from '@pedhi/core/api/field/routes';
import { trackingApi } from '@pedhi/core/api/field/tracking';
import { addMinutes } from '@pedhi/core/rules/calendar';
import { expect, test } from 'vitest';
import { JAYANAGAR, openBeat } from '../../../test/support/field.ts';
import { deleteOldPings } from '../../src/features/field/tracking/jobs.ts';
import { refused, testServer } from '../support/server.ts';

const server = testServer();
const date = '2027-02-01';
const at = (time) => new Date(`${date}T${time}+05:30`).toISOString();

/** It is noon, and duty began at 10:00. */
async function atNoon() {
  server.clock.set(at('12:00'));
  const beat = await openBeat(server, { date });
  const { owner, seller } = beat;
  return {
    ...beat,
    duty: await seller.call(trackingApi.startDuty, { locationOn: true, at: at('10:00') }),
    ping: (...moments) =>
      seller.call(trackingApi.postPings, {
        pings: moments.map((moment) => ({ ...JAYANAGAR, accuracyM: 12, at: moment })),
      }),
    seen: async () => (await owner.call(trackingApi.listWhereabouts, {})).items[0],
    trail: () => owner.call(trackingApi.getTrail, { id: seller.user.id, date }),
  };
}

test('24 old pings that arrive after the present one never move the map back', async () => {
  const { ping, seen } = await atNoon();
  await ping(at('12:00'));
  for (let step = 0; step < 24; step++) {
    await ping(addMinutes(at('10:00'), step * 5));
    expect(await seen()).toMatchObject({ lastPoint: { at: at('12:00') }, stale: false });
  }
  server.clock.set(at('12:16'));
  expect(await seen()).toMatchObject({ name: 'Suresh Patil', onDuty: true, stale: true });
});

test('only pings taken inside a duty are kept, each once', async () => {
  const { seller, duty, ping, trail } = await atNoon();
  expect(await ping(at('09:59'), at('10:30'), at('11:30'), at('15:00'))).toEqual({ kept: 2 });
  await seller.call(trackingApi.endDuty, { id: duty.id, at: at('11:00') });
  await ping(at('10:30'), at('11:45'));
  expect((await trail()).points).toMatchObject([{ at: at('10:30') }]);
});

test("a duty is one's own, ends when the next begins, and is over at midnight", async () => {
  const { seller, duty, join, seen, trail } = await atNoon();
  const colleague = await join('salesperson', 'Vikram Rao');
  expect(await colleague.attempt(trackingApi.endDuty, { id: duty.id })).toMatchObject(
    refused(404, 'not_found'),
  );

  await seller.call(trackingApi.startDuty, { locationOn: false });
  await seller.call(trackingApi.startDuty, { locationOn: true, at: at('08:00') });
  expect((await trail()).duties.map(({ endedAt }) => endedAt)).toEqual([at('10:00'), at('12:00'), null]);
  expect(await seen()).toMatchObject({ onDuty: true, duty: { locationOn: false }, lastPoint: null });

  server.clock.set('2027-02-02T00:00+05:30');
  expect(await seen()).toMatchObject({ onDuty: false, duty: null });
  expect(await trail()).toMatchObject({ onDuty: false });
});

test("the trail has the day's orders, collections and fruitless visits, in the order they happened", async () => {
  const { seller, outlet, otherOutlet, product, trail } = await atNoon();
  await seller.call(routeApi.recordNoOrder, {
    customerId: otherOutlet.id,
    reason: 'Shop closed',
    at: at('11:00'),
  });
  await seller.call(paymentApi.createPayment, {
    customerId: outlet.id,
    amount: 500_00,
    method: 'cash',
    at: at('10:20'),
  });
  await seller.call(orderApi.createOrder, {
    customerId: outlet.id,
    lines: [{ productId: product.id, qty: 2 }],
    at: at('10:15'),
  });
  expect(await trail()).toMatchObject({
    outletsPlanned: 2,
    visits: [
      { kind: 'order', customerName: 'Lakshmi Stores', amount: 236_00, at: at('10:15'), ...JAYANAGAR },
      { kind: 'payment', amount: 500_00 },
      { kind: 'no_order', customerName: 'Ganesh Bakery', reason: 'Shop closed', lat: null },
    ],
  });
});

test('pings are deleted after 90 days', async () => {
  const { id, ping } = await atNoon();
  await ping(at('10:00'), at('12:00'));
  server.clock.set(addMinutes(at('11:00'), 90 * 24 * 60));
  await deleteOldPings.run(server.services, {});
  expect(await server.sql('select at from location_pings where business_id = $1', [id])).toEqual([
    { at: new Date(at('12:00')) },
  ]);
});

test.each([
  ['removed', memberApi.removeMember, {}, at('12:00')],
  ['made a driver', memberApi.changeRole, { role: 'delivery' }, at('12:00')],
  ['made an Owner', memberApi.changeRole, { role: 'owner' }, null],
])('a duty ends only if its salesperson can no longer end it: %s', async (_, endpoint, change, endedAt) => {
  const { owner, seen } = await atNoon();
  const [{ id }] = (await owner.call(memberApi.listMembers, { q: 'Suresh' })).items;
  await owner.call(endpoint, { id, ...change });
  expect(await seen()).toMatchObject({ onDuty: !endedAt, duty: { endedAt } });
});
