// Works out what an invoice will say, from typed lines or from orders. Nothing is written here.
import {
  type BilledOrder,
  type BlankInvoice,
  type DocumentLine,
  type InvoicePreview,
  MAX_INVOICE_LINES,
  refuseInvoice,
} from '@pedhi/core/api/invoices';
import { refuse } from '@pedhi/core/api/refusals';
import { levelHalves } from '@pedhi/core/rules/billing';
import { dayOf } from '@pedhi/core/rules/calendar';
import { sumBy } from '@pedhi/core/rules/exact';
import { keptSale } from '@pedhi/core/rules/kept-goods';
import { MAX_PAISE } from '@pedhi/core/rules/money';
import { BILLABLE_ORDER_STATUSES } from '@pedhi/core/rules/order-states';
import { chargesGst, priceSale, taxModeFor, totalsOf, type UntaxedKind } from '@pedhi/core/rules/pricing';
import { inArray } from 'drizzle-orm';
import { found } from '../../db/prepared.ts';
import { products } from '../../db/schema/products.ts';
import type { Scope } from '../../db/scope.ts';
import type { CustomerRow } from '../balances/balances.ts';
import { requireGstRate } from '../businesses/businesses.ts';
import { linesOfOrders, type OrderRow } from '../orders/orders.ts';
import { buyerOf, partyOf } from './parties.ts';

export interface Draft extends InvoicePreview {
  lines: (DocumentLine & { orderId: string | null; orderPosition: number | null })[];
}

async function untaxedKindsOf({ db }: Scope, productIds: string[]): Promise<Map<string | null, UntaxedKind>> {
  if (productIds.length === 0) return new Map();
  const named = await db
    .select({ id: products.id, untaxedKind: products.untaxedKind })
    .from(products)
    .where(inArray(products.id, productIds));
  if (named.length < new Set(productIds).size) throw refuse.not_found();
  return new Map(named.map(({ id, untaxedKind }) => [id, untaxedKind]));
}

export async function draftBlank(scope: Scope, customer: CustomerRow, typed: BlankInvoice): Promise<Draft> {
  const { business } = scope;
  const { placeOfSupply = customer.stateCode, billDiscount = 0, shipping = 0 } = typed;
  const untaxedKinds = await untaxedKindsOf(
    scope,
    typed.lines.flatMap(({ productId }) => productId ?? []),
  );
  const lines = typed.lines.map(({ productId = null, hsn, untaxedKind, ...line }) => {
    if (business.gstin && !hsn) throw refuseInvoice.hsn_needed({ description: line.description });
    if (chargesGst(business)) requireGstRate(business, line.gstRate);
    if (line.qty * line.unitPrice > MAX_PAISE) throw refuse.total_too_large();
    return {
      ...line,
      productId,
      hsn: hsn ?? '',
      untaxedKind: untaxedKind ?? untaxedKinds.get(productId) ?? 'exempt',
      orderId: null,
      orderPosition: null,
    };
  });
  const terms = { taxMode: taxModeFor(business, placeOfSupply), billDiscount, shipping };
  const { overDiscounted, ...priced } = priceSale({ ...terms, lines });
  if (overDiscounted) throw refuse.discount_too_large();
  const buyer = partyOf(customer);
  return { ...terms, ...priced, customerId: customer.id, buyer, placeOfSupply, shipTo: null, orders: [] };
}

function requireBillable({ number, status, invoiceId, replacesOrderId }: OrderRow): void {
  if (replacesOrderId) throw refuseInvoice.replacement_not_billable({ number });
  if (!BILLABLE_ORDER_STATUSES.includes(status)) throw refuseInvoice.order_not_billable({ number });
  if (invoiceId) throw refuseInvoice.already_invoiced({ number });
}

function asBilled({ id, number, deliveredAt, createdAt }: OrderRow): BilledOrder {
  return { id, number, day: dayOf(deliveredAt ?? createdAt) };
}

/** Each order is priced by itself, with its own discounts and shipping, so it comes to what was asked at the door. */
export async function draftForOrders(scope: Scope, billed: OrderRow[], chosenPlace?: string): Promise<Draft> {
  const first = found(billed);
  const placeOfSupply = chosenPlace ?? first.placeOfSupply;
  for (const order of billed) {
    requireBillable(order);
    if (order.customerId !== first.customerId || (chosenPlace ?? order.placeOfSupply) !== placeOfSupply)
      throw refuseInvoice.orders_differ();
  }

  const taxMode = taxModeFor(scope.business, placeOfSupply);
  const orders = billed.toSorted((a, b) => asBilled(a).day.localeCompare(asBilled(b).day) || a.seq - b.seq);
  const ordered = await linesOfOrders(
    scope,
    orders.map(({ id }) => id),
  );
  if (ordered.length > MAX_INVOICE_LINES) throw refuseInvoice.too_many_lines();
  const sales = orders.map((order) =>
    keptSale(
      order,
      ordered.filter(({ orderId }) => orderId === order.id),
    ),
  );
  const lines = levelHalves(sales.flatMap((sale) => priceSale({ ...sale, taxMode }).lines));
  if (lines.length === 0) throw refuseInvoice.order_not_billable({ number: first.number });

  return {
    ...totalsOf(lines),
    customerId: first.customerId,
    buyer: await buyerOf(scope, first),
    shipTo: orders.length === 1 ? first.shipTo : null,
    placeOfSupply,
    taxMode,
    billDiscount: sumBy(sales, (sale) => sale.billDiscount),
    shipping: sumBy(sales, (sale) => sale.shipping),
    lines: lines.map((line) => ({ ...line, description: line.name, orderPosition: line.position })),
    orders: orders.map(asBilled),
  };
}
