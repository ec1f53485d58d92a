// Inserts or overwrites any number of rows by id, in one statement whose cost does not hang on a query plan.
import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../../../db/connection.ts';
import { replanAfterInsert } from '../../../db/plans.ts';

/** Only the named fields are written, and one that a row leaves out becomes null. */
export function upsertRows<Field extends string>(
  table: PgTable,
  fields: readonly Field[],
): (db: Db, rows: ({ id: string } & Partial<Record<Field, unknown>>)[]) => Promise<void> {
  const keys = ['id', ...fields];
  const columns: Record<string, PgColumn> = getTableColumns(table);
  const names = keys.map((key) => `"${toSnakeCase(key)}"`);
  const text = `insert into "${getTableName(table)}" (${names.join()})
    select * from json_to_recordset($1) as given (${keys.map((key) => `"${key}" ${columns[key]?.getSQLType()}`).join()})
    on conflict (business_id, id) do update set ${names
      .slice(1)
      .map((name) => `${name} = excluded.${name}`)
      .join()}`;
  return async (db, rows) => {
    await db.$client.query(text, [JSON.stringify(rows, keys)]);
    await replanAfterInsert(db, rows.length);
  };
}
