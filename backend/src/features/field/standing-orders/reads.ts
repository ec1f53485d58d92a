// The list and the detail of standing orders.
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import type { Page } from '@pedhi/core/api/paging';
import type {
  ComingDay,
  StandingOrder,
  standingOrderApi,
  StandingOrderDetail,
} from '@pedhi/core/api/field/standing-orders';
import { addDays, type Day } from '@pedhi/core/rules/calendar';
import { DAYS_AHEAD, goodsFor, sameGoods, type Wanted } from '@pedhi/core/rules/standing-orders';
import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import { alphabetical, pagedList } from '../../../db/paging.ts';
import { found } from '../../../db/prepared.ts';
import { customers } from '../../../db/schema/customers.ts';
import { orders } from '../../../db/schema/orders.ts';
import { standingOrders, standingRuns } from '../../../db/schema/standing-orders.ts';
import type { Scope } from '../../../db/scope.ts';
import { hasEveryWord } from '../../../db/word-search.ts';
import { memberName } from '../../team/members/members.ts';
import { type OrderLineRow, withLines } from '../../selling/orders/orders.ts';
import { type Catalogue, productIdsOf } from '../../selling/orders/price-order.ts';
import { type ProductRow, readProducts } from '../../catalogue/stock/stock.ts';
import { asPlans, type Plan } from './plans.ts';

type NamedPlan = Plan & Pick<StandingOrder, 'customerName' | 'customerArchived' | 'assigneeName'>;
export type MadeOrder = NonNullable<ComingDay['order']> & { day: Day; lines: OrderLineRow[] };

const columns = {
  ...getTableColumns(standingOrders),
  customerName: customers.name,
  customerArchived: customers.archived,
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
  where: ({ ended, customerId }) =>
    and(eq(standingOrders.ended, ended), customerId && eq(standingOrders.customerId, customerId)),
  search: hasEveryWord(customers.searchText),
  sort: alphabetical(customers.searchText, standingOrders.id),
});

export const comingDays = ({ today }: Scope): Day[] =>
  Array.from({ length: DAYS_AHEAD + 1 }, (_, ahead) => addDays(today, ahead));

function productsOf(scope: Scope, plans: Plan[], made: MadeOrder[] = []): Promise<Catalogue> {
  const parts = [...plans, ...plans.flatMap(({ changes }) => changes), ...made];
  return readProducts(scope, productIdsOf(parts.flatMap<Wanted>(({ lines }) => lines)));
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
  const plans = await asPlans(scope, page.items, scope.today);
  const catalogue = await productsOf(scope, plans);
  return { ...page, items: plans.map((plan) => describe(plan, catalogue)) };
}

export async function readPlan(scope: Scope, id: string): Promise<NamedPlan> {
  const rows = await scope.db
    .select(columns)
    .from(standingOrders)
    .innerJoin(customers, ofCustomer)
    .where(eq(standingOrders.id, id));
  return found(await asPlans(scope, rows, scope.today));
}

/** The orders that a standing order has made for today and later. */
export async function ordersMadeBy(scope: Scope, id: string): Promise<MadeOrder[]> {
  const made = await scope.db
    .select({ day: standingRuns.day, id: orders.id, number: orders.number, status: orders.status })
    .from(standingRuns)
    .innerJoin(orders, eq(orders.id, standingRuns.orderId))
    .where(and(inArray(standingRuns.day, comingDays(scope)), eq(standingRuns.standingOrderId, id)))
    .orderBy(standingRuns.day);
  return withLines(scope, made);
}

export async function getStandingOrder(scope: Scope, id: string): Promise<StandingOrderDetail> {
  const plan = await readPlan(scope, id);
  const made = await ordersMadeBy(scope, id);
  const catalogue = await productsOf(scope, [plan], made);
  const days = comingDays(scope).map((day) => {
    const order = made.find((each) => each.day === day);
    const lines = goodsFor(day, plan, order);
    const differs = !sameGoods(lines, goodsFor(day, plan));
    return { day, lines: named(lines, catalogue), differs, order: order ?? null };
  });
  return { ...describe(plan, catalogue), days };
}
