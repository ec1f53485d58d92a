// What the reads and writes of standing orders share: their lock, their batches, their lines and their changes.
import type { Day } from '@pedhi/core/rules/calendar';
import { DEFAULT_CUT_OFF, type PlanChange, type Wanted } from '@pedhi/core/rules/standing-orders';
import { and, desc, eq, getTableColumns, gte, isNull, or, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import {
  standingChangeLines,
  standingChanges,
  standingLines,
  type standingOrders,
  standingSettings,
} from '../../../db/schema/standing-orders.ts';
import type { Scope } from '../../../db/scope.ts';

type UsualLine = Wanted & { weekdays: number[]; everyOtherDayFrom: Day | null };
type Change = typeof standingChanges.$inferSelect & { lines: Wanted[] };
type Parts = { lines: UsualLine[]; changes: Change[] };
export type Plan = typeof standingOrders.$inferSelect & Parts;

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

const linesOfChange = sql<Wanted[]>`(
  select coalesce(json_agg(json_build_object('productId', product_id, 'qty', qty) order by position), '[]')
  from ${standingChangeLines} where change_id = standing_changes.id)`;

/** Adds to each standing order its usual lines, and the changes that reach `day` or later, newest first. */
export async function asPlans<Row extends { id: string }>(
  { db }: Scope,
  rows: Row[],
  day: Day,
): Promise<(Row & Parts)[]> {
  const plans = new Map<string, Row & Parts>(rows.map((row) => [row.id, { ...row, lines: [], changes: [] }]));
  const ids = sql.param([...plans.keys()]);
  const { standingOrderId, productId, qty, weekdays, everyOtherDayFrom } = standingLines;
  const lines = await db
    .select({ standingOrderId, productId, qty, weekdays, everyOtherDayFrom })
    .from(standingLines)
    .where(sql`${standingOrderId} = any(${ids})`)
    .orderBy(standingOrderId, standingLines.position);
  const changes = await db
    .select({ ...getTableColumns(standingChanges), lines: linesOfChange })
    .from(standingChanges)
    .where(
      and(
        sql`${standingChanges.standingOrderId} = any(${ids})`,
        or(isNull(standingChanges.until), gte(standingChanges.until, day)),
      ),
    )
    .orderBy(desc(standingChanges.seq));
  for (const line of lines) plans.get(line.standingOrderId)?.lines.push(line);
  for (const change of changes) plans.get(change.standingOrderId)?.changes.push(change);
  return [...plans.values()];
}

export async function setUsualLines(
  { db }: Scope,
  standingOrderId: string,
  lines: (Wanted & Pick<typeof standingLines.$inferInsert, 'weekdays' | 'everyOtherDayFrom'>)[],
): Promise<void> {
  await db.delete(standingLines).where(eq(standingLines.standingOrderId, standingOrderId));
  await db
    .insert(standingLines)
    .values(lines.map((line, position) => ({ ...line, standingOrderId, position })));
}

/** It takes the place of any earlier change to the very same days. */
export async function saveChange(
  { db }: Scope,
  standingOrderId: string,
  { from, until, lines, byCustomer }: PlanChange & { byCustomer?: boolean },
): Promise<void> {
  await db
    .delete(standingChanges)
    .where(
      and(
        eq(standingChanges.standingOrderId, standingOrderId),
        eq(standingChanges.from, from),
        until ? eq(standingChanges.until, until) : isNull(standingChanges.until),
      ),
    );
  const { id } = found(
    await db.insert(standingChanges).values({ standingOrderId, from, until, byCustomer }).returning(),
  );
  const rows = lines
    .filter(({ qty }) => qty > 0)
    .map((line, position) => ({ ...line, changeId: id, position }));
  if (rows.length > 0) await db.insert(standingChangeLines).values(rows);
}
