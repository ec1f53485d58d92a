// Which route a sale counts under. No order names one, and an outlet may be on several.
import type { Day } from './calendar.ts';
import { groupsOf } from './tax-sums.ts';

/** One list of outlets that a route had. A route is its name, in any case, and its salesperson. */
export interface RoutePlan {
  name: string;
  assignedTo: string | null;
  customerIds: string[];
  /** On how many days of the report it had this list, and the last day that it did. */
  days: number;
  last: Day;
}

export interface Stop extends Omit<RoutePlan, 'customerIds'> {
  route: string;
  customerId: string;
}

export const routeKey = (name: string, assignedTo: string | null | undefined): string =>
  `${assignedTo ?? ''} ${name.toLowerCase()}`;

/** Each outlet's routes: first the one that had it on most days, or of equals the latest. */
export function routesOfOutlets(plans: readonly RoutePlan[]): Map<string, Stop[]> {
  const stops = plans.flatMap(({ customerIds, ...plan }) => {
    const route = routeKey(plan.name, plan.assignedTo);
    return customerIds.map((customerId) => ({ ...plan, route, customerId }));
  });
  const joined = groupsOf(stops, ({ route, customerId }) => customerId + route).map((same) =>
    same.reduce((a, b) => ({ ...(b.last > a.last ? b : a), days: a.days + b.days })),
  );
  joined.sort((a, b) => b.days - a.days || b.last.localeCompare(a.last) || a.route.localeCompare(b.route));
  return new Map(groupsOf(joined, ({ customerId }) => customerId).map((own) => [own[0].customerId, own]));
}

/** The chief one of the salesperson's own routes that has the outlet, or else the outlet's chief route. */
export function routeOfSale(routes: Stop[] | undefined, sellerId: string | null): Stop | undefined {
  return routes?.find(({ assignedTo }) => sellerId !== null && assignedTo === sellerId) ?? routes?.[0];
}
