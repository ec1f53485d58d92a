// Brings the database up to date.
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { type Db, inTransaction, type PooledDb } from './connection.ts';
import { planForLargestBusiness } from './plans.ts';

/** Servers that start together take turns at whatever changes the schema. */
export function inTurn<Result>(pooled: PooledDb, work: (db: Db) => Promise<Result>): Promise<Result> {
  return inTransaction(pooled, work, `select pg_advisory_xact_lock(hashtext('pedhi.migrations'))`);
}

export function migrateDatabase(pooled: PooledDb, migrationsFolder: string): Promise<void> {
  return inTurn(pooled, async (db) => {
    await migrate(db, { migrationsFolder });
    await planForLargestBusiness(db);
  });
}
