// What a salesperson did at outlets in one day: orders, collections, and visits with no order.
import type { Visit } from '@pedhi/core/api/field/routes';
import { addDays, type Day, startOfDay } from '@pedhi/core/rules/calendar';
import { and, eq, gte, isNotNull, lt, ne, type SQL, sql } from 'drizzle-orm';
import { type AnyPgColumn, unionAll } from 'drizzle-orm/pg-core';
import { orders } from '../../../db/schema/orders.ts';
import { payments } from '../../../db/schema/payments.ts';
import { noOrderVisits, type routes } from '../../../db/schema/routes.ts';
import type { Scope } from '../../../db/scope.ts';

/** Earliest first. */
export function visitsOf({ db }: Scope, userId: string, day: Day): Promise<Visit[]> {
  const [from, until] = [startOfDay(day), startOfDay(addDays(day, 1))];
  const thatDay = (who: AnyPgColumn, when: AnyPgColumn): SQL | undefined =>
    and(eq(who, userId), gte(when, from), lt(when, until));
  return unionAll(
    db
      .select({
        at: noOrderVisits.at,
        id: noOrderVisits.id,
        kind: sql<Visit['kind']>`'no_order'`,
        customerId: noOrderVisits.customerId,
        amount: sql<number>`0::bigint`,
        reason: sql<string | null>`${noOrderVisits.reason}`,
        held: sql<boolean>`false`,
      })
      .from(noOrderVisits)
      .where(thatDay(noOrderVisits.userId, noOrderVisits.at)),
    db
      .select({
        at: orders.createdAt,
        id: orders.id,
        kind: sql<Visit['kind']>`'order'`,
        customerId: orders.customerId,
        amount: orders.total,
        reason: sql<string | null>`null`,
        held: sql<boolean>`${orders.status} = 'draft'`,
      })
      .from(orders)
      .where(and(thatDay(orders.createdBy, orders.createdAt), ne(orders.status, 'cancelled'))),
    db
      .select({
        at: payments.at,
        id: payments.id,
        kind: sql<Visit['kind']>`'payment'`,
        customerId: sql<string>`${payments.customerId}`,
        amount: payments.amount,
        reason: sql<string | null>`null`,
        held: sql<boolean>`false`,
      })
      .from(payments)
      .where(
        and(
          thatDay(payments.collectedBy, payments.at),
          ne(payments.status, 'failed'),
          isNotNull(payments.customerId),
        ),
      ),
  ).orderBy(sql`1, 2`);
}

/** What was done on these routes by those who had them earlier. A salesperson learns only where and when. */
export async function visitsBeforeHandOver(
  scope: Scope,
  handedOver: (typeof routes.$inferSelect)[],
): Promise<Visit[]> {
  const visits = new Map<string, Visit>();
  for (const { formerAssignees, customerIds, date } of handedOver)
    for (const userId of formerAssignees)
      for (const visit of await visitsOf(scope, userId, date))
        if (customerIds.includes(visit.customerId)) visits.set(visit.id, visit);
  if (scope.actor?.role !== 'salesperson') return [...visits.values()];
  return [...visits.values()].map(({ id, customerId, at }) => ({
    id,
    customerId,
    at,
    kind: 'colleague',
    amount: 0,
    reason: null,
  }));
}
