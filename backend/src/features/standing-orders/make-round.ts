// Makes a day's drafts from the standing orders, each once. One that cannot be made is recorded and the rest go on.
import { Refusal } from '@pedhi/core/api/refusals';
import type { Day } from '@pedhi/core/rules/calendar';
import { type Wanted, wantedOn } from '@pedhi/core/rules/standing-orders';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { inBatches } from '../../batches.ts';
import { found } from '../../db/prepared.ts';
import { insertRows } from '../../db/rows.ts';
import { customers } from '../../db/schema/customers.ts';
import { standingOrders, standingRuns } from '../../db/schema/standing-orders.ts';
import type { Scope } from '../../db/scope.ts';
import { pricesFor } from '../customer-prices/customer-prices.ts';
import { draftOrder, saveOrders, type UnsavedOrder } from '../orders/place-order.ts';
import { productIdsOf, readCatalogue } from '../orders/price-order.ts';
import { ORDERS_PER_BATCH, takeTurn, withChanges } from './plans.ts';

export interface Due {
  id: string;
  customerId: string;
  lines: Wanted[];
}

const insertRuns = insertRows(standingRuns);

/** The standing orders that want goods on this day and have no order for it, oldest first. */
export async function dueOn(scope: Scope, day: Day): Promise<Due[]> {
  const runs = await scope.db
    .select({ id: standingRuns.standingOrderId })
    .from(standingRuns)
    .where(and(eq(standingRuns.day, day), isNotNull(standingRuns.orderId)));
  const made = new Set(runs.map(({ id }) => id));
  const active = await scope.db
    .select()
    .from(standingOrders)
    .where(eq(standingOrders.ended, false))
    .orderBy(standingOrders.seq);
  const due: Due[] = [];
  for await (const batch of inBatches(
    active.filter(({ id }) => !made.has(id)),
    ORDERS_PER_BATCH,
  ))
    for (const plan of await withChanges(scope, batch, day))
      due.push({ id: plan.id, customerId: plan.customerId, lines: wantedOn(day, plan, plan.changes) });
  return due.filter(({ lines }) => lines.length > 0);
}

async function makeBatch(scope: Scope, day: Day, batch: Due[]): Promise<number> {
  const customerIds = batch.map(({ customerId }) => customerId);
  const rows = await scope.db
    .select()
    .from(customers)
    .where(sql`${customers.id} = any(${sql.param(customerIds)})`);
  const buyers = new Map(rows.map((customer) => [customer.id, customer]));
  const catalogue = await readCatalogue(scope, productIdsOf(batch.flatMap(({ lines }) => lines)));
  const prices = await pricesFor(scope, customerIds);

  const drafts: UnsavedOrder[] = [];
  const runs = batch.map(({ id: standingOrderId, customerId, lines }) => {
    try {
      const priceList = { catalogue, ownPrices: prices.get(customerId) };
      const draft = draftOrder(
        scope,
        { source: 'manual', lines, standingDay: day },
        found([buyers.get(customerId)]),
        priceList,
      );
      drafts.push(draft);
      return { day, standingOrderId, orderId: draft.id };
    } catch (fault) {
      if (!(fault instanceof Refusal)) throw fault;
      return { day, standingOrderId, problem: { en: fault.reason.en, hi: fault.reason.hi } };
    }
  });
  await saveOrders(scope, drafts);
  await insertRuns(scope.db, runs);
  return drafts.length;
}

export async function makeRound(scope: Scope, day: Day): Promise<{ made: number; problems: number }> {
  await takeTurn(scope);
  await scope.db.delete(standingRuns).where(and(eq(standingRuns.day, day), isNull(standingRuns.orderId)));
  const due = await dueOn(scope, day);
  let made = 0;
  for await (const batch of inBatches(due, ORDERS_PER_BATCH)) made += await makeBatch(scope, day, batch);
  return { made, problems: due.length - made };
}
