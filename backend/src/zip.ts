// Unpacks an uploaded ZIP file within a limit, whatever the file claims about its size.
import { refuse } from '@pedhi/core/api/refusals';
import { Unzip, UnzipInflate } from 'fflate';
import { inBatches } from './batches.ts';

const MOST_PARTS = 2000;
// Deflate grows at most about a thousandfold, so one chunk cannot overshoot the limit by more than 4 MB.
const CHUNK_BYTES = 4096;

interface Unpacking {
  /** The names of the parts to unpack. */
  wanted: RegExp;
  mostBytes: number;
  tooLarge: () => Error;
}

/** Counts the bytes as they come out, since the sizes in a ZIP's headers can lie. */
export async function unpack(
  file: Uint8Array,
  { wanted, mostBytes, tooLarge }: Unpacking,
): Promise<Map<string, Uint8Array[]>> {
  const parts = new Map<string, Uint8Array[]>();
  let [partCount, byteCount] = [0, 0];
  let failure: Error | undefined;
  const unzip = new Unzip((part) => {
    if (++partCount > MOST_PARTS) failure ??= tooLarge();
    if (!wanted.test(part.name)) return;
    const chunks: Uint8Array[] = [];
    parts.set(part.name, chunks);
    part.ondata = (fault, chunk) => {
      if (fault) return void (failure ??= fault);
      chunks.push(chunk);
      byteCount += chunk.length;
      if (Math.max(byteCount, part.originalSize ?? 0) > mostBytes) failure ??= tooLarge();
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

/** The JSON files in a ZIP, without the hidden twin that a Mac adds for each. */
export async function unpackJsonFiles(file: Uint8Array, mostMegabytes: number): Promise<Buffer[]> {
  const parts = await unpack(file, {
    wanted: /(^|\/)[^./][^/]*\.json$/i,
    mostBytes: mostMegabytes * 1024 * 1024,
    tooLarge: () => refuse.too_large({ megabytes: mostMegabytes }),
  });
  return [...parts.values()].map((chunks) => Buffer.concat(chunks));
}
