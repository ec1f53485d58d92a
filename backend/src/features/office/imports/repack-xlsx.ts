// Measures a workbook's parts, whatever the file claims about them, and packs them again for the parser.
import { refuseImport } from '@pedhi/core/api/office/imports';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { inBatches } from '../../../batches.ts';
import { NO_RESULT } from './read-xlsx.ts';

const MOST_UNPACKED_BYTES = 64 * 1024 * 1024;
const MOST_PARTS = 2000;
const MOST_CELLS = 5_000_000;
const ROW_PAST_ANY_SHEET = /[<:]row r="\d{8}/;
// Deflate grows at most about a thousandfold, so one chunk cannot overshoot the limit by more than 4 MB.
const CHUNK_BYTES = 4096;

/** Counts the bytes as they come out, since the sizes in a ZIP's headers can lie. */
async function unpackXml(file: Uint8Array): Promise<Map<string, Uint8Array[]>> {
  const parts = new Map<string, Uint8Array[]>();
  let [partCount, byteCount] = [0, 0];
  let failure: Error | undefined;
  const unzip = new Unzip((part) => {
    if (++partCount > MOST_PARTS) failure ??= refuseImport.spreadsheet_too_large();
    if (!/\.(xml|rels)$/.test(part.name)) return;
    const chunks: Uint8Array[] = [];
    parts.set(part.name, chunks);
    part.ondata = (fault, chunk) => {
      if (fault) return void (failure ??= fault);
      chunks.push(chunk);
      byteCount += chunk.length;
      if (Math.max(byteCount, part.originalSize ?? 0) > MOST_UNPACKED_BYTES)
        failure ??= refuseImport.spreadsheet_too_large();
    };
    part.start();
  });
  unzip.register(UnzipInflate);
  for await (const chunk of inBatches(file, CHUNK_BYTES)) {
    unzip.push(chunk);
    if (failure) throw failure;
  }
  unzip.push(new Uint8Array(), true);
  return parts;
}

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
  for (const [name, chunks] of await unpackXml(file)) {
    const xml = Buffer.concat(chunks).toString('latin1');
    if (ROW_PAST_ANY_SHEET.test(xml) || cellsSpanned(xml) > MOST_CELLS)
      throw refuseImport.spreadsheet_too_large();
    parts[name] = Buffer.from(showFailedFormulas(xml), 'latin1');
  }
  return zipSync(parts, { level: 0 });
}
