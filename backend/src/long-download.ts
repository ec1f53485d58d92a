// A download too long to hold as text. It is compressed piece by piece into its whole reply, a twentieth of the size,
// and the transaction has ended before a slow reader gets the first byte.
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import type { Download } from '@pedhi/core/api/fields';
import type { Response } from 'express';

// A megabyte may wait to be compressed, on another thread, while the next pieces are made.
const GZIP = { level: 3, writableHighWaterMark: 1024 * 1024 };

export class LongDownload {
  constructor(readonly gzippedReply: Buffer) {}
}

/** Whatever `pieces` throws, a refusal too, is thrown here. */
export async function longDownload(
  file: Pick<Download, 'fileName' | 'mimeType'>,
  pieces: AsyncIterable<string>,
): Promise<LongDownload> {
  async function* reply(): AsyncGenerator<string> {
    yield JSON.stringify({ ...file, encoding: 'utf8', content: '' } satisfies Download).slice(
      0,
      -'"}'.length,
    );
    for await (const piece of pieces) yield JSON.stringify(piece).slice(1, -1);
    yield '"}';
  }
  const gzip = createGzip(GZIP);
  const [gzipped] = await Promise.all([buffer(gzip), pipeline(reply, gzip)]);
  return new LongDownload(gzipped);
}

export function sendLongDownload(response: Response, { gzippedReply }: LongDownload): void {
  response.type('json').vary('Accept-Encoding');
  if (response.req.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(gzippedReply);
  // This rejects only when the client has closed the connection.
  else pipeline([gzippedReply], createGunzip(), response).catch(() => {});
}
