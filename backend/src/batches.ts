// Long work is done a batch at a time, so that other requests are answered in between.
import { setImmediate } from 'node:timers/promises';

// Small, because another request needs about ten turns of the event loop, and each turn waits for one batch.
const BATCH_ROWS = 50;

/** The rows that one SQL statement writes. It can be large, since the server does other work while PostgreSQL runs it. */
export const STATEMENT_ROWS = 500;

interface Sliceable<Batch> {
  length: number;
  slice(start: number, end: number): Batch;
}

export async function* inBatches<Batch>(whole: Sliceable<Batch>, size = BATCH_ROWS): AsyncGenerator<Batch> {
  for (let start = 0; start < whole.length; start += size) {
    yield whole.slice(start, start + size);
    await setImmediate();
  }
}

export async function eachInBatches<Item>(items: Item[], work: (item: Item) => void): Promise<void> {
  for await (const batch of inBatches(items)) for (const item of batch) work(item);
}
