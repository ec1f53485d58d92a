// The papers that travel with an order: a packing slip without prices, and a delivery challan (Rule 55).
import type { Download } from '@pedhi/core/api/fields';
import type { Order } from '@pedhi/core/api/selling/orders';
import { dayOf } from '@pedhi/core/rules/calendar';
import { formatRupees } from '@pedhi/core/rules/money';
import { formatPhone } from '@pedhi/core/rules/phone';
import { type TaxMode, taxModeFor } from '@pedhi/core/rules/pricing';
import { stateName } from '@pedhi/core/rules/states';
import { and, eq, isNull } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { orders } from '../../../db/schema/orders.ts';
import { shipments } from '../../../db/schema/shipments.ts';
import { storeOrders } from '../../../db/schema/store.ts';
import type { Scope } from '../../../db/scope.ts';
import { priceKept } from '../../billing/invoices/order-drafts.ts';
import { buyerOf, sellerOf } from '../../billing/invoices/parties.ts';
import { getInvoice } from '../../billing/invoices/read-invoice.ts';
import { linesOfOrders } from '../../selling/orders/orders.ts';
import { owedOnOrder } from '../../selling/orders/owed.ts';
import { productIdsOf } from '../../selling/orders/price-order.ts';
import { readProducts } from '../../catalogue/stock/stock.ts';
import { getOrder } from '../../selling/orders/read-orders.ts';
import { type Printable, printDocument } from './pages.tsx';
import { beside, boxed, fact, fixed, label, sized, stack, words } from './parts.tsx';
import { oneLineAddress, partyBox, signature, stateWithCode } from './party-parts.ts';
import {
  hsnSummary,
  itemsTable,
  type PrintedSale,
  quantityOf,
  saleTotals,
  serialColumn,
} from './sale-parts.ts';
import { table } from './table.tsx';

export const CHALLAN_COPIES = [
  'Original for consignee',
  'Duplicate for transporter',
  'Triplicate for consigner',
];

function headingOf(scope: Scope, order: Order, title: string): Omit<Printable, 'content'> {
  return {
    title,
    number: order.number,
    name: `${title} ${order.number}`,
    day: dayOf(order.createdAt),
    seller: sellerOf(scope.business),
    mark: (order.status === 'cancelled' || order.status === 'draft') && order.status,
  };
}

/** A shopper who chose UPI or a card is never asked for cash, even while their payment is being checked. */
async function amountToCollect({ db }: Scope, orderId: string): Promise<number> {
  const { owed, payBy } = found(
    await db
      .select({ owed: owedOnOrder, payBy: storeOrders.payBy })
      .from(orders)
      .leftJoin(storeOrders, eq(storeOrders.orderId, orders.id))
      .where(eq(orders.id, orderId)),
  );
  return payBy && payBy !== 'cod' ? 0 : owed.amountDue + owed.withCarrier;
}

export async function packingSlipPrintable(scope: Scope, orderId: string): Promise<Printable> {
  const order = await getOrder(scope, orderId);
  const { name, address, stateCode, phone } = order.shipTo ?? (await buyerOf(scope, order));
  const [parcel] = await scope.db
    .select()
    .from(shipments)
    .where(and(eq(shipments.orderId, orderId), isNull(shipments.withdrawnAt)));
  const toCollect = await amountToCollect(scope, orderId);
  const addressee = stack(
    label('Deliver to'),
    words(name, 'title'),
    words(oneLineAddress(address), 'large'),
    words(stateName(stateCode), 'large'),
    words(phone && `Phone ${formatPhone(phone)}`, 'large'),
  );
  const details = stack(
    label('Payment'),
    words(toCollect > 0 ? `Collect ${formatRupees(toCollect)}` : 'Nothing to collect', 'title'),
    fixed(6),
    fact('Carrier', parcel?.carrier),
    fact('Tracking number', parcel?.trackingNo),
  );
  return {
    ...headingOf(scope, order, 'Packing Slip'),
    content: [
      beside(boxed(addressee), sized(280, boxed(details))),
      table<Order['lines'][number]>(
        [...order.lines, ...order.freeLines],
        [
          serialColumn,
          {
            head: 'Item',
            kind: 'wide',
            cell: (line) => line.name,
            remark: (line) => (line.earnedBy ? 'Free' : ''),
          },
          { head: 'Quantity', kind: 'figures', cell: quantityOf },
          { head: 'Packed', kind: 'figures', cell: () => '____' },
        ],
      ),
      order.note && words(`Note: ${order.note}`),
    ],
  };
}

export async function packingSlipDocument(scope: Scope, orderId: string): Promise<Download> {
  return printDocument(await packingSlipPrintable(scope, orderId));
}

/** The place of supply and the GST rates that the order's invoice has, or would have if it were issued today. */
async function taxOn(
  scope: Scope,
  order: Order,
): Promise<{ placeOfSupply: string; taxMode: TaxMode; rates: Map<string | null, { gstRate: number }> }> {
  if (order.invoiceId) {
    const { placeOfSupply, taxMode, lines } = await getInvoice(scope, order.invoiceId);
    return { placeOfSupply, taxMode, rates: new Map(lines.map((line) => [line.productId, line])) };
  }
  const placeOfSupply = (order.shipTo ?? (await buyerOf(scope, order))).stateCode;
  const taxMode = order.replacesOrderId ? 'none' : taxModeFor(scope.business, placeOfSupply);
  return {
    placeOfSupply,
    taxMode,
    rates: await readProducts(scope, productIdsOf([...order.lines, ...order.freeLines])),
  };
}

/** A replacement is free and bears no tax, but travels at the price that the goods it replaces were sold for. */
async function goodsCarried(scope: Scope, order: Order): Promise<PrintedSale> {
  const { id, replacesOrderId } = order;
  const replaced = replacesOrderId ? await linesOfOrders(scope, [replacesOrderId]) : [];
  const lines = (await linesOfOrders(scope, [id])).map((line) => {
    const sold = replaced.find(({ productId, unitPrice }) => productId === line.productId && unitPrice > 0);
    return { ...line, unitPrice: (sold ?? line).unitPrice, refusedQty: 0, returnedQty: 0 };
  });
  const { rates, ...tax } = await taxOn(scope, order);
  // A replacement is priced as a manual order: only the shopper's original order has an agreed total to keep.
  const sale = priceKept(replacesOrderId ? { ...order, source: 'manual' } : order, lines, rates, tax.taxMode);
  return { ...sale, ...tax, lines: sale.lines.map((line) => ({ ...line, description: line.name })) };
}

export async function challanDocument(scope: Scope, orderId: string): Promise<Download> {
  const order = await getOrder(scope, orderId);
  const replaced = order.replacesOrderId && (await getOrder(scope, order.replacesOrderId));
  const sale = await goodsCarried(scope, order);
  const heading = headingOf(scope, order, 'Delivery Challan');
  const details = stack(
    label('Details'),
    fact('Purpose', replaced ? `Free replacement for ${replaced.number}` : 'Supply of goods'),
    fact('Invoice', !replaced && (order.invoiceNumber ?? 'To follow')),
    fact('Original invoice', replaced && replaced.invoiceNumber),
    fact('Place of supply', stateWithCode(sale.placeOfSupply)),
  );
  const remarks = words(
    replaced
      ? 'Not a sale. The value is for transport only, and nothing is payable.'
      : 'This is not an invoice.',
  );
  const receiver = stack(
    words('Received in good condition', 'strong'),
    fixed(52),
    words("Receiver's signature", 'faint'),
  );
  return printDocument({
    ...heading,
    copies: CHALLAN_COPIES,
    content: [
      beside(partyBox('Consignee', { ...(await buyerOf(scope, order)), ...order.shipTo }), boxed(details)),
      itemsTable(sale),
      saleTotals(sale, { remarks }),
      hsnSummary(sale),
      beside(receiver, signature(heading.seller)),
    ],
  });
}
