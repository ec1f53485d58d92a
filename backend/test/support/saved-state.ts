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
  const forEachTable = (write, separator) => tables.map(write).join(separator);

  await client.query(`
    ${forEachTable(({ name, copy }) => `create temporary table ${copy} as table ${name}`, ';')};
    prepare read as ${forEachTable(({ name }) => `select '${name}' as table, stored::text as row from ${name} stored`, ' union all ')}`);

  const read = async () =>
    new Set((await client.query('execute read')).rows.map(({ table, row }) => `${table} ${row}`));
  const saved = await read();

  async function differences() {
    const now = await read();
    return [...now, ...saved].filter((row) => !now.has(row) || !saved.has(row)).sort();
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
