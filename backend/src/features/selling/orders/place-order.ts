// Makes new orders, from whatever source, and confirms them when asked to.
import { randomUUID } from 'node:crypto';
import { refuseOrder } from '@pedhi/core/api/selling/order-refusals';
import type { OrderNotice, QuotedGrant, QuotedLine, ShipTo } from '@pedhi/core/api/selling/orders';
import type { Day, Moment } from '@pedhi/core/rules/calendar';
import { creditExcess } from '@pedhi/core/rules/credit-limit';
import { formerTerms, priceFor, priceOfLine, samePrice } from '@pedhi/core/rules/customer-prices';
import type { OrderSource } from '@pedhi/core/rules/order-states';
import { found } from '../../../db/prepared.ts';
import { insertRows } from '../../../db/rows.ts';
import { orderLines, orders } from '../../../db/schema/orders.ts';
import { noLaterThanNow, type Scope } from '../../../db/scope.ts';
import { type CustomerRow, lockCustomer } from '../../catalogue/balances/balances.ts';
import { nextNumber } from '../../team/businesses/counters.ts';
import { requireCustomer } from '../../catalogue/customers/customers.ts';
import { lockStock, peekAtStock, type StockBook } from '../../catalogue/stock/book.ts';
import { splitByBatchPrice } from './batch-prices.ts';
import { reserveStock, shortagesOf } from './order-stock.ts';
import { unbilledOf } from './order-terms.ts';
import type { OrderRow } from './orders.ts';
import { type PriceList, type PricedLine, priceOrder, productIdsOf, termsFor } from './price-order.ts';
import { schemeNotice } from './scheme-quotes.ts';

export interface OrderRequest {
  id?: string;
  source: OrderSource;
  lines: readonly QuotedLine[];
  shipTo?: ShipTo | null;
  shipping?: number;
  billDiscount?: number;
  billDiscountPercent?: number | null;
  /** What the customer was told that schemes give. */
  quotedSchemes?: QuotedGrant[];
  quotedTotal?: number;
  note?: string | null;
  replacesOrderId?: string;
  standingDay?: Day;
  /** The one place that it draws on, such as a van. Otherwise it draws on the godowns. */
  placeId?: string;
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
  priceList: PriceList,
): UnsavedOrder {
  const {
    source,
    shipTo = null,
    shipping = 0,
    billDiscount = 0,
    billDiscountPercent = null,
    note = null,
    replacesOrderId = null,
    at,
  } = request;
  if (customer.archived && !replacesOrderId)
    throw refuseOrder.ordering_customer_archived({ name: customer.name });
  const placeOfSupply = shipTo?.stateCode ?? customer.stateCode;
  const terms = {
    id: request.id ?? randomUUID(),
    placeOfSupply,
    billDiscount,
    billDiscountPercent,
    shipping,
    replacesOrderId,
  };
  return {
    ...terms,
    ...priceOrder(scope, terms, request.lines, priceList),
    businessId: scope.business.id,
    source,
    status: 'draft',
    customer,
    customerId: customer.id,
    shipTo,
    note,
    notices: [],
    cancelReason: null,
    taxWhenOrdered: null,
    standingDay: request.standingDay ?? null,
    invoiceId: null,
    createdBy: scope.actor?.userId ?? null,
    createdAt: noLaterThanNow(scope, at),
    deliveredAt: null,
  };
}

/** Numbers and stores any number of orders. It takes the counter, so every other lock comes first. */
export async function saveOrders(scope: Scope, unsaved: UnsavedOrder[]): Promise<PlacedOrder[]> {
  if (unsaved.length === 0) return [];
  const first = await nextNumber(scope, 'order', { count: unsaved.length });
  const placed = unsaved.map((order, index) => ({ ...order, number: orderNumber(first + index) }));
  const lines = placed.flatMap((order) => order.lines);
  await Promise.all([insertOrders(scope.db, placed), insertOrderLines(scope.db, lines)]);
  return placed;
}

type PriceChanges = Extract<OrderNotice, { kind: 'price_changed' }>['lines'];

function priceChanges(order: UnsavedOrder, request: OrderRequest): PriceChanges {
  return order.lines.flatMap((line) => {
    const { position, name, unitPrice: current } = line;
    const asked = request.lines[position];
    const quote = priceOfLine({ ...asked, unitPrice: asked?.quotedPrice }, line);
    if (samePrice(quote, line) || (asked?.batchId && request.quotedTotal === order.total)) return [];
    return [{ position, name, quoted: quote.unitPrice, current, wasWithTax: formerTerms(quote, line) }];
  });
}

function noticesOn(order: UnsavedOrder, request: OrderRequest, book: StockBook): OrderNotice[] {
  const short = shortagesOf(book, order.lines, request.placeId);
  // Goods that cost less than the customer was told, because of their batch, need no manager's word.
  const changed = priceChanges(order, request).filter(({ position, quoted, current, wasWithTax }) => {
    const { batchId, quotedParts } = request.lines[position] ?? {};
    // A lower price to which tax is now added may come to more.
    return !((batchId ?? quotedParts?.length) && current < quoted && !wasWithTax);
  });
  const notices: OrderNotice[] = [];
  if (short.length > 0) notices.push({ kind: 'short_stock', lines: short });
  if (changed.length > 0)
    notices.push({ kind: 'price_changed', lines: changed, quotedSchemes: request.quotedSchemes });
  return notices;
}

function hasCreditLimit(
  { business }: Scope,
  { source }: OrderRequest,
  { creditLimit }: CustomerRow,
): boolean {
  const needsApproval = source === 'field' || source === 'link';
  return needsApproval && creditLimit !== null && business.tradeFeatures.includes('credit_limits');
}

type Asked = OrderRequest & { customerId: string; confirm: 'no' | 'if_possible' | 'or_refuse' };

/** Prices the order and notes what holds it back. It writes nothing. */
async function workOut(
  scope: Scope,
  asked: Asked,
): Promise<{ order: UnsavedOrder; request: OrderRequest; book: StockBook }> {
  const { confirm } = asked;
  const reached = await requireCustomer(scope, asked.customerId);
  // The customer is locked, so that two orders at once cannot each fit under the credit limit and together pass it.
  const limited = hasCreditLimit(scope, asked, reached);
  const customer = limited ? await lockCustomer(scope, reached.id) : reached;
  const { gifts, ownPrices, schemes } = await termsFor(scope, customer, asked.lines, {
    inStore: asked.source === 'store',
  });
  const quotedGoods = asked.quotedSchemes?.flatMap((grant) => [grant, grant.free ?? grant]) ?? [];
  const book = await (confirm === 'no' ? peekAtStock : lockStock)(
    scope,
    productIdsOf([...asked.lines, ...gifts, ...quotedGoods]),
  );
  // A shopper pays the price that the store showed.
  const lines =
    asked.source === 'store'
      ? asked.lines
      : await splitByBatchPrice(book, asked.lines, ownPrices, asked.placeId);
  const request = { ...asked, lines };
  const order = draftOrder(scope, request, customer, {
    catalogue: book.products,
    batches: book.batches,
    ownPrices,
    schemes,
  });
  if (confirm === 'if_possible') order.notices = noticesOn(order, request, book);
  const usualPrice = (id: string): number => priceFor(found([book.products.get(id)]), ownPrices).unitPrice;
  const changed =
    confirm === 'if_possible' &&
    asked.quotedSchemes &&
    schemeNotice(asked.lines, asked.quotedSchemes, { catalogue: book.products, schemes }, usualPrice);
  if (changed) order.notices.push(changed);
  const excess =
    limited && creditExcess({ ...customer, unbilled: await unbilledOf(scope, customer.id) }, order.total);
  if (excess) order.notices.push({ kind: 'credit_limit', ...excess });
  return { order, request, book };
}

/** The order as `placeOrder` would make it now, with the notices that would keep it a draft. */
export async function previewOrder(scope: Scope, asked: Omit<Asked, 'confirm'>): Promise<UnsavedOrder> {
  const { order, request, book } = await workOut(scope, { ...asked, confirm: 'no' });
  return { ...order, notices: [...noticesOn(order, request, book), ...order.notices] };
}

/**
 * `if_possible` leaves a whole draft with its notices where `or_refuse` throws the shortage.
 * It locks products and the counter, so a caller that goes on to move money locks the customer first.
 */
export async function placeOrder(scope: Scope, asked: Asked): Promise<PlacedOrder> {
  const { order, request, book } = await workOut(scope, asked);
  if (asked.confirm !== 'no' && order.notices.length === 0) {
    await reserveStock(book, order.lines, asked.placeId);
    order.status = 'confirmed';
    const cheaper = asked.source === 'field' ? priceChanges(order, request) : [];
    if (cheaper.length > 0) order.notices = [{ kind: 'price_changed', lines: cheaper }];
  }
  return found(await saveOrders(scope, [order]));
}
