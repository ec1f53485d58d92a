// Structured logs that hold nothing a user typed.
import { DrizzleQueryError } from 'drizzle-orm';
import pino, { type DestinationStream, type Logger } from 'pino';
import type { Settings } from '../settings.ts';

/**
 * A failed query's values are in Drizzle's message and a row's in pg's `detail`, so only the cause and the stack are
 * logged.
 */
function describeFault(fault: unknown): object {
  if (!(fault instanceof Error)) return { type: typeof fault };
  const cause = fault instanceof DrizzleQueryError && fault.cause ? fault.cause : fault;
  return {
    type: cause.name,
    code: 'code' in cause ? cause.code : undefined,
    message: cause.message.replace(/\S+@\S+|https?:\S+|\d{6,}/g, '[hidden]'),
    frames: fault.stack?.split('\n').filter((line) => line.startsWith('    at ')),
  };
}

export function createLog(
  level: Settings['LOG_LEVEL'],
  destination: DestinationStream = pino.destination({ sync: false }),
): Logger {
  return pino({ level, serializers: { fault: describeFault } }, destination);
}
