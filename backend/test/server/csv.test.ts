import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { toCsv } from '../../src/spreadsheets/csv.ts';

test('text stays text in a spreadsheet, and numbers stay numbers', () => {
  const csv = toCsv([['=1+1', ' @SUM(A1)', '<b>x</b>', 'a,"b"\nc', 'श्री', -12.5, null]]);
  expect(parse(csv, { bom: true })).toEqual([
    ["'=1+1", "' @SUM(A1)", '<b>x</b>', 'a,"b"\nc', 'श्री', '-12.5', ''],
  ]);
});
