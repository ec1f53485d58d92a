// Inserts any number of rows as one prepared statement with one parameter.
// Drizzle's `values` builds a new statement for every row count, slowly, and stops at 65,535 parameters.
import { createHash } from 'node:crypto';
import { getTableColumns, getTableName, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './connection.ts';
import { replanAfterInsert } from './plans.ts';

/** `inArray` for thousands of ids, which go as one parameter. */
export function isAmong(column: PgColumn, ids: string[]): SQL {
  return sql`${column} = any(${sql.param(ids)})`;
}

/** Rows go in in the order given. A column that no row gives takes its default. */
export function insertRows<Table extends PgTable>(
  table: Table,
): (db: Db, rows: Table['$inferInsert'][]) => Promise<void> {
  const columns = Object.entries<PgColumn>(getTableColumns(table));
  const statements = new Map<string, { name: string; text: string }>();

  function statementFor(given: typeof columns): { name: string; text: string } {
    const targets = given.map(([key]) => `"${toSnakeCase(key)}"`);
    const sources = given.map(([key, column]) => `"${key}" ${column.getSQLType()}`);
    const text = `insert into "${getTableName(table)}" (${targets.join()}) select * from json_to_recordset($1) as given (${sources.join()})`;
    return { name: createHash('sha1').update(text).digest('hex'), text };
  }

  return async (db, rows: Record<string, unknown>[]) => {
    if (rows.length === 0) return;
    const given = columns.filter(([key]) => rows.some((row) => row[key] !== undefined));
    const shape = given.map(([key]) => key).join();
    const statement = statements.get(shape) ?? statementFor(given);
    statements.set(shape, statement);
    const records = rows.map((row) =>
      Object.fromEntries(
        given.map(([key, column]) => [key, row[key] === undefined ? column.default : row[key]]),
      ),
    );
    await db.$client.query({ ...statement, values: [JSON.stringify(records)] });
    await replanAfterInsert(db, rows.length);
  };
}
