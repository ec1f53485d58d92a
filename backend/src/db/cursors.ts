// A cursor is a position in some longer read, as text that a client hands back unread.
import { refuse } from '@pedhi/core/api/refusals';
import type { z } from 'zod';

export function toCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** Undefined unless the cursor holds a position of that shape. */
export function positionIn<Position>(cursor: string, shape: z.ZodType<Position>): Position | undefined {
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    return undefined;
  }
}

export function requirePosition<Position>(cursor: string, shape: z.ZodType<Position>): Position {
  const position = positionIn(cursor, shape);
  if (position === undefined) throw refuse.bad_cursor();
  return position;
}
