// Writes CSV that a spreadsheet opens as it was meant: UTF-8, and no cell of text taken for a formula.
import type { Download } from '@pedhi/core/api/fields';
import { stringify } from 'csv-stringify/sync';
import { inBatches } from '../batches.ts';

/** Give figures as numbers, so that a negative one stays a number. */
export type Cell = string | number | null | undefined;

// csv-stringify's own escape_formulas would also quote negative numbers.
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

export function toCsv(rows: Cell[][], { bom = true }: { bom?: boolean } = {}): string {
  return stringify(rows, {
    bom,
    record_delimiter: 'windows',
    quoted_match: /[\n\r;\t]/,
    cast: { string: (text) => (FORMULA.test(text) ? `'${text}` : text) },
  });
}

export function csvDownload(fileName: string, rows: Cell[][], options?: { bom?: boolean }): Download {
  return { fileName, mimeType: 'text/csv', encoding: 'utf8', content: toCsv(rows, options) };
}

/** Adds a row for each of any number of records, and lets other requests be answered meanwhile. */
export async function withRows<Item>(
  file: Download,
  records: Item[],
  rowOf: (record: Item) => Cell[],
): Promise<Download> {
  let { content } = file;
  for await (const batch of inBatches(records)) content += toCsv(batch.map(rowOf), { bom: false });
  return { ...file, content };
}
