// Opens a report by its name, and puts its columns and cells into the reader's words.
import type { Days } from '@pedhi/core/api/office/profit';
import type { ReportName, ReportQuery, ReportRow, ReportSummary } from '@pedhi/core/api/office/report-tables';
import type { Page } from '@pedhi/core/api/paging';
import { daysOfMonth, monthOf } from '@pedhi/core/rules/calendar';
import { stateTaxName } from '@pedhi/core/rules/states';
import { type Unit, unitTitle } from '@pedhi/core/rules/units';
import { eachInBatches } from '../../../batches.ts';
import type { Scope } from '../../../db/scope.ts';
import { dayBook } from './day-book.ts';
import { creditors, debtors } from './dues.ts';
import { gstByRate, gstDocuments } from './gst.ts';
import { profitReport } from './profit.ts';
import { expenseRegister, purchaseRegister, receiptRegister } from './registers.ts';
import type { ReportReader } from './report.ts';
import { salesRegister } from './sales-register.ts';
import { salesReport } from './sales.ts';
import { closingStock, stockRegister } from './stock.ts';
import { COLUMNS, type ColumnKey, say, type Word } from './words.ts';

const READERS: Record<ReportName, ReportReader> = {
  sales: salesReport,
  profit: profitReport,
  'day-book': dayBook,
  'sales-register': salesRegister,
  'purchase-register': purchaseRegister,
  'receipt-register': receiptRegister,
  'expense-register': expenseRegister,
  'stock-register': stockRegister,
  debtors,
  creditors,
  stock: closingStock,
  gst: gstByRate,
  'gst-documents': gstDocuments,
};

export interface Table extends Days {
  name: ReportName;
  summary(): Promise<ReportSummary>;
  page(limit: number, cursor?: string): Promise<Page<ReportRow>>;
}

function inWords(scope: Scope, key: ColumnKey, cell: string | number | null): string | number | null {
  if (!cell) return cell;
  if (key === 'type') return say(scope, `kind.${cell}` as Word);
  if (key === 'method') return say(scope, `method.${cell}` as Word);
  return key === 'unit' ? unitTitle(cell as Unit)[scope.language] : cell;
}

export async function openTable(scope: Scope, query: ReportQuery, forFile = false): Promise<Table> {
  const to = query.to ?? (query.from && query.from > scope.today ? query.from : scope.today);
  const from = query.from ?? daysOfMonth(monthOf(to)).first;
  const report = await READERS[query.name](scope, { ...query, from, to });
  const { rows, main, named, inFileOnly = [], about = [], notes = [] } = report;
  const keys = report.columns.filter((key) => forFile || !inFileOnly.includes(key));

  function headingOf(key: ColumnKey): string {
    if (key === 'sgst') return stateTaxName(scope.business.stateCode);
    return key === 'name' && named ? say(scope, named) : COLUMNS[key][scope.language];
  }

  return {
    name: query.name,
    ...(report.days ?? { from, to }),
    async summary() {
      const sortable = !!rows.sortable;
      const columns = keys.map((key) => ({
        key,
        heading: headingOf(key),
        kind: COLUMNS[key].kind,
        sortable,
      }));
      const { count, totals } = await rows.whole();
      const shown = Object.entries(totals).filter(([key]) => keys.includes(key as ColumnKey));
      const searched = sortable && query.q ? [`“${query.q}”`] : [];
      return {
        columns,
        main,
        about: [...about, ...searched],
        notes,
        count,
        totals: Object.fromEntries(shown),
      };
    },
    async page(limit, cursor) {
      const { items, nextCursor } = await rows.page(limit, cursor);
      const worded: ReportRow[] = [];
      await eachInBatches(items, (row) => {
        const cells = keys.map((key) => [key, inWords(scope, key, row.cells[key] ?? null)] as const);
        worded.push({ ...row, cells: Object.fromEntries(cells) });
      });
      return { items: worded, nextCursor };
    },
  };
}
