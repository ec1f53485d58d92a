// Writes Excel workbooks. Text goes in text cells, so `00053` keeps its zeros and `=1+1` is no formula.
import type { Download } from '@pedhi/core/api/fields';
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
}

function written(value: Cell, kind?: SheetColumn['kind']): WrittenCell {
  if (value === null || value === undefined || value === '') return null;
  if (typeof value === 'number') return kind === 'money' ? { value: value / 100, format: '#,##0.00' } : value;
  const isDay = kind === 'day' && /^\d{4}-\d\d-\d\d$/.test(value);
  return isDay ? { value: new Date(value), format: 'dd-mm-yyyy' } : { value, format: '@' };
}

export async function workbookDownload(fileName: string, { columns, rows }: Sheet): Promise<Download> {
  const headings = columns.map(({ heading }): WrittenCell => ({ value: heading, fontWeight: 'bold' }));
  const body = rows.map((row) => row.map((value, at) => written(value, columns[at]?.kind)));
  const file = await writeExcelFile([headings, ...body], {
    stickyRowsCount: 1,
    columns: columns.map(({ kind }) => ({ width: kind === 'text' ? 24 : 14 })),
  }).toBuffer();
  return {
    fileName,
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    encoding: 'base64',
    content: file.toString('base64'),
  };
}
