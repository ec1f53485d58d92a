// The demo data that `npm run dev` starts with.
import { cashApi } from '@pedhi/core/api/billing/cash';
import { customerApi } from '@pedhi/core/api/catalogue/customers';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { memberApi } from '@pedhi/core/api/team/members';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { routeApi } from '@pedhi/core/api/field/routes';
import { outletReturnApi } from '@pedhi/core/api/field/outlet-returns';
import { vanApi } from '@pedhi/core/api/field/van-sales';
import { trackingApi } from '@pedhi/core/api/field/tracking';
import { hasRightCheckCharacter } from '@pedhi/core/rules/gstin';
import { expect, test } from 'vitest';
import { testServer } from '../backend/test/support/server.ts';
import { DEMO_LOGINS, demoState, forgetDemo, seedDemo } from '../dev/demo/seed.ts';
import { signIn } from '../dev/server/client.ts';

const server = testServer();

// A Sunday, in the first minute of a financial year.
const DAY = '2029-04-01';
const NOW = `${DAY}T00:00:30+05:30`;
const EARLIER = '2029-03-31T15:00:00+05:30';

test(
  'the demo is whole after an interrupted run, alive at any hour, and made again only when asked',
  { timeout: 400_000, tags: ['release'] },
  async () => {
    let moves = 0;
    const set = (moment) => {
      if (++moves > 30) throw new Error('Interrupted');
      server.clock.set(moment);
    };
    server.clock.set(EARLIER);
    await expect(seedDemo({ ...server, clock: { ...server.clock, set } })).rejects.toThrow('Interrupted');
    server.clock.set(EARLIER);
    await seedDemo(server);
    const own = await server.openBusiness();
    server.clock.set(NOW);
    expect(await demoState(server)).toBe('old');
    await forgetDemo(server);
    await seedDemo(server);
    expect(await server.sql('select from businesses where id = $1', [own.id])).toHaveLength(1);
    const orders = await server.sql('select id from orders order by id');
    await seedDemo(server);
    expect(await server.sql('select id from orders order by id')).toEqual(orders);
    expect(await server.sql('select id from orders where created_at > $1', [NOW])).toEqual([]);

    server.clock.set(NOW);
    expect(await demoState(server)).toBe('fresh');
    const people = await Promise.all(DEMO_LOGINS.map(({ email }) => signIn(server.url, email)));
    const workplaces = await Promise.all(people.map((person) => person.call(memberApi.listMemberships, {})));
    expect(workplaces.map(({ items }) => items.length)).toEqual([4, 1, 1, 1, 1, 1]);

    const owner = people[0].in(workplaces[1].items[0].businessId);
    const list = async (endpoint, query = {}) => (await owner.call(endpoint, query)).items;
    const including = (fields) => expect.arrayContaining([expect.objectContaining(fields)]);
    for (const status of ['draft', 'confirmed', 'scheduled', 'out_for_delivery', 'delivered', 'cancelled'])
      expect(await list(orderApi.listOrders, { status })).toEqual(including({ status }));
    expect(await list(orderApi.listOrders)).toEqual(
      including({ notices: including({ kind: 'short_stock' }) }),
    );
    expect(await list(productApi.listProducts, { stock: 'low' })).toHaveLength(4);
    expect(await list(invoiceApi.listInvoices, { status: 'overdue' })).not.toEqual([]);
    expect(await list(paymentApi.listPayments, { status: 'pending' })).toEqual(including({ cheque: true }));
    expect(await list(routeApi.listRoutes, { date: DAY })).toHaveLength(3);
    expect(await list(vanApi.listVanTrips)).toMatchObject([{ status: 'out' }, { status: 'settled' }]);
    expect(await list(outletReturnApi.listOutletReturns)).toMatchObject([
      { status: 'waiting' },
      { status: 'approved' },
    ]);
    expect(await list(trackingApi.listWhereabouts)).toEqual(including({ onDuty: true, stale: false }));
    expect((await list(cashApi.listCashHolders)).filter(({ held }) => held > 0)).toHaveLength(3);
    const gstins = (await list(customerApi.listCustomers)).flatMap(({ gstin }) => gstin ?? []);
    expect(gstins.filter((gstin) => !hasRightCheckCharacter(gstin))).toEqual([]);
  },
);
