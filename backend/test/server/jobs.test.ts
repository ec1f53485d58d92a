import { businessApi } from '@pedhi/core/api/team/businesses';
import { routeApi } from '@pedhi/core/api/field/routes';
import { standingOrderApi } from '@pedhi/core/api/field/standing-orders';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { openBeat } from '../../../test/support/field.ts';
import { openStore } from '../../../test/support/store.ts';
import { planRoutes } from '../../src/features/field/routes/jobs.ts';
import { makeStandingDrafts } from '../../src/features/field/standing-orders/jobs.ts';
import { cancelUnpaidOrders } from '../../src/features/store/checkout/jobs.ts';
import { testServer, times } from '../support/server.ts';

const server = testServer();
beforeAll(() => server.services.jobs.stop());

const DAILY = [0, 1, 2, 3, 4, 5, 6];

async function withRepeatingRoute() {
  const { id, owner, route } = await openBeat(server, { date: '2027-02-01' });
  await owner.call(routeApi.updateRoute, { id: route.id, weekdays: DAILY });
  return id;
}

async function withStandingOrder() {
  const { id, owner, addProduct, addCustomer } = await server.openBusiness();
  await owner.call(businessApi.updateBusiness, { tradeFeatures: ['standing_orders'] });
  await owner.call(standingOrderApi.createStandingOrder, {
    customerId: (await addCustomer()).id,
    lines: [{ productId: (await addProduct()).id, qty: 1, weekdays: DAILY }],
  });
  return id;
}

async function withUnpaidOrder() {
  const store = await openStore(server);
  await store.sell([[await store.list()]], { payBy: 'card' });
  return store.id;
}

test.each([
  { job: planRoutes, open: withRepeatingRoute, table: 'routes', done: "date = '2027-03-02'" },
  { job: makeStandingDrafts, open: withStandingOrder, table: 'orders', done: 'standing_day is not null' },
  { job: cancelUnpaidOrders, open: withUnpaidOrder, table: 'orders', done: "status = 'cancelled'" },
])(
  '$job.name logs the businesses that fail, serves the rest, and catches up later',
  async ({ job, open, table, done }) => {
    server.clock.set('2027-02-01T09:00+05:30');
    const [sound, ...broken] = await times(3, open);
    const served = async () =>
      new Set(
        (await server.sql(`select business_id from ${table} where ${done}`)).map((row) => row.business_id),
      );
    const logged = vi.spyOn(server.services.log, 'error').mockReturnValue();
    onTestFinished(() => logged.mockRestore());

    server.clock.set('2027-02-02T23:30+05:30');
    await server.sql(`alter table ${table} add constraint fault check (business_id = '${sound}') not valid`);
    await job.run(server.services, {});
    await server.sql(`alter table ${table} drop constraint fault`);
    expect(await served()).toEqual(new Set([sound]));
    expect(new Set(logged.mock.calls.map(([entry]) => `${entry.job} ${entry.businessId}`))).toEqual(
      new Set(broken.map((id) => `${job.name} ${id}`)),
    );

    await job.run(server.services, {});
    expect(await served()).toEqual(new Set([sound, ...broken]));
  },
);
