// Finds the saved records that a file's rows may mean. No other record is read.
import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { inBatches, STATEMENT_ROWS } from '../../../batches.ts';
import { isAmong } from '../../../db/rows.ts';
import { spellingHash } from '../../../db/schema/columns.ts';
import type { customers } from '../../../db/schema/customers.ts';
import type { products } from '../../../db/schema/products.ts';
import type { Scope } from '../../../db/scope.ts';

// PostgreSQL takes no NUL and no half of a surrogate pair, so no record has one.
export const isStorable = (text: string | undefined): boolean =>
  text !== undefined && !/[\0\p{Cs}]/u.test(text);

/** `hash` is a column made by `spellingOf`. This lets through every text with the same `keyOf`, and a few more. */
export function spelledLike(hash: PgColumn, texts: (string | undefined)[]): SQL {
  return sql`${hash} = any(array(
    select ${spellingHash('typed')} from json_array_elements_text(${JSON.stringify(texts.filter(isStorable))}) typed))`;
}

interface Wanted<Row> {
  id: PgColumn;
  where: SQL | undefined;
  read(which: SQL): Promise<Row[]>;
}

export async function findCandidates<Row>({ db }: Scope, { id, where, read }: Wanted<Row>): Promise<Row[]> {
  const found = await db
    .select({ id: sql<string>`${id}` })
    .from(id.table)
    .where(where)
    .orderBy(id);
  const ids = found.map((row) => row.id);
  const rows: Row[] = [];
  for await (const batch of inBatches(ids, STATEMENT_ROWS)) rows.push(...(await read(isAmong(id, batch))));
  return rows;
}

export interface Stamped {
  id: string;
  changedIn: number;
}

/** Locks records in order of id, as every other write does, and gives the ids of those changed since they were read. */
export async function lockAndCompare(
  { db }: Scope,
  table: typeof products | typeof customers,
  records: Stamped[],
): Promise<string[]> {
  const stamps = new Map(records.map(({ id, changedIn }) => [id, changedIn]));
  const locked = await db
    .select({ id: table.id, changedIn: table.changedIn })
    .from(table)
    .where(isAmong(table.id, [...stamps.keys()]))
    .orderBy(table.id)
    .for('no key update');
  return locked.filter(({ id, changedIn }) => changedIn !== stamps.get(id)).map(({ id }) => id);
}
