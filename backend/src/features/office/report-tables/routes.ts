// The routes that outlets were on during a report's days.
import type { Days } from '@pedhi/core/api/office/profit';
import { addDays } from '@pedhi/core/rules/calendar';
import { routesOfOutlets, type Stop } from '@pedhi/core/rules/sales-routes';
import { between, sql } from 'drizzle-orm';
import { routes } from '../../../db/schema/routes.ts';
import type { Scope } from '../../../db/scope.ts';

/** A route may be walked once a month, so a short report looks this far to either side. */
const DAYS_AROUND = 31;

export async function outletRoutes({ db }: Scope, { from, to }: Days): Promise<Map<string, Stop[]>> {
  const { name, assignedTo, customerIds, date } = routes;
  return routesOfOutlets(
    await db
      .select({
        name,
        assignedTo,
        customerIds,
        days: sql<number>`count(*) filter (where ${between(date, from, to)})`,
        last: sql<string>`max(${date})`,
      })
      .from(routes)
      .where(between(date, addDays(from, -DAYS_AROUND), addDays(to, DAYS_AROUND)))
      .groupBy(name, assignedTo, customerIds),
  );
}
