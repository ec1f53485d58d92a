// An Excel workbook to download, written in bounded time and memory while other requests are answered.
import { fork } from 'node:child_process';
import { extname } from 'node:path';
import type { Download } from '@pedhi/core/api/fields';
import { MAX_WORKBOOK_ROWS, refuseWorkbook } from '@pedhi/core/api/workbooks';
import { inBatches, STATEMENT_ROWS } from '../batches.ts';
import { oneAtATime } from '../turns.ts';
import type { WriterMessage } from './workbook-process.ts';
import { type Sheet, writeXlsx } from './write-xlsx.ts';

export type { Sheet, SheetColumn } from './write-xlsx.ts';

/** A sheet this small is written in a few milliseconds, far less than a process takes to start. */
const MOST_CELLS_IN_PLACE = 2000;
const WRITER_HEAP_MEGABYTES = 384;
const WRITER_TIMEOUT_MS = 60_000;

/** The library writes in one go, so it gets a process of its own. */
function writeApart({ rows, ...layout }: Sheet): Promise<Buffer> {
  const writer = fork(new URL(`workbook-process${extname(import.meta.url)}`, import.meta.url), {
    execArgv: [...process.execArgv, `--max-old-space-size=${WRITER_HEAP_MEGABYTES}`],
    serialization: 'advanced',
    stdio: 'ignore',
    timeout: WRITER_TIMEOUT_MS,
  });
  // A message fails only if the writer has ended, which its exit reports.
  const send = (message: WriterMessage): Promise<unknown> =>
    new Promise((resolve) => writer.send(message, resolve));

  async function sendSheet(): Promise<void> {
    for await (const batch of inBatches(rows, STATEMENT_ROWS)) await send({ rows: batch });
    await send(layout);
  }

  return new Promise((resolve, reject) => {
    let file: Buffer | undefined;
    writer
      .once('message', (written: Buffer) => {
        file = written;
        writer.disconnect();
      })
      .on('error', reject)
      .once('exit', (code, signal) => {
        if (file) resolve(file);
        else if (signal) reject(refuseWorkbook.workbook_too_large());
        else reject(new Error(`The workbook writer ended with code ${code}.`));
      });
    sendSheet().catch(reject);
  });
}

/** An endpoint whose sheet can be long is declared `heavy`, and reads at most one row past `MAX_WORKBOOK_ROWS`. */
export async function workbookDownload(fileName: string, sheet: Sheet): Promise<Download> {
  if (sheet.rows.length > MAX_WORKBOOK_ROWS) throw refuseWorkbook.workbook_too_long();
  const isSmall = (sheet.rows.length + (sheet.blankRows ?? 0)) * sheet.columns.length <= MOST_CELLS_IN_PLACE;
  const file = await (isSmall ? writeXlsx(sheet) : oneAtATime(() => writeApart(sheet)));
  return {
    fileName,
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    encoding: 'base64',
    content: file.toString('base64'),
  };
}
