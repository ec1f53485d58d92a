// All of a business's records as a ZIP of CSV files, in parts small enough for a phone to hold.
import type { OutputOf } from '@pedhi/core/api/endpoint';
import { EXPORT_KINDS, type importApi } from '@pedhi/core/api/office/imports';
import { refuse } from '@pedhi/core/api/refusals';
import { getTableColumns, getTableName, type SQL, sql } from 'drizzle-orm';
import { getTableConfig, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import { Zip, ZipDeflate } from 'fflate';
import { z } from 'zod';
import { STATEMENT_ROWS } from '../../../batches.ts';
import { databaseError } from '../../../db/connection.ts';
import { requirePosition, toCursor } from '../../../db/cursors.ts';
import type { MemberScope, Scope } from '../../../db/scope.ts';
import { type Cell, toCsv } from '../../../spreadsheets/csv.ts';
import { listPages } from './export-lists.ts';
import { EXPORTED_TABLES, WITHHELD_COLUMNS } from './exported-tables.ts';

const ROWS_PER_PART = 250_000;
const BOOKKEEPING = ['businessId', 'changedIn', 'editedIn'];
const DATA_EXCEPTION = '22';

/** The table at which a part starts, and the primary key of the last row before it. */
const position = z.object({ table: z.enum(EXPORTED_TABLES.map(getTableName)), after: z.array(z.string()) });
type Position = z.infer<typeof position>;

/** Money is written in rupees and times in Indian time, as the app shows them. */
function cellOf(column: PgColumn): SQL<Cell> {
  const type = column.getSQLType();
  if (type === 'bigint' && column.dataType === 'custom') return sql`${column} * 0.01`;
  if (type.startsWith('timestamp'))
    return sql`to_char(${column} at time zone 'Asia/Kolkata', 'YYYY-MM-DD HH24:MI:SS')`;
  return /^(numeric.*\)|\w*int|integer|double precision|real)$/.test(type)
    ? sql`${column}`
    : sql`${column}::text`;
}

function columnsOf(table: PgTable): [name: string, column: PgColumn][] {
  return Object.entries<PgColumn>(getTableColumns(table)).filter(
    ([name, column]) =>
      !BOOKKEEPING.includes(name) && !column.generated && !WITHHELD_COLUMNS.includes(column),
  );
}

/** The rows after a key, in key order, through a cursor so that only one batch is ever in memory. */
async function* batchesOf(
  { db }: Scope,
  table: PgTable,
  after?: string[],
): AsyncGenerator<{ key: string[]; cells: Cell[] }[]> {
  const { primaryKeys, columns } = getTableConfig(table);
  const keyColumns =
    primaryKeys[0]?.columns.map(({ name }) => columns.find((column) => column.name === name)) ??
    columns.filter(({ primary }) => primary);
  if (after && after.length !== keyColumns.length) throw refuse.bad_cursor();
  const listed = (parts: unknown[]): SQL =>
    sql.join(
      parts.map((part) => sql`${part}`),
      sql`, `,
    );
  await db
    .execute(
      sql`declare exported no scroll cursor for
        select array[${listed(keyColumns.map((column) => sql`${column}::text`))}] as key,
          json_build_array(${listed(columnsOf(table).map(([, column]) => cellOf(column)))}) as cells
        from ${table} ${after && sql`where (${listed(keyColumns)}) > (${listed(after)})`} order by ${listed(keyColumns)}`,
    )
    .catch((fault: unknown) => {
      throw databaseError(fault)?.code?.startsWith(DATA_EXCEPTION) ? refuse.bad_cursor() : fault;
    });
  for (;;) {
    const { rows } = await db.execute<{ key: string[]; cells: Cell[] }>(
      sql.raw(`fetch ${STATEMENT_ROWS} from exported`),
    );
    if (rows.length === 0) break;
    yield rows;
  }
  await db.execute(sql`close exported`);
}

export async function exportEverything(
  scope: MemberScope,
  cursor: string | undefined,
): Promise<OutputOf<typeof importApi.exportEverything>> {
  // So that every file of the part shows the same moment.
  await scope.db.execute(sql`set transaction isolation level repeatable read`);
  const start = cursor ? requirePosition(cursor, position) : undefined;
  const tables = EXPORTED_TABLES.slice(start ? EXPORTED_TABLES.map(getTableName).indexOf(start.table) : 0);
  const packed: Uint8Array[] = [];
  const zip = new Zip((fault, chunk) => {
    if (fault) throw fault;
    packed.push(chunk);
  });
  let rowCount = 0;
  let next: Position | undefined;

  async function addFile(name: string, content: AsyncIterable<string>): Promise<void> {
    const file = new ZipDeflate(name, { level: 3 });
    zip.add(file);
    for await (const chunk of content) file.push(Buffer.from(chunk));
    file.push(new Uint8Array(), true);
  }

  async function* csvOf(table: PgTable, after?: string[]): AsyncGenerator<string> {
    yield toCsv([columnsOf(table).map(([name]) => name)]);
    for await (const rows of batchesOf(scope, table, after)) {
      yield toCsv(
        rows.map(({ cells }) => cells),
        { bom: false },
      );
      rowCount += rows.length;
      scope.heavy?.report(
        Math.min(Math.max(rowCount / ROWS_PER_PART, tables.indexOf(table) / tables.length), 1),
      );
      if (rowCount < ROWS_PER_PART) continue;
      next = { table: getTableName(table), after: rows.at(-1)?.key ?? [] };
      return;
    }
  }

  for (const kind of start ? [] : EXPORT_KINDS) await addFile(`${kind}.csv`, listPages(scope, kind));
  for (const table of tables)
    if (!next)
      await addFile(
        `records/${getTableName(table)}.csv`,
        csvOf(table, table === tables[0] ? start?.after : undefined),
      );
  zip.end();

  return {
    fileName: `pedhi-records-${scope.today}.zip`,
    mimeType: 'application/zip',
    encoding: 'base64',
    content: Buffer.concat(packed).toString('base64'),
    nextCursor: next ? toCursor(next) : null,
  };
}
