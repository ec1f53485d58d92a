// An exchange for another size or colour is a return and a new sale, since the goods and perhaps their GST rate differ.
// The first invoice gets a credit note, and the money that it frees pays the new invoice.
import { refuseReturn } from '@pedhi/core/api/store/returns';
import { matchUp } from '@pedhi/core/rules/allocation';
import { leftToCredit } from '@pedhi/core/rules/credit';
import { differenceOf, exchangeSale, extraOn } from '@pedhi/core/rules/exchanges';
import { chargesGst } from '@pedhi/core/rules/pricing';
import { addQuantities } from '@pedhi/core/rules/quantity';
import { eq } from 'drizzle-orm';
import { storeOrders } from '../db/schema/store.ts';
import type { RequestRow } from '../db/schema/returns.ts';
import type { Scope } from '../db/scope.ts';
import { getCreditNote } from '../features/billing/credit-notes/read-credit-notes.ts';
import { getInvoice } from '../features/billing/invoices/read-invoice.ts';
import { freeCredits } from '../features/billing/payments/advances.ts';
import { allocate } from '../features/billing/payments/allocations.ts';
import { namedDue } from '../features/billing/payments/dues.ts';
import { lockAccount } from '../features/catalogue/balances/balances.ts';
import { lockProducts, productIn } from '../features/catalogue/stock/stock.ts';
import { lockOrder, type OrderRow } from '../features/selling/orders/orders.ts';
import { placeOrder, type PlacedOrder } from '../features/selling/orders/place-order.ts';
import { productIdsOf } from '../features/selling/orders/price-order.ts';
import { shopperOrder } from '../features/store/checkout/shopper-orders.ts';
import { amountsPaid } from '../features/store/returns/swaps.ts';
import { askForMoney } from '../features/store/store/paying.ts';
import { storeOf } from '../features/store/store/settings.ts';
import { creditInvoice } from './credit-invoice.ts';
import { invoiceOrders } from './issue-invoice.ts';

/**
 * Call before the goods are taken back. It locks the goods of both sides at once, and sees that the sale has an invoice
 * to credit and, if it is a shopper's, money to pass on. Without that they would be asked to pay for the goods twice.
 */
export async function prepareSwap(scope: Scope, order: OrderRow, { lines }: RequestRow): Promise<void> {
  const sale = await shopperOrder(scope, (await lockOrder(scope, order.replacesOrderId ?? order.id)).id);
  const amount = sale.owed.amountDue + sale.owed.withCarrier;
  if (sale.payBy && amount > 0) throw refuseReturn.first_order_unpaid({ number: sale.number, amount });
  await lockProducts(scope, productIdsOf(lines.flatMap((line) => [line, line.swap ?? line])));
  if (sale.invoiceId) return;
  const invoice = await invoiceOrders(scope, [sale.id]);
  if (sale.id === order.id) order.invoiceId = invoice.id;
}

/** Gives what is left to pay. */
async function invoiceAndPayFromCredit(scope: Scope, { id, customerId }: PlacedOrder): Promise<number> {
  const invoice = await invoiceOrders(scope, [id]);
  const credits = await freeCredits(scope, await lockAccount(scope, customerId));
  await allocate(scope, customerId, matchUp(credits, [await namedDue(scope, customerId, invoice.id)]));
  return (await namedDue(scope, customerId, invoice.id)).amount;
}

/** The shopper follows the new order as they did the first, and pays any difference in the same way. */
async function keepShopper(scope: Scope, first: OrderRow, order: PlacedOrder, due: number): Promise<void> {
  const { db, now } = scope;
  const saleId = first.replacesOrderId ?? first.id;
  const [checkout] = await db.select().from(storeOrders).where(eq(storeOrders.orderId, saleId));
  if (!checkout) return;
  const { networkHash, phone, email, language, payBy } = checkout;
  await db.insert(storeOrders).values({
    ...{ networkHash, phone, email, language, payBy },
    orderId: order.id,
    cartHash: `exchange ${order.id}`,
    exchangedFromId: first.id,
    carriedOver: order.total - due,
    createdAt: now,
  });
  await askForMoney(scope, await storeOf(scope), order, payBy, due);
}

/** The credit note's total. It covers less than the request if the accountant had credited some of the goods by hand. */
async function creditedFor(
  scope: Scope,
  { lines }: RequestRow,
  noteId: string | null | undefined,
): Promise<number> {
  const note = noteId ? await getCreditNote(scope, noteId) : undefined;
  const units = (goods: { qty: number }[]): number => addQuantities(...goods.map(({ qty }) => qty));
  if (!note || units(note.lines) < units(lines)) throw refuseReturn.already_credited();
  return note.total;
}

/** Sells the wanted goods for what the credit note gave back, plus the difference that was agreed. Gives the order's id. */
export async function sellSwap(
  scope: Scope,
  first: OrderRow,
  request: RequestRow,
  creditNoteId: string | null | undefined,
): Promise<string> {
  const credited = await creditedFor(scope, request, creditNoteId);
  const sale = await lockOrder(scope, first.replacesOrderId ?? first.id);
  const paidFor = await amountsPaid(scope, first);
  const wanted = await lockProducts(scope, productIdsOf(request.lines.map((line) => line.swap ?? line)));
  const goods = request.lines.map((line) => {
    const { id: productId, gstRate } = productIn(wanted, (line.swap ?? line).productId);
    const amount = paidFor(line, line.qty) + extraOn(line.qty, line.swap?.extra ?? 0);
    return { productId, qty: line.qty, gstRate, amount, noScheme: true };
  });
  const priced = exchangeSale(goods, {
    total: Math.max(credited + differenceOf(request.lines), 0),
    taxed: chargesGst(scope.business),
    shipped: sale.shipping > 0,
  });
  const order = await placeOrder(scope, {
    ...priced,
    source: first.source === 'store' ? 'store' : 'manual',
    customerId: first.customerId,
    shipTo: first.shipTo,
    note: `Exchange for ${first.number}`,
    confirm: 'or_refuse',
  });
  await keepShopper(scope, first, order, await invoiceAndPayFromCredit(scope, order));
  return order.id;
}

/** The first goods have their credit note, so a cancelled order for the others only has its own invoice to undo. */
export async function undoSwap(scope: Scope, { invoiceId }: OrderRow, reason: string): Promise<void> {
  if (!invoiceId) return;
  const invoice = await getInvoice(scope, invoiceId);
  const left = invoice.lines.map((line) => ({ invoiceLineId: line.id, qty: leftToCredit(line) }));
  const lines = left.filter(({ qty }) => qty > 0);
  if (invoice.status !== 'cancelled' && lines.length > 0) await creditInvoice(scope, invoice, lines, reason);
}
