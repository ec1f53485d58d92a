// Confirms many drafts in the same few statements as one.
import type { OrderNotice } from '@pedhi/core/api/selling/orders';
import type { Shortage } from '@pedhi/core/api/catalogue/stock';
import { sql } from 'drizzle-orm';
import { orders } from '../../../db/schema/orders.ts';
import type { Scope } from '../../../db/scope.ts';
import { saveStock, type StockBook } from '../../catalogue/stock/book.ts';
import { reserve } from '../../catalogue/stock/sales.ts';
import { goodsOf, shortagesOf } from './order-stock.ts';
import { moveOrders, type OrderLineRow, type OrderRow } from './orders.ts';

async function noteShortages({ db }: Scope, short: Map<string, Shortage[]>): Promise<void> {
  if (short.size === 0) return;
  const notices = Object.fromEntries(
    [...short].map(([id, lines]): [string, OrderNotice[]] => [id, [{ kind: 'short_stock', lines }]]),
  );
  await db
    .update(orders)
    .set({ notices: sql`${JSON.stringify(notices)}::jsonb -> ${orders.id}::text` })
    .where(sql`${orders.id} = any(${sql.param([...short.keys()])})`);
}

/**
 * Serves these locked drafts in the order given, each whole or not at all. Those that are short
 * stay drafts with a notice, and come back by id.
 */
export async function confirmMany(
  scope: Scope,
  drafts: (OrderRow & { lines: OrderLineRow[] })[],
  book: StockBook,
): Promise<Map<string, Shortage[]>> {
  const short = new Map<string, Shortage[]>();
  for (const { id, lines } of drafts) {
    const shortages = shortagesOf(book, lines);
    if (shortages.length > 0) short.set(id, shortages);
    else reserve(book, goodsOf(lines));
  }

  const served = drafts.filter(({ id }) => !short.has(id));
  await saveStock(book);
  await moveOrders(scope, served, 'confirmed');
  await noteShortages(scope, short);
  return short;
}
