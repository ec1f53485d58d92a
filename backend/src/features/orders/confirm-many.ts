// Confirms many drafts in the same few statements as one.
import type { OrderNotice } from '@pedhi/core/api/orders';
import type { Shortage } from '@pedhi/core/api/stock';
import { addQuantities } from '@pedhi/core/rules/quantity';
import { sql } from 'drizzle-orm';
import { orders } from '../../db/schema/orders.ts';
import type { Scope } from '../../db/scope.ts';
import { type LockedProducts, productIn, shortagesOf } from '../stock/stock.ts';
import { linesOfOrders, moveOrders, type OrderLineRow, type OrderRow, reserveStock } from './orders.ts';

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
 * Serves the drafts among these locked orders in the order given, each whole or not at all. Those that are short
 * stay drafts with a notice, and come back by id.
 */
export async function confirmMany(
  scope: Scope,
  locked: OrderRow[],
  goods: LockedProducts,
): Promise<Map<string, Shortage[]>> {
  const drafts = new Map(
    locked
      .filter(({ status }) => status === 'draft')
      .map((order) => [order.id, { order, lines: [] as OrderLineRow[] }]),
  );
  for (const line of await linesOfOrders(scope, [...drafts.keys()]))
    drafts.get(line.orderId)?.lines.push(line);

  const left = structuredClone(goods);
  const short = new Map<string, Shortage[]>();
  for (const [id, { lines }] of drafts) {
    const shortages = shortagesOf(left, lines);
    if (shortages.length > 0) short.set(id, shortages);
    else
      for (const { productId, qty } of lines) {
        const product = productIn(left, productId);
        product.stock = addQuantities(product.stock, -qty);
      }
  }

  const served = [...drafts.values()].filter(({ order }) => !short.has(order.id));
  await reserveStock(
    scope,
    served.flatMap(({ lines }) => lines),
    goods,
  );
  await moveOrders(
    scope,
    served.map(({ order }) => order),
    'confirmed',
  );
  await noteShortages(scope, short);
  return short;
}
