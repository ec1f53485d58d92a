// The phone's storage on a real SQLite, beside the one in memory that other tests use in its place.
import { setTimeout } from 'node:timers/promises';
import initSqlJs from 'sql.js';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { memoryStorage } from './support/memory-storage.ts';

const openDatabaseAsync = vi.hoisted(() => vi.fn());
vi.mock('expo-sqlite', () => ({ openDatabaseAsync }));
const { Database } = await initSqlJs();
afterEach(() => vi.useRealTimers());

/** Starts the app afresh on a database. */
async function sqliteStorage(database = new Database(), delayOf = () => 0) {
  async function run(sql, values) {
    await setTimeout(delayOf(sql));
    const rows = [];
    database.each(sql, values, (row) => rows.push(row));
    return rows;
  }
  openDatabaseAsync.mockResolvedValue({
    execAsync: async (sql) => database.exec(sql),
    runAsync: run,
    getAllAsync: run,
  });
  vi.resetModules();
  return (await import('@/src/device/expo/storage')).storage;
}

const rows = (...keys) => keys.map((key) => ({ key, value: `value of ${key}` }));
const keysOn = async (storage, shelf) => (await storage.list(shelf)).map(({ key }) => key);

describe.each([
  ['on SQLite', sqliteStorage],
  ['in memory', memoryStorage],
])('%s', (_where, open) => {
  test('rows are added, replaced and removed on their own shelf, and listed by key', async () => {
    const storage = await open();
    await storage.put('queue/a', rows('9', '10', 'b', 'gone'));
    await storage.put('queue/ab', rows('b', 'gone'));
    await storage.put('queue/a', [{ key: 'b', value: 'new' }]);
    await storage.remove('queue/a', ['gone', 'never there']);
    await storage.put('queue/a', []);
    await storage.remove('queue/a', []);
    expect(await storage.list('queue/a')).toMatchObject([...rows('10', '9'), { key: 'b', value: 'new' }]);
    expect(await storage.list('queue/ab')).toMatchObject(rows('b', 'gone'));
    expect(await storage.get('queue/a', 'gone')).toBeNull();
  });

  test('any text comes back as it was given', async () => {
    const storage = await open();
    const texts = [
      '',
      '007',
      '1.50',
      'null',
      '{"a": "b\\"\\n"}',
      "O'Neil's\n100%",
      'किराना ₹ 🙂',
      'x'.repeat(3e6),
    ];
    await storage.put(
      'shelf',
      texts.map((value) => ({ key: value.slice(0, 20), value })),
    );
    for (const text of texts) expect(await storage.get('shelf', text.slice(0, 20))).toBe(text);
  });

  test('clearing the cache, or only its old rows, leaves the queue', async () => {
    const storage = await open();
    const shelves = ['cache/reads', 'cache/work/1', 'cached', 'queue/a'];
    const contents = () => Promise.all(shelves.map((shelf) => keysOn(storage, shelf)));
    vi.setSystemTime('2027-01-01');
    for (const shelf of shelves) await storage.put(shelf, rows('old'));
    vi.setSystemTime('2027-02-01');
    await storage.put('cache/reads', rows('new'));

    await storage.clear('cache/reads', Date.now());
    expect(await contents()).toEqual([['new'], ['old'], ['old'], ['old']]);
    await storage.clear('cache/');
    expect(await contents()).toEqual([[], [], ['old'], ['old']]);
  });
});

test('a slow save cannot land after the clear or the read that followed it', async () => {
  const storage = await sqliteStorage(new Database(), (sql) => (sql.startsWith('insert') ? 20 : 0));
  const [, read] = await Promise.all([
    storage.put('cache/reads', rows('orders')),
    storage.get('cache/reads', 'orders'),
    storage.clear('cache/'),
  ]);
  expect(read).toBe('value of orders');
  expect(await storage.list('cache/reads')).toEqual([]);
});

test('a write that fills the disk changes none of its rows', async () => {
  const database = new Database();
  const storage = await sqliteStorage(database);
  await storage.put('queue/a', rows('kept'));
  database.exec('pragma max_page_count = 10');
  const tooMuch = [
    { key: 'kept', value: 'changed' },
    { key: 'large', value: 'x'.repeat(1e6) },
  ];
  await expect(storage.put('queue/a', tooMuch)).rejects.toThrow('full');
  expect(await storage.list('queue/a')).toEqual(rows('kept'));
});

test("release 1.0's file is read, though the first try to open it fails", async () => {
  const database = new Database();
  database.exec(`
    create table stored_rows (
      shelf text not null, key text not null, value text not null, written_at integer not null, primary key (shelf, key)
    );
    insert into stored_rows values ('queue/a', 'order', 'value of order', 1799300000000);`);
  const storage = await sqliteStorage(database);
  openDatabaseAsync.mockRejectedValueOnce(new Error('The database is locked.'));
  await expect(storage.list('queue/a')).rejects.toThrow('locked');
  await storage.put('queue/a', rows('payment'));
  expect(await storage.list('queue/a')).toEqual(rows('order', 'payment'));
  expect(openDatabaseAsync).toHaveBeenLastCalledWith('pedhi.db');
});
