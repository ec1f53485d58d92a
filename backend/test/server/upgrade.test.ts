import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { expect, onTestFinished, test } from 'vitest';
import { signIn } from '../../../dev/server/client.ts';
import { runSql, scratchDatabase } from '../../../dev/server/database.ts';
import { startDevServer } from '../../../dev/server/dev-server.ts';
import { openBooks } from '../../../test/support/books.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { pollCardLinks } from '../../src/features/billing/card-links/jobs.ts';
import { readPresent, writeCursor } from '../../src/features/field/sync/snapshots.ts';
import { api, NOW, TODAY, TOMORROW } from '../support/sample-business.ts';
import { sampleServer } from '../support/sample-server.ts';

const server = sampleServer({ neighbour: true });

const MIGRATIONS_OF_1_0 = 3;
const TABLES = `select table_schema || '.' || table_name as name, bool_or(is_identity = 'YES') as numbered,
    string_agg(quote_ident(column_name), ',') filter (where is_generated = 'NEVER' and column_name <> 'changed_in') as columns
  from information_schema.columns where table_schema in ('public', 'accounts') group by 1`;

async function firstMigrations(count) {
  const folder = await mkdtemp(join(tmpdir(), 'pedhi-migrations-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await cp(new URL('../../migrations', import.meta.url), folder, { recursive: true });
  const path = join(folder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(path, 'utf8'));
  await writeFile(path, JSON.stringify({ ...journal, entries: journal.entries.slice(0, count) }));
  return folder;
}

/** What the older database kept in another form. */
const AS_RELEASED = {
  'public.stock_movements': `(select * from stock_movements where kind not in ('sent', 'brought_back'))`,
  'public.standing_orders': `(select *, (select json_agg(json_build_object('productId', product_id, 'qty', qty, 'weekdays', weekdays) order by position)
    from standing_lines where standing_order_id = plan.id) as lines from standing_orders plan)`,
  'public.standing_changes': `(select *, (select coalesce(json_agg(json_build_object('productId', product_id, 'qty', qty) order by position), '[]')
    from standing_change_lines where change_id = change.id) as lines from standing_changes change)`,
};

/** Copies the sample businesses into the tables and columns that the older database has. */
async function fill(url) {
  const tables = await runSql(url, TABLES);
  const [{ contents }] = await server.sql(
    `select array[${tables.map(({ name }) => `(select json_agg(stored)::text from ${AS_RELEASED[name] ?? name} stored)`)}] as contents`,
  );
  const inserts = tables.map(
    ({ name, columns }, index) => `step${index} as (insert into ${name} (${columns}) overriding system value
      select ${columns} from json_populate_recordset(null::${name}, $${index + 1}))`,
  );
  await runSql(url, `with ${inserts} select`, contents);
  const counters = tables
    .filter(({ numbered }) => numbered)
    .map(({ name }) => `select setval(pg_get_serial_sequence('${name}', 'seq'), max(seq)) from ${name}`);
  await runSql(url, counters.join(';'));
}

async function databaseOf1_0() {
  const { url, drop } = await scratchDatabase();
  onTestFinished(drop);
  const db = drizzle(url);
  await migrateDatabase(db, await firstMigrations(MIGRATIONS_OF_1_0));
  await fill(url);
  return { url, db };
}

/** The older database kept no movement of goods that left, so those are known only by their sum. */
const TO_COMPARE = {
  'public.stock_movements': `(select business_id, product_id, place_id, order_id, sum(qty) as qty,
    sum(on_hand_change) as on_hand, sum(reserved_change) as reserved,
    array_agg(array[kind, qty::text, stock_after::text, reason, created_by::text, day::text] order by seq) filter (where qty <> 0) as history
    from stock_movements group by 1, 2, 3, 4)`,
};

async function everyRow(url) {
  const selects = (await runSql(url, TABLES)).map(
    ({ name }) =>
      `select '${name}' as name, to_jsonb(stored) - 'changed_in' - 'edited_in' as row from ${TO_COMPARE[name] ?? name} stored`,
  );
  return runSql(url, `${selects.join(' union all ')} order by 1, 2`);
}

test('a database filled at 1.0 upgrades to the rows that this version would have written, and carries on', async () => {
  const { owner, product, customer, confirmed, standingOrder } = server.ours;
  await owner.call(api.changeStandingDay, {
    id: standingOrder.id,
    day: TOMORROW,
    lines: [{ productId: product.id, qty: 3 }],
  });
  await owner.call(api.updateProduct, { id: product.id, priceIncludesTax: true });
  await owner.call(api.setCustomerPrice, { id: customer.id, productId: product.id, price: 18_00 });
  await owner.call(api.createOrder, {
    customerId: customer.id,
    lines: [{}, { unitPrice: 7_00 }].map((price) => ({ productId: product.id, qty: 1, ...price })),
  });
  const { db, ...old } = await databaseOf1_0();
  const { history, snapshot } = await readPresent(db);
  await db.$client.query('update products set stock = stock where id = $1', [product.id]);

  await migrateDatabase(db, await firstMigrations(Infinity));
  await db.$client.end();
  const rows = await everyRow(old.url);
  expect(new Set(rows.map(({ name }) => name)).size).toBeGreaterThan(40);
  expect(rows).toEqual(await everyRow(server.databaseUrl));

  const upgraded = await startDevServer({ databaseUrl: old.url, adapters: { clock: () => NOW } });
  onTestFinished(() => upgraded.close());
  const returning = (await signIn(upgraded.url, owner.user.email)).in(server.ours.id);
  for (const [endpoint, input, { id }] of [
    [api.syncProducts, { cursor: writeCursor({ history, since: snapshot }) }, product],
    [api.listHolders, {}, customer],
    [api.listUnbilledCustomers, { from: TODAY, to: TODAY }, customer],
  ])
    expect((await returning.call(endpoint, input)).items, endpoint.name).toMatchObject([{ id }]);
  const bill = { orderId: confirmed.id };
  const { number, total } = await owner.call(api.createInvoice, bill);
  expect(await returning.call(api.createInvoice, bill)).toMatchObject({ number, total });
}, 60_000);

test('a cancelled link that 1.0 left unwatched, and that was then paid, is credited after the upgrade', async () => {
  const { pay, payment } = await openBooks(server, {}, { openingDues: 500_00 });
  const { id, link } = await payment(await pay(500_00, { method: 'card_link' }));
  await fetch(link.url, { method: 'POST', body: new URLSearchParams({ outcome: 'paid', loseNotice: 'on' }) });
  const { url, db } = await databaseOf1_0();
  await db.$client.end();
  await runSql(url, `update payments set status = 'failed', failure = 'cancelled' where id = $1`, [id]);
  await runSql(url, 'update card_links set next_check_at = null');

  const upgraded = await startDevServer({ databaseUrl: url, adapters: { gateway: server.services.gateway } });
  onTestFinished(() => upgraded.close());
  await pollCardLinks.run(upgraded.services, {});
  expect(await runSql(url, 'select amount from ledger_entries where record_id = $1', [id])).toEqual([
    { amount: -500_00 },
  ]);
});
