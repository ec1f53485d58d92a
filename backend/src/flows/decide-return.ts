// Deciding a request. Goods that come back are restocked, and then either credited or replaced.
import { refuseReturn, type ReturnLine } from '@pedhi/core/api/store/returns';
import { leftToCredit } from '@pedhi/core/rules/credit';
import { addQuantities, quantityByProduct } from '@pedhi/core/rules/quantity';
import { isSwap } from '@pedhi/core/rules/returns';
import type { RequestRow } from '../db/schema/returns.ts';
import type { Scope } from '../db/scope.ts';
import { getInvoice } from '../features/billing/invoices/read-invoice.ts';
import { audit } from '../features/team/audit/audit.ts';
import { lockOrder, type OrderRow, takeBackGoods } from '../features/selling/orders/orders.ts';
import { placeOrder } from '../features/selling/orders/place-order.ts';
import { lockStockOf } from '../features/selling/orders/order-stock.ts';
import { changeRequest, lockRequest, requireStillOut } from '../features/store/returns/requests.ts';
import { holdSwaps, releaseSwaps } from '../features/store/returns/swap-holds.ts';
import { takeBack } from '../features/catalogue/stock/sales.ts';
import { tellShopper } from '../features/store/store/shopper-news.ts';
import { creditGoodsBack, lockPayingOrder } from './credit-invoice.ts';
import { prepareSwap, sellSwap, undoSwap } from './exchange-choice.ts';

type Quantities = { position: number; qty: number }[];
type Outcome = Partial<Pick<RequestRow, 'status' | 'creditNoteId' | 'replacementOrderId'>>;

/** Damaged goods are kept apart from saleable ones, and the Owner sees that in the audit trail. */
async function restock(
  scope: Scope,
  { id, orderId, reason }: RequestRow,
  lines: ReturnLine[],
): Promise<void> {
  await takeBack(
    await lockStockOf(scope, lines),
    { sourceKind: 'return', sourceId: id, orderId, reason },
    lines.flatMap(({ productId, qty, damagedQty }) => [
      { productId, qty: addQuantities(qty, -damagedQty) },
      { productId, qty: damagedQty, condition: 'damaged' as const },
    ]),
  );
  await audit(
    scope,
    ...lines
      .filter(({ damagedQty }) => damagedQty > 0)
      .map(({ productId, name, damagedQty }) => ({
        action: 'stock_set_aside' as const,
        recordId: productId,
        subject: name,
        after: damagedQty,
        reason,
      })),
  );
}

async function credit(scope: Scope, order: OrderRow, { lines, reason }: RequestRow): Promise<Outcome> {
  await takeBackGoods(scope, order, 'returned', lines);
  const note = await creditGoodsBack(scope, order, lines, reason);
  return { status: 'completed', creditNoteId: note?.id };
}

/** Goods that the accountant has credited by hand are no longer paid for, so they earn no free replacement. */
async function requireStillBilled(scope: Scope, order: OrderRow, goods: ReturnLine[]): Promise<void> {
  const sale = await lockPayingOrder(scope, order);
  if (!sale.invoiceId) return;
  const { lines } = await getInvoice(scope, sale.invoiceId);
  for (const [productId, qty] of quantityByProduct(goods)) {
    const billed = lines.filter((line) => line.orderId === sale.id && line.productId === productId);
    if (qty > addQuantities(...billed.map(leftToCredit))) throw refuseReturn.already_credited();
  }
}

/** The customer still has what they paid for, so the first order and its invoice stand. */
async function replace(scope: Scope, order: OrderRow, { lines }: RequestRow): Promise<Outcome> {
  await requireStillBilled(scope, order, lines);
  const { id } = await placeOrder(scope, {
    source: order.source,
    customerId: order.customerId,
    shipTo: order.shipTo,
    replacesOrderId: order.replacesOrderId ?? order.id,
    lines: lines.map(({ productId, qty }) => ({ productId, qty, unitPrice: 0 })),
    confirm: 'if_possible',
  });
  return { status: 'approved', replacementOrderId: id };
}

async function swap(scope: Scope, order: OrderRow, request: RequestRow): Promise<Outcome> {
  const { creditNoteId } = await credit(scope, order, request);
  const replacementOrderId = await sellSwap(scope, order, request, creditNoteId);
  return { status: 'approved', creditNoteId, replacementOrderId };
}

/** Again with other words, it corrects the instructions and tells the shopper once more. */
export async function acceptReturn(scope: Scope, id: string, instructions: string): Promise<void> {
  const { request } = await lockRequest(scope, id);
  if (request.status !== 'requested') throw refuseReturn.return_already_decided();
  if (request.instructions === instructions) return;
  await changeRequest(scope, id, {
    instructions,
    lines: await holdSwaps(scope, request),
    acceptedAt: request.acceptedAt ?? scope.now,
  });
  await tellShopper(scope, request.orderId, 'request_accepted');
}

export async function approveReturn(
  scope: Scope,
  id: string,
  { damaged, asReturn }: { damaged: Quantities; asReturn?: boolean },
): Promise<void> {
  const { request, order } = await lockRequest(scope, id);
  if (request.status !== 'requested') throw refuseReturn.return_already_decided();
  const qtyAt = (lines: Quantities, position: number): number =>
    lines.find((line) => line.position === position)?.qty ?? 0;
  if (damaged.some(({ position, qty }) => qty > qtyAt(request.lines, position)))
    throw refuseReturn.more_damaged_than_returned();

  await requireStillOut(scope, order, request);
  const freed = await releaseSwaps(scope, request);
  const lines = freed.map((line) => ({ ...line, damagedQty: qtyAt(damaged, line.position) }));
  const creditedInstead = !!asReturn && request.type === 'exchange';
  const type = creditedInstead ? 'return' : request.type;
  const settle = isSwap({ type, lines }) ? swap : type === 'return' ? credit : replace;
  if (settle === swap) await prepareSwap(scope, order, request);
  await restock(scope, request, lines);
  const outcome = await settle(scope, order, request);
  await changeRequest(scope, id, { ...outcome, type, creditedInstead, lines, decidedAt: scope.now });
  await tellShopper(scope, order.id, creditedInstead ? 'credited_instead' : 'request_approved');
  if (settle === swap && outcome.replacementOrderId)
    await tellShopper(scope, outcome.replacementOrderId, 'placed');
}

export async function rejectReturn(scope: Scope, id: string, rejectReason: string): Promise<void> {
  const { request } = await lockRequest(scope, id);
  if (request.status !== 'requested') throw refuseReturn.return_already_decided();
  await changeRequest(scope, id, {
    status: 'rejected',
    lines: await releaseSwaps(scope, request),
    rejectReason,
    decidedAt: scope.now,
  });
  await tellShopper(scope, request.orderId, 'request_rejected');
}

/** The goods were restocked when the exchange was approved, so only the money is left to put right. */
export async function creditExchange(scope: Scope, id: string): Promise<void> {
  const { request, order } = await lockRequest(scope, id);
  const replacement = request.replacementOrderId ? await lockOrder(scope, request.replacementOrderId) : null;
  if (request.status !== 'approved' || replacement?.status !== 'cancelled')
    throw refuseReturn.replacement_not_cancelled();
  if (isSwap(request)) await undoSwap(scope, replacement, request.reason);
  await changeRequest(scope, id, {
    status: 'completed',
    type: 'return',
    replacementOrderId: null,
    creditedInstead: true,
    ...(!isSwap(request) && (await credit(scope, order, request))),
  });
  await tellShopper(scope, order.id, 'credited_instead');
}
