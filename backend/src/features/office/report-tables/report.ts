// What every report gives, whichever way its rows are found.
import type {
  ReportLink,
  ReportName,
  ReportQuery,
  ReportSummary,
} from '@pedhi/core/api/office/report-tables';
import type { Days } from '@pedhi/core/api/office/profit';
import type { Page } from '@pedhi/core/api/paging';
import type { Scope } from '../../../db/scope.ts';
import type { ColumnKey, Word } from './words.ts';

export type Asked = ReportQuery & Days;

/** `type`, `method` and `unit` hold codes, which are put into words later. */
export type Cells = Partial<Record<ColumnKey, string | number | null>>;

export interface Row {
  key: string;
  cells: Cells;
  opens?: ReportLink;
  subtotal?: boolean;
}

export interface Rows {
  sortable?: true;
  /** How many there are in all, and the totals of the columns that have one. */
  whole(): Promise<Pick<ReportSummary, 'count' | 'totals'>>;
  page(limit: number, cursor?: string): Promise<Page<Row>>;
}

export interface Report extends Partial<Pick<ReportSummary, 'about' | 'notes'>> {
  columns: ColumnKey[];
  /** Those of `columns` that only the workbook has room for. */
  inFileOnly?: ColumnKey[];
  /** The heading of the `name` column. */
  named?: Word;
  main: ColumnKey;
  /** The days that it covers, where they are not those that were asked for. */
  days?: Days;
  rows: Rows;
}

export type ReportReader = (scope: Scope, asked: Asked) => Promise<Report> | Report;

export const toReport = (
  name: ReportName,
  { from, to }: Days,
  filters: Record<string, string> = {},
): ReportLink => ({ kind: 'report', id: name, query: { from, to, ...filters } });

/** A business that does not enter its purchases has no costs to show. */
export const hasCosts = ({ business }: Scope): boolean => business.tradeFeatures.includes('buying');
