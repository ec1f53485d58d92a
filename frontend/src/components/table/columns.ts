// What a table's columns are, how wide they stand, and how their values read.
import { sumBy } from '@pedhi/core/rules/exact';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ViewStyle } from 'react-native';
import type { Format } from '@/src/i18n/use-format';
import { sharedStyle } from '@/src/theme/shared-style';
import type { Ink } from '../text';

export type CellValue = string | number | null | undefined;

export interface TableColumn<Item> {
  /** Names the column in a sort and in the totals. */
  key: string;
  heading: string;
  /** `money` is given in paise and `day` as YYYY-MM-DD. Words in a column of figures show as they are. */
  kind: 'text' | 'number' | 'money' | 'day';
  cell: (item: Item) => CellValue;
  ink?: (item: Item) => Ink | undefined;
  sortable?: boolean;
  /** A text column without one takes a share of the room that is left. */
  width?: number;
}

export interface TableSort {
  key: string;
  direction: 'asc' | 'desc';
}

type Shape = Pick<TableColumn<never>, 'kind' | 'width'>;

const WIDTHS = { text: 150, number: 96, money: 120, day: 104 };

const widthOf = ({ kind, width }: Shape): number => width ?? WIDTHS[kind];

export const holdsFigures = ({ kind }: Shape): boolean => kind === 'money' || kind === 'number';

export const roomFor = (column: Shape, textScale: number): ViewStyle =>
  sharedStyle({
    flexBasis: widthOf(column) * textScale,
    flexGrow: column.kind === 'text' && !column.width ? 100 : 1,
    flexShrink: 0,
    minWidth: 0,
  });

const NUMBER = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 3 });

export function cellText({ kind }: Shape, value: CellValue, format: Format): string {
  if (typeof value === 'number') return kind === 'money' ? formatRupees(value) : NUMBER.format(value);
  return kind === 'day' && value && /^\d{4}-\d\d-\d\d$/.test(value) ? format.day(value) : (value ?? '');
}

const DIGIT_WIDTH = 8;
const CELL_PADDING = 16;

/** Widens a column of figures to hold the longest of them, so that none is cut short. */
export function fitted<Item>(
  column: TableColumn<Item>,
  rows: Item[],
  total: CellValue,
  format: Format,
): TableColumn<Item> {
  if (!holdsFigures(column)) return column;
  const letters = [total, ...rows.map(column.cell)].reduce<number>(
    (most, value) => Math.max(most, cellText(column, value, format).length),
    0,
  );
  return { ...column, width: Math.max(widthOf(column), letters * DIGIT_WIDTH + CELL_PADDING) };
}

export const widthOfAll = (columns: Shape[]): number => sumBy(columns, widthOf);

/** Leaves out as many of the `spare` columns, from the first, as it takes to fit the room. */
export function withinRoom<Item>(
  columns: TableColumn<Item>[],
  [first, ...spare]: string[],
  room: number,
): TableColumn<Item>[] {
  if (first === undefined || widthOfAll(columns) <= room) return columns;
  return withinRoom(
    columns.filter(({ key }) => key !== first),
    spare,
    room,
  );
}

/** Words begin from A, and dates and figures from the greatest. A second press turns the order round. */
export function sortAfterPress(
  { key, kind }: Shape & { key: string },
  now: TableSort | undefined,
): TableSort {
  if (now?.key === key) return { key, direction: now.direction === 'asc' ? 'desc' : 'asc' };
  return { key, direction: kind === 'text' ? 'asc' : 'desc' };
}
