// Writes CSV that a spreadsheet opens as it was meant: UTF-8, and no cell of text taken for a formula.
import type { Download } from '@pedhi/core/api/fields';
import { stringify } from 'csv-stringify/sync';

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
