// How far a day's standing orders have got, and what they add up to.
import type { Round } from '@pedhi/core/api/field/standing-orders';
import type { Day } from '@pedhi/core/rules/calendar';
import { addQuantities, quantityByProduct } from '@pedhi/core/rules/quantity';
import type { Wanted } from '@pedhi/core/rules/standing-orders';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { inBatches } from '../../../batches.ts';
import { customers } from '../../../db/schema/customers.ts';
import { deliveries } from '../../../db/schema/deliveries.ts';
import { orders } from '../../../db/schema/orders.ts';
import { standingOrders, standingRuns } from '../../../db/schema/standing-orders.ts';
import type { Scope } from '../../../db/scope.ts';
import { objectionToDraft, readPriceLists } from '../../selling/orders/price-order.ts';
import { readProducts } from '../../catalogue/stock/stock.ts';
import { type Review, reviewOrders } from '../../selling/orders/review-orders.ts';
import { dueOn, tryDraft } from './make-round.ts';
import { cutOffOf, ORDERS_PER_BATCH } from './plans.ts';

export interface RoundOrder {
  id: string;
  standingOrderId: string;
  customerId: string;
  assignedTo: string | null;
  stage: 'draft' | 'unscheduled' | 'scheduled' | 'cancelled';
}

// Runs are read with subqueries rather than joins. PostgreSQL has no statistics yet on a day just made, and a
// join planned for one row takes quadratic time on thousands.
const itsPlan = sql`from ${standingOrders} where standing_orders.id = standing_runs.standing_order_id`;
const oldestFirst = sql`(select seq ${itsPlan})`;

export function ordersOfRound({ db }: Scope, day: Day): Promise<RoundOrder[]> {
  return db
    .select({
      id: sql<string>`${standingRuns.orderId}`,
      standingOrderId: standingRuns.standingOrderId,
      customerId: sql<string>`(select customer_id ${itsPlan})`,
      assignedTo: sql<string | null>`(select assigned_to ${itsPlan})`,
      stage: sql<RoundOrder['stage']>`(select case
        when status in ('draft', 'cancelled') then status
        when status = 'confirmed' and (select count(*) from ${deliveries} where order_id = orders.id) = 0 then 'unscheduled'
        else 'scheduled' end from ${orders} where orders.id = standing_runs.order_id)`,
    })
    .from(standingRuns)
    .where(and(eq(standingRuns.day, day), isNotNull(standingRuns.orderId)))
    .orderBy(oldestFirst);
}

/** The standing orders that got no draft for this day, and why. */
function failuresOn({ db, language }: Scope, day: Day): Promise<Round['problems']> {
  return db
    .select({
      id: standingRuns.standingOrderId,
      name: sql<string>`(select name from ${customers} where customers.id = (select customer_id ${itsPlan}))`,
      message: sql<string>`${standingRuns.problem} ->> ${language}`,
    })
    .from(standingRuns)
    .where(and(eq(standingRuns.day, day), isNull(standingRuns.orderId)))
    .orderBy(oldestFirst);
}

function countPriceChanges(reviewed: (RoundOrder & Review)[]): Round['priceChanges'] {
  const counts = new Map<string, Round['priceChanges'][number]>();
  for (const { stage, priceChanges } of reviewed)
    for (const change of priceChanges) {
      const key = JSON.stringify(change);
      const count = counts.get(key) ?? { ...change, drafts: 0, confirmed: 0 };
      count[stage === 'draft' ? 'drafts' : 'confirmed']++;
      counts.set(key, count);
    }
  return [...counts.values()];
}

/** What the standing orders with no order yet will need. A past failure is reported only while it would recur. */
async function forecastFor(
  scope: Scope,
  day: Day,
): Promise<Pick<Round, 'toMake' | 'problems'> & { lines: Wanted[] }> {
  const failures = await failuresOn(scope, day);
  if (day < scope.today) return { toMake: 0, problems: failures, lines: [] };
  const failed = new Set(failures.map(({ id }) => id));
  const allDue = await dueOn(scope, day);
  const problems: Round['problems'] = [];
  const lines: Wanted[] = [];
  for await (const batch of inBatches(allDue, ORDERS_PER_BATCH)) {
    const priceListOf = await readPriceLists(scope, batch, day);
    for (const due of batch) {
      const priceList = priceListOf(due.customerId);
      const { customer, catalogue } = priceList;
      const refusal = failed.has(due.id)
        ? tryDraft(scope, day, due, priceList).refusal
        : objectionToDraft(customer, due.lines, catalogue);
      if (refusal)
        problems.push({ id: due.id, name: customer.name, message: refusal.toBody(scope.language).message });
      else lines.push(...due.lines);
    }
  }
  return { toMake: allDue.length, problems, lines };
}

/** Until the drafts are made the totals are a forecast, so the supplier can be told before the cut-off. */
export async function getRound(scope: Scope, day: Day): Promise<Round> {
  const made = await ordersOfRound(scope, day);
  const at = (...stages: RoundOrder['stage'][]): RoundOrder[] =>
    made.filter(({ stage }) => stages.includes(stage));
  const { toMake, problems, lines: forecast } = await forecastFor(scope, day);
  const going: (RoundOrder & Review)[] = [];
  for await (const batch of inBatches(at('draft', 'unscheduled', 'scheduled'), ORDERS_PER_BATCH))
    for (const order of await reviewOrders(scope, batch)) {
      const message = order.stage === 'draft' && order.objection?.toBody(scope.language).message;
      if (message) problems.push({ id: order.standingOrderId, name: order.customerName, message });
      else going.push(order);
    }

  const drafts = going.filter(({ stage }) => stage === 'draft');
  const needed = quantityByProduct([...forecast, ...drafts.flatMap(({ lines }) => lines)]);
  const reserved = quantityByProduct(going.flatMap(({ stage, lines }) => (stage === 'draft' ? [] : lines)));
  const catalogue = await readProducts(scope, [...needed.keys(), ...reserved.keys()]);
  const goods = [...catalogue.values()]
    .map(({ id, name, unit, packSize, stock }) => ({
      ...{ productId: id, name, unit, packSize, stock },
      qty: addQuantities(needed.get(id) ?? 0, reserved.get(id) ?? 0),
      toOrder: Math.max(addQuantities(needed.get(id) ?? 0, -stock), 0),
    }))
    .sort((a, b) => a.name.localeCompare(b.name));

  return {
    day,
    cutOff: await cutOffOf(scope),
    toMake,
    drafts: drafts.length,
    unscheduled: at('unscheduled').length,
    scheduled: at('scheduled').length,
    problems,
    priceChanges: drafts.length + toMake > 0 ? countPriceChanges(going) : [],
    goods,
  };
}
