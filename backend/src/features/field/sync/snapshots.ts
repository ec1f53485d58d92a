// A cursor is a PostgreSQL snapshot: which transactions had finished when the phone last asked. A time or a
// counter would miss a write that began before that moment and committed after it.
import { id } from '@pedhi/core/api/fields';
import { product } from '@pedhi/core/api/catalogue/products';
import { outlet } from '@pedhi/core/api/field/sync';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../../../db/connection.ts';
import { positionIn, toCursor } from '../../../db/cursors.ts';
import { found } from '../../../db/prepared.ts';

/** Every transaction below `next` had finished, but for those `running`. */
const snapshot = z.object({ next: z.int(), running: z.array(z.int()) });
export type Snapshot = z.infer<typeof snapshot>;

const position = z.object({
  history: z.string(),
  /** Null while the phone is fetching everything. */
  since: snapshot.nullable(),
  /** Set between the pages of one pass. */
  pass: z.object({ upTo: snapshot, afterId: id }).optional(),
});
type Position = z.infer<typeof position>;

interface Present {
  /**
   * Differs once the data may have been restored, after which old transaction ids mean nothing. A dump makes its
   * tables anew, and every other kind of restore or failover means another start of PostgreSQL.
   */
  history: string;
  snapshot: Snapshot;
}

// A release that adds a field changes no row, yet every phone must fetch that field.
const FIELDS = [product, outlet].flatMap(({ shape }) => Object.keys(shape)).join();

/** Take it before reading any rows: whatever commits in between is then sent twice instead of never. */
export async function readPresent(db: Db): Promise<Present> {
  const { rows } = await db.execute<{ history: string; snapshot: string }>(sql`
    select pg_current_snapshot()::text as snapshot,
      left(md5(concat_ws('/', extract(epoch from pg_postmaster_start_time()),
        'products'::regclass::oid, ${FIELDS}::text)), 16) as history`);
  const present = found(rows);
  const [, next, running] = present.snapshot.split(':');
  return {
    history: present.history,
    snapshot: { next: Number(next), running: running ? running.split(',').map(Number) : [] },
  };
}

export const writeCursor: (at: Position) => string = toCursor;

/** Null, which means "start over", for a cursor that is missing, unreadable or from another history. */
export function readCursor(cursor: string | null | undefined, present: Present): Position | null {
  const at = positionIn(cursor ?? '', position);
  const reached = (at?.pass?.upTo ?? at?.since)?.next ?? 0;
  return at?.history === present.history && reached <= present.snapshot.next ? at : null;
}

/** The upper bound leaves out stamps that came in a dump from a cluster with higher ids. They would always look new. */
export function changedBetween(stamp: SQLWrapper, since: Snapshot, upTo: Snapshot): SQL {
  return sql`((${stamp} >= ${since.next} and ${stamp} < ${upTo.next}) or ${stamp} = any(${sql.param(since.running)}::bigint[]))`;
}
