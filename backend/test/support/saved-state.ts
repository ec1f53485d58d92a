// Remembers every row of a database, so that a test can see what a request changed and then undo it.
import pg from 'pg';

/** A refused request still uses up tries. */
const COUNTS_OF_TRIES = ['accounts.rate_limits', 'accounts.codes', 'accounts.passkey_challenges'];
/** A read of costs brings these up to date. */
const WORKED_OUT = ['public.cost_entries', 'public.stale_costs'];

export async function saveState(databaseUrl) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  await client.query('set synchronous_commit = off; set jit = off');
  const { rows: tables } = await client.query(`
    select table_schema || '.' || table_name as name, 'saved_' || table_name as copy,
      string_agg(quote_ident(column_name), ',') filter (where is_generated = 'NEVER') as columns
    from information_schema.columns where table_schema in ('public', 'accounts') group by 1, 2`);

  // A trigger notes each table that is written to, so that only those need be read again.
  await client.query(`
    create schema watch;
    create table watch.written (name text);
    create function watch.note() returns trigger language plpgsql security definer as $$
      begin insert into watch.written values (tg_table_schema || '.' || tg_table_name); return null; end $$`);
  const read = async (name) =>
    new Set((await client.query(`select stored::text from ${name} stored`)).rows.map(({ stored }) => stored));
  const saved = new Map();
  for (const { name, copy } of tables) {
    await client.query(`
      create temporary table ${copy} as table ${name};
      create trigger watch after insert or update or delete or truncate on ${name} execute function watch.note()`);
    saved.set(name, await read(name));
  }

  const differing = new Map();
  async function differences() {
    const { rows: written } = await client.query('delete from watch.written returning name');
    for (const name of new Set(written.map((row) => row.name))) {
      const [before, now] = [saved.get(name), await read(name)];
      const rows = [...now, ...before].filter((row) => !now.has(row) || !before.has(row));
      differing.set(name, rows);
    }
    return [...differing].flatMap(([name, rows]) => rows.map((row) => `${name} ${row}`)).sort();
  }

  // In one statement, foreign keys are checked only at the end. What a delete cascades to comes back in the next round.
  async function restore() {
    const rows = await differences();
    const changed = tables.filter(({ name }) => rows.some((row) => row.startsWith(`${name} `)));
    if (changed.length === 0) return;
    const onlyIn = (one, other) =>
      `from ${one} one where one::text not in (select other::text from ${other} other)`;
    const steps = [
      ...changed.map(({ name, copy }) => `delete ${onlyIn(name, copy)}`),
      ...changed.map(
        ({ name, copy, columns }) =>
          `insert into ${name} (${columns}) overriding system value select ${columns} ${onlyIn(copy, name)}`,
      ),
    ];
    await client.query(`with ${steps.map((step, index) => `step${index} as (${step} returning 1)`).join()}
      select ${steps.map((_, index) => `(select count(*) from step${index})`).join()}`);
    await restore();
  }

  return {
    /** The rows that have come or gone since, each after its table's name. */
    changes: async () =>
      (await differences()).filter(
        (row) => ![...COUNTS_OF_TRIES, ...WORKED_OUT].some((table) => row.startsWith(table)),
      ),
    restore,
    close: () => client.end(),
  };
}
