// Long work is done a batch at a time, so that other requests are answered in between.
import { setImmediate } from 'node:timers/promises';

export const BATCH_ROWS = 1000;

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
