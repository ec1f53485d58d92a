// An order as its shopper may see it.
import type { Moment } from '@pedhi/core/rules/calendar';
import { showingCoupon } from '@pedhi/core/rules/coupons';
import type { OrderStatus } from '@pedhi/core/rules/order-states';
import type { Owed } from '@pedhi/core/rules/owed';
import { type Bill, billOf, type WayToPay } from '@pedhi/core/rules/store';
import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { found, isAnyOf, prepared } from '../../../db/prepared.ts';
import { cardLinks } from '../../../db/schema/card-links.ts';
import { customers } from '../../../db/schema/customers.ts';
import { deliveries } from '../../../db/schema/deliveries.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import { orders } from '../../../db/schema/orders.ts';
import { payments } from '../../../db/schema/payments.ts';
import { products } from '../../../db/schema/products.ts';
import { shipments } from '../../../db/schema/shipments.ts';
import { storeOrders } from '../../../db/schema/store.ts';
import type { Scope } from '../../../db/scope.ts';
import { linesOfOrders, type OrderLineRow, type OrderRow } from '../../selling/orders/orders.ts';
import { owedOnOrder } from '../../selling/orders/owed.ts';
import { productIdsOf } from '../../selling/orders/price-order.ts';
import { liveShipmentOf, type ShipmentRow } from '../shipments/shipments.ts';
import { coverPhotoId } from '../store/pictures.ts';

export interface ShopperOrder extends OrderRow {
  payBy: WayToPay | null;
  payUntil: Moment | null;
  couponCode: string | null;
  couponOff: number | null;
  exchangedFromId: string | null;
  carriedOver: number | null;
  /** The business that the shopper asked to have billed. */
  billedTo: { name: string; gstin: string | null };
  owed: Owed;
  /** A try at delivering it has failed. */
  triedBefore: boolean;
  invoiceNumber: string | null;
  shipment: ShipmentRow | null;
}

const findOrders = prepared<{ ids: string[] }>()((db, { ids }) =>
  db
    .select({
      ...getTableColumns(orders),
      payBy: storeOrders.payBy,
      payUntil: storeOrders.payUntil,
      couponCode: storeOrders.couponCode,
      couponOff: storeOrders.couponOff,
      exchangedFromId: storeOrders.exchangedFromId,
      carriedOver: storeOrders.carriedOver,
      billedTo: { name: customers.name, gstin: customers.gstin },
      owed: owedOnOrder,
      triedBefore: sql<boolean>`exists (select from ${shipments} sent where sent.order_id = orders.id and sent.came_back_reason is not null)
        or exists (select from ${deliveries} trip where trip.order_id = orders.id and trip.status = 'failed')`,
      invoiceNumber: invoices.number,
      shipment: shipments,
    })
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .leftJoin(storeOrders, eq(storeOrders.orderId, orders.id))
    .leftJoin(invoices, eq(invoices.id, orders.invoiceId))
    .leftJoin(shipments, liveShipmentOf(orders.id))
    .where(isAnyOf(orders.id, ids))
    .orderBy(desc(orders.seq)),
);

/** Newest first. */
export function shopperOrders({ db }: Scope, ids: string[]): Promise<ShopperOrder[]> {
  return findOrders(db, { ids });
}

export async function shopperOrder(scope: Scope, id: string): Promise<ShopperOrder> {
  return found(await shopperOrders(scope, [id]));
}

export type ShownStatus = OrderStatus | 'came_back';

/** An order that came back is `confirmed` again, which to its shopper would read as if it had never left. */
export function shownStatus({ status, triedBefore }: ShopperOrder): ShownStatus {
  return status === 'confirmed' && triedBefore ? 'came_back' : status;
}

export function awaitsMoney({ owed }: ShopperOrder): boolean {
  return owed.amountDue > 0;
}

/** Once the store has packed, billed or been paid, cancelling is the store's to do. */
export function shopperMayCancel({ status, invoiceId, replacesOrderId, owed }: ShopperOrder): boolean {
  return status === 'confirmed' && !invoiceId && !replacesOrderId && owed.paid === 0;
}

export interface OrderGoods {
  lines: (OrderLineRow & { photoId: string | null })[];
  bill: Bill;
}

/** A store order's lines have no discount but its schemes' and its coupon's. */
function billOfOrder(
  { taxTotal, shipping, couponCode, couponOff }: ShopperOrder,
  lines: OrderLineRow[],
): Bill {
  const bill = billOf(lines, taxTotal > 0, shipping);
  if (!couponCode || !couponOff) return bill;
  const before = lines.map((line) => ({ ...line, discount: line.schemeDiscount }));
  // A coupon that took everything left no tax, which would otherwise say whether the seller charges any.
  const taxed = taxTotal > 0 || billOf(before, false).goods < couponOff;
  return showingCoupon(bill, billOf(before, taxed), { code: couponCode, off: couponOff });
}

export async function goodsOf(scope: Scope, order: ShopperOrder): Promise<OrderGoods> {
  const lines = await linesOfOrders(scope, [order.id]);
  const covers = await scope.db
    .select({ id: products.id, photoId: coverPhotoId })
    .from(products)
    .where(inArray(products.id, productIdsOf(lines)));
  return {
    lines: lines.map((line) => ({
      ...line,
      photoId: covers.find(({ id }) => id === line.productId)?.photoId ?? null,
    })),
    bill: billOfOrder(order, lines),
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
