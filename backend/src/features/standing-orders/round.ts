// How far a day's standing orders have got, and what they add up to.
import type { Round } from '@pedhi/core/api/standing-orders';
import type { Day } from '@pedhi/core/rules/calendar';
import { addQuantities, quantityByProduct } from '@pedhi/core/rules/quantity';
import type { Wanted } from '@pedhi/core/rules/standing-orders';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { customers } from '../../db/schema/customers.ts';
import { deliveries } from '../../db/schema/deliveries.ts';
import { orderLines, orders } from '../../db/schema/orders.ts';
import { standingOrders, standingRuns } from '../../db/schema/standing-orders.ts';
import type { Scope } from '../../db/scope.ts';
import { readCatalogue } from '../orders/price-order.ts';
import { dueOn } from './make-round.ts';
import { cutOffOf } from './plans.ts';

export interface RoundOrder {
  id: string;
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

function goodsOn({ db }: Scope, made: RoundOrder[]): Promise<Wanted[]> {
  return db
    .select({ productId: orderLines.productId, qty: sql<number>`sum(${orderLines.qty})` })
    .from(orderLines)
    .where(sql`${orderLines.orderId} = any(${sql.param(made.map(({ id }) => id))})`)
    .groupBy(orderLines.productId);
}

function problemsOn({ db, language }: Scope, day: Day): Promise<Round['problems']> {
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

/** Until the drafts are made the totals are a forecast, so the supplier can be told before the cut-off. */
export async function getRound(scope: Scope, day: Day): Promise<Round> {
  const made = await ordersOfRound(scope, day);
  const at = (...stages: RoundOrder['stage'][]): RoundOrder[] =>
    made.filter(({ stage }) => stages.includes(stage));
  const due = day < scope.today ? [] : await dueOn(scope, day);
  const stillDue = new Set(due.map(({ id }) => id));
  const problems = (await problemsOn(scope, day)).filter(({ id }) => day < scope.today || stillDue.has(id));

  const needed = quantityByProduct([
    ...due.flatMap(({ lines }) => lines),
    ...(await goodsOn(scope, at('draft'))),
  ]);
  const reserved = quantityByProduct(await goodsOn(scope, at('unscheduled', 'scheduled')));
  const catalogue = await readCatalogue(scope, [...needed.keys(), ...reserved.keys()]);
  const goods = [...catalogue.values()]
    .filter(({ id, archived }) => !archived || reserved.has(id))
    .map(({ id, name, unit, packSize, stock }) => ({
      ...{ productId: id, name, unit, packSize, stock },
      qty: addQuantities(needed.get(id) ?? 0, reserved.get(id) ?? 0),
      toOrder: Math.max(addQuantities(needed.get(id) ?? 0, -stock), 0),
    }))
    .sort((a, b) => a.name.localeCompare(b.name));

  return {
    day,
    cutOff: await cutOffOf(scope),
    toMake: due.length,
    drafts: at('draft').length,
    unscheduled: at('unscheduled').length,
    scheduled: at('scheduled').length,
    problems,
    goods,
  };
}
