// Brings the database up to date.
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PooledDb } from './connection.ts';

/** Servers that start together take turns under an advisory lock. */
export async function migrateDatabase(db: PooledDb, migrationsFolder: string): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('pedhi.migrations'))`);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.query('select pg_advisory_unlock_all()').finally(() => client.release());
  }
}
