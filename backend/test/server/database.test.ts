import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { describe, expect, onTestFinished, test } from 'vitest';
import { runSql, scratchDatabase } from '../../../dev/server/database.ts';
import { asBusiness } from '../../src/features/team/businesses/businesses.ts';
import { sampleServer } from '../support/sample-server.ts';

const server = sampleServer({ neighbour: true });

const NOT_PERMITTED = { code: '42501' };
/** Users and their sign-ins, the job queue, and the list of migrations. */
const SCHEMAS_OF_NO_BUSINESS = ['accounts', 'pgboss', 'drizzle'];

/** Leaves out `watch`, which is the sample server's own record of writes. */
const tablesWhere = (condition) =>
  server.sql(
    `select oid::regclass::text as name, relkind as kind, relrowsecurity as secured,
       case relname when 'businesses' then 'id' else 'business_id' end as key
     from pg_class where relkind in ('r', 'p', 'v', 'm', 'f') and relpersistence <> 't'
       and relnamespace::regnamespace::text not in ('pg_catalog', 'information_schema', 'watch')
       and relnamespace::regnamespace::text ${condition}`,
    [SCHEMAS_OF_NO_BUSINESS],
  );
const businessTables = () => tablesWhere('<> all($1)');

/** Runs SQL in the transaction that a request of our business gets. */
const asOurs = (text, values) =>
  asBusiness(server.services, server.ours.id, ({ db }) => db.$client.query(text, values));

describe("every table of a business's data", () => {
  test('has row-level security, with one policy, on its business', async () => {
    const policies = await server.sql(
      'select tablename, roles::text, cmd, qual, with_check from pg_policies',
    );
    const tables = await businessTables();
    expect(tables.length).toBeGreaterThan(40);
    for (const { name, secured, key } of tables) {
      expect.soft(secured, name).toBe(true);
      const qual = expect.stringMatching(
        `^\\(${key} = \\( SELECT \\(NULLIF\\(current_setting\\('pedhi.business_id'[^=]*$`,
      );
      expect
        .soft(
          policies.filter(({ tablename }) => tablename === name),
          name,
        )
        .toMatchObject([{ roles: '{pedhi_business}', cmd: 'ALL', qual, with_check: null }]);
    }
  });

  test('has the business at the head of each foreign key, on both sides', async () => {
    const keyOf = Object.fromEntries((await businessTables()).map(({ name, key }) => [name, key]));
    const foreignKeys = await server.sql(`
      select conname as name, conrelid::regclass::text as source, confrelid::regclass::text as target,
        (select attname from pg_attribute where attrelid = conrelid and attnum = conkey[1]) as "from",
        (select attname from pg_attribute where attrelid = confrelid and attnum = confkey[1]) as "to"
      from pg_constraint where contype = 'f'`);
    const ofBusinesses = foreignKeys.filter(({ source }) => keyOf[source]);
    expect(ofBusinesses.length).toBeGreaterThan(40);
    expect(
      ofBusinesses.filter(({ source, target, from, to }) => from !== keyOf[source] || to !== keyOf[target]),
    ).toEqual([]);
  });

  test("has the business in each unique key but a store's address and a customer's link", async () => {
    const shared = await server.sql(`select tablename from pg_indexes
      where schemaname = 'public' and indexdef like 'CREATE UNIQUE%' and indexdef !~ '\\(.*business_id' order by 1`);
    expect(shared.map(({ tablename }) => tablename)).toEqual([
      'businesses',
      'customer_links',
      'store_addresses',
    ]);
  });

  test('shows a query with no filter only its own rows, and none when no business is named', async () => {
    const everyRow = (await businessTables())
      .map(({ name, key }) => `select ${key} as id from ${name}`)
      .join(' union ');
    expect(await server.sql(everyRow)).toHaveLength(2);
    expect((await asOurs(everyRow)).rows).toEqual([{ id: server.ours.id }]);
    const [, unnamed] = await asOurs(`reset pedhi.business_id; ${everyRow}`);
    expect(unnamed.rows).toEqual([]);
  });
});

describe("a business's transaction", () => {
  test('runs as a role with no special powers', async () => {
    const { rows } =
      await asOurs(`select rolname, rolsuper or rolbypassrls or rolcreaterole or rolcanlogin as special,
      exists (select from pg_class where relowner = pg_roles.oid) as owns from pg_roles where rolname = current_user`);
    expect(rows).toEqual([{ rolname: 'pedhi_business', special: false, owns: false }]);
  });

  test('cannot write into another business', async () => {
    const { id, customer } = server.theirs;
    await expect(
      asOurs(`insert into containers (business_id, name, deposit) values ($1, 'Can', 0)`, [id]),
    ).rejects.toMatchObject(NOT_PERMITTED);
    await expect(asOurs('update counters set business_id = $1', [id])).rejects.toMatchObject(NOT_PERMITTED);
    await asOurs(`update customers set name = 'Taken' where id = $1`, [customer.id]);
    await asOurs('delete from routes where business_id = $1', [id]);
    expect(await server.state.changes()).toEqual([]);
  });

  test('cannot empty a table, which row-level security would not stop', async () => {
    for (const { name } of await businessTables())
      await expect(asOurs(`truncate ${name} cascade`), name).rejects.toMatchObject(NOT_PERMITTED);
  });

  test('cannot read or change accounts, sessions, codes, jobs or migrations', async () => {
    // Adding a job reads the list of queues, which holds only their names and options.
    const tables = (await tablesWhere('= any($1)')).filter(({ name }) => name !== 'pgboss.queue');
    expect(tables.map(({ name }) => name)).toContain('accounts.sessions');
    for (const { name } of tables)
      for (const statement of [`select * from ${name}`, `delete from ${name}`])
        await expect(asOurs(statement), statement).rejects.toMatchObject(NOT_PERMITTED);
  });

  test.each([
    ['invoices', ['cancel_reason', 'cancelled_at', 'credited', 'paid', 'status']],
    ['invoice_lines', ['cancelled']],
    ...['credit_notes', 'credit_note_lines', 'stock_movements', 'ledger_entries', 'allocations'].map(
      (name) => [name, []],
    ),
    ...['audit_entries', 'cash_handovers', 'container_entries', 'deposit_entries'].map((name) => [name, []]),
  ])('cannot delete from %s, and can change only %j', async (table, changeable) => {
    const { rows } = await asOurs(
      `select attname from pg_attribute
       where attrelid = $1::regclass and attnum > 0 and has_column_privilege(attrelid, attnum, 'update') order by 1`,
      [table],
    );
    expect(rows.map(({ attname }) => attname)).toEqual(changeable);
    for (const statement of [`delete from ${table}`, `update ${table} set business_id = business_id`])
      await expect(asOurs(statement)).rejects.toMatchObject(NOT_PERMITTED);
  });

  test.each(['businesses', 'memberships', 'orders', 'deliveries', 'payments', 'refunds'])(
    'cannot delete %s',
    async (table) => {
      await expect(asOurs(`delete from ${table}`)).rejects.toMatchObject(NOT_PERMITTED);
    },
  );
});

describe('the migrations', () => {
  const kit = createRequire(import.meta.url)('drizzle-kit/api');
  const snapshotOf = (schema) => kit.generateDrizzleJson(schema, undefined, undefined, 'snake_case');
  const schemaFiles = import.meta.glob('../../src/db/schema/*.ts', { eager: true });
  const declared = () => snapshotOf(Object.assign({}, ...Object.values(schemaFiles)));

  test('build the tables, keys, indexes and policies that the schema files declare', async () => {
    const fresh = await scratchDatabase();
    onTestFinished(() => fresh.drop());
    await runSql(fresh.url, (await kit.generateMigration(snapshotOf({}), declared())).join(';\n'));
    const structure = `select what from (
        select table_schema::text as schema, concat_ws(' ', table_name, column_name, udt_name, numeric_precision,
          numeric_scale, is_nullable, column_default, is_identity, generation_expression) as what
        from information_schema.columns
        union all select connamespace::regnamespace::text, concat_ws(' ', conrelid::regclass, pg_get_constraintdef(oid))
        from pg_constraint
        union all select schemaname, indexdef from pg_indexes
        union all select schemaname, concat_ws(' ', tablename, roles, cmd, qual, with_check) from pg_policies
      ) parts where schema in ('public', 'accounts') order by 1`;
    expect(await server.sql(structure)).toEqual(await runSql(fresh.url, structure));
  });

  test('leave drizzle-kit nothing more to generate', async () => {
    const folder = new URL('../../migrations/meta/', import.meta.url);
    const newest = (await readdir(folder))
      .filter((file) => file.endsWith('_snapshot.json'))
      .sort()
      .at(-1);
    const snapshot = JSON.parse(await readFile(new URL(newest, folder), 'utf8'));
    expect(await kit.generateMigration(snapshot, declared())).toEqual([]);
  });
});
