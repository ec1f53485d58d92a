// An everyday document prints at once. One with very many lines waits in the queue for heavy work.
import { eq } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { requireHeavyTurn, type Scope } from '../../db/scope.ts';

const MANY_LINES = 200;

/** `parent` is the column by which the document's lines name it. */
export async function queueIfLong(scope: Scope, parent: PgColumn, id: string): Promise<void> {
  if ((await scope.db.$count(parent.table, eq(parent, id))) > MANY_LINES) requireHeavyTurn(scope);
}
