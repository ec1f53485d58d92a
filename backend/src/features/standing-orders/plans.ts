// What the reads and writes of standing orders share: their lock, their batches and their changes.
import type { Day } from '@pedhi/core/rules/calendar';
import { DEFAULT_CUT_OFF } from '@pedhi/core/rules/standing-orders';
import { and, desc, gte, isNull, or, sql } from 'drizzle-orm';
import { standingChanges, type standingOrders, standingSettings } from '../../db/schema/standing-orders.ts';
import type { Scope } from '../../db/scope.ts';

export type StandingRow = typeof standingOrders.$inferSelect;
export type ChangeRow = typeof standingChanges.$inferSelect;
export type Plan = StandingRow & { changes: ChangeRow[] };

/** Few enough that the work between two statements never keeps other requests waiting. */
export const ORDERS_PER_BATCH = 250;

/** A business's changes and rounds take turns, so a draft is never made from a plan that is being changed. Take it first. */
export async function takeTurn({ db }: Scope): Promise<void> {
  await db
    .insert(standingSettings)
    .values({})
    .onConflictDoUpdate({
      target: standingSettings.businessId,
      set: { cutOff: sql`${standingSettings.cutOff}` },
    });
}

export async function cutOffOf({ db }: Scope): Promise<string> {
  const [settings] = await db.select().from(standingSettings);
  return settings?.cutOff ?? DEFAULT_CUT_OFF;
}

/** Adds to each standing order the changes that reach `day` or later, newest first. */
export async function withChanges<Row extends { id: string }>(
  { db }: Scope,
  rows: Row[],
  day: Day,
): Promise<(Row & { changes: ChangeRow[] })[]> {
  const plans = new Map(rows.map((row) => [row.id, { ...row, changes: [] as ChangeRow[] }]));
  const changes = await db
    .select()
    .from(standingChanges)
    .where(
      and(
        sql`${standingChanges.standingOrderId} = any(${sql.param([...plans.keys()])})`,
        or(isNull(standingChanges.until), gte(standingChanges.until, day)),
      ),
    )
    .orderBy(desc(standingChanges.seq));
  for (const change of changes) plans.get(change.standingOrderId)?.changes.push(change);
  return [...plans.values()];
}
