// An order as its shopper may see it.
import type { Moment } from '@pedhi/core/rules/calendar';
import { keptSale } from '@pedhi/core/rules/kept-goods';
import { priceSale, taxModeFor } from '@pedhi/core/rules/pricing';
import { type Bill, billOf, type WayToPay } from '@pedhi/core/rules/store';
import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { found } from '../../db/prepared.ts';
import { cardLinks } from '../../db/schema/card-links.ts';
import { invoices } from '../../db/schema/invoices.ts';
import { ledgerEntries } from '../../db/schema/ledger.ts';
import { orders } from '../../db/schema/orders.ts';
import { payments } from '../../db/schema/payments.ts';
import { products } from '../../db/schema/products.ts';
import { shipments } from '../../db/schema/shipments.ts';
import { storeOrders } from '../../db/schema/store.ts';
import type { Scope } from '../../db/scope.ts';
import { linesOfOrders, type OrderLineRow, type OrderRow } from '../orders/orders.ts';
import { productIdsOf } from '../orders/price-order.ts';
import { liveShipmentOf, type ShipmentRow } from '../shipments/shipments.ts';
import { creditOfCustomer, unpaidOnOrder } from './order-columns.ts';
import { coverPhotoId } from './pictures.ts';

export interface ShopperOrder extends OrderRow {
  payBy: WayToPay | null;
  payUntil: Moment | null;
  unpaid: number;
  refundDue: number;
  refunded: number;
  invoiceNumber: string | null;
  shipment: ShipmentRow | null;
}

/** Newest first. */
export function shopperOrders({ db }: Scope, ids: string[]): Promise<ShopperOrder[]> {
  return db
    .select({
      ...getTableColumns(orders),
      payBy: storeOrders.payBy,
      payUntil: storeOrders.payUntil,
      unpaid: unpaidOnOrder,
      refundDue: creditOfCustomer,
      refunded: sql<number>`(select coalesce(sum(entry.amount), 0) from ${ledgerEntries} entry
        where entry.customer_id = orders.customer_id and entry.kind = 'refund')`,
      invoiceNumber: invoices.number,
      shipment: shipments,
    })
    .from(orders)
    .leftJoin(storeOrders, eq(storeOrders.orderId, orders.id))
    .leftJoin(invoices, eq(invoices.id, orders.invoiceId))
    .leftJoin(shipments, liveShipmentOf(orders.id))
    .where(inArray(orders.id, ids))
    .orderBy(desc(orders.seq));
}

export async function shopperOrder(scope: Scope, id: string): Promise<ShopperOrder> {
  return found(await shopperOrders(scope, [id]));
}

export function awaitsMoney({ status, unpaid }: ShopperOrder): boolean {
  return unpaid > 0 && status !== 'cancelled' && status !== 'returned';
}

/** Once the store has packed, billed or been paid, cancelling is the store's to do. */
export function shopperMayCancel({
  status,
  invoiceId,
  replacesOrderId,
  unpaid,
  total,
}: ShopperOrder): boolean {
  return status === 'confirmed' && !invoiceId && !replacesOrderId && unpaid === total;
}

export interface OrderGoods {
  lines: (OrderLineRow & { photoId: string | null })[];
  bill: Bill;
  /** What an invoice issued now would come to. */
  keptTotal: number;
}

export async function goodsOf(scope: Scope, order: OrderRow): Promise<OrderGoods> {
  const lines = await linesOfOrders(scope, [order.id]);
  const covers = await scope.db
    .select({ id: products.id, photoId: coverPhotoId })
    .from(products)
    .where(inArray(products.id, productIdsOf(lines)));
  const taxMode = taxModeFor(scope.business, order.placeOfSupply);
  return {
    lines: lines.map((line) => ({
      ...line,
      photoId: covers.find(({ id }) => id === line.productId)?.photoId ?? null,
    })),
    bill: billOf(lines, order.taxTotal > 0, order.shipping),
    keptTotal: priceSale({ ...keptSale(order, lines), taxMode }).total,
  };
}

/** `url` is null until the gateway has answered. */
export interface OpenCardLink {
  paymentId: string;
  url: string | null;
}

export async function openCardLinkOf({ db }: Scope, orderId: string): Promise<OpenCardLink | undefined> {
  const [link] = await db
    .select({ paymentId: cardLinks.paymentId, url: cardLinks.url })
    .from(payments)
    .innerJoin(cardLinks, eq(cardLinks.paymentId, payments.id))
    .where(and(eq(payments.orderId, orderId), eq(payments.status, 'pending')));
  return link;
}
