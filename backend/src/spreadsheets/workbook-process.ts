// The entry point of the process in which one large workbook is written.
import type { Cell } from './csv.ts';
import { type Sheet, writeXlsx } from './write-xlsx.ts';

/** The rows come in pieces, and the columns come last. */
export type WriterMessage = Pick<Sheet, 'rows'> | Omit<Sheet, 'rows'>;

const rows: Cell[][] = [];

process.on('message', (message: WriterMessage) => {
  if ('rows' in message) rows.push(...message.rows);
  else void writeXlsx({ ...message, rows }).then((file) => process.send?.(file));
});
