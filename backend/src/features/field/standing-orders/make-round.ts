// Makes a day's drafts from the standing orders, each once. One that cannot be made is recorded and the rest go on.
import { Refusal } from '@pedhi/core/api/refusals';
import type { Day } from '@pedhi/core/rules/calendar';
import { goodsFor, type Wanted } from '@pedhi/core/rules/standing-orders';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { inBatches } from '../../../batches.ts';
import { insertRows } from '../../../db/rows.ts';
import { standingOrders, standingRuns } from '../../../db/schema/standing-orders.ts';
import type { Scope } from '../../../db/scope.ts';
import { draftOrder, saveOrders, type UnsavedOrder } from '../../selling/orders/place-order.ts';
import { type CustomerPriceList, readPriceLists } from '../../selling/orders/price-order.ts';
import { asPlans, ORDERS_PER_BATCH, takeTurn } from './plans.ts';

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
    for (const plan of await asPlans(scope, batch, day))
      due.push({ id: plan.id, customerId: plan.customerId, lines: goodsFor(day, plan) });
  return due.filter(({ lines }) => lines.length > 0);
}

/** The unsaved draft, or why there can be none. */
export function tryDraft(
  scope: Scope,
  day: Day,
  { lines }: Due,
  { customer, ...priceList }: CustomerPriceList,
): { draft?: UnsavedOrder; refusal?: Refusal } {
  try {
    return { draft: draftOrder(scope, { source: 'manual', lines, standingDay: day }, customer, priceList) };
  } catch (refusal) {
    if (!(refusal instanceof Refusal)) throw refusal;
    return { refusal };
  }
}

/** Gives how many it made. */
export async function makeDrafts(scope: Scope, day: Day, batch: Due[]): Promise<number> {
  const priceListOf = await readPriceLists(scope, batch, day);
  const tried = batch.map((due) => ({ ...due, ...tryDraft(scope, day, due, priceListOf(due.customerId)) }));
  const drafts = tried.flatMap(({ draft }) => draft ?? []);
  await saveOrders(scope, drafts);
  await insertRuns(
    scope.db,
    tried.map(({ id, draft, refusal }) => ({
      day,
      standingOrderId: id,
      orderId: draft?.id,
      problem: refusal && { en: refusal.reason.en, hi: refusal.reason.hi },
    })),
  );
  return drafts.length;
}

export async function makeRound(scope: Scope, day: Day): Promise<{ made: number; problems: number }> {
  await takeTurn(scope);
  await scope.db.delete(standingRuns).where(and(eq(standingRuns.day, day), isNull(standingRuns.orderId)));
  const due = await dueOn(scope, day);
  let made = 0;
  for await (const batch of inBatches(due, ORDERS_PER_BATCH)) made += await makeDrafts(scope, day, batch);
  return { made, problems: due.length - made };
}
