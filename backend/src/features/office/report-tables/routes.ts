// The routes that sales count under, as tables to join them with.
import type { Days } from '@pedhi/core/api/office/profit';
import { type Route, type RouteSpan, routeSpans } from '@pedhi/core/rules/sales-routes';
import { type SQL, sql } from 'drizzle-orm';
import { routes } from '../../../db/schema/routes.ts';
import type { Scope } from '../../../db/scope.ts';

/** It reads the routes of all time, so that a sale has the same route whichever days are asked for. */
export async function routesDuring(
  { db }: Scope,
  { from, to }: Days,
): Promise<{ routes: Route[]; spans: RouteSpan[] }> {
  const { name, assignedTo, customerIds, date } = routes;
  const all = routeSpans(
    await db
      .select({
        name,
        assignedTo,
        customerIds,
        first: sql<string>`min(${date})`,
        last: sql<string>`max(${date})`,
      })
      .from(routes)
      .groupBy(name, assignedTo, customerIds)
      .orderBy(assignedTo),
  );
  return { ...all, spans: all.spans.filter(({ since, until }) => since <= to && until > from) };
}

/** Joins to rows that have a `customer_id`, giving each its `ROUTE_OF_SALE`. */
export function withRoutes(spans: RouteSpan[], day: SQL, seller: SQL): SQL {
  function joined(name: 'own' | 'usual', rows: RouteSpan[]): SQL {
    const [table, column] = [sql.raw(name), (key: keyof RouteSpan) => sql.param(rows.map((row) => row[key]))];
    return sql`left join unnest(${column('customerId')}::uuid[], ${column('sellerId')}::uuid[], ${column('since')}::date[],
        ${column('until')}::date[], ${column('route')}::int[]) ${table} (outlet, seller, since, until, route)
      on ${table}.outlet = customer_id and ${day} >= ${table}.since and ${day} < ${table}.until`;
  }
  const own = joined(
    'own',
    spans.filter(({ sellerId }) => sellerId),
  );
  const usual = joined(
    'usual',
    spans.filter(({ sellerId }) => !sellerId),
  );
  return sql`${usual} ${own} and own.seller = ${seller}`;
}

export const ROUTE_OF_SALE = sql`coalesce(own.route, usual.route)`;
