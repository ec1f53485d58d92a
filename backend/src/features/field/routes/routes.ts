// What other features need of routes.
import type { Day } from '@pedhi/core/rules/calendar';
import type { Wording } from '@pedhi/core/rules/language';
import { outletsOn } from '@pedhi/core/rules/visits';
import { and, between, eq, gte, sql } from 'drizzle-orm';
import { routeRepeats, routes } from '../../../db/schema/routes.ts';
import type { MemberScope, Scope } from '../../../db/scope.ts';
import { requireAssignee } from '../../team/members/members.ts';
import { formerAssigneesOf, setDaysApart } from './repeats.ts';

const UNPLANNED_ROUTE: Wording = { en: 'New outlets', hi: 'नई दुकानें' };

export function routesOf(
  { db }: Scope,
  userId: string,
  first: Day,
  last: Day = first,
): Promise<(typeof routes.$inferSelect)[]> {
  return db
    .select()
    .from(routes)
    .where(and(eq(routes.assignedTo, userId), between(routes.date, first, last)))
    .orderBy(routes.date, routes.seq);
}

/** Puts an outlet last on the actor's route for today alone, making a route if they have none. */
export async function addToTodaysRoute(scope: MemberScope, customerId: string): Promise<void> {
  const { db, actor, today, language } = scope;
  const todays = await routesOf(scope, actor.userId, today);
  if (outletsOn(todays).includes(customerId)) return;
  const route = todays.at(-1);
  if (route) {
    await setDaysApart(scope, route.repeatId, [today]);
    const { rowCount } = await db
      .update(routes)
      .set({ customerIds: sql`array_append(${routes.customerIds}, ${customerId}::uuid)` })
      .where(eq(routes.id, route.id));
    // No row means that a manager removed the route a moment ago.
    if (rowCount) return;
  }
  await db.insert(routes).values({
    name: UNPLANNED_ROUTE[language],
    customerIds: [customerId],
    assignedTo: actor.userId,
    date: today,
  });
}

/** Gives one person's routes from today on, and the patterns that make more, to another. */
export async function handOnRoutes(scope: Scope, from: string, to: string): Promise<void> {
  const { db, today } = scope;
  await requireAssignee(scope, to, 'duty.work');
  await db.update(routeRepeats).set({ assignedTo: to }).where(eq(routeRepeats.assignedTo, from));
  for (const route of await routesOf(scope, from, today))
    await db
      .update(routes)
      .set({ formerAssignees: formerAssigneesOf(scope, route, to) })
      .where(eq(routes.id, route.id));
  await db
    .update(routes)
    .set({ assignedTo: to })
    .where(and(eq(routes.assignedTo, from), gte(routes.date, today)));
}
