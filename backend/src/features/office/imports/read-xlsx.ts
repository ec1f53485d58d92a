// Reads the cells of an Excel workbook, in bounded time and memory whatever the file claims about itself.
import { fork } from 'node:child_process';
import { extname } from 'node:path';
import { refuseImport } from '@pedhi/core/api/office/imports';
import { oneAtATime } from '../../../turns.ts';

export type RawCell = string | number | boolean | Date | null;

export interface Sheet {
  sheet: string;
  data: RawCell[][];
}

/** What the parser's process sends: the next rows of a sheet or why there are none, and then `end`. */
export type ParserMessage = Sheet | 'too_large' | 'end';

/** Stands in for a formula that was saved without its result, as programs that only write workbooks do. */
export const NO_RESULT = '#FORMULA';

const PARSER_HEAP_MEGABYTES = 384;
const PARSER_TIMEOUT_MS = 60_000;

export function isZip(file: Uint8Array): boolean {
  return Buffer.from(file.subarray(0, 4)).equals(Buffer.from('PK\x03\x04'));
}

/** The library parses in one go and knows no limits, so it gets a process of its own that has them. */
function parseApart(workbook: Uint8Array): Promise<Sheet[]> {
  const sheets = new Map<string, Sheet>();
  let tooLarge = false;
  return new Promise((resolve, reject) => {
    const parser = fork(new URL(`xlsx-process${extname(import.meta.url)}`, import.meta.url), {
      execArgv: [...process.execArgv, `--max-old-space-size=${PARSER_HEAP_MEGABYTES}`],
      serialization: 'advanced',
      stdio: 'ignore',
      timeout: PARSER_TIMEOUT_MS,
    });
    parser
      .on('message', (message: ParserMessage) => {
        if (message === 'end') parser.disconnect();
        else if (message === 'too_large') tooLarge = true;
        else if (sheets.has(message.sheet)) sheets.get(message.sheet)?.data.push(...message.data);
        else sheets.set(message.sheet, message);
      })
      .on('error', reject)
      .once('exit', (code, signal) => {
        if (signal || tooLarge) reject(refuseImport.spreadsheet_too_large());
        else if (code === 0) resolve([...sheets.values()]);
        else reject(new Error(`The XLSX parser ended with code ${code}.`));
      })
      .send(workbook);
  });
}

export async function readXlsx(file: Uint8Array): Promise<Sheet[]> {
  const sheets = await oneAtATime(() => parseApart(file));
  if (sheets.length === 0) throw refuseImport.unreadable_spreadsheet();
  return sheets;
}
