// Lists as an import reads them: the empty template, and the full list.
import type { Download } from '@pedhi/core/api/fields';
import {
  type ExportKind,
  type FileFormat,
  type ImportKind,
  refuseImport,
} from '@pedhi/core/api/office/imports';
import { MAX_WORKBOOK_ROWS } from '@pedhi/core/api/workbooks';
import { not, type SQL, sql } from 'drizzle-orm';
import { STATEMENT_ROWS } from '../../../batches.ts';
import { isAmong } from '../../../db/rows.ts';
import { customers } from '../../../db/schema/customers.ts';
import { products } from '../../../db/schema/products.ts';
import { suppliers } from '../../../db/schema/suppliers.ts';
import type { MemberScope } from '../../../db/scope.ts';
import { type Cell, csvDownload, toCsv } from '../../../spreadsheets/csv.ts';
import { type SheetColumn, workbookDownload } from '../../../spreadsheets/workbook.ts';
import { beatCells } from './beat-columns.ts';
import { loadBeats } from './beat-plan.ts';
import { billColumns } from './bill-columns.ts';
import type { Column } from './columns.ts';
import { customerColumns } from './customer-columns.ts';
import { BATCH, GODOWN } from './goods-columns.ts';
import { groupedBy } from './keys.ts';
import { readLists } from './price-lists.ts';
import { productColumns } from './product-columns.ts';
import { freeLotsOf, withDetails } from './product-details.ts';
import { SUPPLIER_COLUMNS } from './supplier-columns.ts';

type Written<Saved = never> = Pick<
  Column<never, Saved>,
  'field' | 'heading' | 'write' | 'money' | 'takesDates' | 'notInTemplate'
>;

const isWritten = ({ write }: Written): boolean => !!write;
const cellsOf = <Saved>(columns: Written<Saved>[], record: Saved): Cell[] =>
  columns.map(({ write }) => write?.(record));

const TEMPLATE_ROWS = 2000;
const FIGURES = ['gstRate', 'openingStock', 'lowStockAt', 'packSize', 'creditDays', 'lat', 'lng'];

/** A list's money is in rupees already. */
function sheetColumn({ field, heading, money, takesDates }: Written): SheetColumn {
  if (takesDates) return { heading, kind: 'day' };
  return { heading, kind: money || FIGURES.includes(field) ? 'number' : 'text' };
}

async function columnsOf(scope: MemberScope, kind: ImportKind): Promise<Written[]> {
  if (kind === 'products') return productColumns(scope, await readLists(scope));
  if (kind === 'customers') return customerColumns(scope, await readLists(scope));
  return kind === 'suppliers'
    ? SUPPLIER_COLUMNS
    : billColumns(kind === 'customer-bills' ? 'customer' : 'supplier');
}

/** A workbook's empty rows already have text cells, so that a typed `00053` keeps its zeros. */
export async function templateOf(
  scope: MemberScope,
  kind: ImportKind,
  format: FileFormat,
): Promise<Download> {
  const columns = (await columnsOf(scope, kind)).filter(
    (column) => isWritten(column) && !column.notInTemplate,
  );
  const fileName = `${kind}-template.${format}`;
  if (format === 'csv') return csvDownload(fileName, [columns.map(({ heading }) => heading)]);
  return workbookDownload(fileName, {
    columns: columns.map(sheetColumn),
    rows: [],
    blankRows: TEMPLATE_ROWS,
  });
}

interface List {
  table: typeof products | typeof customers | typeof suppliers;
  where?: SQL;
  columns: Written[];
  rowsOf(which: SQL): Promise<Cell[][]>;
}

const LOT_FIELDS = [...BATCH, GODOWN].map(({ field }) => field);
const OF_A_LOT = new Set(['name', 'sku', 'openingStock', ...LOT_FIELDS]);

/** In a workbook, each further batch or godown of a product has a row under it. A CSV file has one row a product. */
async function productList(scope: MemberScope, format: FileFormat): Promise<List> {
  const { db, business } = scope;
  const hasLots =
    format === 'xlsx' && business.tradeFeatures.some((each) => each === 'batches' || each === 'godowns');
  const all = await productColumns(scope, await readLists(scope));
  const columns = all.filter(
    (column) => isWritten(column) && (hasLots || !LOT_FIELDS.includes(column.field)),
  );
  const ofALot = columns.map((column) =>
    OF_A_LOT.has(column.field) ? column : { ...column, write: undefined },
  );
  return {
    table: products,
    columns,
    async rowsOf(which) {
      const page = await withDetails(
        scope,
        await db.select().from(products).where(which).orderBy(products.searchText),
      );
      const lots = hasLots
        ? await freeLotsOf(
            scope,
            page.map(({ id }) => id),
          )
        : [];
      const lotsOf = await groupedBy(lots, ({ productId }) => productId);
      return page.flatMap((product) => {
        const [first, ...further] = lotsOf(product.id);
        return [
          cellsOf(columns, { ...product, ...first }),
          ...further.map((lot) => cellsOf(ofALot, { ...product, ...lot })),
        ];
      });
    },
  };
}

async function customerList(scope: MemberScope): Promise<List> {
  const columns = customerColumns(scope, await readLists(scope)).filter(isWritten);
  const beats = await loadBeats(scope);
  return {
    table: customers,
    where: not(customers.guest),
    columns,
    async rowsOf(which) {
      const page = await scope.db
        .select()
        .from(customers)
        .where(which)
        .orderBy(customers.searchText, customers.id);
      return page.map((customer) =>
        cellsOf(columns, { ...customer, ...beatCells(beats.of(customer.id), beats.staff) }),
      );
    },
  };
}

async function listOf(scope: MemberScope, kind: ExportKind, format: FileFormat): Promise<List> {
  if (kind === 'products') return productList(scope, format);
  if (kind === 'customers') return customerList(scope);
  const columns = SUPPLIER_COLUMNS.filter(isWritten);
  return {
    table: suppliers,
    columns,
    rowsOf: async (which) =>
      (await scope.db.select().from(suppliers).where(which).orderBy(suppliers.searchText)).map((row) =>
        cellsOf(columns, row),
      ),
  };
}

/** The records are read through a cursor, so that only one page of them is ever in memory. */
async function* pagesOf(
  { db }: MemberScope,
  { table, where, ...list }: List,
  report?: (done: number) => void,
): AsyncGenerator<Cell[][]> {
  const total = await db.$count(table, where);
  const inOrder = db.select({ id: table.id }).from(table).where(where).orderBy(table.searchText);
  await db.execute(sql`declare listed no scroll cursor for ${inOrder}`);
  for (let done = 0; ; done += STATEMENT_ROWS) {
    const { rows } = await db.execute<{ id: string }>(sql.raw(`fetch ${STATEMENT_ROWS} from listed`));
    if (rows.length === 0) break;
    report?.(Math.min(done / total, 1));
    yield list.rowsOf(
      isAmong(
        table.id,
        rows.map(({ id }) => id),
      ),
    );
  }
  await db.execute(sql`close listed`);
}

/** The list's CSV text, a page at a time. */
export async function* listPages(
  scope: MemberScope,
  kind: ExportKind,
  report?: (done: number) => void,
): AsyncGenerator<string> {
  const list = await listOf(scope, kind, 'csv');
  yield toCsv([list.columns.map(({ heading }) => heading)]);
  for await (const rows of pagesOf(scope, list, report)) yield toCsv(rows, { bom: false });
}

export async function exportList(
  scope: MemberScope,
  kind: ExportKind,
  format: FileFormat,
): Promise<Download> {
  const fileName = `${kind}-${scope.today}.${format}`;
  if (format === 'csv') {
    const pages: string[] = [];
    for await (const page of listPages(scope, kind, scope.heavy?.report)) pages.push(page);
    return { ...csvDownload(fileName, []), content: pages.join('') };
  }
  const list = await listOf(scope, kind, format);
  const rows: Cell[][] = [];
  for await (const page of pagesOf(scope, list, scope.heavy?.report)) {
    for (const row of page) rows.push(row);
    if (rows.length > MAX_WORKBOOK_ROWS) throw refuseImport.list_too_long();
  }
  return workbookDownload(fileName, { columns: list.columns.map(sheetColumn), rows });
}
