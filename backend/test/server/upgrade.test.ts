// Each release's database, as that release's own code wrote it (../releases/record.ts), is upgraded and read back.
import { readdirSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { signIn } from '../../../dev/server/client.ts';
import { runSql, scratchDatabase } from '../../../dev/server/database.ts';
import { startDevServer } from '../../../dev/server/dev-server.ts';
import { pollCardLinks } from '../../src/features/billing/card-links/jobs.ts';
import { readPresent, writeCursor } from '../../src/features/field/sync/snapshots.ts';
import { everyRow, fill } from '../releases/tables.ts';
import { api } from '../support/sample-business.ts';

const FOLDER = new URL('../releases/', import.meta.url);
const RELEASES = readdirSync(FOLDER).filter((file) => file.endsWith('.json.gz'));
const recordingOf = (file) => JSON.parse(gunzipSync(readFileSync(new URL(file, FOLDER))).toString());

/** Columns that a migration dropped or rewrote. A test below shows where the facts of each went. */
const RESHAPED = {
  'public.customers': ['has_unbilled', 'has_standing_order'],
  'public.standing_orders': ['lines'],
  'public.standing_changes': ['lines'],
  'public.stock_movements': ['id', 'seq'],
};
/** Tables that only sped up a look-up. */
const DROPPED = ['public.holders', 'public.standing_products'];

/** Replies that differ on purpose, by the end of their path: each takes the released reply and gives today's. */
const CHANGED_SINCE = {
  // Nothing is due at a delivery whose order was cancelled.
  '/deliveries': ({ items }) => ({
    items: items.map((item) => (item.withdrawnAt ? { ...item, amountDue: 0 } : item)),
  }),
  // A product that was renamed after its sale goes by its present name.
  '/sales': ({ products, ...rest }) => ({
    ...rest,
    products: products.map((item) => ({ ...item, name: item.name.replace('Neem', 'Sandal') })),
  }),
  // Store managers are listed too.
  '/cash': ({ items }) => ({
    items: expect.arrayContaining(items.map((item) => expect.objectContaining(item))),
  }),
};

async function releasedDatabase({ migrations, rows }) {
  const folder = await mkdtemp(join(tmpdir(), 'pedhi-migrations-'));
  await cp(new URL('../../migrations', import.meta.url), folder, { recursive: true });
  const path = join(folder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(path, 'utf8'));
  await writeFile(path, JSON.stringify({ ...journal, entries: journal.entries.slice(0, migrations) }));
  const database = await scratchDatabase();
  const db = drizzle(database.url);
  await migrate(db, { migrationsFolder: folder });
  await Promise.all([db.$client.end(), rm(folder, { recursive: true })]);
  await fill(database.url, rows);
  return database;
}

describe.each(RELEASES)('a database of %s, upgraded', (file) => {
  const released = recordingOf(file);
  const { ids } = released;
  const before = (table) => released.rows[`public.${table}`];
  let database, server, owner, upgradedRows, phoneCursor;
  const after = (table) => upgradedRows[`public.${table}`];

  beforeAll(async () => {
    database = await releasedDatabase(released);
    const db = drizzle(database.url);
    const { history, snapshot } = await readPresent(db);
    phoneCursor = writeCursor({ history, since: snapshot });
    await db.$client.query('update products set stock = stock where id = $1', [ids.product]);
    await db.$client.end();
    server = await startDevServer({ databaseUrl: database.url, adapters: { clock: () => released.now } });
    await server.services.jobs.stop();
    upgradedRows = await everyRow(database.url);
    owner = (await signIn(server.url, released.email)).in(ids.business);
  });
  afterAll(async () => {
    await server?.close();
    await database?.drop();
  });

  test('keeps every row and every value', () => {
    const tables = Object.entries(released.rows).filter(([, rows]) => rows.length > 0);
    expect(tables.length).toBeGreaterThan(40);
    for (const [table, rows] of tables.filter(([name]) => !DROPPED.includes(name))) {
      const columns = Object.keys(rows[0]).filter((column) => !RESHAPED[table]?.includes(column));
      const asText = (list) => list.map((row) => JSON.stringify(row, columns)).sort();
      // The migration adds a movement for goods that had left, which no release before it recorded.
      const kept = upgradedRows[table].filter((row) => table !== 'public.stock_movements' || row.qty !== 0);
      expect.soft(asText(kept), table).toEqual(asText(rows));
    }
  });

  test('answers with the figures that the release gave', async () => {
    for (const [path, reply] of Object.entries(released.replies)) {
      const response = await fetch(server.url + path, { headers: owner.headers });
      const change = CHANGED_SINCE[/\/[\w-]+(?=\?|$)/.exec(path)[0]];
      expect.soft(await response.json(), path).toMatchObject(change?.(reply) ?? reply);
    }
  });

  test('has the stock of each product in its main godown, reserved for the orders that have not left', () => {
    const sum = (rows, column) => rows.reduce((total, row) => total + row[column], 0);
    const waiting = before('orders').filter(({ status }) => ['confirmed', 'scheduled'].includes(status));
    for (const { id, business_id, stock } of before('products')) {
      const ofProduct = (rows) => rows.filter((row) => row.product_id === id);
      const lines = ofProduct(before('order_lines'));
      const reserved = sum(
        lines.filter((line) => waiting.some((order) => order.id === line.order_id)),
        'qty',
      );
      const held = reserved + sum(lines, 'refused_qty');
      const movements = ofProduct(after('stock_movements'));
      expect(ofProduct(after('stock_levels'))).toMatchObject([
        { place_id: business_id, condition: 'saleable', on_hand: stock + held, reserved: held },
      ]);
      expect([sum(movements, 'on_hand_change'), sum(movements, 'reserved_change')]).toEqual([
        stock + held,
        held,
      ]);
    }
  });

  test('has the lines of standing orders and of their changes in tables', () => {
    for (const [parents, table, key] of [
      ['standing_orders', 'standing_lines', 'standing_order_id'],
      ['standing_changes', 'standing_change_lines', 'change_id'],
    ]) {
      const lines = before(parents).flatMap(({ id, business_id, lines }) =>
        lines.map(({ productId, ...line }, position) => ({
          business_id,
          [key]: id,
          position,
          product_id: productId,
          ...line,
        })),
      );
      expect(lines).not.toEqual([]);
      expect(after(table)).toHaveLength(lines.length);
      expect(after(table)).toEqual(
        expect.arrayContaining(lines.map((line) => expect.objectContaining(line))),
      );
    }
  });

  test('knows which prices were set by hand, and which own prices include tax', () => {
    const lines = after('order_lines').filter((line) => line.order_id === ids.pricedByHand);
    expect(Object.fromEntries(lines.map((line) => [line.unit_price, line.price_set_by_hand]))).toEqual({
      [18_00]: false,
      [7_00]: true,
    });
    expect(
      Object.fromEntries(after('customer_prices').map((row) => [row.price, row.price_includes_tax])),
    ).toEqual({
      [18_00]: true,
      [95_00]: false,
    });
  });

  test('sends a phone the product that changed just before the upgrade', async () => {
    const { items } = await owner.call(api.syncProducts, { cursor: phoneCursor });
    expect(items).toMatchObject([{ id: ids.product }]);
  });

  test('says that its stock has no cost yet, and counts every sale in its profit', async () => {
    const profit = await owner.call(api.getProfit, { from: '2000-01-01', to: '2099-12-31' });
    const { id } = await owner.call(api.getBusiness, {});
    const total = (table) =>
      before(table)
        .filter((row) => row.business_id === id && row.status !== 'cancelled')
        .reduce((sum, row) => sum + row.subtotal, 0);
    expect(profit).toMatchObject({ sales: total('invoices') - total('credit_notes'), costOfGoods: 0 });
    expect(profit.uncostedProducts).toBeGreaterThan(0);
    expect((await owner.call(api.listCosts, {})).items.map(({ productId }) => productId)).toContain(
      ids.product,
    );
  });

  test('issues the next invoice as the release would have', async () => {
    const { number, subtotal, taxTotal, total } = released.nextInvoice;
    const invoice = await owner.call(api.createInvoice, { orderId: ids.confirmed });
    expect(invoice).toMatchObject({ number, subtotal, taxTotal, total });
  });
});

test('a cancelled link that 1.0 left unwatched, and that was then paid, is credited after the upgrade', async () => {
  const released = recordingOf('1.0.0.json.gz');
  const { id, amount } = released.rows['public.payments'].find((row) => row.id === released.ids.cardLink);
  const { url, drop } = await releasedDatabase(released);
  onTestFinished(drop);
  await runSql(url, `update payments set status = 'failed', failure = 'cancelled' where id = $1`, [id]);
  await runSql(url, 'update card_links set next_check_at = null');

  const gateway = { cancelLink: async (_key, gatewayRef) => ({ id: gatewayRef, status: 'paid', amount }) };
  const upgraded = await startDevServer({ databaseUrl: url, adapters: { gateway } });
  onTestFinished(() => upgraded.close());
  await pollCardLinks.run(upgraded.services, {});
  expect(await runSql(url, 'select amount from ledger_entries where record_id = $1', [id])).toEqual([
    { amount: -amount },
  ]);
});
