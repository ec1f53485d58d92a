// Finds the list in a file: its sheet, its headings, and the rows under them.
import type { ImportChoices } from '@pedhi/core/api/import-choices';
import { MAX_IMPORT_ROWS, refuseImport } from '@pedhi/core/api/office/imports';
import type { Wording } from '@pedhi/core/rules/language';
import { eachInBatches } from '../../../batches.ts';
import { textOf } from './cell-text.ts';
import type { Headed } from './columns.ts';
import { flaws, remarks } from './flaws.ts';
import { findHeadings, type Headings, topOf } from './headings.ts';
import { tidyCells } from './layouts.ts';
import { readCsv } from './read-csv.ts';
import { isZip, type RawCell, readXlsx, type Sheet } from './read-xlsx.ts';
import { unfoldListings } from './shop-layouts.ts';
import { groupRowsIn, totalFinder } from './totals.ts';

export interface Row {
  row: number;
  cells: RawCell[];
  /** It has one filled cell, after a gap or in a list whose rows mostly have more, as a group heading or a note does. */
  standsOut: boolean;
  /** Why it is no record, such as a total. */
  skipped?: Wording;
  /** Why it cannot be taken as it stands. */
  flaw?: Wording;
  remark?: Wording;
}

export interface Table extends Pick<Headings, 'headingRow' | 'headings'> {
  sheets: string[];
  sheet: string;
  top: string[][];
  rows: Row[];
  /** It is an online store's list of products. */
  isOfAStore: boolean;
  /** What only a person can settle. */
  doubts: Wording[];
}

export const NO_TABLE: Table = {
  sheets: [],
  sheet: '',
  top: [],
  headingRow: 1,
  headings: [],
  rows: [],
  isOfAStore: false,
  doubts: [],
};

const RULED_LINE = /^[-–—_=*`~.\s]+$/;
const EXAMPLE_HEADINGS = 5;

/** Only a list that ends on its one total can show which of its rows are groups. */
async function skipGroups(rows: Row[]): Promise<void> {
  const total = rows.find(({ skipped }) => skipped);
  if (!total || total !== rows.at(-1)) return;
  const groups = await groupRowsIn(rows.slice(0, -1), total, ({ cells }) => cells.map(textOf));
  for (const group of groups) group.skipped = remarks.group;
}

async function rowsUnder(data: RawCell[][], { headingRow, headings }: Headings): Promise<Row[]> {
  const rows: Row[] = [];
  const headingCells = data[headingRow - 1] ?? [];
  const width = Math.max(headingCells.length, headings.length);
  const headingLine = headingCells.map(textOf).filter(Boolean).join();
  const isWide = headings.filter(Boolean).length > 1;
  let row = headingRow;
  let afterGap = false;
  let usualLength = Infinity;
  const kindOfRow = totalFinder();
  let records = 0;
  let lastSum: Row | undefined;
  const lone: Row[] = [];
  await eachInBatches(data.slice(row), (cells) => {
    row += 1;
    const texts = cells.map(textOf);
    const filled = texts.filter(Boolean);
    const isLone = filled.length === 1 && isWide;
    const record: Row = { row, cells, standsOut: isLone && afterGap };
    afterGap = filled.every((text) => RULED_LINE.test(text));
    // A printed report repeats its headings on every page.
    if (afterGap || filled.join() === headingLine) return;
    rows.push(record);
    const kind = kindOfRow(texts);
    if (kind === 'total') return void (record.skipped = remarks.total);
    lastSum = kind === 'sum' ? record : undefined;
    usualLength = Math.min(usualLength, cells.length);
    if (cells.length > Math.max(width, usualLength) || texts.slice(width).some(Boolean))
      record.flaw = flaws.extraCells;
    if (isLone) lone.push(record);
    records += 1;
    if (records > MAX_IMPORT_ROWS) throw refuseImport.too_many_rows();
  });
  if (lastSum) lastSum.flaw = flaws.unnamedTotal;
  if (lone.length * 2 <= records) for (const record of lone) record.standsOut = true;
  await skipGroups(rows);
  return rows;
}

async function sheetsOf(file: Uint8Array, columns: Headed[]): Promise<Sheet[]> {
  if (isZip(file)) return readXlsx(file);
  // Where no separator gives a known heading, the one that gives the most cells wins.
  const data = await readCsv(file, (top) => {
    const { count, headings } = findHeadings(columns, top);
    return count || 1 - 1 / Math.max(1, headings.length);
  });
  return [{ sheet: '', data }];
}

export async function readTable(file: Uint8Array, columns: Headed[], choices: ImportChoices): Promise<Table> {
  const sheets = await sheetsOf(file, columns);
  const chosen = sheets.filter(({ sheet }) => sheet.trim() === choices.sheet);
  const lists = (chosen.length > 0 ? chosen : sheets)
    .map((sheet) => ({ ...sheet, ...findHeadings(columns, sheet.data, choices.headingRow) }))
    .sort((a, b) => b.count - a.count);
  const [list = lists[0], rival] = lists.filter(({ data, headingRow }) => data.length > headingRow);
  if (!list) throw refuseImport.unreadable_spreadsheet();
  const rows = await rowsUnder(list.data, list);
  await tidyCells(list.headings, rows);
  const isOfAStore = await unfoldListings(list.headings, rows);

  function doubt(found: Sheet & Headings): Wording | undefined {
    if (choices.sheet !== undefined && chosen.length === 0) return flaws.noSuchSheet(choices.sheet);
    if (found.count === 0 && !Object.values(choices.columns ?? {}).some(Boolean)) {
      const examples = columns.slice(0, EXAMPLE_HEADINGS).map(({ heading }) => heading);
      return flaws.noHeadings(examples.join(', '));
    }
    if (rival && rival.count * 2 > found.count) return flaws.twoSheets(found.sheet, rival.sheet);
    return rows.every(({ skipped }) => skipped) ? flaws.noRows : undefined;
  }

  return {
    sheets: sheets.map(({ sheet }) => sheet),
    sheet: list.sheet,
    top: topOf(list.data),
    headingRow: list.headingRow,
    headings: list.headings,
    rows,
    isOfAStore,
    doubts: [doubt(list) ?? []].flat(),
  };
}
