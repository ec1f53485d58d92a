import { expect, test } from 'vitest';
import { openBilling } from '../support/billing.ts';
import { testServer } from '../support/server.ts';

const server = testServer();
const WAITING =
  "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";

test.each([
  ['takes the new day', '2027-01-31', '2027-02-01'],
  ['stays in the financial year of its number', '2027-03-31', '2027-03-31'],
])('an invoice that waits past midnight for its number %s', async (_outcome, evening, issuedOn) => {
  server.clock.set(`${evening}T18:29:59Z`);
  const { id, bill } = await openBilling(server);
  await bill();
  const holder = await server.services.db.$client.connect();
  await holder.query(`begin; select from counters where business_id = '${id}' for update`);
  const waiting = bill();
  await expect.poll(() => server.sql(WAITING)).toHaveLength(1);
  server.clock.set(`${evening}T18:30:01Z`);
  await holder.query('commit').finally(() => holder.release());
  expect(await waiting).toMatchObject({ number: 'INV/26-27/0002', issuedOn });
});
