// Reads the cells of a CSV file, whichever separator it was saved with.
import { pipeline } from 'node:stream/promises';
import { MAX_IMPORT_ROWS, refuseImport } from '@pedhi/core/api/office/imports';
import { CsvError, parse } from 'csv-parse';
import { inBatches } from '../../../batches.ts';
import { Flaw, flaws } from './flaws.ts';

const SEPARATORS = [',', ';', '\t', '|'];
const TOP_CHARACTERS = 64 * 1024;
const CHUNK_BYTES = 4096;
const MOST_COLUMNS = 16_384;
// Leaves room for empty rows, which do not count towards the stated limit.
const MOST_LINES = 3 * MAX_IMPORT_ROWS;

function decode(file: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(file);
  } catch {
    throw refuseImport.unreadable_spreadsheet();
  }
}

const unquoted = (cell: string): string =>
  (cell.startsWith('"') ? cell.replace(/^"([^"]*)"\s+$/, '$1') : cell).trimEnd();

/** The separator is the one that splits some line near the top into the most known headings. */
export async function readCsv(
  file: Uint8Array,
  countHeadings: (rows: string[][]) => number,
): Promise<string[][]> {
  // Excel hides a "sep=;" line, so it takes no row number.
  const text = decode(file).replace(/^"?sep=."?\r?\n/i, '');
  const top = text.slice(0, TOP_CHARACTERS).split(/[\r\n]+/);
  const counts = SEPARATORS.map((separator) => countHeadings(top.map((line) => line.split(separator))));
  const rows: string[][] = [];
  const parser = parse({
    delimiter: SEPARATORS[counts.indexOf(Math.max(...counts))],
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    // Trimming on the right would refuse `"Lux" Soap`. So `"Soap" ,` keeps its marks, which are taken off below.
    ltrim: true,
    on_record(cells) {
      if (cells.length > MOST_COLUMNS) throw refuseImport.spreadsheet_too_large();
      if (rows.push(cells.map(unquoted)) > MOST_LINES) throw refuseImport.too_many_rows();
      return null;
    },
  });
  try {
    await pipeline(inBatches(Buffer.from(text), CHUNK_BYTES), parser.resume());
  } catch (fault) {
    throw fault instanceof CsvError ? new Flaw(flaws.openQuote, rows.length + 1) : fault;
  }
  return rows;
}
