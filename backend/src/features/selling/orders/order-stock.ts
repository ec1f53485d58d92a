// What each step of an order does to stock. The caller has locked the orders, and has not yet taken a counter.
import type { Shortage } from '@pedhi/core/api/catalogue/stock';
import { addMinutes, dayOf, type Moment } from '@pedhi/core/rules/calendar';
import { unitPriceWithTax } from '@pedhi/core/rules/stock-lots';
import { found } from '../../../db/prepared.ts';
import { noLaterThanNow, type Scope } from '../../../db/scope.ts';
import type { orderLines } from '../../../db/schema/orders.ts';
import { lockStock, move, saveStock, type StockBook } from '../../catalogue/stock/book.ts';
import { lotsOfOrders, ofOrder } from '../../catalogue/stock/holds.ts';
import { pickGoods } from '../../catalogue/stock/picking.ts';
import { bringBack, type OrderedGoods, release, reserve, sendOut } from '../../catalogue/stock/sales.ts';
import { linesOfOrders } from './orders.ts';

const MINUTES_AT_THE_GATE = 5;

type Line = Omit<typeof orderLines.$inferSelect, 'businessId' | 'priceSetByHand'>;

/** What the lines ask of stock. They draw on the godowns, unless a place is named. */
export function goodsOf(lines: readonly Line[], placeId?: string | null): OrderedGoods[] {
  return lines.map((line) => {
    const { orderId, productId, batchId, qty } = line;
    return { orderId, productId, batchId, qty, placeId, soldAt: unitPriceWithTax(line) };
  });
}

export function lockStockOf(scope: Scope, lines: readonly { productId: string }[]): Promise<StockBook> {
  return lockStock(scope, [...new Set(lines.map(({ productId }) => productId))]);
}

export function shortagesOf(book: StockBook, lines: readonly Line[], placeId?: string | null): Shortage[] {
  return pickGoods(book, goodsOf(lines, placeId)).shortages;
}

/** Takes the lines' goods out of what is free to sell, or refuses naming the short ones. */
export function reserveStock(
  book: StockBook,
  lines: readonly Line[],
  placeId?: string | null,
): Promise<void> {
  reserve(book, goodsOf(lines, placeId));
  return saveStock(book);
}

/** Holds what an edited order now needs, or refuses. A product whose lines are unchanged keeps the very lots that it has. */
export async function followEdit(
  book: StockBook,
  before: readonly Line[],
  after: readonly Line[],
): Promise<void> {
  const askedOf = (lines: readonly Line[], id: string): string =>
    JSON.stringify(goodsOf(lines.filter(({ productId }) => productId === id)));
  const changed = new Set(
    [...book.products.keys()].filter((id) => askedOf(before, id) !== askedOf(after, id)),
  );
  const { held } = await lotsOfOrders(book.scope, [found([before[0]]).orderId]);
  for (const lot of held.filter(({ productId }) => changed.has(productId)))
    move(book, ofOrder(lot.saleId), 'released', lot, { reserved: -lot.qty });
  await reserveStock(
    book,
    after.filter(({ productId }) => changed.has(productId)),
  );
}

/** Reserves stock again for a cancelled order that is brought back. */
export async function reserveAgain(scope: Scope, orderId: string): Promise<void> {
  const lines = await linesOfOrders(scope, [orderId]);
  await reserveStock(await lockStockOf(scope, lines), lines);
}

export async function releaseStock(scope: Scope, orderId: string): Promise<void> {
  await release(await lockStockOf(scope, await linesOfOrders(scope, [orderId])), [orderId], 'released');
}

/** Nothing can hold back goods that have `gone`: those reported as delivered, or whose trip began a while ago with no signal. */
export async function sendOutStock(
  scope: Scope,
  orderIds: string[],
  { at, gone = false }: { at?: Moment; gone?: boolean } = {},
): Promise<void> {
  if (orderIds.length === 0) return;
  const lines = await linesOfOrders(scope, orderIds);
  const leftAt = noLaterThanNow(scope, at);
  await sendOut(await lockStockOf(scope, lines), goodsOf(lines), {
    day: dayOf(leftAt),
    gone: gone || leftAt < addMinutes(scope.now, -MINUTES_AT_THE_GATE),
  });
}

/** The whole order, or what was `refused` of it, is on hand again and still held. */
export async function bringBackStock(
  scope: Scope,
  orderId: string,
  which: 'all' | 'refused',
  at?: Moment,
): Promise<void> {
  const lines = await linesOfOrders(scope, [orderId]);
  const goods = which === 'all' ? which : lines.map((line) => ({ ...line, qty: line.refusedQty }));
  await bringBack(await lockStockOf(scope, lines), orderId, goods, dayOf(noLaterThanNow(scope, at)));
}

/** Frees what was turned away at the door, and gives those goods. */
export async function restockRefused(scope: Scope, orderIds: string[]): Promise<OrderedGoods[]> {
  const refused = (await linesOfOrders(scope, orderIds))
    .filter(({ refusedQty }) => refusedQty > 0)
    .map(({ orderId, productId, refusedQty }) => ({ orderId, productId, qty: refusedQty }));
  if (refused.length > 0) await release(await lockStockOf(scope, refused), orderIds, 'returned');
  return refused;
}
