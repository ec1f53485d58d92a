// An order that is still to be invoiced follows a correction to its customer's state or to a product's GST rate, so
// that its total, and what the driver collects, is what its invoice will be. A shopper's total stays as agreed.
import { acceptedTotal } from '@pedhi/core/rules/doorstep';
import { priceSale, taxModeFor, totalsOf } from '@pedhi/core/rules/pricing';
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import { customers } from '../db/schema/customers.ts';
import { deliveries } from '../db/schema/deliveries.ts';
import { awaitsInvoice, orderLines, orders } from '../db/schema/orders.ts';
import { products } from '../db/schema/products.ts';
import { enqueue, type Scope } from '../db/scope.ts';
import type { Job } from '../services.ts';
import { voidExcessLinks } from '../features/billing/payments/void-links.ts';
import { asBusiness } from '../features/team/businesses/businesses.ts';
import {
  lockOrders,
  type OrderLineRow,
  type OrderRow,
  withLines,
} from '../features/selling/orders/orders.ts';
import { type CustomerPriceList, readPriceLists } from '../features/selling/orders/price-order.ts';

const ORDERS_AT_A_TIME = 50;

const followsTax = sql`orders.source <> 'store' and orders.replaces_order_id is null
  and (orders.status = 'draft' or ${awaitsInvoice})`;

const isOutOfStep = sql`(orders.ship_to is null and orders.place_of_supply <>
    (select state_code from ${customers} where customers.id = orders.customer_id)
  or exists (select from ${orderLines} line join ${products} on products.id = line.product_id
    where line.order_id = orders.id and line.gst_rate <> products.gst_rate))`;

async function retax(
  { db, business }: Scope,
  order: OrderRow & { lines: OrderLineRow[] },
  { customer, catalogue }: CustomerPriceList,
): Promise<void> {
  const { placeOfSupply: place, lines: before } = order;
  const { stateCode: placeOfSupply } = order.shipTo ?? customer;
  const terms = { ...order, taxMode: taxModeFor(business, placeOfSupply) };
  const lines = before.map((line) => ({ ...line, gstRate: (catalogue.get(line.productId) ?? line).gstRate }));
  const sale = priceSale({ ...terms, lines });
  const rates = Object.fromEntries(before.map(({ productId, gstRate }) => [productId, gstRate]));
  await db
    .update(orders)
    .set({ ...totalsOf(sale.lines), placeOfSupply, taxWhenOrdered: order.taxWhenOrdered ?? { place, rates } })
    .where(eq(orders.id, order.id));
  for (const [index, { position, taxable, cgst, sgst, igst }] of sale.lines.entries())
    await db
      .update(orderLines)
      .set({ gstRate: lines[index]?.gstRate, taxable, cgst, sgst, igst })
      .where(and(eq(orderLines.orderId, order.id), eq(orderLines.position, position)));
  if (lines.some(({ refusedQty }) => refusedQty > 0))
    await db
      .update(deliveries)
      .set({ refusedValue: sale.total - acceptedTotal(terms, lines) })
      .where(and(eq(deliveries.orderId, order.id), gt(deliveries.refusedValue, 0)));
}

function ordersToRetax({ db }: Scope, which: SQL | undefined): Promise<{ id: string; seq: number }[]> {
  return db
    .select({ id: orders.id, seq: orders.seq })
    .from(orders)
    .where(and(followsTax, which))
    .orderBy(orders.seq)
    .limit(ORDERS_AT_A_TIME);
}

interface Sweep {
  businessId: string;
  /** The business's own way of charging has changed, so no order can be taken to be right. */
  everyOrder: boolean;
  afterSeq: number;
}

/** A job, because an order is locked before its products, and whoever corrects a product holds that already. */
export const retaxOrders: Job<Sweep> = {
  name: 'retax-orders',
  run: (services, sweep) =>
    asBusiness(services, sweep.businessId, async (scope) => {
      const next = and(gt(orders.seq, sweep.afterSeq), sweep.everyOrder ? undefined : isOutOfStep);
      const batch = await ordersToRetax(scope, next);
      const last = batch.at(-1);
      if (!last) return;
      const locked = await lockOrders(
        scope,
        batch.map(({ id }) => id),
      );
      // One may have been invoiced while this waited for its lock.
      const unbilled = await withLines(
        scope,
        locked.filter(({ invoiceId }) => !invoiceId),
      );
      const priceListOf = await readPriceLists(scope, unbilled);
      for (const order of unbilled) await retax(scope, order, priceListOf(order.customerId));
      await voidExcessLinks(
        scope,
        unbilled.map(({ customerId }) => customerId),
      );
      if (batch.length === ORDERS_AT_A_TIME)
        await enqueue(scope, retaxOrders, { ...sweep, afterSeq: last.seq });
    }),
};

/** Call after changing a customer's state or a product's rate, or freeing orders from an invoice. */
export function carryTaxToOrders(scope: Scope, { everyOrder = false } = {}): Promise<void> {
  return enqueue(scope, retaxOrders, { businessId: scope.business.id, everyOrder, afterSeq: 0 });
}
