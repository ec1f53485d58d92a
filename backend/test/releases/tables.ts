// Reads and fills the tables of a database, whatever its release.
import { runSql } from '../../../dev/server/database.ts';

/** The sync stamps are left out: they are transaction ids, which mean nothing on another PostgreSQL server. */
const TABLES = `select table_schema || '.' || table_name as name, bool_or(is_identity = 'YES') as numbered,
    string_agg(quote_ident(column_name), ',') as columns
  from information_schema.columns
  where table_schema in ('public', 'accounts') and is_generated = 'NEVER' and column_name not in ('changed_in', 'edited_in')
  group by 1`;

/** Rows by table, such as `public.orders`. */
export async function everyRow(url) {
  const selects = (await runSql(url, TABLES)).map(
    ({ name, columns }) =>
      `select '${name}' as name, coalesce(json_agg(stored), '[]') as rows from (select ${columns} from ${name}) stored`,
  );
  const inUtc = new URL(url);
  inUtc.searchParams.set('options', '-c timezone=UTC');
  const tables = await runSql(inUtc.href, selects.join(' union all '));
  return Object.fromEntries(tables.map(({ name, rows }) => [name, rows]));
}

/** Inserts what `everyRow` gave, as a restore would: in one statement, with no triggers. */
export async function fill(url, rows) {
  const tables = await runSql(url, TABLES);
  const forEach = (list, statement) => runSql(url, list.map(({ name }) => statement(name)).join(';'));
  const inserts = tables.map(
    ({ name, columns }, index) => `step${index} as (insert into ${name} (${columns}) overriding system value
      select ${columns} from json_populate_recordset(null::${name}, $${index + 1}))`,
  );
  await forEach(tables, (name) => `alter table ${name} disable trigger user`);
  await runSql(
    url,
    `with ${inserts} select`,
    tables.map(({ name }) => JSON.stringify(rows[name])),
  );
  await forEach(tables, (name) => `alter table ${name} enable trigger user`);
  await forEach(
    tables.filter(({ numbered }) => numbered),
    (name) => `select setval(pg_get_serial_sequence('${name}', 'seq'), max(seq)) from ${name}`,
  );
}
