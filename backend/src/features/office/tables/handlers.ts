// Exports each table to Excel. The rows come from the list's own handler, so a workbook holds only what its reader may list.
import type { Download } from '@pedhi/core/api/fields';
import { cellOf, columnsFor, exportOf, type ListTable, refuseTable } from '@pedhi/core/api/list-tables';
import * as billing from '@pedhi/core/api/office/tables/billing';
import * as buying from '@pedhi/core/api/office/tables/buying';
import * as catalogue from '@pedhi/core/api/office/tables/catalogue';
import * as selling from '@pedhi/core/api/office/tables/selling';
import type { Page } from '@pedhi/core/api/paging';
import { MAX_WORKBOOK_ROWS, refuseWorkbook } from '@pedhi/core/api/workbooks';
import type { Endpoint } from '@pedhi/core/api/endpoint';
import { found } from '../../../db/prepared.ts';
import type { MemberScope } from '../../../db/scope.ts';
import type { Route } from '../../../http/route.ts';
import { type Sheet, workbookDownload } from '../../../spreadsheets/workbook.ts';
import { audit } from '../../team/audit/audit.ts';

type AnyTable = ListTable<Endpoint, never>;
type Column = AnyTable['columns'][number];
type Query = { ids?: string[]; status?: unknown };

const TABLES: AnyTable[] = Object.values({ ...catalogue, ...selling, ...billing, ...buying });

const ROWS_PER_READ = 1000;
const NOT_ADDED = { en: 'Not in the total', hi: 'कुल में नहीं' };

/** A row that the totals leave out shows no amounts, so that each column adds up to its total. Its own amount goes last. */
function sheetColumns({ columns, voided }: AnyTable, query: Query): AnyTable['columns'] {
  if (!voided) return columns;
  const when = (isVoided: boolean, column: Column): Column => ({
    ...column,
    cell: (row, today) => (voided.holds(row, query) === isVoided ? column.cell(row, today) : null),
  });
  const amount = found(columns.filter(({ key }) => key === 'amount'));
  return [
    ...columns.map((column) => (column.kind === 'money' ? when(false, column) : column)),
    { ...when(true, amount), heading: NOT_ADDED },
  ];
}

async function exportTable(
  scope: MemberScope,
  table: AnyTable,
  list: Route,
  query: Query,
): Promise<Download> {
  const { actor, today, language } = scope;
  const columns = columnsFor(actor.role, sheetColumns(table, query));
  const read = async (page: object): Promise<Page<never>> =>
    table.list.output.parse(await list.handle(scope, { ...query, ...page })) as Page<never>;

  const count = (await read({ limit: 1, totals: true })).totals?.count ?? 0;
  if (count < (query.ids?.length ?? 0)) throw refuseTable.ticked_rows_gone();
  if (count > MAX_WORKBOOK_ROWS) throw refuseWorkbook.workbook_too_long();

  if (count > 0) await audit(scope, { action: 'records_exported', subject: table.list.path.slice(1) });

  const rows: Sheet['rows'] = [];
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await read({ limit: ROWS_PER_READ, cursor, totals: false });
    rows.push(...items.map((item) => columns.map((column) => cellOf(column, item, today, language))));
    scope.heavy?.report(Math.min(rows.length / count, 1));
    cursor = nextCursor ?? undefined;
  } while (cursor);
  return workbookDownload(`${table.title} ${today}.xlsx`, {
    columns: columns.map(({ heading, kind }) => ({ heading: heading[language], kind })),
    rows,
  });
}

/** `routes` must hold each table's list. */
export function tableExports(routes: Route[]): Route[] {
  return TABLES.map((table) => {
    const list = found(routes.filter(({ endpoint }) => endpoint === table.list));
    return {
      endpoint: exportOf(table),
      handle: (scope, query) => exportTable(scope as MemberScope, table, list, query),
    };
  });
}
