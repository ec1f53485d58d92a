// A real server on a database of its own, for the tests of one file.
import { afterAll, afterEach, beforeAll } from 'vitest';
import { runSql, scratchDatabase } from '../../../dev/server/database.ts';
import { startDevServer } from '../../../dev/server/dev-server.ts';
import { openBusiness } from '../../../test/support/business.ts';
import { asBusiness } from '../../src/features/team/businesses/businesses.ts';

/** Gives `url`, `clock`, `services`, `databaseUrl`, `openBusiness()` and `sql()`, which sees every business. */
export function testServer(options = {}) {
  let database;
  const server = {
    openBusiness: (fields) => openBusiness(server.url, fields),
    sql: (text, values) => runSql(database.url, text, values),
  };
  beforeAll(async () => {
    database = await scratchDatabase(process.env.MIGRATED_TEMPLATE);
    Object.assign(server, await startDevServer({ databaseUrl: database.url, ...options }), {
      databaseUrl: database.url,
    });
  });
  afterEach(() => server.clock.set(null));
  afterAll(async () => {
    await server.close?.();
    await database.drop();
  });
  return server;
}

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** For `expect(reply).toMatchObject(refused(409, 'short_stock'))`. */
export const refused = (status, code) => ({ status, body: { code } });

/** How many of a table's rows PostgreSQL reads for `work`, in a business's transaction. */
export function rowsRead({ services }, businessId, table, work) {
  return asBusiness(services, businessId, async (scope) => {
    const query =
      'select seq_tup_read + idx_tup_fetch as read from pg_stat_xact_user_tables where relname = $1';
    const soFar = async () => (await scope.db.$client.query(query, [table])).rows[0].read;
    const before = await soFar();
    await work(scope);
    return (await soFar()) - before;
  });
}
