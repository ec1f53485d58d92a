// Works out what the invoice for some orders will say: their prices, at today's place of supply and GST rates.
import { refuseInvoice } from '@pedhi/core/api/billing/invoice-refusals';
import { type BilledOrder, MAX_INVOICE_LINES, type SinceOrder } from '@pedhi/core/api/billing/invoices';
import { priceAsAgreed } from '@pedhi/core/rules/agreed-total';
import { dayOf } from '@pedhi/core/rules/calendar';
import { sumBy } from '@pedhi/core/rules/exact';
import { keptSale } from '@pedhi/core/rules/kept-goods';
import { BILLABLE_ORDER_STATUSES } from '@pedhi/core/rules/order-states';
import {
  levelHalves,
  type PricedSale,
  priceSale,
  type TaxMode,
  taxModeFor,
  totalsOf,
} from '@pedhi/core/rules/pricing';
import { groupsByKey, groupsOf } from '@pedhi/core/rules/tax-sums';
import { found } from '../../../db/prepared.ts';
import { isAmong } from '../../../db/rows.ts';
import { customers } from '../../../db/schema/customers.ts';
import type { Scope } from '../../../db/scope.ts';
import { linesOfOrders, type OrderLineRow, type OrderRow } from '../../selling/orders/orders.ts';
import { productIdsOf } from '../../selling/orders/price-order.ts';
import { type ProductRow, readProducts } from '../../catalogue/stock/stock.ts';
import { batchesOfOrders, type OrdersBatches, requireWithinMrp, withOrdersBatches } from './billed-stock.ts';
import type { Draft } from './drafts.ts';
import { asBuyer } from './parties.ts';

export type OrderDraft = Draft & { sinceOrder: SinceOrder };

type PricedOrder = PricedSale<OrderLineRow & { orderedRate: number }> & {
  billDiscount: number;
  shipping: number;
};

function requireBillable({ number, status, invoiceId, replacesOrderId }: OrderRow): void {
  if (replacesOrderId) throw refuseInvoice.replacement_not_billable({ number });
  if (!BILLABLE_ORDER_STATUSES.includes(status)) throw refuseInvoice.order_not_billable({ number });
  if (invoiceId) throw refuseInvoice.already_invoiced({ number, invoiceId });
}

const placeWhenOrdered = (order: OrderRow): string => order.taxWhenOrdered?.place ?? order.placeOfSupply;

function asBilled({ id, number, deliveredAt, createdAt }: OrderRow): BilledOrder {
  return { id, number, day: dayOf(deliveredAt ?? createdAt) };
}

/** Prices one order by itself, with its own discounts and shipping. `rates` is by product id. */
export function priceKept(
  order: Pick<OrderRow, 'source' | 'taxTotal' | 'billDiscount' | 'shipping'> &
    Partial<Pick<OrderRow, 'taxWhenOrdered'>>,
  ordered: OrderLineRow[],
  rates: ReadonlyMap<string | null, { gstRate: number }>,
  taxMode: TaxMode,
): PricedOrder {
  const kept = keptSale(order, ordered);
  const lines = kept.lines.map((line) => ({
    ...line,
    orderedRate: order.taxWhenOrdered?.rates[line.productId] ?? line.gstRate,
    gstRate: (rates.get(line.productId) ?? line).gstRate,
  }));
  const sale = { ...kept, lines, taxMode };
  if (order.source !== 'store') return { ...kept, ...priceSale(sale) };
  return { ...kept, ...priceAsAgreed(sale, { ...kept, taxMode: order.taxTotal > 0 ? 'inter' : 'none' }) };
}

function rateChangesIn(lines: PricedOrder['lines']): SinceOrder['rates'] {
  const changed = lines.filter(({ orderedRate, gstRate }) => orderedRate !== gstRate);
  return groupsOf(changed, ({ productId, orderedRate }) => `${productId} ${orderedRate}`).map(
    ([{ name, orderedRate, gstRate }]) => ({ description: name, from: orderedRate, to: gstRate }),
  );
}

interface OrderFacts {
  buyers: Map<string, typeof customers.$inferSelect>;
  linesOf: Map<string, OrderLineRow[]>;
  catalogue: Map<string, ProductRow>;
  batches: OrdersBatches;
}

/** All that drafting any of these orders needs, so that a run of invoices reads it once. */
export async function readOrderFacts(scope: Scope, orders: OrderRow[]): Promise<OrderFacts> {
  const customerIds = orders.map(({ customerId }) => customerId);
  const [buyers, lines] = await Promise.all([
    scope.db.select().from(customers).where(isAmong(customers.id, customerIds)),
    linesOfOrders(
      scope,
      orders.map(({ id }) => id),
    ),
  ]);
  return {
    buyers: new Map(buyers.map((buyer) => [buyer.id, buyer])),
    linesOf: groupsByKey(lines, ({ orderId }) => orderId),
    catalogue: await readProducts(scope, productIdsOf(lines)),
    batches: await batchesOfOrders(scope, orders),
  };
}

export async function draftForOrders(
  scope: Scope,
  billed: OrderRow[],
  chosenPlace?: string,
): Promise<OrderDraft> {
  return draftFromFacts(scope, await readOrderFacts(scope, billed), billed, chosenPlace);
}

export function draftFromFacts(
  scope: Scope,
  { buyers, linesOf, catalogue, batches }: OrderFacts,
  billed: OrderRow[],
  chosenPlace?: string,
): OrderDraft {
  const first = found(billed);
  const buyer = asBuyer(found([buyers.get(first.customerId)]), first.shipTo);
  const placeOf = ({ shipTo }: OrderRow): string => chosenPlace ?? (shipTo ?? buyer).stateCode;
  const placeOfSupply = placeOf(first);
  for (const order of billed) {
    requireBillable(order);
    if (order.customerId !== first.customerId || placeOf(order) !== placeOfSupply)
      throw refuseInvoice.orders_differ();
  }

  const taxMode = taxModeFor(scope.business, placeOfSupply);
  const orders = billed
    .map((order) => ({ order, named: asBilled(order) }))
    .sort((a, b) => a.named.day.localeCompare(b.named.day) || a.order.seq - b.order.seq);
  if (sumBy(billed, ({ id }) => linesOf.get(id)?.length ?? 0) > MAX_INVOICE_LINES)
    throw refuseInvoice.too_many_lines();
  const sales = orders.map(({ order }) => priceKept(order, linesOf.get(order.id) ?? [], catalogue, taxMode));
  const lines = levelHalves(sales.flatMap((sale) => sale.lines));
  if (lines.length === 0) throw refuseInvoice.order_not_billable({ number: first.number });

  const billedLines = withOrdersBatches(scope, batches, lines).map((line) => ({
    ...line,
    description: line.name,
    orderPosition: line.position,
    mrp: catalogue.get(line.productId)?.mrp ?? null,
  }));
  requireWithinMrp(billedLines, catalogue);

  return {
    ...totalsOf(lines),
    customerId: first.customerId,
    buyer,
    shipTo: billed.length === 1 ? first.shipTo : null,
    placeOfSupply,
    taxMode,
    billDiscount: sumBy(sales, (sale) => sale.billDiscount),
    shipping: sumBy(sales, (sale) => sale.shipping),
    lines: billedLines,
    orders: orders.map(({ named }) => named),
    sinceOrder: {
      formerPlace: billed.map(placeWhenOrdered).find((place) => place !== placeOfSupply) ?? null,
      rates: taxMode === 'none' ? [] : rateChangesIn(lines),
      keepsTotal: first.source === 'store',
    },
  };
}
