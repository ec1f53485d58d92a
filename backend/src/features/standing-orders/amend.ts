// Changing a standing order. Drafts that it has already made follow the change; confirmed orders never do.
import { isDeepStrictEqual } from 'node:util';
import { refuseStanding, type StandingOrderDetail } from '@pedhi/core/api/standing-orders';
import { covers, type PlanChange, type Wanted, wantedOn } from '@pedhi/core/rules/standing-orders';
import { and, eq } from 'drizzle-orm';
import { found } from '../../db/prepared.ts';
import { standingChanges, standingRuns } from '../../db/schema/standing-orders.ts';
import type { Scope } from '../../db/scope.ts';
import { editDraft } from '../orders/drafts.ts';
import { lockOrders, moveOrders } from '../orders/orders.ts';
import { productIdsOf, readCatalogue, requireSaleable } from '../orders/price-order.ts';
import { getOrder } from '../orders/read-orders.ts';
import { takeTurn } from './plans.ts';
import { getStandingOrder, type MadeOrder, ordersMadeBy, readPlan } from './reads.ts';

const isFixed = ({ status }: MadeOrder): boolean => status !== 'draft' && status !== 'cancelled';

export async function requireGoods(scope: Scope, lines: readonly Wanted[]): Promise<void> {
  const catalogue = await readCatalogue(scope, productIdsOf(lines));
  for (const { productId, qty } of lines) {
    const product = found([catalogue.get(productId)]);
    if (qty > 0) requireSaleable(product, qty);
  }
}

async function redraft(scope: Scope, id: string, order: MadeOrder, lines: Wanted[]): Promise<void> {
  if (order.status === 'draft' && lines.length > 0) {
    await editDraft(scope, await getOrder(scope, order.id), { lines });
    return;
  }
  if (order.status === 'draft') await moveOrders(scope, [order], 'cancelled');
  // Forgetting the cancelled order lets the day be made again if goods are wanted after all.
  await scope.db
    .delete(standingRuns)
    .where(and(eq(standingRuns.day, order.day), eq(standingRuns.standingOrderId, id)));
}

/** `write` changes the standing order, and is told which of its orders can no longer follow. */
export async function amend(
  scope: Scope,
  id: string,
  write: (fixed: MadeOrder[]) => Promise<unknown>,
): Promise<StandingOrderDetail> {
  await takeTurn(scope);
  const before = await readPlan(scope, id);
  await lockOrders(
    scope,
    (await ordersMadeBy(scope, id)).map((order) => order.id),
  );
  const made = await ordersMadeBy(scope, id);
  await write(made.filter(isFixed));
  const after = await readPlan(scope, id);
  for (const order of made.filter((each) => !isFixed(each))) {
    const lines = wantedOn(order.day, after, after.changes);
    if (!isDeepStrictEqual(lines, wantedOn(order.day, before, before.changes)))
      await redraft(scope, id, order, lines);
  }
  return getStandingOrder(scope, id);
}

export function addChange(
  scope: Scope,
  id: string,
  change: PlanChange & { lines: Wanted[] },
): Promise<StandingOrderDetail> {
  const { from, until } = change;
  return amend(scope, id, async (fixed) => {
    if (from < scope.today) throw refuseStanding.day_has_passed();
    const clash = fixed.find(({ day }) => covers(change, day));
    if (clash) throw refuseStanding.day_already_confirmed({ number: clash.number, day: clash.day });
    await requireGoods(scope, change.lines);
    if (until)
      await scope.db
        .delete(standingChanges)
        .where(
          and(
            eq(standingChanges.standingOrderId, id),
            eq(standingChanges.from, from),
            eq(standingChanges.until, until),
          ),
        );
    await scope.db
      .insert(standingChanges)
      .values({ ...change, lines: change.lines.filter(({ qty }) => qty > 0), standingOrderId: id });
  });
}
