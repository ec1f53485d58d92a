// Stands in for a write that is still at work, so that a test can see what waits for it.
import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { runSql } from '../../dev/server/database.ts';

const WAITING = `from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/** The connections that are waiting for a lock. */
export const lockWaiters = (databaseUrl) => runSql(databaseUrl, `select pid ${WAITING}`);

/** Runs `statement` in a transaction that stays open until `release()` commits it or the test ends. */
export async function holdLock(databaseUrl, statement, values) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query(statement, values);
  return {
    awaitWaiter: () => expect.poll(() => lockWaiters(databaseUrl), { timeout: 60_000 }).not.toEqual([]),
    cutWaiter: () => runSql(databaseUrl, `select pg_terminate_backend(pid, 10000) ${WAITING}`),
    release: () => client.query('commit'),
  };
}

export const lockRecord = ({ databaseUrl }, table, { id }) =>
  holdLock(databaseUrl, `select from ${table} where id = $1 for update`, [id]);
