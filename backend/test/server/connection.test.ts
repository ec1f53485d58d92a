import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { inTransaction } from '../../src/db/connection.ts';
import { prepared } from '../../src/db/prepared.ts';
import { users } from '../../src/db/schema/accounts.ts';
import { testServer } from '../support/server.ts';

const server = testServer();

const append = prepared()((db, { letter }) =>
  db
    .select({ trail: sql`set_config('test.trail', current_setting('test.trail') || ${letter}, true)` })
    .from(sql`(select) once`),
);

describe('statements that are sent together', () => {
  test.each([false, true])('run in order, after the opening (readsFirst: %s)', async (readsFirst) => {
    const [, , last] = await inTransaction(
      server.services.db,
      (db) =>
        Promise.all([
          append(db, { letter: 'b' }),
          db.$client.query(`select set_config('test.trail', current_setting('test.trail') || 'c', true)`),
          append(db, { letter: 'd' }),
        ]),
      `set local test.trail = 'a'`,
      { readsFirst },
    );
    expect(last).toEqual([{ trail: 'abcd' }]);
  });

  // The first opening fails after BEGIN. The second cannot be parsed, so BEGIN never runs.
  test.each(['select 1 / 0', 'not sql'])('write and give nothing after the opening "%s"', async (opening) => {
    async function readThenWrite(db) {
      await db.execute(sql`select 1`);
      await db.execute(sql`create table escaped ()`);
    }
    const attempt = (work) => inTransaction(server.services.db, work, opening, { readsFirst: true });
    await expect(attempt((db) => db.execute(sql`select 1`))).rejects.toThrow();
    await expect(attempt(readThenWrite)).rejects.toThrow();
    const { rows } = await server.services.db.execute(sql`select to_regclass('escaped') as made`);
    expect(rows).toEqual([{ made: null }]);
  });
});

test.each(['UTC', 'Asia/Kolkata', 'America/St_Johns'])(
  'a moment reads back as written from a database in %s',
  async (zone) => {
    const written = ['000', '001', '010', '100', '120', '999'].map((ms) => `2027-03-31T18:30:00.${ms}Z`);
    const rows = await inTransaction(
      server.services.db,
      (db) =>
        db
          .select({ at: sql`at`.mapWith(users.createdAt) })
          .from(sql`unnest(${sql.param(written)}::timestamptz[]) at`),
      `set local time zone '${zone}'`,
    );
    expect(rows.map(({ at }) => at)).toEqual(written);
  },
);
