// The endpoints of the Routes screens, and the visit that brought no order.
import { DONE, day } from '@pedhi/core/api/fields';
import { refuse } from '@pedhi/core/api/refusals';
import { routeApi, routeDetail, type RoutePlan } from '@pedhi/core/api/field/routes';
import { requireVersion } from '@pedhi/core/api/versions';
import type { Day } from '@pedhi/core/rules/calendar';
import { and, eq, getTableColumns, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { noOrderVisits, routeRepeats, routes } from '../../../db/schema/routes.ts';
import { noLaterThanNow, type MemberScope } from '../../../db/scope.ts';
import { implement } from '../../../http/route.ts';
import { reachOf, requireCustomer } from '../../catalogue/customers/customers.ts';
import { memberMatches, memberName, requireAssignee } from '../../team/members/members.ts';
import { formerAssigneesOf, repeatFrom, setDaysApart, stopRepeating } from './repeats.ts';
import { stopsAt } from './stops.ts';
import { visitsBeforeHandOver, visitsOf } from './visits.ts';

const routeColumns = {
  ...getTableColumns(routes),
  assigneeName: memberName(routes.assignedTo),
  weekdays: sql<number[]>`coalesce(${routeRepeats.weekdays}, '{}')`,
};

const pageOfRoutes = pagedList<{ date?: Day; assignedTo?: string }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...routeColumns, ...sortColumns })
      .from(routes)
      .leftJoin(routeRepeats, eq(routeRepeats.id, routes.repeatId))
      .$dynamic(),
  where: ({ date, assignedTo }) =>
    and(date && eq(routes.date, date), assignedTo && eq(routes.assignedTo, assignedTo)),
  search: (pattern) =>
    or(sql`lower(${routes.name}) like ${pattern}`, memberMatches(routes.assignedTo, pattern)),
  sort: { direction: 'asc', keys: [routes.date, routes.seq], cursor: z.tuple([day, z.int()]) },
});

async function readRoute(scope: MemberScope, id: string): Promise<z.input<typeof routeDetail>> {
  const { salespersonId } = reachOf(scope);
  const route = found(
    await scope.db
      .select(routeColumns)
      .from(routes)
      .leftJoin(routeRepeats, eq(routeRepeats.id, routes.repeatId))
      .where(and(eq(routes.id, id), salespersonId ? eq(routes.assignedTo, salespersonId) : undefined)),
  );
  const stops = await stopsAt(scope, route.customerIds);
  const visits = [
    ...(await visitsBeforeHandOver(scope, [route])),
    ...(route.assignedTo ? await visitsOf(scope, route.assignedTo, route.date) : []),
  ];
  return {
    ...route,
    stops: route.customerIds.flatMap((customerId) => stops.get(customerId) ?? []),
    visits: visits.filter(({ customerId }) => stops.has(customerId)),
  };
}

/** Locks the route's repeating pattern, and then the route. */
async function lockRoute(scope: MemberScope, id: string): Promise<typeof routes.$inferSelect> {
  const { repeatId } = found(await scope.db.select().from(routes).where(eq(routes.id, id)));
  await setDaysApart(scope, repeatId, []);
  return found(await scope.db.select().from(routes).where(eq(routes.id, id)).for('no key update'));
}

async function checkPlan(scope: MemberScope, { assignedTo, customerIds }: Partial<RoutePlan>): Promise<void> {
  if (assignedTo) await requireAssignee(scope, assignedTo, 'duty.work');
  // The outlets are checked here, because an array column cannot have a foreign key.
  if (customerIds && (await stopsAt(scope, customerIds)).size < customerIds.length) throw refuse.not_found();
}

export const routeHandlers = implement(routeApi, {
  listRoutes: (scope, query) =>
    pageOfRoutes(scope.db, { ...query, assignedTo: reachOf(scope).salespersonId }),

  getRoute: (scope, { id }) => readRoute(scope, id),

  async createRoute(scope, { weekdays = [], ...plan }) {
    await checkPlan(scope, plan);
    const route = found(await scope.db.insert(routes).values(plan).returning());
    if (weekdays.length > 0) await repeatFrom(scope, route, weekdays);
    return readRoute(scope, route.id);
  },

  async updateRoute(scope, { id, version, weekdays: sentDays, ...changes }) {
    const before = await lockRoute(scope, id);
    const shown = await readRoute(scope, id);
    requireVersion(routeDetail, shown, version);
    // The form of a route that has stopped repeating sends `weekdays: []` again. That must not remove the route's
    // remaining days.
    const weekdays = sentDays?.length === 0 && shown.weekdays.length === 0 ? undefined : sentDays;
    await checkPlan(scope, changes);
    const { date, assignedTo } = { ...before, ...changes };
    // The pattern must not fill the day that a route was moved from.
    const staysInPattern = weekdays !== undefined && date === before.date;
    await setDaysApart(scope, before.repeatId, staysInPattern ? [] : [before.date, date]);
    const route = found(
      await scope.db
        .update(routes)
        .set({ ...changes, formerAssignees: formerAssigneesOf(scope, before, assignedTo) })
        .where(eq(routes.id, id))
        .returning(),
    );
    if (weekdays) await repeatFrom(scope, route, weekdays);
    return readRoute(scope, id);
  },

  async deleteRoute(scope, { id, later }) {
    const route = found(await scope.db.select().from(routes).where(eq(routes.id, id)));
    await (later ? stopRepeating(scope, route) : setDaysApart(scope, route.repeatId, [route.date]));
    await scope.db.delete(routes).where(eq(routes.id, id));
    return DONE;
  },

  async recordNoOrder(scope, { at, ...fields }) {
    await requireCustomer(scope, fields.customerId);
    const visit = { ...fields, userId: scope.actor.userId, at: noLaterThanNow(scope, at) };
    return {
      ...found(await scope.db.insert(noOrderVisits).values(visit).returning()),
      kind: 'no_order' as const,
      amount: 0,
    };
  },
});
