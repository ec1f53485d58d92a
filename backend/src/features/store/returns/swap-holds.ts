// Keeps the wanted size for a customer whose goods are on their way back. The stock is held in the first order's name.
import type { ReturnLine } from '@pedhi/core/api/store/returns';
import { draw } from '@pedhi/core/rules/stock-lots';
import type { RequestRow } from '../../../db/schema/returns.ts';
import type { Scope } from '../../../db/scope.ts';
import { move, saveStock } from '../../catalogue/stock/book.ts';
import { lotsOfOrders, ofOrder } from '../../catalogue/stock/holds.ts';
import { pickGoods } from '../../catalogue/stock/picking.ts';
import { reserve } from '../../catalogue/stock/sales.ts';
import { lockStockOf } from '../../selling/orders/order-stock.ts';

/** Gives the request's lines, marked where their choice is now held. One that has sold out goes without. */
export async function holdSwaps(scope: Scope, { orderId, lines }: RequestRow): Promise<ReturnLine[]> {
  const wanted = lines.flatMap(({ swap }) => swap ?? []);
  if (wanted.length === 0) return lines;
  const book = await lockStockOf(scope, wanted);
  const marked = lines.map((line) => {
    const { swap, qty } = line;
    if (!swap || swap.held) return line;
    const goods = [{ orderId, productId: swap.productId, qty }];
    const held = pickGoods(book, goods).shortages.length === 0;
    if (held) reserve(book, goods);
    return { ...line, swap: { ...swap, held } };
  });
  await saveStock(book);
  return marked;
}

/** Gives the request's lines with nothing held. It locks the goods of both sides at once, as approving needs them all. */
export async function releaseSwaps(scope: Scope, { orderId, lines }: RequestRow): Promise<ReturnLine[]> {
  if (!lines.some(({ swap }) => swap?.held)) return lines;
  const book = await lockStockOf(
    scope,
    lines.flatMap((line) => [line, line.swap ?? line]),
  );
  const { held } = await lotsOfOrders(scope, [orderId]);
  for (const { swap, qty } of lines.filter((line) => line.swap?.held)) {
    const lots = held.filter(({ productId }) => productId === swap?.productId);
    for (const lot of draw(lots, qty).drawn)
      move(book, ofOrder(orderId), 'released', lot, { reserved: -lot.qty });
  }
  await saveStock(book);
  return lines.map((line) => ({ ...line, swap: line.swap && { ...line.swap, held: undefined } }));
}
