import { randomUUID } from 'node:crypto';
import { deliveryApi } from '@pedhi/core/api/deliveries';
import { invoiceApi } from '@pedhi/core/api/invoices';
import { ledgerApi } from '@pedhi/core/api/ledger';
import { orderApi } from '@pedhi/core/api/orders';
import { paymentApi } from '@pedhi/core/api/payments';
import { reportApi } from '@pedhi/core/api/reports';
import { returnApi } from '@pedhi/core/api/returns';
import { shipmentApi } from '@pedhi/core/api/shipments';
import { totalAged } from '@pedhi/core/rules/ageing';
import { addMonths, dayOf, monthOf } from '@pedhi/core/rules/calendar';
import { priceSale } from '@pedhi/core/rules/pricing';
import { sumAmounts } from '@pedhi/core/rules/tax-sums';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { businessIdOf, emailOf, makeBusinesses } from '../../bench/data/make-business.ts';
import { signIn } from '../../dev/server/client.ts';
import { insertRows } from '../src/db/rows.ts';
import { customers } from '../src/db/schema/customers.ts';
import { ledgerEntries } from '../src/db/schema/ledger.ts';
import { asBusiness } from '../src/features/businesses/businesses.ts';
import { testServer } from './support/server.ts';

const server = testServer();

test('foreign keys that were first checked on an empty database do not go on reading whole tables', async () => {
  const { id } = await server.openBusiness();
  const rowsRead = await asBusiness(server.services, id, async ({ db, now }) => {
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
    const { rows } = await db.execute(
      sql`select seq_tup_read + idx_tup_fetch as count from pg_stat_xact_user_tables where relname = 'customers'`,
    );
    return rows[0].count;
  });
  expect(rowsRead).toBeLessThan(10_000);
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
        const ids = [];
        let cursor;
        do {
          const page = await owner.call(endpoint, { q, cursor, limit: 500 });
          ids.push(...page.items.map((item) => item.id));
          cursor = page.nextCursor;
        } while (cursor);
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
