// What other features may do to an order that exists: lock it, read its lines, move it and take goods back.
import { refuseOrder } from '@pedhi/core/api/selling/order-refusals';
import { refuse } from '@pedhi/core/api/refusals';
import type { Moment } from '@pedhi/core/rules/calendar';
import { keptQty } from '@pedhi/core/rules/kept-goods';
import { canMoveOrder, type OrderStatus } from '@pedhi/core/rules/order-states';
import { addQuantities, fitsUnit } from '@pedhi/core/rules/quantity';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { found, prepared } from '../../../db/prepared.ts';
import { customers } from '../../../db/schema/customers.ts';
import { orderLines, orders } from '../../../db/schema/orders.ts';
import { products } from '../../../db/schema/products.ts';
import type { Scope } from '../../../db/scope.ts';
import type { ProductRow } from '../../catalogue/stock/stock.ts';

export type OrderRow = typeof orders.$inferSelect;
/** `gstRate` is the product's rate when ordered, even where the seller charged none. */
export type OrderLineRow = typeof orderLines.$inferSelect &
  Pick<ProductRow, 'name' | 'hsn' | 'unit' | 'untaxedKind' | 'packSize' | 'containerId'>;

type Movable = Pick<OrderRow, 'id' | 'number' | 'status'>;

const lockTheirCustomers = prepared<{ ids: string[] }>()((db, { ids }) =>
  db
    .select({ id: customers.id })
    .from(customers)
    .where(
      sql`${customers.id} = any(array(select own.customer_id from ${orders} own where own.id = any(${ids})))`,
    )
    .orderBy(customers.id)
    .for('no key update'),
);

const selectLocked = prepared<{ ids: string[] }>()((db, { ids }) =>
  db
    .select()
    .from(orders)
    .where(sql`${orders.id} = any(${ids})`)
    .orderBy(orders.id)
    .for('no key update'),
);

/** Locks the orders' customers and then the orders, each in id order. An unknown id is a 404. */
export async function lockOrders({ db }: Scope, ids: string[]): Promise<OrderRow[]> {
  if (ids.length === 0) return [];
  const [, locked] = await Promise.all([lockTheirCustomers(db, { ids }), selectLocked(db, { ids })]);
  if (locked.length < new Set(ids).size) throw refuse.not_found();
  return locked;
}

export async function lockOrder(scope: Scope, id: string): Promise<OrderRow> {
  return found(await lockOrders(scope, [id]));
}

/** One flat list, by order id and then position. */
export function linesOfOrders({ db }: Scope, ids: string[]): Promise<OrderLineRow[]> {
  const { name, hsn, unit, untaxedKind, packSize, containerId } = products;
  return db
    .select({ ...getTableColumns(orderLines), name, hsn, unit, untaxedKind, packSize, containerId })
    .from(orderLines)
    .innerJoin(products, eq(products.id, orderLines.productId))
    .where(inArray(orderLines.orderId, ids))
    .orderBy(orderLines.orderId, orderLines.position);
}

export async function withLines<Row extends { id: string }>(
  scope: Scope,
  rows: readonly Row[],
): Promise<(Row & { lines: OrderLineRow[] })[]> {
  const byId = new Map(rows.map((row) => [row.id, { ...row, lines: [] as OrderLineRow[] }]));
  for (const line of await linesOfOrders(scope, [...byId.keys()])) byId.get(line.orderId)?.lines.push(line);
  return [...byId.values()];
}

function requireMove({ number, status }: Movable, to: OrderStatus): void {
  if (!canMoveOrder(status, to)) throw refuseOrder.wrong_order_state({ number, status });
}

const setStatus = prepared<{
  ids: string[];
  status: OrderStatus;
  deliveredAt?: Moment;
  cancelReason?: string | null;
}>()((db, { ids, ...changes }) =>
  db
    .update(orders)
    .set({ ...changes, notices: [] })
    .where(sql`${orders.id} = any(${ids})`),
);

/** Moves all of these locked orders or none. It keeps their `status` current, so that moves can follow one another. */
export async function moveOrders(
  scope: Scope,
  locked: Movable[],
  to: OrderStatus,
  { at = scope.now, cancelReason }: { at?: Moment; cancelReason?: string | null } = {},
): Promise<void> {
  if (locked.length === 0) return;
  for (const order of locked) requireMove(order, to);
  const ids = locked.map(({ id }) => id);
  await setStatus(scope.db, {
    ids,
    status: to,
    deliveredAt: to === 'delivered' ? at : undefined,
    cancelReason,
  });
  for (const order of locked) order.status = to;
}

/** Brings a locked, cancelled order back as confirmed, for goods that turn out to have been delivered after all. It moves no stock. */
export async function reinstateOrder(scope: Scope, order: Movable): Promise<void> {
  const { id, number, status } = order;
  if (status !== 'cancelled') throw refuseOrder.wrong_order_state({ number, status });
  await setStatus(scope.db, { ids: [id], status: 'confirmed', cancelReason: null });
  order.status = 'confirmed';
}

export async function setOrderInvoice(
  { db }: Scope,
  orderIds: string[],
  invoiceId: string | null,
): Promise<void> {
  if (orderIds.length > 0) await db.update(orders).set({ invoiceId }).where(inArray(orders.id, orderIds));
}

/** Records goods that came back from a locked order, and says which products they were. It moves no stock. */
export async function takeBackGoods(
  scope: Scope,
  order: Movable,
  how: 'refused' | 'returned',
  goods: readonly { position: number; qty: number }[],
): Promise<{ position: number; productId: string; qty: number }[]> {
  const lines = await linesOfOrders(scope, [order.id]);
  const column = how === 'refused' ? 'refusedQty' : 'returnedQty';
  const taken = [];
  for (const { position, qty } of goods.filter((back) => back.qty > 0)) {
    const line = found([lines.find((each) => each.position === position)]);
    if (!fitsUnit(qty, line.unit)) throw refuse.whole_quantity_needed({ name: line.name });
    if (qty > keptQty(line)) throw refuseOrder.more_than_kept({ name: line.name, kept: keptQty(line) });
    line[column] = addQuantities(line[column], qty);
    await scope.db
      .update(orderLines)
      .set({ [column]: line[column] })
      .where(and(eq(orderLines.orderId, order.id), eq(orderLines.position, position)));
    taken.push({ position, productId: line.productId, qty });
  }
  if (order.status === 'delivered' && lines.every((line) => keptQty(line) === 0))
    await moveOrders(scope, [order], 'returned');
  return taken;
}
