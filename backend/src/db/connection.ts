// The pool of connections to PostgreSQL, and transactions on it.
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

export type Db = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };
export type PooledDb = NodePgDatabase & { $client: pg.Pool };

const OPTIONS = { casing: 'snake_case' } as const;

export function connect(url: string, poolSize: number, log: Logger): PooledDb {
  // Paise, counts and quantities all fit a double exactly, so sums read as numbers just as columns do.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    // A statement goes out without waiting for the answer to the one before. They still run in order.
    pipeline: true,
    connectionTimeoutMillis: 15_000,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    // A server that loses power says no goodbye, and would hold its locks, a business's counter among them, for hours.
    idle_in_transaction_session_timeout: 120_000,
  });
  // A cut connection fails the query that is using it. Without these listeners it would also end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  // Compiling a query takes longer than it saves. This fails only on a lost connection, which the next query reports.
  pool.on('connect', (client) => void client.query('set jit = off').catch(() => {}));
  pool.on('error', (fault) => log.warn({ fault }, 'database connection lost'));
  return drizzle(pool, OPTIONS);
}

export async function requireDatabase(pooled: PooledDb): Promise<void> {
  await pooled.$client.query('select 1').catch((cause: NodeJS.ErrnoException) => {
    // A name with several addresses, such as localhost, fails with a code and no message.
    throw new Error(`The database at DATABASE_URL cannot be reached: ${cause.message || cause.code}.`, {
      cause,
    });
  });
}

// One Drizzle instance per connection, so that its prepared queries last as long as it does.
const instances = new WeakMap<pg.PoolClient, Db>();

/** `opening` goes out with BEGIN in one round trip, which Drizzle's own `transaction` cannot do. */
export async function inTransaction<Result>(
  pooled: PooledDb,
  work: (db: Db) => Promise<Result>,
  opening = '',
): Promise<Result> {
  const client = await pooled.$client.connect();
  const db = instances.get(client) ?? drizzle(client, OPTIONS);
  instances.set(client, db);
  let broken = false;
  try {
    await client.query(`begin; ${opening}`);
    const result = await work(db);
    const { command } = await client.query('commit');
    // PostgreSQL answers COMMIT with ROLLBACK, and no error, when a failed statement was swallowed.
    if (command !== 'COMMIT') throw new Error('The transaction was rolled back.');
    return result;
  } catch (fault) {
    await client.query('rollback').catch(() => (broken = true));
    throw fault;
  } finally {
    client.release(broken);
  }
}

/** The error that PostgreSQL itself gave, if that is what `fault` is. */
export function databaseError(fault: unknown): pg.DatabaseError | undefined {
  const cause = fault instanceof DrizzleQueryError ? fault.cause : fault;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}
