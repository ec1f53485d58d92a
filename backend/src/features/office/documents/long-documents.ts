// An everyday document prints at once. One with very many lines waits in the queue for heavy work.
import { setTimeout } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { requireHeavyTurn, type Scope } from '../../../db/scope.ts';

export const MANY_LINES = 200;
// Long enough for an everyday request to be answered.
const PAUSE_MS = 25;

/** `parent` is the column by which the document's lines name it. */
export async function queueIfLong(scope: Scope, parent: PgColumn, id: string): Promise<void> {
  if ((await scope.db.$count(parent.table, eq(parent, id))) > MANY_LINES) requireHeavyTurn(scope);
}

/** Runs a step that blocks the event loop. After a long one it pauses, so that other requests are answered. */
export async function thenPause<Result>({ heavy }: Scope, step: () => Result): Promise<Result> {
  const startedAt = performance.now();
  const result = step();
  if (heavy && performance.now() - startedAt > PAUSE_MS) await setTimeout(PAUSE_MS);
  return result;
}
