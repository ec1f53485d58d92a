// Measures a workbook's parts, whatever the file claims about them, and packs them again for the parser.
import { refuseImport } from '@pedhi/core/api/office/imports';
import { zipSync } from 'fflate';
import { unpack } from '../../../zip.ts';
import { formatWordsIn, showFormatWords } from './format-words.ts';
import { NO_RESULT } from './read-xlsx.ts';

const MOST_UNPACKED_BYTES = 64 * 1024 * 1024;
const MOST_CELLS = 5_000_000;
const ROW_PAST_ANY_SHEET = /[<:]row r="\d{8}/;

/** The parser fills in the whole rectangle up to the farthest cell that holds something. */
function cellsSpanned(xml: string): number {
  let [rows, columns] = [0, 0];
  for (const [, letters = '', row] of xml.matchAll(/[<:]c r="([A-Z]{1,9})(\d{1,12})"[^<>/]{0,99}>/g)) {
    rows = Math.max(rows, Number(row));
    columns = Math.max(
      columns,
      [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0),
    );
  }
  return rows * columns;
}

const BARE_FORMULA =
  /<((?:\w{1,9}:)?)c ([^<>/]{0,99})>\s*<\1f\b[^<>]{0,199}(?:\/>|>[^<]*<\/\1f>)\s*(<\1v ?\/>\s*|<\1v><\/\1v>\s*)?<\/\1c>/g;

/** The parser would read an error such as #N/A, or a formula with no result, as an empty cell. Both become text. */
function showFailedFormulas(xml: string): string {
  return xml
    .replace(BARE_FORMULA, (cell, prefix: string, attributes: string, emptyValue?: string) =>
      emptyValue && attributes.includes('t="str"')
        ? cell
        : `<${prefix}c ${attributes.replace(/\bt="\w+"/, '')} t="str"><${prefix}v>${NO_RESULT}</${prefix}v></${prefix}c>`,
    )
    .replace(/ t="e"(?=[^<>]{0,99}>)/g, ' t="str"');
}

/** Zips again only the XML that was counted against the limits, so that the parser sees nothing else. */
export async function repack(file: Uint8Array): Promise<Uint8Array> {
  const parts: Record<string, Uint8Array> = {};
  const unpacked = await unpack(file, {
    wanted: /\.(xml|rels)$/,
    mostBytes: MOST_UNPACKED_BYTES,
    tooLarge: refuseImport.spreadsheet_too_large,
  });
  const words = formatWordsIn(Buffer.concat(unpacked.get('xl/styles.xml') ?? []).toString('latin1'));
  for (const [name, chunks] of unpacked) {
    const xml = Buffer.concat(chunks).toString('latin1');
    if (ROW_PAST_ANY_SHEET.test(xml) || cellsSpanned(xml) > MOST_CELLS)
      throw refuseImport.spreadsheet_too_large();
    parts[name] = Buffer.from(showFormatWords(showFailedFormulas(xml), words), 'latin1');
  }
  return zipSync(parts, { level: 0 });
}
