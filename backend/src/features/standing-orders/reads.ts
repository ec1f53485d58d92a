// The list and the detail of standing orders.
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import type { Page } from '@pedhi/core/api/paging';
import type {
  ComingDay,
  StandingOrder,
  standingOrderApi,
  StandingOrderDetail,
} from '@pedhi/core/api/standing-orders';
import { addDays, type Day } from '@pedhi/core/rules/calendar';
import { DAYS_AHEAD, type Wanted, wantedOn } from '@pedhi/core/rules/standing-orders';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { alphabetical, pagedList } from '../../db/paging.ts';
import { found } from '../../db/prepared.ts';
import { customers } from '../../db/schema/customers.ts';
import { orders } from '../../db/schema/orders.ts';
import { standingOrders, standingRuns } from '../../db/schema/standing-orders.ts';
import type { Scope } from '../../db/scope.ts';
import { hasEveryWord } from '../../db/word-search.ts';
import { memberName } from '../members/members.ts';
import { type Catalogue, productIdsOf, readCatalogue } from '../orders/price-order.ts';
import type { ProductRow } from '../stock/stock.ts';
import { type Plan, withChanges } from './plans.ts';

type NamedPlan = Plan & Pick<StandingOrder, 'customerName' | 'assigneeName'>;
export type MadeOrder = NonNullable<ComingDay['order']> & { day: Day };

const columns = {
  ...getTableColumns(standingOrders),
  customerName: customers.name,
  assigneeName: memberName(standingOrders.assignedTo),
};
const ofCustomer = eq(customers.id, standingOrders.customerId);

const pageOfPlans = pagedList<{ ended: boolean; customerId?: string }>()({
  select: (db, sortColumns) =>
    db
      .select({ ...columns, ...sortColumns })
      .from(standingOrders)
      .innerJoin(customers, ofCustomer)
      .$dynamic(),
  // The flag leaves out no row, but lets the walk by name skip the customers who have none.
  where: ({ ended, customerId }) =>
    and(
      sql`${customers.hasStandingOrder}`,
      eq(standingOrders.ended, ended),
      customerId && eq(standingOrders.customerId, customerId),
    ),
  search: hasEveryWord(customers.searchText),
  sort: alphabetical(customers.searchText, standingOrders.id),
});

const comingDays = ({ today }: Scope): Day[] =>
  Array.from({ length: DAYS_AHEAD + 1 }, (_, ahead) => addDays(today, ahead));

function productsOf(scope: Scope, plans: Plan[]): Promise<Catalogue> {
  const lines = plans.flatMap((plan) => [plan, ...plan.changes]).flatMap((part) => part.lines);
  return readCatalogue(scope, productIdsOf(lines));
}

function named<Line extends Wanted>(
  lines: Line[],
  catalogue: Catalogue,
): (Line & Pick<ProductRow, 'name' | 'unit' | 'archived'>)[] {
  return lines.map((line) => {
    const { name, unit, archived } = found([catalogue.get(line.productId)]);
    return { ...line, name, unit, archived };
  });
}

function describe(plan: NamedPlan, catalogue: Catalogue): StandingOrder {
  const changes = plan.changes.map((change) => ({ ...change, lines: named(change.lines, catalogue) }));
  return { ...plan, lines: named(plan.lines, catalogue), changes };
}

export async function listStandingOrders(
  scope: Scope,
  query: CheckedInputOf<typeof standingOrderApi.listStandingOrders>,
): Promise<Page<StandingOrder>> {
  const page = await pageOfPlans(scope.db, query);
  const plans = await withChanges(scope, page.items, scope.today);
  const catalogue = await productsOf(scope, plans);
  return { ...page, items: plans.map((plan) => describe(plan, catalogue)) };
}

export async function readPlan(scope: Scope, id: string): Promise<NamedPlan> {
  const rows = await scope.db
    .select(columns)
    .from(standingOrders)
    .innerJoin(customers, ofCustomer)
    .where(eq(standingOrders.id, id));
  return found(await withChanges(scope, rows, scope.today));
}

/** The orders that a standing order has made for today and later. */
export function ordersMadeBy(scope: Scope, id: string): Promise<MadeOrder[]> {
  return scope.db
    .select({ day: standingRuns.day, id: orders.id, number: orders.number, status: orders.status })
    .from(standingRuns)
    .innerJoin(orders, eq(orders.id, standingRuns.orderId))
    .where(and(inArray(standingRuns.day, comingDays(scope)), eq(standingRuns.standingOrderId, id)))
    .orderBy(standingRuns.day);
}

export async function getStandingOrder(scope: Scope, id: string): Promise<StandingOrderDetail> {
  const plan = await readPlan(scope, id);
  const catalogue = await productsOf(scope, [plan]);
  const made = await ordersMadeBy(scope, id);
  const days = comingDays(scope).map((day) => ({
    day,
    lines: named(wantedOn(day, plan, plan.changes), catalogue),
    order: made.find((order) => order.day === day) ?? null,
  }));
  return { ...describe(plan, catalogue), days };
}
