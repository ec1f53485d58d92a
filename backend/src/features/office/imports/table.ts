// Finds the list in a file: its row of headings, and the rows under it that hold records.
import { MAX_IMPORT_ROWS, refuseImport } from '@pedhi/core/api/office/imports';
import { eachInBatches } from '../../../batches.ts';
import { digitsOf } from './cells.ts';
import { type Column, countHeadings, placeColumns, type PlacedColumn } from './columns.ts';
import { Flaw, flaws } from './flaws.ts';
import { readCsv } from './read-csv.ts';
import { isZip, type RawCell, readXlsx, type Sheet } from './read-xlsx.ts';
import { totalFinder } from './totals.ts';

export interface Row {
  row: number;
  cells: RawCell[];
  /** It has one filled cell, after a gap or in a list whose rows mostly have more, as a group heading or a note does. */
  standsOut: boolean;
}

export interface Table<Fields> {
  headingRow: number;
  headings: string[];
  columns: PlacedColumn<Fields>[];
  rows: (Row & { overflows: boolean })[];
}

const TOP_ROWS = 50;
const NARROW_LIST = 3;
const MOST_HEADINGS = 500;
const LONGEST_HEADING = 100;
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const RULED_LINE = /^[-–—_=*`~.\s]+$/;

/** Undoes the two ways in which a file keeps a spreadsheet from reading text as a number or a formula. */
export function textOf(cell: RawCell | undefined): string {
  if (typeof cell === 'number') return digitsOf(cell);
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '#VALUE!';
  return String(cell ?? '')
    .normalize()
    .replace(INVISIBLE, '')
    .replace(/\u00a0/g, ' ')
    .replace(/^="(.*)"$|^'(?=\s*[=+\-@＝＋－＠])/, '$1')
    .trim();
}

/** The row near the top with the most known headings. One is enough only above a list of very few columns. */
function findHeadings<Fields>(
  columns: Column<Fields, never>[],
  data: RawCell[][],
): { index: number; headings: string[]; count: number } {
  const top = data
    .slice(0, TOP_ROWS)
    .map((cells) =>
      cells
        .slice(0, MOST_HEADINGS)
        .map((cell) => textOf(cell).slice(0, LONGEST_HEADING).replace(/\p{C}/gu, ' ')),
    );
  const widths = top.map((cells) => cells.filter(Boolean).length);
  const widest = Math.max(...widths);
  const counts = top.map((cells, index) => {
    const known = countHeadings(columns, cells);
    return known > 1 || (widths[index] === widest && widest <= NARROW_LIST) ? known : 0;
  });
  const count = Math.max(0, ...counts);
  const index = counts.indexOf(count);
  return { index, headings: top[index] ?? [], count };
}

async function recordRows(
  data: RawCell[][],
  headingIndex: number,
  headings: string[],
): Promise<Table<never>['rows']> {
  const rows: Table<never>['rows'] = [];
  const width = data[headingIndex]?.length ?? 0;
  const headingLine = headings.filter(Boolean);
  let row = headingIndex + 1;
  let afterGap = false;
  let usualLength = Infinity;
  const kindOfRow = totalFinder();
  let endsOnSum = false;
  const lone: Row[] = [];
  await eachInBatches(data.slice(row), (cells) => {
    row += 1;
    const texts = cells.map(textOf);
    const filled = texts.filter(Boolean);
    const isLone = filled.length === 1 && headingLine.length > 1;
    const standsOut = isLone && afterGap;
    afterGap = filled.every((text) => RULED_LINE.test(text));
    // A printed report repeats its headings on every page.
    if (afterGap || filled.join() === headingLine.join()) return;
    const kind = kindOfRow(texts);
    if (kind === 'total') return;
    endsOnSum = kind === 'sum';
    usualLength = Math.min(usualLength, cells.length);
    const overflows = cells.length > Math.max(width, usualLength) || cells.slice(width).some(Boolean);
    const record = { row, cells, standsOut, overflows };
    if (isLone) lone.push(record);
    if (rows.push(record) > MAX_IMPORT_ROWS) throw refuseImport.too_many_rows();
  });
  if (endsOnSum) throw new Flaw(flaws.unnamedTotal, rows.at(-1)?.row);
  if (lone.length * 2 <= rows.length) for (const record of lone) record.standsOut = true;
  return rows;
}

export async function readTable<Fields>(
  file: Uint8Array,
  columns: Column<Fields, never>[],
): Promise<Table<Fields>> {
  const sheets: Sheet[] = isZip(file)
    ? await readXlsx(file)
    : [{ sheet: '', data: await readCsv(file, (top) => findHeadings(columns, top).count) }];
  const lists = sheets
    .map((sheet) => ({ ...sheet, ...findHeadings(columns, sheet.data) }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
  const [list = lists[0], rival] = lists.filter(({ data, index }) => data.length > index + 1);
  if (!list)
    throw new Flaw(
      flaws.noHeadings(
        columns
          .slice(0, 5)
          .map(({ heading }) => heading)
          .join(', '),
      ),
    );
  const headingRow = list.index + 1;
  if (rival && rival.count * 2 > list.count)
    throw new Flaw(flaws.twoSheets(list.sheet, rival.sheet), headingRow);

  const rows = await recordRows(list.data, list.index, list.headings);
  if (rows.length === 0) throw new Flaw(flaws.noRows, headingRow);
  return {
    headingRow,
    headings: list.headings,
    columns: placeColumns(columns, list.headings, headingRow),
    rows,
  };
}
