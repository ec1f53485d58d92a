import { randomUUID } from 'node:crypto';
import { deliveryApi } from '@pedhi/core/api/field/deliveries';
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { ledgerApi } from '@pedhi/core/api/billing/ledger';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { reportApi } from '@pedhi/core/api/office/reports';
import { returnApi } from '@pedhi/core/api/store/returns';
import { shipmentApi } from '@pedhi/core/api/store/shipments';
import { totalAged } from '@pedhi/core/rules/ageing';
import { addMonths, dayOf, monthOf } from '@pedhi/core/rules/calendar';
import { priceSale } from '@pedhi/core/rules/pricing';
import { sumAmounts } from '@pedhi/core/rules/tax-sums';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { businessIdOf, emailOf, makeBusinesses } from '../../../bench/data/make-business.ts';
import { signIn } from '../../../dev/server/client.ts';
import { insertRows } from '../../src/db/rows.ts';
import { customers } from '../../src/db/schema/customers.ts';
import { ledgerEntries } from '../../src/db/schema/ledger.ts';
import { asBusiness } from '../../src/features/team/businesses/businesses.ts';
import { listOrders } from '../../src/features/selling/orders/read-orders.ts';
import { rowsRead, testServer } from '../support/server.ts';

const server = testServer();

async function everyId(person, endpoint, query) {
  const ids = [];
  let cursor;
  do {
    const page = await person.call(endpoint, { limit: 500, ...query, cursor });
    ids.push(...page.items.map((item) => item.id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

test('foreign keys that were first checked on an empty database do not go on reading whole tables', async () => {
  const { id } = await server.openBusiness();
  const read = await rowsRead(server, id, 'customers', async ({ db, now }) => {
    for (const length of [...Array(10).fill(1), 3000]) {
      const added = Array.from({ length }, () => ({
        id: randomUUID(),
        name: 'Shop',
        stateCode: '29',
        address: '',
      }));
      await insertRows(customers)(db, added);
      await insertRows(ledgerEntries)(
        db,
        added.map((each) => ({ customerId: each.id, kind: 'opening', amount: 0, at: now })),
      );
    }
  });
  expect(read).toBeLessThan(10_000);
});

test('a search whose many matches a broad filter leaves out finds the rest without walking the list', async () => {
  const { id, owner, addCustomer } = await server.openBusiness();
  for (const [name, source, count] of [
    ['Iyer Stores', 'field', 3],
    ['Meena Iyer', 'store', 1200],
    ['Noor Kirana', 'field', 16_000],
  ])
    await server.sql(
      `insert into orders (business_id, customer_id, source, number, status, place_of_supply, subtotal, cgst, sgst, igst,
         tax_total, round_off, total, created_at)
       select $1, $2, $3, gen_random_uuid(), 'cancelled', '29', 0, 0, 0, 0, 0, 0, 0, now() from generate_series(1, $4)`,
      [id, (await addCustomer({ name })).id, source, count],
    );
  await server.sql(
    `insert into customers (business_id, name, state_code, address) select $1, 'Shop', '29', '' from generate_series(1, 500)`,
    [id],
  );
  await server.sql(
    `update orders set customer_id = (array(select id from customers where business_id = $1 and name = 'Shop'))[1 + seq % 500]
     where customer_id = (select id from customers where business_id = $1 and name = 'Noor Kirana') and seq % 4 > 0`,
    [id],
  );
  await server.sql('vacuum analyze orders, customers');
  const matches = async (query) => new Set(await everyId(owner, orderApi.listOrders, query)).size;
  expect(await matches({ q: 'iyer', source: 'field', limit: 2 })).toBe(3);
  expect(await matches({ q: 'iyer', source: 'store' })).toBe(1200);
  expect(await matches({ q: 'noor', source: 'store' })).toBe(0);
  expect(await matches({ q: 'noor', source: 'field' })).toBe(4000);
  const counted = async (q) => (await owner.call(orderApi.listOrders, { q, totals: true })).totals.count;
  expect([await counted('noor'), await counted('shop')]).toEqual([4000, 12_000]);
  await server.sql(
    `insert into customers (business_id, name, state_code, address) select $1, 'Shop', '29', '' from generate_series(1, 1000)`,
    [id],
  );
  expect(await counted('shop')).toBe(12_000);
  const search = (scope) => listOrders(scope, { q: 'iyer', source: 'field', limit: 50 });
  expect(await rowsRead(server, id, 'orders', search)).toBeLessThan(10_000);
});

describe('a year of trade among small businesses', () => {
  let owner, id;
  beforeAll(async () => {
    const url = server.databaseUrl;
    const small = { products: 100, customers: 20, orders: 40 };
    await makeBusinesses(url, {
      busy: { products: 100, customers: 100, orders: 4000 },
      one: small,
      two: small,
      three: small,
    });
    id = await businessIdOf(url, 'busy');
    owner = (await signIn(server.url, emailOf('busy', 'owner'))).in(id);
  }, 180_000);

  test('queries are planned for the largest business', async () => {
    const { rows } = await asBusiness(server.services, id, ({ db }) =>
      db.execute(sql`explain (format json) select * from orders`),
    );
    expect(rows[0]['QUERY PLAN'][0].Plan['Plan Rows']).toBeGreaterThan(3500);
  });

  test.each([
    ['orders', orderApi.listOrders],
    ['deliveries', deliveryApi.listDeliveries],
    ['invoices', invoiceApi.listInvoices],
    ['payments', paymentApi.listPayments],
    ['shipments', shipmentApi.listShipments],
    ['return_requests', returnApi.listReturns],
  ])(
    'a search of %s by customer finds every match, whether they are few or many',
    async (table, endpoint) => {
      for (const q of ['stores', 'kirana noor', 'iyer', 'xylophone']) {
        const ids = await everyId(owner, endpoint, { q });
        const { rowCount } = await server.services.db.$client.query(
          `select from ${table} listed join customers on customers.id = customer_id where listed.business_id = $1 and name ilike all ($2)`,
          [id, q.split(' ').map((word) => `%${word}%`)],
        );
        expect([ids.length, new Set(ids).size], q).toEqual([rowCount, rowCount]);
      }
    },
  );

  test("the benchmarks' data keeps the rules of the books", async () => {
    for (const listed of (await owner.call(invoiceApi.listInvoices, { limit: 20 })).items) {
      const invoice = await owner.call(invoiceApi.getInvoice, { id: listed.id });
      const { overDiscounted, ...priced } = priceSale(invoice);
      expect(invoice).toMatchObject(priced);
      const { balance, ageing, advance, held } = await owner.call(ledgerApi.getStanding, {
        id: invoice.customerId,
      });
      expect(totalAged(ageing) - advance - held).toBe(balance);
    }
  });

  test("a month's returns, read a day at a time, add up to its report", async () => {
    const month = addMonths(monthOf(dayOf(new Date())), -1);
    const { taxed, nilOrExempt } = await owner.call(reportApi.getGstr3b, { month });
    const { rows } = await owner.call(reportApi.getGstReport, { month });
    expect({ ...taxed, taxable: taxed.taxable + nilOrExempt }).toEqual(sumAmounts(rows));
  });
});
