// Products and customers as an import reads them: the empty template, and the full list.
import type { Download } from '@pedhi/core/api/fields';
import type { ImportKind } from '@pedhi/core/api/office/imports';
import { not, type SQL, sql } from 'drizzle-orm';
import { STATEMENT_ROWS } from '../../../batches.ts';
import { isAmong } from '../../../db/rows.ts';
import { customers } from '../../../db/schema/customers.ts';
import { products } from '../../../db/schema/products.ts';
import type { MemberScope } from '../../../db/scope.ts';
import { csvDownload, toCsv } from '../../../spreadsheets/csv.ts';
import type { Column } from './columns.ts';
import { customerColumns } from './customer-columns.ts';
import { productColumns } from './product-columns.ts';

export async function templateOf(scope: MemberScope, kind: ImportKind): Promise<Download> {
  const columns = kind === 'products' ? await productColumns(scope) : customerColumns(scope);
  return csvDownload(`${kind}-template.csv`, [
    columns.flatMap(({ heading, write, notInTemplate }) => (write && !notInTemplate ? heading : [])),
  ]);
}

interface List<Saved> {
  table: typeof products | typeof customers;
  where?: SQL;
  columns: Column<unknown, Saved>[];
  read(which: SQL): Promise<Saved[]>;
}

/** The records are read through a cursor, so that only one page of them is ever in memory. */
async function* pagesOf<Saved>(
  { db }: MemberScope,
  { table, where, columns, ...list }: List<Saved>,
  report?: (done: number) => void,
): AsyncGenerator<string> {
  const written = columns.filter(({ write }) => write);
  yield toCsv([written.map(({ heading }) => heading)]);
  const total = await db.$count(table, where);
  const inOrder = db.select({ id: table.id }).from(table).where(where).orderBy(table.searchText);
  await db.execute(sql`declare listed no scroll cursor for ${inOrder}`);
  for (let done = 0; ; done += STATEMENT_ROWS) {
    const { rows } = await db.execute<{ id: string }>(sql.raw(`fetch ${STATEMENT_ROWS} from listed`));
    if (rows.length === 0) break;
    report?.(Math.min(done / total, 1));
    const records = await list.read(
      isAmong(
        table.id,
        rows.map(({ id }) => id),
      ),
    );
    yield toCsv(
      records.map((record) => written.map(({ write }) => write?.(record))),
      { bom: false },
    );
  }
  await db.execute(sql`close listed`);
}

/** The list's CSV text, a page at a time. */
export async function* listPages(
  scope: MemberScope,
  kind: ImportKind,
  report?: (done: number) => void,
): AsyncGenerator<string> {
  const { db } = scope;
  if (kind === 'products')
    yield* pagesOf(
      scope,
      {
        table: products,
        columns: await productColumns(scope),
        read: (which) => db.select().from(products).where(which).orderBy(products.searchText),
      },
      report,
    );
  else
    yield* pagesOf(
      scope,
      {
        table: customers,
        where: not(customers.guest),
        columns: customerColumns(scope),
        read: (which) => db.select().from(customers).where(which).orderBy(customers.searchText),
      },
      report,
    );
}

export async function exportList(scope: MemberScope, kind: ImportKind): Promise<Download> {
  const pages: string[] = [];
  for await (const page of listPages(scope, kind, scope.heavy?.report)) pages.push(page);
  return { ...csvDownload(`${kind}-${scope.today}.csv`, []), content: pages.join('') };
}
