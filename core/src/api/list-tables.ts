// A list as a table. Its columns are declared once, for a wide screen and for the workbook that it exports.
import { z } from 'zod';
import type { Day } from '../rules/calendar.ts';
import type { Language, Wording } from '../rules/language.ts';
import { may, type Permission, type Role } from '../rules/roles.ts';
import { manyIds } from './bulk.ts';
import type { Endpoint, OutputOf } from './endpoint.ts';
import { download } from './fields.ts';
import { dateRange, type Page } from './paging.ts';
import { refusals } from './refusals.ts';

export type ColumnTone = 'accent' | 'warning' | 'info' | 'danger' | 'violet' | 'neutral';

type Value = string | number | null | undefined;

export interface ListColumn<Row> {
  /** The same name serves the endpoint's `sort` and its totals. */
  key: string;
  heading: Wording;
  /** `money` is in paise and `day` is YYYY-MM-DD. */
  kind: 'text' | 'number' | 'money' | 'day';
  cell(row: Row, today: Day): Value | Wording;
  tone?(row: Row, today: Day): ColumnTone | undefined;
  width?: number;
  /** The screen has no room for it. */
  workbookOnly?: true;
  needs?: Permission;
}

export type RowOf<List extends Endpoint> = OutputOf<List> extends Page<infer Row> ? Row : never;

export interface ListTable<List extends Endpoint = Endpoint, Row = RowOf<List>> {
  /** Names the workbook. */
  title: string;
  list: List;
  columns: ListColumn<Row>[];
  /** The keys of the columns that a narrow table leaves out, in that order, to keep its amounts in sight. */
  spare: string[];
  /** The rows that the totals leave out, which can depend on the list's `status` filter, and what they are called. */
  voided?: { name: Wording; holds(row: Row, query: { status?: unknown }): boolean };
}

export function columnsFor<Row>(role: Role, columns: ListColumn<Row>[]): ListColumn<Row>[] {
  return columns.filter(({ needs }) => !needs || may(role, needs));
}

export function cellOf<Row>(column: ListColumn<Row>, row: Row, today: Day, language: Language): Value {
  const value = column.cell(row, today);
  return value && typeof value === 'object' ? value[language] : value;
}

export interface ExportEndpoint extends Endpoint {
  output: typeof download;
}

/** It takes the list's search, filters and sort, and is open to whoever may read the list. */
export function exportOf({ list, title }: Pick<ListTable, 'list' | 'title'>): ExportEndpoint {
  const { limit, cursor, totals, ...filters } = list.input.shape;
  const base: z.ZodObject = 'from' in filters ? dateRange : z.object({});
  return {
    name: `${list.name.replace('list', 'export')}Table`,
    method: 'POST',
    path: `/workbooks${list.path}`,
    summary: `${title} as an Excel workbook: all that match, or those among them with the given ids`,
    access: list.access,
    apps: list.apps,
    input: base.safeExtend({ ...filters, ids: manyIds.optional() }),
    output: download,
    heavy: true,
  };
}

export const refuseTable = refusals({
  ticked_rows_gone: () => ({
    status: 404,
    en: 'Some ticked rows are no longer in this list. Reload it, and tick them again.',
    hi: 'चुनी हुई कुछ पंक्तियाँ अब इस सूची में नहीं हैं। सूची दोबारा लोड करके फिर चुनें।',
  }),
});
