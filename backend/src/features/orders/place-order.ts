// Makes new orders, from whatever source, and confirms them when asked to.
import { randomUUID } from 'node:crypto';
import { type OrderNotice, refuseOrder, type ShipTo, type WantedLine } from '@pedhi/core/api/orders';
import type { Moment } from '@pedhi/core/rules/calendar';
import type { OrderSource } from '@pedhi/core/rules/order-states';
import { found } from '../../db/prepared.ts';
import { insertRows } from '../../db/rows.ts';
import { orderLines, orders } from '../../db/schema/orders.ts';
import type { Scope } from '../../db/scope.ts';
import type { CustomerRow } from '../balances/balances.ts';
import { nextNumber } from '../businesses/counters.ts';
import { requireCustomer } from '../customers/customers.ts';
import { type LockedProducts, lockProducts, moveStock, shortagesOf } from '../stock/stock.ts';
import type { OrderLineRow, OrderRow } from './orders.ts';
import { type Catalogue, type PricedLine, priceOrder, productIdsOf, readCatalogue } from './price-order.ts';

export interface OrderRequest {
  id?: string;
  source: OrderSource;
  /** `quotedPrice` is what the customer was told. */
  lines: readonly (WantedLine & { quotedPrice?: number })[];
  shipTo?: ShipTo | null;
  shipping?: number;
  billDiscount?: number;
  note?: string | null;
  replacesOrderId?: string;
  /** When it was taken, if that was earlier than now. */
  at?: Moment;
}

export type PlacedOrder = Omit<OrderRow, 'seq' | 'changedIn'> & {
  lines: PricedLine[];
  customer: CustomerRow;
};
export type UnsavedOrder = Omit<PlacedOrder, 'number'>;

const insertOrders = insertRows(orders);
export const insertOrderLines = insertRows(orderLines);

export function orderNumber(sequence: number): string {
  return `ORD-${String(sequence).padStart(4, '0')}`;
}

/** A priced draft, not yet saved. */
export function draftOrder(
  scope: Scope,
  request: OrderRequest,
  customer: CustomerRow,
  catalogue: Catalogue,
): UnsavedOrder {
  const {
    source,
    shipTo = null,
    shipping = 0,
    billDiscount = 0,
    note = null,
    replacesOrderId = null,
    at,
  } = request;
  if (customer.archived && !replacesOrderId)
    throw refuseOrder.ordering_customer_archived({ name: customer.name });
  const placeOfSupply = shipTo?.stateCode ?? customer.stateCode;
  const terms = { id: request.id ?? randomUUID(), placeOfSupply, billDiscount, shipping, replacesOrderId };
  return {
    ...terms,
    ...priceOrder(scope, terms, request.lines, catalogue),
    businessId: scope.business.id,
    source,
    status: 'draft',
    customer,
    customerId: customer.id,
    shipTo,
    note,
    notices: [],
    cancelReason: null,
    invoiceId: null,
    createdBy: scope.actor?.userId ?? null,
    createdAt: at && at < scope.now ? at : scope.now,
    deliveredAt: null,
  };
}

/** Numbers and stores any number of orders. It takes the counter, so every other lock comes first. */
export async function saveOrders(scope: Scope, unsaved: UnsavedOrder[]): Promise<PlacedOrder[]> {
  if (unsaved.length === 0) return [];
  const first = await nextNumber(scope, 'order', { count: unsaved.length });
  const placed = unsaved.map((order, index) => ({ ...order, number: orderNumber(first + index) }));
  await insertOrders(scope.db, placed);
  await insertOrderLines(
    scope.db,
    placed.flatMap(({ lines }) => lines),
  );
  return placed;
}

/** Takes the lines' goods out of what is free to sell, or refuses naming the short ones. */
export function reserveStock(
  scope: Scope,
  lines: readonly Pick<OrderLineRow, 'orderId' | 'productId' | 'qty'>[],
  locked?: LockedProducts,
): Promise<void> {
  return moveStock(
    scope,
    lines.map(({ orderId, productId, qty }) => ({ productId, kind: 'reserved', qty: -qty, orderId })),
    locked,
  );
}

function noticesOn(order: UnsavedOrder, request: OrderRequest, locked: LockedProducts): OrderNotice[] {
  const short = shortagesOf(locked, order.lines);
  const changed = order.lines.flatMap(({ position, name, unitPrice: current }) => {
    const quoted = request.lines[position]?.quotedPrice ?? current;
    return quoted === current ? [] : [{ position, name, quoted, current }];
  });
  const notices: OrderNotice[] = [];
  if (short.length > 0) notices.push({ kind: 'short_stock', lines: short });
  if (changed.length > 0) notices.push({ kind: 'price_changed', lines: changed });
  return notices;
}

/**
 * `if_possible` leaves a whole draft with its notices where `or_refuse` throws the shortage.
 * It locks products and the counter, so a caller that goes on to move money locks the customer first.
 */
export async function placeOrder(
  scope: Scope,
  request: OrderRequest & { customerId: string; confirm: 'no' | 'if_possible' | 'or_refuse' },
): Promise<PlacedOrder> {
  const { confirm } = request;
  const customer = await requireCustomer(scope, request.customerId);
  const catalogue = await (confirm === 'no' ? readCatalogue : lockProducts)(
    scope,
    productIdsOf(request.lines),
  );
  const order = draftOrder(scope, request, customer, catalogue);
  if (confirm === 'if_possible') order.notices = noticesOn(order, request, catalogue);
  if (confirm !== 'no' && order.notices.length === 0) {
    await reserveStock(scope, order.lines, catalogue);
    order.status = 'confirmed';
  }
  return found(await saveOrders(scope, [order]));
}
