// What other features need of a person's duties and whereabouts.
import type { Duty } from '@pedhi/core/api/field/tracking';
import type { Day, Moment } from '@pedhi/core/rules/calendar';
import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';
import { memberships } from '../../../db/schema/members.ts';
import { duties, locationPings } from '../../../db/schema/tracking.ts';
import type { Scope, Transaction } from '../../../db/scope.ts';

type DutyRow = typeof duties.$inferSelect;

export function toDuty({ endsAt, ...duty }: DutyRow, now: Moment): Duty {
  return { ...duty, endedAt: endsAt <= now ? endsAt : null };
}

/** Earliest first. */
export async function dutiesOf({ db, now }: Scope, userIds: string[], day: Day): Promise<Duty[]> {
  return (
    await db
      .select()
      .from(duties)
      .where(and(inArray(duties.userId, userIds), eq(duties.day, day)))
      .orderBy(duties.startedAt, duties.seq)
  ).map((row) => toDuty(row, now));
}

/** For someone who can no longer end their own duty. */
export async function endDutyOf({ db, now, today }: Scope, userId: string): Promise<void> {
  await db
    .update(duties)
    .set({ endsAt: now })
    .where(and(eq(duties.userId, userId), eq(duties.day, today), gt(duties.endsAt, now)));
}

/** For an account that is being deleted: in every business, its duty ends and its pings go. */
export async function forgetWhereabouts({ db, now }: Transaction, userId: string): Promise<void> {
  const workplaces = db
    .select({ id: memberships.businessId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  const theirs = (table: typeof duties | typeof locationPings): SQL | undefined =>
    and(inArray(table.businessId, workplaces), eq(table.userId, userId));
  await db
    .update(duties)
    .set({ endsAt: now })
    .where(and(theirs(duties), gt(duties.endsAt, now)));
  await db.delete(locationPings).where(theirs(locationPings));
}
