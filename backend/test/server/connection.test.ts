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
  test('run in order, after the opening', async () => {
    const [, , last] = await inTransaction(
      server.services.db,
      (db) =>
        Promise.all([
          append(db, { letter: 'b' }),
          db.$client.query(`select set_config('test.trail', current_setting('test.trail') || 'c', true)`),
          append(db, { letter: 'd' }),
        ]),
      `set local test.trail = 'a'`,
    );
    expect(last).toEqual([{ trail: 'abcd' }]);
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
