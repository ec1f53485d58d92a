// A whole report as a workbook, or as a page to print.
import type { Download } from '@pedhi/core/api/fields';
import {
  AS_ON_REPORTS,
  MOST_PRINTED_ROWS,
  refuseReportTable,
  REPORT_TITLES,
  type ReportColumn,
  type ReportQuery,
  type ReportRow,
  type ReportSummary,
} from '@pedhi/core/api/office/report-tables';
import { MAX_WORKBOOK_ROWS, refuseWorkbook } from '@pedhi/core/api/workbooks';
import { formatDay } from '@pedhi/core/rules/calendar';
import { sumBy } from '@pedhi/core/rules/exact';
import { formatAmount } from '@pedhi/core/rules/money';
import { formatQuantity } from '@pedhi/core/rules/quantity';
import type { Scope } from '../../../db/scope.ts';
import { workbookDownload } from '../../../spreadsheets/workbook.ts';
import { sellerOf } from '../../billing/invoices/parties.ts';
import { printDocument } from '../documents/pages.tsx';
import { present, stack, words } from '../documents/parts.tsx';
import { onStationery } from '../documents/stationery.ts';
import { type Column, table } from '../documents/table.tsx';
import { openTable, type Table } from './tables.ts';
import { COLUMNS, type ColumnKey, factsOf } from './words.ts';

/** Every row, and under them any totals. These are added afresh, since a record may have come since the summary. */
async function allRows(
  { language }: Scope,
  report: Table,
  { columns, totals }: ReportSummary,
): Promise<ReportRow[]> {
  const { items } = await report.page(MAX_WORKBOOK_ROWS);
  const sums = Object.keys(totals).map(
    (key) => [key, sumBy(items, ({ cells }) => Number(cells[key]))] as const,
  );
  if (items.length === 0 || sums.length === 0) return items;
  const cells = { [columns[0]?.key ?? '']: COLUMNS.total[language], ...Object.fromEntries(sums) };
  return [...items, { key: 'total', cells, subtotal: true }];
}

function titleOf({ name }: Table, { by }: ReportQuery): string {
  return name === 'sales' ? `Sales by ${by ?? 'day'}` : REPORT_TITLES[name].en;
}

function daysOf({ name, from, to }: Table, written: (day: string) => string): string {
  if (AS_ON_REPORTS.includes(name)) return `as on ${written(to)}`;
  return from === to ? written(to) : `${written(from)} to ${written(to)}`;
}

export async function reportWorkbook(scope: Scope, query: ReportQuery): Promise<Download> {
  const report = await openTable(scope, query, true);
  const summary = await report.summary();
  const { columns, count, about, notes } = summary;
  const remarks = [...about, ...notes.map(({ text }) => text)];
  const below = remarks.length > 0 ? [[], ...remarks.map((text) => [text])] : [];
  if (count + 1 + below.length > MAX_WORKBOOK_ROWS) throw refuseWorkbook.workbook_too_long();
  const rows = (await allRows(scope, report, summary)).map(({ cells }) =>
    columns.map(({ key }) => cells[key]),
  );
  const name = `${titleOf(report, query)} ${daysOf(report, String)}`.replaceAll(' ', '-');
  return workbookDownload(`${name}.xlsx`, { columns, rows: [...rows, ...below], forReading: true });
}

function printedColumn({ key, heading, kind }: ReportColumn): Column<ReportRow> {
  return {
    head: kind === 'money' ? `${heading} (₹)` : heading,
    kind: key === 'name' ? 'wide' : kind === 'money' || kind === 'number' ? 'figures' : undefined,
    cell({ cells: { [key]: value }, subtotal }) {
      if (typeof value === 'number') return kind === 'money' ? formatAmount(value) : formatQuantity(value);
      return kind === 'day' && value && !subtotal ? formatDay(value) : (value ?? '');
    },
  };
}

/** It is in English, like every other document. */
export async function reportDocument(asker: Scope, query: ReportQuery): Promise<Download> {
  const scope: Scope = { ...asker, language: 'en' };
  const report = await openTable(scope, query);
  const summary = await report.summary();
  const { count, about, notes } = summary;
  if (count > MOST_PRINTED_ROWS) throw refuseReportTable.too_long_to_print({ rows: count });

  const long = summary.columns.filter(({ key }) => factsOf(key as ColumnKey).long);
  const remark = ({ cells }: ReportRow): string => present(long.map(({ key }) => cells[key])).join(' · ');
  const columns = summary.columns
    .filter((column) => !long.includes(column))
    .map((column) => ({ ...printedColumn(column), remark: column.key === 'name' ? remark : undefined }));
  const title = titleOf(report, query);
  const days = daysOf(report, formatDay);
  const rows = await allRows(scope, report, summary);
  const page = printDocument({
    title,
    name: `${title} ${daysOf(report, String)}`,
    day: scope.today,
    seller: sellerOf(scope.business),
    content: [
      stack(
        words([days.replace(/^as/, 'As'), ...about].join(' · '), 'large'),
        ...notes.map(({ text }) => words(text, 'faint')),
      ),
      table(rows, columns, '', { dense: columns.length > 6, strong: ({ subtotal }) => subtotal }),
      count === 0 && words('There is nothing to report.'),
    ],
  });
  return onStationery(scope, page);
}
