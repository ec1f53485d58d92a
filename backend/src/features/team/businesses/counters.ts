// Numbers with no gaps: the counter row stays locked until the transaction ends, and rolls back with it.
import { sql } from 'drizzle-orm';
import { found, prepared } from '../../../db/prepared.ts';
import { counters } from '../../../db/schema/counters.ts';
import type { Scope } from '../../../db/scope.ts';

const advance = prepared<{ series: string; count: number; lastIfNew: number }>()(
  (db, { series, count, lastIfNew }) =>
    db
      .insert(counters)
      .values({ series, last: lastIfNew })
      .onConflictDoUpdate({
        target: [counters.businessId, counters.series],
        set: { last: sql`${counters.last} + ${count}` },
      })
      .returning({ last: counters.last }),
);

/** The first of `count` consecutive numbers. Take it after every other lock. */
export async function nextNumber(
  { db }: Scope,
  series: string,
  { count = 1, startAt = 1 }: { count?: number; startAt?: number } = {},
): Promise<number> {
  return found(await advance(db, { series, count, lastIfNew: startAt + count - 1 })).last - count + 1;
}
