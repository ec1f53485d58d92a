// Refuses a JSON body by its shape, in one pass over its bytes, before any time is spent on parsing or checking it.
import { isUtf8 } from 'node:buffer';
import { refuse } from '@pedhi/core/api/refusals';

const MAX_NESTING = 16;
const MAX_VALUES = 40_000;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\,[]{}');

export function requireWithinJsonLimits(body: Buffer, charset: string): void {
  if (charset !== 'utf-8' || !isUtf8(body)) throw refuse.unreadable_request();
  let depth = 0;
  let values = 0;
  let inText = false;
  for (let index = 0; index < body.length; index++) {
    const byte = body[index];
    if (byte === BACKSLASH) index++;
    else if (byte === QUOTE) inText = !inText;
    else if (inText) continue;
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--;
    else if (byte === OPEN_LIST || byte === OPEN_OBJECT || byte === COMMA) {
      if (byte !== COMMA && ++depth > MAX_NESTING) throw refuse.nested_too_deeply({ levels: MAX_NESTING });
      if (++values > MAX_VALUES) throw refuse.too_many_values({ values: MAX_VALUES });
    }
  }
}
