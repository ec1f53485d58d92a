// Storage as rows of one SQLite table.
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Storage, StoredRow } from '../storage';

let opening: Promise<SQLiteDatabase> | undefined;

async function open(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync('pedhi.db');
  await database.execAsync(`
    pragma journal_mode = wal;
    pragma synchronous = full;
    create table if not exists stored_rows (
      shelf text not null, key text not null, value text not null, written_at integer not null, primary key (shelf, key)
    );`);
  return database;
}

function database(): Promise<SQLiteDatabase> {
  return (opening ??= open().catch((fault: unknown) => {
    opening = undefined;
    throw fault;
  }));
}

let lastCall: Promise<unknown> = Promise.resolve();

/** expo-sqlite prepares and runs a statement in separate steps on a pool of threads, so calls could overtake each other. */
function inOrder<Result>(call: (opened: SQLiteDatabase) => Promise<Result>): Promise<Result> {
  const result = lastCall.then(database).then(call);
  lastCall = result.catch(() => {});
  return result;
}

// Every write is one statement and so is atomic by itself. expo-sqlite's transactions let unrelated queries in.
async function write(statement: string, ...values: (string | number)[]): Promise<void> {
  await inOrder((opened) => opened.runAsync(statement, values));
}

const read = (statement: string, ...values: string[]): Promise<StoredRow[]> =>
  inOrder((opened) => opened.getAllAsync<StoredRow>(statement, values));

export const storage: Storage = {
  async get(shelf, key) {
    const [row] = await read('select key, value from stored_rows where shelf = ? and key = ?', shelf, key);
    return row?.value ?? null;
  },
  list: (shelf) => read('select key, value from stored_rows where shelf = ? order by key', shelf),
  put: (shelf, rows) =>
    write(
      `insert or replace into stored_rows select ?, given.value ->> 'key', given.value ->> 'value', ? from json_each(?) as given`,
      shelf,
      Date.now(),
      JSON.stringify(rows),
    ),
  remove: (shelf, keys) =>
    write(
      'delete from stored_rows where shelf = ? and key in (select given.value from json_each(?) as given)',
      shelf,
      JSON.stringify(keys),
    ),
  clear: (prefix, writtenBefore = Number.MAX_SAFE_INTEGER) =>
    write(
      'delete from stored_rows where shelf >= ? and shelf < ? and written_at < ?',
      prefix,
      `${prefix}\uffff`,
      writtenBefore,
    ),
};
