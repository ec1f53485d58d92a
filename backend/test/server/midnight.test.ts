import { expect, test } from 'vitest';
import { holdLock } from '../../../test/support/locks.ts';
import { openBilling } from '../support/billing.ts';
import { testServer } from '../support/server.ts';

const server = testServer();

test.each([
  ['takes the new day', '2027-01-31', '2027-02-01'],
  ['stays in the financial year of its number', '2027-03-31', '2027-03-31'],
])('an invoice that waits past midnight for its number %s', async (_outcome, evening, issuedOn) => {
  server.clock.set(`${evening}T18:29:59Z`);
  const { id, bill } = await openBilling(server);
  await bill();
  const lock = await holdLock(server.databaseUrl, 'select from counters where business_id = $1 for update', [
    id,
  ]);
  const waiting = bill();
  await lock.awaitWaiter();
  server.clock.set(`${evening}T18:30:01Z`);
  await lock.release();
  expect(await waiting).toMatchObject({ number: 'INV/26-27/0002', issuedOn });
});
