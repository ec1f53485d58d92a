// A repeating route is a pattern that makes an ordinary route for each of its days, some weeks ahead.
import { PLANNED_DAYS } from '@pedhi/core/api/field/routes';
import { addDays, type Day, weekdayOf } from '@pedhi/core/rules/calendar';
import { and, eq, gt, lt, notInArray, type SQL, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { insertRows } from '../../../db/rows.ts';
import { routeRepeats, routes } from '../../../db/schema/routes.ts';
import type { Scope } from '../../../db/scope.ts';

type Repeat = typeof routeRepeats.$inferSelect;
type RouteRow = typeof routes.$inferSelect;

const insertRoutes = insertRows(routes);

/** The last day that a change made from `day` onward leaves as it is. Days gone by are history. */
function lastDayKept({ today }: Scope, day: Day): Day {
  return day < today ? addDays(today, -1) : day;
}

/** Who has had `route` besides `assignedTo`. A day still to come has no visits to keep. */
export function formerAssigneesOf({ today }: Scope, route: RouteRow, assignedTo: string | null): string[] {
  const everyone = new Set([...route.formerAssignees, route.assignedTo]);
  return route.date > today
    ? []
    : [...everyone].flatMap((userId) => (userId && userId !== assignedTo ? userId : []));
}

export function needsPlanning(today: Day): SQL | undefined {
  return and(
    sql`cardinality(${routeRepeats.weekdays}) > 0`,
    lt(routeRepeats.plannedThrough, addDays(today, PLANNED_DAYS)),
  );
}

/** Makes the days that a locked pattern has not made yet. */
export async function planAhead(scope: Scope, repeat: Repeat): Promise<void> {
  const { id, name, customerIds, assignedTo, weekdays, exceptDays } = repeat;
  const horizon = addDays(scope.today, PLANNED_DAYS);
  if (repeat.plannedThrough >= horizon) return;
  const days: Day[] = [];
  for (let day = addDays(lastDayKept(scope, repeat.plannedThrough), 1); day <= horizon; day = addDays(day, 1))
    if (weekdays.includes(weekdayOf(day)) && !exceptDays.includes(day)) days.push(day);
  await insertRoutes(
    scope.db,
    days.map((date) => ({ name, customerIds, assignedTo, date, repeatId: id })),
  );
  await scope.db
    .update(routeRepeats)
    .set({ plannedThrough: horizon, exceptDays: exceptDays.filter((day) => day >= scope.today) })
    .where(eq(routeRepeats.id, id));
}

/** Makes `route` the pattern for the days after it, but for those that were set apart. */
export async function repeatFrom(scope: Scope, route: RouteRow, chosenDays: number[]): Promise<void> {
  const { db } = scope;
  const { name, customerIds, assignedTo, date, repeatId } = route;
  const pattern = {
    name,
    customerIds,
    assignedTo,
    weekdays: [...new Set(chosenDays)].sort(),
    plannedThrough: date,
  };
  const repeat = found(
    repeatId
      ? await db.update(routeRepeats).set(pattern).where(eq(routeRepeats.id, repeatId)).returning()
      : await db
          .insert(routeRepeats)
          .values({ ...pattern, exceptDays: [] })
          .returning(),
  );
  await db.update(routes).set({ repeatId: repeat.id }).where(eq(routes.id, route.id));
  const replaced = await db
    .delete(routes)
    .where(
      and(
        eq(routes.repeatId, repeat.id),
        gt(routes.date, lastDayKept(scope, date)),
        notInArray(routes.date, repeat.exceptDays),
      ),
    )
    .returning();
  await planAhead(scope, repeat);
  const todays = replaced.find((day) => day.date === scope.today);
  if (todays)
    await db
      .update(routes)
      .set({ formerAssignees: formerAssigneesOf(scope, todays, assignedTo) })
      .where(and(eq(routes.repeatId, repeat.id), eq(routes.date, scope.today)));
}

/** Removes every day after `route`, even those set apart, and makes no more. */
export async function stopRepeating(scope: Scope, { repeatId, date }: RouteRow): Promise<void> {
  if (!repeatId) return;
  await scope.db.update(routeRepeats).set({ weekdays: [] }).where(eq(routeRepeats.id, repeatId));
  await scope.db
    .delete(routes)
    .where(and(eq(routes.repeatId, repeatId), gt(routes.date, lastDayKept(scope, date))));
}

/** Has the pattern leave these days alone. It also locks the pattern, which comes before locking any of its days. */
export async function setDaysApart({ db }: Scope, repeatId: string | null, days: Day[]): Promise<void> {
  if (!repeatId) return;
  await db
    .update(routeRepeats)
    .set({
      exceptDays: sql`array(select distinct unnest(${routeRepeats.exceptDays} || ${sql.param(days)}::text[]))`,
    })
    .where(eq(routeRepeats.id, repeatId));
}
