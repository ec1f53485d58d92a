// Which route a sale counts under. No order names one, and an outlet may be on several, or move from one to another.
import { addDays, type Day } from './calendar.ts';
import { groupsOf } from './tax-sums.ts';

/** A route may be walked only once a month, so it keeps an outlet for this long before and after. */
const DAYS_AROUND = 31;

/** A route is its name, in any case, and its salesperson. */
export interface Route {
  name: string;
  assignedTo: string | null;
}

/** One list of outlets that a route had, and the first and last day that it did. */
export interface RoutePlan extends Route {
  customerIds: string[];
  first: Day;
  last: Day;
}

/** An outlet's time on a route: from `first` up to `after`, and more loosely from `nearFrom` up to `farFrom`. */
interface Stay extends Record<'nearFrom' | 'first' | 'after' | 'farFrom', Day> {
  route: number;
  assignedTo: string | null;
}

/** From `since` up to `until`, an outlet's sales count under `route`: those of `sellerId`, or with none all the rest. */
export interface RouteSpan {
  customerId: string;
  sellerId: string | null;
  since: Day;
  until: Day;
  route: number;
}

export const routeKey = (name: string, assignedTo: string | null | undefined): string =>
  `${assignedTo ?? ''} ${name.toLowerCase()}`;

/** `stays` are in the order in which they began. The newest that has the outlet wins, then the last that had it, then the next. */
function stayOn(stays: Stay[], day: Day): Stay | undefined {
  const near = stays.filter(({ nearFrom, farFrom }) => nearFrom <= day && day < farFrom);
  const begun = near.filter(({ first }) => first <= day);
  const lastToEnd = (): Stay | undefined => [...begun].sort((a, b) => a.after.localeCompare(b.after)).at(-1);
  return begun.findLast(({ after }) => day < after) ?? lastToEnd() ?? near[0];
}

function spansOf(customerId: string, sellerId: string | null, stays: Stay[]): RouteSpan[] {
  const changes = stays
    .flatMap(({ nearFrom, first, after, farFrom }) => [nearFrom, first, after, farFrom])
    .sort();
  const spans: RouteSpan[] = [];
  for (const [index, since] of changes.entries()) {
    const [until, route, before] = [changes[index + 1], stayOn(stays, since)?.route, spans.at(-1)];
    if (until === undefined || route === undefined) continue;
    if (before?.route === route && before.until === since) before.until = until;
    else spans.push({ customerId, sellerId, since, until, route });
  }
  return spans;
}

/** A span's `route` is a place in `routes`. No two spans of one outlet and seller overlap. */
export function routeSpans(plans: readonly RoutePlan[]): { routes: Route[]; spans: RouteSpan[] } {
  const inOrder = [...plans].sort((a, b) => a.first.localeCompare(b.first) || a.name.localeCompare(b.name));
  const ofRoutes = groupsOf(inOrder, ({ name, assignedTo }) => routeKey(name, assignedTo));
  const outlets = new Map<string, Stay[]>();
  for (const [route, ofRoute] of ofRoutes.entries())
    for (const { assignedTo, customerIds, first, last } of ofRoute) {
      const nearFrom = addDays(first, -DAYS_AROUND);
      const end = { after: addDays(last, 1), farFrom: addDays(last, DAYS_AROUND + 1) };
      for (const customerId of customerIds) {
        const stays = outlets.get(customerId) ?? [];
        outlets.set(customerId, stays);
        const stay = stays.find((each) => each.route === route);
        if (!stay) stays.push({ route, assignedTo, nearFrom, first, ...end });
        else if (stay.after < end.after) Object.assign(stay, end);
      }
    }

  const spans = [...outlets].flatMap(([customerId, stays]) => {
    stays.sort((a, b) => a.first.localeCompare(b.first));
    const ofSellers = groupsOf(stays, ({ assignedTo }) => assignedTo ?? '');
    // A salesperson's own route comes before anyone else's.
    const own = ofSellers.length > 1 ? ofSellers.filter(([{ assignedTo }]) => assignedTo) : [];
    return [
      ...spansOf(customerId, null, stays),
      ...own.flatMap((theirs) => spansOf(customerId, theirs[0].assignedTo, theirs)),
    ];
  });
  return { routes: ofRoutes.map((ofRoute) => ofRoute.at(-1) ?? ofRoute[0]), spans };
}
