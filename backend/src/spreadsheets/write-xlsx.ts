// A sheet as an XLSX file. Text goes in text cells, so `00053` keeps its zeros and `=1+1` is no formula.
import writeExcelFile, { type Cell as WrittenCell } from 'write-excel-file/node';
import type { Cell } from './csv.ts';

export interface SheetColumn {
  heading: string;
  /** `money` cells are given in paise, and `day` cells as YYYY-MM-DD. */
  kind: 'text' | 'number' | 'money' | 'day';
}

export interface Sheet {
  columns: SheetColumn[];
  rows: Cell[][];
  /** How many empty rows follow, to be typed in. Their text columns are formatted as text. */
  blankRows?: number;
  /** It is for reading, so text that starts with a letter goes without the text format, which is slow to write. */
  forReading?: boolean;
}

/** Excel calls a workbook damaged if a cell holds more. */
const LONGEST_TEXT = 32_767;

function written(value: Cell, kind: SheetColumn['kind'] | undefined, forReading: boolean): WrittenCell {
  if (value === null || value === undefined || value === '') return null;
  if (typeof value === 'number') {
    if (!Number.isFinite(value)) return null;
    return kind === 'money' ? { value: value / 100, format: '#,##0.00' } : value;
  }
  const isDay = kind === 'day' && /^\d{4}-\d\d-\d\d$/.test(value);
  if (isDay) return { value: new Date(value), format: 'dd-mm-yyyy' };
  const text = value.slice(0, LONGEST_TEXT);
  return forReading && /^\p{L}/u.test(text) ? text : { value: text, type: String, format: '@' };
}

/** Does nothing else until the whole file is made. */
export function writeXlsx({ columns, rows, blankRows = 0, forReading = false }: Sheet): Promise<Buffer> {
  const headings = columns.map(({ heading }): WrittenCell => ({ value: heading, fontWeight: 'bold' }));
  const body = rows.map((row) => row.map((value, at) => written(value, columns[at]?.kind, forReading)));
  const blank = columns.map(({ kind }): WrittenCell =>
    kind === 'text' ? { type: String, format: '@' } : null,
  );
  return writeExcelFile([headings, ...body, ...Array.from({ length: blankRows }, () => blank)], {
    stickyRowsCount: 1,
    columns: columns.map(({ kind }) => ({ width: kind === 'text' ? 24 : 14 })),
  }).toBuffer();
}
