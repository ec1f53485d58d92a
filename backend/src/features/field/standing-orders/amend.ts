// Changing a standing order, and carrying the change to the days that it reaches.
import {
  refuseStanding,
  type StandingOrderDetail,
  versionedDays,
} from '@pedhi/core/api/field/standing-orders';
import { requireVersion } from '@pedhi/core/api/versions';
import { addDays, type Day } from '@pedhi/core/rules/calendar';
import {
  type Amendment,
  covers,
  goodsFor,
  type PlanChange,
  stepFor,
  type Wanted,
  withQuantities,
} from '@pedhi/core/rules/standing-orders';
import { and, eq } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { standingChanges, standingRuns } from '../../../db/schema/standing-orders.ts';
import type { Scope } from '../../../db/scope.ts';
import { editOrder } from '../../selling/orders/edit-order.ts';
import { lockOrders, moveOrders } from '../../selling/orders/orders.ts';
import { atTodaysPrices, productIdsOf, requireSaleable } from '../../selling/orders/price-order.ts';
import { readProducts } from '../../catalogue/stock/stock.ts';
import { getOrder } from '../../selling/orders/read-orders.ts';
import { makeDrafts } from './make-round.ts';
import { type Plan, saveChange, takeTurn } from './plans.ts';
import { comingDays, getStandingOrder, type MadeOrder, ordersMadeBy, readPlan } from './reads.ts';

export async function requireGoods(scope: Scope, lines: readonly Wanted[]): Promise<void> {
  const catalogue = await readProducts(scope, productIdsOf(lines));
  for (const { productId, qty } of lines) {
    const product = found([catalogue.get(productId)]);
    if (qty > 0) requireSaleable(product, qty);
  }
}

async function carryToDay(
  scope: Scope,
  day: Day,
  amendment: Amendment & { after: Plan },
  order: MadeOrder | undefined,
): Promise<void> {
  const { id, customerId } = amendment.after;
  const step = stepFor(day, amendment, order);
  if (step === 'skip') await saveChange(scope, id, { from: day, until: day, lines: [] });
  if (!order || step === 'leave') return;
  const wanted = goodsFor(day, amendment.after);
  if (step === 'redraft') {
    const lines = withQuantities(atTodaysPrices(order), wanted);
    await editOrder(scope, await getOrder(scope, order.id), { lines });
    return;
  }
  // A day stays tied only to an order cancelled by hand. One that a pause cancels can be made again on resuming.
  await scope.db
    .delete(standingRuns)
    .where(and(eq(standingRuns.day, day), eq(standingRuns.standingOrderId, id)));
  if (step === 'cancel') await moveOrders(scope, [order], 'cancelled');
  else await makeDrafts(scope, day, [{ id, customerId, lines: wanted }]);
}

/** `write` changes the standing order, and gives the days that the manager chose, if any. */
export async function amend(
  scope: Scope,
  id: string,
  write: (before: Plan, made: MadeOrder[]) => Promise<Amendment['chosenDays']>,
): Promise<StandingOrderDetail> {
  await takeTurn(scope);
  const before = await readPlan(scope, id);
  await lockOrders(
    scope,
    (await ordersMadeBy(scope, id)).map((order) => order.id),
  );
  const made = await ordersMadeBy(scope, id);
  const chosenDays = await write(before, made);
  const amendment = { before, after: await readPlan(scope, id), today: scope.today, chosenDays };
  for (const day of comingDays(scope)) {
    const order = made.find((each) => each.day === day);
    await carryToDay(scope, day, amendment, order);
  }
  return getStandingOrder(scope, id);
}

export function addChange(
  scope: Scope,
  id: string,
  change: PlanChange & { byCustomer?: boolean },
  version?: number,
): Promise<StandingOrderDetail> {
  return amend(scope, id, async (_before, made) => {
    if (version !== undefined)
      requireVersion(versionedDays, { plan: await getStandingOrder(scope, id) }, version);
    if (change.from < scope.today) throw refuseStanding.day_has_passed();
    const clash = made.find(
      ({ day, status }) => covers(change, day) && status !== 'draft' && status !== 'cancelled',
    );
    if (clash) throw refuseStanding.day_already_confirmed({ number: clash.number, day: clash.day });
    await requireGoods(scope, change.lines);
    await saveChange(scope, id, change);
    return change;
  });
}

/** Takes back what a change says of `day` and later. The days before stay as it made them. */
export function endChange(
  scope: Scope,
  id: string,
  changeId: string,
  day: Day,
): Promise<StandingOrderDetail> {
  return amend(scope, id, async ({ changes }) => {
    const change = changes.find((each) => each.id === changeId);
    const itsRow = eq(standingChanges.id, changeId);
    if (change && change.from >= day) await scope.db.delete(standingChanges).where(itsRow);
    else if (change && covers(change, day))
      await scope.db
        .update(standingChanges)
        .set({ until: addDays(day, -1) })
        .where(itsRow);
    return undefined;
  });
}

export function removeChange(scope: Scope, id: string, changeId: string): Promise<StandingOrderDetail> {
  return amend(scope, id, async ({ changes }) => {
    const change = found([changes.find((each) => each.id === changeId)]);
    await scope.db.delete(standingChanges).where(eq(standingChanges.id, changeId));
    // Taking back "nothing today" asks for today's goods. Taking back a longer pause does not.
    const skipsToday =
      change.lines.length === 0 && change.from === scope.today && change.until === scope.today;
    return skipsToday ? change : undefined;
  });
}
