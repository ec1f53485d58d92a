// Asking for a return or an exchange, which a shopper and a manager do by the same rules.
import { refuse } from '@pedhi/core/api/refusals';
import {
  type NewReturn,
  refuseReturn,
  type Returnable,
  type ReturnLine,
} from '@pedhi/core/api/store/returns';
import { freeGoodsBack } from '@pedhi/core/rules/free-goods';
import { addQuantities, fitsUnit } from '@pedhi/core/rules/quantity';
import { lastReturnDay, returnableQty } from '@pedhi/core/rules/returns';
import { eq } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { type RequestRow, returnRequests } from '../../../db/schema/returns.ts';
import type { Scope } from '../../../db/scope.ts';
import { readProducts } from '../../catalogue/stock/stock.ts';
import { lockOrder, type OrderLineRow, type OrderRow } from '../../selling/orders/orders.ts';
import { storeOf } from '../store/settings.ts';
import { linesOut } from './goods-out.ts';
import { withSwaps } from './swaps.ts';

function requestsOf({ db }: Scope, orderId: string): Promise<RequestRow[]> {
  return db.select().from(returnRequests).where(eq(returnRequests.orderId, orderId));
}

/** What can still be sent back of an order, or a refusal that says why nothing can. */
export async function returnableOf(scope: Scope, order: OrderRow): Promise<Returnable> {
  if (!order.deliveredAt) throw refuseReturn.not_delivered();
  const lastDay = lastReturnDay(order.deliveredAt, (await storeOf(scope)).returnWindowDays);
  if (!lastDay) throw refuseReturn.returns_not_taken();
  if (scope.today > lastDay) throw refuseReturn.return_window_closed({ lastDay });

  const lines = (await linesOut(scope, order, await requestsOf(scope, order.id)))
    .map((line) => ({ ...line, qty: line.left }))
    .filter(({ qty }) => qty > 0);
  if (lines.length === 0) throw refuseReturn.nothing_left_to_return();
  return { orderNumber: order.number, lastDay, lines: await withSwaps(scope, order, lines) };
}

/** A scheme's free goods go back in proportion, unless the request itself says how many do. */
async function freeGoodsToReturn(
  scope: Scope,
  order: OrderRow,
  wanted: NewReturn['lines'],
): Promise<NewReturn['lines']> {
  const requests = await requestsOf(scope, order.id);
  const lines = await linesOut(scope, order, requests);
  const returns = requests.filter(({ type }) => type === 'return');
  const asked = ({ position }: OrderLineRow): number =>
    wanted.find((line) => line.position === position)?.qty ?? 0;
  const due = freeGoodsBack(lines, (line) => {
    const inOutletReturns = addQuantities(returnableQty(line, requests), -line.left);
    return addQuantities(line.qty, -returnableQty(line, returns), inOutletReturns, asked(line));
  });
  return [...due]
    .filter(([line]) => asked(line) === 0)
    .map(([line, qty]) => ({ position: line.position, qty: Math.min(qty, line.left) }));
}

/** The difference is fixed here, so the customer pays what they were shown whenever the request is approved. */
function swapFor(
  line: Returnable['lines'][number],
  { qty, forProductId, shownExtra }: NewReturn['lines'][number],
): ReturnLine['swap'] {
  if (!forProductId || forProductId === line.productId) return undefined;
  const swap = line.swaps.find(({ productId }) => productId === forProductId);
  if (!swap || swap.stock < qty) throw refuseReturn.swap_not_offered({ name: line.name });
  const { productId, name, extra } = swap;
  if ((shownExtra ?? extra) !== extra) throw refuseReturn.swap_repriced({ name });
  return { productId, name, extra };
}

/** Gives the request's id. */
export async function requestReturn(
  scope: Scope,
  { lines: wanted, ...request }: NewReturn & { id?: string },
): Promise<string> {
  const order = await lockOrder(scope, request.orderId);
  const returnable = await returnableOf(scope, order);
  const free = request.type === 'return' ? await freeGoodsToReturn(scope, order, wanted) : [];
  // An unknown product is not found, where a known one may only be not on offer.
  await readProducts(
    scope,
    wanted.flatMap(({ forProductId }) => forProductId ?? []),
  );
  const lines = [...wanted, ...free]
    .filter(({ qty }) => qty > 0)
    .map((asked) => {
      const { position, qty } = asked;
      const line = returnable.lines.find((each) => each.position === position);
      if (!line) throw refuseReturn.nothing_left_to_return();
      const { productId, name, unit } = line;
      if (!fitsUnit(qty, unit)) throw refuse.whole_quantity_needed({ name });
      if (qty > line.qty) throw refuseReturn.more_than_returnable({ name, qty: line.qty });
      const swap = request.type === 'exchange' ? swapFor(line, asked) : undefined;
      return { position, productId, name, unit, qty, damagedQty: 0, swap };
    });
  const saved = await scope.db
    .insert(returnRequests)
    .values({
      ...request,
      lines,
      customerId: order.customerId,
      status: 'requested',
      createdBy: scope.actor?.userId,
      createdAt: scope.now,
    })
    .returning({ id: returnRequests.id });
  return found(saved).id;
}

/** Refuses goods that have come back since they were asked for, such as in an outlet's return. */
export async function requireStillOut(scope: Scope, order: OrderRow, { lines }: RequestRow): Promise<void> {
  const decided = (await requestsOf(scope, order.id)).filter(({ status }) => status !== 'requested');
  for (const { position, name, left } of await linesOut(scope, order, decided))
    if (lines.some((asked) => asked.position === position && asked.qty > left))
      throw refuseReturn.more_than_returnable({ name, qty: left });
}

/** Locks the request's order, which guards its requests, and then reads the request again. */
export async function lockRequest(
  scope: Scope,
  id: string,
): Promise<{ request: RequestRow; order: OrderRow }> {
  const read = async (): Promise<RequestRow> =>
    found(await scope.db.select().from(returnRequests).where(eq(returnRequests.id, id)));
  const order = await lockOrder(scope, (await read()).orderId);
  return { request: await read(), order };
}

export async function changeRequest(
  { db }: Scope,
  id: string,
  changes: Partial<Omit<RequestRow, 'seq'>>,
): Promise<void> {
  await db.update(returnRequests).set(changes).where(eq(returnRequests.id, id));
}
