// Orders and their priced lines.
import type { OrderNotice, ShipTo } from '@pedhi/core/api/selling/orders';
import type { EarnedBy } from '@pedhi/core/rules/free-goods';
import {
  BILLABLE_ORDER_STATUSES,
  OPEN_ORDER_STATUSES,
  ORDER_SOURCES,
  ORDER_STATUSES,
  type OrderStatus,
} from '@pedhi/core/rules/order-states';
import { type SQL, sql } from 'drizzle-orm';
import { boolean, date, index, pgTable, jsonb, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { arrival, changeStamp, moment, paise, percent, quantity } from './columns.ts';
import { customers } from './customers.ts';
import { products } from './products.ts';
import { pricedLineColumns, totalColumns } from './sale-columns.ts';
import { batches } from './stock.ts';
import { owned, ownedBy, record, refersTo } from './tenancy.ts';

// Written out as literals, so that a query that uses one of these conditions can use its partial index.
const statusIn = (statuses: readonly OrderStatus[]): SQL =>
  sql.raw(`orders.status in ('${statuses.join("', '")}')`);
export const isOpenOrder: SQL = statusIn(OPEN_ORDER_STATUSES);
export const awaitsInvoice: SQL = sql`(orders.invoice_id is null and orders.replaces_order_id is null and ${statusIn(BILLABLE_ORDER_STATUSES)})`;
export const deliveredUnbilled: SQL = sql`(orders.invoice_id is null and orders.replaces_order_id is null and ${statusIn(['delivered'])})`;

export const orders = pgTable(
  'orders',
  {
    ...record(),
    seq: arrival(),
    number: text().notNull(),
    source: text({ enum: ORDER_SOURCES }).notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    customerId: uuid().notNull(),
    /** Where the goods go when that is not the customer's own address. */
    shipTo: jsonb().$type<ShipTo>(),
    placeOfSupply: text().notNull(),
    /** The first place of supply and GST rates, by product id. Null until a correction has reached the order. */
    taxWhenOrdered: jsonb().$type<{ place: string; rates: Record<string, number> }>(),
    billDiscount: paise().notNull().default(0),
    billDiscountPercent: percent(),
    shipping: paise().notNull().default(0),
    ...totalColumns(),
    note: text(),
    notices: jsonb().$type<OrderNotice[]>().notNull().default([]),
    cancelReason: text(),
    /** Set on the zero-price order of an exchange, which gets no invoice. */
    replacesOrderId: uuid(),
    /** The day that a standing order made it for. */
    standingDay: date(),
    /** The order's one live invoice. */
    invoiceId: uuid(),
    createdBy: uuid(),
    createdAt: moment().notNull(),
    deliveredAt: moment(),
    changedIn: changeStamp(),
  },
  (table) => [
    ...ownedBy(table, table.id),
    refersTo(table, table.customerId, customers),
    // With the time, an old month is found in the order of its numbers without reading the orders since.
    index('orders_newest').on(table.businessId, table.seq, table.createdAt),
    index('orders_by_status').on(table.businessId, table.status, table.seq),
    index('orders_by_customer').on(
      table.businessId,
      table.customerId,
      table.seq,
      table.source,
      table.createdBy,
      table.status,
    ),
    index('orders_by_source').on(table.businessId, table.source, table.seq),
    index('orders_by_creator').on(table.businessId, table.createdBy, table.seq),
    index('orders_by_creator_and_time').on(table.businessId, table.createdBy, table.createdAt),
    index('orders_by_change').on(table.businessId, table.changedIn),
    // It serves the table's sort by amount, and holds all that its totals read.
    index('orders_by_total').on(table.businessId, table.total, table.seq, table.status, table.createdAt),
    index('orders_by_time').on(table.businessId, table.createdAt, table.id, table.source, table.createdBy),
    index('orders_by_creator_and_status').on(table.businessId, table.createdBy, table.status, table.seq),
    index('orders_by_source_and_status').on(table.businessId, table.source, table.status, table.seq),
    index('orders_cancelled_invoiced')
      .on(table.businessId, table.invoiceId)
      .where(sql`status = 'cancelled' and invoice_id is not null`),
    uniqueIndex('orders_by_number').on(table.businessId, table.number),
    index('orders_by_replaced')
      .on(table.businessId, table.replacesOrderId)
      .where(sql`replaces_order_id is not null`),
    index('orders_open').on(table.businessId, table.seq).where(isOpenOrder),
    index('orders_open_by_customer').on(table.businessId, table.customerId, table.seq).where(isOpenOrder),
    index('orders_awaiting_invoice').on(table.businessId, table.seq).where(awaitsInvoice),
    index('orders_awaiting_invoice_by_customer')
      .on(table.businessId, table.customerId, table.seq)
      .where(awaitsInvoice),
    index('orders_by_invoice')
      .on(table.businessId, table.invoiceId)
      .where(sql`invoice_id is not null`),
  ],
);

export const orderLines = pgTable(
  'order_lines',
  {
    ...owned(),
    orderId: uuid().notNull(),
    productId: uuid().notNull(),
    /** Set when the line is of one batch: a manager chose it, or it has a price of its own. */
    batchId: uuid(),
    ...pricedLineColumns(),
    /** It was given other than the customer's usual price, and keeps it when a round is brought to today's prices. */
    priceSetByHand: boolean().notNull().default(false),
    /** The part of `discount` that schemes gave. The rest is the manager's, who may have given it in percent. */
    schemeDiscount: paise().notNull().default(0),
    discountPercent: percent(),
    noScheme: boolean().notNull().default(false),
    schemeNames: jsonb().$type<string[]>().notNull().default([]),
    /** Set on a scheme's free goods, which come after all other lines. */
    earnedBy: jsonb().$type<EarnedBy>(),
    /** What the customer has kept is `qty` less these two: turned away at the door, and sent back later. */
    refusedQty: quantity().notNull().default(0),
    returnedQty: quantity().notNull().default(0),
  },
  (table) => [
    ...ownedBy(table, table.orderId, table.position),
    refersTo(table, table.orderId, orders),
    refersTo(table, table.productId, products),
    refersTo(table, table.batchId, batches),
    index('order_lines_by_product').on(table.businessId, table.productId, table.orderId, table.qty),
  ],
);
