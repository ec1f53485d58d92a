// The entry point of the process in which one workbook is parsed. One that cannot be read gives no sheets.
import { Refusal } from '@pedhi/core/api/refusals';
import readXlsxFile from 'read-excel-file/node';
import { inBatches, STATEMENT_ROWS } from '../../../batches.ts';
import type { ParserMessage, Sheet } from './read-xlsx.ts';
import { repack } from './repack-xlsx.ts';

const send = (message: ParserMessage): Promise<unknown> =>
  new Promise((resolve) => process.send?.(message, resolve));

async function parse(workbook: Uint8Array): Promise<void> {
  try {
    const sheets = (await readXlsxFile(Buffer.from(await repack(workbook)))) as Sheet[];
    // Sent in pieces, since the server does nothing else while it decodes a message.
    for (const { sheet, data } of sheets) {
      await send({ sheet, data: [] });
      for await (const rows of inBatches(data, STATEMENT_ROWS)) await send({ sheet, data: rows });
    }
  } catch (fault) {
    if (fault instanceof Refusal) await send('too_large');
  }
  await send('end');
}

// The listener stays, which keeps the process alive until the server has read everything and disconnects.
process.on('message', (workbook: Uint8Array) => void parse(workbook));
